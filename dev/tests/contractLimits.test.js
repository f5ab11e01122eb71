import {
    buildChange,
    buildChanges,
    buildTombstone,
    CONTRACT_SERVERS,
    setUpGroup,
} from './testing/contractServers';

const LARGE_CIPHERTEXT = 'x'.repeat(30_000);

describe.each(CONTRACT_SERVERS)('%s, with the default limits', (_name, startServer) => {
    const group = setUpGroup(startServer);
    const { exchangeRows } = group;

    test('a page holds 256 KiB', async () => {
        const page = await exchangeRows(group.firstKey, {
            changes: buildChanges(9, 'a', LARGE_CIPHERTEXT),
        });

        expect([page.changes.length, page.hasMore]).toEqual([8, true]);
    });

    test('winners reduce the page', async () => {
        await exchangeRows(group.firstKey, { changes: buildChanges(8, 'a', LARGE_CIPHERTEXT) });
        await exchangeRows(group.firstKey, { changes: buildChanges(6, 'b', LARGE_CIPHERTEXT) });

        const { changes } = await exchangeRows(group.secondKey, { changes: buildChanges(6, 'b') });

        expect(changes.map(({ id }) => id).join()).toBe('a0,a1,b0,b1,b2,b3,b4,b5');
    });

    test('a request whose winners exceed a page is too large', async () => {
        await exchangeRows(group.firstKey, { changes: buildChanges(9, 'a', LARGE_CIPHERTEXT) });

        await expect(
            exchangeRows(group.secondKey, { changes: buildChanges(9, 'a') }),
        ).rejects.toMatchObject({ code: 'payload_too_large' });
    });
});

describe.each(CONTRACT_SERVERS)('%s, with a full group', (_name, startServer) => {
    // Two changes with a five-character ciphertext have 196 bytes.
    const group = setUpGroup(startServer, { maxGroupRecords: 2, maxGroupBytes: 300 });
    const { exchangeRows } = group;

    beforeEach(() => exchangeRows(group.firstKey, { changes: buildChanges(2, 'a') }));

    test.each([
        ['a record', { changes: [buildChange('b', 1)] }],
        ['a larger version', { changes: [buildChange('a0', 2, 'x'.repeat(110))] }],
        [
            'a tombstone over twice the bytes',
            { tombstones: [buildTombstone('b', 1, 'x'.repeat(330))] },
        ],
    ])('%s is rejected, and stores nothing', async (_upload, body) => {
        await expect(exchangeRows(group.firstKey, body)).rejects.toMatchObject({
            code: 'quota_exceeded',
        });
        expect(await exchangeRows(group.secondKey)).toMatchObject({
            changes: buildChanges(2, 'a'),
            tombstones: [],
        });
    });

    test('tombstones alone may fill twice the bytes', async () => {
        const tombstones = [buildTombstone('b', 1, 'x'.repeat(329))];

        expect(await exchangeRows(group.firstKey, { tombstones })).toMatchObject({ tombstones });
    });

    test('a deletion frees a record', async () => {
        await exchangeRows(group.firstKey, { tombstones: [buildTombstone('a0', 2, 'proof')] });

        const { changes } = await exchangeRows(group.firstKey, { changes: [buildChange('b', 1)] });

        expect(changes).toEqual([buildChange('a1', 1), buildChange('b', 1)]);
    });
});
