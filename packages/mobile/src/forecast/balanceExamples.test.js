import { projectBalanceChanges } from '../../testing/balanceChanges';
import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildOverride,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
    buildSegment,
} from '../../testing/recordFactories';

test('occurrence moved into the range from after it', () => {
    const records = buildRecords(
        { accounts: [buildAccount({ startBalance: 50000 })] },
        buildExpenseTables({
            id: 'gym',
            frequency: 'monthly',
            anchorDate: '2027-04-02',
            amount: 20000,
        }),
        {
            overrides: [
                buildOverride({
                    seriesId: 'gym',
                    originalDate: '2027-04-02',
                    newDate: '2027-03-30',
                }),
            ],
        },
    );
    expect(projectBalanceChanges(records, '2027-03-01', '2027-03-31')).toEqual({
        '2027-03-01': 50000,
        '2027-03-30': 30000,
    });
});

test('amount override affects one occurrence', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildExpenseTables({
            id: 'power',
            frequency: 'monthly',
            anchorDate: '2027-02-10',
            amount: 8000,
        }),
        {
            overrides: [
                buildOverride({ seriesId: 'power', originalDate: '2027-03-10', newAmount: 7200 }),
            ],
        },
    );
    expect(projectBalanceChanges(records, '2027-02-01', '2027-04-30')).toEqual({
        '2027-02-01': 0,
        '2027-02-10': -8000,
        '2027-03-10': -15200,
        '2027-04-10': -23200,
    });
});

test("moved occurrence keeps its segment's amount", () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildExpenseTables({ frequency: 'monthly', anchorDate: '2027-01-01', amount: 90000 }),
        {
            amountSegments: [buildSegment({ effectiveFrom: '2027-04-01', amount: 95000 })],
            overrides: [buildOverride({ originalDate: '2027-03-01', newDate: '2027-04-03' })],
        },
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-04-30')).toEqual({
        '2027-01-01': -90000,
        '2027-02-01': -180000,
        '2027-04-01': -275000,
        '2027-04-03': -365000,
    });
});

test('skip of a weekend-shifted occurrence', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildExpenseTables({
            id: 'card',
            frequency: 'monthly',
            anchorDate: '2027-07-28',
            weekendShift: 'before',
            amount: 100,
        }),
        {
            overrides: [
                buildOverride({ seriesId: 'card', originalDate: '2027-08-28', skipped: true }),
            ],
        },
    );
    expect(projectBalanceChanges(records, '2027-07-01', '2027-09-30')).toEqual({
        '2027-07-01': 0,
        '2027-07-28': -100,
        '2027-09-28': -200,
    });
});

test("starting balance already includes that day's pay", () => {
    const records = buildRecords(
        {
            accounts: [
                buildAccount({ startBalance: 160000, includedOccurrenceKeys: ['pay:2027-01-01'] }),
            ],
        },
        buildIncomeTables({ frequency: 'biweekly', anchorDate: '2027-01-01', amount: 140000 }),
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-01-20')).toEqual({
        '2027-01-01': 160000,
        '2027-01-15': 300000,
    });
});

test('reconciliation with one included and one pending occurrence', () => {
    const records = buildRecords(
        { accounts: [buildAccount({ startBalance: 30000 })] },
        buildIncomeTables({ frequency: 'biweekly', anchorDate: '2027-01-08', amount: 140000 }),
        buildExpenseTables({
            id: 'phone',
            frequency: 'monthly',
            anchorDate: '2027-01-22',
            amount: 5500,
        }),
        {
            reconciliations: [
                buildReconciliation({
                    date: '2027-01-22',
                    reportedBalance: 201000,
                    includedOccurrenceKeys: ['pay:2027-01-22'],
                }),
            ],
        },
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-02-06')).toEqual({
        '2027-01-01': 30000,
        '2027-01-08': 170000,
        '2027-01-22': 195500,
        '2027-02-05': 335500,
    });
});

test('transfer credits the destination', () => {
    const records = buildRecords(
        {
            accounts: [
                buildAccount({ startBalance: 10000 }),
                buildAccount({ id: 'business', startBalance: 500000 }),
            ],
        },
        buildExpenseTables({
            id: 'draw',
            accountId: 'business',
            frequency: 'monthly',
            anchorDate: '2027-01-05',
            type: 'transfer',
            toAccountId: 'personal',
            amount: 70000,
        }),
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-02-28')).toEqual({
        '2027-01-01': 10000,
        '2027-01-05': 80000,
        '2027-02-05': 150000,
    });
});

test('transfer nets to zero in the combined scope', () => {
    const records = buildRecords(
        {
            accounts: [
                buildAccount({ startBalance: 10000 }),
                buildAccount({ id: 'business', startBalance: 500000 }),
            ],
        },
        buildExpenseTables({
            id: 'draw',
            accountId: 'business',
            frequency: 'monthly',
            anchorDate: '2027-01-05',
            type: 'transfer',
            toAccountId: 'personal',
            amount: 70000,
        }),
    );
    expect(
        projectBalanceChanges(records, '2027-01-01', '2027-02-28', ['personal', 'business']),
    ).toEqual({ '2027-01-01': 510000 });
});

test('bill paid from a goal debits only the shortfall', () => {
    const records = buildRecords(
        { accounts: [buildAccount({ startBalance: 500000 })] },
        buildExpenseTables({
            id: 'reserve',
            frequency: 'monthly',
            anchorDate: '2027-01-10',
            type: 'allocation',
            goalId: 'tax',
            amount: 120000,
        }),
        buildExpenseTables({
            id: 'estimate',
            frequency: 'once',
            anchorDate: '2027-02-15',
            goalId: 'tax',
            amount: 360000,
        }),
        { savingsGoals: [buildSavingsGoal({ id: 'tax', target: 1000000, startAmount: 100000 })] },
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-02-28')).toEqual({
        '2027-01-01': 500000,
        '2027-01-10': 380000,
        '2027-02-10': 260000,
        '2027-02-15': 240000,
    });
});

test('transfer from a deleted account still credits', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildExpenseTables({
            id: 'draw',
            accountId: 'deleted',
            frequency: 'monthly',
            anchorDate: '2027-01-05',
            type: 'transfer',
            toAccountId: 'personal',
            amount: 500,
        }),
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-02-28')).toEqual({
        '2027-01-01': 0,
        '2027-01-05': 500,
        '2027-02-05': 1000,
    });
});
