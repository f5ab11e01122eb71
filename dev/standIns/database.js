import { createDatabase, DATABASE_NAME } from '@paytide/mobile/src/services/database/database';
import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { queryParameters } from '../queryParameters';

/** Opens the app's database, after replacing it with the SQLite file at `?database=`, if given. */
async function openConnection() {
    const connection = await openDatabaseAsync(DATABASE_NAME);
    const fileUrl = queryParameters.get('database');
    if (fileUrl) {
        const response = await fetch(fileUrl);
        const source = await deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
        await backupDatabaseAsync({ sourceDatabase: source, destDatabase: connection });
        await source.closeAsync();
    }
    return connection;
}

export const database = createDatabase(openConnection);

const rejectOperation = () => Promise.reject(new Error('Simulated database fault'));

const FAULTY_DATABASES = {
    open: { runTransaction: rejectOperation },
    write: {
        runTransaction: (task, onCommit) =>
            database.runTransaction(
                (queries) => task({ ...queries, writeRows: rejectOperation }),
                onCommit,
            ),
    },
};

/** Returns the real database, or one with the fault that `?fault=open` or `?fault=write` names. */
export function getAppDatabase() {
    return FAULTY_DATABASES[queryParameters.get('fault')] ?? database;
}
