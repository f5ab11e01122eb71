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
    none: null,
    before: [-2, 0, 0, 0, 0, 0, -1],
    after: [1, 0, 0, 0, 0, 0, 2],
};

/** The furthest that a shift moves a scheduled day. */
export const MAX_SHIFT_DAY_COUNT = 2;

/** The first day of each month from 1970 to 2200, by month number. No forecast reaches further. */
const MONTH_START_DAYS = Array.from({ length: 231 * MONTHS_PER_YEAR }, (_, monthNumber) =>
    getMonthStartDay(monthNumber),
);

/** Returns the function from a scheduled day to its shifted day, or null when no day shifts. */
function compileShift({ weekendShift }) {
    const offsets = WEEKEND_OFFSETS[weekendShift];
    return offsets ? (day) => day + offsets[toWeekday(day)] : null;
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
        intervalCount: schedule.intervalCount,
        shiftDay: compileShift(schedule),
    };
}

// Both functions below fill a typed array, because growing an Array is slow on Hermes.
function listDaysByWeek(anchorDay, weekStep, firstDay, lastDay) {
    const dayStep = weekStep * DAYS_PER_WEEK;
    const startDay = anchorDay + Math.ceil((firstDay - anchorDay) / dayStep) * dayStep;
    const dayCount = Math.floor((lastDay - startDay) / dayStep) + 1;
    const days = new Int32Array(dayCount);
    for (let index = 0; index < dayCount; index += 1) {
        days[index] = startDay + index * dayStep;
    }
    return days;
}

function listDaysByMonth(anchorDay, monthStep, daysOfMonth, firstDay, lastDay) {
    const anchorMonth = toMonthNumber(anchorDay);
    const firstMonth = toMonthNumber(firstDay);
    const lastMonth = toMonthNumber(lastDay);
    const startMonth = anchorMonth + Math.ceil((firstMonth - anchorMonth) / monthStep) * monthStep;
    const daysPerMonth = daysOfMonth.length;
    const days = new Int32Array((lastMonth - firstMonth + 1) * daysPerMonth);
    let dayCount = 0;
    for (let month = startMonth; month <= lastMonth; month += monthStep) {
        const monthEndDay = MONTH_START_DAYS[month + 1] - 1;
        for (let index = 0; index < daysPerMonth; index += 1) {
            const unclampedDay = MONTH_START_DAYS[month] + daysOfMonth[index] - 1;
            const day = unclampedDay < monthEndDay ? unclampedDay : monthEndDay;
            if (day >= firstDay && day <= lastDay) {
                days[dayCount++] = day;
            }
        }
    }
    return days.subarray(0, dayCount);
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

/** Returns the date on which the shift of `schedule` puts `scheduledDate`. */
export function shiftDate(schedule, scheduledDate) {
    const shiftDay = compileShift(schedule);
    return shiftDay ? toDateString(shiftDay(toDayNumber(scheduledDate))) : scheduledDate;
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
