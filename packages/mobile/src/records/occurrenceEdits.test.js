import {
    buildAccount,
    buildExpenseTables,
    buildIncomeSource,
    buildIrregularPay,
    buildReconciliation,
    buildRecords,
} from '../../testing/recordFactories';
import { applyChangeSet, invertChangeSet } from './changeSet';
import { listOverriddenOccurrences, resetOccurrence, saveOccurrence } from './index';
import { findOccurrence } from './occurrenceEdits';
import {
    applyEdit,
    createContext,
    getBalance,
    getErrorCode,
    listPayments,
} from './testing/editHelpers';
import { buildRent, editSeries } from './testing/seriesFixtures';

const TODAY = '2027-01-20';
const RECORDS = buildRecords(buildExpenseTables({ amount: 900 }), {
    accounts: [buildAccount()],
    incomeSources: [buildIncomeSource({ frequency: 'irregular', endDate: '2027-02-15' })],
    irregularPays: [buildIrregularPay({ id: 'invoice', date: '2027-02-10', amount: 70 })],
    reconciliations: [buildReconciliation({ date: TODAY, reportedBalance: 1000 })],
});
const FEBRUARY_RENT = { seriesId: 'rent', key: 'rent:2027-02-01' };
const INVOICE = { seriesId: 'pay', key: 'invoice' };

function saveRent(records, fields) {
    return applyEdit(records, saveOccurrence, { ...FEBRUARY_RENT, ...fields }, TODAY);
}

test('an override stores only what differs, under a derived id', () => {
    expect(saveRent(RECORDS, { date: '2027-02-01', amount: 950 }).overrides).toMatchObject([
        {
            id: 'dfe57718-10a8-5469-a3d2-785ae42aae9c',
            originalDate: '2027-02-01',
            newDate: null,
            newAmount: 950,
        },
    ]);
});

test('an override equal to the usual values is removed', () => {
    const moved = saveRent(RECORDS, { date: '2027-02-03', amount: 950 });
    expect(saveRent(moved, { date: '2027-02-01', amount: 900 }).overrides).toEqual([]);
});

test('a skip removes one occurrence', () => {
    const records = applyEdit(
        RECORDS,
        saveOccurrence,
        { ...FEBRUARY_RENT, isSkipped: true },
        TODAY,
    );
    expect(listPayments(records, 'rent', '2027-03-31')).toEqual(['01-01 900', '03-01 900']);
});

test('a skipped occurrence is listed so that it can be reset', () => {
    const skipped = applyEdit(
        RECORDS,
        saveOccurrence,
        { ...FEBRUARY_RENT, isSkipped: true },
        TODAY,
    );
    expect(listOverriddenOccurrences(skipped, 'rent')).toMatchObject([
        { key: 'rent:2027-02-01', isSkipped: true },
    ]);
    expect(applyEdit(skipped, resetOccurrence, FEBRUARY_RENT, TODAY)).toEqual(RECORDS);
});

test('an included occurrence is not subtracted from the stated balance', () => {
    const records = saveRent(RECORDS, { date: TODAY, includedAccountIds: ['personal'] });
    expect(getBalance(records, '2027-02-05')).toBe(1000);
});

test('an occurrence years ahead can be found', () => {
    const occurrence = findOccurrence(RECORDS, { seriesId: 'rent', key: 'rent:2035-06-01' });
    expect(occurrence).toMatchObject({ date: '2035-06-01', amount: 900 });
});

test('a date that the series no longer has is refused', () => {
    const input = { seriesId: 'rent', key: 'rent:2027-02-02', amount: 5 };
    expect(getErrorCode(RECORDS, saveOccurrence, input, TODAY)).toBe('occurrenceNotFound');
});

test('irregular pay moved past the end date still counts', () => {
    const input = { ...INVOICE, date: '2027-03-01', amount: 75 };
    const records = applyEdit(RECORDS, saveOccurrence, input, TODAY);
    expect(listPayments(records, 'pay', '2027-12-31')).toEqual(['03-01 75']);
});

test('skipped irregular pay is deleted', () => {
    expect(
        applyEdit(RECORDS, saveOccurrence, { ...INVOICE, isSkipped: true }, TODAY).irregularPays,
    ).toEqual([]);
});

test('undoing a skip keeps an edit of the series that came after it', () => {
    const records = buildRent();
    const input = { seriesId: 'rent', key: 'rent:2027-04-01' };
    const changeSet = saveOccurrence(records, { ...input, isSkipped: true }, createContext(TODAY));
    const renamed = editSeries(applyChangeSet(records, changeSet), { name: 'Lease' });
    const undone = applyChangeSet(renamed, invertChangeSet(records, changeSet));
    expect(undone).toMatchObject({ expenses: [{ name: 'Lease' }], overrides: [] });
});

test('a new amount leaves a date that was changed meanwhile', () => {
    const moved = saveRent(RECORDS, { date: '2027-02-03' });
    expect(listPayments(saveRent(moved, { amount: 950 }), 'rent', '2027-02-28')[1]).toBe(
        '02-03 950',
    );
});
