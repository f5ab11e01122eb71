import { recordsLoaded, rowsCommitted } from '../recordsSlice';
import { appBackgrounded, appForegrounded } from '../sessionSlice';
import { loadConnection } from './connection';
import { syncNow } from './engine';
import { selectIsSyncOn } from './syncSlice';

const DEBOUNCE_MS = 1000;

/** Syncs at start-up, on each foreground and shortly after the last local change. */
export function addSyncListeners(startListening) {
    startListening({
        actionCreator: recordsLoaded,
        async effect(_action, { dispatch }) {
            await dispatch(loadConnection());
            dispatch(syncNow());
        },
    });
    startListening({
        actionCreator: appForegrounded,
        effect: (_action, { dispatch }) => dispatch(syncNow()),
    });
    startListening({
        predicate: (action, state) =>
            rowsCommitted.match(action) &&
            action.payload.origin === 'local' &&
            selectIsSyncOn(state),
        async effect(_action, { cancelActiveListeners, condition, dispatch }) {
            cancelActiveListeners();
            // Timers stop in the background, so leaving the app ends the debounce.
            await condition(appBackgrounded.match, DEBOUNCE_MS);
            dispatch(syncNow());
        },
    });
}
