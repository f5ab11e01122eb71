import { deleteAccount, deleteSeries, updateSeries } from '@paytide/mobile/src/records';
import { SyncError } from '@paytide/mobile/src/services/sync/SyncError';
import { appBackgrounded, appForegrounded } from '@paytide/mobile/src/store/sessionSlice';
import { loadStoredData } from '@paytide/mobile/src/store/startup';
import {
    createCloudCopy,
    deleteCloudCopy,
    disconnectSync,
    joinCloudCopy,
    listConnectedDevices,
    readSyncCode,
    setSyncEnabled,
} from '@paytide/mobile/src/store/sync/connection';
import { replaceAllRecords } from '@paytide/mobile/src/store/userData';
import { buildAccount, buildRecords } from '@paytide/mobile/testing/recordFactories';

import { createPhone, isUpload, syncInOrder } from './testing/phones';
import { createSyncedPhones, listExpenseNames, RENT_RECORDS } from './testing/syncedPhones';

const RENAME_INPUT = { id: 'rent', name: 'Flat' };

/** Returns a mock that is called at the start of each run, which is a request without uploads. */
function spyOnRuns(phone) {
    const runSpy = jest.fn();
    phone.interceptExchange = (sendRequest, body) => {
        if (!isUpload(body)) {
            runSpy(Date.now());
        }
        return sendRequest();
    };
    return runSpy;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

describe('a sync starts', () => {
    test('once, a second after the last of several changes', async () => {
        const { first } = await createSyncedPhones();
        const runSpy = spyOnRuns(first);

        await first.commitEdit(updateSeries, { id: 'rent', name: 'Draft' });
        await jest.advanceTimersByTimeAsync(900);
        await first.commitEdit(updateSeries, RENAME_INPUT);
        await jest.advanceTimersByTimeAsync(900);
        expect(runSpy).toHaveBeenCalledTimes(0);
        await jest.advanceTimersByTimeAsync(5000);

        expect(runSpy).toHaveBeenCalledTimes(1);
    });

    test('at once when the app is left after a change', async () => {
        const { first } = await createSyncedPhones();
        const runSpy = spyOnRuns(first);
        await first.commitEdit(updateSeries, RENAME_INPUT);

        first.dispatch(appBackgrounded());
        await jest.advanceTimersByTimeAsync(1);

        expect(runSpy).toHaveBeenCalledTimes(1);
    });

    test('at once when a change commits after the app was left', async () => {
        const { first } = await createSyncedPhones();
        const runSpy = spyOnRuns(first);
        first.dispatch(appBackgrounded());

        await first.commitEdit(updateSeries, RENAME_INPUT);
        await jest.advanceTimersByTimeAsync(1);

        expect(runSpy).toHaveBeenCalledTimes(1);
    });

    test.each([
        ['at start-up', loadStoredData],
        ['on foreground', appForegrounded],
    ])('%s', async (_trigger, createAction) => {
        const { first, second } = await createSyncedPhones();
        await first.commitEdit(updateSeries, RENAME_INPUT);
        await first.syncNow();

        second.dispatch(createAction());
        await jest.advanceTimersByTimeAsync(1);

        expect(listExpenseNames(second)).toEqual(['Flat']);
    });

    test('every 30 seconds until the app is left', async () => {
        const { first } = await createSyncedPhones();
        const runSpy = spyOnRuns(first);

        await jest.advanceTimersByTimeAsync(95_000);
        first.dispatch(appBackgrounded());
        await jest.advanceTimersByTimeAsync(95_000);

        expect(runSpy).toHaveBeenCalledTimes(3);
    });

    test('after each failure, with a delay that doubles up to five minutes', async () => {
        const { server, first } = await createSyncedPhones();
        const runSpy = spyOnRuns(first);
        server.switches.fault = 'offline';

        await first.syncNow();
        await jest.advanceTimersByTimeAsync(920_000);

        const times = runSpy.mock.calls.flat();
        expect(times.slice(1).map((time, index) => (time - times[index]) / 1000)).toEqual([
            5, 10, 20, 40, 80, 160, 300, 300,
        ]);
    });
});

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

describe('a deleted account', () => {
    const deletePersonal = (phone) => phone.commitEdit(deleteAccount, { id: 'personal' });

    test('comes back on joining, when it was deleted on a disconnected phone', async () => {
        const { first, second, syncCode } = await createSyncedPhones();
        await second.dispatch(disconnectSync());
        await deletePersonal(second);

        await second.dispatch(joinCloudCopy(syncCode));
        await first.syncNow();

        expect([first, second].map(listExpenseNames)).toEqual([['Rent'], ['Rent']]);
    });

    test('reaches both phones again from a backup and a new cloud copy', async () => {
        const { first, second } = await createSyncedPhones();
        await deletePersonal(first);
        await syncInOrder(first, second);
        await first.dispatch(replaceAllRecords(RENT_RECORDS));
        await first.dispatch(createCloudCopy());
        await first.syncNow();

        await second.dispatch(joinCloudCopy(await first.dispatch(readSyncCode())));
        await first.syncNow();

        expect([first, second].map(listExpenseNames)).toEqual([['Rent'], ['Rent']]);
    });

    test('stays deleted when its phone reconnects with the same code', async () => {
        const { first, second, syncCode } = await createSyncedPhones();
        await deletePersonal(second);

        await second.dispatch(joinCloudCopy(syncCode));
        await first.syncNow();

        expect([first, second].map(listExpenseNames)).toEqual([[], []]);
    });
});

describe('a deleted bill stays deleted in a new cloud copy', () => {
    const deleteRent = (phone) => phone.commitEdit(deleteSeries, { id: 'rent' });

    async function moveToNewCopy(creator, joiner) {
        await creator.dispatch(createCloudCopy());
        await creator.syncNow();
        await joiner.dispatch(joinCloudCopy(await creator.dispatch(readSyncCode())));
        await creator.syncNow();
    }

    test.each([
        ['the phone that starts it', ({ first }) => first],
        ['the phone that joins it', ({ second }) => second],
    ])('when it was deleted on %s', async (_phone, pickPhone) => {
        const phones = await createSyncedPhones();
        const { first, second } = phones;
        await first.dispatch(deleteCloudCopy());
        await deleteRent(pickPhone(phones));

        await moveToNewCopy(first, second);

        expect([first, second].map(listExpenseNames)).toEqual([[], []]);
    });

    test('when the phone that starts it had disconnected', async () => {
        const { first, second } = await createSyncedPhones();
        await first.dispatch(disconnectSync());
        await deleteRent(first);

        await moveToNewCopy(first, second);

        expect([first, second].map(listExpenseNames)).toEqual([[], []]);
    });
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
