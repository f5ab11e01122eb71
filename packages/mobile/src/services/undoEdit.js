import { invertChangeSet } from '../records/changeSet';
import { hasSameGroup, listGroups, pickGroup, replaceGroup } from './sync/conflicts/fieldGroups';

function indexUpserts({ upserts }) {
    return new Map(upserts.map(({ table, record }) => [`${table}/${record.id}`, record]));
}

/** Returns `current` with the field groups that differ in `edited` as they were in `original`. */
function revertGroups(table, current, original, edited) {
    return listGroups(table)
        .filter((group) => !hasSameGroup(table, original, edited, group))
        .reduce(
            (record, group) =>
                replaceGroup(table, record, group, pickGroup(table, original, group)),
            current,
        );
}

/**
 * Returns the edit that undoes `changeSet`, given the `records` from before it. It reverts only the
 * field groups that `changeSet` changed, so a change or deletion that has synced in since stays.
 */
export function createUndoEdit(records, changeSet) {
    const { upserts, deletions } = invertChangeSet(records, changeSet);
    return function undoEdit(currentRecords) {
        const editedRecords = indexUpserts(changeSet);
        const revertUpsert = ({ table, record }) => {
            const edited = editedRecords.get(`${table}/${record.id}`);
            if (!edited) {
                return { table, record };
            }
            const current = currentRecords[table].find(({ id }) => id === record.id);
            return current ? { table, record: revertGroups(table, current, record, edited) } : [];
        };
        return { upserts: upserts.flatMap(revertUpsert), deletions };
    };
}
