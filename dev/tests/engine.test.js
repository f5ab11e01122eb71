import { deleteSeries, saveSeries, skipOccurrence } from '@paytide/mobile/src/records';
import { createUpserts } from '@paytide/mobile/src/records/changeSet';
import { SyncError } from '@paytide/mobile/src/services/sync/SyncError';
import { dismissSkippedRows } from '@paytide/mobile/src/store/sync/engine';
import { buildReconciliation } from '@paytide/mobile/testing/recordFactories';

import { freezeDebounceTimers, syncInOrder } from './testing/phones';
import { createSyncedPhones, listExpenseNames, uploadInvalidExpense } from './testing/syncedPhones';

beforeAll(freezeDebounceTimers);

function renameRent(phone, name, localTime = '2027-01-13T09:00') {
    phone.services.clock.setLocalTime(localTime);
    return phone.commitEdit(saveSeries, { id: 'rent', name });
}

/** Commits `count` balance updates, each with `keyCount` occurrence keys of 50 characters. */
function addReconciliations(phone, count, keyCount) {
    const reconciliations = Array.from({ length: count }, (_, index) =>
        buildReconciliation({
            id: `update-${index}`,
            includedOccurrenceKeys: Array(keyCount).fill('k'.repeat(50)),
        }),
    );
    return phone.commitEdit(() => createUpserts('reconciliations', reconciliations));
}

async function readCursor({ services }) {
    return (await services.database.runTransaction((queries) => queries.readSyncState())).cursor;
}

test('an edit made offline on Monday reaches a phone that synced on Wednesday', async () => {
    const { first, second } = await createSyncedPhones();
    await renameRent(first, 'Monday', '2027-01-18T09:00');
    second.services.clock.setLocalTime('2027-01-20T09:00');

    await syncInOrder(second, first, second);

    expect(listExpenseNames(second)).toEqual(['Monday']);
});

test('the later of two edits wins, whichever is uploaded first', async () => {
    const { first, second } = await createSyncedPhones();
    await renameRent(first, 'Later', '2027-01-13T11:00');
    await renameRent(second, 'Earlier', '2027-01-13T10:00');

    await syncInOrder(first, second, first);

    expect([first, second].map(listExpenseNames)).toEqual([['Later'], ['Later']]);
});

test('a slow clock does not lose an edit to the version that it replaced', async () => {
    const { first, second } = await createSyncedPhones();
    await renameRent(first, 'Fast', '2027-01-14T09:00');
    await syncInOrder(first, second);

    await renameRent(second, 'Slow', '2027-01-12T09:00');
    await syncInOrder(second, first);

    expect(listExpenseNames(first)).toEqual(['Slow']);
});

test('an edit made during a request is uploaded too', async () => {
    const { first, second } = await createSyncedPhones();
    await renameRent(first, 'Sent');
    first.interceptNextExchange(async (sendRequest) => {
        await renameRent(first, 'During');
        return sendRequest();
    });

    await syncInOrder(first, second);

    expect([first, second].map(listExpenseNames)).toEqual([['During'], ['During']]);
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

test.each([
    ['the deletion', ({ first, second }) => [first, second, first]],
    ['the edit', ({ first, second }) => [second, first, second, first]],
])(
    'a series edited after its deletion keeps its children when %s syncs first',
    async (_, order) => {
        const phones = await createSyncedPhones({ maxPageRows: 1 });
        const { first, second } = phones;
        await first.commitEdit(skipOccurrence, { seriesId: 'rent', key: 'rent:2027-02-20' });
        await syncInOrder(first, second);
        await first.commitEdit(deleteSeries, { id: 'rent' });
        await renameRent(second, 'Kept', '2027-01-13T10:00');

        await syncInOrder(...order(phones));

        expect(first.getRecords()).toMatchObject({
            expenses: [{ name: 'Kept' }],
            amountSegments: [{ amount: 120_000 }],
            overrides: [{ originalDate: '2027-02-20', skipped: true }],
        });
    },
);

test('a series stays deleted when only its child record is edited', async () => {
    const { first, second } = await createSyncedPhones();
    await first.commitEdit(deleteSeries, { id: 'rent' });
    second.services.clock.setLocalTime('2027-01-13T10:00');
    await second.commitEdit(skipOccurrence, { seriesId: 'rent', key: 'rent:2027-02-20' });

    await syncInOrder(first, second, first);

    expect(second.getRecords()).toMatchObject({ expenses: [], overrides: [] });
});

test('a 422 holds back only the row that it names', async () => {
    const { first, second } = await createSyncedPhones();
    await addReconciliations(first, 1, 1000);
    await renameRent(first, 'Flat');

    await syncInOrder(first, second);

    expect(first.getStatus()).toMatchObject({ errorCode: null, heldRowCount: 1 });
    expect(second.getRecords()).toMatchObject({
        expenses: [{ name: 'Flat' }],
        reconciliations: [],
    });
});

test('large rows are uploaded in requests of at most 512 KiB', async () => {
    const { first, second } = await createSyncedPhones();
    await addReconciliations(first, 25, 400);
    const changeCounts = [];
    first.interceptExchange = (sendRequest, { changes }) => {
        changeCounts.push(changes.length);
        return sendRequest();
    };

    await syncInOrder(first, second);

    expect(changeCounts).toEqual([18, 7]);
    expect(second.getRecords().reconciliations).toHaveLength(25);
});

test('a 413 makes the requests smaller', async () => {
    const { first, second } = await createSyncedPhones({ maxRequestRows: 3 });
    await addReconciliations(first, 20, 0);

    await syncInOrder(first, second);

    expect(second.getRecords().reconciliations).toHaveLength(20);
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
    await uploadInvalidExpense(phones, 1);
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
    await uploadInvalidExpense(phones, 2);

    await second.syncNow();

    expect([second.getStatus().errorCode, await readCursor(second)]).toEqual(['newer_schema', 3]);
});
