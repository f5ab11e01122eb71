/** An in-memory sync server behind the SyncClient interface, with switches for faults. */
import { REQUEST_TIMEOUT_MS } from '@paytide/mobile/src/services/sync/syncClient';
import { SyncError } from '@paytide/mobile/src/services/sync/SyncError';

import {
    checkQuota,
    checkRequestSize,
    checkWinnerSize,
    mergeUploads,
    readPage,
} from './fakeSyncRules';

const DEFAULT_LIMITS = {
    maxRequestRows: 1000,
    maxPageRows: 1000,
    maxPageBytes: 256 * 1024,
    maxDataBytes: 256 * 1024,
    maxGroupRecords: 100_000,
    maxGroupBytes: 100 * 1024 * 1024,
};

const FAULT_ERROR_CODES = { offline: 'network_error', 401: 'unauthorized', 500: 'internal_error' };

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
    function storeUploads(group, uploads, schemaVersion) {
        const { entriesByKey, accepted, winners } = mergeUploads(
            group.entriesByKey,
            uploads,
            lastRevision + 1,
        );
        checkWinnerSize(winners, limits);
        if (accepted.length > 0) {
            checkQuota(group.entriesByKey, entriesByKey, accepted, limits);
            lastRevision = accepted.at(-1).revision;
            Object.assign(group, { entriesByKey, lastRevision, schemaVersion });
        }
        return winners;
    }

    const routes = {
        registerDevice({ deviceName = null, joinToken, registrationMode = 'create' }) {
            if (registrationMode === 'join' && !state.groups[joinToken]) {
                throw new SyncError('unauthorized', 'joinToken is unknown');
            }
            deviceCount += 1;
            const syncKey = `fake-key-${deviceCount}`;
            state.groups[joinToken] ??= { entriesByKey: {}, lastRevision: 0, schemaVersion: 1 };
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
            const { since, schemaVersion = 1, requireLatest = false } = body;
            const uploads = [...body.changes, ...body.tombstones];
            checkRequestSize(body, limits);
            const device = requireDevice(syncKey);
            const group = state.groups[device.joinToken];
            if (since > device.maxCursor) {
                throw new SyncError('cursor_ahead', `since=${since} was never sent`);
            }
            if (uploads.length > 0 && schemaVersion < group.schemaVersion) {
                throw new SyncError(
                    'newer_schema',
                    `schemaVersion is below ${group.schemaVersion}`,
                );
            }
            const isStored = !requireLatest || since === group.lastRevision;
            const winners = isStored ? storeUploads(group, uploads, schemaVersion) : [];
            const page = readPage(group.entriesByKey, since, winners, limits);
            const serverTime = page.at(-1)?.revision ?? since;
            device.maxCursor = Math.max(device.maxCursor, serverTime);
            device.lastSyncAt = clock.now();
            const versions = [...new Set([...page, ...winners])].map(({ version }) => version);
            return {
                serverTime,
                changes: versions.filter(({ data }) => data),
                tombstones: versions.filter(({ data }) => !data),
                hasMore: serverTime < group.lastRevision,
                isStored,
                currentTime: clock.now(),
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
