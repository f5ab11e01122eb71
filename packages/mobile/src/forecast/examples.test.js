import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildOverride,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
    buildSchedule,
    buildSegment,
} from '../../testing/recordFactories';
import { projectBalanceChanges } from '../../testing/balanceChanges';

test('day 31 clamps to the end of a short month', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildExpenseTables({ frequency: 'monthly', anchorDate: '2027-01-31', amount: 100 }),
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-04-30')).toEqual({
        '2027-01-01': 0,
        '2027-01-31': -100,
        '2027-02-28': -200,
        '2027-03-31': -300,
        '2027-04-30': -400,
    });
});

test('day 31 anchored in February returns to the 31st', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildExpenseTables({
            frequency: 'monthly',
            anchorDate: '2027-02-28',
            dayA: 31,
            amount: 100,
        }),
    );
    expect(projectBalanceChanges(records, '2027-02-01', '2027-04-30')).toEqual({
        '2027-02-01': 0,
        '2027-02-28': -100,
        '2027-03-31': -200,
        '2027-04-30': -300,
    });
});

test('15th and 31st in a leap February', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildIncomeTables({
            frequency: 'semimonthly',
            anchorDate: '2028-01-15',
            dayA: 15,
            dayB: 31,
            amount: 1000,
        }),
    );
    expect(projectBalanceChanges(records, '2028-02-01', '2028-03-01')).toEqual({
        '2028-02-01': 2000,
        '2028-02-15': 3000,
        '2028-02-29': 4000,
    });
});

test('two paydays clamped to one date both pay', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildIncomeTables({
            frequency: 'semimonthly',
            anchorDate: '2027-01-30',
            dayA: 30,
            dayB: 31,
            amount: 1000,
        }),
    );
    expect(projectBalanceChanges(records, '2027-02-01', '2027-03-31')).toEqual({
        '2027-02-01': 2000,
        '2027-02-28': 4000,
        '2027-03-30': 5000,
        '2027-03-31': 6000,
    });
});

test('yearly from February 29', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildExpenseTables({
            id: 'fee',
            frequency: 'yearly',
            anchorDate: '2028-02-29',
            amount: 100,
        }),
    );
    expect(projectBalanceChanges(records, '2028-01-01', '2032-12-31')).toEqual({
        '2028-01-01': 0,
        '2028-02-29': -100,
        '2029-02-28': -200,
        '2030-02-28': -300,
        '2031-02-28': -400,
        '2032-02-29': -500,
    });
});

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

test('every 4 weeks', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildIncomeTables({
            frequency: 'weekly',
            anchorDate: '2027-03-26',
            intervalCount: 4,
            amount: 172000,
        }),
    );
    expect(projectBalanceChanges(records, '2027-03-01', '2027-06-30')).toEqual({
        '2027-03-01': 0,
        '2027-03-26': 172000,
        '2027-04-23': 344000,
        '2027-05-21': 516000,
        '2027-06-18': 688000,
    });
});

test('last weekday of the month', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildIncomeTables({
            frequency: 'monthly',
            anchorDate: '2027-01-31',
            weekendShift: 'before',
            amount: 190000,
        }),
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-03-31')).toEqual({
        '2027-01-01': 0,
        '2027-01-29': 190000,
        '2027-02-26': 380000,
        '2027-03-31': 570000,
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

test('schedule change keeps the earlier paydays', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildIncomeTables({
            frequency: 'monthly',
            anchorDate: '2027-02-25',
            previousSchedules: [
                buildSchedule({
                    frequency: 'biweekly',
                    anchorDate: '2027-01-08',
                    endDate: '2027-02-05',
                }),
            ],
            amount: 100000,
        }),
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-03-31')).toEqual({
        '2027-01-01': 0,
        '2027-01-08': 100000,
        '2027-01-22': 200000,
        '2027-02-05': 300000,
        '2027-02-25': 400000,
        '2027-03-25': 500000,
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
