import {
    buildChange,
    buildTombstone,
    CONTRACT_SERVERS,
    setUpGroup,
} from './testing/contractServers';

describe.each(CONTRACT_SERVERS)('%s', (_name, startServer) => {
    const group = setUpGroup(startServer);
    const { exchangeRows } = group;

    test('a proof reaches another device', async () => {
        await exchangeRows(group.firstKey, { tombstones: [buildTombstone('a', 5, 'proof')] });

        expect((await exchangeRows(group.secondKey)).tombstones).toEqual([
            { table: 'expenses', id: 'a', deletedAt: 5, proof: 'proof' },
        ]);
    });

    test.each([
        ['a proof replaces none', undefined, 'second', 'second'],
        ['no proof keeps the stored one', 'first', undefined, 'first'],
        ['another proof keeps the stored one', 'first', 'second', 'first'],
    ])('at the same deletedAt, %s', async (_rule, storedProof, uploadedProof, expectedProof) => {
        await exchangeRows(group.firstKey, { tombstones: [buildTombstone('a', 5, storedProof)] });

        const { tombstones } = await exchangeRows(group.secondKey, {
            tombstones: [buildTombstone('a', 5, uploadedProof)],
        });

        expect(tombstones).toEqual([buildTombstone('a', 5, expectedProof)]);
    });

    test('a proof of 513 characters is named in the error', async () => {
        const tombstones = [buildTombstone('a', 5, 'x'.repeat(513))];

        await expect(exchangeRows(group.firstKey, { tombstones })).rejects.toMatchObject({
            code: 'invalid_request',
            field: 'tombstones.0.proof',
        });
    });

    test('an upload with a lower schemaVersion is rejected, and a download is not', async () => {
        await exchangeRows(group.firstKey, { changes: [buildChange('a', 5)], schemaVersion: 2 });

        await expect(
            exchangeRows(group.secondKey, { changes: [buildChange('a', 6)] }),
        ).rejects.toMatchObject({ code: 'newer_schema' });
        expect((await exchangeRows(group.secondKey)).changes).toEqual([buildChange('a', 5)]);
    });

    test('a download does not raise the schemaVersion', async () => {
        await exchangeRows(group.firstKey, { schemaVersion: 2 });

        const { changes } = await exchangeRows(group.secondKey, { changes: [buildChange('a', 5)] });

        expect(changes).toEqual([buildChange('a', 5)]);
    });

    test('requireLatest stores the uploads of a device at the last revision', async () => {
        const { serverTime } = await exchangeRows(group.firstKey, {
            changes: [buildChange('a', 5)],
        });

        const page = await exchangeRows(group.firstKey, {
            since: serverTime,
            changes: [buildChange('a', 6)],
            requireLatest: true,
        });

        expect(page).toMatchObject({ isStored: true, changes: [buildChange('a', 6)] });
    });

    test('requireLatest only downloads for a device behind the last revision', async () => {
        await exchangeRows(group.firstKey, { changes: [buildChange('a', 5)] });

        const page = await exchangeRows(group.secondKey, {
            changes: [buildChange('a', 6), buildChange('b', 6)],
            requireLatest: true,
        });

        expect(page).toMatchObject({ isStored: false, changes: [buildChange('a', 5)] });
    });

    test('a repeated requireLatest request returns the rows that the first stored', async () => {
        const body = { changes: [buildChange('a', 5)], requireLatest: true };
        await exchangeRows(group.firstKey, body);

        const page = await exchangeRows(group.firstKey, body);

        expect(page).toMatchObject({ isStored: false, changes: [buildChange('a', 5)] });
    });
});
