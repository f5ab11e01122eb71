import { EditError, listReconciliationItems } from '../../records';
import { requireRecord } from '../../records/recordQueries';

/**
 * Reads what the sheet edits: today's update of `accountId`, or the stored `reconciliationId`.
 *
 * @throws {EditError} reconciliationNotFound, accountNotFound, accountNotStarted
 */
export function readBalanceUpdate(records, { accountId, reconciliationId }, today) {
    const stored = reconciliationId && requireRecord(records, 'reconciliations', reconciliationId);
    const account = requireRecord(records, 'accounts', stored?.accountId ?? accountId);
    if (account.startDate > today) {
        throw new EditError('accountNotStarted', { date: account.startDate });
    }
    const target = { accountId: account.id, date: stored?.date ?? today };
    const items = listReconciliationItems(records, target).filter(
        ({ isEverydaySpending }) => !isEverydaySpending,
    );
    return { account, stored, date: target.date, items, target };
}
