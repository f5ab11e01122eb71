import { DAYS_PER_WEEK } from '../../utils/calendar';
import { getMedian, sumNumbers } from '../statistics';

const MIN_DAY_COUNT = 2 * DAYS_PER_WEEK;
const MAX_DAY_COUNT = 26 * DAYS_PER_WEEK;

/** A payment is a one-off when it exceeds the spending of this many typical weeks. */
const ONE_OFF_WEEK_COUNT = 2;

/**
 * Returns a function from any subset of `payments` to its part of the weekly spending: its money
 * out per week over the last half year of `range`, without one-off large amounts.
 */
export function createSpendingMeter(payments, { fromDay, toDay }) {
    const dayCount = Math.min(toDay - fromDay + 1, MAX_DAY_COUNT);
    const isSpending = ({ day, amount }) => amount < 0 && day > toDay - dayCount;
    const totalsByWeek = new Map();
    payments.filter(isSpending).forEach(({ day, amount }) => {
        const week = Math.floor((toDay - day) / DAYS_PER_WEEK);
        totalsByWeek.set(week, (totalsByWeek.get(week) ?? 0) - amount);
    });
    if (dayCount < MIN_DAY_COUNT || totalsByWeek.size === 0) {
        return () => 0;
    }
    const maxAmount = ONE_OFF_WEEK_COUNT * getMedian([...totalsByWeek.values()]);
    return (subset) => {
        const amounts = subset.filter(isSpending).map(({ amount }) => -amount);
        const total = sumNumbers(amounts.filter((amount) => amount <= maxAmount));
        return Math.round((total * DAYS_PER_WEEK) / dayCount);
    };
}
