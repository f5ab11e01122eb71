import {
    buildAccount,
    buildExpenseTables,
    buildRecords,
    buildSavingsGoal,
} from '../../testing/recordFactories';
import { projectSavings } from '../forecast';
import { deleteGoal, listGoalApplyToChoices, saveGoal, updateGoalAmount } from './index';
import {
    applyEdit,
    createContext,
    getBalance,
    getErrorCode,
    updateBalance,
} from './testing/editHelpers';

const TODAY = '2027-06-20';
const NEW_GOAL = { id: 'trip', accountId: 'personal', name: 'Trip', target: 5000 };

/** 100 a month from January, so the goal holds 600 on June 1. */
const SAVING = buildRecords(
    { accounts: [buildAccount({ startBalance: 5000 })], savingsGoals: [buildSavingsGoal()] },
    buildExpenseTables({ id: 'reserve', type: 'allocation', goalId: 'goal', amount: 100 }),
);
const addBill = (anchorDate, amount) =>
    buildRecords(
        SAVING,
        buildExpenseTables({ id: 'tax', frequency: 'once', anchorDate, goalId: 'goal', amount }),
    );

function projectToday(records, today = TODAY) {
    const { savings, goals } = projectSavings(records, {
        accountIds: ['personal'],
        today,
        yearCount: 1,
    });
    return {
        balance: getBalance(records, today),
        savings: savings[0],
        goals: Object.fromEntries(goals.map(({ goalId, savedAmount }) => [goalId, savedAmount])),
    };
}

describe('a goal of 600 that has paid a bill of 600', () => {
    const paid = addBill('2027-06-10', 600);
    const closed = applyEdit(paid, deleteGoal, { id: 'goal' }, TODAY);
    const linkInput = { ...NEW_GOAL, linkedIds: ['reserve'] };

    test('leaves savings at 0 and the balance as it was when deleted', () => {
        expect(projectToday(closed)).toEqual({ balance: 4400, savings: 0, goals: {} });
    });

    test('still pays that bill when an update after the deletion finds it late', () => {
        const isClearedByKey = { 'tax:2027-06-10': false };
        const late = updateBalance(closed, '2027-06-22', 4400, { isClearedByKey });
        expect(projectToday(late, '2027-06-22')).toEqual({ balance: 4400, savings: 0, goals: {} });
    });

    test('is closed, not removed', () => {
        expect(closed.savingsGoals).toMatchObject([{ closedDate: TODAY }]);
    });

    test('cannot be saved once closed', () => {
        const input = { id: 'goal', isExisting: true, name: 'Tax' };
        expect(getErrorCode(closed, saveGoal, input, TODAY)).toBe('goalNotFound');
    });

    test('keeps its past when a new goal takes its allocation', () => {
        expect(projectToday(applyEdit(paid, saveGoal, linkInput, TODAY), '2027-07-01')).toEqual({
            balance: 4300,
            savings: 100,
            goals: { goal: 0, trip: 100 },
        });
    });

    test('names the effect on today of taking that allocation with its past', () => {
        expect(listGoalApplyToChoices(paid, linkInput, createContext(TODAY))[1]).toMatchObject({
            applyTo: 'all',
            changedCount: 6,
            todayDifferences: [{ accountId: 'personal', amount: -600 }],
        });
    });
});

test('what a closed goal still holds counts as other savings', () => {
    const records = applyEdit(addBill('2027-06-10', 250), deleteGoal, { id: 'goal' }, TODAY);
    expect(projectToday(records).savings).toBe(350);
});

test('a goal that has paid no bill is removed, and its allocation stays', () => {
    const records = applyEdit(SAVING, deleteGoal, { id: 'goal' }, TODAY);
    expect(records).toMatchObject({ savingsGoals: [], expenses: [{ goalId: null }] });
});

test('an allocation linked with its past fills the new goal', () => {
    const input = { ...NEW_GOAL, linkedIds: ['reserve'], applyTo: 'all' };
    expect(projectToday(applyEdit(SAVING, saveGoal, input, TODAY)).goals).toEqual({
        goal: 0,
        trip: 600,
    });
});

test('an unlinked allocation leaves what it has saved', () => {
    const records = applyEdit(SAVING, saveGoal, { id: 'goal', unlinkedIds: ['reserve'] }, TODAY);
    expect(projectToday(records, '2027-07-01').goals).toEqual({ goal: 600 });
});

test('a goal that holds 300 after a shortfall is updated to 700, and the balance stays', () => {
    const input = { goalId: 'goal', savedAmount: 700 };
    const records = applyEdit(addBill('2027-03-10', 900), updateGoalAmount, input, TODAY);
    expect(projectToday(records)).toEqual({ balance: 3800, savings: 700, goals: { goal: 700 } });
});

test('a save keeps the fields that it does not name', () => {
    const records = applyEdit(SAVING, saveGoal, { id: 'goal', target: 1 }, TODAY);
    expect(records.savingsGoals).toEqual([buildSavingsGoal({ target: 1 })]);
});
