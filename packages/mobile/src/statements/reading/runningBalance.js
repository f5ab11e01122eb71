/** The rules of a running balance. A row is `{amount, balance}`, and rows can be in any order. */
import { getLatestDate } from '../../utils/calendar';
import { getShare } from '../statistics';

/** A column is a running balance when it accounts for this share of the rows. */
export const MIN_CHAIN_SHARE = 0.5;

/**
 * Returns the share of `rows` whose balance is another row's balance plus their own amount times
 * one of `signs`.
 */
export function getChainShare(rows, signs) {
    const balances = new Set(rows.map(({ balance }) => balance));
    return getShare(
        rows.filter(({ amount, balance }) => amount && balance !== null),
        ({ amount, balance }) => signs.some((sign) => balances.has(balance - sign * amount)),
    );
}

/** Checks whether the balances of `rows` fall when their amounts are positive. */
export function isChainReversed(rows) {
    const reversedShare = getChainShare(rows, [-1]);
    return reversedShare >= MIN_CHAIN_SHARE && reversedShare > getChainShare(rows, [1]);
}

/**
 * Returns `{date, amount}` after the last of the dated `rows`, or null. That is the row of the last
 * date from which no other row continues; the order of the file breaks a tie.
 */
export function findClosingBalance(rows) {
    const balanceRows = rows.filter(({ balance }) => balance !== null);
    if (balanceRows.length === 0) {
        return null;
    }
    const date = getLatestDate(balanceRows.map((row) => row.date));
    const isNewestFirst = rows[0].date > rows[rows.length - 1].date;
    const dayRows = balanceRows.filter((row) => row.date === date);
    const newestFirstRows = isNewestFirst ? dayRows : dayRows.reverse();
    const openCounts = new Map();
    const addCount = (key, count) => openCounts.set(key, (openCounts.get(key) ?? 0) + count);
    dayRows.forEach(({ amount, balance }) => {
        addCount(balance, 1);
        addCount(balance - amount, -1);
    });
    const lastRow = newestFirstRows.find(({ balance }) => openCounts.get(balance) > 0);
    return { date, amount: (lastRow ?? newestFirstRows[0]).balance };
}
