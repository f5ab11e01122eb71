import { createSelector } from '@reduxjs/toolkit';

import { buildForecastSummary, projectAccountBalances } from '../forecast';
import { selectRecords, selectScope, selectWeekStart } from './selectors';
import { selectToday } from './sessionSlice';

/** The Dashboard's figures for the active scope. */
export const selectForecastSummary = createSelector(
    [selectRecords, selectScope, selectToday, selectWeekStart],
    (records, { accountIds }, today, weekStart) =>
        buildForecastSummary(records, { accountIds, today, weekStart }),
);

/** Today's closing balance of every account, by account id. */
export const selectAccountBalances = createSelector([selectRecords, selectToday], (records, date) =>
    projectAccountBalances(records, { date }),
);
