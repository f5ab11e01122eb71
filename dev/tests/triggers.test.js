import { updateSeries } from '@paytide/mobile/src/records';
import { appBackgrounded, appForegrounded } from '@paytide/mobile/src/store/sessionSlice';
import { loadStoredData } from '@paytide/mobile/src/store/startup';

import { isUpload } from './testing/phones';
import { createSyncedPhones, listExpenseNames } from './testing/syncedPhones';

const RENAME_INPUT = { id: 'rent', name: 'Flat' };

/** Returns a mock that is called at the start of each run, which is a request without uploads. */
function spyOnRuns(phone) {
    const runSpy = jest.fn();
    phone.interceptExchange = (sendRequest, body) => {
        if (!isUpload(body)) {
            runSpy(Date.now());
        }
        return sendRequest();
    };
    return runSpy;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

describe('a sync starts', () => {
    test('once, a second after the last of several changes', async () => {
        const { first } = await createSyncedPhones();
        const runSpy = spyOnRuns(first);

        await first.commitEdit(updateSeries, { id: 'rent', name: 'Draft' });
        await jest.advanceTimersByTimeAsync(900);
        await first.commitEdit(updateSeries, RENAME_INPUT);
        await jest.advanceTimersByTimeAsync(900);
        expect(runSpy).toHaveBeenCalledTimes(0);
        await jest.advanceTimersByTimeAsync(5000);

        expect(runSpy).toHaveBeenCalledTimes(1);
    });

    test('at once when the app is left after a change', async () => {
        const { first } = await createSyncedPhones();
        const runSpy = spyOnRuns(first);
        await first.commitEdit(updateSeries, RENAME_INPUT);

        first.dispatch(appBackgrounded());
        await jest.advanceTimersByTimeAsync(1);

        expect(runSpy).toHaveBeenCalledTimes(1);
    });

    test('at once when a change commits after the app was left', async () => {
        const { first } = await createSyncedPhones();
        const runSpy = spyOnRuns(first);
        first.dispatch(appBackgrounded());

        await first.commitEdit(updateSeries, RENAME_INPUT);
        await jest.advanceTimersByTimeAsync(1);

        expect(runSpy).toHaveBeenCalledTimes(1);
    });

    test.each([
        ['at start-up', loadStoredData],
        ['on foreground', appForegrounded],
    ])('%s', async (_trigger, createAction) => {
        const { first, second } = await createSyncedPhones();
        await first.commitEdit(updateSeries, RENAME_INPUT);
        await first.syncNow();

        second.dispatch(createAction());
        await jest.advanceTimersByTimeAsync(1);

        expect(listExpenseNames(second)).toEqual(['Flat']);
    });

    test('every 30 seconds until the app is left', async () => {
        const { first } = await createSyncedPhones();
        const runSpy = spyOnRuns(first);

        await jest.advanceTimersByTimeAsync(95_000);
        first.dispatch(appBackgrounded());
        await jest.advanceTimersByTimeAsync(95_000);

        expect(runSpy).toHaveBeenCalledTimes(3);
    });

    test('after each failure, with a delay that doubles up to five minutes', async () => {
        const { server, first } = await createSyncedPhones();
        const runSpy = spyOnRuns(first);
        server.switches.fault = 'offline';

        await first.syncNow();
        await jest.advanceTimersByTimeAsync(920_000);

        const times = runSpy.mock.calls.flat();
        expect(times.slice(1).map((time, index) => (time - times[index]) / 1000)).toEqual([
            5, 10, 20, 40, 80, 160, 300, 300,
        ]);
    });
});
