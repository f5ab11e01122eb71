/**
 * @typedef {object} ChangeSet The result of an edit. It names each record at most once.
 * @property {{table: string, record: object}[]} upserts
 * @property {{table: string, id: string}[]} deletions
 *
 * @typedef {object} EditContext
 * @property {string} today The local date, as YYYY-MM-DD.
 * @property {number} now Milliseconds since the epoch.
 * @property {() => string} createId
 */

/** Returns a change set that writes `tableRecords` to `table`. */
export function createUpserts(table, tableRecords) {
    return { upserts: tableRecords.map((record) => ({ table, record })), deletions: [] };
}

/** Returns a change set that deletes `tableRecords` from `table`. */
export function createDeletions(table, tableRecords) {
    return { upserts: [], deletions: tableRecords.map(({ id }) => ({ table, id })) };
}

/** Maps each table to a map of id to the last written record, or to null for a deletion. */
function indexChanges(changeSets) {
    const changesByTable = new Map();
    const setChange = (table, id, record) => {
        if (!changesByTable.has(table)) {
            changesByTable.set(table, new Map());
        }
        changesByTable.get(table).set(id, record);
    };
    for (const { upserts, deletions } of changeSets) {
        upserts.forEach(({ table, record }) => setChange(table, record.id, record));
        deletions.forEach(({ table, id }) => setChange(table, id, null));
    }
    return changesByTable;
}

function buildChangeSet(changesByTable) {
    const changeSet = { upserts: [], deletions: [] };
    changesByTable.forEach((changes, table) => {
        changes.forEach((record, id) => {
            if (record) {
                changeSet.upserts.push({ table, record });
            } else {
                changeSet.deletions.push({ table, id });
            }
        });
    });
    return changeSet;
}

function indexById(tableRecords) {
    return new Map(tableRecords.map((record) => [record.id, record]));
}

/** Combines `changeSets` into one. The last change to a record wins. */
export function mergeChangeSets(...changeSets) {
    return buildChangeSet(indexChanges(changeSets));
}

/** Returns `records` after `changeSet`. A table that it does not name keeps its array. */
export function applyChangeSet(records, changeSet) {
    const nextRecords = { ...records };
    indexChanges([changeSet]).forEach((changes, table) => {
        const recordsById = indexById(records[table]);
        changes.forEach((record, id) => recordsById.set(id, record));
        nextRecords[table] = Array.from(recordsById.values()).filter(Boolean);
    });
    return nextRecords;
}

/** Runs each of `steps`, `(records) => ChangeSet`, on the result of those before it. */
export function chainChangeSets(records, steps) {
    return steps.reduce(
        (changeSet, step) => mergeChangeSets(changeSet, step(applyChangeSet(records, changeSet))),
        mergeChangeSets(),
    );
}

/** Returns the change set that undoes `changeSet`, given the `records` from before it. */
export function invertChangeSet(records, changeSet) {
    const changesByTable = indexChanges([changeSet]);
    changesByTable.forEach((changes, table) => {
        const recordsById = indexById(records[table]);
        changes.forEach((record, id) => {
            if (record || recordsById.has(id)) {
                changes.set(id, recordsById.get(id) ?? null);
            } else {
                changes.delete(id);
            }
        });
    });
    return buildChangeSet(changesByTable);
}
