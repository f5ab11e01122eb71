import { toDateString, toDayNumber } from '../utils/calendar';
import { groupByField } from '../utils/collections';
import { findLatestBalance } from './accounts';
import { addAmounts } from './amounts';
import { visitAddedAmounts } from './computedPostings';
import { compilePlan } from './plan';
import { settlePlan } from './settlement';

/**
 * The closing balances of a plan. Index 0 of every array is `fromDay`.
 *
 * @typedef {object} Ledger
 * @property {import('./plan').Plan} plan
 * @property {number} fromDay
 * @property {number[]} balances The sum of the accounts in scope.
 * @property {Map<object, number[]>} accountBalances By plan account.
 * @property {Object<string, Float64Array>} dailyTotals By entry kind, the amount posted per day.
 * @property {import('./computedPostings').ComputedPostings} computedPostings
 * @property {Map<object, import('./debts').DebtHistory>} debtHistories By plan account.
 */

const POSTED_KINDS = [
    'income',
    'bill',
    'allocation',
    'transferIn',
    'transferOut',
    'transfer',
    'payment',
    'interest',
];

function createDailyArray(fromDay, toDay) {
    return new Float64Array(Math.max(toDay - fromDay + 1, 0));
}

function projectAccount(account, legs, context) {
    const { fromDay, toDay, computedPostings, debtHistories, dailyTotals } = context;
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
    const createAdder = (amounts, kindTotals) => (day, amount) => {
        amounts[day - replayDay] += amount;
        if (day >= fromDay) {
            kindTotals[day - fromDay] += amount;
        }
    };
    legs.forEach((leg) => {
        const addAmount = createAdder(leg.isCredit ? credits : debits, dailyTotals[leg.kind]);
        visitAddedAmounts(leg, computedPostings, replayDay, toDay, addAmount);
    });
    // Interest comes first in its day, so a stated balance holds it.
    const addInterest = createAdder(debits, dailyTotals.interest);
    debtHistories
        .get(account)
        ?.interestCharges.filter(
            ({ day }) => day > replayDay && day <= toDay && !account.statedBalances.has(day),
        )
        .forEach(({ day, amount }) => addInterest(day, amount));

    let { balance } = account.start;
    const balances = statedBalances.map((statedBalance, index) => {
        balance = addAmounts(statedBalance ?? balance, addAmounts(credits[index], -debits[index]));
        return balance;
    });
    return balances.slice(fromDay - replayDay);
}

/** @returns {Ledger} */
export function projectLedger(plan, fromDay, toDay) {
    const settlement = settlePlan(plan, toDay);
    const dailyTotals = Object.fromEntries(
        POSTED_KINDS.map((kind) => [kind, createDailyArray(fromDay, toDay)]),
    );
    const context = { fromDay, toDay, dailyTotals, ...settlement };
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
    return { plan, fromDay, balances, accountBalances, dailyTotals, ...settlement };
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
