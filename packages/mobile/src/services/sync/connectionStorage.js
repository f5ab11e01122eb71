/**
 * A connection has two halves with one `connectionId`: credentials in the secure store, and the
 * sync state in the database. The database decides whether this phone is connected, because the iOS
 * keychain outlives a reinstall. Each function takes the `queries` of a transaction, which also
 * orders the secure store's reads and writes.
 *
 * @typedef {{connectionId: string, syncCode: string, syncKey: string}} Credentials
 * @typedef {{connectionId: string, cursor: number, skippedRowCount: number, clockOffsetMs?: number}} SyncState
 *
 * A history is the succession of cloud copies that one set of phones has shared. Its id tells a
 * joining phone whether its tombstones concern the group's records.
 *
 * @typedef {{historyId: ?string, hasLeft: boolean}} History
 */
import { deriveHistoryId } from './syncCode';
import { SyncError } from './SyncError';

const CREDENTIALS_KEY = 'paytide.syncCredentials';

/** @returns {Promise<?Credentials>} Null unless the secure store has those of the sync state. */
export async function readCredentials(queries, secureStore) {
    const syncState = await queries.readSyncState();
    const credentials = syncState && JSON.parse(await secureStore.getItem(CREDENTIALS_KEY));
    return credentials && credentials.connectionId === syncState.connectionId ? credentials : null;
}

/** Returns the credentials. A database that was moved to another device has none. */
export async function requireCredentials(queries, secureStore) {
    const credentials = await readCredentials(queries, secureStore);
    if (!credentials) {
        throw new SyncError(
            'unauthorized',
            'The secure store has no credentials for this database',
        );
    }
    return credentials;
}

/** @returns {Promise<SyncState>} @throws {SyncError} cancelled, once `connectionId` has ended. */
export async function requireSyncState(queries, connectionId) {
    const syncState = await queries.readSyncState();
    if (syncState?.connectionId !== connectionId) {
        throw new SyncError('cancelled', `Connection ${connectionId} has ended`);
    }
    return syncState;
}

/** Makes the next sync download from the beginning, and then upload every row that differs. */
export async function resetSyncState(queries, syncState) {
    await queries.markAllRowsPending();
    await queries.deleteStagedEntries();
    await queries.writeSyncState({ ...syncState, cursor: 0, skippedRowCount: 0 });
}

/** Call this last in a transaction, as only the database can roll back. */
export async function writeCredentials(secureStore, credentials) {
    await secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

/** Stores the connection to a new, empty cloud copy. */
export async function writeConnection(queries, secureStore, credentials) {
    await resetSyncState(queries, { connectionId: credentials.connectionId });
    await writeCredentials(secureStore, credentials);
}

/**
 * Returns the id of this phone's history, or null if it has none. Version 1 stored no history, so
 * there it is that of the `credentials`' cloud copy.
 */
export async function readHistoryId(queries, credentials) {
    const history = await queries.readHistory();
    return history?.historyId ?? (credentials ? deriveHistoryId(credentials.syncCode) : null);
}

/** Deletes the credentials when the database has no sync state. */
export async function deleteUnusedCredentials(queries, secureStore) {
    if (!(await queries.readSyncState())) {
        await secureStore.deleteItem(CREDENTIALS_KEY);
    }
}
