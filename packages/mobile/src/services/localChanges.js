import { RECORD_SCHEMAS } from '../records/schemas';
import { indexByKey } from './sync/conflicts/references';
import {
    BULK_EDIT_NUMBER,
    createAbsentRow,
    createRestoredRow,
    editRow,
    getRowKey,
    getVersion,
} from './sync/conflicts/rows';
import { reviseVersion, startGeneration } from './sync/conflicts/versions';

/** Returns the stored row of each of `keys`, in their order. An unknown id gives an absent row. */
export async function readRows(queries, keys) {
    const rowsByKey = indexByKey(await queries.listRowsByKey(keys));
    return keys.map((key) => rowsByKey.get(getRowKey(key)) ?? createAbsentRow(key));
}

/** Returns the number of an edit of `rows`. Pending edits that share a row become one. */
async function assignEditNumber(queries, rows) {
    const editNumbers = new Set(rows.map(({ editNumber }) => editNumber));
    editNumbers.delete(BULK_EDIT_NUMBER);
    if (editNumbers.size === 0) {
        return (await queries.getLastEditNumber()) + 1;
    }
    const [firstNumber, ...laterNumbers] = [...editNumbers].sort((left, right) => left - right);
    if (laterNumbers.length > 0) {
        await queries.combineEdits(laterNumbers, firstNumber);
    }
    return firstNumber;
}

/**
 * Validates a change set and writes it as pending rows, leaving out records that it does not change.
 * With `startsGeneration`, every upsert starts a new generation, changed or not.
 *
 * @param {?number} now The phone's time, to which the offset of the server's clock is added. With
 *     null, each change is stamped just above the value that it replaces.
 * @returns {Promise<import('./sync/conflicts/rows').Row[]>} The written rows.
 */
export async function writeLocalChanges(queries, { upserts, deletions, startsGeneration }, now) {
    const changes = [
        ...deletions.map(({ table, id }) => ({ table, id, record: null })),
        ...upserts.map(({ table, record }) => ({
            table,
            id: record.id,
            record: RECORD_SCHEMAS[table].parse({ ...record, updatedAt: 0 }),
        })),
    ];
    const clockOffsetMs = (await queries.readSyncState())?.clockOffsetMs ?? 0;
    const timestamp = now === null ? 1 : Math.max(1, now + clockOffsetMs);
    const revisions = (await readRows(queries, changes)).flatMap((row, index) => {
        const { table, record } = changes[index];
        const storedVersion = getVersion(row);
        const revise = startsGeneration && record ? startGeneration : reviseVersion;
        const version = revise(table, storedVersion, record, timestamp);
        return version === storedVersion ? [] : [{ row, version }];
    });

    const editNumber = await assignEditNumber(
        queries,
        revisions.map(({ row }) => row),
    );
    const isOutsideHistory = (await queries.readHistory())?.hasLeft ?? false;
    const rows = revisions.map(({ row, version }) =>
        editRow(row, version, { editNumber, isOutsideHistory }),
    );
    await queries.writeRows(rows);
    return rows;
}

/** Converts `records`, one array per table, to pending rows that keep each record's `updatedAt`. */
export function toPendingRows(records) {
    return Object.entries(records).flatMap(([table, tableRecords]) =>
        tableRecords.map((record) => createRestoredRow(table, record)),
    );
}
