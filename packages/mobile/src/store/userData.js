/** Thunks that export, restore or erase the user's data as a whole. */
import { createEmptyRecords } from '../records/schemas';
import { createBackupFile, readBackupFile } from '../services/backup/backupFile';
import { createForecastCsvFile } from '../services/forecastCsv';
import { toPendingRows } from '../services/localChanges';
import { DEFAULT_SETTINGS } from '../services/settings';
import { clearErrorLog } from './errorLog';
import { recordsLoaded } from './recordsSlice';
import { selectRecords, selectScope } from './selectors';
import { selectLocale, selectToday } from './sessionSlice';
import { selectSettings, updateSettings } from './settingsSlice';
import { disconnectSync } from './sync/connection';
import { selectTimelineRange } from './timelineSelectors';

export function exportBackup() {
    return async (_dispatch, getState, { clock, files }) => {
        const records = selectRecords(getState());
        const settings = selectSettings(getState());
        await files.shareFile(createBackupFile({ records, settings, now: clock.now() }));
    };
}

/** Shares the active scope's forecast, from today to the end of the weekly view. */
export function exportForecastCsv() {
    return async (_dispatch, getState, { files }) => {
        const state = getState();
        const { accountIds, currency } = selectScope(state);
        const file = createForecastCsvFile(selectRecords(state), {
            accountIds,
            currency,
            fromDate: selectToday(state),
            toDate: selectTimelineRange(state).toDate,
            locale: selectLocale(state),
        });
        await files.shareFile(file);
    };
}

/**
 * Resolves to the validated backup that the user picks, with its `fileName`, or to null when the
 * user cancels. It changes no data.
 */
export function pickBackup() {
    return async (_dispatch, _getState, { files }) => {
        const file = await files.pickFile();
        if (file === null) {
            return null;
        }
        try {
            return { fileName: file.name, ...(await readBackupFile(file)) };
        } finally {
            file.deleteCopy();
        }
    };
}

/**
 * Replaces every stored row with `records` and disconnects sync, in one transaction. The replacement
 * neither reaches other phones nor merges with their data, and a failure changes nothing.
 */
export function replaceAllRecords(records) {
    return (dispatch) => {
        const rows = toPendingRows(records);
        return dispatch(
            disconnectSync({
                async writeRows(queries) {
                    await queries.deleteAllRows();
                    await queries.writeRows(rows);
                },
                onCommit: () => dispatch(recordsLoaded({ rows })),
            }),
        );
    };
}

/** Returns this phone to first run. Resetting the settings also removes the reminders. */
export function eraseAllData() {
    return async (dispatch, _getState, { files }) => {
        files.deleteCachedFiles();
        await dispatch(replaceAllRecords(createEmptyRecords()));
        await dispatch(clearErrorLog());
        await dispatch(updateSettings(DEFAULT_SETTINGS));
    };
}
