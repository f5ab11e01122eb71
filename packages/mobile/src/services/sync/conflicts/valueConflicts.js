/** Conflicts in which a merge drops one phone's value of a field group. */
import { hasSameGroup, pickGroup, serializeGroup } from './fieldGroups';
import { getRowKey, getVersion, listLocalGroups, listRemoteGroups } from './rows';

/** One reorder changes many accounts, so two reorders are one conflict, not one per account. */
export const ORDER_GROUP = 'sortOrder';

function createValueItem({ table, id }, group, mergedRecord, droppedRecord, isLocalValueKept) {
    if (group === ORDER_GROUP) {
        return { id: 'check/order', kind: 'check', reason: 'order', table, recordId: id };
    }
    return {
        id: `value/${getRowKey({ table, id })}/${serializeGroup(table, droppedRecord, group)}`,
        kind: 'value',
        table,
        recordId: id,
        group,
        keptValues: pickGroup(table, mergedRecord, group),
        droppedValues: pickGroup(table, droppedRecord, group),
        isLocalValueKept,
    };
}

/** @param {import('./mergeDownload').Download} download */
export function listValueConflicts({ merges }) {
    return merges
        .filter(({ row, version, mergedRow }) => row.record && version?.record && mergedRow.record)
        .flatMap(({ row, version, mergedRow }) => {
            const listDropped = ({ record }, groups, isLocalValueKept) =>
                groups
                    .filter((group) => !hasSameGroup(row.table, record, mergedRow.record, group))
                    .map((group) =>
                        createValueItem(row, group, mergedRow.record, record, isLocalValueKept),
                    );
            return [
                ...listDropped(getVersion(row), listLocalGroups(row), false),
                ...listDropped(version, listRemoteGroups(row, version), true),
            ];
        });
}
