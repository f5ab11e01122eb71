import { projectBalanceChanges } from '../../testing/balanceChanges';
import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildRecords,
} from '../../testing/recordFactories';

test('second Wednesday', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildIncomeTables({
            anchorDate: '2027-01-13',
            weekdayOrdinal: 2,
            weekday: 3,
            amount: 150000,
        }),
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-04-30')).toEqual({
        '2027-01-01': 0,
        '2027-01-13': 150000,
        '2027-02-10': 300000,
        '2027-03-10': 450000,
        '2027-04-14': 600000,
    });
});

test('last Friday', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildIncomeTables({
            anchorDate: '2027-01-29',
            weekdayOrdinal: -1,
            weekday: 5,
            amount: 150000,
        }),
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-04-30')).toEqual({
        '2027-01-01': 0,
        '2027-01-29': 150000,
        '2027-02-26': 300000,
        '2027-03-26': 450000,
        '2027-04-30': 600000,
    });
});

test('every 30 days', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildExpenseTables({
            frequency: 'daily',
            anchorDate: '2027-01-05',
            intervalCount: 30,
            amount: 2000,
        }),
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-04-30')).toEqual({
        '2027-01-01': 0,
        '2027-01-05': -2000,
        '2027-02-04': -4000,
        '2027-03-06': -6000,
        '2027-04-05': -8000,
    });
});

test('ten months of twelve', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildExpenseTables({
            anchorDate: '2027-12-01',
            months: [1, 4, 5, 6, 7, 8, 9, 10, 11, 12],
            amount: 14800,
        }),
    );
    expect(projectBalanceChanges(records, '2027-11-30', '2028-05-31')).toEqual({
        '2027-11-30': 0,
        '2027-12-01': -14800,
        '2028-01-01': -29600,
        '2028-04-01': -44400,
        '2028-05-01': -59200,
    });
});

test('last working day before a bank holiday', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildIncomeTables({
            anchorDate: '2027-04-30',
            dayA: 31,
            weekendShift: 'before',
            holidayCalendar: 'GB-ENG',
            amount: 190000,
        }),
    );
    expect(projectBalanceChanges(records, '2027-04-01', '2027-06-30')).toEqual({
        '2027-04-01': 0,
        '2027-04-30': 190000,
        '2027-05-28': 380000,
        '2027-06-30': 570000,
    });
});

test('next working day after Easter', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildExpenseTables({
            anchorDate: '2027-03-26',
            weekendShift: 'after',
            holidayCalendar: 'DE',
            amount: 90000,
        }),
    );
    expect(projectBalanceChanges(records, '2027-03-01', '2027-04-30')).toEqual({
        '2027-03-01': 0,
        '2027-03-30': -90000,
        '2027-04-26': -180000,
    });
});

test('a Saturday holiday leaves Friday a US working day', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildIncomeTables({
            frequency: 'once',
            anchorDate: '2027-12-24',
            weekendShift: 'before',
            holidayCalendar: 'US',
            amount: 100000,
        }),
    );
    expect(projectBalanceChanges(records, '2027-12-01', '2027-12-31')).toEqual({
        '2027-12-01': 0,
        '2027-12-24': 100000,
    });
});
