import { RECORD_SCHEMAS } from '../../records/schemas';

/** @typedef {import('../sync/conflicts/rows').Row} Row */

const ROW_COLUMNS = `table_name, records.id, updated_at, data, is_pending, generation,
    group_timestamps, server_updated_at, edit_number, pending_state`;

function parseRecord(table, data) {
    try {
        return RECORD_SCHEMAS[table].parse(JSON.parse(data));
    } catch {
        return undefined;
    }
}

/** @returns {Row} */
function toRow(columns) {
    const { table_name: table, id, data, generation } = columns;
    return {
        table,
        id,
        generation,
        record: data === null ? null : parseRecord(table, data),
        updatedAt: columns.updated_at,
        groupTimestamps: JSON.parse(columns.group_timestamps),
        serverUpdatedAt: columns.server_updated_at,
        isPending: columns.is_pending === 1,
        editNumber: columns.edit_number,
        pendingState: JSON.parse(columns.pending_state),
    };
}

/** Returns the values of ROW_COLUMNS. SQLite's `->>` stores an object as its JSON. */
function toColumnValues(row) {
    return [
        row.table,
        row.id,
        row.updatedAt,
        row.record,
        Number(row.isPending),
        row.generation,
        row.groupTimestamps,
        row.serverUpdatedAt,
        row.editNumber,
        row.pendingState,
    ];
}

function serializeKeys(keys) {
    return JSON.stringify(keys.map(({ table, id }) => [table, id]));
}

/**
 * The queries on `records` that a transaction can run. A list of rows is bound as one JSON
 * parameter, so that a batch of any size costs one statement.
 */
export function createQueries(connection) {
    async function selectRows(source, ...parameters) {
        const sql = `SELECT ${ROW_COLUMNS} FROM ${source}`;
        return (await connection.getAllAsync(sql, parameters)).map(toRow);
    }

    function updateRows(assignments, keys, ...parameters) {
        return connection.runAsync(
            `UPDATE records SET ${assignments}
             WHERE (table_name, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
            [...parameters, serializeKeys(keys)],
        );
    }

    return {
        /** Returns the `{table, id, record}` of every row that is not a tombstone. */
        async listRecordRows() {
            const rows = await connection.getAllAsync(
                'SELECT table_name, id, data FROM records WHERE data IS NOT NULL',
            );
            return rows.map(({ table_name: table, id, data }) => ({
                table,
                id,
                record: parseRecord(table, data),
            }));
        },

        /** Returns the stored rows among `keys`, a list of `{table, id}`. */
        listRowsByKey: (keys) =>
            selectRows(
                `json_each(?) AS key CROSS JOIN records
                 ON table_name = key.value ->> 0 AND records.id = key.value ->> 1`,
                serializeKeys(keys),
            ),

        /** Returns the rows that this phone has edited since their last sync. */
        listEditedRows: () =>
            selectRows(
                "records WHERE is_pending = 1 AND pending_state -> 'baseVersion' IS NOT NULL",
            ),

        /** Returns `{table, id, editNumber, dataLength}` of each pending row; 0 for a tombstone. */
        listPendingKeys: () =>
            connection.getAllAsync(
                `SELECT table_name AS "table", id, edit_number AS editNumber,
                 coalesce(length(data), 0) AS dataLength FROM records WHERE is_pending = 1`,
            ),

        async getLastEditNumber() {
            const { editNumber } = await connection.getFirstAsync(
                'SELECT max(edit_number) AS editNumber FROM records WHERE is_pending = 1',
            );
            return editNumber ?? 0;
        },

        /** Moves the pending rows of the edits `editNumbers` to the edit `targetNumber`. */
        combineEdits: (editNumbers, targetNumber) =>
            connection.runAsync(
                `UPDATE records SET edit_number = ?
                 WHERE is_pending = 1 AND edit_number IN (SELECT value FROM json_each(?))`,
                [targetNumber, JSON.stringify(editNumbers)],
            ),

        /** Inserts or replaces `rows`. */
        writeRows: (rows) =>
            connection.runAsync(
                `INSERT OR REPLACE INTO records (table_name, id, updated_at, data, is_pending,
                     generation, group_timestamps, server_updated_at, edit_number, pending_state)
                 SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
                     value ->> 5, value ->> 6, value ->> 7, value ->> 8, value ->> 9
                 FROM json_each(?)`,
                [JSON.stringify(rows.map(toColumnValues))],
            ),

        markRowsSent: (keys) =>
            updateRows(
                'pending_state = json_patch(pending_state, ?)',
                keys,
                JSON.stringify({ isSent: true, isUnshared: null, isOutsideHistory: null }),
            ),

        clearPendingFlags: (keys) => updateRows('is_pending = 0', keys),

        /** Forgets what the server holds, so that every row is compared with it again. */
        markAllRowsPending: () =>
            connection.execAsync(
                `DELETE FROM records WHERE generation < 0;
                 UPDATE records SET is_pending = 1, edit_number = 0, server_updated_at = NULL;`,
            ),

        deleteTombstones: () => connection.execAsync('DELETE FROM records WHERE data IS NULL'),

        deleteTombstonesOutsideHistory: () =>
            connection.execAsync("DELETE FROM records WHERE pending_state ->> 'isOutsideHistory'"),

        /** Removes all records, tombstones, sync state and review items. */
        deleteAllRows: () =>
            connection.execAsync(
                `DELETE FROM records; DELETE FROM sync_state;
                 DELETE FROM staged_entries; DELETE FROM review_items;`,
            ),
    };
}
