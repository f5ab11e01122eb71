/**
 * A sync run is a series of rounds. A round uploads one batch, downloads every page, and then
 * commits the pending flags, the received rows and the cursor in one transaction.
 */
import { getRowKey } from '../localChanges';
import { requireCredentials, requireSyncState, resetSyncState } from './connectionStorage';
import { mergeReceivedRows } from './merge';
import { deriveEncryptionKey } from './syncCode';
import { SyncError } from './SyncError';
import { createUpload, transferRows } from './transfer';

const MAX_UPLOAD_ROW_COUNT = 500;

/** Returns the row of `upload` that the `field` of a 422 names, such as `changes.3.data`. */
function findRejectedRow(upload, field) {
    const match = /^(changes|tombstones)\.(\d+)/.exec(field ?? '');
    return match && upload[match[1]][match[2]];
}

async function readBatch(queries, { connectionId, rowLimit, heldKeys }) {
    const syncState = await requireSyncState(queries, connectionId);
    const rows = await queries.listPendingRows(rowLimit + heldKeys.size);
    const pendingRows = rows.filter((row) => !heldKeys.has(getRowKey(row))).slice(0, rowLimit);
    return { syncState, pendingRows };
}

async function writeRound(queries, connectionId, upload, download) {
    const syncState = await requireSyncState(queries, connectionId);
    await queries.clearPendingFlags(upload.settledRows);
    await queries.writeSyncState({
        connectionId,
        cursor: download.cursor,
        skippedRowCount: syncState.skippedRowCount + download.skippedRowCount,
    });
    return mergeReceivedRows(queries, download.rows);
}

/** Adjusts `run` so that the next round avoids `error`, or else rethrows it. */
async function recoverFromError(error, upload, run, database) {
    const rowCount = upload.changes.length + upload.tombstones.length;
    const rejectedRow = error.code === 'invalid_request' && findRejectedRow(upload, error.field);
    if (rejectedRow) {
        run.heldKeys.add(getRowKey(rejectedRow));
    } else if (error.code === 'payload_too_large' && rowCount > 1) {
        run.rowLimit = Math.ceil(rowCount / 2);
    } else if (error.code === 'cursor_ahead') {
        await database.runTransaction(async (queries) => {
            await requireSyncState(queries, run.connectionId);
            await resetSyncState(queries, run.connectionId);
        });
    } else {
        throw error;
    }
}

/**
 * Syncs until nothing is pending but the rows that the server refused, which the next run retries.
 *
 * @param {object} services
 * @param {{commitRows: Function, isCancelled: () => boolean}} callbacks `commitRows(writeRows)`
 *     runs a transaction and publishes its rows.
 * @returns {Promise<{heldRowCount: number, skippedRowCount: number}>}
 * @throws {SyncError}
 */
export async function runSync(services, { commitRows, isCancelled }) {
    const { database, getRandomBytes, secureStore, syncClient } = services;
    const { connectionId, syncCode, syncKey } = await database.runTransaction((queries) =>
        requireCredentials(queries, secureStore),
    );
    const encryptionKey = deriveEncryptionKey(syncCode);
    const run = { connectionId, rowLimit: MAX_UPLOAD_ROW_COUNT, heldKeys: new Set() };

    function sendRequest(body) {
        if (isCancelled()) {
            throw new SyncError('cancelled', 'Sync was turned off during the run');
        }
        return syncClient.exchangeRows(syncKey, body);
    }

    let isDownloaded = false;
    while (true) {
        const { syncState, pendingRows } = await database.runTransaction((queries) =>
            readBatch(queries, run),
        );
        if (isDownloaded && pendingRows.length === 0) {
            return { heldRowCount: run.heldKeys.size, skippedRowCount: syncState.skippedRowCount };
        }
        const upload = await createUpload(pendingRows, encryptionKey, getRandomBytes);
        try {
            const download = await transferRows(
                sendRequest,
                upload,
                syncState.cursor,
                encryptionKey,
            );
            await commitRows((queries) => writeRound(queries, connectionId, upload, download));
            isDownloaded = true;
        } catch (error) {
            await recoverFromError(error, upload, run, database);
            isDownloaded = false;
        }
    }
}
