import { randomBytes, randomUUID } from 'node:crypto';

import { createDatabase } from '../src/services/database/database';
import { toPendingRows } from '../src/services/localChanges';
import { writeSettings } from '../src/services/settings';
import { createStore } from '../src/store/createStore';
import { loadStoredData } from '../src/store/startup';
import { createFakeFiles } from './fakes/files';
import { createFakeNotifications } from './fakes/notifications';
import { createFakeSecureStore } from './fakes/secureStore';
import { createFakeWidgetBridge } from './fakes/widgetBridge';
import { openSqliteConnection } from './sqliteConnection';

/** A Wednesday. */
const TEST_TODAY = '2027-01-13';

/** A clock that stands still at a local time, such as '2027-01-13T09:00', until it is set. */
function createTestClock(localTime) {
    let timestamp = Date.parse(localTime);
    return {
        now: () => timestamp,
        setLocalTime(nextLocalTime) {
            timestamp = Date.parse(nextLocalTime);
        },
    };
}

function createMemoryStorage() {
    const values = new Map();
    return {
        getItem: async (key) => values.get(key) ?? null,
        setItem: async (key, value) => values.set(key, value),
    };
}

/**
 * Creates services on real SQL, with `records` and `settings` already stored. `connection` is the
 * database connection, exposed so that a test can inspect it or make it fail.
 */
export async function createTestServices({
    records = {},
    settings,
    today = TEST_TODAY,
    region = { locale: 'en-US', regionCode: 'US', currency: 'USD', weekStart: 1 },
    ...overrides
} = {}) {
    const connection = await openSqliteConnection();
    const services = {
        appearance: { setColorScheme() {} },
        clock: createTestClock(`${today}T09:00`),
        connection,
        createId: randomUUID,
        database: createDatabase(async () => connection),
        device: { name: 'Test phone', getRegion: () => region },
        files: createFakeFiles(),
        getRandomBytes: async (byteCount) => new Uint8Array(randomBytes(byteCount)),
        linking: { getInitialURL: async () => null, addEventListener: () => ({ remove() {} }) },
        notifications: createFakeNotifications(),
        secureStore: createFakeSecureStore(),
        settingsStorage: createMemoryStorage(),
        syncClient: null,
        widgetBridge: createFakeWidgetBridge(),
    };
    await services.database.runTransaction((queries) => queries.writeRows(toPendingRows(records)));
    if (settings) {
        await writeSettings(services.settingsStorage, settings);
    }
    return { ...services, ...overrides };
}

/** Creates the real store on test services, and loads it. Takes createTestServices' options. */
export async function createTestStore(options) {
    const services = await createTestServices(options);
    const store = createStore(services);
    await store.dispatch(loadStoredData());
    return { store, services };
}
