import { commitLocalChanges } from '@paytide/mobile/src/store/commits';
import { selectRecords } from '@paytide/mobile/src/store/selectors';
import {
    createCloudCopy,
    joinCloudCopy,
    readSyncCode,
} from '@paytide/mobile/src/store/sync/connection';
import { syncNow } from '@paytide/mobile/src/store/sync/engine';
import { createTestStore } from '@paytide/mobile/testing/testServices';

/**
 * Creates a phone: the real store on real SQL, syncing through `client`. It takes the options of
 * createTestStore. Setting `phone.interceptExchange(sendRequest, body)` wraps each sync request.
 */
export async function createPhone(client, options) {
    const phone = { interceptExchange: (sendRequest) => sendRequest() };
    const syncClient = {
        ...client,
        exchangeRows: (syncKey, body) =>
            phone.interceptExchange(() => client.exchangeRows(syncKey, body), body),
    };
    const { store, services } = await createTestStore({ syncClient, ...options });
    return Object.assign(phone, {
        services,
        dispatch: store.dispatch,
        getState: store.getState,
        getRecords: () => selectRecords(store.getState()),
        getStatus: () => store.getState().sync,
        syncNow: () => store.dispatch(syncNow()),
        commitEdit: (edit, input) => store.dispatch(commitLocalChanges(edit, input)),

        /** Lists every stored row, tombstones included, in key order. */
        listRows: () =>
            services.database.runTransaction(() =>
                services.connection.getAllAsync('SELECT * FROM records ORDER BY table_name, id'),
            ),

        /** Wraps the next sync request only. */
        interceptNextExchange(intercept) {
            const previousIntercept = phone.interceptExchange;
            phone.interceptExchange = (sendRequest) => {
                phone.interceptExchange = previousIntercept;
                return intercept(sendRequest);
            };
        },
    });
}

/** Turns sync on at the first of `phones`, joins the others, and returns the sync code. */
export async function connectPhones([firstPhone, ...otherPhones]) {
    await firstPhone.dispatch(createCloudCopy());
    await firstPhone.syncNow();
    const syncCode = await firstPhone.dispatch(readSyncCode());
    for (const phone of otherPhones) {
        await phone.dispatch(joinCloudCopy(syncCode));
    }
    return syncCode;
}

/** Syncs each of `phones`, one after another. */
export async function syncInOrder(...phones) {
    for (const phone of phones) {
        await phone.syncNow();
    }
}

/** Stops debounced syncs from starting by themselves, so that a test decides the order of events. */
export function freezeDebounceTimers() {
    const { setTimeout: setRealTimeout } = global;
    jest.spyOn(global, 'setTimeout').mockImplementation((callback, delayMs) =>
        delayMs > 0 ? null : setRealTimeout(callback),
    );
}
