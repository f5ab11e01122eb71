import { createSelector } from '@reduxjs/toolkit';

import { buildForecastSummary, projectAccountBalances, projectChartRange } from '../forecast';
import { selectRecords, selectScope, selectWeekStart } from './selectors';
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
