import { StorageError } from '../../services/database/database';
import { SyncError } from '../../services/sync/SyncError';
import { runSync } from '../../services/sync/syncRun';
import { publishCommit } from '../commits';
import { logError } from '../errorLog';
import { selectStoredRecords } from '../selectors';
import { updateSettings } from '../settingsSlice';
import { runFinished, selectIsSyncOn, selectSyncGeneration, syncStatusChanged } from './syncSlice';

/** Each database's `{lastRun, waitingRun}`. Promises do not belong in the Redux state. */
const queuesByDatabase = new WeakMap();

function getErrorCode(error) {
    if (error instanceof SyncError) {
        return error.code;
    }
    return error instanceof StorageError ? 'storage_error' : 'unexpected_error';
}

/** Runs `writeDownload(queries, records)` in a transaction, and publishes what it resolves to. */
function commitDownload(writeDownload) {
    return (dispatch, getState, { database }) =>
        database.runTransaction(
            (queries) => writeDownload(queries, selectStoredRecords(getState())),
            (result) => dispatch(publishCommit('remote', result)),
        );
}

function executeRun() {
    return async (dispatch, getState, services) => {
        if (!selectIsSyncOn(getState())) {
            return;
        }
        const generation = selectSyncGeneration(getState());
        const isStale = () => selectSyncGeneration(getState()) !== generation;

        function reportOutcome(outcome) {
            if (!isStale()) {
                dispatch(runFinished(outcome));
            }
        }

        dispatch(syncStatusChanged({ isSyncing: true }));
        try {
            const result = await runSync(services, {
                commitDownload: (writeDownload) => dispatch(commitDownload(writeDownload)),
                isCancelled: () => isStale() || !selectIsSyncOn(getState()),
            });
            if (!isStale()) {
                await dispatch(updateSettings({ lastSyncAt: services.clock.now() }));
            }
            reportOutcome({ errorCode: null, ...result });
        } catch (error) {
            const errorCode = getErrorCode(error);
            if (errorCode === 'cancelled') {
                reportOutcome({ errorCode: null });
            } else {
                dispatch(logError('sync', error));
                reportOutcome({ errorCode });
            }
        }
    };
}

/**
 * Syncs, if sync is on, and resolves once the outcome is in the sync status. It never rejects. Runs
 * do not overlap: all the calls made during one share a single run after it.
 */
export function syncNow() {
    return (dispatch, _getState, { database }) => {
        const queue = queuesByDatabase.get(database) ?? { lastRun: Promise.resolve() };
        queuesByDatabase.set(database, queue);
        queue.waitingRun ??= queue.lastRun.then(() => {
            queue.waitingRun = null;
            return dispatch(executeRun());
        });
        queue.lastRun = queue.waitingRun;
        return queue.lastRun;
    };
}

/** Clears the count of received rows that could not be read. */
export function dismissSkippedRows() {
    return (dispatch, _getState, { database }) =>
        database.runTransaction(
            async (queries) => {
                const syncState = await queries.readSyncState();
                if (syncState) {
                    await queries.writeSyncState({ ...syncState, skippedRowCount: 0 });
                }
            },
            () => dispatch(syncStatusChanged({ skippedRowCount: 0 })),
        );
}

/** Resolves to whether this phone has a change that the server lacks. */
export function hasPendingChanges() {
    return async (_dispatch, _getState, { database }) =>
        (await database.runTransaction((queries) => queries.listPendingKeys())).length > 0;
}
