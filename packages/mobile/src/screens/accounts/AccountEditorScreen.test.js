import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAccount, buildExpenseTables, buildRecords } from '../../../testing/recordFactories';
import {
    commitEdit,
    fillField,
    listStoredRecords,
    pickDate,
    pressButton,
    pressControl,
    renderApp,
} from '../../../testing/renderApp';
import { saveAccount } from '../../records';

async function openNewAccount(options) {
    const app = await renderApp(options);
    await pressButton('Create your first account');
    return app;
}

async function openPersonalAccount(records) {
    const app = await renderApp({ records });
    await pressButton('Personal, switch account');
    await pressButton('Options for Personal');
    await pressButton('Edit account');
    return app;
}

test('the first account needs only its balance', async () => {
    const { services } = await openNewAccount();
    await fillField('Starting balance', '500');
    expect(screen.queryByRole('button', { name: /^Currency/ })).not.toBeOnTheScreen();

    await pressButton('Save account');

    expect(await listStoredRecords(services, 'accounts')).toMatchObject([
        { name: 'Personal', kind: 'personal', startBalance: 50000, startDate: '2027-01-13' },
    ]);
});

test('a further account needs a name', async () => {
    await renderApp({ records: { accounts: [buildAccount()] } });
    await pressButton('Personal, switch account');
    await pressButton('Add account');

    await pressButton('Save account');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('a name of 41 characters gets a message and stays in its field', async () => {
    await openNewAccount();
    await fillField('Name', 'a'.repeat(41));

    await pressButton('Save account');

    expect(await screen.findByText('Use 40 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(41));
});

test('the sign control stores a negative starting balance', async () => {
    const { services } = await openNewAccount();
    await fillField('Name', 'Personal');
    await fillField('Starting balance', '48.20');
    await pressControl('switch', 'Below zero');

    await pressButton('Save account');

    expect(await listStoredRecords(services, 'accounts')).toMatchObject([{ startBalance: -4820 }]);
});

test("a new account takes the device's currency and number format", async () => {
    const { services } = await openNewAccount({
        region: { locale: 'de-DE', currency: 'EUR', weekStart: 1 },
    });
    await fillField('Name', 'Giro');
    await fillField('Starting balance', '1.234,56');

    await pressButton('Save account');

    expect(await listStoredRecords(services, 'accounts')).toMatchObject([
        { currency: 'EUR', startBalance: 123456 },
    ]);
});

test('the picked balance date is stored', async () => {
    const { services } = await openNewAccount();
    await pressButton(/^More options/);
    await pickDate('Balance date', '2027-01-04');

    await pressButton('Save account');

    expect(await listStoredRecords(services, 'accounts')).toMatchObject([
        { startDate: '2027-01-04' },
    ]);
});

test('a double tap on Save creates one account', async () => {
    const { services } = await openNewAccount();
    await fillField('Name', 'Personal');
    const button = screen.getByRole('button', { name: 'Save account' });

    await act(async () => {
        fireEvent.press(button);
        fireEvent.press(button);
    });

    expect(await listStoredRecords(services, 'accounts')).toHaveLength(1);
});

test('a failed write keeps the form open with what was typed', async () => {
    const { services } = await openNewAccount();
    await fillField('Name', 'Joint');
    await services.connection.execAsync('PRAGMA query_only = ON');

    await pressButton('Save account');

    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Joint');
});

test('going back with unsaved edits asks first', async () => {
    await openNewAccount();
    await fillField('Name', 'Joint');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Joint');
});

test('ticking an item of the start date stops it being subtracted again', async () => {
    await openPersonalAccount(
        buildRecords(
            { accounts: [buildAccount({ startBalance: 30000 })] },
            buildExpenseTables({ amount: 125000 }),
        ),
    );

    await pressButton('Already in this balance, Nothing');
    await pressControl('checkbox', /Rent/);
    await pressButton('Done');
    await pressButton('Save account');

    expect(await screen.findByTestId('today-balance')).toHaveTextContent('$300.00');
});

test("unticking an early item states its effect on today's balance", async () => {
    await openPersonalAccount(
        buildRecords(
            {
                accounts: [
                    buildAccount({ startBalance: 30000, earlyOccurrenceKeys: ['rent:2027-01-04'] }),
                ],
            },
            buildExpenseTables({ anchorDate: '2027-01-04', amount: 10000 }),
        ),
    );
    await pressButton('Already in this balance, 1 item');

    await pressControl('checkbox', /Due Jan 4 · paid early/);
    await pressButton('Done');

    expect(
        screen.getByText("Saving changes today's balance from $300.00 to $200.00."),
    ).toBeOnTheScreen();
});

describe('a change that arrives while the editor is open', () => {
    async function openAndReceiveChange() {
        const app = await openPersonalAccount(
            buildRecords({ accounts: [buildAccount()] }, buildExpenseTables({ amount: 100 })),
        );
        await commitEdit(saveAccount, {
            id: 'personal',
            startBalance: 70000,
            kind: 'business',
            isClearedByKey: { 'rent:2027-01-01': true },
        });
        return app;
    }

    test('survives a save of another field', async () => {
        const { services } = await openAndReceiveChange();
        await fillField('Name', 'Joint');

        await pressButton('Save account');

        expect(await listStoredRecords(services, 'accounts')).toMatchObject([
            {
                name: 'Joint',
                startBalance: 70000,
                kind: 'business',
                includedOccurrenceKeys: ['rent:2027-01-01'],
            },
        ]);
    });

    test("is not reported as the user's change", async () => {
        await openAndReceiveChange();

        expect(screen.queryByText(/^Saving changes/)).not.toBeOnTheScreen();
    });
});

test('Undo reverts a saved edit', async () => {
    const { services } = await openPersonalAccount({ accounts: [buildAccount()] });
    await fillField('Starting balance', '900');
    await pressButton('Save account');

    await pressButton('Undo');

    expect(await listStoredRecords(services, 'accounts')).toMatchObject([{ startBalance: 0 }]);
});

test('Undo of the first account returns to the first-run screen', async () => {
    await openNewAccount();
    await pressButton('Save account');

    await pressButton('Undo');

    expect(
        await screen.findByRole('button', { name: 'Create your first account' }),
    ).toBeOnTheScreen();
});

test('the question before a deletion says that transfers stop', async () => {
    await openPersonalAccount(
        buildRecords(
            { accounts: [buildAccount(), buildAccount({ id: 'pot', name: 'Pot', sortOrder: 1 })] },
            buildExpenseTables({ type: 'transfer', toAccountId: 'pot', amount: 100 }),
        ),
    );

    await pressButton('Delete account');

    expect(await screen.findByText(/Transfers to and from it stop\./)).toBeOnTheScreen();
});

test('Undo restores a deleted account with its bills', async () => {
    await openPersonalAccount(
        buildRecords({ accounts: [buildAccount()] }, buildExpenseTables({ amount: 125000 })),
    );
    await pressButton('Delete account');
    await pressButton('Delete account and its data');

    await pressButton('Undo');

    expect(await screen.findByTestId('today-balance')).toHaveTextContent('−$1,250.00');
});

test("a later balance date states the change to today's balance", async () => {
    await openPersonalAccount(
        buildRecords(
            { accounts: [buildAccount({ startBalance: 200000 })] },
            buildExpenseTables({ amount: 125000 }),
        ),
    );
    expect(screen.queryByText(/^Saving changes/)).not.toBeOnTheScreen();

    await pickDate('Balance date', '2027-01-04');

    expect(
        screen.getByText(
            "Saving changes today's balance from $750.00 to $2,000.00. Anything before Mon, Jan 4 stops counting, also toward savings goals.",
        ),
    ).toBeOnTheScreen();
});
