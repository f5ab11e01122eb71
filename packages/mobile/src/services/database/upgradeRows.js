/** The migration step for a new schema version. It uses only the columns of the first migration. */
import { createEmptyRecords, RECORD_SCHEMAS } from '../../records/schemas';
import { endMissedSplits, upgradeRecord } from '../../records/upgrade';

function parseUpgradedRecord(table, data) {
    try {
        return RECORD_SCHEMAS[table].parse(upgradeRecord(table, JSON.parse(data)));
    } catch {
        return undefined;
    }
}

/** Runs `UPDATE records SET assignments` for `rows`, each `[table, id, ...values]`. */
function updateRows(connection, assignments, rows) {
    return connection.runAsync(
        `UPDATE records SET ${assignments} FROM json_each(?) AS change
         WHERE table_name = change.value ->> 0 AND records.id = change.value ->> 1`,
        [JSON.stringify(rows)],
    );
}

/**
 * Rewrites each readable record in the current version, and leaves an unreadable row as it is. Only
 * a series that missed a split gets a new timestamp and becomes pending.
 */
export async function upgradeRows(connection) {
    const storedRows = await connection.getAllAsync(
        'SELECT table_name, id, data FROM records WHERE data IS NOT NULL',
    );
    const records = createEmptyRecords();
    const upgradedRows = [];
    for (const { table_name: table, id, data } of storedRows) {
        const record = parseUpgradedRecord(table, data);
        if (record) {
            records[table].push(record);
            upgradedRows.push([table, id, JSON.stringify(record)]);
        }
    }
    await updateRows(connection, 'data = value ->> 2', upgradedRows);

    const endedRows = Object.entries(endMissedSplits(records)).flatMap(([table, endedSeries]) =>
        endedSeries.map((series) => [table, series.id, JSON.stringify(series), series.updatedAt]),
    );
    await updateRows(
        connection,
        'data = value ->> 2, updated_at = value ->> 3, is_pending = 1',
        endedRows,
    );
}
