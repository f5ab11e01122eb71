import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { projectSavings } from '../forecast';
import { compareNames } from '../utils/collation';
import { selectRecords, selectScope } from './selectors';
import { selectToday } from './sessionSlice';

/**
 * The result of projectSavings for the active scope. Each of `goals` also has its `goal` record and
 * its `billNames`, and they are sorted by name. Only the latest projection is kept, because the
 * growth control produces many.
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
                billNames: records.expenses
                    .filter(({ id }) => progress.billIds.includes(id))
                    .map(({ name }) => name),
            }))
            .sort((left, right) => compareNames(left.goal, right.goal));
        return { ...projection, goals };
    },
    { memoize: lruMemoize, argsMemoize: lruMemoize },
);

export const selectGoalById = (state, goalId) => state.records.savingsGoals[goalId];

/** The allocations of an account, which are those that its goals can link, sorted by name. */
export const selectAccountAllocations = createSelector(
    [selectRecords, (_state, accountId) => accountId],
    (records, accountId) =>
        records.expenses
            .filter((expense) => expense.type === 'allocation' && expense.accountId === accountId)
            .sort(compareNames),
);
