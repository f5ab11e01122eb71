import { act, fireEvent, screen } from '@testing-library/react-native';

import {
    buildAccount,
    buildIncomeTables,
    buildSavingsGoal,
} from '../../../../testing/recordFactories';
import {
    fillField,
    listStoredRecords,
    pickDate,
    pressButton,
    pressControl,
} from '../../../../testing/renderApp';
import {
    chooseRepeat,
    fillNewBill,
    listSegments,
    openList,
    queryButton,
} from './testing/editorSteps';

const STUDIO = buildAccount({ id: 'studio', name: 'Studio', sortOrder: 1 });

describe('a new series', () => {
    test('each invalid field names its cause and keeps its text', async () => {
        await openList('Bills', []);
        await pressButton('Add bill');
        await fillField('Amount', '0');

        await pressButton('Save bill');

        expect(await screen.findByText('Enter an amount above zero.')).toBeOnTheScreen();
        expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
        expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
        expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0');
    });

    test('a failed write keeps the form open', async () => {
        const services = await fillNewBill();
        await services.connection.execAsync('PRAGMA query_only = ON');

        await pressButton('Save bill');

        expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym');
    });

    test('a double tap on Save stores one bill', async () => {
        const services = await fillNewBill();
        const button = screen.getByRole('button', { name: 'Save bill' });

        await act(async () => {
            fireEvent.press(button);
            fireEvent.press(button);
        });

        expect(await listStoredRecords(services, 'expenses')).toMatchObject([
            { name: 'Gym', frequency: 'monthly', anchorDate: '2027-01-20', dayA: 20 },
        ]);
    });

    test('going back asks before the edits are discarded', async () => {
        const services = await fillNewBill();

        await pressButton('Back');
        await pressButton('Discard changes');

        expect(await screen.findByRole('button', { name: 'Add bill' })).toBeOnTheScreen();
        expect(await listStoredRecords(services, 'expenses')).toEqual([]);
    });

    test.each([
        ["Yes, it's included", '$300.00'],
        ['No, not yet', '$260.00'],
    ])('on the day of the balance, "%s" leaves %s', async (answer, expectedBalance) => {
        await fillNewBill({
            date: '2027-01-13',
            account: { startDate: '2027-01-13', startBalance: 30000 },
        });

        await pressButton('Save bill');
        await pressButton(answer);
        await screen.findByRole('button', { name: /^Gym/ });
        await pressButton('Back');

        expect(await screen.findByTestId('today-balance')).toHaveTextContent(expectedBalance);
    });

    test("a date before the latest balance says that today's balance stays", async () => {
        const services = await fillNewBill({
            date: '2027-01-05',
            account: { startDate: '2027-01-10' },
        });

        await pressButton('Save bill');
        expect(await screen.findByText(/won't change today's balance/)).toBeOnTheScreen();
        await pressButton('Save anyway');

        expect(await listSegments(services)).toEqual(['2027-01-05 4000']);
    });

    test('the list switches to the type that was saved', async () => {
        await fillNewBill();
        await pressControl('radio', 'Allocation');

        await pressButton('Save allocation');

        expect(await screen.findByRole('radio', { name: 'Allocations' })).toBeChecked();
        expect(screen.getByRole('button', { name: /^Gym/ })).toBeOnTheScreen();
    });

    test('a transfer to its own account is refused under the field', async () => {
        await fillNewBill({ parts: [{ accounts: [STUDIO] }] });
        await pressControl('radio', 'Transfer');
        await pressButton('To, Studio');
        await pressControl('radio', /Personal/);

        await pressButton('Save transfer');

        expect(await screen.findByText('Choose two different accounts.')).toBeOnTheScreen();
    });

    test('choosing another account in the combined scope clears the goal', async () => {
        const services = await fillNewBill({
            parts: [{ accounts: [STUDIO], savingsGoals: [buildSavingsGoal()] }],
            settings: { activeScopeId: 'combined' },
        });
        await pressButton('Paid from a goal, No');
        await pressControl('radio', /Emergency fund/);
        await pressButton('Account, Personal');
        await pressControl('radio', /Studio/);

        await pressButton('Save bill');

        expect(await listStoredRecords(services, 'expenses')).toMatchObject([
            { accountId: 'studio', goalId: null },
        ]);
    });

    test('Undo removes it', async () => {
        const services = await fillNewBill();
        await pressButton('Save bill');

        await pressButton('Undo');

        expect(await listStoredRecords(services, 'expenses')).toEqual([]);
    });

    test('"Save and add another" stores it and starts an empty one of the same type', async () => {
        const services = await fillNewBill();
        await pressControl('radio', 'Allocation');

        await pressButton('Save and add another');

        expect(await screen.findByText('Gym saved')).toBeOnTheScreen();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
        await fillField('Amount', '15');
        await fillField('Name', 'Holiday');
        await pickDate('Next date', '2027-01-25');
        await pressButton('Save allocation');
        const expenses = await listStoredRecords(services, 'expenses');
        expect(expenses.map(({ name, type }) => `${name} ${type}`).sort()).toEqual([
            'Gym allocation',
            'Holiday allocation',
        ]);
    });

    test('one account and a closed goal add no rows', async () => {
        await fillNewBill({
            parts: [{ savingsGoals: [buildSavingsGoal({ closedDate: '2027-01-05' })] }],
        });

        expect(queryButton(/^(Account|Paid from a goal), /)).toBeNull();
    });
});

describe('a second income', () => {
    async function fillSecondIncome() {
        const services = await openList('Income', [buildIncomeTables({ amount: 100000 })]);
        await pressButton('Add income');
        await fillField('Amount', '200');
        await fillField('Name', 'Tutoring');
        await pickDate('Next date', '2027-01-20');
        return services;
    }

    async function findTutoring(services) {
        const sources = await listStoredRecords(services, 'incomeSources');
        return sources.find(({ name }) => name === 'Tutoring');
    }

    test('starts no pay cycle by default', async () => {
        const services = await fillSecondIncome();
        expect(screen.getByRole('switch', { name: /^Starts a pay cycle/ })).not.toBeChecked();

        await pressButton('Save income');

        expect(await findTutoring(services)).toMatchObject({ startsPayCycle: false });
    });

    test('starts one when the switch is turned on', async () => {
        const services = await fillSecondIncome();
        await pressControl('switch', /^Starts a pay cycle/);

        await pressButton('Save income');

        expect(await findTutoring(services)).toMatchObject({ startsPayCycle: true });
    });

    test('needs a payment when it is irregular', async () => {
        await fillSecondIncome();
        await chooseRepeat(/^Irregular/);

        await pressButton('Save income');

        expect(await screen.findByText('Add at least one payment.')).toBeOnTheScreen();
    });
});
