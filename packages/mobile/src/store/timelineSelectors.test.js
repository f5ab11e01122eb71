import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildRecords,
} from '../../testing/recordFactories';
import { createTestStore } from '../../testing/testServices';
import {
    selectHasSeries,
    selectMonth,
    selectPastWeekPage,
    selectPayCyclePage,
    selectWeekPage,
} from './timelineSelectors';

async function createState(accountFields, ...parts) {
    const records = buildRecords({ accounts: [buildAccount(accountFields)] }, ...parts);
    const { store } = await createTestStore({ records });
    return store.getState();
}

/** Returns the `fromDate` of each period, up to the first empty page. */
function listFromDates(selectPage, pageIndex = 0) {
    const fromDates = selectPage(pageIndex).map(({ fromDate }) => fromDate);
    return fromDates.length === 0 ? [] : fromDates.concat(listFromDates(selectPage, pageIndex + 1));
}

test('week pages run from the current week to 104 weeks ahead', async () => {
    const state = await createState();

    const fromDates = listFromDates((index) => selectWeekPage(state, index, '2027-01-11'));

    expect(new Set(fromDates).size).toBe(105);
    expect([fromDates[0], fromDates[104]]).toEqual(['2027-01-11', '2029-01-08']);
});

test('past week pages stop after 52 weeks', async () => {
    const state = await createState({ startDate: '2020-01-01' });

    const fromDates = listFromDates((index) => selectPastWeekPage(state, index));

    expect(new Set(fromDates).size).toBe(52);
    expect([fromDates[0], fromDates[51]]).toEqual(['2027-01-04', '2026-01-12']);
});

test.each([
    ['2026-12-13', ['2027-01-04', '2026-12-28', '2026-12-21', '2026-12-14', '2026-12-07']],
    ['2027-01-10', ['2027-01-04']],
    ['2027-01-11', []],
    ['2027-03-01', []],
])('past week pages stop at the week of the start date %s', async (startDate, expectedDates) => {
    const state = await createState({ startDate });

    expect(listFromDates((index) => selectPastWeekPage(state, index))).toEqual(expectedDates);
});

test('pay cycle pages end with the last cycle that starts within 104 weeks', async () => {
    const state = await createState({}, buildIncomeTables({ amount: 100000 }));

    const fromDates = listFromDates((index) => selectPayCyclePage(state, index));

    expect(fromDates).toHaveLength(25);
    expect([fromDates[0], fromDates[24]]).toEqual(['2027-01-01', '2029-01-01']);
});

test('a page keeps its identity after other pages are read', async () => {
    const state = await createState();
    const firstPage = selectWeekPage(state, 0, '2027-01-11');

    selectWeekPage(state, 1, '2027-01-11');

    expect(selectWeekPage({ ...state }, 0, '2027-01-11')).toBe(firstPage);
});

test('each day of a month has its closing balance and entries', async () => {
    const state = await createState(
        { startBalance: 50000 },
        buildExpenseTables({ amount: 12000, anchorDate: '2027-02-02' }),
    );

    const { days } = selectMonth(state, '2027-02-01');

    expect(days).toHaveLength(28);
    expect(days.slice(0, 3)).toMatchObject([
        { date: '2027-02-01', balance: 50000, entries: [] },
        { date: '2027-02-02', balance: 38000, entries: [{ name: 'Rent' }] },
        { date: '2027-02-03', balance: 38000, entries: [] },
    ]);
});

test('the last month ends with the timeline', async () => {
    const state = await createState(
        {},
        buildExpenseTables({ amount: 100, anchorDate: '2027-01-20' }),
    );

    const { days, outgoing } = selectMonth(state, '2029-01-01');

    expect(days[14]).toEqual({ date: '2029-01-15', balance: null, entries: [] });
    expect(outgoing).toBe(0);
});

test('a transfer from another account counts as a series of its destination', async () => {
    const state = await createState(
        {},
        { accounts: [buildAccount({ id: 'studio', sortOrder: 1 })] },
        buildExpenseTables({
            amount: 100,
            type: 'transfer',
            accountId: 'studio',
            toAccountId: 'personal',
        }),
    );

    expect(selectHasSeries(state)).toBe(true);
});
