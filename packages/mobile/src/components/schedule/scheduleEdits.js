/** The changes that the schedule's controls make. Each returns a new form value. */
import isEqual from 'fast-deep-equal';

import {
    MAX_DAY_INTERVAL_COUNT,
    MAX_INTERVAL_COUNT,
    MAX_PAYMENT_COUNT,
} from '../../constants/limits';
import { hasScheduledDate, MAX_SHIFT_DAY_COUNT, shiftDate } from '../../forecast';
import {
    addDays,
    ALL_MONTHS,
    countDaysBetween,
    DAYS_PER_WEEK,
    getDayOfMonth,
    getMonthEndDate,
    getWeekday,
    LAST_DAY_OF_MONTH,
    MAX_DATE,
    MONTHS_PER_YEAR,
} from '../../utils/calendar';
import { findFirstScheduledDate, listShownDates } from './scheduleDates';

const NO_MONTHLY_RULE = { dayA: null, weekdayOrdinal: null, weekday: null };
const LAST_ORDINAL = -1;
const MAX_ORDINAL = 4;

/** An interval of several years is stored in months. */
export const MAX_COUNT_BY_UNIT = {
    day: MAX_DAY_INTERVAL_COUNT,
    week: MAX_INTERVAL_COUNT,
    month: MAX_INTERVAL_COUNT,
    year: Math.floor(MAX_INTERVAL_COUNT / MONTHS_PER_YEAR),
};

/** Replaces the frequency, the interval and the days. A monthly day defaults to the anchor's. */
export function setRecurrence(value, fields) {
    const isByDay = fields.frequency === 'monthly' && value.anchorDate !== null;
    const dayA = isByDay ? getDayOfMonth(value.anchorDate) : null;
    return { ...value, ...NO_MONTHLY_RULE, dayA, dayB: null, intervalCount: 1, ...fields };
}

/** Moves `anchorDate` forward to the first scheduled date, if a record can hold that date. */
export function alignAnchorDate(value) {
    const firstDate = findFirstScheduledDate(value);
    return firstDate <= MAX_DATE ? { ...value, anchorDate: firstDate } : value;
}

/** Lists the `{dayA, weekdayOrdinal, weekday}` that a monthly `value` can take from its anchor. */
export function listMonthlyRules({ anchorDate, dayA }) {
    const day = getDayOfMonth(anchorDate);
    const weekday = getWeekday(anchorDate);
    const ordinal = Math.ceil(day / DAYS_PER_WEEK);
    const isInLastWeek = addDays(anchorDate, DAYS_PER_WEEK) > getMonthEndDate(anchorDate);
    // A series due on the 30th keeps that day while its anchor is clamped to February 28.
    const dueDay = dayA !== null && dayA < LAST_DAY_OF_MONTH ? dayA : day;
    return [
        dueDay < LAST_DAY_OF_MONTH && { dayA: dueDay },
        ordinal <= MAX_ORDINAL && { weekdayOrdinal: ordinal, weekday },
        isInLastWeek && { weekdayOrdinal: LAST_ORDINAL, weekday },
        { dayA: LAST_DAY_OF_MONTH },
    ]
        .filter(Boolean)
        .map((rule) => ({ ...NO_MONTHLY_RULE, ...rule }));
}

/** Checks whether `date` has the weekday, the day of the month or the phase that `value` uses. */
function isPatternDate(value, date) {
    const { frequency, anchorDate, intervalCount } = value;
    switch (frequency) {
        case 'daily':
            return countDaysBetween(anchorDate, date) % intervalCount === 0;
        case 'weekly':
        case 'biweekly':
            return getWeekday(date) === getWeekday(anchorDate);
        case 'yearly':
            return date.slice(5) === anchorDate.slice(5);
        default: {
            const schedule = { ...value, anchorDate: date, months: null };
            return hasScheduledDate(schedule, date);
        }
    }
}

/** Returns the date of the pattern of `value` that the app shows as `shownDate`, or undefined. */
function findPatternDate(value, shownDate) {
    const direction = value.weekendShift === 'before' ? 1 : -1;
    return Array.from({ length: MAX_SHIFT_DAY_COUNT + 1 }, (_, dayCount) =>
        addDays(shownDate, direction * dayCount),
    ).find(
        (date) =>
            (date === shownDate || shiftDate(value, date) === shownDate) &&
            isPatternDate(value, date),
    );
}

