import {
    EditError,
    listReconciliationItems,
    listStoredReconciliationItems,
    saveReconciliation,
    updateReconciliation,
} from '../../records';
import { requireRecord } from '../../records/recordQueries';

/**
 * Reads what the sheet edits: today's update of `accountId`, or the stored `reconciliationId`.
 * Only today's update can move items, so an earlier one lists just the items of its own day.
 *
 * @throws {EditError} reconciliationNotFound, accountNotFound, accountNotStarted
 */
export function readBalanceUpdate(records, { accountId, reconciliationId }, today) {
    const stored = reconciliationId && requireRecord(records, 'reconciliations', reconciliationId);
    const account = requireRecord(records, 'accounts', stored?.accountId ?? accountId);
    if (account.startDate > today) {
        throw new EditError('accountNotStarted', { date: account.startDate });
    }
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
