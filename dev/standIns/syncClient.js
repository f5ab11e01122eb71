import { createSyncClient } from '@paytide/mobile/src/services/sync/syncClient';

import { createFakeSync } from '../fakeSync';
import { queryParameters } from '../queryParameters';
import { clock } from './clock';

const DEFAULT_API_URL = 'http://127.0.0.1:5057';

/** The fake's switches for each value of `?sync=`. */
const SWITCHES_BY_MODE = {
    fake: {},
    delay: { delayMs: 3000 },
    offline: { fault: 'offline' },
    401: { fault: '401' },
    500: { fault: '500' },
};

/** The fault starts after the first registration, so that sync can be turned on to show it. */
function createFakeClient(mode) {
    if (!(mode in SWITCHES_BY_MODE)) {
        throw new Error(
            `sync "${mode}" is not one of: ${Object.keys(SWITCHES_BY_MODE).join(', ')}`,
        );
    }
    const { client, switches } = createFakeSync({ clock });
    return {
        ...client,
        async registerDevice(body) {
            const response = await client.registerDevice(body);
            Object.assign(switches, SWITCHES_BY_MODE[mode]);
            return response;
        },
    };
}

/** `?now=` moves the app's clock, so the server's moves with it and the date does not look wrong. */
function shiftServerClock(client) {
    return (
        client && {
            ...client,
            async exchangeRows(syncKey, body) {
                const page = await client.exchangeRows(syncKey, body);
                return { ...page, currentTime: page.currentTime + clock.now() - Date.now() };
            },
        }
    );
}

/** Uses the server at `?api=`, where an empty value means not set up, or the fake with `?sync=`. */
export function createDevSyncClient() {
    const mode = queryParameters.get('sync');
    const baseUrl = queryParameters.get('api') ?? DEFAULT_API_URL;
    return mode === null
        ? shiftServerClock(createSyncClient({ baseUrl, allowsHttp: true }))
        : createFakeClient(mode);
}
