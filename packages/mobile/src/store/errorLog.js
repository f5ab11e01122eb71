import { createSlice } from '@reduxjs/toolkit';

import { appendError, readErrorLog, writeErrorLog } from '../services/errorLog';

const errorLogSlice = createSlice({
    name: 'errorLog',
    initialState: [],
    reducers: { errorLogChanged: (_state, { payload: entries }) => entries },
});

const { errorLogChanged } = errorLogSlice.actions;
export const errorLogReducer = errorLogSlice.reducer;

export const selectErrorLog = (state) => state.errorLog;

export function loadErrorLog() {
    return async (dispatch, _getState, { settingsStorage }) => {
        dispatch(errorLogChanged(await readErrorLog(settingsStorage)));
    };
}

/** Never rejects: on a full disk the entries last until the app closes. */
function storeErrorLog(entries) {
    return (dispatch, _getState, { settingsStorage }) => {
        dispatch(errorLogChanged(entries));
        return writeErrorLog(settingsStorage, entries).catch(() => {});
    };
}

/** Keeps `error`, which happened in `source`, such as 'sync', among the last errors. */
export function logError(source, error) {
    return (dispatch, getState, { clock }) =>
        dispatch(
            storeErrorLog(appendError(selectErrorLog(getState()), source, error, clock.now())),
        );
}

export function clearErrorLog() {
    return storeErrorLog([]);
}
