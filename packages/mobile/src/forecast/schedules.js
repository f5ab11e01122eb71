import {
    DAYS_PER_WEEK,
    MONTHS_PER_YEAR,
    getDayOfMonth,
    toDateString,
    toDayNumber,
    toWeekday,
} from '../utils/calendar';
import { getHolidayFlags } from './holidays';
import { searchForward } from './horizon';
import {
    filterDaysByMonth,
    listDaysByInterval,
    listDaysOfMonth,
    listWeekdaysOfMonth,
} from './recurrence';

/** `weekendOffsets` are the days to add to a day, indexed by its weekday (0 is Sunday). */
const SHIFTS = {
    before: { step: -1, weekendOffsets: [-2, 0, 0, 0, 0, 0, -1] },
    after: { step: 1, weekendOffsets: [1, 0, 0, 0, 0, 0, 2] },
};

/** The furthest that a shift moves a scheduled day, with any holiday calendar. */
export const MAX_SHIFT_DAY_COUNT = 4;

/** Returns the function from a scheduled day to its shifted day, or null when no day shifts. */
function compileShift({ weekendShift, holidayCalendar }) {
    if (!SHIFTS[weekendShift]) {
        return null;
    }
    const { step, weekendOffsets } = SHIFTS[weekendShift];
    // Indexed by the day number modulo 7, which saves a call per occurrence.
    const offsets = weekendOffsets.map((_, day) => weekendOffsets[toWeekday(day)]);
    if (!holidayCalendar) {
        return (day) => day + offsets[day % DAYS_PER_WEEK];
    }
    const holidayFlags = getHolidayFlags(holidayCalendar);
    return function shiftDay(scheduledDay) {
        const day = scheduledDay + offsets[scheduledDay % DAYS_PER_WEEK];
        return holidayFlags[day] === 1 ? shiftDay(day + step) : day;
    };
}

/** Converts the schedule fields of a record to day numbers. */
export function compileSchedule(schedule) {
    return {
        frequency: schedule.frequency,
        anchorDay: toDayNumber(schedule.anchorDate),
        endDay: schedule.endDate ? toDayNumber(schedule.endDate) : Infinity,
        anchorDayOfMonth: getDayOfMonth(schedule.anchorDate),
        dayA: schedule.dayA,
        dayB: schedule.dayB,
        weekdayOrdinal: schedule.weekdayOrdinal,
        weekday: schedule.weekday,
        intervalCount: schedule.intervalCount,
        months: schedule.months,
        shiftDay: compileShift(schedule),
    };
}

function listRecurringDays(schedule, firstDay, lastDay) {
    const { frequency, anchorDay, intervalCount, dayA, dayB, weekdayOrdinal } = schedule;
    const range = { anchorDay, firstDay, lastDay };
    switch (frequency) {
        case 'daily':
            return listDaysByInterval(range, intervalCount);
        case 'weekly':
            return listDaysByInterval(range, intervalCount * DAYS_PER_WEEK);
        case 'biweekly':
            return listDaysByInterval(range, 2 * DAYS_PER_WEEK);
        case 'semimonthly':
            return listDaysOfMonth(range, 1, [dayA, dayB]);
        case 'monthly':
            return weekdayOrdinal
                ? listWeekdaysOfMonth(range, intervalCount, weekdayOrdinal, schedule.weekday)
                : listDaysOfMonth(range, intervalCount, [dayA]);
        case 'yearly':
            return listDaysOfMonth(range, MONTHS_PER_YEAR, [schedule.anchorDayOfMonth]);
        case 'once':
            return firstDay === anchorDay ? [anchorDay] : [];
        case 'irregular':
            return [];
        default:
            throw new RangeError(`Unknown schedule frequency "${frequency}"`);
    }
}

/**
 * Lists the scheduled days of a compiled `schedule` from `fromDay` to `toDay`, ascending. A day to
 * which both semi-monthly days clamp is listed twice.
 */
export function listScheduledDays(schedule, fromDay, toDay) {
    const firstDay = Math.max(fromDay, schedule.anchorDay);
    const lastDay = Math.min(toDay, schedule.endDay);
    if (firstDay > lastDay) {
        return [];
    }
    const days = listRecurringDays(schedule, firstDay, lastDay);
    return schedule.months ? filterDaysByMonth(days, schedule.months) : days;
}

/** Returns the date on which the shift of `schedule` puts `scheduledDate`. */
export function shiftDate(schedule, scheduledDate) {
    const shiftDay = compileShift(schedule);
    return shiftDay ? toDateString(shiftDay(toDayNumber(scheduledDate))) : scheduledDate;
}

/**
 * Lists the distinct scheduled dates of one schedule, ascending and before any shift.
 *
 * @param {object} schedule The schedule fields of a record.
 * @param {{fromDate: string, toDate?: string, limit?: number}} range Both ends are included.
 * @returns {string[]}
 */
export function listScheduledDates(schedule, { fromDate, toDate, limit = Infinity }) {
    const compiledSchedule = compileSchedule(schedule);
    const listDistinctDays = (fromDay, toDay) =>
        Array.from(new Set(listScheduledDays(compiledSchedule, fromDay, toDay)));
    const days = toDate
        ? listDistinctDays(toDayNumber(fromDate), toDayNumber(toDate)).slice(0, limit)
        : searchForward(toDayNumber(fromDate), limit, listDistinctDays);
    return days.map(toDateString);
}

export function hasScheduledDate(schedule, date) {
    return listScheduledDates(schedule, { fromDate: date, toDate: date }).length > 0;
}

/** Returns the first scheduled date of `schedule` that is `date` or later, if there is one. */
export function findDateFrom(schedule, date) {
    return listScheduledDates(schedule, { fromDate: date, limit: 1 })[0];
}
