import { updateSeries } from '@paytide/mobile/src/records';
import { SyncError } from '@paytide/mobile/src/services/sync/SyncError';
import { selectErrorLog } from '@paytide/mobile/src/store/errorLog';
import { loadStoredData } from '@paytide/mobile/src/store/startup';
import { dismissSkippedRows } from '@paytide/mobile/src/store/sync/engine';

import { freezeSyncTimers, isUpload, syncInOrder } from './testing/phones';
import {
    createSyncedPhones,
    listExpenseNames,
    readCursor,
    renameRent,
    uploadInvalidExpense,
} from './testing/syncedPhones';
import { listQuestions } from './testing/twoPhonePlan';

const DAY_MS = 24 * 60 * 60 * 1000;

beforeAll(freezeSyncTimers);

test('an edit made offline on Monday reaches a phone that synced on Wednesday', async () => {
    const { clock, first, second } = await createSyncedPhones();
    await renameRent(first, 'Monday');
    clock.advance(2 * DAY_MS);

    await syncInOrder(second, first, second);

    expect(listExpenseNames(second)).toEqual(['Monday']);
});

test('a clock that was set back does not lose an edit to the version that it replaced', async () => {
    const { clock, first, second } = await createSyncedPhones();
    await renameRent(first, 'Fast');
    await syncInOrder(first, second);

    clock.advance(-DAY_MS);
    await renameRent(second, 'Slow');
    await syncInOrder(second, first);

    expect(listExpenseNames(first)).toEqual(['Slow']);
});

test("an upload that crosses another phone's is merged and sent again", async () => {
    const { first, second } = await createSyncedPhones();
    await renameRent(first, 'Flat');
    first.interceptNextExchange(async (sendRequest) => {
        await second.commitEdit(updateSeries, { id: 'rent', icon: 'home' });
        await second.syncNow();
        return sendRequest();
    }, isUpload);

    await syncInOrder(first, second);

    expect(second.getRecords().expenses).toMatchObject([{ name: 'Flat', icon: 'home' }]);
});

test('an edit made during a request is uploaded too', async () => {
    const { first, second } = await createSyncedPhones();
    await renameRent(first, 'Sent');
    first.interceptNextExchange(async (sendRequest) => {
        await renameRent(first, 'During');
        return sendRequest();
    }, isUpload);

    await syncInOrder(first, second);

    expect([first, second].map(listExpenseNames)).toEqual([['During'], ['During']]);
    expect(listQuestions(first)).toEqual([]);
});

test('a lost response is reported, and the next sync recovers', async () => {
    const { first, second } = await createSyncedPhones();
    await renameRent(first, 'Flat');
    await first.syncNow();
    second.interceptNextExchange(async (sendRequest) => {
        await sendRequest();
        throw new SyncError('network_error', 'The response was lost');
    });

    await second.syncNow();
    expect(second.getStatus().errorCode).toBe('network_error');
    await second.syncNow();

    expect([second.getStatus().errorCode, listExpenseNames(second)]).toEqual([null, ['Flat']]);
});

test('a failed write keeps the cursor, so the rows arrive with the next sync', async () => {
    const { first, second } = await createSyncedPhones();
    await renameRent(first, 'Flat');
    await first.syncNow();
    const { connection } = second.services;
    await connection.execAsync(
        "CREATE TRIGGER fault BEFORE INSERT ON records BEGIN SELECT RAISE(FAIL, 'disk full'); END",
    );

    await second.syncNow();
    expect(second.getStatus().errorCode).toBe('storage_error');
    await connection.execAsync('DROP TRIGGER fault');
    await second.syncNow();

    expect(listExpenseNames(second)).toEqual(['Flat']);
});

test('calls during a run share one later run, and no requests overlap', async () => {
    const { first } = await createSyncedPhones();
    const events = [];
    let laterRuns;
    first.interceptExchange = async (sendRequest) => {
        events.push('start');
        laterRuns ??= Promise.all([first.syncNow(), first.syncNow(), first.syncNow()]);
        await new Promise((resolve) => setTimeout(resolve, 0));
        events.push('end');
        return sendRequest();
    };

    await first.syncNow();
    await laterRuns;

    expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('after a server restore, a phone uploads what the server lost', async () => {
    const { server, first, second } = await createSyncedPhones();
    const backup = server.createBackup();
    await renameRent(first, 'After the backup');
    await first.syncNow();

    server.restoreBackup(backup);
    await syncInOrder(first, second);

    expect(listExpenseNames(second)).toEqual(['After the backup']);
});

test('a bug is not reported as a storage error, and is logged across a restart', async () => {
    const { first } = await createSyncedPhones();
    first.interceptNextExchange(() => Promise.reject(new TypeError('Rent is not a function')));

    await first.syncNow();
    expect(first.getStatus().errorCode).toBe('unexpected_error');
    await first.dispatch(loadStoredData());

    expect(selectErrorLog(first.getState())).toMatchObject([
        { source: 'sync', summary: 'TypeError' },
    ]);
});

test('an unreadable local row is not uploaded as a deletion', async () => {
    const { first, second } = await createSyncedPhones();
    await first.services.connection.execAsync(
        "UPDATE records SET data = '{', is_pending = 1 WHERE id = 'rent'",
    );

    await syncInOrder(first, second);

    expect([first.getStatus().errorCode, listExpenseNames(second)]).toEqual([null, ['Rent']]);
});

test('an invalid record is passed over, and counted until dismissed', async () => {
    const phones = await createSyncedPhones();
    const { first, second } = phones;
    await uploadInvalidExpense(phones, 2);
    await renameRent(first, 'Flat');

    await syncInOrder(first, second, second);
    expect([second.getStatus().skippedRowCount, listExpenseNames(second)]).toEqual([1, ['Flat']]);
    await second.dispatch(dismissSkippedRows());
    await second.syncNow();

    expect(second.getStatus().skippedRowCount).toBe(0);
});

test('a record from a newer schemaVersion holds the cursor', async () => {
    const phones = await createSyncedPhones();
    const { second } = phones;
    await uploadInvalidExpense(phones, 3);

    await second.syncNow();

    expect([second.getStatus().errorCode, await readCursor(second)]).toEqual(['newer_schema', 3]);
});

test("a pending edit is kept here, and never replaces a newer schema's records", async () => {
    const phones = await createSyncedPhones();
    const { second } = phones;
    await renameRent(second, 'Flat');
    await uploadInvalidExpense(phones, 3);
    second.interceptExchange = jest.fn((sendRequest) => sendRequest());

    await second.syncNow();

    expect(second.interceptExchange.mock.calls.map(([, body]) => isUpload(body))).toEqual([false]);
    expect([second.getStatus().errorCode, listExpenseNames(second)]).toEqual([
        'newer_schema',
        ['Flat'],
    ]);
});
