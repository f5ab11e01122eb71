import { deleteSeries, saveReconciliation, updateSeries } from '@paytide/mobile/src/records';
import { deriveRecordId } from '@paytide/mobile/src/records/recordIds';
import { SyncError } from '@paytide/mobile/src/services/sync/SyncError';
import { joinCloudCopy } from '@paytide/mobile/src/store/sync/connection';

import { freezeSyncTimers, syncInOrder } from './testing/phones';
import { createSyncedPhones, registerUploader, RENT_RECORDS } from './testing/syncedPhones';
import { getBalance, listQuestions } from './testing/twoPhonePlan';

const RECORD_KEYS = Object.entries(RENT_RECORDS).flatMap(([table, records]) =>
    records.map(({ id }) => ({ table, id })),
);

beforeAll(freezeSyncTimers);

/** Syncs `phone` against a stand-in that merges `fields` into the first page. */
function syncWithPage(phone, fields) {
    phone.interceptNextExchange(async (sendRequest) => ({ ...(await sendRequest()), ...fields }));
    return phone.syncNow();
}

async function readCloudCopy(phones) {
    const { changes, tombstones } = await (await registerUploader(phones))({});
    return { changes, tombstones };
}

test.each([0, Date.parse('2030-01-01'), Number.MAX_SAFE_INTEGER])(
    'tombstones forged at %i delete nothing, and raise one question',
    async (deletedAt) => {
        const { second } = await createSyncedPhones();
        const tombstones = RECORD_KEYS.map((key) => ({ ...key, deletedAt, proof: '0.forged' }));

        await syncWithPage(second, { tombstones });

        expect(second.getRecords()).toEqual(RENT_RECORDS);
        expect(listQuestions(second)).toEqual(['deletionRequest accounts/personal']);
    },
);

test('a tombstone at the largest timestamp does not stop a balance update', async () => {
    const phones = await createSyncedPhones();
    const { first } = phones;
    const id = deriveRecordId('reconciliations', 'personal', '2027-01-13');
    const tombstones = [{ table: 'reconciliations', id, deletedAt: Number.MAX_SAFE_INTEGER }];
    await (
        await registerUploader(phones)
    )({ tombstones, schemaVersion: 2 });
    await first.syncNow();

    await first.commitEdit(saveReconciliation, { accountId: 'personal', reportedBalance: 7000 });
    await first.syncNow();

    expect([getBalance(first, '2027-01-13'), listQuestions(first)]).toEqual([7000, []]);
    expect(first.getStatus()).toMatchObject({ errorCode: null, rejectedRowCount: 1 });
});

test.each([
    ['a new amount', [updateSeries, { id: 'rent', amount: 130_000 }], 70_000],
    ['a deletion', [deleteSeries, { id: 'rent' }], 200_000],
])('replayed records do not undo %s', async (_change, edit, expectedBalance) => {
    const phones = await createSyncedPhones();
    const { first, second } = phones;
    const oldCopy = await readCloudCopy(phones);
    await first.commitEdit(...edit);
    await syncInOrder(first, second);

    await syncWithPage(second, oldCopy);

    expect([getBalance(second, '2027-01-20'), listQuestions(second)]).toEqual([
        expectedBalance,
        [],
    ]);
});

test('replayed tombstones do not undo an Undo', async () => {
    const phones = await createSyncedPhones();
    const { first, second } = phones;
    const undoEdit = await first.commitEdit(deleteSeries, { id: 'rent' });
    await first.syncNow();
    const oldCopy = await readCloudCopy(phones);
    await first.commitEdit(undoEdit);
    await syncInOrder(first, second);

    await syncWithPage(second, oldCopy);

    expect([getBalance(second, '2027-01-20'), listQuestions(second)]).toEqual([80_000, []]);
});

test("one record's ciphertext under another's id changes nothing", async () => {
    const phones = await createSyncedPhones();
    const { changes } = await readCloudCopy(phones);

    await syncWithPage(phones.second, {
        changes: changes.map((change, index) => ({ ...change, data: changes.at(index - 1).data })),
    });

    expect(phones.second.getRecords()).toEqual(RENT_RECORDS);
    expect(phones.second.getStatus().skippedRowCount).toBe(3);
});

test('a server that withholds every record removes none, and acknowledges no edit', async () => {
    const { second } = await createSyncedPhones();
    await second.commitEdit(updateSeries, { id: 'rent', amount: 130_000 });
    second.interceptExchange = async (sendRequest) => ({ ...(await sendRequest()), changes: [] });

    await second.syncNow();

    expect(getBalance(second, '2027-01-20')).toBe(70_000);
    expect(second.getStatus().errorCode).toBe('no_progress');
});

test("a server's clock outside the calendar is ignored", async () => {
    const { second } = await createSyncedPhones();

    await syncWithPage(second, { currentTime: Number.MAX_SAFE_INTEGER });

    expect(second.getStatus().clockOffsetMs).toBe(0);
});

describe.each([
    ['hasMore', async (sendRequest) => ({ ...(await sendRequest()), hasMore: true })],
    ['409', () => Promise.reject(new SyncError('cursor_ahead', 'since is unknown'))],
])('an endless %s', (_response, intercept) => {
    test('ends a run after ten requests', async () => {
        const { second } = await createSyncedPhones();
        second.interceptExchange = jest.fn(intercept);

        await second.syncNow();

        expect(second.interceptExchange).toHaveBeenCalledTimes(10);
        expect(second.getStatus().errorCode).toBe('no_progress');
    });

    test('fails a join', async () => {
        const { addPhone, syncCode } = await createSyncedPhones();
        const third = await addPhone();
        third.interceptExchange = intercept;

        await expect(third.dispatch(joinCloudCopy(syncCode))).rejects.toThrow(SyncError);
    });
});

test('a server that predates conditional uploads receives none', async () => {
    const { first, second } = await createSyncedPhones();
    await first.commitEdit(deleteSeries, { id: 'rent' });

    await syncWithPage(first, { isStored: undefined });
    await second.syncNow();

    expect(first.getStatus().errorCode).toBe('outdated_server');
    expect(second.getRecords()).toEqual(RENT_RECORDS);
});
