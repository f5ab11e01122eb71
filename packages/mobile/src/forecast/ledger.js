import { toDateString, toDayNumber } from '../utils/calendar';
import { groupByField } from '../utils/collections';
import { addAmounts } from './amounts';
import { indexGoalBills } from './goalPayments';
import { compilePlan } from './plan';
import { getOccurrenceKey, visitOccurrences } from './traversal';

/**
 * The closing balances of a plan. Index 0 of every array is `fromDay`.
 *
 * @typedef {object} Ledger
 * @property {import('./plan').Plan} plan
 * @property {number} fromDay
 * @property {number[]} balances The sum of the accounts in scope.
 * @property {Map<object, number[]>} accountBalances By plan account.
 * @property {Object<string, Float64Array>} dailyTotals By entry kind, the amount posted per day.
 * @property {Map<object, object[]>} goalBills The result of indexGoalBills.
 */

const SERIES_KINDS = ['income', 'bill', 'allocation', 'transferIn', 'transferOut', 'transfer'];

function createDailyArray(fromDay, toDay) {
    return new Float64Array(Math.max(toDay - fromDay + 1, 0));
}

/** Finds the latest checkpoint on or before `fromDay`; no earlier day affects the balance. */
function findReplayDay(account, fromDay) {
    const earlierDays = Array.from(account.checkpoints.keys()).filter((day) => day <= fromDay);
    return earlierDays.length > 0 ? Math.max(...earlierDays) : fromDay;
}

/** Calls `visit` with the part of each occurrence that the account, and not a goal, pays. */
function visitPostings(series, goalBills, fromDay, toDay, visit) {
    const bills = goalBills.get(series);
    if (!bills) {
        visitOccurrences(series, fromDay, toDay, visit);
        return;
    }
    bills.forEach(({ day, amount, paidFromGoal, scheduledDay }) => {
        if (day >= fromDay) {
            visit(day, amount - paidFromGoal, scheduledDay, null);
        }
    });
}

function projectAccount(account, creditSeries, debitSeries, context) {
    const { fromDay, toDay, goalBills, dailyTotals } = context;
    const replayDay = findReplayDay(account, fromDay);
    const checkpoints = new Array(Math.max(toDay - replayDay + 1, 0)).fill(null);
    account.checkpoints.forEach((checkpoint, day) => {
        if (day >= replayDay && day <= toDay) {
            checkpoints[day - replayDay] = checkpoint;
        }
    });

    // Credits and debits are summed apart: a sum of positive amounts cannot hide an overflow.
    const sumPostings = (seriesList = []) => {
        const amounts = createDailyArray(replayDay, toDay);
        const firstDay = Math.max(replayDay, account.startDay);
        seriesList.forEach((series) => {
            const kindTotals = dailyTotals[series.kind];
            const addPosting = (day, amount, scheduledDay, irregularPayId) => {
                const index = day - replayDay;
                const checkpoint = checkpoints[index];
                if (checkpoint?.keys.has(getOccurrenceKey(series, scheduledDay, irregularPayId))) {
                    return;
                }
                amounts[index] += amount;
                if (day >= fromDay) {
                    kindTotals[day - fromDay] += amount;
                }
            };
            visitPostings(series, goalBills, firstDay, toDay, addPosting);
        });
        return amounts;
    };
    const credits = sumPostings(creditSeries);
    const debits = sumPostings(debitSeries);

    let balance = account.startBalance;
    const balances = checkpoints.map((checkpoint, index) => {
        const openingBalance = checkpoint ? checkpoint.balance : balance;
        balance = addAmounts(openingBalance, addAmounts(credits[index], -debits[index]));
        return balance;
    });
    return balances.slice(fromDay - replayDay);
}

/** @returns {Ledger} */
export function projectLedger(plan, fromDay, toDay) {
    const goalBills = indexGoalBills(plan, toDay);
    const dailyTotals = Object.fromEntries(
        SERIES_KINDS.map((kind) => [kind, createDailyArray(fromDay, toDay)]),
    );
    const context = { fromDay, toDay, goalBills, dailyTotals };
    const creditSeries = groupByField(plan.series, 'creditAccount');
    const debitSeries = groupByField(plan.series, 'debitAccount');
    const accountBalances = new Map(
        plan.accounts.map((account) => [
            account,
            projectAccount(account, creditSeries.get(account), debitSeries.get(account), context),
        ]),
    );
    const [firstBalances, ...otherBalances] = accountBalances.values();
    const balances = otherBalances.reduce(
        (sums, addends) => sums.map((sum, index) => addAmounts(sum, addends[index])),
        firstBalances ?? Array.from(createDailyArray(fromDay, toDay)),
    );
    return { plan, fromDay, balances, accountBalances, dailyTotals, goalBills };
}

/** Returns the closing balances of `ledger` from `fromDay` to `toDay`. */
export function sliceBalances(ledger, fromDay, toDay) {
    return ledger.balances.slice(fromDay - ledger.fromDay, toDay - ledger.fromDay + 1);
}

/** Finds the earliest lowest balance and the first negative one. `balances` starts at `fromDay`. */
export function summarizeBalances(balances, fromDay) {
    let lowestIndex = 0;
    for (let index = 1; index < balances.length; index += 1) {
        if (balances[index] < balances[lowestIndex]) {
            lowestIndex = index;
        }
    }
    const lowest = { balance: balances[lowestIndex], date: toDateString(fromDay + lowestIndex) };
    const firstNegativeDate =
        lowest.balance < 0
            ? toDateString(fromDay + balances.findIndex((balance) => balance < 0))
            : null;
    return { lowest, firstNegativeDate };
}

/**
 * Returns the summed closing balance of `accountIds` for each day, both ends included.
 *
 * @param {object} records One array per table.
 * @param {{accountIds: string[], fromDate: string, toDate: string}} query
 * @returns {number[]} Minor units. A value that is not a safe integer has overflowed.
 */
export function projectDailyBalances(records, { accountIds, fromDate, toDate }) {
    const plan = compilePlan(records, accountIds);
    return projectLedger(plan, toDayNumber(fromDate), toDayNumber(toDate)).balances;
}

/**
 * Returns the closing balance of every account on `date`, archived accounts included.
 *
 * @returns {Object<string, number>} By account id.
 */
export function projectAccountBalances(records, { date }) {
    const accountIds = records.accounts.map(({ id }) => id);
    const day = toDayNumber(date);
    const { accountBalances } = projectLedger(compilePlan(records, accountIds), day, day);
    return Object.fromEntries(
        Array.from(accountBalances, ([account, balances]) => [account.id, balances[0]]),
    );
}
