import { screen } from '@testing-library/react-native';

import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildReconciliation,
    buildRecords,
} from '../../../../testing/recordFactories';
import {
    commitEdit,
    fillField,
    listStoredRecords,
    pickDate,
    pickOpenDate,
    pressButton,
    pressControl,
    renderApp,
} from '../../../../testing/renderApp';
import { saveOccurrence } from '../../../records';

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

test('a new amount keeps the date that the occurrence got while the sheet was open', async () => {
    const services = await openOverride();
    await fillField('Amount', '96.40');
    const move = { seriesId: 'rent', key: 'rent:2027-01-14', date: '2027-01-19' };
    await commitEdit(saveOccurrence, move);

    await pressButton('Save');

    expect(await listStoredRecords(services, 'overrides')).toMatchObject([
        { newAmount: 9640, newDate: '2027-01-19' },
    ]);
});

describe("after today's balance update", () => {
    /** Opens the actions of the row `name`, a series of `tables` that the update lists in `keyLists`. */
    async function openListedEntry(name, tables, keyLists) {
        const reconciliations = [buildReconciliation({ date: '2027-01-13', ...keyLists })];
        const { services } = await renderApp({
            records: buildRecords({ accounts: [buildAccount()], reconciliations }, tables),
        });
        await pressControl('tab', 'Weekly');
        await pressButton(name);
        return services;
    }

    test.each([
        ['earlyOccurrenceKeys', '2027-01-15', /^Went through early\. It was due on Jan 15/],
        ['lateOccurrenceKeys', '2027-01-11', /^Late\. It was due on Jan 11, and is still counted/],
    ])('both sheets of a bill in %s say so', async (field, anchorDate, expectedText) => {
        const rent = buildExpenseTables({ amount: 90000, anchorDate });
        await openListedEntry(/^Rent, Wed, Jan 13/, rent, { [field]: [`rent:${anchorDate}`] });
        expect(await screen.findByText(expectedText)).toBeOnTheScreen();

        await pressButton(/Change only this one/);

        await screen.findByRole('switch', { name: 'Skip this one' });
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('"Set a date" counts late income on that date', async () => {
        const pay = buildIncomeTables({ amount: 420000, anchorDate: '2027-01-11' });
        const services = await openListedEntry(/^Pay, Mon, Jan 11/, pay, {
            lateOccurrenceKeys: ['pay:2027-01-11'],
        });

        await pressButton(/^Set a date/);
        await pickOpenDate('2027-01-15');

        expect(await listStoredRecords(services, 'overrides')).toMatchObject([
            { newDate: '2027-01-15' },
        ]);
        expect(await listStoredRecords(services, 'reconciliations')).toMatchObject([
            { lateOccurrenceKeys: [] },
        ]);
    });
});
