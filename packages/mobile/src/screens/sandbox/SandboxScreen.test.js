import { act, screen, waitFor } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildRecords,
    buildSavingsGoal,
    buildScenario,
    buildScenarioChange,
} from '../../../testing/recordFactories';
import {
    fillField,
    listStoredRecords,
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

async function addItem(name, amount) {
    await pressButton('Add item');
    await fillField('Amount', amount);
    await fillField('Name', name);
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

it('drops a change whose series was deleted, with a notice', async () => {
    const change = buildScenarioChange({ seriesId: 'deleted' });
    await openSandbox(SAVED_SCENARIO, { scenarioChanges: [change] });
    await pressButton(/^Smaller apartment/);
    expect(
        screen.getByText(
            '1 change was dropped because its item was deleted or moved to another account.',
        ),
    ).toBeOnTheScreen();
    await pressButton('OK');
    await pressButton('Save scenario');
    await pressButton('Close');
    expect(screen.getByText('1 change · 1 year')).toBeOnTheScreen();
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
        await fillField('Amount', '50');
        await fillField('Name', 'Gym');
        await switchAccount();
        await pressButton('Try it');
        await reopenScenario();
        await expectDifference('−$600.00');
    });
});
