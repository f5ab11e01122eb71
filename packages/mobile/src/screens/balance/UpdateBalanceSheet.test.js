import { screen } from '@testing-library/react-native';

import { buildAccount, buildReconciliation } from '../../../testing/recordFactories';
import {
    commitEdit,
    fillField,
    listStoredRecords,
    pressButton,
    pressControl,
} from '../../../testing/renderApp';
import { deleteSeries, saveReconciliation } from '../../records';
import { createUpserts, mergeChangeSets } from '../../records/changeSet';
import {
    buildBill,
    getCheckbox,
    openSheet,
    passMidnight,
    renderPlan,
    typeBalance,
} from './testing/balanceSheet';

const PHONE = buildBill('Phone', 5500, '2027-01-12');
const ELECTRIC = buildBill('Electric', 9640, '2027-01-14');

async function saveAndListUpdates(services) {
    await pressButton('Save balance');
    return listStoredRecords(services, 'reconciliations');
}

describe('a new update', () => {
    test.each([
        ['', '$445.00 expected'],
        ['440', '$5.00 less than expected'],
        ['445', 'Same as expected'],
        ['500', '$55.00 more than expected'],
    ])('describes the balance "%s" as "%s"', async (text, expectedHint) => {
        await openSheet(PHONE);

        await typeBalance(text);

        expect(screen.getByText(expectedHint)).toBeOnTheScreen();
    });

    test('expects less once a bill is ticked early', async () => {
        await openSheet(PHONE, ELECTRIC);

        await pressControl('checkbox', /^Electric/);

        expect(screen.getByText('$348.60 expected')).toBeOnTheScreen();
    });

    test('shows what today becomes with a late bill', async () => {
        await openSheet(PHONE);
        await typeBalance('490');

        await pressControl('checkbox', /^Phone/);

        expect(screen.getByTestId('today-becomes')).toHaveTextContent('Today becomes$435.00');
    });

    test('needs a balance', async () => {
        await openSheet();

        await pressButton('Save balance');

        expect(await screen.findByText('Enter an amount.')).toBeOnTheScreen();
    });

    test('can be undone', async () => {
        const { services } = await openSheet();
        await typeBalance('440');
        await pressButton('Save balance');

        await pressButton('Undo');

        expect(await listStoredRecords(services, 'reconciliations')).toEqual([]);
    });

    test('closes without a question when a tick was only toggled twice', async () => {
        await openSheet(PHONE);
        await pressControl('checkbox', /^Phone/);
        await pressControl('checkbox', /^Phone/);

        await pressButton('Close');

        expect(await screen.findByRole('button', { name: 'Update balance' })).toBeOnTheScreen();
    });

    test('is refused before the account starts', async () => {
        await renderPlan({ accounts: [buildAccount({ startDate: '2027-02-01' })] });

        await pressButton('Update balance');

        expect(await screen.findByText(/^This account starts on Feb 1, 2027/)).toBeOnTheScreen();
    });
});

describe('a second update on one day', () => {
    const UPDATE = {
        reconciliations: [
            buildReconciliation({
                date: '2027-01-13',
                reportedBalance: 40360,
                earlyOccurrenceKeys: ['Electric:2027-01-14'],
            }),
        ],
    };

    test('starts from the first', async () => {
        await openSheet(ELECTRIC, UPDATE);

        expect(screen.getByLabelText('What your bank shows now')).toHaveDisplayValue('403.60');
        expect(getCheckbox('Electric')).toBeChecked();
    });

    test('keeps a balance that synced in when only a tick is changed', async () => {
        const { services } = await openSheet(ELECTRIC, UPDATE);
        await pressControl('checkbox', /^Electric/);
        await commitEdit(saveReconciliation, {
            accountId: 'personal',
            reportedBalance: 50000,
        });

        expect(await saveAndListUpdates(services)).toMatchObject([
            { reportedBalance: 50000, earlyOccurrenceKeys: [] },
        ]);
    });
});

describe('an earlier update', () => {
    async function openEarlierUpdate() {
        const app = await renderPlan({
            reconciliations: [buildReconciliation({ date: '2027-01-11', reportedBalance: 48000 })],
        });
        await pressControl('tab', 'Weekly');
        await pressButton(/^Balance update/);
        return app;
    }

    test('keeps its date', async () => {
        const { services } = await openEarlierUpdate();

        await fillField('What your bank showed on Mon, Jan 11', '470');

        expect(await saveAndListUpdates(services)).toMatchObject([
            { date: '2027-01-11', reportedBalance: 47000 },
        ]);
    });

    test('can be removed', async () => {
        const { services } = await openEarlierUpdate();

        await pressButton('Remove update');

        expect(await listStoredRecords(services, 'reconciliations')).toEqual([]);
    });

    test('comes back when its removal is undone', async () => {
        const { services } = await openEarlierUpdate();
        await pressButton('Remove update');

        await pressButton('Undo');

        expect(await listStoredRecords(services, 'reconciliations')).toMatchObject([
            { reportedBalance: 48000 },
        ]);
    });
});

describe('past midnight', () => {
    test('a balance typed before it belongs to the earlier day', async () => {
        const { services } = await openSheet(ELECTRIC);
        await typeBalance('500');

        await passMidnight(services);

        expect(screen.getByLabelText('What your bank showed on Wed, Jan 13')).toBeOnTheScreen();
        expect(await saveAndListUpdates(services)).toMatchObject([
            { date: '2027-01-13', includedOccurrenceKeys: [] },
        ]);
    });

    test('a balance typed after it belongs to the new day', async () => {
        const { services } = await openSheet(ELECTRIC);
        await passMidnight(services);

        await typeBalance('403.60');

        expect(await saveAndListUpdates(services)).toMatchObject([
            { date: '2027-01-14', includedOccurrenceKeys: ['Electric:2027-01-14'] },
        ]);
    });
});

describe('while the sheet is open', () => {
    test('a bill that syncs in is listed and expected', async () => {
        await openSheet();

        await commitEdit(() =>
            mergeChangeSets(
                ...Object.entries(PHONE).map(([table, records]) => createUpserts(table, records)),
            ),
        );

        expect(getCheckbox('Phone')).toBeChecked();
        expect(screen.getByText('$445.00 expected')).toBeOnTheScreen();
    });

    test('a deleted bill takes its tick and its invalid amount with it', async () => {
        const { services } = await openSheet(PHONE);
        await typeBalance('500');
        await pressControl('checkbox', /^Phone/);
        await pressButton(/^Change the amount of Phone/);
        await fillField('Actual amount, Phone', 'abc');

        await commitEdit(deleteSeries, { id: 'Phone' });

        expect(await saveAndListUpdates(services)).toMatchObject([
            { reportedBalance: 50000, lateOccurrenceKeys: [] },
        ]);
    });
});
