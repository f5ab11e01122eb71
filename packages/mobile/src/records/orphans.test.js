import {
    buildAccount,
    buildExpense,
    buildExpenseTables,
    buildGoalUpdate,
    buildIncomeSource,
    buildIncomeTables,
    buildIrregularPay,
    buildOverride,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
    buildScenario,
    buildScenarioChange,
} from '../../testing/recordFactories';
import { removeOrphans } from './orphans';

const ACCOUNT = { accounts: [buildAccount()] };
const RECORDS = buildRecords(ACCOUNT, buildExpenseTables({ amount: 900, goalId: 'goal' }), {
    incomeSources: [buildIncomeSource({ frequency: 'irregular' })],
    irregularPays: [buildIrregularPay()],
    overrides: [buildOverride({ skipped: true })],
    savingsGoals: [buildSavingsGoal()],
    goalUpdates: [buildGoalUpdate()],
    reconciliations: [buildReconciliation()],
    scenarios: [buildScenario()],
    scenarioChanges: [buildScenarioChange()],
});

test('returns the same object when nothing is orphaned', () => {
    expect(removeOrphans(RECORDS)).toBe(RECORDS);
});

test('removes every descendant of a missing account', () => {
    expect(removeOrphans({ ...RECORDS, accounts: [] })).toEqual(buildRecords());
});

test('keeps a link to a missing goal', () => {
    expect(removeOrphans({ ...RECORDS, savingsGoals: [] }).expenses).toBe(RECORDS.expenses);
});

test('removes the updates of a missing goal', () => {
    expect(removeOrphans({ ...RECORDS, savingsGoals: [] }).goalUpdates).toEqual([]);
});

test('keeps a closed goal with its updates', () => {
    const records = { ...RECORDS, savingsGoals: [buildSavingsGoal({ closedDate: '2027-02-01' })] };
    expect(removeOrphans(records)).toBe(records);
});

test('keeps a series while an account of its previous links exists', () => {
    const previousLinks = [{ accountId: 'personal', endDate: '2027-02-01' }];
    const records = buildRecords(
        ACCOUNT,
        buildIncomeTables({ accountId: 'deleted', previousLinks, amount: 1 }),
    );
    expect(removeOrphans(records)).toBe(records);
});

test('keeps a scenario change whose series is missing', () => {
    expect(removeOrphans({ ...RECORDS, expenses: [] }).scenarioChanges).toHaveLength(1);
});

test('removes a scheduled series that has no amount', () => {
    expect(removeOrphans(buildRecords(ACCOUNT, { expenses: [buildExpense()] })).expenses).toEqual(
        [],
    );
});

test('keeps a transfer while its destination exists', () => {
    const fields = { type: 'transfer', accountId: 'deleted', toAccountId: 'personal', amount: 1 };
    const records = buildRecords(ACCOUNT, buildExpenseTables(fields));
    expect(removeOrphans(records)).toBe(records);
});
