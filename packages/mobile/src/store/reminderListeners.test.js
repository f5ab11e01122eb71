import { buildAccount, buildExpenseTables, buildRecords } from '../../testing/recordFactories';
import { createTestServices } from '../../testing/testServices';
import { saveOccurrence } from '../records';
import { commitLocalChanges } from './commits';
import { createStore } from './createStore';
import { appBackgrounded, appForegrounded } from './sessionSlice';
import { updateSettings } from './settingsSlice';
import { loadStoredData } from './startup';
import { eraseAllData } from './userData';

const RECORDS = buildRecords(
    { accounts: [buildAccount()] },
    buildExpenseTables({ amount: 120000, anchorDate: '2027-02-01', endDate: '2027-03-01' }),
);
const FEBRUARY_RENT = { seriesId: 'rent', key: 'rent:2027-02-01' };

const waitForDebounce = () => jest.advanceTimersByTimeAsync(1000);

async function startStore(options) {
    const settings = { remindersEnabled: true };
    const services = await createTestServices({ records: RECORDS, settings, ...options });
    const { dispatch } = createStore(services);
    jest.useFakeTimers();
    await dispatch(loadStoredData());
    await waitForDebounce();
    return { dispatch, ...services };
}

function expectTriggerTimes({ scheduled }, localTimes) {
    expect(scheduled.map(({ triggerAt }) => triggerAt)).toEqual(localTimes.map(Date.parse));
}

afterEach(() => {
    jest.useRealTimers();
});

test('start-up schedules the reminders', async () => {
    const { notifications } = await startStore();

    expectTriggerTimes(notifications, ['2027-01-31T09:00', '2027-02-28T09:00']);
});

test('a moved bill moves its reminder', async () => {
    const { dispatch, notifications } = await startStore();

    await dispatch(commitLocalChanges(saveOccurrence, { ...FEBRUARY_RENT, date: '2027-02-05' }));
    await waitForDebounce();

    expectTriggerTimes(notifications, ['2027-02-04T09:00', '2027-02-28T09:00']);
});

test('a bill moved to tomorrow after the reminder time is announced tomorrow', async () => {
    const { dispatch, notifications } = await startStore();

    await dispatch(commitLocalChanges(saveOccurrence, { ...FEBRUARY_RENT, date: '2027-01-14' }));
    await waitForDebounce();

    expectTriggerTimes(notifications, ['2027-01-14T09:00', '2027-02-28T09:00']);
});

test('a foreground before a delayed delivery keeps the reminder', async () => {
    const { dispatch, clock, notifications } = await startStore();

    clock.setLocalTime('2027-01-31T09:20');
    dispatch(appForegrounded());
    await waitForDebounce();

    expectTriggerTimes(notifications, ['2027-01-31T09:00', '2027-02-28T09:00']);
});

test('a foreground after a delivery does not repeat the reminder', async () => {
    const { dispatch, clock, notifications } = await startStore();

    clock.setLocalTime('2027-01-31T09:20');
    notifications.scheduled.shift();
    dispatch(appForegrounded());
    await waitForDebounce();

    expectTriggerTimes(notifications, ['2027-02-28T09:00']);
});

test('each switch adds and removes only its own reminders', async () => {
    const { dispatch, notifications } = await startStore();

    await dispatch(updateSettings({ lowBalanceRemindersEnabled: true, remindersEnabled: false }));
    await waitForDebounce();

    expect(notifications.scheduled).toMatchObject([{ title: 'Below zero in 3 days, Feb 1' }]);
});

test('a skipped bill cancels its reminder', async () => {
    const { dispatch, notifications } = await startStore();

    await dispatch(commitLocalChanges(saveOccurrence, { ...FEBRUARY_RENT, isSkipped: true }));
    await waitForDebounce();

    expectTriggerTimes(notifications, ['2027-02-28T09:00']);
});

test('a burst of setting changes causes one update, with the last values', async () => {
    const { dispatch, notifications } = await startStore();
    notifications.replaceScheduled.mockClear();

    await dispatch(updateSettings({ reminderLeadDays: 3 }));
    await dispatch(updateSettings({ hideAmounts: true }));
    await waitForDebounce();

    expect(notifications.replaceScheduled).toHaveBeenCalledTimes(1);
    expect(notifications.scheduled[0]).toMatchObject({
        title: 'Bill due in 3 days, Feb 1',
        body: 'Rent',
    });
});

test('entering the background ends the debounce', async () => {
    const { dispatch, notifications } = await startStore();

    await dispatch(commitLocalChanges(saveOccurrence, { ...FEBRUARY_RENT, isSkipped: true }));
    dispatch(appBackgrounded());
    await jest.advanceTimersByTimeAsync(0);

    expectTriggerTimes(notifications, ['2027-02-28T09:00']);
});

test('a foreground schedules the reminders once permission is granted again', async () => {
    const { dispatch, notifications } = await startStore();
    notifications.isGranted = false;
    dispatch(appForegrounded());
    await waitForDebounce();
    expectTriggerTimes(notifications, []);

    notifications.isGranted = true;
    dispatch(appForegrounded());
    await waitForDebounce();

    expectTriggerTimes(notifications, ['2027-01-31T09:00', '2027-02-28T09:00']);
});

test('an update waits for the one in progress', async () => {
    const { dispatch, notifications } = await startStore();
    let finishUpdate;
    notifications.replaceScheduled.mockReturnValueOnce(
        new Promise((resolve) => {
            finishUpdate = resolve;
        }),
    );
    dispatch(appForegrounded());
    await waitForDebounce();

    await dispatch(updateSettings({ remindersEnabled: false }));
    await waitForDebounce();
    expect(notifications.removeAll).not.toHaveBeenCalled();
    finishUpdate();
    await waitForDebounce();

    expectTriggerTimes(notifications, []);
});

test('an erase removes the reminders', async () => {
    const { dispatch, notifications } = await startStore();

    await dispatch(eraseAllData());
    await jest.advanceTimersByTimeAsync(0);

    expectTriggerTimes(notifications, []);
});

test.each([
    ['reminders are off', { settings: undefined }],
    [
        'the database cannot open',
        { database: { runTransaction: () => Promise.reject(new Error()) } },
    ],
])('the service is not called while %s', async (_name, options) => {
    const { dispatch, notifications } = await startStore(options);

    await dispatch(updateSettings({ hideAmounts: true }));
    dispatch(appForegrounded());
    await waitForDebounce();

    expect(notifications.hasPermission).not.toHaveBeenCalled();
    expect(notifications.removeAll).not.toHaveBeenCalled();
});
