import { findUsualDifference } from '../forecast';
import { getLatestDate, MIN_DATE } from '../utils/calendar';
import { getSeriesValues, summarizeSeries } from './seriesValues';

/** Returns the account's running Everyday spending, with the date on which its next amount began. */
function findEverydaySpending(records, { accountId, today }) {
    const seriesIds = records.expenses
        .filter((expense) => expense.isEverydaySpending && expense.accountId === accountId)
        .map(({ id }) => id);
    const summaries = summarizeSeries(records, { today, seriesIds });
    const id = seriesIds.find((seriesId) => summaries[seriesId].next);
    if (id === undefined) {
        return null;
    }
    const { amount, schedule } = getSeriesValues(records, id, { today });
    const amountDates = records.amountSegments
        .filter(
            (segment) => segment.seriesId === id && segment.effectiveFrom <= schedule.anchorDate,
        )
        .map(({ effectiveFrom }) => effectiveFrom);
    const isWeekly = schedule.frequency === 'weekly' && schedule.intervalCount === 1;
    return { id, amount, isWeekly, fromDate: getLatestDate([MIN_DATE, ...amountDates]) };
}

/**
 * Finds an account's usual difference and the weekly Everyday spending that would absorb it. Updates
 * from before the current amount of Everyday spending measured another plan, so they lead to no
 * offer, and count only until there are enough later ones.
 *
 * @returns {{
 *     difference: object, offer: {seriesId: string|null, amount: number}|null,
 *     laterChange: {amount: number, fromDate: string}|null,
 * }|null} `difference` is a result of findUsualDifference. Null when there is none, or it is 0.
 */
export function assessUsualDifference(records, query) {
    const overallDifference = findUsualDifference(records, query);
    if (overallDifference === null) {
        return null;
    }
    const spending = findEverydaySpending(records, query);
    const currentDifference = spending
        ? findUsualDifference(records, { ...query, fromDate: spending.fromDate })
        : overallDifference;
    const difference = currentDifference ?? overallDifference;
    if (difference.weeklyAmount === 0) {
        return null;
    }
    if (currentDifference === null) {
        const laterChange = { amount: spending.amount, fromDate: spending.fromDate };
        return { difference, offer: null, laterChange };
    }
    const amount = (spending?.amount ?? 0) - difference.weeklyAmount;
    const isOffered = amount > 0 && (spending === null || spending.isWeekly);
    const offer = isOffered ? { seriesId: spending?.id ?? null, amount } : null;
    return { difference, offer, laterChange: null };
}
