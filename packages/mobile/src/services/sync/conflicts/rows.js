/**
 * A row is the stored Version of a record with its sync bookkeeping. These are its transitions.
 *
 * @typedef {import('./versions').Version} Version
 *
 * @typedef {object} PendingState
 * @property {Version} [baseVersion] The last synced version, if the row has been edited since.
 * @property {true} [isSent] The row was uploaded as it is, and the server has not returned it yet.
 * @property {Version} [sentVersion] An unacknowledged upload that a later edit replaced.
 * @property {true} [isUnshared] It was created or restored here, and never sent or received.
 * @property {true} [isOutsideHistory] It was deleted after this phone left its group.
 * @property {true} [isVersion1Tombstone] It was deleted before generations existed.
 *
 * @typedef {Version & {
 *     table: string, id: string, serverUpdatedAt: ?number, isPending: boolean, editNumber: number,
 *     pendingState: PendingState,
 * }} Row `record` is undefined when the stored JSON is unreadable. `serverUpdatedAt` is the
 *     timestamp under which the server stores the id. The pending rows of one edit share an
 *     `editNumber`.
 *
 * @typedef {object} ReceivedEntry What the server holds for an id.
 * @property {string} table
 * @property {string} id
 * @property {number} serverUpdatedAt Unauthenticated, so it never stamps an edit.
 * @property {?Version} version Null when it failed authentication or validation.
 * @property {boolean} isTombstone
 * @property {boolean} [isVersion1Series]
 */
import { hasSameGroup } from './fieldGroups';
import {
    ABSENT_VERSION,
    compareGroups,
    compareLifecycles,
    createTombstone,
    isSameVersion,
    listChangedGroups,
    mergeVersions,
} from './versions';

/** The `editNumber` of pending rows that need not be uploaded together, as in a first upload. */
export const BULK_EDIT_NUMBER = 0;

const SYNCED_FIELDS = { isPending: false, editNumber: BULK_EDIT_NUMBER, pendingState: {} };

/** Identifies a row or a `{table, id}` pair across tables. */
export function getRowKey({ table, id }) {
    return `${table}/${id}`;
}

export function createAbsentRow({ table, id }) {
    return { table, id, ...ABSENT_VERSION, serverUpdatedAt: null, ...SYNCED_FIELDS };
}

/** Returns the row of a record from a backup, which has `updatedAt` for every group. */
export function createRestoredRow(table, record) {
    return {
        ...createAbsentRow({ table, id: record.id }),
        generation: 0,
        record,
        updatedAt: record.updatedAt,
        isPending: true,
        pendingState: { isUnshared: true },
    };
}

/** An unreadable record counts as deleted in the previous generation, so any copy replaces it. */
export function getVersion({ generation, record, updatedAt, groupTimestamps }) {
    return record === undefined
        ? createTombstone(generation - 1, 0)
        : { generation, record, updatedAt, groupTimestamps };
}

export function getBaseVersion(row) {
    return row.pendingState.baseVersion ?? getVersion(row);
}

/**
 * Returns `row` after a local edit that produced `version`. The deletion of an unshared record
 * leaves no tombstone, because that could only remove another phone's record with the same id.
 */
export function editRow(row, version, { editNumber, isOutsideHistory }) {
    const { isSent, sentVersion } = row.pendingState;
    const isUnshared = row.pendingState.isUnshared || row.generation === ABSENT_VERSION.generation;
    if (isUnshared && version.record === null) {
        return { ...row, ...ABSENT_VERSION, ...SYNCED_FIELDS };
    }
    const pendingState = {
        baseVersion: getBaseVersion(row),
        sentVersion: isSent ? getVersion(row) : sentVersion,
        ...(isUnshared && { isUnshared }),
        ...(isOutsideHistory && version.record === null && { isOutsideHistory }),
    };
    return { ...row, ...version, isPending: true, editNumber, pendingState };
}

/** Returns `row` renumbered to `generation`, with the versions in its pending state. */
export function renumberRow(row, generation) {
    const renumber = (version) =>
        version && { ...version, generation: version.generation + generation - row.generation };
    const { baseVersion, sentVersion } = row.pendingState;
    const pendingState = {
        ...row.pendingState,
        baseVersion: renumber(baseVersion),
        sentVersion: renumber(sentVersion),
    };
    return { ...row, generation, pendingState };
}

/** In version 1, a record that is later than a tombstone was created again. */
function isSupersededTombstone(row, version) {
    return row.pendingState.isVersion1Tombstone && version.updatedAt > row.updatedAt;
}

/** Returns `row` merged with the ReceivedEntry. It is pending if it differs from the server's. */
export function receiveEntry(row, { version, serverUpdatedAt }) {
    if (version === null) {
        return { ...row, serverUpdatedAt };
    }
    const { table } = row;
    const mergedVersion = isSupersededTombstone(row, version)
        ? version
        : mergeVersions(table, getVersion(row), version);
    const mergedRow = { ...row, ...mergedVersion, serverUpdatedAt };
    if (isSameVersion(table, mergedVersion, version)) {
        return { ...mergedRow, ...SYNCED_FIELDS };
    }
    const baseVersion = mergeVersions(table, getBaseVersion(row), version);
    const isEdited = !isSameVersion(table, baseVersion, mergedVersion);
    return { ...mergedRow, isPending: true, pendingState: isEdited ? { baseVersion } : {} };
}

/** Lists the versions of `row` that other phones may have, apart from its current one. */
function listKnownVersions(row) {
    return [getBaseVersion(row), row.pendingState.sentVersion].filter(Boolean);
}

/** Lists the groups that this phone has changed in the record of `row` since its last sync. */
export function listLocalGroups(row) {
    const groups = listKnownVersions(row).flatMap((knownVersion) =>
        row.record ? listChangedGroups(row.table, knownVersion, getVersion(row)) : [],
    );
    return [...new Set(groups)];
}

/**
 * Lists the groups that another phone has changed in the received `version`. A replayed value and
 * this phone's own upload are no change. A restored row has no exact timestamps to compare.
 */
export function listRemoteGroups(row, version) {
    const { table } = row;
    const { isUnshared, sentVersion } = row.pendingState;
    const baseVersion = getBaseVersion(row);
    if (!version.record || compareLifecycles(version, baseVersion) < 0) {
        return [];
    }
    const isAfterBase = (group) =>
        isUnshared || !baseVersion.record || compareGroups(table, version, baseVersion, group) > 0;
    const isSentValue = (group) =>
        sentVersion?.record && hasSameGroup(table, sentVersion.record, version.record, group);
    return listChangedGroups(table, baseVersion, version).filter(
        (group) => isAfterBase(group) && !isSentValue(group),
    );
}

/** Checks whether `row` is a deletion that this phone made and has not synced. */
export function isLocalDeletion(row) {
    return row.record === null && listKnownVersions(row).some(({ record }) => record);
}

/** Checks whether the received `version` is another phone's deletion that `row` had not seen. */
export function isRemoteDeletion(row, version) {
    const { sentVersion } = row.pendingState;
    return (
        version.record === null &&
        compareLifecycles(version, getBaseVersion(row)) > 0 &&
        !(sentVersion && compareLifecycles(version, sentVersion) === 0)
    );
}
