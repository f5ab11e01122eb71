import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAccount, buildSavingsGoal } from '../../../../testing/recordFactories';
import {
    fillField,
    listStoredRecords,
    pickDate,
    pressButton,
    pressControl,
} from '../../../../testing/renderApp';
import { listSegments, openBills } from './testing/editorSteps';

const STUDIO = buildAccount({ id: 'studio', name: 'Studio', sortOrder: 1 });

async function fillNewBill({ date = '2027-01-20', parts = [], ...options } = {}) {
    const services = await openBills(parts, options);
    await pressButton('Add bill');
    await fillField('Amount', '40');
    await fillField('Name', 'Gym');
    await pickDate('Next date', date);
    return services;
}

describe('a new series', () => {
    test('each invalid field names its cause and keeps its text', async () => {
        await openBills([]);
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

        expect(await screen.findByText('No bills yet')).toBeOnTheScreen();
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
        await screen.findByText('Monthly on the 13th');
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
        expect(screen.getByRole('button', { name: /Gym/ })).toBeOnTheScreen();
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
        await pressButton('Paid from a goal, None');
        await pressControl('radio', 'Emergency fund');
        await pressButton('Account, Personal');
        await pressControl('radio', /Studio/);

        await pressButton('Save bill');

        expect(await listStoredRecords(services, 'expenses')).toMatchObject([
            { accountId: 'studio', goalId: null },
        ]);
    });

    test('an adjustment is saved with it', async () => {
        const services = await fillNewBill();
        await pressButton('Add an amount change');
        await fillField('New amount', '45');
        await pickDate('Starting', '2027-02-15');
        await pressButton('Done');

        await pressButton('Save bill');

        expect(await listSegments(services)).toEqual(['2027-01-20 4000', '2027-02-15 4500']);
    });

    test('irregular income needs a payment', async () => {
        await openBills([]);
        await pressControl('radio', 'Income');
        await pressButton('Add income');
        await pressControl('radio', 'Irregular');

        await pressButton('Save income');

        expect(await screen.findByText('Add at least one payment.')).toBeOnTheScreen();
    });
});
