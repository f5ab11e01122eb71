import { DatabaseVersionError } from '../services/database/migrations';
import { readSettings } from '../services/settings';
import { recordsLoaded } from './recordsSlice';
import { refreshEnvironment, statusChanged } from './sessionSlice';
import { settingsChanged } from './settingsSlice';

/** Loads the settings and records. A failure sets the status, and never resets the database. */
export function loadStoredData() {
    return async (dispatch, _getState, { database, settingsStorage }) => {
        dispatch(statusChanged('loading'));
        dispatch(refreshEnvironment());
        try {
            dispatch(settingsChanged(await readSettings(settingsStorage)));
            await database.runTransaction(
                (queries) => queries.listRecordRows(),
                (rows) => dispatch(recordsLoaded({ rows })),
            );
        } catch (error) {
            dispatch(statusChanged(error instanceof DatabaseVersionError ? 'outdated' : 'failed'));
        }
    };
}
