import { buildAccount } from '../../../testing/recordFactories';
import { openSqliteConnection } from '../../../testing/sqliteConnection';
import { toPendingRows } from '../localChanges';
import { createDatabase } from './database';
import { DatabaseVersionError } from './migrations';

function writeAccount(queries, fields) {
    return queries.writeRows(toPendingRows({ accounts: [buildAccount(fields)] }));
}

async function listAccountNames(database) {
    const rows = await database.runTransaction((queries) => queries.listRecordRows());
    return rows.map(({ record }) => record.name);
}

test.each(["'); DROP TABLE records; --", '{"a": "\\u0000"}', '家計 🏠', '1e5'])(
    'the name %s is stored as text',
    async (name) => {
        const database = createDatabase(openSqliteConnection);

        await database.runTransaction((queries) => writeAccount(queries, { name }));

        expect(await listAccountNames(database)).toEqual([name]);
    },
);

test('an interrupted transaction stores none of its rows', async () => {
    const database = createDatabase(openSqliteConnection);

    const transaction = database.runTransaction(async (queries) => {
        await writeAccount(queries);
        throw new Error('disk I/O error');
    });

    await expect(transaction).rejects.toThrow('disk I/O error');
    expect(await listAccountNames(database)).toEqual([]);
});

test('overlapping transactions run in the order of their calls', async () => {
    const database = createDatabase(openSqliteConnection);

    await Promise.all(
        ['First', 'Second'].map((name) =>
            database.runTransaction((queries) => writeAccount(queries, { name })),
        ),
    );

    expect(await listAccountNames(database)).toEqual(['Second']);
});

test('a failed open is repeated by the next transaction', async () => {
    const openConnection = jest.fn(openSqliteConnection).mockRejectedValueOnce(new Error('locked'));
    const database = createDatabase(openConnection);

    await expect(listAccountNames(database)).rejects.toThrow('locked');

    expect(await listAccountNames(database)).toEqual([]);
});

test('a failed migration is repeated on the same connection', async () => {
    const connection = await openSqliteConnection();
    jest.spyOn(connection, 'getFirstAsync').mockRejectedValueOnce(new Error('locked'));
    const openConnection = jest.fn(async () => connection);
    const database = createDatabase(openConnection);

    await expect(listAccountNames(database)).rejects.toThrow('locked');

    expect(await listAccountNames(database)).toEqual([]);
    expect(openConnection).toHaveBeenCalledTimes(1);
});

test('a database from a later release is refused', async () => {
    const connection = await openSqliteConnection();
    await connection.execAsync('PRAGMA user_version = 99');

    await expect(listAccountNames(createDatabase(async () => connection))).rejects.toThrow(
        DatabaseVersionError,
    );
});
