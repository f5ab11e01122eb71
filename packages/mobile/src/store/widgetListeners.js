import {
    appBackgrounded,
    appForegrounded,
    selectIsInBackground,
    selectStatus,
} from './sessionSlice';
import { publishSnapshot, selectSnapshotInputs } from './widgetSnapshot';

/** Outlasts the screen transition that follows a save. */
const SNAPSHOT_DEBOUNCE_MS = 600;

function isSnapshotOutdated(action, state, previousState) {
    if (selectStatus(state) !== 'ready') {
        return false;
    }
    return (
        selectStatus(previousState) !== 'ready' ||
        appForegrounded.match(action) ||
        selectSnapshotInputs(previousState) !== selectSnapshotInputs(state)
    );
}

/** Waits `delayMs`, but only in the foreground: the system suspends timers in the background. */
async function waitInForeground(listener, delayMs) {
    listener.throwIfCancelled();
    if (!selectIsInBackground(listener.getState())) {
        await listener.condition(appBackgrounded.match, delayMs);
    }
}

/** Publishes a new snapshot after each change to its inputs, and on each foreground. */
export function addWidgetListeners(startListening) {
    startListening({
        predicate: isSnapshotOutdated,
        async effect(_action, listener) {
            listener.cancelActiveListeners();
            await waitInForeground(listener, SNAPSHOT_DEBOUNCE_MS);
            await publishSnapshot(listener.getState(), listener.extra, () =>
                waitInForeground(listener, 0),
            );
        },
    });
}
