import {
    DAYS_PER_WEEK,
    MONTHS_PER_YEAR,
    getDayOfMonth,
    getMonthStartDay,
    toDateString,
    toDayNumber,
    toMonthNumber,
    toWeekday,
} from '../utils/calendar';
import { searchForward } from './horizon';

/** Days to add to a scheduled day, indexed by weekday (0 is Sunday). */
const WEEKEND_OFFSETS = {
    none: [0, 0, 0, 0, 0, 0, 0],
    before: [-2, 0, 0, 0, 0, 0, -1],
    after: [1, 0, 0, 0, 0, 0, 2],
};
export const MAX_WEEKEND_OFFSET = 2;

/** The first day of each month from 1970 to 2200, by month number. No forecast reaches further. */
const MONTH_START_DAYS = Array.from({ length: 231 * MONTHS_PER_YEAR }, (_, monthNumber) =>
    getMonthStartDay(monthNumber),
);

/** Converts the schedule fields of a record to day numbers. */
export function compileSchedule(schedule) {
    return {
        frequency: schedule.frequency,
        anchorDay: toDayNumber(schedule.anchorDate),
        endDay: schedule.endDate ? toDayNumber(schedule.endDate) : Infinity,
        anchorDayOfMonth: getDayOfMonth(schedule.anchorDate),
        dayA: schedule.dayA,
        dayB: schedule.dayB,
        intervalCount: schedule.intervalCount,
        weekendShift: schedule.weekendShift,
    };
}

// Both functions below assign by index because Array.prototype.push is slow on Hermes.
function listDaysByWeek(anchorDay, weekStep, firstDay, lastDay) {
    const dayStep = weekStep * DAYS_PER_WEEK;
    const stepCount = Math.ceil((firstDay - anchorDay) / dayStep);
    const days = [];
    let dayCount = 0;
    for (let day = anchorDay + stepCount * dayStep; day <= lastDay; day += dayStep) {
        days[dayCount++] = day;
    }
    return days;
}

function listDaysByMonth(anchorDay, monthStep, daysOfMonth, firstDay, lastDay) {
    const anchorMonth = toMonthNumber(anchorDay);
    const stepCount = Math.ceil((toMonthNumber(firstDay) - anchorMonth) / monthStep);
    const lastMonth = toMonthNumber(lastDay);
    const days = [];
    let dayCount = 0;
    for (let month = anchorMonth + stepCount * monthStep; month <= lastMonth; month += monthStep) {
        const monthEndDay = MONTH_START_DAYS[month + 1] - 1;
        for (let index = 0; index < daysOfMonth.length; index += 1) {
            const unclampedDay = MONTH_START_DAYS[month] + daysOfMonth[index] - 1;
            const day = unclampedDay < monthEndDay ? unclampedDay : monthEndDay;
            if (day >= firstDay && day <= lastDay) {
                days[dayCount++] = day;
            }
        }
    }
    return days;
}

/**
 * Lists the scheduled days of a compiled `schedule` from `fromDay` to `toDay`, ascending. A day to
 * which both semi-monthly days clamp is listed twice.
 */
export function listScheduledDays(schedule, fromDay, toDay) {
    const { frequency, anchorDay, intervalCount, dayA, dayB } = schedule;
    const firstDay = Math.max(fromDay, anchorDay);
    const lastDay = Math.min(toDay, schedule.endDay);
    if (firstDay > lastDay) {
        return [];
    }
    switch (frequency) {
        case 'weekly':
            return listDaysByWeek(anchorDay, intervalCount, firstDay, lastDay);
        case 'biweekly':
            return listDaysByWeek(anchorDay, 2, firstDay, lastDay);
        case 'semimonthly':
            return listDaysByMonth(anchorDay, 1, [dayA, dayB], firstDay, lastDay);
        case 'monthly':
            return listDaysByMonth(anchorDay, intervalCount, [dayA], firstDay, lastDay);
        case 'yearly': {
            const daysOfMonth = [schedule.anchorDayOfMonth];
            return listDaysByMonth(anchorDay, MONTHS_PER_YEAR, daysOfMonth, firstDay, lastDay);
        }
        case 'once':
            return firstDay === anchorDay ? [anchorDay] : [];
        case 'irregular':
            return [];
        default:
            throw new RangeError(`Unknown schedule frequency "${frequency}"`);
    }
}

export function shiftWeekendDay(day, weekendShift) {
    return day + WEEKEND_OFFSETS[weekendShift][toWeekday(day)];
}

/** Moves a Saturday or Sunday `date` to the Friday 'before' or the Monday 'after'. */
export function shiftWeekendDate(date, weekendShift) {
    return toDateString(shiftWeekendDay(toDayNumber(date), weekendShift));
}

/**
 * Lists the distinct scheduled dates of one schedule, ascending and before the weekend shift.
 *
 * @param {object} schedule `frequency`, `anchorDate`, `dayA`, `dayB`, `intervalCount`, `endDate`.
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
