import { updateSeries } from '@paytide/mobile/src/records';
import { SyncError } from '@paytide/mobile/src/services/sync/SyncError';
import {
    deleteCloudCopy,
    disconnectSync,
    joinCloudCopy,
    listConnectedDevices,
    readSyncCode,
    setSyncEnabled,
} from '@paytide/mobile/src/store/sync/connection';
import { buildAccount, buildRecords } from '@paytide/mobile/testing/recordFactories';

import { createPhone, syncInOrder } from './testing/phones';
import { createSyncedPhones, listExpenseNames } from './testing/syncedPhones';

const RENAME_INPUT = { id: 'rent', name: 'Flat' };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

test('lastSyncAt moves only when a sync succeeds', async () => {
    const { server, clock, first } = await createSyncedPhones();
    clock.advance(60 * 60 * 1000);
    server.switches.fault = '500';

    await first.syncNow();
    expect(first.getState().settings.lastSyncAt).toBe(Date.parse('2027-01-13T09:00'));
    server.switches.fault = null;
    await first.syncNow();

    expect(first.getState().settings.lastSyncAt).toBe(Date.parse('2027-01-13T10:00'));
});

test("joining keeps this phone's data and shares it", async () => {
    const { server, first, syncCode } = await createSyncedPhones();
    const records = buildRecords({ accounts: [buildAccount({ id: 'shop' })] });
    const third = await createPhone(server.client, { records });

    await third.dispatch(joinCloudCopy(syncCode));
    await first.syncNow();

    for (const phone of [first, third]) {
        expect(Object.keys(phone.getState().records.accounts).sort()).toEqual(['personal', 'shop']);
    }
});

test('a join that loses the network leaves the phone disconnected, and uploads nothing', async () => {
    const { addPhone, first, syncCode } = await createSyncedPhones();
    const third = await addPhone({ records: { accounts: [buildAccount({ id: 'shop' })] } });
    third.interceptExchange = () => Promise.reject(new SyncError('network_error', 'Offline'));

    await expect(third.dispatch(joinCloudCopy(syncCode))).rejects.toThrow('Offline');
    third.interceptExchange = (sendRequest) => sendRequest();
    await syncInOrder(third, first);

    expect([third.getStatus().isConnected, third.services.secureStore.items.size]).toEqual([
        false,
        0,
    ]);
    expect(Object.keys(first.getState().records.accounts)).toEqual(['personal']);
    expect(await first.dispatch(listConnectedDevices())).toHaveLength(2);
});

test('an unknown code leaves the current connection as it was', async () => {
    const { first, syncCode } = await createSyncedPhones();

    await expect(first.dispatch(joinCloudCopy('0'.repeat(24)))).rejects.toMatchObject({
        code: 'unauthorized',
    });

    expect(await first.dispatch(readSyncCode())).toBe(syncCode);
});

test('a paused phone sends nothing, and catches up when it resumes', async () => {
    const { first, second } = await createSyncedPhones();
    await first.dispatch(setSyncEnabled(false));
    await first.commitEdit(updateSeries, RENAME_INPUT);

    await syncInOrder(first, second);
    expect(listExpenseNames(second)).toEqual(['Rent']);
    await first.dispatch(setSyncEnabled(true));
    await syncInOrder(first, second);

    expect(listExpenseNames(second)).toEqual(['Flat']);
});

test('disconnecting does not wait for a slow server', async () => {
    const { server, first } = await createSyncedPhones();
    server.switches.delayMs = 60_000;

    await first.dispatch(disconnectSync());

    expect(first.getState().settings).toMatchObject({ syncEnabled: false, lastSyncAt: null });
    expect(first.services.secureStore.items.size).toBe(0);
    expect(listExpenseNames(first)).toEqual(['Rent']);
});

test("a disconnected phone leaves the other phones' list", async () => {
    const { first, second } = await createSyncedPhones();

    await first.dispatch(disconnectSync());

    expect(await second.dispatch(listConnectedDevices())).toHaveLength(1);
});

test.each([
    ['a disconnect', (phone) => phone.dispatch(disconnectSync())],
    [
        'an erase',
        ({ services }) => services.database.runTransaction((queries) => queries.deleteAllRows()),
    ],
])('a response that arrives after %s is not applied', async (_event, endConnection) => {
    const { first, second } = await createSyncedPhones();
    await first.commitEdit(updateSeries, RENAME_INPUT);
    await first.syncNow();
    second.interceptNextExchange(async (sendRequest) => {
        const response = await sendRequest();
        await endConnection(second);
        return response;
    });

    await second.syncNow();

    expect(JSON.stringify(await second.listRows())).not.toContain('Flat');
    expect(second.getStatus()).toMatchObject({ errorCode: null, isSyncing: false });
});

test('a registration that finishes after a disconnect does not connect', async () => {
    const { server, syncCode } = await createSyncedPhones();
    const third = await createPhone(server.client);
    server.switches.delayMs = 500;
    const outcome = third.dispatch(joinCloudCopy(syncCode)).catch(({ code }) => code);

    await third.dispatch(disconnectSync());
    await jest.advanceTimersByTimeAsync(2000);

    expect([await outcome, third.getStatus().isConnected]).toEqual(['cancelled', false]);
});

test("deleting the cloud copy keeps each phone's data and revokes the other phone", async () => {
    const { first, second } = await createSyncedPhones();

    await first.dispatch(deleteCloudCopy());
    await second.syncNow();

    expect([first, second].map(listExpenseNames)).toEqual([['Rent'], ['Rent']]);
    expect(first.getStatus().isConnected).toBe(false);
    expect(second.getStatus().errorCode).toBe('unauthorized');
});

test('a reinstall removes the credentials that the keychain kept', async () => {
    const { server, first } = await createSyncedPhones();
    const { secureStore } = first.services;

    const reinstalledPhone = await createPhone(server.client, { secureStore });
    await jest.advanceTimersByTimeAsync(1);

    expect([reinstalledPhone.getStatus().isConnected, secureStore.items.size]).toEqual([false, 0]);
});

test('a database restored to another device asks to reconnect', async () => {
    const { first } = await createSyncedPhones();
    first.services.secureStore.items.clear();

    await first.syncNow();

    expect(first.getStatus().errorCode).toBe('unauthorized');
});

test('the code and the key are in neither the store nor the database', async () => {
    const { first, syncCode } = await createSyncedPhones();
    const syncRows = await first.services.connection.getAllAsync('SELECT * FROM sync_state');

    const text = JSON.stringify([first.getState(), await first.listRows(), syncRows]);

    expect([syncCode, 'fake-key'].filter((secret) => text.includes(secret))).toEqual([]);
});
