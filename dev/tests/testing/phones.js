import { commitLocalChanges } from '@paytide/mobile/src/store/commits';
import { selectRecords } from '@paytide/mobile/src/store/selectors';
import { appBackgrounded } from '@paytide/mobile/src/store/sessionSlice';
import {
    createCloudCopy,
    joinCloudCopy,
    readSyncCode,
} from '@paytide/mobile/src/store/sync/connection';
import { syncNow } from '@paytide/mobile/src/store/sync/engine';
import { selectReviewItems } from '@paytide/mobile/src/store/sync/review';
import { createTestStore } from '@paytide/mobile/testing/testServices';

const createdStores = [];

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
    createdStores.push(store);
    return Object.assign(phone, {
        services,
        dispatch: store.dispatch,
        getState: store.getState,
        getRecords: () => selectRecords(store.getState()),
        getStatus: () => store.getState().sync,
        getReviewItems: () => selectReviewItems(store.getState()),
        syncNow: () => store.dispatch(syncNow()),
        commitEdit: (edit, input) => store.dispatch(commitLocalChanges(edit, input)),

        /** Lists every stored row, tombstones included, in key order. */
        listRows: () =>
            services.database.runTransaction(() =>
                services.connection.getAllAsync(
                    'SELECT * FROM records WHERE generation >= 0 ORDER BY table_name, id',
                ),
            ),

        /** Wraps only the next sync request whose body passes `isMatch`. */
        interceptNextExchange(intercept, isMatch = () => true) {
            const previousIntercept = phone.interceptExchange;
            phone.interceptExchange = (sendRequest, body) => {
                if (!isMatch(body)) {
                    return previousIntercept(sendRequest, body);
                }
                phone.interceptExchange = previousIntercept;
                return intercept(sendRequest);
            };
        },
    });
}

export function isUpload({ changes, tombstones }) {
    return changes.length + tombstones.length > 0;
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

/** Ends the periodic syncs of every phone, whose real timers would keep Jest from exiting. */
export function stopPeriodicSyncs() {
    createdStores.splice(0).forEach((store) => store.dispatch(appBackgrounded()));
}

/** Stops debounced and periodic syncs from starting by themselves, so that a test decides the order of events. */
export function freezeSyncTimers() {
    const { setTimeout: setRealTimeout } = global;
    jest.spyOn(global, 'setTimeout').mockImplementation((callback, delayMs) =>
        delayMs > 0 ? null : setRealTimeout(callback),
    );
}
