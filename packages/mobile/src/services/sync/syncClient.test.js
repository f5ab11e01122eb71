import axios from 'axios';

import { createSyncClient } from './syncClient';

const BASE_URL = 'https://sync.example';

/** Creates a client whose requests go to `adapter` in place of the network. */
function createClient(adapter) {
    axios.defaults.adapter = adapter;
    return createSyncClient({ baseUrl: BASE_URL, allowsHttp: false });
}

function rejectWithResponse(response) {
    return () => Promise.reject(new axios.AxiosError('Failed', undefined, {}, null, response));
}

test.each([
    [undefined, true, false],
    ['', true, false],
    ['sync.example', true, false],
    ['http://sync.example', false, false],
    ['http://sync.example', true, true],
    [BASE_URL, false, true],
])('baseUrl %p with allowsHttp %p gives a client: %p', (baseUrl, allowsHttp, hasClient) => {
    expect(createSyncClient({ baseUrl, allowsHttp }) !== null).toBe(hasClient);
});

test('a request has the bearer token and a 10 s timeout', async () => {
    const adapter = jest.fn(async () => ({ status: 200, data: { devices: [] } }));

    await createClient(adapter).listDevices('key');

    expect(adapter.mock.calls[0][0]).toMatchObject({
        baseURL: BASE_URL,
        url: '/v1/devices',
        headers: { Authorization: 'Bearer key' },
        timeout: 10_000,
    });
});

test.each([
    ['no response', rejectWithResponse(undefined), 'network_error'],
    ["a proxy's 502", rejectWithResponse({ status: 502, data: '<html>' }), 'invalid_response'],
    ["a proxy's 413", rejectWithResponse({ status: 413, data: '<html>' }), 'payload_too_large'],
    ["a captive portal's 200", async () => ({ status: 200, data: '<html>' }), 'invalid_response'],
])('%s becomes a SyncError', async (_outcome, adapter, code) => {
    await expect(createClient(adapter).deleteGroup('key')).rejects.toMatchObject({
        name: 'SyncError',
        code,
    });
});
