import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildOverride,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
} from '../../../testing/recordFactories';
import { createTestStore } from '../../../testing/testServices';
import { COMBINED_SCOPE_ID } from '../../services/settings';
import { selectFormatters } from '../../store/selectors';
import { selectEntryContext, selectWeekPage } from '../../store/timelineSelectors';
import { describeEntry } from './describeEntry';

const STUDIO = buildAccount({ id: 'studio', name: 'Studio', colour: '#4ECDC4', sortOrder: 1 });
const DRAW = { name: 'Draw', type: 'transfer', accountId: 'studio', toAccountId: 'personal' };

function buildBill(fields) {
    return buildExpenseTables({ amount: 20000, anchorDate: '2027-01-15', ...fields });
}

/** Describes the first entry, or the one with `key`, of the week of January 11, on Wednesday the 13th. */
async function describeFirstEntry(parts, { account, settings, key } = {}) {
    const accounts = [buildAccount({ startBalance: 50000, ...account }), STUDIO];
    const records = buildRecords({ accounts }, ...parts);
    const state = (await createTestStore({ records, settings })).store.getState();
    const [{ entries }] = selectWeekPage(state, 0, '2027-01-11');
    const entry = entries.find((candidate) => key === undefined || candidate.key === key);
    return describeEntry(entry, selectEntryContext(state), selectFormatters(state));
}

test.each([
    ['2027-01-13', true],
    ['2027-01-14', false],
])('a bill dated %s is ticked: %s', async (anchorDate, expected) => {
    expect((await describeFirstEntry([buildBill({ anchorDate })])).isTicked).toBe(expected);
});

test('the label of an overridden entry says that it changed', async () => {
    const overrides = [buildOverride({ originalDate: '2027-01-15', newAmount: 21000 })];

    const { accessibilityLabel } = await describeFirstEntry([buildBill(), { overrides }]);

    expect(accessibilityLabel).toBe('Rent, Fri, Jan 15, −$210.00, balance $290.00, Changed');
});

test('hidden amounts are absent from the label', async () => {
    const row = await describeFirstEntry([buildBill()], { settings: { hideAmounts: true } });

    expect(row.accessibilityLabel).toBe('Rent, Fri, Jan 15, ••••, balance ••••');
});

test.each([
    ['personal', '+$200.00', 'From Studio'],
    ['studio', '−$200.00', 'To Personal'],
    [COMBINED_SCOPE_ID, '$200.00', 'Studio to Personal'],
])('a transfer in scope %s reads %s, %s', async (activeScopeId, amountText, note) => {
    const row = await describeFirstEntry([buildBill(DRAW)], { settings: { activeScopeId } });

    expect(row).toMatchObject({ amountText, note });
});

test('a transfer outlives its other account', async () => {
    const row = await describeFirstEntry([buildBill({ ...DRAW, accountId: 'deleted' })]);

    expect(row.note).toBe('From a deleted account');
});

test('the combined scope gives the name and colour of the account', async () => {
    const row = await describeFirstEntry([buildBill({ accountId: 'studio' })], {
        settings: { activeScopeId: COMBINED_SCOPE_ID },
    });

    expect(row).toMatchObject({ note: 'Studio', accountColor: 'teal' });
});

test.each([
    [20000, '$200.00', 'Paid from Tax', '$500.00'],
    [5000, '−$150.00', '$50.00 paid from Tax', '$350.00'],
])(
    'a bill whose goal holds %d reads %s, %s',
    async (startAmount, amountText, note, balanceText) => {
        const savingsGoals = [buildSavingsGoal({ name: 'Tax', startAmount })];

        const row = await describeFirstEntry([buildBill({ goalId: 'goal' }), { savingsGoals }]);

        expect(row).toMatchObject({ amountText, note, balanceText });
    },
);

test('an entry that the starting balance includes leaves the balance unchanged', async () => {
    const row = await describeFirstEntry([buildBill({ anchorDate: '2027-01-12' })], {
        account: { startDate: '2027-01-12', includedOccurrenceKeys: ['rent:2027-01-12'] },
    });

    expect(row).toMatchObject({
        amountText: '$200.00',
        balanceText: '$500.00',
        note: 'Already in the starting balance',
    });
});

test('a balance update gives its difference and the reported balance', async () => {
    const reconciliations = [buildReconciliation({ date: '2027-01-12', reportedBalance: 46500 })];

    expect(await describeFirstEntry([{ reconciliations }])).toMatchObject({
        title: 'Balance update',
        amountText: '−$35.00',
        note: 'Set to $465.00',
    });
});

describe('after a balance update on January 12', () => {
    function describeListedEntry(tables, field, key) {
        const reconciliations = [buildReconciliation({ date: '2027-01-12', [field]: [key] })];
        return describeFirstEntry([tables, { reconciliations }], { key });
    }

    test('a bill that was paid early is ticked and gives its due date', async () => {
        expect(
            await describeListedEntry(buildBill(), 'earlyOccurrenceKeys', 'rent:2027-01-15'),
        ).toMatchObject({ note: 'Paid early · due Jan 15', isTicked: true });
    });

    test('income that came early is received, not paid', async () => {
        const pay = buildIncomeTables({ id: 'pay', amount: 90000, anchorDate: '2027-01-15' });

        const row = await describeListedEntry(pay, 'earlyOccurrenceKeys', 'pay:2027-01-15');

        expect(row.note).toBe('Received early · due Jan 15');
    });

    test('a late bill is counted and not ticked', async () => {
        const bill = buildBill({ anchorDate: '2027-01-11' });

        expect(
            await describeListedEntry(bill, 'lateOccurrenceKeys', 'rent:2027-01-11'),
        ).toMatchObject({
            note: 'Late since Jan 11 · still counted',
            amountText: '−$200.00',
            isTicked: false,
        });
    });

    test('late income is neither counted nor ticked', async () => {
        const pay = buildIncomeTables({ id: 'pay', amount: 90000, anchorDate: '2027-01-11' });

        expect(
            await describeListedEntry(pay, 'lateOccurrenceKeys', 'pay:2027-01-11'),
        ).toMatchObject({ note: 'Late · not counted', amountText: '$900.00', isTicked: false });
    });
});
