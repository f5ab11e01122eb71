import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, writeSettings } from '../services/settings';

const settingsSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        settingsChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
    },
});

export const { settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;

export const selectSettings = (state) => state.settings;
export const selectAppearance = (state) => state.settings.appearance;

/** Applies `changes` at once and stores them. Rejects when the storage write fails. */
export function updateSettings(changes) {
    return (dispatch, getState, { settingsStorage }) => {
        dispatch(settingsChanged(changes));
        return writeSettings(settingsStorage, selectSettings(getState()));
    };
}
