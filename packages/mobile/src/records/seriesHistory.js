/** Separates the past of a series from its future, and keeps the past fixed across an edit. */
import { listScheduledDates } from '../forecast';
import { addDays, getEarliestDate, getLatestDate, MIN_DATE } from '../utils/calendar';
import {
    listAllOccurrences,
    listSchedules,
    removeUnusedChildren,
    setOverride,
} from './seriesState';

/** Lists the occurrences that are not skipped and whose final date is `today` or earlier. */
export function listPastOccurrences(state, today) {
    return listAllOccurrences(state, today).filter(
        ({ date, isSkipped }) => date <= today && !isSkipped,
    );
}

export function hasSamePast(leftState, rightState, today) {
    const serializePast = (state) =>
        listPastOccurrences(state, today)
            .map(({ key, date, amount }) => `${key} ${date} ${amount}`)
            .join();
    return serializePast(leftState) === serializePast(rightState);
}

/**
 * Splits the schedules of `state` at `today`. Overrides can reorder occurrences, so the past is not
 * always a prefix of the scheduled dates.
 *
 * @returns {{boundaryDate: string, earlyDates: string[], upcomingDates: string[]}} Scheduled dates.
 *     `boundaryDate` is the last one that is past with and without its override. The later ones
 *     are `earlyDates` if an override moved them into the past, and otherwise `upcomingDates`.
 */
export function splitScheduledDates(state, today) {
    const occurrences = listAllOccurrences(state, today).filter(({ isIrregular }) => !isIrregular);
    const selectDates = (predicate) =>
        occurrences.filter(predicate).map(({ scheduledDate }) => scheduledDate);
    const boundaryDate =
        selectDates(({ date, baseDate }) => date <= today && baseDate <= today).pop() ??
        addDays(MIN_DATE, -1);
    return {
        boundaryDate,
        earlyDates: selectDates(
            ({ scheduledDate, date, isSkipped }) =>
                scheduledDate > boundaryDate && date <= today && !isSkipped,
        ),
        upcomingDates: selectDates(
            ({ scheduledDate, date }) => scheduledDate > boundaryDate && date > today,
        ),
    };
}

/** Returns the first scheduled date of `schedule` that is later than `date`, if there is one. */
export function findDateAfter(schedule, date) {
    return listScheduledDates(schedule, { fromDate: addDays(date, 1), limit: 1 })[0];
}

export function hasScheduledDate(schedule, date) {
    return listScheduledDates(schedule, { fromDate: date, toDate: date }).length > 0;
}

/** Returns `schedule` ended at `lastDate` or earlier, without the other fields of a record. */
function endSchedule(schedule, lastDate) {
    const { frequency, anchorDate, dayA, dayB, intervalCount, weekendShift } = schedule;
    const endDate = getEarliestDate([schedule.endDate ?? lastDate, lastDate]);
    return { frequency, anchorDate, dayA, dayB, intervalCount, weekendShift, endDate };
}

/**
 * Returns `schedules` cut down to their past. Each early date becomes a schedule of its own, which
 * preserves its key and its override.
 */
function endSchedules(schedules, { boundaryDate, earlyDates }, today) {
    const endedSchedules = schedules
        .map((schedule) =>
            endSchedule(schedule, schedule.frequency === 'irregular' ? today : boundaryDate),
        )
        .filter(
            ({ frequency, anchorDate, endDate }) =>
                frequency === 'irregular' || anchorDate <= endDate,
        );
    const earlySchedules = earlyDates.map((date) => ({
        frequency: 'once',
        anchorDate: date,
        dayA: null,
        dayB: null,
        intervalCount: 1,
        weekendShift: 'none',
        endDate: date,
    }));
    return [...endedSchedules, ...earlySchedules];
}

/** Returns the `previousSchedules` that hold the past of `state` once its schedule is replaced. */
export function listPastSchedules(state, today) {
    return endSchedules(listSchedules(state.record), splitScheduledDates(state, today), today);
}

/** Ends every schedule of `state` after its past. A postponed earlier occurrence remains. */
export function truncateSeries(state, today) {
    const { record } = state;
    const split = splitScheduledDates(state, today);
    const previousSchedules = endSchedules(record.previousSchedules, split, today);
    const firstRemovedDate = findDateAfter(record, split.boundaryDate);
    const lastDate = getEarliestDate([
        getLatestDate([today, split.boundaryDate]),
        ...(firstRemovedDate ? [addDays(firstRemovedDate, -1)] : []),
    ]);
    return removeUnusedChildren({
        ...state,
        record: { ...record, ...endSchedule(record, lastDate), previousSchedules },
    });
}

/** Returns `state` with its past as it is and no occurrence after `today`. */
export function stopSeries(state, today) {
    const truncatedState = preservePast(state, truncateSeries(state, today), today);
    return listAllOccurrences(truncatedState, today)
        .filter(({ date }) => date > today)
        .reduce(
            (result, { scheduledDate }) => setOverride(result, scheduledDate, { skipped: true }),
            truncatedState,
        );
}

/**
 * Adds the overrides that give `state` the same past as `storedState`. They cover what segments and
 * end dates cannot express: the amount of an early occurrence, and an upcoming occurrence that a new
 * weekend shift would move into the past.
 */
export function preservePast(storedState, state, today) {
    const storedAmounts = new Map(
        listPastOccurrences(storedState, today).map(({ key, amount }) => [key, amount]),
    );
    return listPastOccurrences(state, today)
        .filter(({ key, amount, isIrregular }) => !isIrregular && storedAmounts.get(key) !== amount)
        .reduce((result, { key, scheduledDate }) => {
            const fields = storedAmounts.has(key)
                ? { newAmount: storedAmounts.get(key) }
                : { newDate: getLatestDate([scheduledDate, addDays(today, 1)]) };
            return setOverride(result, scheduledDate, fields);
        }, state);
}
