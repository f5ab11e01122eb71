import { getMedian, getShare, mapAdjacent } from '../statistics';

/** The number of latest amounts that estimate a variable one. */
const RECENT_AMOUNT_COUNT = 6;

/** A single new amount is the new price up to this change. Past it, it is a bonus or an extra. */
const MAX_UNCONFIRMED_CHANGE = { moneyIn: 0.2, moneyOut: 0.35 };

/** Returns the difference of two amounts of one sign, as a fraction of the larger. */
export function getRelativeChange(left, right) {
    return Math.abs(left - right) / Math.max(Math.abs(left), Math.abs(right));
}

/** Checks whether most of the latest `amounts` differ from the one before. */
export function hasVariableAmounts(amounts) {
    const recentAmounts = amounts.slice(-RECENT_AMOUNT_COUNT);
    const repeats = mapAdjacent(recentAmounts, (previous, next) => previous === next);
    return getShare(repeats, Boolean) < 0.5;
}

/** Splits `amounts` into `{amount, count}` for each run of equal ones, latest first. */
function listRuns(amounts) {
    const runs = [];
    amounts.forEach((amount) => {
        if (runs[runs.length - 1]?.amount === amount) {
            runs[runs.length - 1].count += 1;
        } else {
            runs.push({ amount, count: 1 });
        }
    });
    return runs.reverse();
}

/** Returns `{amount, isVariable, previousAmount}` for a series' `amounts`, oldest first. */
export function describeAmounts(amounts) {
    if (hasVariableAmounts(amounts)) {
        const amount = getMedian(amounts.slice(-RECENT_AMOUNT_COUNT));
        return { amount, isVariable: true, previousAmount: null };
    }
    const [latest, previous, earlier] = listRuns(amounts);
    const maxChange = MAX_UNCONFIRMED_CHANGE[latest.amount > 0 ? 'moneyIn' : 'moneyOut'];
    const isReturn = previous?.count === 1 && earlier?.amount === latest.amount;
    if (!previous || isReturn) {
        return { amount: latest.amount, isVariable: false, previousAmount: null };
    }
    return latest.count === 1 && getRelativeChange(latest.amount, previous.amount) > maxChange
        ? { amount: previous.amount, isVariable: false, previousAmount: null }
        : { amount: latest.amount, isVariable: false, previousAmount: previous.amount };
}
