/** Starting, pausing and ending this phone's membership of a sync group. */
import {
    deleteUnusedCredentials,
    readCredentials,
    readHistoryId,
    requireCredentials,
    writeConnection,
} from '../../services/sync/connectionStorage';
import { downloadCloudCopy, writeJoin } from '../../services/sync/join';
import { deriveJoinToken, generateSyncCode } from '../../services/sync/syncCode';
import { SyncError } from '../../services/sync/SyncError';
import { publishCommit } from '../commits';
import { logError } from '../errorLog';
import { selectStoredRecords } from '../selectors';
import { updateSettings } from '../settingsSlice';
import { syncNow } from './engine';
import {
    connectionChanged,
    requestsCancelled,
    selectSyncGeneration,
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

/** The request is not awaited: if it fails, the other phones merely go on listing this one. */
function revokeKey({ syncKey }) {
    return (_dispatch, _getState, { syncClient }) => {
        syncClient?.deleteDevice(syncKey).catch(() => {});
    };
}

/** Runs `writeChange(queries, previousCredentials)`, then revokes the previous key. */
function replaceConnection(writeChange, onCommit) {
    return async (dispatch, _getState, { database, secureStore }) => {
        const { previousCredentials } = await database.runTransaction(
            async (queries) => {
                const credentials = await readCredentials(queries, secureStore).catch(() => null);
                const result = await writeChange(queries, credentials);
                return { previousCredentials: credentials, result };
            },
            ({ result }) => onCommit(result),
        );
        if (previousCredentials) {
            dispatch(revokeKey(previousCredentials));
        }
    };
}

/**
 * Registers this phone, and runs `storeConnection(credentials, isCancelled)`. When that fails the
 * new key is revoked, and the phone is as it was.
 */
function connectSync(syncCode, registrationMode, storeConnection) {
    return async (dispatch, getState, { createId, device, syncClient }) => {
        const generation = selectSyncGeneration(getState());
        const isCancelled = () => selectSyncGeneration(getState()) !== generation;
        let credentials;
        try {
            const { syncKey } = await syncClient.registerDevice({
                deviceName: device.name,
                joinToken: deriveJoinToken(syncCode),
                registrationMode,
            });
            credentials = { connectionId: createId(), syncCode, syncKey };
            await storeConnection(credentials, isCancelled);
        } catch (error) {
            if (credentials) {
                dispatch(revokeKey(credentials));
            }
            dispatch(logError(registrationMode, error));
            throw error;
        }
        // The connection is stored, so a failure from here on must not read as a failed join.
        await dispatch(updateSettings({ syncEnabled: true, lastSyncAt: null })).catch((error) =>
            dispatch(logError('settings', error)),
        );
    };
}

function checkNotCancelled(isCancelled) {
    if (isCancelled()) {
        throw new SyncError('cancelled', 'The connection changed during registration');
    }
}

/**
 * Creates a group under a new code. It continues this phone's history, with all its tombstones.
 * The first upload continues in the background.
 */
export function createCloudCopy() {
    return async (dispatch, _getState, { getRandomBytes, secureStore }) => {
        const syncCode = await generateSyncCode(getRandomBytes);
        const storeConnection = (credentials, isCancelled) =>
            dispatch(
                replaceConnection(
                    async (queries, previousCredentials) => {
                        checkNotCancelled(isCancelled);
                        const historyId = await readHistoryId(
                            queries,
                            previousCredentials ?? credentials,
                        );
                        await queries.writeHistory({ historyId, hasLeft: false });
                        await writeConnection(queries, secureStore, credentials);
                    },
                    () => dispatch(connectionChanged(true)),
                ),
            );
        await dispatch(connectSync(syncCode, 'create', storeConnection));
        dispatch(syncNow());
    };
}

/**
 * Joins the group of `syncCode`, keeping this phone's data. It resolves once the cloud copy is
 * merged and the first upload has been tried. When it rejects, nothing has changed.
 *
 * @throws {SyncError} 'unauthorized' when no group has the code, or the error of the download.
 */
export function joinCloudCopy(syncCode) {
    return async (dispatch, getState, services) => {
        async function storeConnection(credentials, isCancelled) {
            const download = await downloadCloudCopy(services, credentials, isCancelled);
            await dispatch(
                replaceConnection(
                    (queries, previousCredentials) => {
                        checkNotCancelled(isCancelled);
                        const records = selectStoredRecords(getState());
                        const join = { credentials, previousCredentials, download, records };
                        return writeJoin(queries, services.secureStore, join);
                    },
                    (result) => {
                        dispatch(connectionChanged(true));
                        dispatch(publishCommit('remote', result));
                    },
                ),
            );
        }
        await dispatch(connectSync(syncCode, 'join', storeConnection));
        await dispatch(syncNow());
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
 * @param {{hasLeft?: boolean, writeRows?: Function, onCommit?: Function}} [options] With
 *     `hasLeft`, later deletions are outside the group's history. `writeRows(queries)` shares the
 *     transaction, and `onCommit()` runs before the next one starts.
 */
export function disconnectSync({ hasLeft = true, writeRows, onCommit } = {}) {
    return async (dispatch) => {
        dispatch(requestsCancelled());
        await dispatch(
            replaceConnection(
                async (queries, credentials) => {
                    const historyId = await readHistoryId(queries, credentials);
                    await queries.writeHistory({ historyId, hasLeft });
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
        await dispatch(disconnectSync({ hasLeft: false }));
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
