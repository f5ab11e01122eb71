import {
    buildAccount,
    buildExpenseTables,
    buildReconciliation,
    buildRecords,
    buildSavingsGoal,
} from '../../testing/recordFactories';
import { deleteGoal, saveGoal } from './index';
import { applyEdit, getBalance } from './testing/editHelpers';

const TODAY = '2027-03-20';
const GOAL = buildSavingsGoal();
const SAVING = buildRecords(
    { accounts: [buildAccount({ startBalance: 5000 })], savingsGoals: [GOAL] },
    buildExpenseTables({ id: 'reserve', type: 'allocation', goalId: 'goal', amount: 1200 }),
    buildExpenseTables({ id: 'extra', type: 'allocation', anchorDate: TODAY, amount: 100 }),
);
const TAX_PAID = buildRecords(
    SAVING,
    buildExpenseTables({
        id: 'tax',
        frequency: 'once',
        anchorDate: '2027-03-15',
        goalId: 'goal',
        amount: 3600,
    }),
);

function listGoalIds(records) {
    return records.expenses.map(({ goalId }) => goalId);
}

test('a new goal takes over the allocations that it lists', () => {
    const input = { id: 'car', accountId: 'personal', name: 'Car', target: 100 };
    const records = applyEdit(SAVING, saveGoal, { ...input, allocationIds: ['reserve'] }, TODAY);
    expect(listGoalIds(records)).toEqual(['car', null]);
});

test('saving a goal unlinks the allocations that it omits, but not its bills', () => {
    const records = applyEdit(TAX_PAID, saveGoal, { ...GOAL, allocationIds: ['extra'] }, TODAY);
    expect(listGoalIds(records)).toEqual([null, 'goal', 'goal']);
});

test("unlinking the allocation that funded a past bill keeps today's balance", () => {
    const records = applyEdit(TAX_PAID, saveGoal, { ...GOAL, allocationIds: [] }, TODAY);
    expect(getBalance(records, TODAY)).toBe(1300);
});

test('deleting a goal that paid no bill only unlinks its allocations', () => {
    const records = applyEdit(SAVING, deleteGoal, GOAL, TODAY);
    expect(listGoalIds(records)).toEqual([null, null]);
    expect(records.reconciliations).toEqual([]);
});

test("deleting a goal that paid a bill records today's balance", () => {
    expect(applyEdit(TAX_PAID, deleteGoal, GOAL, TODAY).reconciliations).toMatchObject([
        { date: TODAY, reportedBalance: 1300, includedOccurrenceKeys: ['extra:2027-03-20'] },
    ]);
});

test("deleting a goal that pays a pending bill today keeps today's balance", () => {
    const today = '2027-03-15';
    const reconciliations = [buildReconciliation({ date: today, reportedBalance: 700 })];
    const records = applyEdit({ ...TAX_PAID, reconciliations }, deleteGoal, GOAL, today);
    expect(getBalance(records, today)).toBe(700);
});

test("a new starting amount of a goal that paid a bill keeps today's balance", () => {
    const records = applyEdit(TAX_PAID, saveGoal, { ...GOAL, allocationIds: [] }, '2027-01-01');
    expect(getBalance(records, TODAY)).toBe(-2300);

    const editedRecords = applyEdit(records, saveGoal, { ...GOAL, startAmount: 3600 }, TODAY);

    expect(getBalance(editedRecords, TODAY)).toBe(-2300);
});
