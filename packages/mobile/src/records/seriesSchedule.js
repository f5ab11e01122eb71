/** Applies the schedule of the editor to a series state. */
import { listScheduledDates } from '../forecast';
import {
    addDays,
    addMonths,
    countDaysBetween,
    DAYS_PER_WEEK,
    getLatestDate,
    getMonthStartDate,
    MIN_DATE,
    MONTHS_PER_YEAR,
} from '../utils/calendar';
import { EditError } from './EditError';
import {
    findDateAfter,
    hasSamePast,
    hasScheduledDate,
    listPastOccurrences,
    listPastSchedules,
    splitScheduledDates,
    stopSeries,
} from './seriesHistory';
import { listAllOccurrences } from './seriesState';

const MEAN_MONTH_LENGTH = 365.25 / MONTHS_PER_YEAR;
const RECURRENCE_FIELDS = ['frequency', 'dayA', 'dayB', 'intervalCount', 'weekendShift'];

function setSchedules(state, schedule, previousSchedules) {
    const record = { ...state.record, ...schedule };
    // An early date that the new schedule also has stays one occurrence.
    const distinctSchedules = previousSchedules.filter(
        ({ frequency, anchorDate }) =>
            frequency !== 'once' || !hasScheduledDate(record, anchorDate),
    );
    return { ...state, record: { ...record, previousSchedules: distinctSchedules } };
}

export function setEndDate(state, endDate) {
    return setSchedules(state, { endDate }, state.record.previousSchedules);
}

/** Returns the anchor that keeps the phase of `schedule` and starts it nearest to `firstDate`. */
function findBackdatedAnchor(schedule, firstDate) {
    const { frequency, anchorDate, intervalCount } = schedule;
    const dayCount = countDaysBetween(firstDate, anchorDate);
    if (frequency === 'once' || dayCount <= 0) {
        return anchorDate;
    }
    if (frequency === 'weekly' || frequency === 'biweekly') {
        const dayStep = DAYS_PER_WEEK * (frequency === 'weekly' ? intervalCount : 2);
        return addDays(anchorDate, -Math.round(dayCount / dayStep) * dayStep);
    }
    if (frequency === 'semimonthly') {
        const searchDate = addDays(firstDate, -DAYS_PER_WEEK);
        return findDateAfter({ ...schedule, anchorDate: searchDate, endDate: null }, searchDate);
    }
    const monthStep = frequency === 'yearly' ? MONTHS_PER_YEAR : intervalCount;
    const monthCount = Math.round(dayCount / (monthStep * MEAN_MONTH_LENGTH)) * monthStep;
    const backdatedDate = addMonths(anchorDate, -monthCount);
    // A monthly schedule takes its day from `dayA`, which can precede the day of the anchor.
    return frequency === 'monthly' && monthCount > 0
        ? getMonthStartDate(backdatedDate)
        : backdatedDate;
}

/** Checks whether `schedule` is the schedule of `record` started at another of its own dates. */
function isSameRecurrence(record, schedule) {
    return (
        RECURRENCE_FIELDS.every((field) => record[field] === schedule[field]) &&
        hasScheduledDate({ ...record, endDate: null }, schedule.anchorDate)
    );
}

/**
 * Replaces every schedule of `state` with `schedule`, extended back to where its past begins. If
 * only the first date differs, extending would undo the edit, so `schedule` starts as given.
 */
export function replaceAllSchedules(state, schedule, today) {
    if (schedule.frequency === 'irregular') {
        return setSchedules(state, { ...schedule, anchorDate: today }, []);
    }
    const anchorDate =
        listPastOccurrences(state, today).length > 0 && !isSameRecurrence(state.record, schedule)
            ? findBackdatedAnchor(schedule, listAllOccurrences(state)[0].scheduledDate)
            : schedule.anchorDate;
    return setSchedules(
        state,
        { ...schedule, anchorDate: anchorDate < MIN_DATE ? schedule.anchorDate : anchorDate },
        [],
    );
}

/**
 * Returns the first date of `schedule` that does not reach into the past of `state`. It is `today`
 * or earlier only for an occurrence that a weekend shift or an override still keeps in the future.
 */
function findUpcomingAnchor(state, schedule, today) {
    const { boundaryDate, upcomingDates } = splitScheduledDates(state, today);
    const elapsedDates = listScheduledDates(schedule, { fromDate: MIN_DATE, toDate: today });
    return (
        elapsedDates.find((date) => upcomingDates.includes(date)) ??
        findDateAfter(schedule, getLatestDate([today, boundaryDate]))
    );
}

/** Checks whether `state` consists of one one-time occurrence, which is past. */
function isPastOneTimeSeries(state, today) {
    const { frequency, previousSchedules } = state.record;
    return (
        frequency === 'once' &&
        previousSchedules.length === 0 &&
        listPastOccurrences(state, today).length > 0
    );
}

/**
 * Moves the past of `state` into `previousSchedules` and continues with `schedule`.
 *
 * @throws {EditError} noUpcomingOccurrence
 */
export function replaceFutureSchedule(state, schedule, today) {
    const anchorDate =
        schedule.frequency === 'irregular' ? today : findUpcomingAnchor(state, schedule, today);
    // A new date for a past one-time item is a correction; continuing it would add a payment.
    if (!anchorDate || (schedule.frequency === 'once' && isPastOneTimeSeries(state, today))) {
        throw new EditError('noUpcomingOccurrence');
    }
    return setSchedules(state, { ...schedule, anchorDate }, listPastSchedules(state, today));
}

/**
 * Applies `schedule.endDate` without removing past occurrences, and without adding the ones that
 * fell between a stop and today.
 *
 * @throws {EditError} noUpcomingOccurrence
 */
export function changeFutureEndDate(state, schedule, today) {
    const nextState = setEndDate(state, schedule.endDate);
    if (schedule.frequency === 'irregular' || hasSamePast(state, nextState, today)) {
        return nextState;
    }
    const isRunning = splitScheduledDates(state, today).upcomingDates.length > 0;
    return isRunning && !findUpcomingAnchor(state, schedule, today)
        ? stopSeries(state, today)
        : replaceFutureSchedule(state, schedule, today);
}
