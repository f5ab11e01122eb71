import fc from 'fast-check';

import { analyzeTransactions, findRecurringSeries } from '..';
import { RECORD_SCHEMAS, SCHEDULE_FIELDS } from '../../records/schemas';
import { addDays } from '../../utils/calendar';
import { buildIncomeSource } from '../../../testing/recordFactories';

const toDate = '2026-12-31';
const FIFTHS = '07-05 08-05 09-05 10-05 11-05 12-05';

/** `monthDays` are dates of 2026. `amounts` is one amount or one for each date. */
function buildRows(description, monthDays, amounts) {
    return monthDays.split(' ').map((monthDay, index) => ({
        date: `2026-${monthDay}`,
        description,
        amount: amounts[index] ?? amounts,
    }));
}

/** Returns a row every `dayStep` days from July to December. */
function buildHabit(description, dayStep, amounts) {
    return Array.from({ length: Math.ceil(182 / dayStep) }, (_, index) => ({
        date: addDays('2026-07-03', index * dayStep),
        description,
        amount: amounts[index % amounts.length],
    }));
}

const findSeries = (...rowLists) => findRecurringSeries(rowLists.flat(), { toDate });
const analyze = (...rowLists) => analyzeTransactions(rowLists.flat(), { toDate });

describe('schedules', () => {
    test.each([
        ['weekly', '12-04 12-11 12-18 12-25', { frequency: 'weekly', anchorDate: '2027-01-01' }],
        [
            'every 2 weeks',
            '10-30 11-13 11-27 12-11 12-25',
            { frequency: 'biweekly', anchorDate: '2027-01-08' },
        ],
        [
            'every 4 weeks',
            '08-07 09-04 10-02 10-30 11-27 12-25',
            { frequency: 'weekly', intervalCount: 4, anchorDate: '2027-01-22' },
        ],
        [
            'twice a month, before weekends',
            '08-14 08-31 09-15 09-30 10-15 10-30 11-13 11-30 12-15 12-31',
            {
                frequency: 'semimonthly',
                dayA: 15,
                dayB: 31,
                weekendShift: 'before',
                anchorDate: '2027-01-15',
            },
        ],
        [
            'monthly',
            FIFTHS,
            { frequency: 'monthly', dayA: 5, weekendShift: 'none', anchorDate: '2027-01-05' },
        ],
        [
            'monthly, after weekends',
            '07-06 08-05 09-07 10-05 11-05 12-07',
            { dayA: 5, weekendShift: 'after' },
        ],
        [
            'monthly, once a day late',
            '07-08 08-08 09-09 10-08 11-08 12-08',
            { dayA: 8, weekendShift: 'none' },
        ],
        [
            'monthly, with one month missing',
            '07-05 08-05 10-05 11-05 12-05',
            { dayA: 5, intervalCount: 1 },
        ],
        [
            'on the last day',
            '08-31 09-30 10-31 11-30 12-31',
            { dayA: 31, anchorDate: '2027-01-31' },
        ],
        [
            'on the 2nd Wednesday',
            '07-08 08-12 09-09 10-14 11-11 12-09',
            { dayA: null, weekdayOrdinal: 2, weekday: 3, anchorDate: '2027-01-13' },
        ],
        [
            'quarterly',
            '05-14 08-14 11-14',
            { frequency: 'monthly', intervalCount: 3, anchorDate: '2027-02-14' },
        ],
    ])('finds a bill that is paid %s', async (_, monthDays, schedule) => {
        expect(await findSeries(buildRows('Elm Homes', monthDays, -5000))).toMatchObject([
            { name: 'Elm Homes', amount: -5000, schedule },
        ]);
    });

    test('finds a yearly bill in a long file', async () => {
        const rows = ['2025-03-10', '2026-03-10'].map((date) => ({
            date,
            description: 'Pine Mutual',
            amount: -60000,
        }));
        expect(await findSeries(rows)).toMatchObject([
            { schedule: { frequency: 'yearly', anchorDate: '2027-03-10' } },
        ]);
    });

    test('anchors after a payment that came early', async () => {
        const [{ schedule }] = await findSeries(
            buildRows('Rent', '08-01 09-01 10-01 11-01 12-01 12-31', -5000),
        );
        expect(schedule.anchorDate).toBe('2027-02-01');
    });
});

