import { appForegrounded, selectStatus } from './sessionSlice';
import { waitInForeground } from './waitInForeground';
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
