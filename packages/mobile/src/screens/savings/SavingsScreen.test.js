import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import {
    buildAccount,
    buildExpenseTables,
    buildIncomeSource,
    buildIrregularPay,
    buildRecords,
    buildSavingsGoal,
} from '../../../testing/recordFactories';
import {
    fillField,
    listStoredRecords,
    pressButton,
    pressControl,
    renderApp,
} from '../../../testing/renderApp';
import { saveGoal } from '../../records';
import { commitLocalChanges } from '../../store/commits';
import { settingsChanged } from '../../store/settingsSlice';

function buildAllocationTables(fields) {
    return buildExpenseTables({
        id: 'saving',
        name: 'Saving',
        type: 'allocation',
        amount: 10000,
        anchorDate: '2027-02-01',
        ...fields,
    });
}

function buildTaxTables(fields) {
    return buildExpenseTables({
        name: 'Tax',
        frequency: 'once',
        amount: 40000,
        goalId: 'goal',
        ...fields,
    });
}

function buildGoalTables(fields) {
    return { savingsGoals: [buildSavingsGoal(fields)] };
}

async function openSavings(...parts) {
    const records = buildRecords({ accounts: [buildAccount()] }, ...parts);
    const { services } = await renderApp({ records });
    await pressControl('tab', 'Savings');
    return services;
}

/** Dispatches `action` as something other than the open screen would. */
function dispatchAction(action) {
    return act(async () => screen.UNSAFE_getByType(Provider).props.store.dispatch(action));
}

function expectSavings(text) {
    return waitFor(() => expect(screen.getByTestId('projected-savings')).toHaveTextContent(text));
}

async function expectText(text) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function tryRate(ratePct) {
    await pressButton('Try a rate');
    fireEvent(screen.getByLabelText('Yearly growth'), 'valueChange', ratePct);
}

describe('the projection', () => {
    const GOAL = buildGoalTables({ startAmount: 1000000, target: 5000000 });

    it('leads with the balance when there are no savings', async () => {
        await openSavings(buildExpenseTables({ amount: 1000 }));
        expect(screen.getByTestId('projected-balance')).toHaveTextContent('−$610.00');
        expect(screen.queryByTestId('projected-savings')).toBeNull();
        expect(screen.queryByRole('button', { name: 'Try a rate' })).toBeNull();
        expect(screen.queryByLabelText(/^Savings, /)).toBeNull();
    });

    it('says when no income is entered after a date', async () => {
        const invoices = {
            accounts: [buildAccount()],
            incomeSources: [buildIncomeSource({ frequency: 'irregular' })],
            irregularPays: [buildIrregularPay({ date: '2027-03-20' })],
        };
        await renderApp({ records: buildRecords(invoices) });
        await pressControl('tab', 'Savings');
        expect(
            await screen.findByText('No income is entered after Mar 20, 2027.'),
        ).toBeOnTheScreen();
    });

    it('has a column of savings in the table by year', async () => {
        await openSavings(buildAllocationTables());
        const cells = await screen.findAllByLabelText(/^Savings, /);
        expect(cells).toHaveLength(5);
        expect(cells[4]).toHaveTextContent('$6,000');
    });

    it('leaves the columns that are always zero out of the table by year', async () => {
        await openSavings(buildGoalTables({ startAmount: 10000 }));
        expect(await screen.findAllByLabelText(/^Savings, /)).toHaveLength(5);
        expect(screen.queryAllByLabelText(/^(In|Out), /)).toHaveLength(0);
    });

    it.each([
        [10000, '$100.00'],
        [1234567, '$12,346'],
        [123456789, '$1.23M'],
    ])('fits savings of %i into the table as %s', async (startAmount, expectedText) => {
        await openSavings(buildGoalTables({ startAmount }));
        const [cell] = await screen.findAllByLabelText(/^Savings, /);
        expect(cell).toHaveTextContent(expectedText);
    });

    it('shows the slider only during a trial', async () => {
        await openSavings(GOAL);
        expect(screen.queryByLabelText('Yearly growth')).toBeNull();
        await pressControl('radio', '10 years');
        await tryRate(6);
        await expectSavings(/^\$18,19[34]\.\d\d$/);
        await pressButton('Reset');
        await expectSavings('$10,000.00');
        expect(screen.queryByLabelText('Yearly growth')).toBeNull();
    });

    it('does not carry a trial rate over to another account', async () => {
        await openSavings(
            GOAL,
            { accounts: [buildAccount({ id: 'studio', name: 'Studio', sortOrder: 1 })] },
            buildGoalTables({ id: 'tax', accountId: 'studio', startAmount: 50000 }),
        );
        await tryRate(6);
        await dispatchAction(settingsChanged({ activeScopeId: 'studio' }));
        await expectSavings('$500.00');
    });
});

