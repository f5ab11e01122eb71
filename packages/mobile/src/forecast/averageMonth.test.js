import {
    buildAccount,
    buildExpenseTables,
    buildIncomeSource,
    buildIncomeTables,
    buildIrregularPay,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
    buildSegment,
} from '../../testing/recordFactories';
import { projectAverageMonth } from '.';

const ACCOUNTS = { accounts: [buildAccount(), buildAccount({ id: 'studio' })] };
const RENT = buildExpenseTables({ amount: 120000 });
const DRAW = buildExpenseTables({
    id: 'draw',
    type: 'transfer',
    accountId: 'studio',
    toAccountId: 'personal',
    amount: 20000,
});

function projectParts(parts, query) {
    const records = buildRecords(ACCOUNTS, ...parts);
    return projectAverageMonth(records, {
        accountIds: ['personal'],
        today: '2027-01-13',
        ...query,
    });
}

describe('pay every 2 weeks, rent and a monthly allocation', () => {
    const { month, year } = projectParts([
        buildIncomeTables({ frequency: 'biweekly', anchorDate: '2027-01-15', amount: 184000 }),
        RENT,
        buildExpenseTables({ id: 'fund', type: 'allocation', amount: 32500 }),
    ]);

    test('the year sums the next 12 months', () => {
        expect(year).toEqual({
            income: 4784000,
            bills: 1440000,
            allocations: 390000,
            transfers: 0,
            leftOver: 2954000,
        });
    });

    test('the month is a twelfth of it', () => {
        expect(month).toEqual({
            income: 398667,
            bills: 120000,
            allocations: 32500,
            transfers: 0,
            leftOver: 246167,
        });
    });
});

test('one-time items and irregular pay are left out', () => {
    const { year } = projectParts([
        buildExpenseTables({ frequency: 'once', anchorDate: '2027-03-01', amount: 500 }),
        {
            incomeSources: [buildIncomeSource({ frequency: 'irregular' })],
            irregularPays: [buildIrregularPay({ date: '2027-03-01' })],
        },
    ]);

    expect(year).toMatchObject({ income: 0, bills: 0 });
});

test('an end date and a later amount count', () => {
    const { year } = projectParts([
        buildExpenseTables({ amount: 100, endDate: '2027-04-01' }),
        { amountSegments: [buildSegment({ effectiveFrom: '2027-04-01', amount: 150 })] },
    ]);

    expect(year.bills).toBe(350);
});

test.each(['2027-01-29', '2027-01-30', '2027-01-31', '2027-02-28'])(
    'on %s, pay on the last weekday counts 12 times',
    (today) => {
        const fields = { anchorDate: '2027-01-31', weekendShift: 'before', amount: 300000 };

        expect(projectParts([buildIncomeTables(fields)], { today }).month.income).toBe(300000);
    },
);

test('a bill that was paid early still counts 12 times', () => {
    const reconciliations = [
        buildReconciliation({ date: '2027-01-29', earlyOccurrenceKeys: ['rent:2027-02-01'] }),
    ];

    const { month } = projectParts([RENT, { reconciliations }], { today: '2027-01-29' });

    expect(month.bills).toBe(120000);
});

describe('a yearly bill that a monthly allocation saves for', () => {
    const { month, monthlyAmounts } = projectParts([
        { savingsGoals: [buildSavingsGoal()] },
        buildExpenseTables({ id: 'fund', type: 'allocation', goalId: 'goal', amount: 10000 }),
        buildExpenseTables({
            id: 'tax',
            frequency: 'yearly',
            anchorDate: '2027-12-15',
            goalId: 'goal',
            amount: 120000,
        }),
    ]);

    test('counts once', () => {
        expect(month).toMatchObject({ bills: 0, allocations: 10000, leftOver: -10000 });
    });

    test('keeps its face value as its own monthly amount', () => {
        expect(monthlyAmounts.get('tax')).toBe(10000);
    });
});

test.each([
    [['personal'], 20000],
    [['studio'], -20000],
    [['personal', 'studio'], 0],
])('in the scope %j a transfer adds %i', (accountIds, expected) => {
    const { month, monthlyAmounts } = projectParts([DRAW], { accountIds });

    expect([month.transfers, month.leftOver, monthlyAmounts.get('draw')]).toEqual([
        expected,
        expected,
        20000,
    ]);
});

test('a series counts in the account to which it has moved', () => {
    const links = { type: 'bill', goalId: null, toAccountId: null, paymentRule: 'fixed' };
    const previousLinks = [{ ...links, accountId: 'personal', endDate: '2027-01-13' }];
    const parts = [buildExpenseTables({ accountId: 'studio', previousLinks, amount: 100 })];

    expect(
        ['personal', 'studio'].map((id) => projectParts(parts, { accountIds: [id] }).month.bills),
    ).toEqual([0, 100]);
});

test('a sum that overflows is not divided back into the safe range', () => {
    const bills = Array.from({ length: 30 }, (_, index) =>
        buildExpenseTables({ id: `bill-${index}`, frequency: 'daily', amount: 999999999990 }),
    );

    expect(Number.isSafeInteger(projectParts(bills).month.bills)).toBe(false);
});
