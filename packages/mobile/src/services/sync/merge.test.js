import {
    buildExpense,
    buildIncomeSource,
    buildIrregularPay,
    buildOverride,
    buildSegment,
} from '../../../testing/recordFactories';
import { createTestServices } from '../../../testing/testServices';
import { mergeReceivedRows } from './merge';

function buildRow(table, record, isPending = false) {
    return { table, id: record.id, updatedAt: record.updatedAt, record, isPending };
}

function buildRentRow(name, updatedAt, isPending) {
    return buildRow('expenses', buildExpense({ name, updatedAt }), isPending);
}

function buildTombstone({ table, id }, updatedAt, isPending = false) {
    return { table, id, updatedAt, record: null, isPending };
}

/** Merges `receivedRows` into a database of `storedRows`, and returns the result for their keys. */
async function mergeRows(storedRows, receivedRows) {
    const { database } = await createTestServices();
    return database.runTransaction(async (queries) => {
        await queries.writeRows(storedRows);
        const changedRows = await mergeReceivedRows(queries, receivedRows);
        return { changedRows, rows: await queries.listRowsByKey(storedRows) };
    });
}

const RENT = buildRentRow('Rent', 1);

describe('a received row', () => {
    test.each([
        ['a synced row', buildRentRow('Local', 4)],
        ['an older pending row', buildRentRow('Local', 4, true)],
        ['a pending row with the same timestamp', buildRentRow('Local', 5, true)],
        ['an older pending tombstone', buildTombstone(RENT, 4, true)],
        ['an unreadable row', buildRentRow('', 9, true)],
    ])('replaces %s', async (_version, storedRow) => {
        const receivedRow = buildRentRow('Remote', 5);

        expect(await mergeRows([storedRow], [receivedRow])).toEqual({
            rows: [receivedRow],
            changedRows: [receivedRow],
        });
    });

    test.each([
        ['a newer pending row', buildRentRow('Local', 6, true)],
        ['a pending tombstone with the same timestamp', buildTombstone(RENT, 5, true)],
    ])('leaves %s', async (_version, storedRow) => {
        expect(await mergeRows([storedRow], [buildRentRow('Remote', 5)])).toEqual({
            rows: [storedRow],
            changedRows: [],
        });
    });

    test('that equals the pending row clears its flag and publishes nothing', async () => {
        const row = buildRow('amountSegments', buildSegment());

        expect(await mergeRows([{ ...row, isPending: true }], [row])).toEqual({
            rows: [row],
            changedRows: [],
        });
    });

    test('that is a tombstone wins a tie with a pending row', async () => {
        const { rows } = await mergeRows(
            [buildRentRow('Local', 5, true)],
            [buildTombstone(RENT, 5)],
        );

        expect(rows).toEqual([buildTombstone(RENT, 5)]);
    });
});

describe("the tombstones of a series' children, at time 5", () => {
    const FIRST_SEGMENT = buildRow('amountSegments', buildSegment());
    const LATER_SEGMENT = buildRow('amountSegments', buildSegment({ effectiveFrom: '2027-03-01' }));
    const OVERRIDE = buildRow('overrides', buildOverride({ skipped: true }));
    const PAY = buildRow('irregularPays', buildIrregularPay());
    const EDITED_RENT = buildRentRow('Edited', 9);

    /** Returns the rows of `children` after their tombstones and `receivedRows` are merged. */
    async function deleteChildren(children, otherRows, receivedRows = []) {
        const tombstones = children.map((row) => buildTombstone(row, 5));
        const { rows } = await mergeRows(
            [...children, ...otherRows],
            [...tombstones, ...receivedRows],
        );
        return rows.slice(0, children.length);
    }

    function buildRevivedRow({ table, record }) {
        return buildRow(table, { ...record, updatedAt: 6 }, true);
    }

    function buildIrregularRow(updatedAt) {
        return buildRow('incomeSources', buildIncomeSource({ frequency: 'irregular', updatedAt }));
    }

    test('are undone when the series was edited later', async () => {
        const children = [FIRST_SEGMENT, LATER_SEGMENT, OVERRIDE];

        expect(await deleteChildren(children, [EDITED_RENT])).toEqual(
            children.map(buildRevivedRow),
        );
    });

    test('are undone when the later edit arrives with them', async () => {
        expect(await deleteChildren([FIRST_SEGMENT], [RENT], [EDITED_RENT])).toEqual([
            buildRevivedRow(FIRST_SEGMENT),
        ]);
    });

    test('are undone when the later edit also added a segment', async () => {
        expect(await deleteChildren([FIRST_SEGMENT], [EDITED_RENT, LATER_SEGMENT])).toEqual([
            buildRevivedRow(FIRST_SEGMENT),
        ]);
    });

    test('are undone for irregular income that was edited later', async () => {
        expect(await deleteChildren([PAY], [buildIrregularRow(9)])).toEqual([buildRevivedRow(PAY)]);
    });

    test('stand when the series is deleted with them', async () => {
        expect(await deleteChildren([FIRST_SEGMENT], [RENT], [buildTombstone(RENT, 5)])).toEqual([
            buildTombstone(FIRST_SEGMENT, 5),
        ]);
    });

    test('stand when they remove only an adjustment and an override', async () => {
        expect(
            await deleteChildren([LATER_SEGMENT, OVERRIDE], [EDITED_RENT, FIRST_SEGMENT]),
        ).toEqual([buildTombstone(LATER_SEGMENT, 5), buildTombstone(OVERRIDE, 5)]);
    });

    test('stand when a replacement segment arrives with them', async () => {
        expect(await deleteChildren([FIRST_SEGMENT], [EDITED_RENT], [LATER_SEGMENT])).toEqual([
            buildTombstone(FIRST_SEGMENT, 5),
        ]);
    });

    test('stand when they remove the only pay of unedited irregular income', async () => {
        expect(await deleteChildren([PAY], [buildIrregularRow(1)])).toEqual([
            buildTombstone(PAY, 5),
        ]);
    });
});
