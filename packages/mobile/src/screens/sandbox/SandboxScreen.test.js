import { act, screen, waitFor } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildRecords,
    buildSavingsGoal,
    buildScenario,
    buildScenarioChange,
    buildSchedule,
} from '../../../testing/recordFactories';
import {
    fillField,
    listStoredRecords,
    pickDate,
    pressButton,
    pressControl,
    renderApp,
} from '../../../testing/renderApp';

const PLAN = buildRecords(
    { accounts: [buildAccount({ startBalance: 2000000 })] },
    buildExpenseTables({ amount: 100000 }),
);
const SAVED_SCENARIO = { scenarios: [buildScenario()], scenarioChanges: [buildScenarioChange()] };

async function openSandbox(...parts) {
    const { services } = await renderApp({ records: buildRecords(PLAN, ...parts) });
    await pressControl('tab', 'Sandbox');
    return services;
}

function expectDifference(text) {
    return waitFor(() => expect(screen.getByTestId('scenario-difference')).toHaveTextContent(text));
}

/** Fills in the open editor with a monthly item on the 20th. */
async function fillItem(name, amount) {
    await fillField('Amount', amount);
    await fillField('Name', name);
    await pickDate('Next date', '2027-01-20');
}

async function addItem(name, amount) {
    await pressButton('Add item');
    await fillItem(name, amount);
    await pressButton('Try it');
}

it('writes to no real table, whichever action the user takes', async () => {
    const { database } = await openSandbox();
    const listRows = () =>
        act(() => database.runTransaction((queries) => queries.listRecordRows()));
    const isScenarioRow = ({ table }) => table === 'scenarios' || table === 'scenarioChanges';
    const initialRows = await listRows();

    await pressButton('Start scenario');
    await pressButton(/^Rent/);
    await fillField('New amount', '900');
    await pressButton('Try it');
    await pressControl('switch', 'Include Rent');
    await addItem('Gym', '50');
    await pressControl('radio', '5 years');
    await expectDifference('+$57,000.00');
    expect(await listRows()).toEqual(initialRows);

    await pressButton('Save scenario');
    await fillField('Name', 'Move home');
    await pressButton('Save');
    await pressButton('Rename');
    await fillField('Name', 'Move away');
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Move away' });
    await pressButton('Close');
    await pressButton(/^Move away/);
    await pressControl('switch', 'Include Rent');
    await pressButton('Save scenario');
    await pressButton('Close');
    await pressButton('Options for Move away');
    await pressButton('Delete');
    await pressButton('Undo');
    await screen.findByText('2 changes · 5 years');

    expect((await listRows()).filter((row) => !isScenarioRow(row))).toEqual(initialRows);
});

it("shows how a change moves a goal's reach date", async () => {
    await openSandbox(
        { savingsGoals: [buildSavingsGoal()] },
        buildExpenseTables({
            id: 'saving',
            name: 'Saving',
            type: 'allocation',
            goalId: 'goal',
            amount: 10000,
        }),
    );
    await pressButton('Start scenario');
    await pressControl('switch', 'Include Saving');
    expect(screen.getByText('Dec 1, 2027 → Not within 10 years')).toBeOnTheScreen();
});

it('asks before it discards edits, and keeps the saved scenario', async () => {
    await openSandbox(SAVED_SCENARIO);
    await pressButton(/^Smaller apartment/);
    await pressControl('switch', 'Include Rent');
    await pressButton('Discard');
    await pressButton('Discard changes');
    await pressButton(/^Smaller apartment/);
    await expectDifference('+$12,000.00');
});

