import { planReminders } from '../services/reminderPlan';
import { selectRecords } from './selectors';
import { appForegrounded, selectLocale, selectStatus, selectToday } from './sessionSlice';
import { selectSettings } from './settingsSlice';
import { waitInForeground } from './waitInForeground';

const DEBOUNCE_MS = 1000;

/** The reminders wait for the records, so a failed start-up leaves the pending ones in place. */
const selectIsActive = (state) =>
    selectSettings(state).remindersEnabled && selectStatus(state) === 'ready';

const PLAN_INPUT_SELECTORS = [
    selectIsActive,
    selectLocale,
    selectToday,
    (state) => state.records,
    (state) => selectSettings(state).reminderLeadDays,
    (state) => selectSettings(state).hideAmounts,
];

function shouldUpdateReminders(action, state, previousState) {
    if (!selectIsActive(state)) {
        return (
            selectSettings(previousState).remindersEnabled &&
            !selectSettings(state).remindersEnabled
        );
    }
    return (
        appForegrounded.match(action) ||
        PLAN_INPUT_SELECTORS.some(
            (selectInput) => selectInput(state) !== selectInput(previousState),
        )
    );
}

async function updateReminders(getState, { clock, notifications }) {
    if (!selectSettings(getState()).remindersEnabled || !(await notifications.hasPermission())) {
        await notifications.removeAll();
        return;
    }
    const state = getState();
    const { reminderLeadDays: leadDays, hideAmounts } = selectSettings(state);
    const options = { now: clock.now(), leadDays, hideAmounts, locale: selectLocale(state) };
    await notifications.replaceScheduled(planReminders(selectRecords(state), options));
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
