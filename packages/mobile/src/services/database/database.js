import { migrateDatabase } from './migrations';
import { createQueries } from './queries';

export const DATABASE_NAME = 'paytide.db';

/**
 * The on-device store. `openConnection` resolves to an expo-sqlite database. The connection opens
 * on first use, and a failed attempt is repeated by the next transaction.
 */
export function createDatabase(openConnection) {
    let connection = null;
    let queue = Promise.resolve();

    async function getConnection() {
        if (connection === null) {
            const openedConnection = await openConnection();
            // secure_delete overwrites deleted content, so that erased data leaves the file.
            await openedConnection.execAsync('PRAGMA secure_delete = ON');
            await migrateDatabase(openedConnection);
            connection = openedConnection;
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
