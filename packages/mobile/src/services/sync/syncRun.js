/**
 * A sync run downloads every page, merges them in one transaction, and then uploads what differs.
 * A row stops being pending when the server returns it, so an upload needs no acknowledgement step.
 */
import { readRows } from '../localChanges';
import { applyDownload, countSkippedEntries, findHistoryId } from './applyDownload';
import { indexByKey } from './conflicts/references';
import { getRowKey } from './conflicts/rows';
import { requireCredentials, requireSyncState, resetSyncState } from './connectionStorage';
import { createRequestSession } from './requestSession';
import { SyncError } from './SyncError';
import {
    listEditKeys,
    listIndependentTombstones,
    MAX_UPLOAD_ROW_COUNT,
    selectBatch,
} from './uploadBatches';
import { canUpload } from './wireFormat';

/** A smaller change of the clock offset is network latency, and not worth a write. */
const CLOCK_TOLERANCE_MS = 2000;

function rejectRow(run, pendingKeys, row) {
    listEditKeys(pendingKeys, row).forEach((key) => run.rejectedRowKeys.add(getRowKey(key)));
}

/** Returns the rows of the next upload, marked as sent before the request can be lost. */
async function prepareUpload(queries, run) {
    const pendingKeys = (await queries.listPendingKeys()).filter(
        (key) => !run.rejectedRowKeys.has(getRowKey(key)),
    );
    const candidateKeys = run.quotaError ? listIndependentTombstones(pendingKeys) : pendingKeys;
    const rows = await readRows(queries, selectBatch(candidateKeys, run.rowLimit));
    const unreadableRows = rows.filter(({ record }) => record === undefined);
    const blockedRows = rows.filter((row) => !canUpload(row));
    if (unreadableRows.length > 0 || blockedRows.length > 0) {
        await queries.clearPendingFlags(unreadableRows);
        blockedRows.forEach((row) => rejectRow(run, pendingKeys, row));
        return prepareUpload(queries, run);
    }
    await queries.markRowsSent(rows);
    return rows;
}

/** Stores the cursor of `page`. Its entries are staged, or applied if it is the last. */
async function writePage(queries, records, connectionId, page) {
    const syncState = await requireSyncState(queries, connectionId);
    const { clockOffsetMs = 0 } = syncState;
    const hasClockMoved =
        Math.abs((page.clockOffsetMs ?? clockOffsetMs) - clockOffsetMs) > CLOCK_TOLERANCE_MS;
    if (page.entries.length > 0 || page.cursor !== syncState.cursor || hasClockMoved) {
        await queries.writeSyncState({
            connectionId,
            cursor: page.cursor,
            skippedRowCount: syncState.skippedRowCount + countSkippedEntries(page.entries),
            clockOffsetMs: hasClockMoved ? page.clockOffsetMs : clockOffsetMs,
        });
    }
    const historyId = findHistoryId(page.entries);
    if (historyId) {
        await queries.writeHistory({ historyId, hasLeft: false });
    }
    if (page.hasMore) {
        await queries.stageEntries(page.entries);
        return { rows: [], reviewItems: [] };
    }
    const entries = indexByKey([...(await queries.listStagedEntries()), ...page.entries]);
    await queries.deleteStagedEntries();
    return applyDownload(queries, [...entries.values()], records);
}

/** Adjusts `run` so that its next request avoids `error`, or else rethrows it. */
async function recoverFromError(queries, error, rows, run) {
    if (error.refusedRow) {
        rejectRow(run, await queries.listPendingKeys(), error.refusedRow);
        run.session.reportProgress();
    } else if (error.code === 'payload_too_large' && rows.length > 1) {
        run.rowLimit = Math.ceil(rows.length / 2);
        run.session.reportProgress();
    } else if (error.code === 'quota_exceeded' && !run.quotaError) {
        run.quotaError = error;
    } else if (error.code === 'cursor_ahead') {
        await resetSyncState(queries, await requireSyncState(queries, run.connectionId));
        run.isDownloaded = false;
    } else {
        throw error;
    }
}

/**
 * Syncs until nothing is pending but the rows that the server refused, which the next run retries.
 *
 * @param {object} services
 * @param {{commitDownload: Function, isCancelled: () => boolean}} callbacks
 *     `commitDownload(write)` runs `write(queries, records)` in a transaction and publishes the
 *     result.
 * @returns {Promise<{rejectedRowCount: number, skippedRowCount: number, clockOffsetMs: number}>}
 * @throws {SyncError}
 */
export async function runSync(services, { commitDownload, isCancelled }) {
    const { database, secureStore } = services;
    const credentials = await database.runTransaction((queries) =>
        requireCredentials(queries, secureStore),
    );
    const { connectionId } = credentials;
    const run = {
        connectionId,
        session: createRequestSession(services, credentials, { isCancelled }),
        isDownloaded: false,
        rowLimit: MAX_UPLOAD_ROW_COUNT,
        rejectedRowKeys: new Set(),
        /** While it is set, only tombstones go up. */
        quotaError: null,
        hasFreedSpace: false,
    };

    while (true) {
        const { syncState, history, rows } = await database.runTransaction(async (queries) => ({
            syncState: await requireSyncState(queries, connectionId),
            history: await queries.readHistory(),
            rows: run.isDownloaded ? await prepareUpload(queries, run) : [],
        }));
        if (run.isDownloaded && rows.length === 0) {
            if (!run.quotaError) {
                const { skippedRowCount, clockOffsetMs = 0 } = syncState;
                return {
                    rejectedRowCount: run.rejectedRowKeys.size,
                    skippedRowCount,
                    clockOffsetMs,
                };
            }
            if (!run.hasFreedSpace) {
                throw run.quotaError;
            }
            Object.assign(run, { quotaError: null, hasFreedSpace: false });
            continue;
        }
        try {
            const page = await run.session.exchangeRows(syncState.cursor, rows, history?.historyId);
            await commitDownload((queries, records) =>
                writePage(queries, records, connectionId, page),
            );
            run.isDownloaded = !page.hasMore;
            run.hasFreedSpace ||= run.quotaError !== null && rows.length > 0;
        } catch (error) {
            if (!(error instanceof SyncError)) {
                throw error;
            }
            await database.runTransaction((queries) => recoverFromError(queries, error, rows, run));
        }
    }
}
