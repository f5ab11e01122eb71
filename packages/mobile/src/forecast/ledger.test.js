import { projectBalanceChanges } from '../../testing/balanceChanges';
import {
    buildAccount,
    buildExpense,
    buildExpenseTables,
    buildIncomeSource,
    buildIncomeTables,
    buildIrregularPay,
    buildOverride,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
    buildSchedule,
    buildSegment,
} from '../../testing/recordFactories';
import { projectAccountBalances } from '.';

const account = { accounts: [buildAccount()] };
const rent = buildExpenseTables({ anchorDate: '2027-01-10', amount: 100 });

/** Projects January and February 2027. */
const projectChanges = (...parts) =>
    projectBalanceChanges(buildRecords(...parts), '2027-01-01', '2027-02-28');

describe('amounts and dates', () => {
    test('a segment applies from its date, and the earliest one applies before that', () => {
        const amountSegments = [
            buildSegment({ effectiveFrom: '2027-02-01', amount: 300 }),
            buildSegment({ effectiveFrom: '2027-01-20', amount: 200 }),
        ];
        expect(projectChanges(account, { expenses: [buildExpense()], amountSegments })).toEqual({
            '2027-01-01': -200,
            '2027-02-01': -500,
        });
    });

    test('a weekend shift moves an occurrence into the range from before it', () => {
        const records = buildRecords(
            account,
            buildExpenseTables({ anchorDate: '2027-05-01', weekendShift: 'after', amount: 100 }),
            {
                reconciliations: [
                    buildReconciliation({ date: '2027-05-03', reportedBalance: 500 }),
                ],
            },
        );
        expect(projectBalanceChanges(records, '2027-05-03', '2027-05-03')).toEqual({
            '2027-05-03': 400,
        });
    });

    test('the new date of an override is not shifted', () => {
        const tables = buildExpenseTables({
            frequency: 'once',
            weekendShift: 'after',
            amount: 100,
        });
        const overrides = [buildOverride({ newDate: '2027-01-09' })];
        expect(projectChanges(account, tables, { overrides })).toEqual({
            '2027-01-01': 0,
            '2027-01-09': -100,
        });
    });

    test('an override that matches no scheduled date has no effect', () => {
        const overrides = [buildOverride({ originalDate: '2027-01-11', newDate: '2027-01-20' })];
        expect(projectChanges(account, rent, { overrides })).toEqual({
            '2027-01-01': 0,
            '2027-01-10': -100,
            '2027-02-10': -200,
        });
    });

    test('irregular pay obeys the end date, but not the anchor date, shift or overrides', () => {
        const source = buildIncomeSource({
            frequency: 'irregular',
            anchorDate: '2027-02-01',
            endDate: '2027-02-10',
            weekendShift: 'after',
        });
        const irregularPays = ['2027-01-09', '2027-02-11'].map((date) =>
            buildIrregularPay({ date, amount: 700 }),
        );
        const overrides = [
            buildOverride({ seriesId: 'pay', originalDate: '2027-01-09', skipped: true }),
        ];
        expect(
            projectChanges(account, { incomeSources: [source], irregularPays, overrides }),
        ).toEqual({ '2027-01-01': 0, '2027-01-09': 700 });
    });

    test('irregular pay counts once when two schedules of its source are irregular', () => {
        const previousSchedules = [
            buildSchedule({ frequency: 'irregular', endDate: '2027-01-31' }),
        ];
        const incomeSources = [buildIncomeSource({ frequency: 'irregular', previousSchedules })];
        const irregularPays = [buildIrregularPay({ amount: 700 })];
        expect(projectChanges(account, { incomeSources, irregularPays })).toEqual({
            '2027-01-01': 700,
        });
    });

    test('irregular pay of a previous schedule still counts', () => {
        const previousSchedules = [
            buildSchedule({ frequency: 'irregular', endDate: '2027-01-31' }),
        ];
        const pay = buildIncomeTables({ anchorDate: '2027-02-15', previousSchedules, amount: 100 });
        const irregularPays = [buildIrregularPay({ date: '2027-01-09', amount: 700 })];
        expect(projectChanges(account, pay, { irregularPays })).toEqual({
            '2027-01-01': 0,
            '2027-01-09': 700,
            '2027-02-15': 800,
        });
    });
});

describe('start date and reconciliations', () => {
    const lateAccount = {
        accounts: [buildAccount({ startDate: '2027-02-01', startBalance: 500 })],
    };

    test('before the start date the balance is the starting balance', () => {
        expect(projectChanges(lateAccount, rent)).toEqual({ '2027-01-01': 500, '2027-02-10': 400 });
    });

    test('a reconciliation on the start date replaces the starting balance', () => {
        const reconciliations = [buildReconciliation({ date: '2027-02-01', reportedBalance: 900 })];
        expect(projectChanges(lateAccount, { reconciliations })).toEqual({
            '2027-01-01': 500,
            '2027-02-01': 900,
        });
    });

    test('a reconciliation before the start date is ignored', () => {
        const reconciliations = [buildReconciliation({ date: '2027-01-20', reportedBalance: 900 })];
        expect(projectChanges(lateAccount, { reconciliations })).toEqual({ '2027-01-01': 500 });
    });
});

