import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildReconciliation,
    buildRecords,
} from '../../testing/recordFactories';
import { buildForecastSummary, buildPayCycles, buildTimeline } from '.';

const accountIds = ['personal'];
const ACCOUNTS = {
    accounts: [buildAccount({ startBalance: 3000 }), buildAccount({ id: 'holiday' })],
};
const RENT = buildExpenseTables({ anchorDate: '2027-02-01', amount: 1200 });
const PAY = buildIncomeTables({ anchorDate: '2027-01-25', amount: 2000 });
const buildUpdate = (date, fields) => ({
    reconciliations: [buildReconciliation({ date, reportedBalance: 1800, ...fields })],
});

function listRows(parts, scopeIds = accountIds) {
    const query = { accountIds: scopeIds, fromDate: '2027-01-01', toDate: '2027-02-20' };
    return buildTimeline(buildRecords(ACCOUNTS, ...parts), query).entries.map(
        ({ date, kind, delta, timing }) => [date.slice(5), kind, delta, timing],
    );
}

test('an early bill is listed before the update that holds it', () => {
    const update = buildUpdate('2027-01-28', { earlyOccurrenceKeys: ['rent:2027-02-01'] });
    expect(listRows([RENT, update])).toEqual([
        ['01-28', 'bill', -1200, 'early'],
        ['01-28', 'balanceUpdate', 0, null],
    ]);
});

test('a bill that two updates hold as early is listed at the first', () => {
    const updates = ['2027-01-28', '2027-01-30'].map((date) =>
        buildUpdate(date, { earlyOccurrenceKeys: ['rent:2027-02-01'] }),
    );
    expect(listRows([RENT, ...updates])).toEqual([
        ['01-28', 'bill', -1200, 'early'],
        ['01-28', 'balanceUpdate', 0, null],
        ['01-30', 'balanceUpdate', 0, null],
    ]);
});

test('a late bill is listed after the update that lacks it', () => {
    const fields = { reportedBalance: 3000, lateOccurrenceKeys: ['rent:2027-02-01'] };
    expect(listRows([RENT, buildUpdate('2027-02-05', fields)])).toEqual([
        ['02-05', 'balanceUpdate', 0, null],
        ['02-05', 'bill', -1200, 'late'],
    ]);
});

test('a transfer that arrives late has a row for each side in the combined view', () => {
    const transfer = buildExpenseTables({
        type: 'transfer',
        toAccountId: 'holiday',
        anchorDate: '2027-02-01',
        amount: 200,
    });
    const update = buildUpdate('2027-02-03', {
        accountId: 'holiday',
        reportedBalance: 0,
        lateOccurrenceKeys: ['rent:2027-02-01'],
    });
    expect(listRows([transfer, update], ['personal', 'holiday'])).toEqual([
        ['02-01', 'transfer', -200, null],
        ['02-03', 'balanceUpdate', 0, null],
        ['02-03', 'transfer', 200, 'late'],
    ]);
});

describe('late income', () => {
    const fields = { reportedBalance: 3000, lateOccurrenceKeys: ['pay:2027-01-25'] };
    const parts = [PAY, buildUpdate('2027-01-28', fields)];
    const records = buildRecords(ACCOUNTS, ...parts);
    const query = { accountIds, today: '2027-01-28' };

    test('is listed on its own date, with no effect', () => {
        expect(listRows(parts)[0]).toEqual(['01-25', 'income', 0, 'awaited']);
    });

    test('is named in the summary', () => {
        expect(
            buildForecastSummary(records, { ...query, weekStart: 1 }).awaitedIncome,
        ).toMatchObject([{ name: 'Pay', amount: 2000, dueDate: '2027-01-25' }]);
    });

    test('starts its pay cycle, without pay', () => {
        expect(buildPayCycles(records, { ...query, cycleCount: 1 })).toMatchObject([
            { fromDate: '2027-01-25', pay: 0 },
        ]);
    });
});

test('pay that came early is not the next payday', () => {
    const update = buildUpdate('2027-01-22', { earlyOccurrenceKeys: ['pay:2027-01-25'] });
    const query = { accountIds, today: '2027-01-22', weekStart: 1 };
    const { nextPayday } = buildForecastSummary(buildRecords(ACCOUNTS, PAY, update), query);
    expect(nextPayday.date).toBe('2027-02-25');
});
