import { migrateDatabase } from './migrations';
import { createQueries } from './queries';

export const DATABASE_NAME = 'paytide.db';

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
        const activeConnection = await getConnection();
        let result;
        await activeConnection.withTransactionAsync(async () => {
            result = await task(createQueries(activeConnection));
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
