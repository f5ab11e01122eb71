/** Conflicts in which a merge drops one phone's value of a field group. */
import { hasSameGroup, pickGroup, serializeGroup } from './fieldGroups';
import { getBaseVersion, getRowKey, getVersion, listLocalGroups, listRemoteGroups } from './rows';

/** One reorder changes many accounts, so two reorders are one conflict, not one per account. */
export const ORDER_GROUP = 'sortOrder';

function createValueItem({ table, id }, group, keptRecord, droppedRecord, isLocalValueKept) {
    if (group === ORDER_GROUP) {
        return { id: 'check/order', kind: 'check', reason: 'order', table, recordId: id };
    }
    return {
        id: `value/${getRowKey({ table, id })}/${serializeGroup(table, droppedRecord, group)}`,
        kind: 'value',
        table,
        recordId: id,
        group,
        keptValues: pickGroup(table, keptRecord, group),
        droppedValues: pickGroup(table, droppedRecord, group),
        isLocalValueKept,
    };
}

/**
 * Lists the dropped values. Those that were lost to a deletion are included, because an Undo or
 * another phone's Restore brings the record back without them.
 *
 * @param {import('./mergeDownload').Download} download
 */
export function listValueConflicts({ merges }) {
    return merges
        .filter(({ version }) => version !== null)
        .flatMap(({ row, version, mergedRow: { record: mergedRecord } }) => {
            const listDropped = ({ record }, groups, isLocalValueKept) => {
                const keptRecord = mergedRecord ?? getBaseVersion(row).record ?? record;
                const isDropped = (group) =>
                    mergedRecord
                        ? !hasSameGroup(row.table, record, mergedRecord, group)
                        : group !== ORDER_GROUP;
                return groups
                    .filter(isDropped)
                    .map((group) =>
                        createValueItem(row, group, keptRecord, record, isLocalValueKept),
                    );
            };
            return [
                ...listDropped(getVersion(row), listLocalGroups(row), false),
                ...listDropped(version, listRemoteGroups(row, version), true),
            ];
        });
}
