import { readReminderLog, writeReminderLog } from '../services/reminders/reminderLog';
import {
    listEnabledKinds,
    planReminders,
    REMINDER_KINDS,
} from '../services/reminders/reminderPlan';
import { selectRecords } from './selectors';
import { appForegrounded, selectLocale, selectStatus, selectToday } from './sessionSlice';
import { selectSettings } from './settingsSlice';
import { waitInForeground } from './waitInForeground';

const DEBOUNCE_MS = 1000;

const selectIsEnabled = (state) => listEnabledKinds(selectSettings(state)).length > 0;

/** The reminders wait for the records, so a failed start-up leaves the pending ones in place. */
const selectIsActive = (state) => selectIsEnabled(state) && selectStatus(state) === 'ready';

const PLAN_INPUT_SELECTORS = [
    selectIsActive,
    selectLocale,
    selectToday,
    (state) => state.records,
    (state) => selectSettings(state).reminderLeadDays,
    (state) => selectSettings(state).hideAmounts,
    ...REMINDER_KINDS.map(
        ({ setting }) =>
            (state) =>
                selectSettings(state)[setting],
    ),
];

function shouldUpdateReminders(action, state, previousState) {
    if (!selectIsActive(state)) {
        return selectIsEnabled(previousState) && !selectIsEnabled(state);
    }
    return (
        appForegrounded.match(action) ||
        PLAN_INPUT_SELECTORS.some(
            (selectInput) => selectInput(state) !== selectInput(previousState),
        )
    );
}

async function updateReminders(getState, { clock, notifications, settingsStorage }) {
    if (!selectIsEnabled(getState()) || !(await notifications.hasPermission())) {
        await notifications.removeAll();
        await writeReminderLog(settingsStorage, []);
        return;
    }
    const previousLog = await readReminderLog(settingsStorage);
    const pendingIds = await notifications.listPendingIds();
    const state = getState();
    const { reminders, log } = planReminders(selectRecords(state), {
        now: clock.now(),
        settings: selectSettings(state),
        locale: selectLocale(state),
        log: previousLog,
        pendingIds,
    });
    await notifications.replaceScheduled(reminders);
    await writeReminderLog(settingsStorage, log);
}

/** Keeps the pending notifications equal to the plan, with one update in progress at a time. */
export function addReminderListeners(startListening) {
    let queue = Promise.resolve();

    startListening({
        predicate: shouldUpdateReminders,
        async effect(_action, listener) {
            listener.cancelActiveListeners();
            if (selectIsActive(listener.getState())) {
                await waitInForeground(listener, DEBOUNCE_MS);
            }
            const update = queue.then(() => updateReminders(listener.getState, listener.extra));
            // The middleware logs a failure through `update`; the next change or foreground retries.
            queue = update.catch(() => {});
            await update;
        },
    });
}
