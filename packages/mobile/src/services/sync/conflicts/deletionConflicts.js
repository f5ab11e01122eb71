/** Conflicts between a deletion and an edit. Each is reported once, for the topmost record. */
import { SERIES_TABLES } from '../../../records/schemas';
import { groupByField } from '../../../utils/collections';
import { hasSameGroup, pickGroup } from './fieldGroups';
import { findParent, indexByKey, listLinkedKeys, listParentKeys } from './references';
import {
    getBaseVersion,
    getRowKey,
    getVersion,
    isLocalDeletion,
    isRemoteDeletion,
    listLocalGroups,
    listRemoteGroups,
} from './rows';
import { ORDER_GROUP } from './valueConflicts';
import { mergeVersions } from './versions';

/** The groups that the deletion of an account or a goal changes in a series that survives it. */
const LINKED_GROUPS = ['schedule', 'links'];

function hasDroppedEdit({ row, version, mergedRow }) {
    return (
        version !== null &&
        mergedRow.record === null &&
        [...listLocalGroups(row), ...listRemoteGroups(row, version)].some(
            (group) => group !== ORDER_GROUP,
        )
    );
}

/** Returns the entry of a deleted row with every edit that this phone knows of, if it has any. */
function listLastEntry(row, receivedVersion) {
    const { table, id, pendingState } = row;
    const [firstVersion, ...otherVersions] = [
        getBaseVersion(row),
        pendingState.sentVersion,
        getVersion(row),
        receivedVersion,
    ].filter((version) => version?.record);
    const mergeNext = (merged, version) => mergeVersions(table, merged, version);
    return firstVersion
        ? [{ table, id, record: otherVersions.reduce(mergeNext, firstVersion).record }]
        : [];
}

/** Indexes what a restore can draw on: the orphans, and the records that either side deleted. */
function indexHiddenEntries({ merges, editedRows, storedAfter, visibleAfter }) {
    const entries = [
        ...editedRows.filter(isLocalDeletion).flatMap((row) => listLastEntry(row)),
        ...merges
            .filter(({ mergedRow }) => mergedRow.record === null)
            .flatMap(({ row, version }) => listLastEntry(row, version)),
        ...storedAfter.values(),
    ];
    return indexByKey(entries.filter((entry) => !visibleAfter.has(getRowKey(entry))));
}

/** Returns the topmost hidden entry above `entry`, or null if it has no visible parent to rejoin. */
function findRestorableRoot(entry, hiddenEntries, visibleAfter) {
    if (listParentKeys(entry).length === 0 || findParent(entry, visibleAfter)) {
        return entry;
    }
    const parent = findParent(entry, hiddenEntries);
    return parent ? findRestorableRoot(parent, hiddenEntries, visibleAfter) : null;
}

/** Lists how the deletion of `rootKey` ended or unlinked the series that outlive it. */
function listLinkedChanges(rootKey, isDeletedHere, { editedRows, visibleBefore, visibleAfter }) {
    const previousEntries = isDeletedHere
        ? editedRows.map((row) => ({ ...row, record: getBaseVersion(row).record }))
        : [...visibleBefore.values()];
    return previousEntries
        .filter(({ table, record }) => SERIES_TABLES.includes(table) && record)
        .filter(({ record }) => listLinkedKeys(record).includes(rootKey))
        .flatMap(({ table, id, record }) => {
            const currentRecord = visibleAfter.get(getRowKey({ table, id }))?.record ?? record;
            return LINKED_GROUPS.filter(
                (group) => !hasSameGroup(table, record, currentRecord, group),
            ).map((group) => ({
                table,
                recordId: id,
                group,
                keptValues: pickGroup(table, currentRecord, group),
                droppedValues: pickGroup(table, record, group),
            }));
        });
}

/**
 * Lists the deletions that dropped an edit or orphaned a record.
 *
 * @param {import('./mergeDownload').Download} download
 */
export function listDeletionConflicts(download) {
    const { merges, storedBefore, storedAfter, visibleBefore, visibleAfter } = download;
    const hiddenEntries = indexHiddenEntries(download);
    const editedKeys = new Set(merges.filter(hasDroppedEdit).map(({ row }) => getRowKey(row)));
    const members = [...hiddenEntries].flatMap(([key, entry]) => {
        const root = findRestorableRoot(entry, hiddenEntries, visibleAfter);
        return root ? [{ key, entry, rootKey: getRowKey(root) }] : [];
    });

    return [...groupByField(members, 'rootKey')].flatMap(([rootKey, rootMembers]) => {
        const isDeletedHere = !visibleBefore.has(rootKey);
        // When both the deletion and the child arrive from elsewhere, those phones were asked.
        const isNewOrphan = (key) =>
            storedAfter.has(key) &&
            (visibleBefore.has(key) || (isDeletedHere && !storedBefore.has(key)));
        const keys = rootMembers.map(({ key }) => key);
        const orphanKeys = keys.filter(isNewOrphan);
        const hasLostEdit = keys.some((key) => editedKeys.has(key));
        // A received series whose amounts are still to come was not deleted by anyone.
        const isIncomplete = isDeletedHere && storedAfter.has(rootKey);
        if (isIncomplete || (!hasLostEdit && orphanKeys.length === 0)) {
            return [];
        }
        const { table, id } = hiddenEntries.get(rootKey);
        return {
            id: `deletion/${rootKey}`,
            kind: 'deletion',
            table,
            recordId: id,
            isDeletedHere,
            hasLostEdit,
            orphanKeys,
            entries: rootMembers.map(({ entry }) => entry),
            linkedChanges: listLinkedChanges(rootKey, isDeletedHere, download),
        };
    });
}

function getRequestReason({ row, version, isTombstone, serverUpdatedAt }) {
    if (version === null) {
        return isTombstone && serverUpdatedAt !== row.serverUpdatedAt ? 'unverified' : null;
    }
    return isLocalDeletion(row) || isRemoteDeletion(row, version) ? 'restored' : null;
}

/**
 * Lists the deletions that had no effect: those without a valid proof ('unverified'), and those
 * that lost to a higher generation ('restored').
 *
 * @param {import('./mergeDownload').Download} download
 */
export function listDeletionRequests({ merges, visibleAfter }) {
    const requests = indexByKey(
        merges
            .filter(({ row }) => visibleAfter.has(getRowKey(row)))
            .map((merge) => ({ ...merge.mergedRow, reason: getRequestReason(merge) }))
            .filter(({ reason }) => reason !== null),
    );
    return [...requests]
        .filter(([, request]) => !findParent(request, requests))
        .map(([key, { table, id, reason }]) => ({
            id: `deletionRequest/${key}`,
            kind: 'deletionRequest',
            reason,
            table,
            recordId: id,
        }));
}