describe('transfers', () => {
    const transfer = buildExpenseTables({
        type: 'transfer',
        toAccountId: 'savings',
        anchorDate: '2027-01-10',
        amount: 100,
    });
    const accounts = [buildAccount(), buildAccount({ id: 'savings', startDate: '2027-02-01' })];

    test('each side counts from the start date of its own account', () => {
        const records = buildRecords({ accounts }, transfer);
        expect(projectAccountBalances(records, { date: '2027-02-28' })).toEqual({
            personal: -200,
            savings: 100,
        });
    });

    test('a transfer to a deleted account still debits', () => {
        expect(projectChanges(account, transfer)).toEqual({
            '2027-01-01': 0,
            '2027-01-10': -100,
            '2027-02-10': -200,
        });
    });
});

describe('bills paid from a goal', () => {
    const goal = { savingsGoals: [buildSavingsGoal({ growthRatePct: 20 })] };
    const buildLinkedTables = (fields) =>
        buildExpenseTables({ frequency: 'once', goalId: 'goal', amount: 10000, ...fields });

    test('an allocation on the date of the bill comes first', () => {
        const allocation = buildLinkedTables({ id: 'z', type: 'allocation' });
        expect(projectChanges(account, goal, buildLinkedTables({ id: 'a' }), allocation)).toEqual({
            '2027-01-01': -10000,
        });
    });

    test('the goal pays without its growth', () => {
        const allocation = buildLinkedTables({ id: 'reserve', type: 'allocation' });
        const bill = buildLinkedTables({ anchorDate: '2027-02-15', amount: 10100 });
        expect(projectChanges(account, goal, allocation, bill)).toEqual({
            '2027-01-01': -10000,
            '2027-02-15': -10100,
        });
    });

    test('an allocation before a reconciliation still pays a bill after it', () => {
        const allocation = buildLinkedTables({ id: 'reserve', type: 'allocation' });
        const bill = buildLinkedTables({ anchorDate: '2027-02-15' });
        const reconciliations = [buildReconciliation({ date: '2027-02-01', reportedBalance: 50 })];
        const records = buildRecords(account, goal, allocation, bill, { reconciliations });
        expect(projectBalanceChanges(records, '2027-02-10', '2027-02-28')).toEqual({
            '2027-02-10': 50,
        });
    });

    test('a link to a missing goal counts as no link', () => {
        const allocation = buildLinkedTables({ id: 'reserve', type: 'allocation' });
        expect(projectChanges(account, allocation, buildLinkedTables())).toEqual({
            '2027-01-01': -20000,
        });
    });
});

test('records with a missing account, series or segment are ignored', () => {
    const orphans = {
        expenses: [buildExpense({ id: 'no-segment' })],
        amountSegments: [buildSegment({ seriesId: 'deleted' })],
        irregularPays: [buildIrregularPay({ incomeSourceId: 'deleted' })],
        reconciliations: [buildReconciliation({ accountId: 'deleted', reportedBalance: 9 })],
    };
    const pay = buildIncomeTables({ accountId: 'deleted', amount: 100 });
    expect(projectChanges(account, orphans, pay)).toEqual({ '2027-01-01': 0 });
});

test('a balance that overflowed does not return to the safe integer range', () => {
    const buildWeeklySeries = (buildTables, prefix, fields) =>
        Array.from({ length: 200 }, (_, index) =>
            buildTables({
                id: `${prefix}-${index}`,
                frequency: 'weekly',
                amount: 99999999999,
                ...fields,
            }),
        );
    const records = buildRecords(
        account,
        ...buildWeeklySeries(buildIncomeTables, 'pay', { endDate: '2036-12-31' }),
        ...buildWeeklySeries(buildExpenseTables, 'bill', { anchorDate: '2037-01-01' }),
    );
    const { personal } = projectAccountBalances(records, { date: '2046-12-31' });
    expect(Number.isSafeInteger(personal)).toBe(false);
});

describe('a goal whose allocations have overflowed', () => {
    const buildLinkedSeries = (type, count, fields) =>
        Array.from({ length: count }, (_, index) =>
            buildExpenseTables({
                id: `${type}-${index}`,
                type,
                goalId: 'goal',
                frequency: 'weekly',
                amount: 999999999999,
                ...fields,
            }),
        );
    // The reconciliation returns the balance to the safe range before the first bill.
    const projectFinalBalance = (billCount) => {
        const records = buildRecords(
            account,
            {
                savingsGoals: [buildSavingsGoal()],
                reconciliations: [
                    buildReconciliation({ date: '2036-12-31', reportedBalance: 500 }),
                ],
            },
            ...buildLinkedSeries('allocation', 20, { endDate: '2036-12-30' }),
            ...buildLinkedSeries('bill', billCount, { anchorDate: '2037-01-01' }),
        );
        return projectAccountBalances(records, { date: '2046-12-31' }).personal;
    };

    test('pays bills in full while their total is a safe integer', () => {
        expect(projectFinalBalance(1)).toBe(500);
    });

    test('overflows the balance once the shortfall cannot be computed', () => {
        expect(Number.isSafeInteger(projectFinalBalance(18))).toBe(false);
    });
});
