import { buildAccount } from '../../testing/recordFactories';
import { createTestStore } from '../../testing/testServices';
import { createDeletions, createUpserts } from '../records/changeSet';
import { commitLocalChanges } from './commits';
import { selectRecords } from './selectors';

const FUTURE_TIMESTAMP = 4000000000000;

function createAccountStore(fields) {
    return createTestStore({ records: { accounts: [buildAccount(fields)] } });
}

function changeAccount(records, fields) {
    return createUpserts('accounts', [{ ...records.accounts[0], ...fields }]);
}

function removeAccount(records) {
    return createDeletions('accounts', records.accounts);
}

function listAccounts(store) {
    return selectRecords(store.getState()).accounts;
}

test('an edit is stamped with the current time', async () => {
    const { store, services } = await createAccountStore();
    services.clock.setLocalTime('2027-01-13T09:00Z');

    await store.dispatch(commitLocalChanges(changeAccount, { name: 'Joint' }));

    expect(listAccounts(store)).toMatchObject([{ name: 'Joint', updatedAt: 1799830800000 }]);
});

test('a timestamp advances when the clock is behind the previous version', async () => {
    const { store } = await createAccountStore({ updatedAt: FUTURE_TIMESTAMP });

    await store.dispatch(commitLocalChanges(changeAccount, { name: 'Joint' }));

    expect(listAccounts(store)[0].updatedAt).toBe(4000000000001);
});

test('an edit that changes nothing keeps the timestamp', async () => {
    const { store } = await createAccountStore({ updatedAt: 7 });

    await store.dispatch(commitLocalChanges(changeAccount, { name: 'Personal' }));

    expect(listAccounts(store)[0].updatedAt).toBe(7);
});

/** Returns a store whose account has been sent to other phones. */
async function createSharedAccountStore() {
    const { store, services } = await createAccountStore();
    services.clock.setLocalTime('2027-01-13T09:00Z');
    await services.database.runTransaction((queries) =>
        queries.markRowsSent([{ table: 'accounts', id: 'personal' }]),
    );
    return { store, services };
}

function listStoredRows({ connection }) {
    return connection.getAllAsync(
        'SELECT generation, updated_at, data IS NULL AS is_deleted, is_pending FROM records',
    );
}

test('a deletion leaves a pending tombstone', async () => {
    const { store, services } = await createSharedAccountStore();

    await store.dispatch(commitLocalChanges(removeAccount));

    expect(await listStoredRows(services)).toEqual([
        { generation: 0, updated_at: 1799830800000, is_deleted: 1, is_pending: 1 },
    ]);
});

test('deleting a record that never left the phone leaves nothing to upload', async () => {
    const { store, services } = await createAccountStore();

    await store.dispatch(commitLocalChanges(removeAccount));

    expect(await listStoredRows(services)).toMatchObject([{ is_deleted: 1, is_pending: 0 }]);
});

test('undoing a deletion restores the record in the next generation', async () => {
    const { store, services } = await createSharedAccountStore();
    const undoEdit = await store.dispatch(commitLocalChanges(removeAccount));

    await store.dispatch(commitLocalChanges(undoEdit));

    expect(listAccounts(store)).toEqual([buildAccount({ updatedAt: 1799830800000 })]);
    expect(await listStoredRows(services)).toMatchObject([{ generation: 1, is_pending: 1 }]);
});

test('an undo keeps a later change of another field', async () => {
    const { store } = await createAccountStore();
    const undoEdit = await store.dispatch(commitLocalChanges(changeAccount, { name: 'Joint' }));
    await store.dispatch(commitLocalChanges(changeAccount, { kind: 'business' }));

    await store.dispatch(commitLocalChanges(undoEdit));

    expect(listAccounts(store)).toMatchObject([{ name: 'Personal', kind: 'business' }]);
});

test('an undo does not bring back a record that was deleted later', async () => {
    const { store } = await createAccountStore();
    const undoEdit = await store.dispatch(commitLocalChanges(changeAccount, { name: 'Joint' }));
    await store.dispatch(commitLocalChanges(removeAccount));

    await store.dispatch(commitLocalChanges(undoEdit));

    expect(listAccounts(store)).toEqual([]);
});

test('an edit sees the edit that was dispatched just before it', async () => {
    const { store } = await createAccountStore();

    await Promise.all([
        store.dispatch(commitLocalChanges(changeAccount, { name: 'Joint' })),
        store.dispatch(commitLocalChanges(changeAccount, { kind: 'business' })),
    ]);

    expect(listAccounts(store)).toMatchObject([{ name: 'Joint', kind: 'business' }]);
});

test('an invalid record is rejected', async () => {
    const { store } = await createAccountStore();

    await expect(store.dispatch(commitLocalChanges(changeAccount, { name: '' }))).rejects.toThrow(
        'nameRequired',
    );
});

test('a full disk rejects the edit and leaves the store unchanged', async () => {
    const { store, services } = await createAccountStore();
    const accounts = Array.from({ length: 50 }, (_, index) => buildAccount({ id: `new-${index}` }));
    await services.connection.execAsync('PRAGMA max_page_count = 1');

    await expect(
        store.dispatch(commitLocalChanges(() => createUpserts('accounts', accounts))),
    ).rejects.toThrow();

    expect(listAccounts(store)).toEqual([buildAccount()]);
});
