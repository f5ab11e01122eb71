import { logError } from '../errorLog';
import { recordsLoaded, rowsCommitted } from '../recordsSlice';
import { selectScope, selectScopes } from '../selectors';
import { appBackgrounded, appForegrounded, selectIsInBackground } from '../sessionSlice';
import { updateSettings } from '../settingsSlice';
import { waitInForeground } from '../waitInForeground';
import { loadConnection } from './connection';
import { syncNow } from './engine';
import { deleteSettledItems, selectSettledItems } from './review';
import { runFinished, selectIsSyncOn, selectSyncStatus } from './syncSlice';

const DEBOUNCE_MS = 1000;
const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

function getNextRunDelayMs({ failureCount }) {
    return failureCount === 0
        ? POLL_INTERVAL_MS
        : Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Starts the next run after a delay, unless the app is left first. */
async function scheduleNextRun(_action, listener) {
    listener.cancelActiveListeners();
    if (selectIsInBackground(listener.getState())) {
        return;
    }
    const delayMs = getNextRunDelayMs(selectSyncStatus(listener.getState()));
    if (!(await listener.condition(appBackgrounded.match, delayMs))) {
        listener.dispatch(syncNow());
    }
}

/** A phone with no chosen account shows the first, which another phone's reorder must not change. */
async function keepScopeOnScreen(_action, { dispatch, getOriginalState, getState }) {
    const { id } = selectScope(getOriginalState());
    const isAvailable = selectScopes(getState()).some((scope) => scope.id === id);
    if (isAvailable && selectScope(getState()).id !== id) {
        await dispatch(updateSettings({ activeScopeId: id })).catch((error) =>
            dispatch(logError('settings', error)),
        );
    }
}

/** Syncs at start-up, on each foreground, shortly after the last local change, and periodically. */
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
    startListening({ actionCreator: runFinished, effect: scheduleNextRun });
    startListening({
        predicate: (action) => rowsCommitted.match(action) && action.payload.origin === 'remote',
        effect: keepScopeOnScreen,
    });
    startListening({
        predicate: (action, state) =>
            rowsCommitted.match(action) && selectSettledItems(state).length > 0,
        effect: (_action, { dispatch }) =>
            dispatch(deleteSettledItems()).catch((error) => dispatch(logError('review', error))),
    });
}
