import { applyChangeSet } from './changeSet';
import { deleteSeries, removeOrphans } from './index';
import { createContext, listPayments } from './testing/editHelpers';
import { buildRent, editSeries, PAID_RENT, TODAY } from './testing/seriesFixtures';

const RENT = buildRent();
const SPLIT_RENT = editSeries(RENT, { type: 'allocation' });

/** Returns the stored records after a sync in which those of `laterRecords` win. */
function mergeRecords(earlierRecords, laterRecords) {
    const upserts = Object.entries(laterRecords).flatMap(([table, tableRecords]) =>
        tableRecords.map((record) => ({ table, record })),
    );
    return applyChangeSet(earlierRecords, { upserts, deletions: [] });
}

function listPaymentsBySeries(storedRecords) {
    const records = removeOrphans(storedRecords);
    return records.expenses.map(({ id }) => listPayments(records, id, '2027-05-31'));
}

test('a rename that missed a split does not double the series', () => {
    const records = mergeRecords(SPLIT_RENT, editSeries(RENT, { name: 'Flat' }));

    expect(listPaymentsBySeries(records)).toEqual([PAID_RENT, ['04-01 900', '05-01 900']]);
});

test('a schedule change that missed a split ends at the split', () => {
    const weeklyRent = editSeries(RENT, { frequency: 'weekly' }, '2027-04-10');

    expect(listPaymentsBySeries(mergeRecords(SPLIT_RENT, weeklyRent))).toEqual([
        PAID_RENT,
        ['04-01 900', '05-01 900'],
    ]);
});

test('of two splits of one series, the later continues the earlier', () => {
    const movedRent = editSeries(RENT, { accountId: 'joint' }, '2027-04-10');

    expect(listPaymentsBySeries(mergeRecords(SPLIT_RENT, movedRent))).toEqual([
        PAID_RENT,
        ['04-01 900'],
        ['05-01 900'],
    ]);
});

test('a series that the user resumes runs beside its successor', () => {
    const records = editSeries(SPLIT_RENT, { endDate: null });

    expect(listPaymentsBySeries(records)[0]).toEqual([...PAID_RENT, '04-01 900', '05-01 900']);
});

test('splitting a resumed series does not end its first successor', () => {
    const resumedRent = editSeries(SPLIT_RENT, { endDate: null });

    const records = editSeries(resumedRent, { accountId: 'joint' }, '2027-04-10');

    expect(listPaymentsBySeries(records)[1]).toEqual(['04-01 900', '05-01 900']);
});

test('deleting the successor does not restart a series that missed the split', () => {
    const records = mergeRecords(SPLIT_RENT, editSeries(RENT, { name: 'Flat' }));
    const input = { id: records.expenses[1].id };

    const changeSet = deleteSeries(removeOrphans(records), input, createContext(TODAY));

    expect(listPaymentsBySeries(applyChangeSet(records, changeSet))).toEqual([PAID_RENT]);
});

test('records whose missed splits are applied need no further change', () => {
    const records = removeOrphans(mergeRecords(SPLIT_RENT, editSeries(RENT, { name: 'Flat' })));

    expect(removeOrphans(records)).toBe(records);
});
