import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { deriveEncryptionKey, deriveJoinToken } from '@paytide/mobile/src/services/sync/syncCode';
import { SyncError } from '@paytide/mobile/src/services/sync/SyncError';
import {
    buildAccount,
    buildExpenseTables,
    buildRecords,
    buildSavingsGoal,
} from '@paytide/mobile/testing/recordFactories';

import { startFlaskServer } from './testing/flaskServer';
import { connectPhones, createPhone, freezeSyncTimers } from './testing/phones';

let server;

beforeAll(async () => {
    freezeSyncTimers();
    server = await startFlaskServer();
});
afterAll(() => server.stopServer());

/** Returns the bytes of the database and its write-ahead log. */
function readServerFiles() {
    const { dataDirectory } = server;
    return Buffer.concat(
        readdirSync(dataDirectory).map((name) => readFileSync(path.join(dataDirectory, name))),
    );
}

test("the server's database holds no name, amount, code or key", async () => {
    const records = buildRecords(
        {
            accounts: [buildAccount({ name: 'Holiday float', startBalance: 73_519_482_601 })],
            savingsGoals: [buildSavingsGoal({ name: 'Sailing boat', target: 91_827_364_550 })],
        },
        buildExpenseTables({ id: 'series-7f3a', name: 'Café Zürich', amount: 48_151_623_429 }),
    );
    const phones = [
        await createPhone(server.client, { records }),
        await createPhone(server.client),
    ];
    const syncCode = await connectPhones(phones);

    const fileBytes = readServerFiles();
    const ciphertexts = [...fileBytes.toString('latin1').matchAll(/"ciphertext":"([^"]+)"/g)];
    const decodedBytes = ciphertexts.map(([, text]) => Buffer.from(text, 'base64'));
    const searchedBytes = Buffer.concat([fileBytes, ...decodedBytes]);
    const secrets = [
        ...['Holiday float', 'Sailing boat', 'Café', '73519482601', '91827364550', '48151623429'],
        ...[syncCode, deriveJoinToken(syncCode), Buffer.from(deriveEncryptionKey(syncCode))],
    ];

    expect(phones[1].getRecords()).toEqual(records);
    expect(searchedBytes.includes('series-7f3a')).toBe(true);
    expect(ciphertexts.length).toBeGreaterThanOrEqual(4);
    expect(secrets.filter((secret) => searchedBytes.includes(secret))).toEqual([]);
});

test('4,001 records reach a new phone while every fourth request is lost', async () => {
    const expenseTables = Array.from({ length: 2000 }, (_, index) =>
        buildExpenseTables({ id: `bill-${index}`, amount: 100 + index }),
    );
    const records = buildRecords({ accounts: [buildAccount()] }, ...expenseTables);
    const phones = [
        await createPhone(server.client, { records }),
        await createPhone(server.client),
    ];
    let requestCount = 0;
    phones[1].interceptExchange = (sendRequest) => {
        requestCount += 1;
        return requestCount % 4 === 0
            ? Promise.reject(new SyncError('network_error', 'The request was lost'))
            : sendRequest();
    };

    await connectPhones(phones);

    expect(requestCount).toBeGreaterThan(8);
    expect(await phones[1].listRows()).toHaveLength(4001);
    expect(phones[1].getState().records).toEqual(phones[0].getState().records);
});
