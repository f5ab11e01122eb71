import { RECORD_SCHEMAS } from '../records/schemas';
import { upgradeRecord } from '../records/upgrade';

/** Identifies a row or a `{table, id}` pair across tables. */
export function getRowKey({ table, id }) {
    return `${table}/${id}`;
}

/** Parsed records list their fields in schema order, so equal records serialize equally. */
function hasSameContent(record, otherRecord) {
    const serializeContent = (value) => JSON.stringify(value && { ...value, updatedAt: 0 });
    return serializeContent(record) === serializeContent(otherRecord);
}

/**
 * Validates `changeSet` and writes it as pending rows, leaving out records that it does not change.
 * A row's timestamp always exceeds that of its previous version, even when `now` is behind it.
 *
 * @returns {Promise<import('./database/queries').Row[]>} The written rows.
 */
export async function writeLocalChanges(queries, { upserts, deletions }, now) {
    const changes = [
        ...deletions.map(({ table, id }) => ({ table, id, record: null })),
        ...upserts.map(({ table, record }) => ({ table, id: record.id, record })),
    ];
    const storedRows = await queries.listRowsByKey(changes);
    const storedRowsByKey = new Map(storedRows.map((row) => [getRowKey(row), row]));

    const rows = changes.flatMap((change) => {
        const storedRow = storedRowsByKey.get(getRowKey(change)) ?? { updatedAt: 0, record: null };
        const updatedAt = Math.max(now, storedRow.updatedAt + 1);
        const record =
            change.record &&
            RECORD_SCHEMAS[change.table].parse(
                upgradeRecord(change.table, { ...change.record, updatedAt }),
            );
        return hasSameContent(record, storedRow.record)
            ? []
            : [{ ...change, updatedAt, record, isPending: true }];
    });
    await queries.writeRows(rows);
    return rows;
}

/** Converts `records`, one array per table, to pending rows that keep each record's `updatedAt`. */
export function toPendingRows(records) {
    return Object.entries(records).flatMap(([table, tableRecords]) =>
        tableRecords.map((record) => ({
            table,
            id: record.id,
            updatedAt: record.updatedAt,
            record,
            isPending: true,
        })),
    );
}
