import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildRecords,
} from '../../testing/recordFactories';
import { buildForecastSummary, projectChartRange } from '.';

const QUERY = { accountIds: ['personal'], today: '2027-01-13', weekStart: 1 };
const account = { accounts: [buildAccount({ startDate: '2027-01-11', startBalance: 50000 })] };
const pay = buildIncomeTables({ frequency: 'biweekly', anchorDate: '2027-01-15', amount: 184000 });

const buildForecastSummaryOf = (...parts) =>
    buildForecastSummary(buildRecords(account, ...parts), QUERY);

test('an account with no series shows its starting balance', () => {
    expect(buildForecastSummaryOf()).toMatchObject({
        week: { fromDate: '2027-01-11', toDate: '2027-01-17', closingBalance: 50000 },
        todayBalance: 50000,
        hasIncome: false,
        nextPayday: null,
        nextBills: [],
    });
});

test('the next payday sums the sources that pay on it', () => {
    const bonus = buildIncomeTables({ id: 'bonus', anchorDate: '2027-01-15', amount: 1000 });
    expect(buildForecastSummaryOf(pay, bonus).nextPayday).toMatchObject({
        date: '2027-01-15',
        amount: 185000,
    });
});

test('income that starts no cycle is the next payday only when there is no other', () => {
    const tips = buildIncomeTables({
        id: 'tips',
        anchorDate: '2027-01-14',
        startsPayCycle: false,
        amount: 1000,
    });
    expect(buildForecastSummaryOf(tips, pay).nextPayday.date).toBe('2027-01-15');
    expect(buildForecastSummaryOf(tips).nextPayday.date).toBe('2027-01-14');
});

test('the next bills are after today, however far ahead', () => {
    const insurance = buildExpenseTables({
        frequency: 'yearly',
        anchorDate: '2027-01-13',
        amount: 100,
    });
    expect(buildForecastSummaryOf(insurance).nextBills.map(({ date }) => date)).toEqual([
        '2028-01-13',
        '2029-01-13',
        '2030-01-13',
    ]);
});

test('the projection covers today and the next 90 days', () => {
    const { projection } = buildForecastSummaryOf(
        buildExpenseTables({ anchorDate: '2027-02-01', amount: 30000 }),
    );
    expect(projection.balances).toHaveLength(91);
    expect(projection).toMatchObject({
        toDate: '2027-04-13',
        lowest: { balance: -40000, date: '2027-04-01' },
    });
});

test('the next three bills go by date alone', () => {
    const { nextBills } = buildForecastSummaryOf(
        buildExpenseTables({
            id: 'food',
            frequency: 'weekly',
            anchorDate: '2027-01-14',
            amount: 1,
        }),
        buildExpenseTables({ id: 'tax', frequency: 'yearly', anchorDate: '2027-12-01', amount: 1 }),
        buildExpenseTables({
            id: 'club',
            frequency: 'yearly',
            anchorDate: '2027-03-01',
            amount: 1,
        }),
    );
    expect(nextBills.map(({ key }) => key)).toEqual([
        'food:2027-01-14',
        'food:2027-01-21',
        'food:2027-01-28',
    ]);
});

test('a one-time refund is not the payday, and does not hide the low point before it', () => {
    const oneTime = { frequency: 'once', anchorDate: '2027-01-14' };
    const summary = buildForecastSummaryOf(
        pay,
        buildExpenseTables({ ...oneTime, amount: 65000 }),
        buildIncomeTables({ ...oneTime, id: 'refund', amount: 2000 }),
    );
    expect(summary.nextPayday.date).toBe('2027-01-15');
    expect(summary.projection.lowest).toEqual({ balance: -13000, date: '2027-01-14' });
});

test.each(['monthly', 'once'])(
    'the next payday holds %s income that starts no cycle',
    (frequency) => {
        const tips = buildIncomeTables({
            id: 'tips',
            frequency,
            anchorDate: '2027-01-15',
            startsPayCycle: false,
            amount: 1000,
        });
        const { entries } = buildForecastSummaryOf(pay, tips).nextPayday;
        expect(entries.map(({ seriesId }) => seriesId)).toEqual(['pay', 'tips']);
    },
);

describe('a chart range', () => {
    const projectRange = (dayCount, ...parts) =>
        projectChartRange(buildRecords(account, ...parts), { ...QUERY, dayCount });

    test('marks each day that starts a pay cycle once', () => {
        const bonus = buildIncomeTables({ id: 'bonus', anchorDate: '2027-01-15', amount: 1000 });
        const tips = buildIncomeTables({
            id: 'tips',
            anchorDate: '2027-01-20',
            startsPayCycle: false,
            amount: 1000,
        });
        expect(projectRange(30, pay, bonus, tips).paydays).toEqual([
            '2027-01-15',
            '2027-01-29',
            '2027-02-12',
        ]);
    });

    test.each([
        [30, { balance: 50000, date: '2027-01-13' }],
        [365, { balance: -14000, date: '2027-06-01' }],
    ])('of %i days has its own lowest point', (dayCount, lowest) => {
        const insurance = buildExpenseTables({
            frequency: 'yearly',
            anchorDate: '2027-06-01',
            amount: 64000,
        });
        expect(projectRange(dayCount, insurance).lowest).toEqual(lowest);
    });
});
