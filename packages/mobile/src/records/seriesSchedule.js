/** Changes the schedule of a series from its next occurrence on, or stops it. */
import { UNUSED_SCHEDULE_FIELDS } from '../constants/scheduleFields';
import {
    findDateFrom,
    hasScheduledDate,
    listScheduledDates,
    MAX_SHIFT_DAY_COUNT,
    shiftDate,
    toScheduledStartDate,
} from '../forecast';
import { addDays, getEarliestDate, getLatestDate } from '../utils/calendar';
import { EditError } from './EditError';
import { pickSchedule } from './schemas';
import { hasSamePast, splitOccurrences } from './seriesPast';
import { listSchedules, removeUnusedChildren, setRecordFields } from './seriesState';

/** A payment out of order that `schedule` also has stays one occurrence. */
export function setSchedules(state, schedule, previousSchedules) {
    const distinctSchedules = previousSchedules.filter(
        ({ frequency, anchorDate }) =>
            frequency !== 'once' || !hasScheduledDate({ ...state.record, ...schedule }, anchorDate),
    );
    return setRecordFields(state, { ...schedule, previousSchedules: distinctSchedules });
}

function endSchedule(schedule, lastDate) {
    const endDate = getEarliestDate([schedule.endDate ?? lastDate, lastDate]);
    return { ...pickSchedule(schedule), endDate };
}

/** Irregular pay counts up to its schedule's end, so that end covers all the pay of `state`. */
function endIrregularSchedule(state, schedule, lastPastDate) {
    return endSchedule(
        schedule,
        getLatestDate([lastPastDate, ...state.irregularPays.map((pay) => pay.date)]),
    );
}

/** Lists the irregular schedules of `state`, ended so that their pay remains. */
export function listEndedIrregularSchedules(state, lastPastDate) {
    return listSchedules(state.record)
        .filter(({ frequency }) => frequency === 'irregular' && state.irregularPays.length > 0)
        .map((schedule) => endIrregularSchedule(state, schedule, lastPastDate));
}

/** Each payment after `lastDate` that is past becomes a schedule, which preserves its key. */
function listOutOfOrderSchedules(state, past, lastDate) {
    return past
        .filter(({ isIrregular, scheduledDate }) => !isIrregular && scheduledDate > lastDate)
        .map(({ scheduledDate }) => ({
            ...pickSchedule(
                listSchedules(state.record).find((each) => hasScheduledDate(each, scheduledDate)),
            ),
            ...UNUSED_SCHEDULE_FIELDS,
            frequency: 'once',
            anchorDate: scheduledDate,
            endDate: scheduledDate,
        }));
}

function endSchedules(state, schedules, lastDate, lastPastDate) {
    return schedules
        .map((schedule) =>
            schedule.frequency === 'irregular'
                ? endIrregularSchedule(state, schedule, lastPastDate)
                : endSchedule(schedule, lastDate),
        )
        .filter(
            ({ frequency, anchorDate, endDate }) =>
                frequency === 'irregular' || anchorDate <= endDate,
        );
}

/** Returns `state` with its past and nothing upcoming. It keeps its schedule, so it can resume. */
export function stopSeries(storedState, lastPastDate) {
    const { record } = storedState;
    const { past, boundaryDate } = splitOccurrences(storedState, lastPastDate);
    const irregularPays = storedState.irregularPays.filter(({ id }) =>
        past.some(({ key }) => key === id),
    );
    const state = { ...storedState, irregularPays };
    const firstRemovedDate = findDateFrom(record, addDays(boundaryDate, 1));
    const lastDates = [getLatestDate([lastPastDate, boundaryDate])].concat(
        firstRemovedDate ? addDays(firstRemovedDate, -1) : [],
    );
    const { endDate } =
        record.frequency === 'irregular'
            ? endIrregularSchedule(state, record, lastPastDate)
            : endSchedule(record, getEarliestDate(lastDates));
    const previousSchedules = [
        ...endSchedules(state, record.previousSchedules, boundaryDate, lastPastDate),
        ...listOutOfOrderSchedules(state, past, boundaryDate),
    ];
    return removeUnusedChildren(setRecordFields(state, { endDate, previousSchedules }));
}

/**
 * Returns the last scheduled date that stays with the stored schedules. That is the last past one,
 * or an upcoming one that the shift of `schedule` would move into the past.
 */
function findLastKeptDate(state, schedule, boundaryDate, lastPastDate) {
    const range = {
        fromDate: addDays(boundaryDate, 1),
        toDate: addDays(lastPastDate, MAX_SHIFT_DAY_COUNT),
    };
    const shiftedDates = listSchedules(state.record)
        .flatMap((storedSchedule) => listScheduledDates(storedSchedule, range))
        .filter(
            (date) => hasScheduledDate(schedule, date) && shiftDate(schedule, date) <= lastPastDate,
        );
    return getLatestDate([boundaryDate, ...shiftedDates]);
}

/** Returns null when `schedule` leaves nothing upcoming. */
function continueWithSchedule(state, schedule, lastPastDate) {
    const { past, boundaryDate } = splitOccurrences(state, lastPastDate);
    const isIrregular = schedule.frequency === 'irregular';
    const lastDate = findLastKeptDate(state, schedule, boundaryDate, lastPastDate);
    const firstDate = getLatestDate([
        addDays(lastDate, 1),
        toScheduledStartDate(schedule, addDays(lastPastDate, 1)),
    ]);
    const anchorDate = isIrregular ? schedule.anchorDate : findDateFrom(schedule, firstDate);
    if (!anchorDate) {
        return null;
    }
    const previousSchedules = [
        ...endSchedules(state, listSchedules(state.record), lastDate, lastPastDate),
        ...listOutOfOrderSchedules(state, past, lastDate),
    ];
    return setSchedules(state, { ...schedule, anchorDate }, previousSchedules);
}

/**
 * Moves the past of `state` into `previousSchedules`, and continues with the dates of `schedule`
 * that the app shows after `lastPastDate`.
 *
 * @throws {EditError} noUpcomingOccurrence
 */
export function replaceFutureSchedule(state, schedule, lastPastDate) {
    // A new date for a past one-time item is a correction; continuing it would add a payment.
    const isCorrection =
        [state.record, schedule].every(({ frequency }) => frequency === 'once') &&
        splitOccurrences(state, lastPastDate).nextDate === undefined;
    const nextState = isCorrection ? null : continueWithSchedule(state, schedule, lastPastDate);
    if (!nextState) {
        throw new EditError('noUpcomingOccurrence');
    }
    return nextState;
}

/**
 * Applies `endDate` without removing past occurrences, and without adding the ones that fell
 * between a stop and `lastPastDate`.
 *
 * @throws {EditError} noUpcomingOccurrence
 */
export function changeFutureEndDate(state, endDate, lastPastDate) {
    const { record } = state;
    const endedState = setSchedules(state, { endDate }, record.previousSchedules);
    if (record.frequency === 'irregular' || hasSamePast(state, endedState, lastPastDate)) {
        return endedState;
    }
    const nextState = continueWithSchedule(
        state,
        { ...pickSchedule(record), endDate },
        lastPastDate,
    );
    if (!nextState && splitOccurrences(state, lastPastDate).nextDate === undefined) {
        throw new EditError('noUpcomingOccurrence');
    }
    return nextState ?? stopSeries(state, lastPastDate);
}
