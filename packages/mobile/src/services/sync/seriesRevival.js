/**
 * When one phone deletes a series and another edits it later, the series record wins but its
 * children's tombstones are unopposed. A phone that still has those children keeps them.
 */
import { SERIES_TABLES } from '../../records/schemas';
import { groupByField, sortByField } from '../../utils/collections';
import { getRowKey } from '../localChanges';

/** The field that names the series, in each table of children. */
const PARENT_FIELDS = {
    amountSegments: 'seriesId',
    irregularPays: 'incomeSourceId',
    overrides: 'seriesId',
};

/** Maps each series id to its children among `rows`. */
function groupBySeries(rows) {
    const childRows = rows
        .filter((row) => row?.record && row.table in PARENT_FIELDS)
        .map((row) => ({ ...row, seriesId: row.record[PARENT_FIELDS[row.table]] }));
    return groupByField(childRows, 'seriesId');
}

/** Returns the series among `seriesIds` that exist once `changedRowsByKey` is applied. */
async function listSurvivingSeries(queries, seriesIds, changedRowsByKey) {
    const keys = seriesIds.flatMap((id) => SERIES_TABLES.map((table) => ({ table, id })));
    const storedRows = await queries.listRowsByKey(keys);
    return storedRows
        .map((row) => changedRowsByKey.get(getRowKey(row)) ?? row)
        .filter(({ record }) => record);
}

/**
 * Tells a deletion of the whole series from an edit that removed some of its amounts.
 * `amounts` are its stored segments, or its irregular pay; a removed one has `deletedAt`.
 */
function isSeriesDeletion({ frequency, updatedAt }, isSeriesReceived, amounts) {
    const removedAmounts = amounts.filter(({ deletedAt }) => deletedAt !== undefined);
    if (removedAmounts.length === 0) {
        return false;
    }
    const isEveryAmountRemoved = removedAmounts.length === amounts.length;
    const isEditedLater =
        !isSeriesReceived && removedAmounts.every(({ deletedAt }) => updatedAt > deletedAt);
    if (frequency === 'irregular') {
        return isEveryAmountRemoved && isEditedLater;
    }
    // The later edit can have added a segment, but no edit removes the first without replacing it.
    const [firstSegment] = sortByField(amounts, 'effectiveFrom');
    return isEveryAmountRemoved || (isEditedLater && removedAmounts.includes(firstSegment));
}

/**
 * Returns pending rows that undo the tombstones in `changedRows` for the children of a series that
 * outlived its deletion. Each is stamped just after its tombstone, so any later edit beats it.
 */
export async function listRevivedRows(queries, changedRows, getStoredRow) {
    const tombstones = changedRows.filter(({ record }) => record === null);
    const removedChildren = groupBySeries(tombstones.map(getStoredRow));
    if (removedChildren.size === 0) {
        return [];
    }
    const changedRowsByKey = new Map(changedRows.map((row) => [getRowKey(row), row]));
    const getDeletedAt = (row) => changedRowsByKey.get(getRowKey(row))?.updatedAt;
    const receivedChildren = groupBySeries(changedRows);
    const seriesIds = [...removedChildren.keys()];
    const storedAmounts = groupBySeries([
        ...(await queries.listRowsByField('amountSegments', 'seriesId', seriesIds)),
        ...(await queries.listRowsByField('irregularPays', 'incomeSourceId', seriesIds)),
    ]);

    function shouldRevive(seriesRow) {
        const { id, record } = seriesRow;
        const amountTable = record.frequency === 'irregular' ? 'irregularPays' : 'amountSegments';
        const listAmountRows = (rowsBySeries) =>
            (rowsBySeries.get(id) ?? []).filter(({ table }) => table === amountTable);
        if (listAmountRows(receivedChildren).length > 0) {
            return false;
        }
        const amounts = listAmountRows(storedAmounts).map((row) => ({
            ...row.record,
            deletedAt: getDeletedAt(row),
        }));
        return isSeriesDeletion(record, changedRowsByKey.has(getRowKey(seriesRow)), amounts);
    }

    return (await listSurvivingSeries(queries, seriesIds, changedRowsByKey))
        .filter(shouldRevive)
        .flatMap(({ id }) => removedChildren.get(id))
        .map(({ table, id, record }) => {
            const updatedAt = getDeletedAt({ table, id }) + 1;
            return { table, id, updatedAt, record: { ...record, updatedAt }, isPending: true };
        });
}
