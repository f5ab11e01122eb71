import { deleteSeries } from '@paytide/mobile/src/records';
import { createUpserts } from '@paytide/mobile/src/records/changeSet';
import { SyncError } from '@paytide/mobile/src/services/sync/SyncError';
import { buildReconciliation } from '@paytide/mobile/testing/recordFactories';

import { freezeSyncTimers, isUpload, syncInOrder } from './testing/phones';
import {
    createSyncedPhones,
    listExpenseNames,
    readCursor,
    renameRent,
} from './testing/syncedPhones';

beforeAll(freezeSyncTimers);

/** Records the number of rows in each upload of `phone`. */
function countUploadedRows(phone) {
    const rowCounts = [];
    phone.interceptExchange = (sendRequest, body) => {
        if (isUpload(body)) {
            rowCounts.push(body.changes.length + body.tombstones.length);
        }
        return sendRequest();
    };
    return rowCounts;
}

/** Commits `count` balance updates, each with `keyCount` occurrence keys of 50 characters. */
function addReconciliations(phone, count, keyCount, prefix = 'update') {
    const reconciliations = Array.from({ length: count }, (_, index) =>
        buildReconciliation({
            id: `${prefix}-${index}`,
            includedOccurrenceKeys: Array(keyCount).fill('k'.repeat(50)),
        }),
    );
    return phone.commitEdit(() => createUpserts('reconciliations', reconciliations));
}

test('an interrupted download shows nothing, and resumes after its last page', async () => {
    const { first, second } = await createSyncedPhones({ maxPageRows: 2 });
    await addReconciliations(first, 6, 0);
    await first.syncNow();
    second.interceptNextExchange(
        () => Promise.reject(new SyncError('internal_error', 'The third page failed')),
        ({ since }) => since === 7,
    );

    await second.syncNow();
    expect([second.getRecords().reconciliations.length, await readCursor(second)]).toEqual([0, 7]);
    await second.syncNow();

    expect(second.getRecords().reconciliations).toHaveLength(6);
});

test("a request ends between edits, so that one edit's rows go up together", async () => {
    const { first } = await createSyncedPhones();
    await addReconciliations(first, 300, 0, 'first');
    await addReconciliations(first, 250, 0, 'second');
    const rowCounts = countUploadedRows(first);

    await first.syncNow();

    expect(rowCounts).toEqual([300, 250]);
});

describe('with the quota full', () => {
    async function fillQuota() {
        const phones = await createSyncedPhones({ maxGroupRecords: 3 });
        await addReconciliations(phones.first, 2, 0);
        return phones;
    }

    test('a phone still downloads', async () => {
        const { first, second } = await fillQuota();
        await renameRent(second, 'Flat');

        await syncInOrder(second, first);

        expect(first.getStatus().errorCode).toBe('quota_exceeded');
        expect(listExpenseNames(first)).toEqual(['Flat']);
    });

    test('a deletion goes up even when the other edits still do not fit', async () => {
        const { first, second } = await fillQuota();
        await addReconciliations(first, 1, 0, 'extra');
        await first.commitEdit(deleteSeries, { id: 'rent' });

        await syncInOrder(first, second);

        expect(listExpenseNames(second)).toEqual([]);
        expect(first.getStatus().errorCode).toBe('quota_exceeded');
    });

    test('a deletion frees the space for an edit that was refused', async () => {
        const { first, second } = await fillQuota();
        await first.syncNow();
        await first.commitEdit(deleteSeries, { id: 'rent' });

        await syncInOrder(first, second);

        expect(second.getRecords().reconciliations).toHaveLength(2);
    });
});

test('a 422 holds back only the edit of the row that it names', async () => {
    const { first, second } = await createSyncedPhones({ maxDataBytes: 32 * 1024 });
    await addReconciliations(first, 1, 1000);
    await renameRent(first, 'Flat');

    await syncInOrder(first, second);

    expect(first.getStatus()).toMatchObject({ errorCode: null, rejectedRowCount: 1 });
    expect(second.getRecords()).toMatchObject({
        expenses: [{ name: 'Flat' }],
        reconciliations: [],
    });
});

test('a balance update that names an occurrence of each of 2,000 series syncs', async () => {
    const { first, second } = await createSyncedPhones();
    await addReconciliations(first, 1, 2000);

    await syncInOrder(first, second);

    expect(second.getRecords().reconciliations[0].includedOccurrenceKeys).toHaveLength(2000);
});

test('large rows are uploaded in requests of at most 256 KiB of records', async () => {
    const { first, second } = await createSyncedPhones();
    await addReconciliations(first, 25, 400);
    const rowCounts = countUploadedRows(first);

    await syncInOrder(first, second);

    expect(rowCounts).toEqual([12, 12, 1]);
    expect(second.getRecords().reconciliations).toHaveLength(25);
});

test('a 413 makes the requests smaller', async () => {
    const { first, second } = await createSyncedPhones({ maxRequestRows: 3 });
    await addReconciliations(first, 20, 0);

    await syncInOrder(first, second);

    expect(second.getRecords().reconciliations).toHaveLength(20);
});
