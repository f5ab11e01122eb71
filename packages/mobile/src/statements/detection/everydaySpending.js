import { DAYS_PER_WEEK } from '../../utils/calendar';
import { groupByField } from '../../utils/collections';
import { getMedian, sumNumbers } from '../statistics';

const MIN_DAY_COUNT = 2 * DAYS_PER_WEEK;
const MAX_DAY_COUNT = 26 * DAYS_PER_WEEK;

/** A payment is a one-off when it exceeds the spending of this many typical weeks. */
const ONE_OFF_WEEK_COUNT = 2;

/** Returns the money out among `payments` in the last half year of `range`, and its length. */
function selectSpending(payments, { fromDay, toDay }) {
    const dayCount = Math.min(toDay - fromDay + 1, MAX_DAY_COUNT);
    const spending = payments.filter(({ day, amount }) => amount < 0 && day > toDay - dayCount);
    return { spending, dayCount };
}

function sumSpending(payments) {
    return sumNumbers(payments.map(({ amount }) => -amount));
}

/** Returns the recent money out among `payments`, without one-off large amounts. */
export function excludeOneOffs(payments, range) {
    const spending = selectSpending(payments, range).spending.map(({ day, amount }) => ({
        day,
        amount,
        week: Math.floor((range.toDay - day) / DAYS_PER_WEEK),
    }));
    const weekTotals = [...groupByField(spending, 'week').values()].map(sumSpending);
    const maxAmount = ONE_OFF_WEEK_COUNT * getMedian(weekTotals);
    return spending.filter(({ amount }) => -amount <= maxAmount);
}

/** Returns the recent money out among `payments` per week, or 0 when `range` is too short. */
export function measureWeeklySpending(payments, range) {
    const { spending, dayCount } = selectSpending(payments, range);
    return dayCount < MIN_DAY_COUNT
        ? 0
        : Math.round((sumSpending(spending) * DAYS_PER_WEEK) / dayCount);
}
