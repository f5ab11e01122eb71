import { readFixture } from '../../../testing/fixtures/readFixture';
import { openSqliteConnection } from '../../../testing/sqliteConnection';
import { migrateDatabase } from './migrations';

function openVersion1Database() {
    return openSqliteConnection(readFixture('history-v1.sqlite'));
}

function selectRows(connection, columns, condition) {
    return connection.getAllAsync(`SELECT ${columns} FROM records WHERE ${condition} ORDER BY id`);
}

test("defaults change no record's timestamp or pending flag", async () => {
    const connection = await openVersion1Database();
    const listMetadata = () =>
        selectRows(connection, 'id, updated_at, is_pending', "id != 'gym' AND data IS NOT NULL");
    const expectedRows = await listMetadata();

    await migrateDatabase(connection);

    expect(await listMetadata()).toEqual(expectedRows);
});

test('the series that missed a split becomes pending, 1 ms later', async () => {
    const connection = await openVersion1Database();

    await migrateDatabase(connection);

    expect(
        await selectRows(connection, 'id, updated_at', 'is_pending = 1 AND data IS NOT NULL'),
    ).toEqual([{ id: 'gym', updated_at: 1805025630001 }]);
});

test('every synced tombstone becomes pending, to be sent with a proof', async () => {
    const connection = await openVersion1Database();

    await migrateDatabase(connection);

    expect(await selectRows(connection, 'is_pending', 'data IS NULL')).toEqual(
        Array(4).fill({ is_pending: 1 }),
    );
});

test('a phone that never synced keeps no tombstone, and its records are unshared', async () => {
    const connection = await openVersion1Database();
    await connection.execAsync('DELETE FROM sync_state; UPDATE records SET is_pending = 1');

    await migrateDatabase(connection);

    expect(await selectRows(connection, 'DISTINCT pending_state', 'TRUE')).toEqual([
        { pending_state: '{"isUnshared":true}' },
    ]);
});

test.each([
    ['invalid JSON', '{"id": "loan'],
    ['an invalid record', '{"id": "loan", "name": 5}'],
])('a row with %s is left as it is', async (_name, data) => {
    const connection = await openVersion1Database();
    await connection.runAsync("UPDATE records SET data = ? WHERE id = 'loan'", [data]);

    await migrateDatabase(connection);

    expect(await selectRows(connection, 'data', "id = 'loan'")).toEqual([{ data }]);
});

test('an interrupted upgrade leaves the version 1 rows', async () => {
    const connection = await openVersion1Database();
    const expectedRows = await selectRows(connection, '*', 'TRUE');
    await connection.execAsync(`
        CREATE TRIGGER fault BEFORE UPDATE OF is_pending ON records
        BEGIN SELECT RAISE(ABORT, 'disk is full'); END`);

    await expect(migrateDatabase(connection)).rejects.toThrow('disk is full');

    expect(await selectRows(connection, '*', 'TRUE')).toEqual(expectedRows);
});
