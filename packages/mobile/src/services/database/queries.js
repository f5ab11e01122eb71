import { RECORD_SCHEMAS } from '../../records/schemas';

/**
 * The stored version of one record. `record` is null for a tombstone, whose `updatedAt` is the time
 * of deletion, and undefined when the stored JSON is unreadable.
 *
 * @typedef {{table: string, id: string, updatedAt: number, record: ?object, isPending: boolean}} Row
 */

const SELECT_ROWS = 'SELECT table_name, records.id, updated_at, data, is_pending FROM';

function parseRecord(table, data) {
    try {
        return RECORD_SCHEMAS[table].parse(JSON.parse(data));
    } catch {
        return undefined;
    }
}

function toRow({ table_name: table, id, updated_at: updatedAt, data, is_pending: isPending }) {
    const record = data === null ? null : parseRecord(table, data);
    return { table, id, updatedAt, record, isPending: isPending === 1 };
}

/**
 * The queries that a transaction can run. A list of rows is bound as one JSON parameter, so that a
 * batch of any size costs one statement.
 */
export function createQueries(connection) {
    async function selectRows(source, ...parameters) {
        return (await connection.getAllAsync(`${SELECT_ROWS} ${source}`, parameters)).map(toRow);
    }

    return {
        /** Returns every row that is not a tombstone. */
        listRecordRows: () => selectRows('records WHERE data IS NOT NULL'),

        /** Returns the stored rows among `keys`, a list of `{table, id}`. */
        listRowsByKey: (keys) =>
            selectRows(
                `json_each(?) AS key CROSS JOIN records
                 ON table_name = key.value ->> 0 AND records.id = key.value ->> 1`,
                JSON.stringify(keys.map(({ table, id }) => [table, id])),
            ),

        /** Returns the records of `table` whose `field` is one of `values`. */
        listRowsByField: (table, field, values) =>
            selectRows(
                `records WHERE table_name = ? AND json_valid(data)
                 AND data ->> ? IN (SELECT value FROM json_each(?))`,
                table,
                field,
                JSON.stringify(values),
            ),

        /** Returns up to `limit` pending rows, oldest first, so that an edit's rows are adjacent. */
        listPendingRows: (limit) =>
            selectRows('records WHERE is_pending = 1 ORDER BY updated_at LIMIT ?', limit),

        /** Inserts or replaces `rows`. */
        writeRows: (rows) =>
            connection.runAsync(
                `INSERT OR REPLACE INTO records (table_name, id, updated_at, data, is_pending)
                 SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
                 FROM json_each(?)`,
                [
                    JSON.stringify(
                        rows.map(({ table, id, updatedAt, record, isPending }) => [
                            table,
                            id,
                            updatedAt,
                            record && JSON.stringify(record),
                            Number(isPending),
                        ]),
                    ),
                ],
            ),

        markAllRowsPending: () => connection.execAsync('UPDATE records SET is_pending = 1'),

        /** Clears the pending flag of each of `rows` that is still the stored version. */
        clearPendingFlags: (rows) =>
            connection.runAsync(
                `UPDATE records SET is_pending = 0 WHERE (table_name, id, updated_at) IN
                 (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))`,
                [JSON.stringify(rows.map(({ table, id, updatedAt }) => [table, id, updatedAt]))],
            ),

        /** Returns the value last given to `writeSyncState`, or null. */
        async readSyncState() {
            const row = await connection.getFirstAsync(
                "SELECT value FROM sync_state WHERE name = 'connection'",
            );
            return row && JSON.parse(row.value);
        },

        writeSyncState: (syncState) =>
            connection.runAsync("INSERT OR REPLACE INTO sync_state VALUES ('connection', ?)", [
                JSON.stringify(syncState),
            ]),

        deleteSyncState: () => connection.execAsync('DELETE FROM sync_state'),

        deleteTombstones: () => connection.execAsync('DELETE FROM records WHERE data IS NULL'),

        /** Removes all records, tombstones and sync state. */
        deleteAllRows: () => connection.execAsync('DELETE FROM records; DELETE FROM sync_state;'),
    };
}