/**
 * Starts `value` on `shownDate`. A date that the pattern already has, after its shift, keeps the
 * pattern. Any other date becomes the day of a monthly schedule.
 */
export function setNextDate(value, shownDate) {
    if (value.frequency === 'once') {
        return setShift({ ...value, anchorDate: shownDate, months: null }, 'none');
    }
    const patternDate = value.anchorDate && findPatternDate(value, shownDate);
    const movedValue = { ...value, anchorDate: patternDate ?? shownDate };
    if (patternDate || value.frequency !== 'monthly') {
        return alignAnchorDate(movedValue);
    }
    const rules = listMonthlyRules({ anchorDate: shownDate, dayA: null });
    const weekdayRules = value.weekdayOrdinal ? rules.filter((rule) => rule.weekdayOrdinal) : [];
    const rule =
        weekdayRules.find(({ weekdayOrdinal }) => weekdayOrdinal === value.weekdayOrdinal) ??
        weekdayRules[0] ??
        rules.find(({ dayA }) => dayA !== null);
    return alignAnchorDate({ ...movedValue, ...rule });
}

/** Returns the key of MAX_COUNT_BY_UNIT in which the interval of `value` reads best. */
export function getIntervalUnit({ frequency, intervalCount, weekdayOrdinal }) {
    if (frequency === 'monthly') {
        return intervalCount % MONTHS_PER_YEAR === 0 && !weekdayOrdinal ? 'year' : 'month';
    }
    return { daily: 'day', weekly: 'week', biweekly: 'week', yearly: 'year' }[frequency];
}

export function getIntervalCount({ frequency, intervalCount }, unit) {
    const count = unit === 'year' ? intervalCount / MONTHS_PER_YEAR : intervalCount;
    return { biweekly: 2, yearly: 1 }[frequency] ?? count;
}

/** Repeats `value` every `count` of `unit`. The result is invalid when `count` is out of range. */
export function setRepeatInterval(value, unit, count) {
    switch (unit) {
        case 'day':
            return setRecurrence(value, { frequency: 'daily', intervalCount: count });
        case 'week':
            return count === 2
                ? setRecurrence(value, { frequency: 'biweekly' })
                : setRecurrence(value, { frequency: 'weekly', intervalCount: count });
        case 'month':
            return value.frequency === 'monthly'
                ? { ...value, intervalCount: count }
                : setRecurrence(value, { frequency: 'monthly', intervalCount: count });
        default: {
            const fields =
                count === 1
                    ? { frequency: 'yearly' }
                    : { frequency: 'monthly', intervalCount: count * MONTHS_PER_YEAR };
            return setRecurrence({ ...value, months: null }, fields);
        }
    }
}

export function toggleMonth(value, toggledMonth) {
    const currentMonths = value.months ?? ALL_MONTHS;
    const months = ALL_MONTHS.filter(
        (month) => currentMonths.includes(month) !== (month === toggledMonth),
    );
    return { ...value, months: months.length === MONTHS_PER_YEAR ? null : months };
}

/** A new shift takes `defaultCalendar`. One that changes direction keeps its own, even none. */
export function setShift(value, weekendShift, defaultCalendar) {
    if (weekendShift === 'none') {
        return { ...value, weekendShift, holidayCalendar: null };
    }
    const isNew = value.weekendShift === 'none';
    const holidayCalendar = isNew ? defaultCalendar : value.holidayCalendar;
    return { ...value, weekendShift, holidayCalendar };
}

/**
 * An end date on a payment of `value` stands for a number of payments. When another day or shift in
 * `nextValue` moves the last one past that date, this returns `nextValue` ending after that number.
 */
export function keepLastPayment(value, nextValue) {
    const endDate = value.end?.date;
    const hasSameCadence = ['frequency', 'intervalCount', 'months', 'end'].every((field) =>
        isEqual(value[field], nextValue[field]),
    );
    if (!endDate || !hasSameCadence) {
        return nextValue;
    }
    const [dates, nextDates] = [value, nextValue].map((each) =>
        listShownDates(each, [], MAX_PAYMENT_COUNT),
    );
    const isLastLost =
        dates.includes(endDate) && !nextDates.includes(endDate) && nextDates.length < dates.length;
    return isLastLost ? { ...nextValue, end: { paymentCount: dates.length } } : nextValue;
}
