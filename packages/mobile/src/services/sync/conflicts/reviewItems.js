/**
 * What "Changed on two phones" lists, and the edits that answer it.
 *
 * @typedef {object} ReviewItem A later item with the same `id` replaces it.
 * @property {string} id
 * @property {'value'|'deletion'|'deletionRequest'|'check'} kind
 * @property {string} table
 * @property {string} recordId
 *
 * A 'value' has the `group`, its `keptValues` and `droppedValues`, and `isLocalValueKept`. A
 * 'deletion' has the deleted `entries`, the `linkedChanges` of surviving series, `isDeletedHere`,
 * `hasLostEdit` and `orphanKeys`. The other kinds have a `reason`.
 */
import {
    applyChangeSet,
    createDeletions,
    createUpserts,
    mergeChangeSets,
} from '../../../records/changeSet';
import { removeOrphans } from '../../../records/orphans';
import { hasSameGroup, replaceGroup } from './fieldGroups';
import { findParent, indexByKey, indexRecords, listParentKeys } from './references';
import { getRowKey } from './rows';

export function getItemKey({ table, recordId }) {
    return getRowKey({ table, id: recordId });
}

/** Returns the entry that `item` is about. That of a deletion is in the item itself. */
export function findItemEntry(item, visibleEntries) {
    const key = getItemKey(item);
    return item.kind === 'deletion'
        ? item.entries.find((entry) => getRowKey(entry) === key)
        : visibleEntries.get(key);
}

function isDeletionOpen(item, storedEntries, visibleEntries) {
    const entry = findItemEntry(item, visibleEntries);
    const hasLoss =
        item.hasLostEdit || item.orphanKeys.some((orphanKey) => storedEntries.has(orphanKey));
    const hasParent = listParentKeys(entry).length === 0 || findParent(entry, visibleEntries);
    return hasLoss && hasParent && !visibleEntries.has(getItemKey(item));
}

/**
 * Splits `items` into the `open` ones, which have a question, and the `settled` ones, whose question
 * an edit on any phone has removed. An item about an orphan, or about a record that an open deletion
 * can restore, is in neither: it opens if the record returns. The maps are from indexRecords, with
 * and without orphans.
 */
export function groupItemsByStatus(items, storedEntries, visibleEntries) {
    const openDeletions = items.filter(
        (item) => item.kind === 'deletion' && isDeletionOpen(item, storedEntries, visibleEntries),
    );
    const restorableEntries = indexByKey(openDeletions.flatMap(({ entries }) => entries));

    function getStatus(item) {
        if (item.kind === 'deletion') {
            return openDeletions.includes(item) ? 'open' : 'settled';
        }
        const key = getItemKey(item);
        const entry = visibleEntries.get(key);
        if (!entry) {
            return storedEntries.has(key) || restorableEntries.has(key) ? 'suspended' : 'settled';
        }
        const isReversed =
            item.kind === 'value' &&
            hasSameGroup(item.table, entry.record, item.droppedValues, item.group);
        return isReversed ? 'settled' : 'open';
    }

    const listItems = (status) => items.filter((item) => getStatus(item) === status);
    return { open: listItems('open'), settled: listItems('settled') };
}

function applyDroppedValues(records, { table, recordId, group, droppedValues }) {
    return createUpserts(
        table,
        records[table]
            .filter(({ id }) => id === recordId)
            .map((record) => replaceGroup(table, record, group, droppedValues)),
    );
}

/** Brings back the deleted records, and the links and end dates that no later edit has changed. */
function restoreEntries(records, { entries, linkedChanges }) {
    const visibleEntries = indexRecords(records);
    const isUnchanged = (change) => {
        const entry = visibleEntries.get(getItemKey(change));
        return entry && hasSameGroup(change.table, entry.record, change.keptValues, change.group);
    };
    const upserts = entries.filter((entry) => !visibleEntries.has(getRowKey(entry)));
    return linkedChanges
        .filter(isUnchanged)
        .reduce(
            (changeSet, change) =>
                mergeChangeSets(
                    changeSet,
                    applyDroppedValues(applyChangeSet(records, changeSet), change),
                ),
            { upserts, deletions: [] },
        );
}

/** Lists the entry of `item` and those that its deletion would orphan. */
function listDependentEntries(records, { table, recordId }) {
    const remainingEntries = indexRecords(
        removeOrphans(applyChangeSet(records, createDeletions(table, [{ id: recordId }]))),
    );
    return [...indexRecords(records).values()].filter(
        (entry) => !remainingEntries.has(getRowKey(entry)),
    );
}

/** The edit that takes the other side of `item`: use the other value, restore, or delete. */
export function reverseOutcome(records, item) {
    switch (item.kind) {
        case 'value':
            return applyDroppedValues(records, item);
        case 'deletion':
            return restoreEntries(records, item);
        default:
            return { upserts: [], deletions: listDependentEntries(records, item) };
    }
}

/**
 * The edit that confirms the outcome of `item`. Records kept against an unverified deletion start a
 * new generation, because its phone sends the deletion again with a proof when it is updated.
 */
export function confirmOutcome(records, item) {
    return item.reason === 'unverified'
        ? { upserts: listDependentEntries(records, item), deletions: [], startsGeneration: true }
        : mergeChangeSets();
}
