import { invertChangeSet } from '../records/changeSet';
import { writeLocalChanges } from '../services/localChanges';
import { rowsCommitted } from './recordsSlice';
import { selectRecords } from './selectors';
import { refreshEnvironment, selectToday } from './sessionSlice';

/**
 * The one write path. Runs `writeRows(queries)` in a transaction, then publishes the rows that it
 * resolves to. `origin` is 'local' or 'remote'.
 */
export function commitRows(origin, writeRows) {
    return (dispatch, _getState, { database }) =>
        database.runTransaction(writeRows, (rows) => {
            if (rows.length > 0) {
                dispatch(rowsCommitted({ rows, origin }));
            }
        });
}

/**
 * Commits the change set of `edit(records, input, context)` and resolves to the change set that
 * undoes it. The edit runs inside the transaction, so it sees every earlier commit.
 */
export function commitLocalChanges(edit, input) {
    return async (dispatch, getState, { clock, createId }) => {
        let undoChangeSet;
        dispatch(refreshEnvironment());
        await dispatch(
            commitRows('local', (queries) => {
                const records = selectRecords(getState());
                const context = { today: selectToday(getState()), now: clock.now(), createId };
                const changeSet = edit(records, input, context);
                undoChangeSet = invertChangeSet(records, changeSet);
                return writeLocalChanges(queries, changeSet, context.now);
            }),
        );
        return undoChangeSet;
    };
}

/** Returns an id for a record that the caller refers to after creating it. */
export function createRecordId() {
    return (_dispatch, _getState, { createId }) => createId();
}
