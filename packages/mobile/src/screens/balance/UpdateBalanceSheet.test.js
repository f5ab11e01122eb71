import { screen } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildReconciliation,
    buildRecords,
} from '../../../testing/recordFactories';
import {
    fillField,
    listStoredRecords,
    pressButton,
    pressControl,
    renderApp,
} from '../../../testing/renderApp';

/** 500.00, a bill of 55.00 yesterday and a bill of 96.40 tomorrow. */
const TABLES = [
    { accounts: [buildAccount({ startBalance: 50000 })] },
    buildExpenseTables({ id: 'phone', name: 'Phone', amount: 5500, anchorDate: '2027-01-12' }),
    buildExpenseTables({
        id: 'electric',
        name: 'Electric',
        amount: 9640,
        anchorDate: '2027-01-14',
    }),
];

async function openSheet() {
    await renderApp({ records: buildRecords(...TABLES) });
    await pressButton('Update balance');
}

async function openEarlierUpdate() {
    const reconciliations = [buildReconciliation({ date: '2027-01-11', reportedBalance: 48000 })];
    const app = await renderApp({ records: buildRecords(...TABLES, { reconciliations }) });
    await pressControl('tab', 'Weekly');
    await pressButton(/^Balance update/);
    return app;
}

test('each item is preset by its date', async () => {
    await openSheet();

    expect(screen.getByRole('checkbox', { name: /Phone/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: /Electric/ })).not.toBeChecked();
});

test('the difference follows the typed balance', async () => {
    await openSheet();

    await fillField('What your bank shows now', '440');

    expect(screen.getByText('Forecast $445.00\nDifference −$5.00')).toBeOnTheScreen();
});

test('the forecast follows the ticked items', async () => {
    await openSheet();

    await pressControl('checkbox', /Electric/);

    expect(screen.getByText('Forecast $348.60')).toBeOnTheScreen();
});

test('an empty balance gets a message', async () => {
    await openSheet();

    await pressButton('Save balance');

    expect(await screen.findByText('Enter an amount.')).toBeOnTheScreen();
});

test('the Dashboard says that the balance was updated today', async () => {
    await openSheet();
    await fillField('What your bank shows now', '440');

    await pressButton('Save balance');

    expect(await screen.findByText('Balance last updated today')).toBeOnTheScreen();
});

test('editing an earlier update keeps its date', async () => {
    const { services } = await openEarlierUpdate();
    await fillField('What your bank showed on Mon, Jan 11', '470');

    await pressButton('Save balance');

    expect(await listStoredRecords(services, 'reconciliations')).toMatchObject([
        { date: '2027-01-11', reportedBalance: 47000 },
    ]);
});

test('an earlier update can be removed', async () => {
    const { services } = await openEarlierUpdate();

    await pressButton('Remove update');

    expect(await listStoredRecords(services, 'reconciliations')).toEqual([]);
});

test('an account that starts later names its start date', async () => {
    const accounts = [buildAccount({ startDate: '2027-02-01' })];
    await renderApp({ records: buildRecords({ accounts }) });

    await pressButton('Update balance');

    expect(await screen.findByText(/^This account starts on Feb 1, 2027/)).toBeOnTheScreen();
});

test('the Dashboard lists an unticked item as pending', async () => {
    await openSheet();
    await fillField('What your bank shows now', '500');
    await pressControl('checkbox', /Phone/);

    await pressButton('Save balance');

    expect(await screen.findByTestId('today-items')).toHaveTextContent(/PhoneNot gone through yet/);
});
