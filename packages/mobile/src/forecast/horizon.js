import {
    MAX_DATE,
    MONTHS_PER_YEAR,
    addMonths,
    getMonthEndDate,
    toDayNumber,
} from '../utils/calendar';

export const MAX_HORIZON_YEARS = 10;

const LAST_SEARCH_DAY = toDayNumber(addYears(MAX_DATE, MAX_HORIZON_YEARS));
const INITIAL_SEARCH_DAY_COUNT = 31;
const SEARCH_GROWTH_FACTOR = 4;

/**
 * Adds `yearCount` years. The last day of February maps to the last day of February, so that the
 * days after `date` hold 12 monthly occurrences per year for a series on the 29th to the 31st.
 */
export function addYears(date, yearCount) {
    const endDate = addMonths(date, yearCount * MONTHS_PER_YEAR);
    return date === getMonthEndDate(date) ? getMonthEndDate(endDate) : endDate;
}

/**
 * Returns the first `count` results from `fromDay` on, or fewer when no more exist. It calls
 * `listInRange(fromDay, toDay)`, which returns results in date order, with a growing range.
 */
export function searchForward(fromDay, count, listInRange) {
    for (let dayCount = INITIAL_SEARCH_DAY_COUNT; ; dayCount *= SEARCH_GROWTH_FACTOR) {
        const toDay = Math.min(fromDay + dayCount, LAST_SEARCH_DAY);
        const results = listInRange(fromDay, toDay);
        if (results.length >= count || toDay === LAST_SEARCH_DAY) {
            return results.slice(0, count);
        }
    }
}
