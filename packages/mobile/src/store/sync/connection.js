/** Starting, pausing and ending this phone's membership of a sync group. */
import {
    deleteUnusedCredentials,
    readCredentials,
    requireCredentials,
    writeConnection,
} from '../../services/sync/connectionStorage';
import { deriveJoinToken, generateSyncCode } from '../../services/sync/syncCode';
import { SyncError } from '../../services/sync/SyncError';
import { updateSettings } from '../settingsSlice';
import { syncNow } from './engine';
import {
    connectionChanged,
    requestsCancelled,
    selectSyncGeneration,
    selectSyncStatus,
    syncStatusChanged,
} from './syncSlice';

/** Credentials that cannot be deleted now are never read again, and each start-up retries. */
function removeUnusedCredentials() {
    return (_dispatch, _getState, { database, secureStore }) =>
        database
            .runTransaction((queries) => deleteUnusedCredentials(queries, secureStore))
            .catch(() => {});
}

/** Reads whether this phone is connected, and removes credentials left by an earlier install. */
export function loadConnection() {
    return async (dispatch, _getState, { database, syncClient }) => {
        const isAvailable = syncClient !== null;
        dispatch(syncStatusChanged({ isAvailable }));
        await database.runTransaction(
            (queries) => queries.readSyncState(),
            (syncState) =>
                dispatch(syncStatusChanged({ isConnected: isAvailable && syncState !== null })),
        );
        await dispatch(removeUnusedCredentials());
    };
}

/**
 * Runs `writeChange(queries, previousCredentials)`, then asks the server to revoke the previous key.
 * That request is not awaited: if it fails, the other phones merely go on listing this one.
 */
function replaceConnection(writeChange, onCommit) {
    return async (_dispatch, _getState, { database, secureStore, syncClient }) => {
        const previousCredentials = await database.runTransaction(async (queries) => {
            const credentials = await readCredentials(queries, secureStore).catch(() => null);
            await writeChange(queries, credentials);
            return credentials;
        }, onCommit);
        if (previousCredentials) {
            syncClient?.deleteDevice(previousCredentials.syncKey).catch(() => {});
        }
    };
}

function connectSync(syncCode, registrationMode) {
    return async (dispatch, getState, { createId, device, secureStore, syncClient }) => {
        const generation = selectSyncGeneration(getState());
        const { syncKey } = await syncClient.registerDevice({
            deviceName: device.name,
            joinToken: deriveJoinToken(syncCode),
            registrationMode,
        });
        if (selectSyncGeneration(getState()) !== generation) {
            throw new SyncError('cancelled', 'The connection changed during registration');
        }
        const credentials = { connectionId: createId(), syncCode, syncKey };
        await dispatch(
            replaceConnection(
                async (queries, previousCredentials) => {
                    // A deletion made outside a group must not remove that group's records.
                    if (previousCredentials?.syncCode !== syncCode) {
                        await queries.deleteTombstones();
                    }
                    await writeConnection(queries, secureStore, credentials);
                },
                () => dispatch(connectionChanged(true)),
            ),
        );
        await dispatch(updateSettings({ syncEnabled: true, lastSyncAt: null }));
    };
}

/** Creates a group under a new code. The first upload continues in the background. */
export function createCloudCopy() {
    return async (dispatch, _getState, { getRandomBytes }) => {
        await dispatch(connectSync(await generateSyncCode(getRandomBytes), 'create'));
        dispatch(syncNow());
    };
}

/**
 * Joins the group of `syncCode`, keeping this phone's data, and resolves after the first sync.
 *
 * @throws {SyncError} 'unauthorized' when no group has the code, or the error of the first sync.
 */
export function joinCloudCopy(syncCode) {
    return async (dispatch, getState) => {
        await dispatch(connectSync(syncCode, 'join'));
        await dispatch(syncNow());
        const { errorCode } = selectSyncStatus(getState());
        if (errorCode) {
            throw new SyncError(errorCode, `The first sync failed with ${errorCode}`);
        }
    };
}

/** Pauses or resumes sync on a connected phone. */
export function setSyncEnabled(syncEnabled) {
    return async (dispatch) => {
        await dispatch(updateSettings({ syncEnabled }));
        dispatch(syncNow());
    };
}

/**
 * Forgets the code, the key and the cursor. It never waits on the network, and no response to an
 * earlier request is applied after it. When it rejects, the phone is still connected.
 *
 * @param {{writeRows?: Function, onCommit?: Function}} [options] `writeRows(queries)` shares the
 *     transaction, and `onCommit()` runs before the next one starts.
 */
export function disconnectSync({ writeRows, onCommit } = {}) {
    return async (dispatch) => {
        dispatch(requestsCancelled());
        await dispatch(
            replaceConnection(
                async (queries) => {
                    await queries.deleteSyncState();
                    await writeRows?.(queries);
                },
                () => {
                    dispatch(connectionChanged(false));
                    onCommit?.();
                },
            ),
        );
        // The secure store cannot roll back, so it changes only after the commit.
        await dispatch(removeUnusedCredentials());
        // Stale values have no effect without a connection, and the next connection resets them.
        await dispatch(updateSettings({ syncEnabled: false, lastSyncAt: null })).catch(() => {});
    };
}

function loadCredentials() {
    return (_dispatch, _getState, { database, secureStore }) =>
        database.runTransaction((queries) => requireCredentials(queries, secureStore));
}

/** Deletes the group from the server, then disconnects. Every phone keeps its data. */
export function deleteCloudCopy() {
    return async (dispatch, _getState, { syncClient }) => {
        const { syncKey } = await dispatch(loadCredentials());
        await syncClient.deleteGroup(syncKey);
        await dispatch(disconnectSync());
    };
}

export function readSyncCode() {
    return async (dispatch) => (await dispatch(loadCredentials())).syncCode;
}

/** Resolves to the group's devices, each `{name, lastSyncAt}`. */
export function listConnectedDevices() {
    return async (dispatch, _getState, { syncClient }) => {
        const { syncKey } = await dispatch(loadCredentials());
        return (await syncClient.listDevices(syncKey)).devices;
    };
}
