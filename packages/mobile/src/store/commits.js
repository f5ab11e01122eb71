import { writeLocalChanges } from '../services/localChanges';
import { createUndoEdit } from '../services/undoEdit';
import { rowsCommitted } from './recordsSlice';
import { selectRecords } from './selectors';
import { refreshEnvironment, selectToday } from './sessionSlice';

/**
 * Commits the change set of `edit(records, input, context)` and resolves to the edit that
 * undoes it. The edit runs inside the transaction, so it sees every earlier commit.
 */
export function commitLocalChanges(edit, input) {
    return async (dispatch, getState, { clock, createId, database }) => {
        dispatch(refreshEnvironment());
        const { undoEdit } = await database.runTransaction(
            async (queries) => {
                const records = selectRecords(getState());
                const context = { today: selectToday(getState()), now: clock.now(), createId };
                const changeSet = edit(records, input, context);
                return {
                    rows: await writeLocalChanges(queries, changeSet, context.now),
                    undoEdit: createUndoEdit(records, changeSet),
                };
            },
            ({ rows }) => dispatch(publishCommit('local', { rows })),
        );
        return undoEdit;
    };
}

/** Passes the result of a committed transaction to the store. `origin` is 'local' or 'remote'. */
export function publishCommit(origin, { rows, reviewItems = [] }) {
    return (dispatch) => {
        if (rows.length > 0 || reviewItems.length > 0) {
            dispatch(rowsCommitted({ rows, reviewItems, origin }));
        }
    };
}

/** Returns an id for a record that the caller refers to after creating it. */
export function createRecordId() {
    return (_dispatch, _getState, { createId }) => createId();
}