describe('amounts', () => {
    test.each([
        [
            'a new price',
            [-1200, -1200, -1200, -1200, -1500, -1500],
            { amount: -1500, previousAmount: -1200, isVariable: false },
        ],
        [
            'a new price that was paid once',
            [-1200, -1200, -1200, -1200, -1200, -1400],
            { amount: -1400, previousAmount: -1200 },
        ],
        ['a bonus', [2000, 2000, 2000, 2000, 2000, 3000], { amount: 2000, previousAmount: null }],
        [
            'a variable bill',
            [-5000, -5400, -4800, -5100, -5300, -4900],
            { amount: -5100, isVariable: true },
        ],
    ])('describes %s', async (_, amounts, expected) => {
        const [series] = await findSeries(buildRows('Acme', FIFTHS, amounts));
        expect(series).toMatchObject(expected);
        expect(series.transactions).toHaveLength(6);
    });
});

describe('payees', () => {
    test('groups descriptions whose dates and references differ', async () => {
        const references = ['QWERTY', '#88123', 'P4X9Z2', 'ASDFGH', '05NOV', 'ZXCVBN'];
        const rows = buildRows('', FIFTHS, -999).map((row, index) => ({
            ...row,
            description: `POS ${row.date} TUNEBOX*${references[index]}`,
        }));
        expect(await findSeries(rows)).toMatchObject([{ name: 'Tunebox', transactions: rows }]);
    });

    test('follows a series through a change of description', async () => {
        const result = await analyze(
            buildRows('Orbit Mobile', '07-05 08-05 09-05 10-05', -3000),
            buildRows('Orbit Telecom', '11-05 12-05', -3000),
        );
        expect(result).toMatchObject({ series: [{ amount: -3000 }], stoppedSeries: [] });
    });

    test('leaves out of a name the words that the bank gives most payees', async () => {
        const shops = ['Alfa', 'Bravo', 'Delta', 'Echo'].map((name) =>
            buildRows(`Korttiosto ${name}`, '12-01 12-02', -100),
        );
        const [{ name }] = await findSeries(
            ...shops,
            buildRows('Korttiosto Tunebox', FIFTHS, -999),
        );
        expect(name).toBe('Tunebox');
    });

    test('separates two subscriptions of one payee', async () => {
        const series = await findSeries(
            buildRows('App Store', FIFTHS, -999),
            buildRows('App Store', '09-20 10-20 11-20 12-20', -1099),
        );
        expect(series).toMatchObject([
            { amount: -1099, schedule: { dayA: 20 } },
            { amount: -999, schedule: { dayA: 5 } },
        ]);
    });

    test('finds two subscriptions with one price and one day', async () => {
        const rows = buildRows('Orbit Mobile', FIFTHS, -3000);
        expect(await findSeries(rows, rows)).toMatchObject([{ amount: -3000 }, { amount: -3000 }]);
    });

    test("finds a subscription among a shop's purchases", async () => {
        const series = await findSeries(
            buildHabit('Megashop', 3, [-2310, -870, -4599, -1200]),
            buildRows('Megashop', FIFTHS, -1499),
        );
        expect(series).toMatchObject([{ amount: -1499, schedule: { dayA: 5 } }]);
    });

    test.each([
        ['coffee every other day', buildHabit('Bean Bar', 2, [-350])],
        [
            'weekly groceries',
            buildHabit('Farm Foods', 7, [-4100, -9300, -6100, -12800, -7700, -3000, -5200]),
        ],
    ])('does not take %s for a bill', async (_, rows) => {
        expect(await analyze(rows)).toMatchObject({ series: [], candidates: [] });
    });
});

