import { createSlice } from '@reduxjs/toolkit';

import { TABLE_NAMES } from '../records/schemas';

function createEmptyTables() {
    return Object.fromEntries(TABLE_NAMES.map((table) => [table, {}]));
}

function applyRows(tables, rows) {
    for (const { table, id, record } of rows) {
        if (record) {
            tables[table][id] = record;
        } else {
            delete tables[table][id];
        }
    }
}

/** A mirror of the database's records, by table and id. It changes only after a commit. */
const recordsSlice = createSlice({
    name: 'records',
    initialState: createEmptyTables,
    reducers: {
        /** The payload holds every record: at start-up, and after an erase or a restore. */
        recordsLoaded(_state, { payload: { rows } }) {
            const tables = createEmptyTables();
            applyRows(
                tables,
                rows.filter((row) => row.record),
            );
            return tables;
        },

        /** The payload holds the `rows` and `reviewItems` of one transaction, and its `origin`. */
        rowsCommitted(state, { payload: { rows } }) {
            applyRows(state, rows);
        },
    },
});

export const { recordsLoaded, rowsCommitted } = recordsSlice.actions;
export const recordsReducer = recordsSlice.reducer;
