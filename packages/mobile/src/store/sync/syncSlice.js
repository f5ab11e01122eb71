import { createSlice } from '@reduxjs/toolkit';

const MAX_CLOCK_OFFSET_MS = 24 * 60 * 60 * 1000;

const INITIAL_STATE = {
    /** Whether the build has a server address; null until start-up has checked. */
    isAvailable: null,
    isConnected: false,
    /** Counts connections and disconnections, so that work from before one can be discarded. */
    generation: 0,
    isSyncing: false,
    /** The last run's SyncError code, 'storage_error' or 'unexpected_error'; null on success. */
    errorCode: null,
    /** Failed runs since the last one that succeeded. */
    failureCount: 0,
    /** The server's clock minus this phone's, as last measured. */
    clockOffsetMs: 0,
    /** Local rows that the server refused in the last run. */
    rejectedRowCount: 0,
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
        runFinished: (state, { payload: outcome }) => ({
            ...state,
            ...outcome,
            isSyncing: false,
            failureCount: outcome.errorCode ? state.failureCount + 1 : 0,
        }),
        syncStatusChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
    },
});

export const { connectionChanged, requestsCancelled, runFinished, syncStatusChanged } =
    syncSlice.actions;
export const syncReducer = syncSlice.reducer;

export const selectSyncStatus = (state) => state.sync;
export const selectSyncGeneration = (state) => state.sync.generation;
export const selectIsClockWrong = (state) =>
    Math.abs(state.sync.clockOffsetMs) > MAX_CLOCK_OFFSET_MS;
export const selectLastSyncAt = (state) => state.settings.lastSyncAt;

/** A connected phone whose switch is off keeps its code, and resumes where it stopped. */
export const selectIsSyncOn = (state) => state.sync.isConnected && state.settings.syncEnabled;
