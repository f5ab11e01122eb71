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
import { getShare } from '../statistics';

const MONDAY = 1;
const FRIDAY = 5;
const SHIFTS = ['none', 'before', 'after'];
const MIN_SEMIMONTHLY_GAP = 5;
const MIN_TYPICAL_GAP_SHARE = 0.5;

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

function createWeeklyLister(weekCount) {
    const period = weekCount * DAYS_PER_WEEK;
    const fields =
        weekCount === 2
            ? { frequency: 'biweekly' }
            : { frequency: 'weekly', intervalCount: weekCount };
    return (days, startDay) =>
        listDistinct(days.map((day) => (day - startDay) % period)).map((phase) => ({
            ...fields,
            anchorDate: toDateString(startDay + phase - period),
        }));
}

/** Returns the last month before that of `startDay` that is a whole number of steps from `month`. */
function rewindMonth(month, startDay, monthStep) {
    return month - Math.ceil((month - toMonthNumber(startDay) + 1) / monthStep) * monthStep;
}

function createMonthlyLister(intervalCount) {
    return (days, startDay) => {
        const anchorMonths = listUnshiftedDays(days).map((day) =>
            rewindMonth(toMonthNumber(day), startDay, intervalCount),
        );
        const anchorDates = listDistinct(anchorMonths).map((month) =>
            toDateString(getMonthStartDay(month)),
        );
        return addShifts(
            listDaysOfMonth(days).flatMap((dayA) =>
                anchorDates.map((anchorDate) => ({ anchorDate, dayA, intervalCount })),
            ),
        );
    };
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
    const anchorDays = listUnshiftedDays(days).map((day) => {
        const month = toMonthNumber(day);
        return addMonthsToDay(day, rewindMonth(month, startDay, MONTHS_PER_YEAR) - month);
    });
    return addShifts(
        listDistinct(anchorDays).map((day) => ({
            frequency: 'yearly',
            anchorDate: toDateString(day),
        })),
    );
}

/**
 * `period` is the usual number of days between payments, and `tolerance` the number of days by
 * which a payment can miss its date. `gaps` is the range of days from a payment to the next, or to
 * the one `step` payments later. An earlier cadence wins a tie.
 */
const CADENCES = [
    { period: 7, tolerance: 2, gaps: [5, 9], list: createWeeklyLister(1) },
    { period: 14, tolerance: 3, gaps: [12, 16], list: createWeeklyLister(2) },
    { period: 15, tolerance: 3, gaps: [27, 34], step: 2, list: listSemimonthly },
    { period: 30, tolerance: 4, gaps: [26, 35], list: createMonthlyLister(1) },
    { period: 28, tolerance: 3, gaps: [26, 30], list: createWeeklyLister(4) },
    { period: 30, tolerance: 3, gaps: [27, 36], list: listMonthlyByWeekday },
    { period: 91, tolerance: 5, gaps: [85, 97], list: createMonthlyLister(3) },
    { period: 365, tolerance: 7, gaps: [358, 372], list: listYearly },
];

function hasTypicalGaps(days, { gaps: [minGap, maxGap], step = 1 }) {
    const gaps = days.slice(step).map((day, index) => day - days[index]);
    return getShare(gaps, (gap) => gap >= minGap && gap <= maxGap) >= MIN_TYPICAL_GAP_SHARE;
}

/**
 * Lists `{schedule, period, tolerance}` for the cadences that the gaps between `days` suggest. Each
 * schedule starts on or before `startDay`.
 */
export function listScheduleCandidates(days, startDay) {
    const distinctDays = listDistinct(days);
    const anchorDays = distinctDays.slice(-ANCHOR_DAY_COUNT).reverse();
    return CADENCES.filter((cadence) => hasTypicalGaps(distinctDays, cadence)).flatMap(
        ({ period, tolerance, list }) =>
            list(anchorDays, startDay).map((fields) => ({
                schedule: createSchedule(fields),
                period,
                tolerance,
            })),
    );
}
