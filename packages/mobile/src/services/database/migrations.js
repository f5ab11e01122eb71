import { upgradeRows } from './upgradeRows';

/**
 * Adds what a merge by field group needs. A pending record's last synced version is unknown, so all
 * of it counts as edited, unless the phone has never synced. Every tombstone that was shared
 * becomes pending, to be sent with a proof.
 */
const FIELD_MERGE_SQL = `
    ALTER TABLE records ADD COLUMN generation INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE records ADD COLUMN group_timestamps TEXT NOT NULL DEFAULT '{}';
    ALTER TABLE records ADD COLUMN server_updated_at INTEGER;
    ALTER TABLE records ADD COLUMN edit_number INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE records ADD COLUMN pending_state TEXT NOT NULL DEFAULT '{}';
    DROP INDEX pending_records;
    CREATE INDEX pending_records ON records (edit_number) WHERE is_pending = 1;
    CREATE TABLE staged_entries (key TEXT PRIMARY KEY NOT NULL, entry TEXT NOT NULL);
    CREATE TABLE review_items (id TEXT PRIMARY KEY NOT NULL, item TEXT NOT NULL);

    DELETE FROM records WHERE data IS NULL AND is_pending = 1 AND NOT EXISTS (SELECT 1 FROM sync_state);
    UPDATE records SET server_updated_at = updated_at WHERE is_pending = 0;
    UPDATE records SET pending_state =
        '{"baseVersion":{"generation":-1,"record":null,"updatedAt":0,"groupTimestamps":{}}}'
        WHERE data IS NOT NULL AND is_pending = 1;
    UPDATE records SET pending_state = '{"isUnshared":true}'
        WHERE NOT EXISTS (SELECT 1 FROM sync_state)
        AND NOT EXISTS (SELECT 1 FROM records WHERE is_pending = 0);
    UPDATE records SET is_pending = 1, pending_state = '{"isVersion1Tombstone":true}'
        WHERE data IS NULL;`;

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
    (connection) => connection.execAsync(FIELD_MERGE_SQL),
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
