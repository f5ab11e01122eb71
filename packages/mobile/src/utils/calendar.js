/**
 * Calendar arithmetic that does not depend on the time zone. A "date" is a 'YYYY-MM-DD' string, a
 * "day number" counts days from 1970-01-01, and a "month number" counts months from January 1970.
 */

/** Earliest and latest date that a record can hold. Forecasts can extend past MAX_DATE. */
export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2100-12-31';

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

/** The values of a schedule's `months`, where January is 1. */
export const ALL_MONTHS = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => index + 1);

/** As a schedule's day, this clamps to the last day of every month. */
export const LAST_DAY_OF_MONTH = 31;

const MILLISECONDS_PER_DAY = 86400000;
const MEAN_MONTH_LENGTH = 365.2425 / MONTHS_PER_YEAR;
const EPOCH_YEAR = 1970;
const EPOCH_WEEKDAY = 4;
const TWO_DIGIT_NUMBERS = Array.from({ length: 32 }, (_, value) => String(value).padStart(2, '0'));
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function toDayNumber(date) {
    // ECMAScript parses the date-only ISO form as UTC.
    return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function toDateString(dayNumber) {
    // Date's own toISOString is several times slower on Hermes.
    const monthNumber = toMonthNumber(dayNumber);
    const yearOffset = Math.floor(monthNumber / MONTHS_PER_YEAR);
    const month = TWO_DIGIT_NUMBERS[monthNumber - yearOffset * MONTHS_PER_YEAR + 1];
    const day = TWO_DIGIT_NUMBERS[dayNumber - getMonthStartDay(monthNumber) + 1];
    return String(EPOCH_YEAR + yearOffset).padStart(4, '0') + '-' + month + '-' + day;
}

function computeMonthStartDay(monthNumber) {
    return Date.UTC(EPOCH_YEAR, monthNumber, 1) / MILLISECONDS_PER_DAY;
}

/** The first day of each month from 1970 to 2200, by month number. No forecast reaches further. */
export const MONTH_START_DAYS = Array.from({ length: 231 * MONTHS_PER_YEAR }, (_, monthNumber) =>
    computeMonthStartDay(monthNumber),
);

/** Returns the day number of the first day of `monthNumber`. */
export function getMonthStartDay(monthNumber) {
    return MONTH_START_DAYS[monthNumber] ?? computeMonthStartDay(monthNumber);
}

/** Returns the number of the month that contains `dayNumber`. */
export function toMonthNumber(dayNumber) {
    // Month starts stay within a few days of the mean, so the nearest one is this month's or the next.
    const nearestMonth = Math.round(dayNumber / MEAN_MONTH_LENGTH);
    return getMonthStartDay(nearestMonth) > dayNumber ? nearestMonth - 1 : nearestMonth;
}

/** Returns the weekday of `dayNumber`, from 0 (Sunday) to 6 (Saturday). */
export function toWeekday(dayNumber) {
    return (dayNumber + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
}

export function addDays(date, dayCount) {
    return toDateString(toDayNumber(date) + dayCount);
}

/** Adds `monthCount` months, and clamps the day to the length of the resulting month. */
export function addMonthsToDay(dayNumber, monthCount) {
    const fromMonth = toMonthNumber(dayNumber);
    const toMonth = fromMonth + monthCount;
    const unclampedDay = getMonthStartDay(toMonth) + dayNumber - getMonthStartDay(fromMonth);
    return Math.min(unclampedDay, getMonthStartDay(toMonth + 1) - 1);
}

/** addMonthsToDay for a date. */
export function addMonths(date, monthCount) {
    return toDateString(addMonthsToDay(toDayNumber(date), monthCount));
}

/** Returns `toDate` minus `fromDate` in days, which is negative when `toDate` is earlier. */
export function countDaysBetween(fromDate, toDate) {
    return toDayNumber(toDate) - toDayNumber(fromDate);
}

export function getLatestDate(dates) {
    return dates.reduce((latestDate, date) => (date > latestDate ? date : latestDate));
}

export function getEarliestDate(dates) {
    return dates.reduce((earliestDate, date) => (date < earliestDate ? date : earliestDate));
}

/** Returns the weekday of `date`, from 0 (Sunday) to 6 (Saturday). */
export function getWeekday(date) {
    return toWeekday(toDayNumber(date));
}

/** Returns the first date of the week that contains `date`. `weekStart` is a weekday. */
export function getWeekStartDate(date, weekStart) {
    return addDays(date, -((getWeekday(date) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function getDayOfMonth(date) {
    return Number(date.slice(8));
}

export function getMonthStartDate(date) {
    return `${date.slice(0, 8)}01`;
}

export function getMonthEndDate(date) {
    return addDays(addMonths(getMonthStartDate(date), 1), -1);
}

/** Checks that `value` is an existing 'YYYY-MM-DD' date. It does not check MIN_DATE or MAX_DATE. */
export function isValidDateString(value) {
    if (typeof value !== 'string' || !DATE_PATTERN.test(value)) {
        return false;
    }
    const dayNumber = toDayNumber(value);
    return !Number.isNaN(dayNumber) && toDateString(dayNumber) === value;
}

/** Returns the date of `instant` (a Date or milliseconds) in the device's time zone. */
export function toLocalDateString(instant) {
    const localDate = new Date(instant);
    const utcTime = Date.UTC(localDate.getFullYear(), localDate.getMonth(), localDate.getDate());
    return toDateString(utcTime / MILLISECONDS_PER_DAY);
}

/** Returns a Date at the start of `date` in the device's time zone, for pickers and Intl. */
export function toLocalDate(date) {
    const [year, month, day] = date.split('-').map(Number);
    return new Date(year, month - 1, day);
}