describe("a goal's card", () => {
    it('states the monthly amount for a target date and offers an allocation', async () => {
        await openSavings(buildGoalTables({ targetDate: '2027-12-31' }));
        await expectText('Not within 10 years');
        await expectText('$100.00 a month reaches it by Dec 31, 2027');
        await pressButton('Add an allocation to Emergency fund');
        expect(
            await screen.findByRole('button', { name: 'Savings goal, Emergency fund' }),
        ).toBeOnTheScreen();
    });

    it.each([
        [{ frequency: 'weekly' }, '$25.00 a week'],
        [{ frequency: 'biweekly' }, '$50.00 every 2 weeks'],
        [{ intervalCount: 3 }, '$300.00 every 3 months'],
        [{ months: [2, 3] }, '$600.00 each payment'],
    ])('words the required amount for the schedule %j', async (schedule, expectedText) => {
        await openSavings(
            buildGoalTables({ targetDate: '2027-12-31' }),
            buildAllocationTables({ goalId: 'goal', amount: 1000, ...schedule }),
        );
        await expectText(`${expectedText} reaches it by Dec 31, 2027`);
    });

    it('says that an allocation which is enough is on track', async () => {
        await openSavings(
            buildGoalTables({ targetDate: '2027-12-31' }),
            buildAllocationTables({ goalId: 'goal', anchorDate: '2027-01-25' }),
        );
        await expectText('On track for Dec 31, 2027');
    });

    it('says that the goal is reached', async () => {
        await openSavings(buildGoalTables({ startAmount: 130000 }));
        expect(screen.getByTestId('goal-card')).toHaveTextContent(/100%Reached/);
    });

    it('says that growth is only projected', async () => {
        await openSavings(buildGoalTables({ startAmount: 10000, growthRatePct: 4 }));
        await expectText('4% growth is only projected');
    });

    it.each([
        [40000, 'Tax is covered'],
        [13100, '$269.00 short for Tax on Apr 15'],
    ])('with %i saved for a bill of 400 says "%s"', async (startAmount, expectedText) => {
        await openSavings(
            buildGoalTables({ startAmount }),
            buildTaxTables({ anchorDate: '2027-04-15' }),
        );
        await expectText(expectedText);
    });

    it('no longer counts a bill that it has paid', async () => {
        await openSavings(buildGoalTables({ startAmount: 100000 }), buildTaxTables());
        await expectText('$600.00 of $1,200.00');
        expect(screen.queryByText('Tax is covered')).toBeNull();
    });

    it('sets what the goal holds today, with Undo', async () => {
        await openSavings(buildGoalTables({ startAmount: 30000 }));
        await pressButton('Update Emergency fund');
        await fillField('What it holds today', '700');
        await pressButton('Save amount');
        await expectText('$700.00 of $1,200.00');
        await pressButton('Undo');
        await expectText('$300.00 of $1,200.00');
    });
});

