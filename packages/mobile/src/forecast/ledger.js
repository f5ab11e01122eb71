import { toDateString, toDayNumber } from '../utils/calendar';
import { groupByField } from '../utils/collections';
import { findLatestBalance } from './accounts';
import { addAmounts } from './amounts';
import { indexGoalBills, listPaidPostings } from './goalPayments';
import { compilePlan } from './plan';
import { visitPostings } from './postings';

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

/**
 * Calls `visit(day, amount)` for what `leg` adds to the stated balances of its account. Postings
 * are needed as objects only while a goal pays them or a stated balance can include them.
 */
function visitAddedAmounts(leg, goalBills, fromDay, toDay, visit) {
    const lastListedDay = goalBills.has(leg)
        ? toDay
        : Math.min(leg.account.lastListedDays.get(leg.series.id) ?? -Infinity, toDay);
    if (lastListedDay >= fromDay) {
        listPaidPostings(leg, goalBills, fromDay, lastListedDay)
            .filter(({ isIncluded }) => !isIncluded)
            .forEach(({ day, amount }) => visit(day, amount));
    }
    visitPostings(leg, Math.max(fromDay, lastListedDay + 1), toDay, visit);
}

function projectAccount(account, legs, { fromDay, toDay, goalBills, dailyTotals }) {
    // No day before the latest stated balance affects the result.
    const replayDay = findLatestBalance(account, fromDay)?.day ?? fromDay;
    const statedBalances = new Array(Math.max(toDay - replayDay + 1, 0)).fill(null);
    account.statedBalances.forEach(({ day, balance }) => {
        if (day >= replayDay && day <= toDay) {
            statedBalances[day - replayDay] = balance;
        }
    });

    // Credits and debits are summed apart: a sum of positive amounts cannot hide an overflow.
    const credits = createDailyArray(replayDay, toDay);
    const debits = createDailyArray(replayDay, toDay);
    legs.forEach((leg) => {
        const amounts = leg.isCredit ? credits : debits;
        const kindTotals = dailyTotals[leg.kind];
        visitAddedAmounts(leg, goalBills, replayDay, toDay, (day, amount) => {
            amounts[day - replayDay] += amount;
            if (day >= fromDay) {
                kindTotals[day - fromDay] += amount;
            }
        });
    });

    let { balance } = account.start;
    const balances = statedBalances.map((statedBalance, index) => {
        balance = addAmounts(statedBalance ?? balance, addAmounts(credits[index], -debits[index]));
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
    const legsByAccount = groupByField(plan.legs, 'account');
    const accountBalances = new Map(
        plan.accounts.map((account) => [
            account,
            projectAccount(account, legsByAccount.get(account) ?? [], context),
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
