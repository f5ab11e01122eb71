import { DatabaseVersionError } from '../services/database/migrations';
import { readSettings } from '../services/settings';
import { loadErrorLog, logError } from './errorLog';
import { recordsLoaded } from './recordsSlice';
import { refreshEnvironment, statusChanged } from './sessionSlice';
import { settingsChanged } from './settingsSlice';

/** Loads the settings and records. A failure sets the status, and never resets the database. */
export function loadStoredData() {
    return async (dispatch, _getState, { database, settingsStorage }) => {
        dispatch(statusChanged('loading'));
        dispatch(refreshEnvironment());
        await dispatch(loadErrorLog());
        try {
            dispatch(settingsChanged(await readSettings(settingsStorage)));
            await database.runTransaction(
                async (queries) => ({
                    rows: await queries.listRecordRows(),
                    reviewItems: await queries.listReviewItems(),
                }),
                (storedData) => dispatch(recordsLoaded(storedData)),
            );
        } catch (error) {
            dispatch(logError('startup', error));
            dispatch(statusChanged(error instanceof DatabaseVersionError ? 'outdated' : 'failed'));
        }
    };
}
