import { buildTimeline } from '../forecast';
import { applyChangeSet } from './changeSet';

/**
 * Returns the balance that the bank would show if the forecast were exact, given the answers in
 * `input`. `edit` is saveReconciliation or updateReconciliation, and `date` is the update's date.
 */
export function projectExpectedBalance(records, { edit, input, accountId, date }) {
    // The difference between a reported balance of 0 and the forecast is the forecast, negated.
    const changeSet = edit(records, { ...input, reportedBalance: 0 }, { today: date });
    const { entries } = buildTimeline(applyChangeSet(records, changeSet), {
        accountIds: [accountId],
        fromDate: date,
        toDate: date,
    });
    return 0 - entries.find(({ kind }) => kind === 'balanceUpdate').delta;
}
