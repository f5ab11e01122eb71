import {
    buildAccount,
    buildExpenseTables,
    buildIncomeSource,
    buildIncomeTables,
    buildIrregularPay,
    buildRecords,
} from '../../testing/recordFactories';
import { buildPayCycles } from '.';

const account = { accounts: [buildAccount({ startDate: '2027-01-11' })] };
const pay = buildIncomeTables({ frequency: 'biweekly', anchorDate: '2027-01-15', amount: 184000 });

const buildCycles = (records, query) =>
    buildPayCycles(records, {
        accountIds: ['personal'],
        today: '2027-01-20',
        cycleCount: 2,
        ...query,
    });

test('the first cycle contains today', () => {
    expect(buildCycles(buildRecords(account, pay))).toMatchObject([
        {
            fromDate: '2027-01-15',
            toDate: '2027-01-28',
            isCurrent: true,
            isBeforeFirstPayday: false,
        },
        {
            fromDate: '2027-01-29',
            toDate: '2027-02-11',
            isCurrent: false,
            nextPaydayDate: '2027-02-12',
        },
    ]);
});

test('a payday today starts the current cycle', () => {
    expect(buildCycles(buildRecords(account, pay), { today: '2027-01-29' })[0].fromDate).toBe(
        '2027-01-29',
    );
});

test('before the first payday the current cycle is a lead-in from the start date', () => {
    expect(buildCycles(buildRecords(account, pay), { today: '2027-01-13' })[0]).toMatchObject({
        fromDate: '2027-01-11',
        toDate: '2027-01-14',
        isBeforeFirstPayday: true,
        pay: 0,
    });
});

test('firstCycleIndex skips earlier cycles', () => {
    expect(
        buildCycles(buildRecords(account, pay), { firstCycleIndex: 2, cycleCount: 1 }),
    ).toMatchObject([{ fromDate: '2027-02-12', openingBalance: 368000, isCurrent: false }]);
});

test('left over is pay minus bills minus allocations, without transfers out', () => {
    const buildTables = (type, amount) =>
        buildExpenseTables({ id: type, type, anchorDate: '2027-01-20', amount });
    const records = buildRecords(
        account,
        pay,
        buildTables('bill', 126700),
        buildTables('allocation', 15000),
        buildTables('transfer', 300),
    );
    expect(buildCycles(records)[0]).toMatchObject({
        pay: 184000,
        bills: 126700,
        allocations: 15000,
        transfers: -300,
        leftOver: 42300,
    });
});

test('pay that the starting balance includes counts as pay', () => {
    const accounts = [
        buildAccount({ startDate: '2027-01-15', includedOccurrenceKeys: ['pay:2027-01-15'] }),
    ];
    expect(buildCycles(buildRecords({ accounts }, pay))[0]).toMatchObject({ pay: 184000, net: 0 });
});

test('income without startsPayCycle is pay, but not a boundary', () => {
    const tips = buildIncomeTables({
        id: 'tips',
        anchorDate: '2027-01-22',
        startsPayCycle: false,
        amount: 1000,
    });
    expect(buildCycles(buildRecords(account, pay, tips))[0]).toMatchObject({
        toDate: '2027-01-28',
        pay: 185000,
    });
});

describe('a transfer in', () => {
    const draw = buildExpenseTables({
        type: 'transfer',
        accountId: 'business',
        toAccountId: 'personal',
        anchorDate: '2027-01-18',
        amount: 300000,
    });

    test('starts a cycle in an account with no such income', () => {
        expect(buildCycles(buildRecords(account, draw))[0]).toMatchObject({
            fromDate: '2027-01-18',
            pay: 300000,
            transfers: 0,
        });
    });

    test('does not start a cycle in an account with such income', () => {
        expect(buildCycles(buildRecords(account, draw, pay))[0]).toMatchObject({
            fromDate: '2027-01-15',
            pay: 184000,
            transfers: 300000,
        });
    });
});

describe('irregular pay', () => {
    const records = buildRecords(account, {
        incomeSources: [buildIncomeSource({ frequency: 'irregular' })],
        irregularPays: ['2027-01-12', '2027-06-01'].map((date) => buildIrregularPay({ date })),
    });

    test('ends with a cycle of one month after the last payday', () => {
        expect(buildCycles(records, { cycleCount: 5 })).toMatchObject([
            { fromDate: '2027-01-12', toDate: '2027-05-31' },
            { fromDate: '2027-06-01', toDate: '2027-06-30', nextPaydayDate: null },
        ]);
    });

    test('extends the last cycle to a month after today', () => {
        expect(buildCycles(records, { today: '2027-09-10' })).toMatchObject([
            { fromDate: '2027-06-01', toDate: '2027-10-09', isCurrent: true },
        ]);
    });
});

test('a scope with no payday has no cycles', () => {
    expect(buildCycles(buildRecords(account))).toEqual([]);
});

describe('a transfer into an account whose income has ended', () => {
    const draw = buildExpenseTables({
        id: 'draw',
        type: 'transfer',
        accountId: 'business',
        toAccountId: 'personal',
        anchorDate: '2027-01-20',
        amount: 3000,
    });
    const buildDrawCycles = (incomeFields) =>
        buildCycles(
            buildRecords(
                account,
                { accounts: [buildAccount({ id: 'business' })] },
                buildIncomeTables({ anchorDate: '2027-01-15', amount: 1000, ...incomeFields }),
                draw,
            ),
        );

    test.each([{ endDate: '2027-01-31' }, { frequency: 'once' }])(
        'starts the cycles after the end of income with %j',
        (fields) => {
            expect(buildDrawCycles(fields).pop()).toMatchObject({
                fromDate: '2027-02-20',
                toDate: '2027-03-19',
                pay: 3000,
            });
        },
    );

    test('is not pay while that income runs', () => {
        expect(buildDrawCycles({ endDate: '2027-01-31' })[0]).toMatchObject({
            fromDate: '2027-01-15',
            pay: 1000,
            transfers: 3000,
        });
    });
});

test('a one-time income leaves the cycles of a monthly transfer as they are', () => {
    const records = buildRecords(
        account,
        { accounts: [buildAccount({ id: 'studio' })] },
        buildExpenseTables({
            type: 'transfer',
            accountId: 'studio',
            toAccountId: 'personal',
            anchorDate: '2027-01-15',
            amount: 200000,
        }),
        buildIncomeTables({ frequency: 'once', anchorDate: '2027-11-01', amount: 5000 }),
    );
    expect(buildCycles(records).map(({ fromDate }) => fromDate)).toEqual([
        '2027-01-15',
        '2027-02-15',
    ]);
});