describe('series that are not ticked', () => {
    test('lists a bill that is overdue as stopped', async () => {
        expect(await analyze(buildRows('Gym', '07-05 08-05 09-05 10-05', -3000))).toMatchObject({
            series: [],
            stoppedSeries: [{ name: 'Gym' }],
            weeklySpending: 0,
        });
    });

    test('lists a monthly payment that varies widely as a candidate', async () => {
        const rows = buildRows('Visa', FIFTHS, [-10000, -45000, -22000, -61000, -15000, -30000]);
        expect(await analyze(rows)).toMatchObject({
            series: [],
            candidates: [{ isVariable: true, weeklySpendingShare: 7117 }],
        });
    });

    test('lists small variable income as a candidate', async () => {
        const result = await analyze(
            buildRows('Acme', FIFTHS, 300000),
            buildRows('Interest', FIFTHS, [101, 104, 99, 110, 108, 103]),
        );
        expect(result).toMatchObject({
            series: [{ name: 'Acme' }],
            candidates: [{ name: 'Interest' }],
        });
    });
});

describe('weekly spending', () => {
    const coffee = buildHabit('Bean Bar', 1, [-1000]);

    test('leaves out bills, income and one-off large amounts', async () => {
        const { weeklySpending } = await analyze(
            coffee,
            buildRows('Gym', FIFTHS, -3000),
            buildRows('Refund', '09-09', 4000),
            buildRows('Sofa', '10-10', -90000),
        );
        expect(weeklySpending).toBe(7000);
    });

    test('is 0 for less than two weeks of transactions', async () => {
        expect((await analyze(coffee.slice(-13))).weeklySpending).toBe(0);
    });
});

test('finds nothing in no transactions', async () => {
    expect(await analyze([])).toEqual({
        series: [],
        candidates: [],
        stoppedSeries: [],
        weeklySpending: 0,
    });
});

test('rejects once it is cancelled', async () => {
    const controller = new AbortController();
    const rows = Array(2500).fill({ date: toDate, description: 'Shop', amount: -100 });
    const options = { toDate, signal: controller.signal, onProgress: () => controller.abort() };
    await expect(analyzeTransactions(rows, options)).rejects.toMatchObject({ code: 'cancelled' });
});

test('every item is a valid series, and no transaction is in two', async () => {
    const runArbitrary = fc.record({
        description: fc.oneof(fc.constant('Acme'), fc.string({ unit: 'grapheme', maxLength: 60 })),
        dayStep: fc.constantFrom(7, 14, 15, 28, 30, 31, 91, 365),
        amount: fc.constantFrom(-1000, -1100, 5000),
        offsets: fc.array(fc.integer({ min: 0, max: 3 }), { minLength: 2, maxLength: 8 }),
    });
    const property = fc.asyncProperty(fc.array(runArbitrary, { maxLength: 4 }), async (runs) => {
        const { series, candidates, stoppedSeries } = await analyze(
            ...runs.map(({ description, dayStep, amount, offsets }) =>
                offsets.map((offset, index) => ({
                    date: addDays(toDate, -index * dayStep - offset),
                    description,
                    amount,
                })),
            ),
        );
        const items = [...series, ...candidates, ...stoppedSeries];
        items.forEach(({ name, schedule }) => {
            expect(Object.keys(schedule).sort()).toEqual([...SCHEDULE_FIELDS].sort());
            expect(
                RECORD_SCHEMAS.incomeSources.safeParse(buildIncomeSource({ name, ...schedule }))
                    .error,
            ).toBeUndefined();
        });
        const transactions = items.flatMap((item) => item.transactions);
        expect(new Set(transactions).size).toBe(transactions.length);
    });
    await fc.assert(property, { numRuns: 300 });
});
