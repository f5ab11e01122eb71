import { DatabaseVersionError, migrateDatabase } from './migrations';
import { createQueries } from './queries';
import { createSyncQueries } from './syncQueries';

export const DATABASE_NAME = 'paytide.db';

/** SQLite failed, as on a full disk. Its messages name no bound value, so they hold no user data. */
export class StorageError extends Error {
    constructor(cause) {
        super(cause.message, { cause });
        this.name = 'StorageError';
    }
}

function throwStorageError(error) {
    throw error instanceof DatabaseVersionError ? error : new StorageError(error);
}

/** Returns the statement methods of `connection`, which reject with a StorageError. */
function wrapStatements(connection) {
    return Object.fromEntries(
        ['execAsync', 'getAllAsync', 'getFirstAsync', 'runAsync'].map((method) => [
            method,
            (...parameters) => connection[method](...parameters).catch(throwStorageError),
        ]),
    );
}

/**
 * The on-device store. `openConnection` resolves to an expo-sqlite database. The connection opens
 * on first use, and a failed attempt is repeated by the next transaction.
 */
export function createDatabase(openConnection) {
    let connection = null;
    let isMigrated = false;
    let queue = Promise.resolve();

    async function getConnection() {
        // A retry reuses the connection. expo-sqlite shares one native handle between the objects
        // for a file, and releasing an abandoned object can close that handle.
        connection ??= await openConnection();
        if (!isMigrated) {
            // secure_delete overwrites deleted content, so that erased data leaves the file.
            await connection.execAsync('PRAGMA secure_delete = ON');
            await migrateDatabase(connection);
            isMigrated = true;
        }
        return connection;
    }

    async function executeTransaction(task, onCommit) {
        const activeConnection = await getConnection().catch(throwStorageError);
        const statements = wrapStatements(activeConnection);
        let result;
        await activeConnection.withTransactionAsync(async () => {
            result = await task({ ...createQueries(statements), ...createSyncQueries(statements) });
        });
        onCommit?.(result);
        return result;
    }

    return {
        /**
         * Runs `task(queries)` in a transaction and resolves to its result. Transactions are queued,
         * because a connection cannot overlap them. `onCommit(result)` runs before the next starts.
         */
        runTransaction(task, onCommit) {
            const execution = queue.then(() => executeTransaction(task, onCommit));
            // The caller receives the failure through `execution`; the queue continues.
            queue = execution.catch(() => {});
            return execution;
        },
    };
}
