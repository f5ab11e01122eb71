import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
} from '../../testing/recordFactories';
import { buildTimeline, buildWeeks, projectDailyBalances } from '.';

const WEEK = { accountIds: ['personal'], fromDate: '2027-03-01', toDate: '2027-03-07' };
const account = { accounts: [buildAccount({ startDate: '2027-03-01', startBalance: 50000 })] };
const bill = buildExpenseTables({ anchorDate: '2027-03-02', amount: 65000 });
const pay = buildIncomeTables({ anchorDate: '2027-03-05', amount: 90000 });

const listRows = ({ entries }) => entries.map(({ kind, delta, balance }) => [kind, delta, balance]);

test('a week that closes above zero reports the day on which it is negative', () => {
    expect(buildTimeline(buildRecords(account, bill, pay), WEEK)).toMatchObject({
        openingBalance: 50000,
        incoming: 90000,
        outgoing: 65000,
        net: 25000,
        closingBalance: 75000,
        lowBalances: [{ belowZeroDate: '2027-03-02', lowest: { balance: -15000 } }],
    });
});

test('income is listed first on a day', () => {
    const earlyPay = buildIncomeTables({ id: 'wages', anchorDate: '2027-03-02', amount: 90000 });
    expect(listRows(buildTimeline(buildRecords(account, bill, earlyPay), WEEK))).toEqual([
        ['income', 90000, 140000],
        ['bill', -65000, 75000],
    ]);
});

describe('an occurrence that the starting balance includes', () => {
    const includedOccurrenceKeys = ['rent:2027-03-02'];
    const accounts = [
        buildAccount({ startDate: '2027-03-02', startBalance: 30000, includedOccurrenceKeys }),
    ];

    test('is listed with no effect and no balance update', () => {
        expect(buildTimeline(buildRecords({ accounts }, bill), WEEK)).toMatchObject({
            outgoing: 0,
            net: 0,
            entries: [{ amount: 65000, delta: 0, balance: 30000, isIncluded: true }],
        });
    });

    test('is not part of a balance update on the start date', () => {
        const reconciliations = [
            buildReconciliation({
                date: '2027-03-02',
                reportedBalance: 29000,
                includedOccurrenceKeys,
            }),
        ];
        expect(
            listRows(buildTimeline(buildRecords({ accounts, reconciliations }, bill), WEEK)),
        ).toEqual([
            ['bill', 0, 30000],
            ['balanceUpdate', -1000, 29000],
        ]);
    });
});

describe('a balance update', () => {
    const phone = buildExpenseTables({ id: 'phone', anchorDate: '2027-03-05', amount: 5500 });
    const reconciliations = [
        buildReconciliation({
            date: '2027-03-05',
            reportedBalance: 138000,
            includedOccurrenceKeys: ['pay:2027-03-05'],
        }),
    ];
    const records = buildRecords(account, pay, phone, { reconciliations });

    test('follows the included occurrences and precedes the pending ones', () => {
        expect(listRows(buildTimeline(records, WEEK))).toEqual([
            ['income', 90000, 140000],
            ['balanceUpdate', -2000, 138000],
            ['bill', -5500, 132500],
        ]);
    });

    test('counts in net, but not in incoming or outgoing', () => {
        expect(buildTimeline(records, WEEK)).toMatchObject({
            incoming: 90000,
            outgoing: 5500,
            net: 82500,
        });
    });
});

describe('a transfer', () => {
    const records = buildRecords(
        { accounts: [buildAccount(), buildAccount({ id: 'business' })] },
        buildExpenseTables({
            type: 'transfer',
            accountId: 'business',
            toAccountId: 'personal',
            anchorDate: '2027-03-03',
            amount: 300000,
        }),
    );

    test.each([
        [
            ['personal'],
            {
                incoming: 300000,
                outgoing: 0,
                entries: [{ kind: 'transferIn', otherAccountId: 'business' }],
            },
        ],
        [
            ['business'],
            {
                incoming: 0,
                outgoing: 300000,
                entries: [{ kind: 'transferOut', otherAccountId: 'personal' }],
            },
        ],
        [
            ['personal', 'business'],
            { incoming: 0, outgoing: 0, entries: [{ kind: 'transfer', delta: 0 }] },
        ],
    ])('is one entry in the scope %j', (accountIds, expectedPeriod) => {
        expect(buildTimeline(records, { ...WEEK, accountIds })).toMatchObject(expectedPeriod);
    });
});

test('a goal pays the bills of one date in order of series id', () => {
    const buildBill = (id) =>
        buildExpenseTables({ id, goalId: 'goal', anchorDate: '2027-03-02', amount: 100 });
    const savingsGoals = [buildSavingsGoal({ startAmount: 130 })];
    const records = buildRecords(account, buildBill('b'), buildBill('a'), { savingsGoals });
    expect(buildTimeline(records, WEEK).entries).toMatchObject([
        { seriesId: 'a', amount: 100, paidFromGoal: 100, delta: 0 },
        { seriesId: 'b', amount: 100, paidFromGoal: 30, delta: -70 },
    ]);
});

test('a reversed range throws an error that names both dates', () => {
    expect(() => buildTimeline(buildRecords(account), { ...WEEK, toDate: '2027-02-01' })).toThrow(
        'toDate 2027-02-01 is before fromDate 2027-03-01',
    );
});

test('a week before the start date is flagged and holds the starting balance', () => {
    const query = { accountIds: ['personal'], fromDate: '2027-02-22', weekCount: 2 };
    expect(buildWeeks(buildRecords(account, bill, pay), query)).toMatchObject([
        { toDate: '2027-02-28', isBeforeStart: true, closingBalance: 50000, entries: [] },
        { toDate: '2027-03-07', isBeforeStart: false, closingBalance: 75000 },
    ]);
});

describe('an account that starts after another', () => {
    const records = buildRecords({
        accounts: [
            buildAccount({ startBalance: 10000 }),
            buildAccount({ id: 'studio', startDate: '2027-05-01', startBalance: 500000 }),
        ],
    });
    const query = {
        accountIds: ['personal', 'studio'],
        fromDate: '2027-04-30',
        toDate: '2027-05-01',
    };

    test('counts in a view from its start date, with an entry of its own', () => {
        expect(buildTimeline(records, query)).toMatchObject({
            balances: [10000, 510000],
            incoming: 0,
            entries: [{ kind: 'startingBalance', accountId: 'studio', delta: 500000 }],
        });
    });

    test('counts on every day in projectDailyBalances', () => {
        expect(projectDailyBalances(records, query)).toEqual([510000, 510000]);
    });
});
