/** The schedules that could explain a list of ascending day numbers. */
import {
    addMonthsToDay,
    DAYS_PER_WEEK,
    getMonthStartDay,
    LAST_DAY_OF_MONTH,
    MONTHS_PER_YEAR,
    toDateString,
    toMonthNumber,
    toWeekday,
} from '../../utils/calendar';
import { createSchedule } from '../items';
import { getMedian, mapAdjacent } from '../statistics';

const MONDAY = 1;
const FRIDAY = 5;
const SHIFTS = ['none', 'before', 'after'];
const MIN_SEMIMONTHLY_GAP = 5;

/** The number of latest payments whose days can be the scheduled one. */
const ANCHOR_DAY_COUNT = 6;

function toDayOfMonth(day) {
    return day - getMonthStartDay(toMonthNumber(day)) + 1;
}

function countDaysToMonthEnd(day) {
    return getMonthStartDay(toMonthNumber(day) + 1) - 1 - day;
}

function listDistinct(values) {
    return [...new Set(values)];
}

/** Lists `days`, and the weekend days from which a payment could have moved to them. */
function listUnshiftedDays(days) {
    const offsetsByWeekday = { [MONDAY]: [-1, -2], [FRIDAY]: [1, 2] };
    const weekendDays = days.flatMap((day) =>
        (offsetsByWeekday[toWeekday(day)] ?? []).map((offset) => day + offset),
    );
    return [...days, ...weekendDays];
}

function listDaysOfMonth(days) {
    return listDistinct(
        listUnshiftedDays(days).flatMap((day) =>
            countDaysToMonthEnd(day) === 0
                ? [LAST_DAY_OF_MONTH, toDayOfMonth(day)]
                : [toDayOfMonth(day)],
        ),
    );
}

function addShifts(candidates) {
    return SHIFTS.flatMap((weekendShift) =>
        candidates.map((fields) => ({ ...fields, weekendShift })),
    );
}

function listWeekly(days, startDay, weekCount) {
    const period = weekCount * DAYS_PER_WEEK;
    const fields =
        weekCount === 2
            ? { frequency: 'biweekly' }
            : { frequency: 'weekly', intervalCount: weekCount };
    return listDistinct(days.map((day) => (day - startDay) % period)).map((phase) => ({
        ...fields,
        anchorDate: toDateString(startDay + phase - period),
    }));
}

/** Returns a date in a month on or before `startDay`, a whole number of steps before `day`. */
function rewindMonths(day, startDay, monthStep) {
    const stepCount = Math.ceil((toMonthNumber(day) - toMonthNumber(startDay) + 1) / monthStep);
    return addMonthsToDay(day, -stepCount * monthStep);
}

function listMonthly(days, startDay, intervalCount) {
    const anchorDates = listDistinct(
        listUnshiftedDays(days).map((day) =>
            toDateString(
                getMonthStartDay(toMonthNumber(rewindMonths(day, startDay, intervalCount))),
            ),
        ),
    );
    return addShifts(
        listDaysOfMonth(days).flatMap((dayA) =>
            anchorDates.map((anchorDate) => ({ anchorDate, dayA, intervalCount })),
        ),
    );
}

function listMonthlyByWeekday(days, startDay) {
    const anchorDate = toDateString(startDay);
    return days.slice(0, 2).flatMap((day) => {
        const ordinal = Math.ceil(toDayOfMonth(day) / DAYS_PER_WEEK);
        const ordinals = [
            ...(countDaysToMonthEnd(day) < DAYS_PER_WEEK ? [-1] : []),
            ...(ordinal <= 4 ? [ordinal] : []),
        ];
        return ordinals.map((weekdayOrdinal) => ({
            anchorDate,
            weekdayOrdinal,
            weekday: toWeekday(day),
        }));
    });
}

function listSemimonthly(days, startDay) {
    const anchorDate = toDateString(startDay);
    const daysOfMonth = listDaysOfMonth(days);
    const isSpaced = (gap) => gap >= MIN_SEMIMONTHLY_GAP && gap <= 30 - MIN_SEMIMONTHLY_GAP;
    return addShifts(
        daysOfMonth.flatMap((dayA) =>
            daysOfMonth
                .filter((dayB) => isSpaced(dayB - dayA))
                .map((dayB) => ({ frequency: 'semimonthly', anchorDate, dayA, dayB })),
        ),
    );
}

function listYearly(days, startDay) {
    return addShifts(
        listUnshiftedDays(days).map((day) => ({
            frequency: 'yearly',
            anchorDate: toDateString(rewindMonths(day, startDay, MONTHS_PER_YEAR)),
        })),
    );
}

/**
 * `period` is the usual number of days between payments, `gapRange` the gaps that suggest it, and
 * `tolerance` the number of days by which a payment can miss its date. An earlier row wins a tie.
 */
const CADENCES = [
    {
        period: 7,
        gapRange: [6, 8],
        tolerance: 2,
        list: (days, start) => listWeekly(days, start, 1),
    },
    {
        period: 14,
        gapRange: [12, 16],
        tolerance: 3,
        list: (days, start) => listWeekly(days, start, 2),
    },
    { period: 15, gapRange: [12, 18], tolerance: 3, list: listSemimonthly },
    {
        period: 30,
        gapRange: [26, 35],
        tolerance: 4,
        list: (days, start) => listMonthly(days, start, 1),
    },
    {
        period: 28,
        gapRange: [26, 30],
        tolerance: 3,
        list: (days, start) => listWeekly(days, start, 4),
    },
    { period: 30, gapRange: [27, 36], tolerance: 3, list: listMonthlyByWeekday },
    {
        period: 91,
        gapRange: [85, 97],
        tolerance: 5,
        list: (days, start) => listMonthly(days, start, 3),
    },
    { period: 365, gapRange: [358, 372], tolerance: 7, list: listYearly },
];

/**
 * Lists `{schedule, period, tolerance}` for the cadences that the median or mean gap of `days`
 * suggests. Each schedule starts on or before `startDay`.
 */
export function listScheduleCandidates(days, startDay) {
    const distinctDays = listDistinct(days);
    const gaps = mapAdjacent(distinctDays, (previous, next) => next - previous);
    const typicalGaps = [getMedian(gaps), (days[days.length - 1] - days[0]) / gaps.length];
    const anchorDays = distinctDays.slice(-ANCHOR_DAY_COUNT).reverse();
    return CADENCES.filter(({ gapRange: [min, max] }) =>
        typicalGaps.some((gap) => gap >= min && gap <= max),
    ).flatMap(({ period, tolerance, list }) =>
        list(anchorDays, startDay).map((fields) => ({
            schedule: createSchedule(fields),
            period,
            tolerance,
        })),
    );
}
