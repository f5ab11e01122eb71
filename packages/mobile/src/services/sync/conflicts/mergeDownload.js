/**
 * The conflict policy. This directory is pure, and decides everything that a download changes.
 *
 * @typedef {import('./rows').Row} Row
 * @typedef {import('./rows').ReceivedEntry & {row: Row, mergedRow: Row}} Merge
 *
 * @typedef {object} Download Each map is from a row key to `{table, id, record}`.
 * @property {Merge[]} merges
 * @property {Row[]} editedRows The rows with an unsynced edit, before the merge.
 * @property {Map} storedBefore
 * @property {Map} storedAfter
 * @property {Map} visibleBefore `storedBefore` without orphans.
 * @property {Map} visibleAfter
 */
import { applyChangeSet, createUpserts, mergeChangeSets } from '../../../records/changeSet';
import { removeOrphans } from '../../../records/orphans';
import { endMissedSplits } from '../../../records/upgrade';
import { sortByField } from '../../../utils/collections';
import { listDeletionConflicts, listDeletionRequests } from './deletionConflicts';
import { listFigureConflicts } from './figureConflicts';
import { indexRecords } from './references';
import { getVersion, receiveEntry } from './rows';
import { listValueConflicts } from './valueConflicts';
import { isSameVersion } from './versions';

/** Merges a ReceivedEntry into its stored `row`. @returns {Merge} */
export function mergeEntry(row, entry) {
    return { ...entry, row, mergedRow: receiveEntry(row, entry) };
}

/** Checks whether a Merge only acknowledges what this phone has, as after its own upload. */
export function isAcknowledgement({ row, version }) {
    return version !== null && isSameVersion(row.table, getVersion(row), version);
}

/** Checks whether a Merge changes the record that the app shows. */
export function changesRecord({ row, mergedRow }) {
    return (
        Boolean(row.record || mergedRow.record) &&
        !isSameVersion(row.table, getVersion(row), getVersion(mergedRow))
    );
}

function toChangeSet(rows) {
    return {
        upserts: rows.filter(({ record }) => record),
        deletions: rows.filter(({ record }) => !record),
    };
}

/** Two phones can each archive or delete another account. One that was active here stays so. */
function findAccountToReactivate(recordsBefore, { accounts }) {
    if (accounts.some(({ archived }) => !archived)) {
        return undefined;
    }
    const wasActive = ({ id }) =>
        recordsBefore.accounts.some((account) => account.id === id && !account.archived);
    return accounts.find(wasActive) ?? sortByField(accounts, 'id')[0];
}

/**
 * Compares the records before and after `merges`.
 *
 * @param {{merges: Merge[], editedRows: Row[], records: object}} input `records` are those stored
 *     before the merges, orphans included.
 * @returns {{reviewItems: import('./reviewItems').ReviewItem[], repairs: object}} `repairs` is the
 *     change set that the merged records need as a whole.
 */
export function reviewDownload({ merges, editedRows, records }) {
    const changedRows = merges.filter(changesRecord).map(({ mergedRow }) => mergedRow);
    const mergedRecords = applyChangeSet(records, toChangeSet(changedRows));
    const download = {
        merges,
        editedRows,
        storedBefore: indexRecords(records),
        storedAfter: indexRecords(mergedRecords),
        visibleBefore: indexRecords(removeOrphans(records)),
        visibleAfter: indexRecords(removeOrphans(mergedRecords)),
    };
    const reviewItems = [
        listValueConflicts,
        listDeletionConflicts,
        listDeletionRequests,
        listFigureConflicts,
    ].flatMap((listItems) => listItems(download));

    const repairs = [];
    if (merges.some(({ isVersion1Series }) => isVersion1Series)) {
        const endedTables = Object.entries(endMissedSplits(mergedRecords));
        repairs.push(...endedTables.map(([table, series]) => createUpserts(table, series)));
    }
    const account = findAccountToReactivate(records, mergedRecords);
    if (account) {
        repairs.push(createUpserts('accounts', [{ ...account, archived: false }]));
        reviewItems.push({
            id: 'check/lastAccount',
            kind: 'check',
            reason: 'lastAccount',
            table: 'accounts',
            recordId: account.id,
        });
    }
    return { reviewItems, repairs: mergeChangeSets(...repairs) };
}
