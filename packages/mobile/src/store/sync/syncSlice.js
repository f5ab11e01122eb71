import { createSlice } from '@reduxjs/toolkit';

const INITIAL_STATE = {
    /** Whether the build has a server address; null until start-up has checked. */
    isAvailable: null,
    isConnected: false,
    /** Counts connections and disconnections, so that work from before one can be discarded. */
    generation: 0,
    isSyncing: false,
    /** The SyncError code of the last run, or null when it succeeded. */
    errorCode: null,
    /** Local rows that the server refused in the last run. */
    heldRowCount: 0,
    /** Received rows that failed decryption or validation, until the user dismisses the notice. */
    skippedRowCount: 0,
};

/** The status of sync. The sync code and key stay in the secure store and never enter this state. */
const syncSlice = createSlice({
    name: 'sync',
    initialState: INITIAL_STATE,
    reducers: {
        connectionChanged: ({ isAvailable, generation }, { payload: isConnected }) => ({
            ...INITIAL_STATE,
            isAvailable,
            isConnected,
            generation: generation + 1,
        }),
        requestsCancelled(state) {
            state.generation += 1;
            state.isSyncing = false;
        },
        syncStatusChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
    },
});

export const { connectionChanged, requestsCancelled, syncStatusChanged } = syncSlice.actions;
export const syncReducer = syncSlice.reducer;

export const selectSyncStatus = (state) => state.sync;
export const selectSyncGeneration = (state) => state.sync.generation;
export const selectLastSyncAt = (state) => state.settings.lastSyncAt;

/** A connected phone whose switch is off keeps its code, and resumes where it stopped. */
export const selectIsSyncOn = (state) => state.sync.isConnected && state.settings.syncEnabled;
