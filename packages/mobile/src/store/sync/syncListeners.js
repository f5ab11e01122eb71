import { recordsLoaded, rowsCommitted } from '../recordsSlice';
import { appForegrounded } from '../sessionSlice';
import { waitInForeground } from '../waitInForeground';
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
        async effect(_action, listener) {
            listener.cancelActiveListeners();
            await waitInForeground(listener, DEBOUNCE_MS);
            listener.dispatch(syncNow());
        },
    });
}
