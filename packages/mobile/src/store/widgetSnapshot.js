import { configureStore, createSelector } from '@reduxjs/toolkit';

import { COMBINED_SCOPE_ID } from '../services/settings';
import { buildEntry } from '../widget/snapshot';
import { errorLogReducer } from './errorLog';
import { recordsReducer } from './recordsSlice';
import { selectRecords, selectScopes, selectWeekStart } from './selectors';
import { selectLocale, selectStatus, selectToday, sessionReducer } from './sessionSlice';
import { selectAppearance, settingsReducer } from './settingsSlice';
import { loadStoredData } from './startup';

/** The scope of a new widget: the chosen one while it is available, or else the first. */
export function selectDefaultWidgetScope(state) {
    const scopes = selectScopes(state);
    return scopes.find(({ id }) => id === state.settings.widgetScopeId) ?? scopes[0] ?? null;
}

/** Everything that a snapshot depends on. The result changes identity only when a part does. */
export const selectSnapshotInputs = createSelector(
    [
        selectRecords,
        selectScopes,
        (state) => selectDefaultWidgetScope(state)?.id ?? null,
        selectToday,
        selectWeekStart,
        selectLocale,
        (state) => state.settings.hideAmounts,
        selectAppearance,
    ],
    (records, scopes, defaultScopeId, today, weekStart, locale, hideAmounts, appearance) => ({
        records,
        scopes,
        defaultScopeId,
        today,
        weekStart,
        locale,
        hideAmounts,
        appearance,
    }),
);

/**
 * Builds the snapshot of `state` and publishes it. `waitBeforeEntry` is awaited before each scope
 * is projected, so that a caller can yield to the interface, or abort by rejecting.
 */
export async function publishSnapshot(state, { clock, widgetBridge }, waitBeforeEntry) {
    const inputs = selectSnapshotInputs(state);
    const entries = [];
    for (const scope of inputs.scopes) {
        await waitBeforeEntry?.();
        entries.push(buildEntry(scope, inputs));
    }
    await widgetBridge.publishSnapshot({
        generatedAt: clock.now(),
        appearance: inputs.appearance,
        defaultScopeId: inputs.defaultScopeId,
        accounts: entries.filter(({ id }) => id !== COMBINED_SCOPE_ID),
        combined: entries.find(({ id }) => id === COMBINED_SCOPE_ID) ?? null,
    });
}

/**
 * Publishes a snapshot of the stored data, and resolves to whether that data could be read.
 *
 * It loads a store of its own, without listeners, so it starts no sync and leaves the store of a
 * running app alone. No timer or I/O separates its read from its write, so the snapshot of a later
 * commit is always written after this one.
 */
export async function refreshStoredSnapshot(services) {
    const store = configureStore({
        reducer: {
            errorLog: errorLogReducer,
            records: recordsReducer,
            session: sessionReducer,
            settings: settingsReducer,
        },
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: services },
                immutableCheck: false,
                serializableCheck: false,
            }),
    });
    await store.dispatch(loadStoredData());
    if (selectStatus(store.getState()) !== 'ready') {
        return false;
    }
    await publishSnapshot(store.getState(), services);
    return true;
}
