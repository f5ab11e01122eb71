import initSqlJs from 'sql.js';

/**
 * Opens an in-memory SQLite database behind the part of the expo-sqlite interface that the app
 * uses. `fileBytes` is the content of an existing database file.
 */
export async function openSqliteConnection(fileBytes) {
    const { Database } = await initSqlJs();
    const database = new Database(fileBytes);

    async function getAllAsync(source, parameters) {
        const statement = database.prepare(source, parameters);
        const rows = [];
        while (statement.step()) {
            rows.push(statement.getAsObject());
        }
        statement.free();
        return rows;
    }

    return {
        getAllAsync,
        getFirstAsync: async (source, parameters) =>
            (await getAllAsync(source, parameters))[0] ?? null,
        execAsync: async (source) => database.exec(source),
        runAsync: async (source, parameters) => database.run(source, parameters),
        async withTransactionAsync(task) {
            database.exec('BEGIN');
            try {
                await task();
                database.exec('COMMIT');
            } catch (error) {
                database.exec('ROLLBACK');
                throw error;
            }
        },
    };
}
