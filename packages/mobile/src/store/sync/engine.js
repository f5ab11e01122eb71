import { SyncError } from '../../services/sync/SyncError';
import { runSync } from '../../services/sync/syncRun';
import { commitRows } from '../commits';
import { updateSettings } from '../settingsSlice';
import { selectIsSyncOn, selectSyncGeneration, syncStatusChanged } from './syncSlice';

/** Each database's `{lastRun, waitingRun}`. Promises do not belong in the Redux state. */
const queuesByDatabase = new WeakMap();

function executeRun() {
    return async (dispatch, getState, services) => {
        if (!selectIsSyncOn(getState())) {
            return;
        }
        const generation = selectSyncGeneration(getState());
        const isStale = () => selectSyncGeneration(getState()) !== generation;

        function reportStatus(status) {
            if (!isStale()) {
                dispatch(syncStatusChanged(status));
            }
        }

        reportStatus({ isSyncing: true });
        try {
            const rowCounts = await runSync(services, {
                commitRows: (writeRows) => dispatch(commitRows('remote', writeRows)),
                isCancelled: () => isStale() || !selectIsSyncOn(getState()),
            });
            if (!isStale()) {
                await dispatch(updateSettings({ lastSyncAt: services.clock.now() }));
            }
            reportStatus({ isSyncing: false, errorCode: null, ...rowCounts });
        } catch (error) {
            const errorCode = error instanceof SyncError ? error.code : 'storage_error';
            reportStatus({
                isSyncing: false,
                errorCode: errorCode === 'cancelled' ? null : errorCode,
            });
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
        (await database.runTransaction((queries) => queries.listPendingRows(1))).length > 0;
}
