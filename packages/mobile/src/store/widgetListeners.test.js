import { createTestServices } from '../../testing/testServices';
import { buildWidgetRecords, setStartBalance } from '../../testing/widgetRecords';
import { commitLocalChanges } from './commits';
import { createStore } from './createStore';
import { recordsLoaded, rowsCommitted } from './recordsSlice';
import { appBackgrounded, appForegrounded, refreshEnvironment } from './sessionSlice';
import { updateSettings } from './settingsSlice';
import { loadStoredData } from './startup';

const waitForSnapshot = () => jest.advanceTimersByTimeAsync(1000);
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

let store;
let services;
let snapshots;

function saveBalance(startBalance) {
    return store.dispatch(commitLocalChanges(setStartBalance, { id: 'personal', startBalance }));
}

const listBalances = () => snapshots.map(({ accounts }) => accounts[0].balanceToday);

beforeEach(async () => {
    services = await createTestServices({ records: buildWidgetRecords() });
    snapshots = services.widgetBridge.snapshots;
    jest.useFakeTimers();
    store = createStore(services);
    await store.dispatch(loadStoredData());
    await waitForSnapshot();
});

afterEach(() => jest.useRealTimers());

test('start-up publishes one snapshot', () => {
    expect(listBalances()).toEqual([50000]);
});

test('a save completes before its snapshot is published', async () => {
    await saveBalance(100);
    await flushPromises();

    expect(listBalances()).toEqual([50000]);
});

test('saves in quick succession publish one snapshot', async () => {
    await saveBalance(100);
    await saveBalance(200);
    await waitForSnapshot();

    expect(listBalances()).toEqual([50000, 200]);
});

test('leaving the app publishes the pending snapshot without a timer', async () => {
    await saveBalance(100);
    store.dispatch(appBackgrounded());
    await flushPromises();

    expect(listBalances()).toEqual([50000, 100]);
});

test('a sync that ends in the background publishes without a timer', async () => {
    const record = { ...store.getState().records.accounts.personal, startBalance: 300 };
    const rows = [{ table: 'accounts', id: 'personal', record }];
    store.dispatch(appBackgrounded());
    store.dispatch(rowsCommitted({ rows, origin: 'remote' }));
    await flushPromises();

    expect(listBalances()).toEqual([50000, 300]);
});

test('a foreground renews generatedAt', async () => {
    services.clock.setLocalTime('2027-01-13T20:00');
    store.dispatch(appForegrounded());
    await waitForSnapshot();

    expect(snapshots[1].generatedAt).toBe(Date.parse('2027-01-13T20:00'));
});

test("midnight publishes the new date's balance", async () => {
    services.clock.setLocalTime('2027-01-14T00:00');
    store.dispatch(refreshEnvironment());
    await waitForSnapshot();

    expect(listBalances()).toEqual([50000, 44000]);
});

test('hiding amounts publishes a snapshot without them', async () => {
    await store.dispatch(updateSettings({ hideAmounts: true }));
    await waitForSnapshot();

    expect(listBalances()).toEqual([50000, null]);
});

test('switching the active account publishes nothing', async () => {
    await store.dispatch(updateSettings({ activeScopeId: 'business' }));
    await waitForSnapshot();

    expect(snapshots).toHaveLength(1);
});

test('erasing all data empties the snapshot', async () => {
    store.dispatch(recordsLoaded({ rows: [] }));
    await waitForSnapshot();

    expect(snapshots[1]).toEqual({
        generatedAt: Date.parse('2027-01-13T09:00'),
        appearance: 'system',
        defaultScopeId: null,
        accounts: [],
        combined: null,
    });
});
