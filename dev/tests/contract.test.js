import { randomUUID } from 'node:crypto';

import {
    buildChange,
    buildChanges,
    buildTombstone,
    CONTRACT_SERVERS,
    setUpGroup,
} from './testing/contractServers';

describe.each(CONTRACT_SERVERS)('%s', (_name, startServer) => {
    const group = setUpGroup(startServer);
    const { exchangeRows, registerDevice } = group;

    test('an empty group answers with an empty page', async () => {
        expect(await exchangeRows(group.firstKey)).toEqual({
            serverTime: 0,
            changes: [],
            tombstones: [],
            hasMore: false,
            isStored: true,
            currentTime: expect.any(Number),
        });
    });

    test('changes and tombstones reach another device', async () => {
        const rows = { changes: [buildChange('a', 5)], tombstones: [buildTombstone('b', 6)] };
        await exchangeRows(group.firstKey, rows);

        expect(await exchangeRows(group.secondKey)).toMatchObject(rows);
    });

    test('the cursor follows the time of upload, not updatedAt', async () => {
        const { serverTime } = await exchangeRows(group.secondKey, {
            changes: [buildChange('a', 900)],
        });
        await exchangeRows(group.firstKey, { changes: [buildChange('b', 1)] });

        const { changes } = await exchangeRows(group.secondKey, { since: serverTime });

        expect(changes).toEqual([buildChange('b', 1)]);
    });

    test.each([
        ['a later change wins', 6, buildChange('a', 6, 'second')],
        ['a tie keeps the stored change', 5, buildChange('a', 5)],
        ['an earlier change gets the winner back', 4, buildChange('a', 5)],
    ])('%s', async (_rule, updatedAt, expectedChange) => {
        const { serverTime } = await exchangeRows(group.firstKey, {
            changes: [buildChange('a', 5)],
        });

        const { changes } = await exchangeRows(group.firstKey, {
            since: serverTime,
            changes: [buildChange('a', updatedAt, 'second')],
        });

        expect(changes).toEqual([expectedChange]);
    });

    test('a tombstone wins a tie', async () => {
        await exchangeRows(group.firstKey, { changes: [buildChange('a', 5)] });

        const page = await exchangeRows(group.secondKey, { tombstones: [buildTombstone('a', 5)] });

        expect(page).toMatchObject({ changes: [], tombstones: [buildTombstone('a', 5)] });
    });

    test('a later change beats a tombstone', async () => {
        await exchangeRows(group.firstKey, { tombstones: [buildTombstone('a', 5)] });

        const page = await exchangeRows(group.secondKey, { changes: [buildChange('a', 6)] });

        expect(page).toMatchObject({ changes: [buildChange('a', 6)], tombstones: [] });
    });

    test('a page holds 1,000 rows', async () => {
        await exchangeRows(group.firstKey, { changes: buildChanges(1000, 'a') });
        await exchangeRows(group.firstKey, { changes: buildChanges(2, 'b') });

        const firstPage = await exchangeRows(group.secondKey);
        const secondPage = await exchangeRows(group.secondKey, { since: firstPage.serverTime });

        expect([firstPage.changes.length, firstPage.hasMore]).toEqual([1000, true]);
        expect([secondPage.changes.length, secondPage.hasMore]).toEqual([2, false]);
    });

    test('a request with 1,001 rows is too large', async () => {
        await expect(
            exchangeRows(group.firstKey, { changes: buildChanges(1001, 'a') }),
        ).rejects.toMatchObject({
            code: 'payload_too_large',
        });
    });

    test('oversized data is named in the error, and nothing is stored', async () => {
        const changes = [buildChange('a', 1), buildChange('b', 1, 'x'.repeat(263_000))];

        await expect(exchangeRows(group.firstKey, { changes })).rejects.toMatchObject({
            code: 'invalid_request',
            field: 'changes.1.data',
        });
        expect((await exchangeRows(group.firstKey)).changes).toEqual([]);
    });

    test('a cursor that the device was never given is ahead', async () => {
        const { serverTime } = await exchangeRows(group.firstKey, {
            changes: [buildChange('a', 1)],
        });

        await expect(exchangeRows(group.secondKey, { since: serverTime })).rejects.toMatchObject({
            code: 'cursor_ahead',
        });
    });

    test('another group sees none of the rows', async () => {
        await exchangeRows(group.firstKey, { changes: [buildChange('a', 1)] });

        const otherKey = await registerDevice({ joinToken: randomUUID() });

        expect((await exchangeRows(otherKey)).changes).toEqual([]);
    });

    test('create with a known token joins its group', async () => {
        await exchangeRows(group.firstKey, { changes: [buildChange('a', 1)] });

        const thirdKey = await registerDevice({ registrationMode: 'create' });

        expect((await exchangeRows(thirdKey)).changes).toEqual([buildChange('a', 1)]);
    });

    test('join with an unknown token is unauthorized', async () => {
        await expect(
            registerDevice({ joinToken: randomUUID(), registrationMode: 'join' }),
        ).rejects.toMatchObject({ code: 'unauthorized' });
    });

    test('a malformed key is unauthorized', async () => {
        await expect(exchangeRows('malformed')).rejects.toMatchObject({ code: 'unauthorized' });
    });

    test('the device list has each name and last sync', async () => {
        await exchangeRows(group.firstKey);

        expect((await group.client.listDevices(group.secondKey)).devices).toEqual([
            { name: 'First', lastSyncAt: expect.any(Number) },
            { name: 'Second', lastSyncAt: null },
        ]);
    });

    test('a deleted device is unlisted and unauthorized', async () => {
        await group.client.deleteDevice(group.firstKey);

        expect((await group.client.listDevices(group.secondKey)).devices).toMatchObject([
            { name: 'Second' },
        ]);
        await expect(exchangeRows(group.firstKey)).rejects.toMatchObject({ code: 'unauthorized' });
    });

    test('deleting the group revokes every key and the join token', async () => {
        await group.client.deleteGroup(group.firstKey);

        await expect(exchangeRows(group.secondKey)).rejects.toMatchObject({ code: 'unauthorized' });
        await expect(registerDevice({ registrationMode: 'join' })).rejects.toMatchObject({
            code: 'unauthorized',
        });
    });
});
