import {
    buildAccount,
    buildExpense,
    buildExpenseTables,
    buildIncomeSource,
    buildIrregularPay,
    buildOverride,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
    buildScenario,
    buildScenarioChange,
} from '../../testing/recordFactories';
import { removeOrphans } from './index';

const ACCOUNT = { accounts: [buildAccount()] };
const RECORDS = buildRecords(ACCOUNT, buildExpenseTables({ amount: 900, goalId: 'goal' }), {
    incomeSources: [buildIncomeSource({ frequency: 'irregular' })],
    irregularPays: [buildIrregularPay()],
    overrides: [buildOverride({ skipped: true })],
    savingsGoals: [buildSavingsGoal()],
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

test('clears a link to a missing goal and keeps the other arrays', () => {
    const records = removeOrphans({ ...RECORDS, savingsGoals: [] });
    expect(records.expenses).toMatchObject([{ goalId: null }]);
    expect(records.amountSegments).toBe(RECORDS.amountSegments);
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
