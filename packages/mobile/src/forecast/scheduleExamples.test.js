import { projectBalanceChanges } from '../../testing/balanceChanges';
import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildRecords,
    buildSchedule,
} from '../../testing/recordFactories';

test('day 31 clamps to the end of a short month', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildExpenseTables({ frequency: 'monthly', anchorDate: '2027-01-31', amount: 100 }),
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-04-30')).toEqual({
        '2027-01-01': 0,
        '2027-01-31': -100,
        '2027-02-28': -200,
        '2027-03-31': -300,
        '2027-04-30': -400,
    });
});

test('day 31 anchored in February returns to the 31st', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildExpenseTables({
            frequency: 'monthly',
            anchorDate: '2027-02-28',
            dayA: 31,
            amount: 100,
        }),
    );
    expect(projectBalanceChanges(records, '2027-02-01', '2027-04-30')).toEqual({
        '2027-02-01': 0,
        '2027-02-28': -100,
        '2027-03-31': -200,
        '2027-04-30': -300,
    });
});

test('15th and 31st in a leap February', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildIncomeTables({
            frequency: 'semimonthly',
            anchorDate: '2028-01-15',
            dayA: 15,
            dayB: 31,
            amount: 1000,
        }),
    );
    expect(projectBalanceChanges(records, '2028-02-01', '2028-03-01')).toEqual({
        '2028-02-01': 2000,
        '2028-02-15': 3000,
        '2028-02-29': 4000,
    });
});

test('two paydays clamped to one date both pay', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildIncomeTables({
            frequency: 'semimonthly',
            anchorDate: '2027-01-30',
            dayA: 30,
            dayB: 31,
            amount: 1000,
        }),
    );
    expect(projectBalanceChanges(records, '2027-02-01', '2027-03-31')).toEqual({
        '2027-02-01': 2000,
        '2027-02-28': 4000,
        '2027-03-30': 5000,
        '2027-03-31': 6000,
    });
});

test('yearly from February 29', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildExpenseTables({
            id: 'fee',
            frequency: 'yearly',
            anchorDate: '2028-02-29',
            amount: 100,
        }),
    );
    expect(projectBalanceChanges(records, '2028-01-01', '2032-12-31')).toEqual({
        '2028-01-01': 0,
        '2028-02-29': -100,
        '2029-02-28': -200,
        '2030-02-28': -300,
        '2031-02-28': -400,
        '2032-02-29': -500,
    });
});

test('every 4 weeks', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildIncomeTables({
            frequency: 'weekly',
            anchorDate: '2027-03-26',
            intervalCount: 4,
            amount: 172000,
        }),
    );
    expect(projectBalanceChanges(records, '2027-03-01', '2027-06-30')).toEqual({
        '2027-03-01': 0,
        '2027-03-26': 172000,
        '2027-04-23': 344000,
        '2027-05-21': 516000,
        '2027-06-18': 688000,
    });
});

test('last weekday of the month', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildIncomeTables({
            frequency: 'monthly',
            anchorDate: '2027-01-31',
            weekendShift: 'before',
            amount: 190000,
        }),
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-03-31')).toEqual({
        '2027-01-01': 0,
        '2027-01-29': 190000,
        '2027-02-26': 380000,
        '2027-03-31': 570000,
    });
});

test('schedule change keeps the earlier paydays', () => {
    const records = buildRecords(
        { accounts: [buildAccount()] },
        buildIncomeTables({
            frequency: 'monthly',
            anchorDate: '2027-02-25',
            previousSchedules: [
                buildSchedule({
                    frequency: 'biweekly',
                    anchorDate: '2027-01-08',
                    endDate: '2027-02-05',
                }),
            ],
            amount: 100000,
        }),
    );
    expect(projectBalanceChanges(records, '2027-01-01', '2027-03-31')).toEqual({
        '2027-01-01': 0,
        '2027-01-08': 100000,
        '2027-01-22': 200000,
        '2027-02-05': 300000,
        '2027-02-25': 400000,
        '2027-03-25': 500000,
    });
});
