import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { addAppearanceListeners } from './appearanceListeners';
import { errorLogReducer } from './errorLog';
import { recordsReducer } from './recordsSlice';
import { addReminderListeners } from './reminderListeners';
import { sandboxReducer } from './sandbox/sandboxSlice';
import { sessionReducer } from './sessionSlice';
import { settingsReducer } from './settingsSlice';
import { reviewReducer } from './sync/review';
import { addSyncListeners } from './sync/syncListeners';
import { syncReducer } from './sync/syncSlice';
import { addWidgetListeners } from './widgetListeners';

/** Creates the store. Thunks and listeners receive `services` as their extra argument. */
export function createStore(services) {
    const listeners = createListenerMiddleware({ extra: services });
    addAppearanceListeners(listeners.startListening);
    addReminderListeners(listeners.startListening);
    addSyncListeners(listeners.startListening);
    addWidgetListeners(listeners.startListening);

    return configureStore({
        reducer: {
            errorLog: errorLogReducer,
            records: recordsReducer,
            review: reviewReducer,
            sandbox: sandboxReducer,
            session: sessionReducer,
            settings: settingsReducer,
            sync: syncReducer,
        },
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: services },
                // These development checks walk every record on each action.
                immutableCheck: false,
                serializableCheck: false,
            }).prepend(listeners.middleware),
    });
}
