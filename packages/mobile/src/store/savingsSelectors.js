import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { projectSavings } from '../forecast';
import { summarizeSeries } from '../records';
import { compareNames } from '../utils/collation';
import { selectRecords, selectScope } from './selectors';
import { selectToday } from './sessionSlice';

/** The allocations, and the bills paid from a goal, that have not ended, sorted by name. */
const selectRunningExpenses = createSelector([selectRecords, selectToday], (records, today) => {
    const expenses = records.expenses.filter(
        ({ type, goalId }) => type === 'allocation' || goalId !== null,
    );
    const summaries = summarizeSeries(records, { today, seriesIds: expenses.map(({ id }) => id) });
    return expenses.filter(({ id }) => !summaries[id].isEnded).sort(compareNames);
});

/**
 * The result of projectSavings for the active scope, with `hasSavings`: whether they are above zero
 * on any day. Each of `goals` also has its `goal` record, and they are sorted by name. Only the
 * latest projection is kept, because the growth control produces many.
 */
export const selectSavingsProjection = createSelector(
    [
        selectRecords,
        (state) => selectScope(state).accountIds,
        selectToday,
        (_state, yearCount) => yearCount,
        (_state, _yearCount, trialGrowthRatePct) => trialGrowthRatePct,
    ],
    (records, accountIds, today, yearCount, trialGrowthRatePct) => {
        const query = { accountIds, today, yearCount, trialGrowthRatePct };
        const projection = projectSavings(records, query);
        const goals = projection.goals
            .map((progress) => ({
                ...progress,
                goal: records.savingsGoals.find(({ id }) => id === progress.goalId),
            }))
            .sort((left, right) => compareNames(left.goal, right.goal));
        const hasSavings = projection.savings.some((amount) => amount > 0);
        return { ...projection, goals, hasSavings };
    },
    { memoize: lruMemoize, argsMemoize: lruMemoize },
);

export const selectGoalById = (state, goalId) => state.records.savingsGoals[goalId];

export const selectExpensesById = (state) => state.records.expenses;

/** The running `allocations` that fill a goal and `bills` that it pays. */
export const selectGoalSeries = createSelector(
    [selectRunningExpenses, (_state, goalId) => goalId],
    (expenses, goalId) => {
        const listLinked = (type) =>
            expenses.filter((expense) => expense.type === type && expense.goalId === goalId);
        return { allocations: listLinked('allocation'), bills: listLinked('bill') };
    },
);

/** The running allocations of an account, which are those that its goals can link. */
export const selectAccountAllocations = createSelector(
    [selectRunningExpenses, (_state, accountId) => accountId],
    (expenses, accountId) =>
        expenses.filter(
            (expense) => expense.type === 'allocation' && expense.accountId === accountId,
        ),
);
