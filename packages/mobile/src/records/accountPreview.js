import { projectDailyBalances } from '../forecast';
import { applyChangeSet, createUpserts } from './changeSet';

/**
 * Returns the balance on `today` of the stored `account`, before and after `fields` replace its
 * `startBalance`, `startDate` and `includedOccurrenceKeys`.
 *
 * @returns {{storedBalance: number, editedBalance: number}}
 */
export function previewTodayBalance(records, account, fields, today) {
    const query = { accountIds: [account.id], fromDate: today, toDate: today };
    const changeSet = createUpserts('accounts', [{ ...account, ...fields }]);
    return {
        storedBalance: projectDailyBalances(records, query)[0],
        editedBalance: projectDailyBalances(applyChangeSet(records, changeSet), query)[0],
    };
}