describe('the goal editor', () => {
    async function submitGoalWithAllocation() {
        await pressButton('New goal');
        await fillField('Target amount', '1200');
        await fillField('Name', 'Bike');
        await pressControl('switch', /^Saving/);
        await pressButton('Save goal');
    }

    it('links an allocation without a past, and asks nothing', async () => {
        await openSavings(buildAllocationTables());
        await submitGoalWithAllocation();
        await expectText('Projected to reach on Jan 1, 2028');
    });

    it.each([
        [/^From today/, '$0.00 of $1,200.00'],
        [/^All, including past/, '$100.00 of $1,200.00'],
    ])('links an allocation with a past as %s', async (choice, expectedText) => {
        await openSavings(buildAllocationTables({ anchorDate: '2027-01-01' }));
        await submitGoalWithAllocation();
        await pressButton(choice);
        await expectText(expectedText);
    });

    it('lists no allocation that has ended', async () => {
        await openSavings(
            buildAllocationTables(),
            buildAllocationTables({
                id: 'old',
                name: 'Old',
                anchorDate: '2027-01-01',
                endDate: '2027-01-05',
            }),
        );
        await pressButton('New goal');
        await screen.findByRole('switch', { name: /^Saving/ });
        expect(screen.queryByRole('switch', { name: /^Old/ })).toBeNull();
    });

    it('keeps the values that were stored while it was open', async () => {
        const services = await openSavings(buildGoalTables(), buildAllocationTables());
        await pressButton(/^Emergency fund/);
        await fillField('Name', 'Reserve');
        const otherInput = { id: 'goal', target: 200000, savedAmount: 5000, linkedIds: ['saving'] };
        await dispatchAction(commitLocalChanges(saveGoal, otherInput));
        await pressButton('Save goal');
        await screen.findByRole('button', { name: 'Update Reserve' });
        await expectText('$50.00 of $2,000.00');
        expect(await listStoredRecords(services, 'expenses')).toMatchObject([{ goalId: 'goal' }]);
    });

    it('edits what a stored goal holds today, and not its starting amount', async () => {
        const services = await openSavings(
            buildGoalTables({ startAmount: 100000 }),
            buildTaxTables(),
        );
        await pressButton(/^Emergency fund/);
        expect(await screen.findByLabelText('What it holds today')).toHaveDisplayValue(/^600/);
        await fillField('What it holds today', '650');
        await pressButton('Save goal');
        await expectText('$650.00 of $1,200.00');
        expect(await listStoredRecords(services, 'savingsGoals')).toMatchObject([
            { startAmount: 100000 },
        ]);
    });

    it('changes the icon, with Undo', async () => {
        const services = await openSavings(buildGoalTables());
        await pressButton(/^Emergency fund/);
        await pressButton(/^Icon, /);
        await pressControl('radio', 'Pets');
        await pressButton('Save goal');
        await screen.findByRole('button', { name: 'Undo' });
        expect(await listStoredRecords(services, 'savingsGoals')).toMatchObject([{ icon: 'pets' }]);
        await pressButton('Undo');
        expect(await listStoredRecords(services, 'savingsGoals')).toMatchObject([{ icon: null }]);
    });

    it('keeps the allocations of a deleted goal, and links them again on Undo', async () => {
        await openSavings(
            buildGoalTables({ startAmount: 50000 }),
            buildAllocationTables({ goalId: 'goal' }),
        );
        await pressButton(/^Emergency fund/);
        await pressButton('Delete goal');
        await pressButton('Delete');
        await expectSavings('$6,000.00');
        await pressButton('Undo');
        await expectText('Projected to reach on Aug 1, 2027');
    });

    it('closes a goal that has paid a bill, and counts the rest as savings', async () => {
        await openSavings(buildGoalTables({ startAmount: 100000 }), buildTaxTables());
        await pressButton(/^Emergency fund/);
        await pressButton('Delete goal');
        await expectText(/^The bills that it has paid stay as they are/);
        await pressButton('Delete');
        await expectText('Add a goal to see when you reach it');
        await expectSavings('$600.00');
    });
});
