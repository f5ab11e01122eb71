/**
 * Lists of ascending day numbers. A `range` is `{anchorDay, firstDay, lastDay}`: intervals count
 * from `anchorDay`, and both ends are included. Each function fills a typed array in an indexed
 * loop, because growing an Array and calling a callback are slow on Hermes.
 */
import {
    DAYS_PER_WEEK,
    MONTH_START_DAYS,
    MONTHS_PER_YEAR,
    toMonthNumber,
    toWeekday,
} from '../utils/calendar';

/** Returns the first of `anchor`, `anchor + step`, ... that is at least `minimum`. */
function findFirstStep(anchor, step, minimum) {
    return anchor + Math.ceil((minimum - anchor) / step) * step;
}

function getMonthRange({ anchorDay, firstDay, lastDay }, monthStep) {
    const lastMonth = toMonthNumber(lastDay);
    const firstMonth = findFirstStep(toMonthNumber(anchorDay), monthStep, toMonthNumber(firstDay));
    const monthCount = Math.floor((lastMonth - firstMonth) / monthStep) + 1;
    return { firstMonth, lastMonth, monthCount };
}

export function listDaysByInterval({ anchorDay, firstDay, lastDay }, dayStep) {
    const startDay = findFirstStep(anchorDay, dayStep, firstDay);
    const dayCount = Math.floor((lastDay - startDay) / dayStep) + 1;
    const days = new Int32Array(dayCount);
    for (let index = 0; index < dayCount; index += 1) {
        days[index] = startDay + index * dayStep;
    }
    return days;
}

/** Lists `daysOfMonth`, each clamped to the month's end, in every `monthStep`th month. */
export function listDaysOfMonth(range, monthStep, daysOfMonth) {
    const { firstDay, lastDay } = range;
    const { firstMonth, lastMonth, monthCount } = getMonthRange(range, monthStep);
    const daysPerMonth = daysOfMonth.length;
    const days = new Int32Array(monthCount * daysPerMonth);
    let dayCount = 0;
    for (let month = firstMonth; month <= lastMonth; month += monthStep) {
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

/** Lists the `ordinal`th `weekday` (the last for -1) of every `monthStep`th month. */
export function listWeekdaysOfMonth(range, monthStep, ordinal, weekday) {
    const { firstDay, lastDay } = range;
    const { firstMonth, lastMonth, monthCount } = getMonthRange(range, monthStep);
    const days = new Int32Array(monthCount);
    let dayCount = 0;
    for (let month = firstMonth; month <= lastMonth; month += monthStep) {
        const earliestDay =
            ordinal === -1
                ? MONTH_START_DAYS[month + 1] - DAYS_PER_WEEK
                : MONTH_START_DAYS[month] + (ordinal - 1) * DAYS_PER_WEEK;
        const day =
            earliestDay + ((weekday - toWeekday(earliestDay) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
        if (day >= firstDay && day <= lastDay) {
            days[dayCount++] = day;
        }
    }
    return days.subarray(0, dayCount);
}

/** Returns those of the ascending `days` that lie in one of `months`, where January is 1. */
export function filterDaysByMonth(days, months) {
    const inputCount = days.length;
    const filteredDays = new Int32Array(inputCount);
    const monthMask = months.reduce((mask, month) => mask | (1 << (month - 1)), 0);
    let month = inputCount > 0 ? toMonthNumber(days[0]) : 0;
    let dayCount = 0;
    for (let index = 0; index < inputCount; index += 1) {
        const day = days[index];
        while (MONTH_START_DAYS[month + 1] <= day) {
            month += 1;
        }
        if (monthMask & (1 << (month % MONTHS_PER_YEAR))) {
            filteredDays[dayCount++] = day;
        }
    }
    return filteredDays.subarray(0, dayCount);
}
