import { screen } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildRecords,
} from '../../../../testing/recordFactories';
import {
    fillField,
    listStoredRecords,
    pickDate,
    pressButton,
    pressControl,
    renderApp,
} from '../../../../testing/renderApp';

async function openEntryActions() {
    const { services } = await renderApp({
        records: buildRecords(
            { accounts: [buildAccount({ startDate: '2027-01-13', startBalance: 50000 })] },
            buildExpenseTables({ name: 'Electric', amount: 8200, anchorDate: '2027-01-14' }),
        ),
    });
    await pressControl('tab', 'Weekly');
    await pressButton(/^Electric, Thu, Jan 14/);
    return services;
}

async function openOverride() {
    const services = await openEntryActions();
    await pressButton(/Change only this one/);
    return services;
}

test('"Edit the series" opens its editor', async () => {
    await openEntryActions();

    await pressButton(/Edit the series/);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Electric');
});

test('an invalid amount gets a message and stores nothing', async () => {
    const services = await openOverride();
    await fillField('Amount', 'abc');

    await pressButton('Save');

    expect(await screen.findByText('Enter the amount in digits.')).toBeOnTheScreen();
    expect(await listStoredRecords(services, 'overrides')).toEqual([]);
});

test('a failed write keeps the sheet open', async () => {
    const services = await openOverride();
    await fillField('Amount', '96.40');
    await services.connection.execAsync('PRAGMA query_only = ON');

    await pressButton('Save');

    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('96.40');
});

test('Undo reverses a skip', async () => {
    const services = await openOverride();
    await pressControl('switch', 'Skip this one');
    await pressButton('Save');
    expect(await listStoredRecords(services, 'overrides')).toMatchObject([{ skipped: true }]);

    await pressButton('Undo');

    expect(await listStoredRecords(services, 'overrides')).toEqual([]);
});

test('a move to the day of the balance asks whether that balance includes it', async () => {
    const services = await openOverride();
    await pickDate('Date', '2027-01-13');

    await pressButton('Save');
    await pressButton("Yes, it's included");

    expect(await listStoredRecords(services, 'accounts')).toMatchObject([
        { includedOccurrenceKeys: ['rent:2027-01-14'] },
    ]);
});
