import { listSeriesOccurrences } from '@paytide/mobile/src/forecast';
import { listSeries } from '@paytide/mobile/src/records/recordQueries';
import { groupByField } from '@paytide/mobile/src/utils/collections';

import { freezeDebounceTimers } from './testing/phones';
import { runSimulation } from './testing/simulation';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);
const CHILD_TABLES = ['amountSegments', 'irregularPays', 'overrides'];

function serializeContent({ data }) {
    return data && JSON.stringify({ ...JSON.parse(data), updatedAt: 0 });
}

/** A series' child is revived with content that an edit wrote, just after one of its tombstones. */
function isRevivedChild(row, versions) {
    return (
        CHILD_TABLES.includes(row.table_name) &&
        versions.some(
            ({ data, updated_at }) => data === null && updated_at + 1 === row.updated_at,
        ) &&
        versions.some(
            (version) => version.data && serializeContent(version) === serializeContent(row),
        )
    );
}

/** Lists the ids of the records whose final row is not the latest version that any phone wrote. */
function listLostEdits(finalRows, writtenRows) {
    const isLost = ([id, versions]) => {
        const row = finalRows.find((finalRow) => finalRow.id === id);
        const latestTimestamp = Math.max(...versions.map(({ updated_at }) => updated_at));
        const isWritten = versions.some(
            ({ data, updated_at }) => data === row?.data && updated_at === row.updated_at,
        );
        return !(
            row?.updated_at >= latestTimestamp &&
            (isWritten || isRevivedChild(row, versions))
        );
    };
    return [...groupByField(writtenRows, 'id')].filter(isLost).map(([id]) => id);
}

/** Lists the stored series that have an account but no amount segment. */
function listHiddenSeries(phone) {
    const { accounts, incomeSources, expenses } = phone.getState().records;
    const visibleSeries = listSeries(phone.getRecords());
    return Object.values({ ...incomeSources, ...expenses }).filter(
        ({ id, accountId }) =>
            accounts[accountId] && !visibleSeries.some((other) => other.id === id),
    );
}

function listDoubledOccurrences(records) {
    const range = { fromDate: '2026-12-01', toDate: '2027-06-30' };
    const labels = listSeries(records).flatMap(({ id, name }) =>
        listSeriesOccurrences(records, id, range).map(
            ({ scheduledDate }) => `${name.split(' ')[0]} ${scheduledDate}`,
        ),
    );
    return labels.filter((label, index) => labels.indexOf(label) !== index);
}

beforeAll(freezeDebounceTimers);

test.each(SEEDS)('three phones converge and lose no edit, with seed %i', async (seed) => {
    const { phones, writtenRows } = await runSimulation(seed);
    const [firstPhone] = phones;
    const finalRows = await firstPhone.listRows();

    for (const phone of phones) {
        expect(phone.getStatus()).toMatchObject({ errorCode: null, skippedRowCount: 0 });
        expect(await phone.listRows()).toEqual(finalRows);
        expect(phone.getState().records).toEqual(firstPhone.getState().records);
    }
    expect(finalRows.filter(({ is_pending }) => is_pending)).toEqual([]);
    expect(writtenRows.length).toBeGreaterThan(5);
    expect(writtenRows.filter((row) => row.updated_at <= row.previousTimestamp)).toEqual([]);
    expect(listLostEdits(finalRows, writtenRows)).toEqual([]);
    expect(listHiddenSeries(firstPhone)).toEqual([]);
    expect(listDoubledOccurrences(firstPhone.getRecords())).toEqual([]);
});
