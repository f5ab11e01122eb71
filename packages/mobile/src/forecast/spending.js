/** What can be spent today, and from when a larger amount can be. */
import { toDateString, toDayNumber } from '../utils/calendar';
import { subtractAmounts, sumAmounts } from './amounts';
import { listLegEntries } from './entries';
import { addYears } from './horizon';
import { projectLedger } from './ledger';
import { findLowestBalance } from './lowBalances';
import { compilePlan } from './plan';

/** An amount is free when it keeps its own day and this many after it at or above the minimum. */
export const SPENDING_DAY_COUNT = 90;

/**
 * @typedef {object} FreeToSpend
 * @property {number} amount The sum of the accounts' `difference`, and at least 0.
 * @property {boolean} includesOverdraft Spending `amount` would use an overdraft.
 * @property {{
 *     accountId: string, lowest: {balance: number, date: string}, minimumBalance: number,
 *     difference: number, limitingEntry: import('./entries').Entry|null,
 * }[]} accounts The cash accounts that have started. `difference` is the lowest balance less the
 *     minimum. `limitingEntry` is the largest debit of the lowest day, when that is after today.
 */

/** Finds the lowest balance of `account` from `day` through SPENDING_DAY_COUNT days after it. */
function findLowestFrom(ledger, account, day) {
    const index = day - ledger.fromDay;
    const balances = ledger.accountBalances.get(account);
    return findLowestBalance(balances.slice(index, index + SPENDING_DAY_COUNT + 1), day);
}

function findLimitingEntry(ledger, account, day) {
    const legs = ledger.plan.legs.filter((leg) => leg.account === account && !leg.isCredit);
    const [entry = null] = listLegEntries(ledger, legs, day, day).sort(
        (left, right) => left.delta - right.delta,
    );
    return entry;
}

function assessAccount(ledger, account, todayDay) {
    const { minimumBalance } = account.start.record;
    const lowest = findLowestFrom(ledger, account, todayDay);
    const lowestDay = toDayNumber(lowest.date);
    return {
        accountId: account.id,
        lowest,
        minimumBalance,
        difference: subtractAmounts(lowest.balance, minimumBalance),
        limitingEntry: lowestDay > todayDay ? findLimitingEntry(ledger, account, lowestDay) : null,
    };
}

/** @returns {FreeToSpend} `ledger` must cover `todayDay` and the SPENDING_DAY_COUNT days after it. */
export function findFreeToSpend(ledger, todayDay) {
    const accounts = ledger.plan.accounts
        .filter(({ isDebt, start }) => !isDebt && start.day <= todayDay)
        .map((account) => assessAccount(ledger, account, todayDay));
    const amount = Math.max(sumAmounts(accounts.map(({ difference }) => difference)), 0);
    const includesOverdraft =
        amount > 0 &&
        accounts.some(({ minimumBalance, difference }) => minimumBalance < 0 && difference > 0);
    return { amount, includesOverdraft, accounts };
}

/**
 * Lists the days within a year on which more can be spent from an account than on any day before.
 * An amount is affordable from the first of them that has at least that `amount`.
 *
 * @returns {{date: string, amount: number}[]}
 */
export function listSpendingLimits(records, { accountId, today }) {
    const todayDay = toDayNumber(today);
    const lastDay = toDayNumber(addYears(today, 1));
    const plan = compilePlan(records, [accountId]);
    const [account] = plan.accounts;
    const ledger = projectLedger(plan, todayDay, lastDay + SPENDING_DAY_COUNT);
    const limits = [];
    for (let day = Math.max(todayDay, account.start.day); day <= lastDay; day += 1) {
        const { balance } = findLowestFrom(ledger, account, day);
        const amount = subtractAmounts(balance, account.start.record.minimumBalance);
        if (amount > (limits[limits.length - 1]?.amount ?? 0)) {
            limits.push({ date: toDateString(day), amount });
        }
    }
    return limits;
}
