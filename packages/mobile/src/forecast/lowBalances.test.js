import { buildAccount, buildExpenseTables, buildRecords } from '../../testing/recordFactories';
import { buildTimeline } from '.';

const buildBill = (anchorDate, amount, accountId = 'personal') =>
    buildExpenseTables({ id: anchorDate, accountId, frequency: 'once', anchorDate, amount });

function listLowBalances(accounts, ...bills) {
    return buildTimeline(buildRecords({ accounts }, ...bills), {
        accountIds: accounts.map(({ id }) => id),
        fromDate: '2027-01-11',
        toDate: '2027-01-31',
    }).lowBalances;
}

test('a positive minimum has a first day below it and a first day below zero', () => {
    const account = buildAccount({ startBalance: 50000, minimumBalance: 20000 });
    expect(
        listLowBalances([account], buildBill('2027-01-12', 40000), buildBill('2027-01-20', 15000)),
    ).toEqual([
        {
            accountId: 'personal',
            minimumBalance: 20000,
            openingBalance: 50000,
            date: '2027-01-12',
            belowMinimumDate: '2027-01-12',
            belowZeroDate: '2027-01-20',
            lowest: { balance: -5000, date: '2027-01-20' },
        },
    ]);
});

test.each([20000, 0, -20000])('a balance equal to a minimum of %i is not low', (minimumBalance) => {
    const account = buildAccount({ startBalance: minimumBalance, minimumBalance });
    expect(listLowBalances([account])).toEqual([]);
});

test('with an overdraft limit only the day beyond it counts', () => {
    const account = buildAccount({ startBalance: -100, minimumBalance: -20000 });
    expect(listLowBalances([account], buildBill('2027-01-20', 20000))).toMatchObject([
        { belowMinimumDate: '2027-01-20', belowZeroDate: null },
    ]);
});

test('each low account is listed by date, although their sum is positive', () => {
    const accounts = [
        buildAccount(),
        buildAccount({ id: 'studio' }),
        buildAccount({ id: 'reserve', startBalance: 500000 }),
    ];
    expect(
        listLowBalances(
            accounts,
            buildBill('2027-01-25', 120000),
            buildBill('2027-01-14', 21000, 'studio'),
        ),
    ).toMatchObject([
        { accountId: 'studio', belowZeroDate: '2027-01-14' },
        { accountId: 'personal', belowZeroDate: '2027-01-25' },
    ]);
});

test('an account is not low before its start date', () => {
    const account = buildAccount({ startDate: '2027-01-20', startBalance: -100 });
    expect(listLowBalances([account])).toMatchObject([
        { date: '2027-01-20', openingBalance: null },
    ]);
});

test('a card is never low', () => {
    const debtTerms = [{ effectiveFrom: '2027-01-01', interestRatePct: 0, statementDay: 1 }];
    const card = buildAccount({ type: 'card', debtTerms, startBalance: -30000 });
    expect(listLowBalances([card])).toEqual([]);
});
