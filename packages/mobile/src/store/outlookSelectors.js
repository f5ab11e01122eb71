import { createSelector } from '@reduxjs/toolkit';

import { buildOutlook, projectAccountBalances } from '../forecast';
import { selectRecords, selectScope, selectWeekStart } from './selectors';
import { selectToday } from './sessionSlice';

/** The Dashboard's figures for the active scope. */
export const selectOutlook = createSelector(
    [selectRecords, selectScope, selectToday, selectWeekStart],
    (records, { accountIds }, today, weekStart) =>
        buildOutlook(records, { accountIds, today, weekStart }),
);

/** Today's closing balance of every account, by account id. */
export const selectAccountBalances = createSelector([selectRecords, selectToday], (records, date) =>
    projectAccountBalances(records, { date }),
);
