import { createDatabase, DATABASE_NAME } from '@paytide/mobile/src/services/database/database';
import { openDatabaseAsync } from 'expo-sqlite';

import { queryParameters } from '../queryParameters';

export const database = createDatabase(() => openDatabaseAsync(DATABASE_NAME));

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
