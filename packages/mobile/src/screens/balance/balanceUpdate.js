import {
    listReconciliationItems,
    listStoredReconciliationItems,
    saveReconciliation,
    updateReconciliation,
} from '../../records';
import { findRecord } from '../../records/recordQueries';

/**
 * Describes what the sheet edits: today's update of `accountId`, or the stored `reconciliationId`.
 * Only today's update can move items, so an earlier one lists just the items of its own day.
 */
export function describeBalanceUpdate(records, { accountId, reconciliationId }, today) {
    const stored = findRecord(records, 'reconciliations', reconciliationId);
    const account = findRecord(records, 'accounts', stored?.accountId ?? accountId);
    if (stored && stored.date !== today) {
        const items = listStoredReconciliationItems(records, stored.id);
        return {
            account,
            stored,
            date: stored.date,
            items,
            edit: updateReconciliation,
            target: { id: stored.id },
        };
    }
    const items = listReconciliationItems(records, account.id, { today });
    return {
        account,
        stored,
        date: today,
        items,
        edit: saveReconciliation,
        target: { accountId: account.id },
    };
}
