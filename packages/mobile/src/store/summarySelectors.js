import { createSelector } from '@reduxjs/toolkit';

import {
    buildForecastSummary,
    buildTimeline,
    listSpendingLimits,
    projectAccountBalances,
    projectChartRange,
} from '../forecast';
import { assessUsualDifference } from '../records';
import { selectCombinedScope, selectRecords, selectScope, selectWeekStart } from './selectors';
import { selectToday } from './sessionSlice';

/** The Dashboard's figures for the active scope. */
export const selectForecastSummary = createSelector(
    [selectRecords, selectScope, selectToday, selectWeekStart],
    (records, { accountIds }, today, weekStart) =>
        buildForecastSummary(records, { accountIds, today, weekStart }),
);

/** The Dashboard's chart for the active scope, from today through `dayCount` days after it. */
export const selectChartRange = createSelector(
    [selectRecords, selectScope, selectToday, (_state, dayCount) => dayCount],
    (records, { accountIds }, today, dayCount) =>
        projectChartRange(records, { accountIds, today, dayCount }),
);

/** Today's closing balance of every account, by account id. */
export const selectAccountBalances = createSelector([selectRecords, selectToday], (records, date) =>
    projectAccountBalances(records, { date }),
);

/** Today's closing balance of All accounts, as that scope shows it. */
export const selectCombinedBalance = createSelector(
    [selectRecords, selectCombinedScope, selectToday],
    (records, { accountIds }, today) =>
        buildTimeline(records, { accountIds, fromDate: today, toDate: today }).closingBalance,
);

const selectGivenAccountId = (_state, accountId) => accountId;

/** `(state, accountId)`: the result of listSpendingLimits. */
export const selectSpendingLimits = createSelector(
    [selectRecords, selectGivenAccountId, selectToday],
    (records, accountId, today) => listSpendingLimits(records, { accountId, today }),
);

/** `(state, accountId)`: the result of assessUsualDifference, or null once the account is deleted. */
export const selectUsualDifference = createSelector(
    [selectRecords, selectGivenAccountId, selectToday],
    (records, accountId, today) =>
        records.accounts.some(({ id }) => id === accountId)
            ? assessUsualDifference(records, { accountId, today })
            : null,
);
