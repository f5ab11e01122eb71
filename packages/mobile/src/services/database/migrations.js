import { upgradeRows } from './upgradeRows';

/**
 * Migration N is a function of the connection that takes the database from `user_version` N - 1 to
 * N. Append new migrations, and never edit one that has been released.
 */
const MIGRATIONS = [
    (connection) =>
        connection.execAsync(`CREATE TABLE records (
        table_name TEXT NOT NULL,
        id TEXT NOT NULL,
        updated_at INTEGER NOT NULL,
        data TEXT, -- The record as JSON, or NULL for a tombstone.
        is_pending INTEGER NOT NULL,
        PRIMARY KEY (table_name, id)
    ) WITHOUT ROWID;
    CREATE INDEX pending_records ON records (is_pending) WHERE is_pending = 1;
    CREATE TABLE sync_state (
        name TEXT PRIMARY KEY NOT NULL,
        value TEXT NOT NULL
    );`),
    upgradeRows,
];

/** The database was written by a later release, whose format this one cannot read. */
export class DatabaseVersionError extends Error {
    constructor(version) {
        super(`Database user_version ${version} is above the supported ${MIGRATIONS.length}`);
        this.name = 'DatabaseVersionError';
    }
}

/** Applies each outstanding migration in a transaction of its own. */
export async function migrateDatabase(connection) {
    const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version');
    if (version > MIGRATIONS.length) {
        throw new DatabaseVersionError(version);
    }
    for (let index = version; index < MIGRATIONS.length; index += 1) {
        await connection.withTransactionAsync(async () => {
            await MIGRATIONS[index](connection);
            await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
        });
    }
}
