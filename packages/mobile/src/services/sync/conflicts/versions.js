/**
 * The replicated state of one record, and its merge.
 *
 * @typedef {object} Version
 * @property {number} generation 0 at first; each creation of a deleted id increments it.
 * @property {?object} record Null for a tombstone.
 * @property {number} updatedAt The latest group timestamp, or a tombstone's time of deletion.
 * @property {Object<string, number>} groupTimestamps Only those that differ from `updatedAt`.
 */
import { compareStrings } from '../../../utils/collections';
import { hasSameGroup, isGroupSet, listGroups, pickGroup, serializeGroup } from './fieldGroups';

export function createTombstone(generation, deletedAt) {
    return { generation, record: null, updatedAt: deletedAt, groupTimestamps: {} };
}

/** The version of an id that has never existed. Every other version wins over it. */
export const ABSENT_VERSION = createTombstone(-1, 0);

export function getGroupTimestamp({ groupTimestamps, updatedAt }, group) {
    return groupTimestamps[group] ?? updatedAt;
}

function createVersion(table, generation, record, getTimestamp) {
    const entries = listGroups(table).map((group) => [group, getTimestamp(group)]);
    const updatedAt = Math.max(...entries.map(([, timestamp]) => timestamp));
    return {
        generation,
        record: { ...record, updatedAt },
        updatedAt,
        groupTimestamps: Object.fromEntries(
            entries.filter(([, timestamp]) => timestamp !== updatedAt),
        ),
    };
}

/** Returns `record` in the generation after `version`. Its unset groups lose to any set one. */
export function startGeneration(table, version, record, now) {
    return createVersion(table, version.generation + 1, record, (group) =>
        isGroupSet(table, record, group) ? now : 0,
    );
}

/**
 * Returns the version after an edit that writes `record`, or deletes it when null. The result wins
 * over `version` even when `now` is behind it, and is `version` itself when nothing changes.
 */
export function reviseVersion(table, version, record, now) {
    if (record === null) {
        return version.record ? createTombstone(version.generation, now) : version;
    }
    if (version.record === null) {
        return startGeneration(table, version, record, now);
    }
    const changedGroups = listGroups(table).filter(
        (group) => !hasSameGroup(table, version.record, record, group),
    );
    if (changedGroups.length === 0) {
        return version;
    }
    if (version.updatedAt === Number.MAX_SAFE_INTEGER) {
        return startGeneration(table, version, record, now);
    }
    return createVersion(table, version.generation, record, (group) => {
        const timestamp = getGroupTimestamp(version, group);
        return changedGroups.includes(group) ? Math.max(now, timestamp + 1) : timestamp;
    });
}

/** Orders whole versions: by generation, and within one a tombstone above a record. */
export function compareLifecycles(left, right) {
    return left.generation - right.generation || Number(!left.record) - Number(!right.record);
}

/** Orders two records' versions of `group`: by generation, timestamp, then canonical JSON. */
export function compareGroups(table, left, right, group) {
    return (
        left.generation - right.generation ||
        getGroupTimestamp(left, group) - getGroupTimestamp(right, group) ||
        compareStrings(
            serializeGroup(table, left.record, group),
            serializeGroup(table, right.record, group),
        )
    );
}

/** Tombstones of one generation are the same version, whatever their times. */
export function isSameVersion(table, left, right) {
    if (compareLifecycles(left, right) !== 0) {
        return false;
    }
    return (
        left.record === right.record ||
        listGroups(table).every((group) => compareGroups(table, left, right, group) === 0)
    );
}

/** Merges two versions of one record. It is commutative, associative and idempotent. */
export function mergeVersions(table, left, right) {
    const order = compareLifecycles(left, right);
    if (order !== 0) {
        return order > 0 ? left : right;
    }
    if (left.record === null) {
        return left.updatedAt >= right.updatedAt ? left : right;
    }
    const groups = listGroups(table);
    const winners = Object.fromEntries(
        groups.map((group) => [group, compareGroups(table, left, right, group) > 0 ? left : right]),
    );
    const completeWinner = [right, left].find((version) =>
        groups.every((group) => winners[group] === version),
    );
    if (completeWinner) {
        return completeWinner;
    }
    const record = Object.assign(
        { id: left.record.id },
        ...groups.map((group) => pickGroup(table, winners[group].record, group)),
    );
    return createVersion(table, left.generation, record, (group) =>
        getGroupTimestamp(winners[group], group),
    );
}

/** Lists the groups whose value in the record of `version` differs from that in `baseVersion`. */
export function listChangedGroups(table, baseVersion, version) {
    return listGroups(table).filter((group) =>
        baseVersion.record
            ? !hasSameGroup(table, baseVersion.record, version.record, group)
            : getGroupTimestamp(version, group) > 0,
    );
}
