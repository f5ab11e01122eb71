/** Applies received rows to the database. */
import { getRowKey } from '../localChanges';
import { mapChunks } from './mapChunks';
import { listRevivedRows } from './seriesRevival';

/** Rows per SQL statement, which bounds the time spent parsing or serializing in one turn. */
const CHUNK_SIZE = 500;

/** The server's order: by timestamp, and at equal timestamps a tombstone outranks a change. */
function isNewerVersion(row, otherRow) {
    return row.updatedAt === otherRow.updatedAt
        ? row.record === null && otherRow.record !== null
        : row.updatedAt > otherRow.updatedAt;
}

function shouldReplace(storedRow, receivedRow) {
    const isReadable = storedRow?.record !== undefined;
    return !(isReadable && storedRow.isPending && isNewerVersion(storedRow, receivedRow));
}

function hasSameRecord(row, otherRow) {
    return JSON.stringify(row.record) === JSON.stringify(otherRow?.record);
}

/**
 * Writes the received rows, except those whose stored row is pending and newer.
 *
 * @returns {Promise<import('../database/queries').Row[]>} The rows whose record changed.
 */
export async function mergeReceivedRows(queries, receivedRows) {
    const storedRows = await mapChunks(receivedRows, CHUNK_SIZE, queries.listRowsByKey);
    const storedRowsByKey = new Map(storedRows.map((row) => [getRowKey(row), row]));
    const getStoredRow = (row) => storedRowsByKey.get(getRowKey(row));
    const isChanged = (row) => !hasSameRecord(row, getStoredRow(row));

    const acceptedRows = receivedRows.filter((row) => shouldReplace(getStoredRow(row), row));
    const revivedRows = await listRevivedRows(
        queries,
        acceptedRows.filter(isChanged),
        getStoredRow,
    );
    const rowsByKey = new Map(
        [...acceptedRows, ...revivedRows].map((row) => [getRowKey(row), row]),
    );
    return mapChunks([...rowsByKey.values()], CHUNK_SIZE, async (chunk) => {
        await queries.writeRows(chunk);
        return chunk.filter(isChanged);
    });
}
