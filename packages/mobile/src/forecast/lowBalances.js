import { toDateString } from '../utils/calendar';
import { sortByField } from '../utils/collections';

/**
 * The first day of a range on which a cash account closes too low.
 *
 * @typedef {object} LowBalance
 * @property {string} accountId
 * @property {number} minimumBalance
 * @property {string} date The earlier of the next two.
 * @property {string|null} belowMinimumDate Null when the minimum is 0.
 * @property {string|null} belowZeroDate Null with an overdraft limit, which allows it.
 * @property {{balance: number, date: string}} lowest
 */

/** Finds the earliest lowest of `balances`, which start at `fromDay`. */
export function findLowestBalance(balances, fromDay) {
    let lowestIndex = 0;
    for (let index = 1; index < balances.length; index += 1) {
        if (balances[index] < balances[lowestIndex]) {
            lowestIndex = index;
        }
    }
    return { balance: balances[lowestIndex], date: toDateString(fromDay + lowestIndex) };
}

/**
 * @param {import('./accounts').Account} account
 * @param {number[]} balances Its closing balances from `fromDay` on.
 * @returns {LowBalance|null} Null for a debt, and when no day from the account's start on is low.
 */
export function findLowBalance(account, balances, fromDay) {
    const { minimumBalance } = account.start.record;
    const firstDay = Math.max(fromDay, account.start.day);
    const countedBalances = balances.slice(firstDay - fromDay);
    const findDateBelow = (limit) => {
        const index = countedBalances.findIndex((balance) => balance < limit);
        return index === -1 ? null : toDateString(firstDay + index);
    };
    const date = findDateBelow(minimumBalance);
    if (account.isDebt || date === null) {
        return null;
    }
    return {
        accountId: account.id,
        minimumBalance,
        date,
        belowMinimumDate: minimumBalance === 0 ? null : date,
        belowZeroDate: minimumBalance < 0 ? null : findDateBelow(0),
        lowest: findLowestBalance(countedBalances, firstDay),
    };
}

/**
 * Lists the accounts of `ledger` that are low in a range. `ledger` must cover the day before it.
 *
 * @returns {(LowBalance & {openingBalance: number|null})[]} By `date`. `openingBalance` is null
 *     for an account that had not started.
 */
export function listLowBalances(ledger, fromDay, toDay) {
    const fromIndex = fromDay - ledger.fromDay;
    const lowBalances = Array.from(ledger.accountBalances).flatMap(([account, balances]) => {
        const rangeBalances = balances.slice(fromIndex, toDay - ledger.fromDay + 1);
        const lowBalance = findLowBalance(account, rangeBalances, fromDay);
        const openingBalance = account.start.day < fromDay ? balances[fromIndex - 1] : null;
        return lowBalance ? { ...lowBalance, openingBalance } : [];
    });
    return sortByField(sortByField(lowBalances, 'accountId'), 'date');
}