describe('a saved scenario', () => {
    it('names every change that no longer applies, and removes them on request', async () => {
        await openSandbox(
            SAVED_SCENARIO,
            buildExpenseTables({ id: 'gym', name: 'Gym', amount: 3000, endDate: '2027-01-05' }),
            {
                scenarioChanges: [
                    buildScenarioChange({ seriesId: 'deleted', name: 'Streaming' }),
                    buildScenarioChange({ seriesId: 'gym' }),
                    buildScenarioChange({
                        id: 'laptop',
                        action: 'add',
                        type: 'bill',
                        name: 'Laptop',
                        amount: 90000,
                        ...buildSchedule({ frequency: 'once', anchorDate: '2027-01-10' }),
                    }),
                ],
            },
        );
        await pressButton(/^Smaller apartment/);
        expect(screen.getByText('3 changes no longer apply')).toBeOnTheScreen();
        expect(screen.getByText(/Streaming was deleted\./)).toBeOnTheScreen();
        expect(screen.getByText(/Gym has no payments left\./)).toBeOnTheScreen();
        expect(screen.getByText(/The date of Laptop has passed\./)).toBeOnTheScreen();
        await pressButton('Remove');
        await pressButton('Save scenario');
        await pressButton('Close');
        expect(screen.getByText('1 change · 1 year')).toBeOnTheScreen();
    });

    it('stays saved while another horizon is viewed', async () => {
        await openSandbox(SAVED_SCENARIO);
        await pressButton(/^Smaller apartment/);
        await pressControl('radio', '5 years');
        await expectDifference('+$60,000.00');
        expect(screen.queryByRole('button', { name: 'Save scenario' })).toBeNull();
    });

    it('returns its edits to the draft when a save is undone', async () => {
        const services = await openSandbox(SAVED_SCENARIO);
        await pressButton(/^Smaller apartment/);
        await pressControl('switch', 'Include Rent');
        await pressButton('Save scenario');
        await pressButton('Undo');
        await screen.findByRole('button', { name: 'Save scenario' });
        await expectDifference('$0.00');
        expect(await listStoredRecords(services, 'scenarioChanges')).toMatchObject([
            { action: 'disable', seriesId: 'rent' },
        ]);
    });
});

it('keeps a new scenario open when its first save is undone', async () => {
    const services = await openSandbox();
    await pressButton('Start scenario');
    await pressControl('switch', 'Include Rent');
    await pressButton('Save scenario');
    await fillField('Name', 'Move home');
    await pressButton('Save');
    await pressButton('Undo');
    await screen.findByRole('button', { name: 'Save scenario' });
    await expectDifference('+$12,000.00');
    expect(await listStoredRecords(services, 'scenarios')).toEqual([]);
});

it('restores a removed item on Undo', async () => {
    await openSandbox();
    await pressButton('Start scenario');
    await addItem('Gym', '50');
    await pressButton(/^Gym/);
    await pressButton('Remove item');
    await expectDifference('$0.00');
    await pressButton('Undo');
    await expectDifference('−$600.00');
});

it('shows savings only once a side has some', async () => {
    await openSandbox({ savingsGoals: [buildSavingsGoal()] });
    await pressButton('Start scenario');
    expect(screen.queryByTestId('scenario-ending-savings')).toBeNull();

    await pressButton('Add item');
    await pressControl('radio', 'Allocation');
    await fillItem('Saving', '200');
    await pressButton(/^Savings goal, /);
    await pressControl('radio', 'Emergency fund');
    await pressButton('Try it');
    expect(await screen.findByText('+$2,400.00 in savings')).toBeOnTheScreen();
    expect(screen.getByTestId('scenario-ending-savings')).toHaveTextContent('$2,400.00');
    expect(screen.getByText('Not within 10 years → Jun 20, 2027')).toBeOnTheScreen();
});

it('says when the scenario goes below zero', async () => {
    await openSandbox();
    await pressButton('Start scenario');
    await addItem('Yacht', '18500');
    expect(await screen.findByText('Below zero from Mon, Feb 1')).toBeOnTheScreen();
});

it('says when only the real plan goes below zero', async () => {
    await openSandbox(buildExpenseTables({ id: 'yacht', name: 'Yacht', amount: 1000000 }));
    await pressButton('Start scenario');
    await pressControl('switch', 'Include Yacht');
    expect(screen.getByText(/Below zero from Mon, Feb 1 in your real plan$/)).toBeOnTheScreen();
});

