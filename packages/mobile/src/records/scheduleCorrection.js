/** "All, including past" for a schedule: replaces every date of a series. */
import isEqual from 'fast-deep-equal';

import { findDateFrom, hasScheduledDate, isRepeating, listScheduledDates } from '../forecast';
import {
    addDays,
    addMonths,
    countDaysBetween,
    DAYS_PER_WEEK,
    getEarliestDate,
    getMonthStartDate,
    MIN_DATE,
    MONTHS_PER_YEAR,
} from '../utils/calendar';
import { pickSchedule } from './schemas';
import { splitOccurrences } from './seriesPast';
import { listEndedIrregularSchedules, setSchedules } from './seriesSchedule';
import { listSchedules } from './seriesState';

const SHORTEST_MONTH_LENGTH = 28;

/** Returns an anchor on or before `date` that keeps the phase of `schedule`. */
function rewindAnchor({ frequency, anchorDate, intervalCount }, date) {
    const dayCount = Math.max(countDaysBetween(date, anchorDate), 0);
    const dayStep = {
        daily: intervalCount,
        weekly: intervalCount * DAYS_PER_WEEK,
        biweekly: 2 * DAYS_PER_WEEK,
    }[frequency];
    if (dayStep) {
        return addDays(anchorDate, -Math.ceil(dayCount / dayStep) * dayStep);
    }
    const monthStep = frequency === 'yearly' ? MONTHS_PER_YEAR : intervalCount;
    const monthCount = Math.ceil(dayCount / SHORTEST_MONTH_LENGTH / monthStep) * monthStep;
    const rewoundDate = addMonths(anchorDate, -monthCount);
    // Only a yearly schedule takes its day from the anchor.
    return frequency === 'yearly' ? rewoundDate : getMonthStartDate(rewoundDate);
}

/**
 * Returns the date of `schedule` that takes the place of the stored `scheduledDate`: the nearest
 * one, after the same delay that the user gave the next date. It is undefined when there is none.
 */
export function findCounterpartDate(schedule, scheduledDate, delayDayCount) {
    const date = addDays(scheduledDate, delayDayCount);
    const laterDate = findDateFrom(schedule, date);
    const fromDate = laterDate ? addDays(date, -countDaysBetween(date, laterDate)) : MIN_DATE;
    return listScheduledDates(schedule, { fromDate, toDate: date }).pop() ?? laterDate;
}

/**
 * Starts each past segment of `state` by the counterpart of the payment on which it started in
 * `storedState`. Otherwise a payment that moves earlier would take the amount before its own.
 */
export function carrySegments(storedState, state, delayDayCount, lastPastDate) {
    const schedule = { ...state.record, endDate: null };
    const startsOnPastPayment = ({ effectiveFrom }) =>
        effectiveFrom <= lastPastDate &&
        storedState.segments.some((stored) => stored.effectiveFrom === effectiveFrom) &&
        listSchedules(storedState.record).some((each) => hasScheduledDate(each, effectiveFrom));
    const segments = state.segments.map((segment, index) => {
        if (index === 0 || !startsOnPastPayment(segment)) {
            return segment;
        }
        const { id, effectiveFrom, ...fields } = segment;
        const date = findCounterpartDate(schedule, effectiveFrom, delayDayCount) ?? effectiveFrom;
        const isMoved = date < effectiveFrom && date > state.segments[index - 1].effectiveFrom;
        return isMoved ? { ...fields, effectiveFrom: date } : segment;
    });
    return { ...state, segments };
}

/** Checks whether `schedule` is the schedule of `record` started at another of its own dates. */
function isSameRecurrence(record, schedule) {
    const { anchorDate, endDate } = schedule;
    return (
        isEqual({ ...pickSchedule(record), anchorDate, endDate }, schedule) &&
        hasScheduledDate({ ...record, endDate: null }, anchorDate)
    );
}

/**
 * Replaces every schedule of `state` with `schedule`, extended back to where its past begins. If
 * only the first date differs, extending would undo the edit, so `schedule` starts as given.
 */
export function replaceAllSchedules(state, schedule, delayDayCount, lastPastDate) {
    const first = splitOccurrences(state, lastPastDate).past.find(
        ({ isIrregular }) => !isIrregular,
    );
    const isExtended =
        first !== undefined && isRepeating(schedule) && !isSameRecurrence(state.record, schedule);
    let { anchorDate } = schedule;
    if (isExtended) {
        const rewound = { ...schedule, anchorDate: rewindAnchor(schedule, first.scheduledDate) };
        const firstDate = findCounterpartDate(rewound, first.scheduledDate, delayDayCount);
        anchorDate = getEarliestDate([anchorDate, firstDate ?? anchorDate]);
    }
    const previousSchedules =
        schedule.frequency === 'irregular' ? [] : listEndedIrregularSchedules(state, lastPastDate);
    return setSchedules(state, { ...schedule, anchorDate }, previousSchedules);
}
