/** An in-memory sync server behind the SyncClient interface, with switches for faults. */
import { REQUEST_TIMEOUT_MS } from '@paytide/mobile/src/services/sync/syncClient';
import { SyncError } from '@paytide/mobile/src/services/sync/SyncError';

const DEFAULT_LIMITS = { maxRequestRows: 1000, maxPageRows: 1000, maxDataBytes: 32 * 1024 };

const FAULT_ERROR_CODES = { offline: 'network_error', 401: 'unauthorized', 500: 'internal_error' };

const getKey = ({ table, id }) => JSON.stringify([table, id]);
const getTimestamp = (version) => version.updatedAt ?? version.deletedAt;

/** At equal timestamps a tombstone beats a change, and otherwise the stored version stays. */
function isWinningUpload(upload, stored) {
    const difference = getTimestamp(upload) - getTimestamp(stored);
    return difference > 0 || (difference === 0 && !upload.data && Boolean(stored.data));
}

function checkLimits({ changes, tombstones }, { maxRequestRows, maxDataBytes }) {
    if (changes.length + tombstones.length > maxRequestRows) {
        throw new SyncError('payload_too_large', `Request has more than ${maxRequestRows} rows`);
    }
    const index = changes.findIndex(({ data }) => JSON.stringify(data).length > maxDataBytes);
    if (index >= 0) {
        const message = `data exceeds ${maxDataBytes} bytes`;
        throw new SyncError('invalid_request', message, `changes.${index}.data`);
    }
}

/**
 * Creates a server and its `client`. Set `switches.delayMs`, or `switches.fault` to 'offline',
 * '401' or '500', at any time. `limits` override the real server's defaults.
 */
export function createFakeSync({ clock = Date, ...limitOverrides } = {}) {
    const limits = { ...DEFAULT_LIMITS, ...limitOverrides };
    const switches = { delayMs: 0, fault: null };
    /** Groups by join token, and devices by sync key. */
    let state = { groups: {}, devices: {} };
    // These outlive a restore, as the real server's random ids and clock-based revisions do.
    let deviceCount = 0;
    let lastRevision = 0;

    function requireDevice(syncKey) {
        if (!state.devices[syncKey]) {
            throw new SyncError('unauthorized', 'syncKey is unknown');
        }
        return state.devices[syncKey];
    }

    function listGroupKeys(syncKey) {
        const { joinToken } = requireDevice(syncKey);
        return Object.keys(state.devices).filter(
            (key) => state.devices[key].joinToken === joinToken,
        );
    }

    /** Stores the uploads that win, and returns the entries that beat the others. */
    function storeUploads(entriesByKey, uploads) {
        return uploads.flatMap((version) => {
            const storedEntry = entriesByKey[getKey(version)];
            if (storedEntry && !isWinningUpload(version, storedEntry.version)) {
                return [storedEntry];
            }
            lastRevision += 1;
            entriesByKey[getKey(version)] = { version, revision: lastRevision };
            return [];
        });
    }

    const routes = {
        registerDevice({ deviceName = null, joinToken, registrationMode = 'create' }) {
            if (registrationMode === 'join' && !state.groups[joinToken]) {
                throw new SyncError('unauthorized', 'joinToken is unknown');
            }
            deviceCount += 1;
            const syncKey = `fake-key-${deviceCount}`;
            state.groups[joinToken] ??= {};
            state.devices[syncKey] = {
                joinToken,
                name: deviceName,
                lastSyncAt: null,
                maxCursor: 0,
            };
            return { syncKey };
        },

        listDevices(syncKey) {
            const devices = listGroupKeys(syncKey).map((key) => state.devices[key]);
            return { devices: devices.map(({ name, lastSyncAt }) => ({ name, lastSyncAt })) };
        },

        deleteDevice(syncKey) {
            requireDevice(syncKey);
            delete state.devices[syncKey];
        },

        exchangeRows(syncKey, body) {
            const device = requireDevice(syncKey);
            checkLimits(body, limits);
            if (body.since > device.maxCursor) {
                throw new SyncError('cursor_ahead', `since=${body.since} was never sent`);
            }
            const entriesByKey = state.groups[device.joinToken];
            const winners = storeUploads(entriesByKey, [...body.changes, ...body.tombstones]);
            const newEntries = Object.values(entriesByKey)
                .filter(({ revision }) => revision > body.since)
                .sort((left, right) => left.revision - right.revision);
            const page = newEntries.slice(0, limits.maxPageRows);
            const serverTime = page.at(-1)?.revision ?? body.since;
            device.maxCursor = Math.max(device.maxCursor, serverTime);
            device.lastSyncAt = clock.now();
            const versions = [...new Set([...page, ...winners])].map(({ version }) => version);
            return {
                serverTime,
                changes: versions.filter(({ data }) => data),
                tombstones: versions.filter(({ data }) => !data),
                hasMore: newEntries.length > page.length,
            };
        },

        deleteGroup(syncKey) {
            delete state.groups[requireDevice(syncKey).joinToken];
            listGroupKeys(syncKey).forEach((key) => delete state.devices[key]);
        },
    };

    async function applySwitches({ delayMs, fault }) {
        if (delayMs > 0) {
            await new Promise((resolve) =>
                setTimeout(resolve, Math.min(delayMs, REQUEST_TIMEOUT_MS)),
            );
        }
        if (delayMs >= REQUEST_TIMEOUT_MS) {
            throw new SyncError('network_error', `timeout of ${REQUEST_TIMEOUT_MS}ms exceeded`);
        }
        if (fault) {
            throw new SyncError(FAULT_ERROR_CODES[fault], `Simulated fault: ${fault}`);
        }
    }

    const client = Object.fromEntries(
        Object.entries(routes).map(([name, handleRequest]) => [
            name,
            async (...parameters) => {
                await applySwitches(switches);
                return handleRequest(...parameters);
            },
        ]),
    );

    return {
        client,
        switches,
        createBackup: () => JSON.stringify(state),
        restoreBackup(backup) {
            state = JSON.parse(backup);
        },
    };
}
