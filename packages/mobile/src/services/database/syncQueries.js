/** The queries on sync's own tables: its state, staged downloads and review items. */
export function createSyncQueries(connection) {
    async function readState(name) {
        const row = await connection.getFirstAsync('SELECT value FROM sync_state WHERE name = ?', [
            name,
        ]);
        return row && JSON.parse(row.value);
    }

    function writeState(name, value) {
        return connection.runAsync('INSERT OR REPLACE INTO sync_state VALUES (?, ?)', [
            name,
            JSON.stringify(value),
        ]);
    }

    async function selectJson(sql) {
        return (await connection.getAllAsync(sql)).map(({ json }) => JSON.parse(json));
    }

    return {
        /** Returns the value last given to `writeSyncState`, or null. */
        readSyncState: () => readState('connection'),

        writeSyncState: (syncState) => writeState('connection', syncState),

        deleteSyncState: () =>
            connection.execAsync(
                "DELETE FROM sync_state WHERE name = 'connection'; DELETE FROM staged_entries;",
            ),

        /** Returns the value last given to `writeHistory`, or null. It outlives a connection. */
        readHistory: () => readState('history'),

        writeHistory: (history) => writeState('history', history),

        /** Stores received entries until the last page. Each replaces an earlier one of its id. */
        stageEntries: (entries) =>
            connection.runAsync(
                `INSERT OR REPLACE INTO staged_entries
                 SELECT (value ->> 'table') || '/' || (value ->> 'id'), value FROM json_each(?)`,
                [JSON.stringify(entries)],
            ),

        listStagedEntries: () => selectJson('SELECT entry AS json FROM staged_entries'),

        deleteStagedEntries: () => connection.execAsync('DELETE FROM staged_entries'),

        /** Returns the review items, oldest first. */
        listReviewItems: () => selectJson('SELECT item AS json FROM review_items ORDER BY rowid'),

        writeReviewItems: (items) =>
            connection.runAsync(
                "INSERT OR REPLACE INTO review_items SELECT value ->> 'id', value FROM json_each(?)",
                [JSON.stringify(items)],
            ),

        deleteReviewItems: (ids) =>
            connection.runAsync(
                'DELETE FROM review_items WHERE id IN (SELECT value FROM json_each(?))',
                [JSON.stringify(ids)],
            ),
    };
}
