import { readBackupFixture } from '../../testing/fixtures/readFixture';
import { buildAccount, buildRecords, buildSegment } from '../../testing/recordFactories';
import { createTestStore } from '../../testing/testServices';
import { DEFAULT_SETTINGS, readSettings } from '../services/settings';
import { readCredentials, writeConnection } from '../services/sync/connectionStorage';
import { selectRecords } from './selectors';
import { eraseAllData, exportBackup, pickBackup, replaceAllRecords } from './userData';

const BACKUP_RECORDS = readBackupFixture().records;
const STORED_RECORDS = buildRecords({ accounts: [buildAccount({ id: 'old' })] });

async function listStoredIds({ connection }) {
    return (await connection.getAllAsync('SELECT id FROM records')).map(({ id }) => id);
}

/** Creates a store whose phone holds a sync code and key. */
async function createConnectedStore(options) {
    const { store, services } = await createTestStore({ records: STORED_RECORDS, ...options });
    const credentials = { connectionId: 'id', syncCode: 'SECRET0CODE00000', syncKey: 'SECRET-KEY' };
    await services.database.runTransaction((queries) =>
        writeConnection(queries, services.secureStore, credentials),
    );
    return { store, services };
}

test('an export holds no orphan, sync code or key', async () => {
    const records = buildRecords(STORED_RECORDS, { amountSegments: [buildSegment()] });
    const { store, services } = await createConnectedStore({ records });

    await store.dispatch(exportBackup());

    const [{ text }] = services.files.cachedFiles;
    expect(JSON.parse(text).records).toEqual(STORED_RECORDS);
    expect(text).not.toContain('SECRET');
});

test('a rejected file leaves no copy in the cache', async () => {
    const { store, services } = await createTestStore();
    services.files.selectFile({ text: 'Private notes' });

    await expect(store.dispatch(pickBackup())).rejects.toMatchObject({ code: 'foreign' });
    expect(services.files.cachedFiles).toEqual([]);
});

test('a restore replaces the records, keeping their timestamps and leaving no tombstone', async () => {
    const { store, services } = await createTestStore({ records: STORED_RECORDS });

    await store.dispatch(replaceAllRecords(BACKUP_RECORDS));

    expect(selectRecords(store.getState())).toEqual(BACKUP_RECORDS);
    expect(await listStoredIds(services)).not.toContain('old');
});

test('a restore whose write fails keeps the previous records', async () => {
    const { store, services } = await createTestStore({ records: STORED_RECORDS });
    jest.spyOn(services.connection, 'runAsync').mockRejectedValue(new Error('disk is full'));

    await expect(store.dispatch(replaceAllRecords(BACKUP_RECORDS))).rejects.toThrow('disk is full');

    expect(selectRecords(store.getState())).toEqual(STORED_RECORDS);
    expect(await listStoredIds(services)).toEqual(['old']);
});

test('a restore whose commit fails stays connected to sync', async () => {
    const { store, services } = await createConnectedStore({ settings: { syncEnabled: true } });
    const { connection, database, secureStore } = services;
    // A deferred constraint fails at COMMIT, as a full disk does.
    await connection.execAsync(`
        PRAGMA foreign_keys = ON;
        CREATE TABLE fault (id PRIMARY KEY, parent REFERENCES fault DEFERRABLE INITIALLY DEFERRED);
        CREATE TRIGGER fault AFTER INSERT ON records BEGIN INSERT INTO fault VALUES (NULL, 1); END`);

    await expect(store.dispatch(replaceAllRecords(BACKUP_RECORDS))).rejects.toThrow('FOREIGN KEY');

    expect(
        await database.runTransaction((queries) => readCredentials(queries, secureStore)),
    ).toMatchObject({ syncCode: 'SECRET0CODE00000' });
    expect(store.getState().settings.syncEnabled).toBe(true);
});

test('a restore succeeds when only the sync settings cannot be stored', async () => {
    const { store, services } = await createConnectedStore();
    jest.spyOn(services.settingsStorage, 'setItem').mockRejectedValue(new Error('disk is full'));

    await store.dispatch(replaceAllRecords(BACKUP_RECORDS));

    expect(selectRecords(store.getState())).toEqual(BACKUP_RECORDS);
});

test('a restore disconnects sync', async () => {
    const { store, services } = await createConnectedStore({ settings: { syncEnabled: true } });

    await store.dispatch(replaceAllRecords(BACKUP_RECORDS));

    expect(services.secureStore.items.size).toBe(0);
    expect((await readSettings(services.settingsStorage)).syncEnabled).toBe(false);
});

test('an erase leaves no row, setting, credential or cached file', async () => {
    const { store, services } = await createConnectedStore({ settings: { hideAmounts: true } });
    await store.dispatch(exportBackup());

    await store.dispatch(eraseAllData());

    expect(await listStoredIds(services)).toEqual([]);
    expect(await readSettings(services.settingsStorage)).toEqual(DEFAULT_SETTINGS);
    expect(services.secureStore.items.size).toBe(0);
    expect(services.files.cachedFiles).toEqual([]);
});
