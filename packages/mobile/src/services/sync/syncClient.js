import axios from 'axios';
import { z } from 'zod';

import { SyncError } from './SyncError';

/**
 * @typedef {import('./api').components['schemas']} Schemas
 *
 * @typedef {object} SyncClient Each method rejects with a SyncError.
 * @property {(body: Schemas['RegistrationRequest']) => Promise<Schemas['RegistrationResponse']>} registerDevice
 * @property {(syncKey: string) => Promise<Schemas['DeviceListResponse']>} listDevices
 * @property {(syncKey: string) => Promise<void>} deleteDevice
 * @property {(syncKey: string, body: Schemas['SyncRequest']) => Promise<Schemas['SyncResponse']>} exchangeRows
 * @property {(syncKey: string) => Promise<void>} deleteGroup
 */

export const REQUEST_TIMEOUT_MS = 10_000;

const rowKeyShape = { table: z.string(), id: z.string() };

const registrationSchema = z.object({ syncKey: z.string() });
const deviceListSchema = z.object({
    devices: z.array(z.object({ name: z.string().nullable(), lastSyncAt: z.int().nullable() })),
});
const pageSchema = z.object({
    serverTime: z.int(),
    changes: z.array(z.object({ ...rowKeyShape, updatedAt: z.int(), data: z.looseObject({}) })),
    tombstones: z.array(
        z.object({ ...rowKeyShape, deletedAt: z.int(), proof: z.string().optional() }),
    ),
    hasMore: z.boolean(),
    isStored: z.boolean().optional(),
    currentTime: z.int().optional(),
});
const emptyBodySchema = z.literal('').transform(() => undefined);

/** The axios error is not kept as a cause, because its request holds the sync key. */
function toSyncError({ message, response }) {
    if (!response) {
        return new SyncError('network_error', message);
    }
    const detail = response.data?.error;
    if (detail?.code) {
        return new SyncError(detail.code, detail.message, detail.field);
    }
    // A proxy in front of the server answers without the error envelope.
    const isTooLarge = response.status === axios.HttpStatusCode.PayloadTooLarge;
    return new SyncError(isTooLarge ? 'payload_too_large' : 'invalid_response', message);
}

/**
 * Creates the client of the server at `baseUrl`.
 *
 * @returns {?SyncClient} Null unless `baseUrl` is an https URL, or an http one with `allowsHttp`.
 */
export function createSyncClient({ baseUrl, allowsHttp }) {
    if (!(allowsHttp ? /^https?:\/\/./ : /^https:\/\/./).test(baseUrl ?? '')) {
        return null;
    }
    const http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

    async function sendRequest(method, url, responseSchema, { syncKey, body }) {
        const headers = syncKey ? { Authorization: `Bearer ${syncKey}` } : {};
        const response = await http.request({ method, url, headers, data: body }).catch((error) => {
            throw toSyncError(error);
        });
        const { success, data } = responseSchema.safeParse(response.data);
        if (!success) {
            throw new SyncError('invalid_response', `${method} ${url} returned an invalid body`);
        }
        return data;
    }

    return {
        registerDevice: (body) => sendRequest('POST', '/v1/devices', registrationSchema, { body }),
        listDevices: (syncKey) => sendRequest('GET', '/v1/devices', deviceListSchema, { syncKey }),
        deleteDevice: (syncKey) =>
            sendRequest('DELETE', '/v1/devices/current', emptyBodySchema, { syncKey }),
        exchangeRows: (syncKey, body) =>
            sendRequest('POST', '/v1/sync', pageSchema, { syncKey, body }),
        deleteGroup: (syncKey) => sendRequest('DELETE', '/v1/sync', emptyBodySchema, { syncKey }),
    };
}