describe('the change sheet', () => {
    async function openRentSheet(...parts) {
        await openSandbox(...parts);
        await pressButton('Start scenario');
        await pressButton(/^Rent/);
    }

    it('applies a yearly rise from the date of its first rise', async () => {
        await openRentSheet();
        await pressControl('radio', 'Yearly rise');
        await fillField('Rise each year', '3');
        await pickDate('First rise', '2027-02-01');
        await pressButton('Try it');
        await expectDifference('−$360.00');
        expect(screen.getByText(/\$1,000.00 → \$1,030.00 from Feb 1/)).toHaveTextContent(
            /Rises 3% every year/,
        );
    });

    it('leaves the stored amount change alone when only the switch is changed', async () => {
        const amountChange = buildScenarioChange({ action: 'modifyAmount', amount: 90000 });
        const services = await openSandbox({ ...SAVED_SCENARIO, scenarioChanges: [amountChange] });
        const [storedChange] = await listStoredRecords(services, 'scenarioChanges');
        await pressButton(/^Smaller apartment/);
        await pressButton(/^Rent/);
        await pressControl('switch', 'Include in this scenario');
        await pressButton('Try it');
        await pressButton('Save scenario');
        await screen.findByRole('button', { name: 'Rename' });
        const changes = await listStoredRecords(services, 'scenarioChanges');
        expect(changes).toHaveLength(2);
        expect(changes).toContainEqual(storedChange);
    });

    it('needs a percentage and a date for a rise', async () => {
        await openRentSheet();
        await pressControl('radio', 'Yearly rise');
        await pressButton('Try it');
        expect(await screen.findByText('Enter a rise above zero.')).toBeOnTheScreen();
        expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
    });

    it('refuses a date after the last payment', async () => {
        await openSandbox(
            buildExpenseTables({ id: 'loan', name: 'Loan', amount: 9000, endDate: '2027-02-01' }),
        );
        await pressButton('Start scenario');
        await pressButton(/^Loan/);
        await fillField('New amount', '80');
        await pickDate('From', '2027-02-02');
        await pressButton('Try it');
        expect(await screen.findByText('There is no payment from this date on.')).toBeOnTheScreen();
    });
});

it('raises an added item from the date of its first rise', async () => {
    await openSandbox();
    await pressButton('Start scenario');
    await pressButton('Add item');
    await fillItem('Gym', '100');
    await pressControl('switch', 'Rises every year');
    await fillField('Rise each year', '10');
    await pickDate('First rise', '2027-02-01');
    await pressButton('Try it');
    await expectDifference('−$1,310.00');
});

describe('a starting point', () => {
    it('tries a purchase', async () => {
        await openSandbox();
        await pressButton(/^A big purchase/);
        await fillField('Amount', '900');
        await pickDate('Next date', '2027-01-16');
        await pressButton('Try it');
        await expectDifference('−$900.00');
    });

    it('drops a subscription', async () => {
        await openSandbox(buildExpenseTables({ id: 'tv', name: 'Streaming', amount: 1500 }));
        await pressButton(/^Drop a subscription/);
        await expectDifference('+$180.00');
    });

    it('changes the pay', async () => {
        await openSandbox(buildIncomeTables({ amount: 200000 }));
        await pressButton(/^Pay changes/);
        await fillField('New amount', '2100');
        await pressButton('Try it');
        await expectDifference('+$1,200.00');
    });
});

describe('when a widget link switches the account behind an edited form', () => {
    /** Starts a scenario for Personal. `switchAccount` opens a yen account and keeps the form. */
    async function startScenarioWithWidget() {
        let sendEvent;
        const linking = {
            getInitialURL: async () => null,
            addEventListener(_type, listener) {
                sendEvent = listener;
                return { remove() {} };
            },
        };
        const yenAccount = buildAccount({ id: 'yen', name: 'Yen', currency: 'JPY', sortOrder: 1 });
        const records = buildRecords(PLAN, { accounts: [yenAccount] });
        const { services } = await renderApp({ records, linking });
        await pressControl('tab', 'Sandbox');
        await pressButton('Start scenario');

        const sendLink = (scopeId) =>
            act(async () => sendEvent({ url: `paytide://dashboard?widgetScope=${scopeId}` }));
        return {
            services,
            async switchAccount() {
                await sendLink('yen');
                await pressButton('Keep editing');
            },
            async reopenScenario() {
                await sendLink('personal');
                await pressControl('tab', 'Sandbox');
            },
        };
    }

    it('saves the scenario that was being named', async () => {
        const { services, switchAccount } = await startScenarioWithWidget();
        await pressButton('Save scenario');
        await fillField('Name', 'Move home');
        await switchAccount();
        await pressButton('Save');
        expect(await listStoredRecords(services, 'scenarios')).toMatchObject([
            { accountId: 'personal', name: 'Move home' },
        ]);
    });

    it("parses a new amount in the currency of the scenario's account", async () => {
        const { switchAccount, reopenScenario } = await startScenarioWithWidget();
        await pressButton(/^Rent/);
        await fillField('New amount', '900');
        await switchAccount();
        await pressButton('Try it');
        await reopenScenario();
        await expectDifference('+$1,200.00');
    });

    it("parses an added item in the currency of the scenario's account", async () => {
        const { switchAccount, reopenScenario } = await startScenarioWithWidget();
        await pressButton('Add item');
        await fillItem('Gym', '50');
        await switchAccount();
        await pressButton('Try it');
        await reopenScenario();
        await expectDifference('−$600.00');
    });
});
