import fc from 'fast-check';

import { forecastInput } from '../../testing/forecastArbitraries';
import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildRecords,
} from '../../testing/recordFactories';
import { addDays, getLatestDate } from '../utils/calendar';
import { buildForecastSummary, listSpendingLimits, projectDailyBalances } from '.';

const today = '2027-01-13';
const buildPersonal = (fields) => ({
    accounts: [buildAccount({ startDate: today, startBalance: 100000, ...fields })],
});
const buildBill = (id, anchorDate, amount) =>
    buildExpenseTables({ id, name: id, frequency: 'once', anchorDate, amount });

function findFreeToSpend(records, date = today, accountIds = records.accounts.map(({ id }) => id)) {
    return buildForecastSummary(records, { accountIds, today: date, weekStart: 1 }).freeToSpend;
}

describe('free to spend', () => {
    test('is the lowest balance less the minimum, and names the largest bill of that day', () => {
        const records = buildRecords(
            buildPersonal({ minimumBalance: 20000 }),
            buildBill('Phone', '2027-02-01', 5000),
            buildBill('Rent', '2027-02-01', 60000),
        );
        expect(findFreeToSpend(records)).toMatchObject({
            amount: 15000,
            includesOverdraft: false,
            accounts: [
                { lowest: { balance: 35000, date: '2027-02-01' }, limitingEntry: { name: 'Rent' } },
            ],
        });
    });

    test.each([
        ['2027-04-13', 40000],
        ['2027-04-14', 100000],
    ])('with a bill on %s is %i', (date, expectedAmount) => {
        const records = buildRecords(buildPersonal(), buildBill('Tax', date, 60000));
        expect(findFreeToSpend(records).amount).toBe(expectedAmount);
    });

    test('is never below zero', () => {
        const records = buildRecords(buildPersonal({ minimumBalance: 150000 }));
        expect(findFreeToSpend(records).amount).toBe(0);
    });

    test('says that it includes an overdraft', () => {
        const records = buildRecords(buildPersonal({ minimumBalance: -50000 }));
        expect(findFreeToSpend(records)).toMatchObject({ amount: 150000, includesOverdraft: true });
    });

    test("in All accounts takes one account's shortfall from the others", () => {
        const studio = buildAccount({ id: 'studio', startBalance: -30000 });
        const records = buildRecords(buildPersonal(), { accounts: [studio] });
        expect(findFreeToSpend(records).amount).toBe(70000);
    });

    test('leaves out a card, and an account that has not started', () => {
        const debtTerms = [{ effectiveFrom: '2027-01-01', interestRatePct: 0, statementDay: 1 }];
        const accounts = [
            buildAccount({ id: 'visa', type: 'card', debtTerms, startBalance: -30000 }),
            buildAccount({ id: 'studio', startDate: '2027-02-01', startBalance: 30000 }),
        ];
        expect(findFreeToSpend(buildRecords(buildPersonal(), { accounts })).amount).toBe(100000);
    });

    test('spent today keeps the minimum for 90 days, and one minor unit more does not', () => {
        const minimumBalances = fc.integer({ min: -200000, max: 200000 });
        const property = fc.property(forecastInput, minimumBalances, (input, minimumBalance) => {
            const [accountId] = input.query.accountIds;
            const accounts = input.records.accounts.map((account) => ({
                ...account,
                minimumBalance,
            }));
            const records = { ...input.records, accounts };
            // No stated balance is dated after today.
            const date = getLatestDate([
                input.query.fromDate,
                ...accounts.map(({ startDate }) => startDate),
                ...records.reconciliations.map((reconciliation) => reconciliation.date),
            ]);
            const { amount } = findFreeToSpend(records, date, [accountId]);
            fc.pre(amount > 0);

            const findLowestAfterSpending = (spentAmount) => {
                const purchase = buildExpenseTables({
                    id: 'purchase',
                    accountId,
                    frequency: 'once',
                    anchorDate: date,
                    amount: spentAmount,
                });
                const query = {
                    accountIds: [accountId],
                    fromDate: date,
                    toDate: addDays(date, 90),
                };
                return Math.min(...projectDailyBalances(buildRecords(records, purchase), query));
            };
            expect(findLowestAfterSpending(amount)).toBeGreaterThanOrEqual(minimumBalance);
            expect(findLowestAfterSpending(amount + 1)).toBeLessThan(minimumBalance);
        });
        fc.assert(property, { seed: 20270111, numRuns: 200 });
    });
});

describe('the spending limits', () => {
    const listLimits = (...parts) =>
        listSpendingLimits(buildRecords(...parts), { accountId: 'personal', today });

    test('rise on each payday for a year', () => {
        const pay = buildIncomeTables({ anchorDate: '2027-02-13', amount: 10000 });
        const limits = listLimits(buildPersonal({ minimumBalance: 20000 }), pay);
        expect([limits[0], limits[1], limits.at(-1)]).toEqual([
            { date: '2027-01-13', amount: 80000 },
            { date: '2027-02-13', amount: 90000 },
            { date: '2028-01-13', amount: 200000 },
        ]);
    });

    test("begin on the account's start date", () => {
        expect(listLimits(buildPersonal({ startDate: '2027-05-01' }))).toEqual([
            { date: '2027-05-01', amount: 100000 },
        ]);
    });

    test('are empty when the balance never exceeds the minimum', () => {
        expect(listLimits(buildPersonal({ minimumBalance: 100000 }))).toEqual([]);
    });
});
