import { deleteAccount, deleteSeries, updateSeries } from '@paytide/mobile/src/records';
import {
    createCloudCopy,
    deleteCloudCopy,
    disconnectSync,
    joinCloudCopy,
    readSyncCode,
} from '@paytide/mobile/src/store/sync/connection';
import { replaceAllRecords } from '@paytide/mobile/src/store/userData';

import { freezeSyncTimers, syncInOrder } from './testing/phones';
import { createSyncedPhones, listExpenseNames, RENT_RECORDS } from './testing/syncedPhones';

beforeAll(freezeSyncTimers);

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

describe('after a restore and a new cloud copy, a phone that once undid a deletion joins', () => {
    test.each([
        ['a new name', [updateSeries, { id: 'rent', name: 'Flat' }], ['Flat']],
        ['a deletion', [deleteSeries, { id: 'rent' }], []],
    ])('and keeps %s', async (_change, edit, expectedNames) => {
        const { clock, first, second } = await createSyncedPhones();
        await second.commitEdit(await second.commitEdit(deleteSeries, { id: 'rent' }));
        await second.syncNow();
        clock.advance(60_000);
        await first.dispatch(replaceAllRecords(RENT_RECORDS));
        await first.dispatch(createCloudCopy());
        await first.syncNow();
        await first.commitEdit(...edit);
        await first.syncNow();

        await second.dispatch(joinCloudCopy(await first.dispatch(readSyncCode())));
        await first.syncNow();

        expect([first, second].map(listExpenseNames)).toEqual([expectedNames, expectedNames]);
    });
});
