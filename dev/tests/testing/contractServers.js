import { randomUUID } from 'node:crypto';

import { createFakeSync } from '../../fakeSync';
import { startFlaskServer } from './flaskServer';

/** The `[name, startServer]` rows of a `describe.each`. */
export const CONTRACT_SERVERS = [
    ['the fake', async (limits) => createFakeSync(limits)],
    ['Flask', startFlaskServer],
];

export function buildChange(id, updatedAt, ciphertext = 'first') {
    return { table: 'expenses', id, updatedAt, data: { ciphertext } };
}

export function buildTombstone(id, deletedAt, proof) {
    return { table: 'expenses', id, deletedAt, ...(proof && { proof }) };
}

export function buildChanges(count, prefix, ciphertext) {
    return Array.from({ length: count }, (_, index) =>
        buildChange(`${prefix}${index}`, 1, ciphertext),
    );
}

/** Runs a server for the enclosing `describe`, and creates a group of two devices for each test. */
export function setUpGroup(startServer, limits) {
    let server;
    const group = {
        async registerDevice(body) {
            const { joinToken } = group;
            return (await server.client.registerDevice({ joinToken, ...body })).syncKey;
        },
        exchangeRows: (syncKey, body) =>
            server.client.exchangeRows(syncKey, { since: 0, changes: [], tombstones: [], ...body }),
    };
    beforeAll(async () => {
        server = await startServer(limits);
        group.client = server.client;
    });
    afterAll(() => server.stopServer?.());
    beforeEach(async () => {
        group.joinToken = randomUUID();
        group.firstKey = await group.registerDevice({ deviceName: 'First' });
        group.secondKey = await group.registerDevice({
            deviceName: 'Second',
            registrationMode: 'join',
        });
    });
    return group;
}
