/**
 * The user types the dates that the app shows, after any shift, and records hold scheduled dates.
 * Each conversion returns the date nearest to its argument that divides the schedule alike.
 */
import { addDays, getEarliestDate, getLatestDate, MAX_DATE } from '../utils/calendar';
import { listScheduledDates, MAX_SHIFT_DAY_COUNT, shiftDate } from './schedules';

/** Lists `{scheduledDate, shownDate}` for the dates that a shift can carry across `date`. */
function listNearbyDates(schedule, date) {
    if (schedule.frequency === 'irregular') {
        return [];
    }
    const fromDate = addDays(date, -MAX_SHIFT_DAY_COUNT - 1);
    const toDate = addDays(date, MAX_SHIFT_DAY_COUNT + 1);
    return listScheduledDates({ ...schedule, endDate: null }, { fromDate, toDate }).map(
        (scheduledDate) => ({ scheduledDate, shownDate: shiftDate(schedule, scheduledDate) }),
    );
}

/** Converts `lastDate`, the last date of a range, from the `fromField` dates to the `toField` ones. */
function convertLastDate(schedule, lastDate, fromField, toField) {
    const dates = listNearbyDates(schedule, lastDate);
    const inside = dates.filter((date) => date[fromField] <= lastDate).map((date) => date[toField]);
    const outside = dates.slice(inside.length).map((date) => addDays(date[toField], -1));
    return getLatestDate([getEarliestDate([lastDate, ...outside]), ...inside]);
}

/** Returns the first scheduled date of the range that starts on `shownDate`. */
export function toScheduledStartDate(schedule, shownDate) {
    const lastDate = convertLastDate(
        schedule,
        addDays(shownDate, -1),
        'shownDate',
        'scheduledDate',
    );
    return addDays(lastDate, 1);
}

function findShownDate(schedule, date) {
    return listNearbyDates(schedule, date).find(({ scheduledDate }) => scheduledDate === date)
        ?.shownDate;
}

/** The inverse of toScheduledStartDate. */
export function getShownStartDate(schedule, date) {
    const lastDate = convertLastDate(schedule, addDays(date, -1), 'scheduledDate', 'shownDate');
    return findShownDate(schedule, date) ?? addDays(lastDate, 1);
}

/** Returns the `endDate` of `schedule` as the app shows it, or null when it has none. */
export function getShownEndDate(schedule) {
    const { endDate } = schedule;
    return (
        endDate &&
        (findShownDate(schedule, endDate) ??
            convertLastDate(schedule, endDate, 'scheduledDate', 'shownDate'))
    );
}

/**
 * Returns the `endDate` to store for `schedule`.
 *
 * @param {object} schedule
 * @param {{date: string}|{paymentCount: number}|null} end Payments count from `anchorDate`.
 */
export function resolveEndDate(schedule, end) {
    if (end === null || schedule.frequency === 'once') {
        return null;
    }
    const range = { fromDate: schedule.anchorDate, limit: end.paymentCount };
    const endDate = end.date
        ? convertLastDate(schedule, end.date, 'shownDate', 'scheduledDate')
        : listScheduledDates({ ...schedule, endDate: null }, range).pop();
    return endDate ? getEarliestDate([endDate, MAX_DATE]) : null;
}
