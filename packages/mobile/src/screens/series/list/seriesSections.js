import { compareNames } from '../../../utils/collation';
import { compareStrings, groupByField } from '../../../utils/collections';

/** Past one-offs come last, because their number only grows. */
const STATUSES = ['active', 'stopped', 'pastOneOff'];

/** The soonest first while a series runs, the latest first once it has ended, and no date last. */
function compareDates(left, right) {
    const order = compareStrings(left.date, right.date);
    return (left.date === null) - (right.date === null) || (left.isEnded ? -order : order);
}

const getSortAmount = ({ monthlyAmount, amount }) => monthlyAmount ?? amount ?? 0;

const COMPARATORS = {
    date: compareDates,
    amount: (left, right) => getSortAmount(right) - getSortAmount(left),
    name: compareNames,
};

export const SORT_ORDERS = Object.keys(COMPARATORS);

/**
 * Groups SeriesItems by `status`, each group in `sortOrder`, a member of SORT_ORDERS.
 *
 * @returns {{status: string, items: object[]}[]} Without empty groups.
 */
export function buildSeriesSections(items, sortOrder) {
    const itemsByStatus = groupByField(items, 'status');
    const compareItems = (left, right) =>
        COMPARATORS[sortOrder](left, right) || compareStrings(left.name, right.name);
    return STATUSES.filter((status) => itemsByStatus.has(status)).map((status) => ({
        status,
        items: itemsByStatus.get(status).sort(compareItems),
    }));
}
