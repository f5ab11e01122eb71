/** Applies the amount, adjustments and irregular pay of the editor to a series state. */
import { getEarliestDate, getLatestDate } from '../utils/calendar';
import { sortByField } from '../utils/collections';
import { EditError } from './EditError';
import { listPastOccurrences, splitScheduledDates } from './seriesHistory';
import { listSchedules } from './seriesState';
import { getAmountOnDate } from './seriesValues';

/** Replaces the segments from `fromDate` to `toDate` with one of `amount` at `fromDate`. */
function setSegment(segments, amount, fromDate, toDate = fromDate) {
    const storedSegment = segments.find(({ effectiveFrom }) => effectiveFrom === fromDate);
    const otherSegments = segments.filter(
        ({ effectiveFrom }) => effectiveFrom < fromDate || effectiveFrom > toDate,
    );
    const segment = { ...storedSegment, effectiveFrom: fromDate, amount };
    return sortByField([...otherSegments, segment], 'effectiveFrom');
}

function listScheduledAnchors(record) {
    return listSchedules(record)
        .filter(({ frequency }) => frequency !== 'irregular')
        .map(({ anchorDate }) => anchorDate);
}

/** Dates the first segment at the first anchor, so that a later segment never precedes it. */
function alignFirstSegment({ record, segments }) {
    const firstDate = getEarliestDate(listScheduledAnchors(record));
    const [firstSegment] = segments;
    return firstSegment?.effectiveFrom > firstDate
        ? setSegment(segments, firstSegment.amount, firstDate, firstSegment.effectiveFrom)
        : segments;
}

/** A new or formerly irregular series needs a segment before it has scheduled occurrences. */
function ensureFirstSegment(state, amount) {
    const firstSegment = { effectiveFrom: state.record.anchorDate, amount };
    return state.segments.length > 0 ? state : { ...state, segments: [firstSegment] };
}

/** Lists the entries of `adjustments` that `otherAdjustments` does not have. */
function subtractAdjustments(adjustments, otherAdjustments) {
    return adjustments.filter(
        ({ effectiveFrom, amount }) =>
            !otherAdjustments.some(
                (other) => other.effectiveFrom === effectiveFrom && other.amount === amount,
            ),
    );
}

function checkAdjustmentDates(adjustments, addedAdjustments, firstDate) {
    const dates = adjustments.map(({ effectiveFrom }) => effectiveFrom);
    const duplicateDate = dates.find((date, index) => dates.indexOf(date) !== index);
    if (duplicateDate) {
        throw new EditError('adjustmentDateDuplicate', { date: duplicateDate });
    }
    if (addedAdjustments.some(({ effectiveFrom }) => effectiveFrom <= firstDate)) {
        throw new EditError('adjustmentBeforeStart', { date: firstDate });
    }
}

function requireNextDate(nextDate) {
    if (!nextDate) {
        throw new EditError('noUpcomingOccurrence');
    }
    return nextDate;
}

/** Returns `segments` with the stored ones before the next date, if they would alter the past. */
function restorePastSegments(state, segments, { boundaryDate, upcomingDates }, today) {
    const storedSegments = alignFirstSegment(state);
    const altersPast = listPastOccurrences(state, today).some(
        ({ scheduledDate, isIrregular }) =>
            !isIrregular &&
            scheduledDate <= boundaryDate &&
            getAmountOnDate(segments, scheduledDate) !==
                getAmountOnDate(storedSegments, scheduledDate),
    );
    if (!altersPast) {
        return segments;
    }
    const nextDate = requireNextDate(upcomingDates[0]);
    const joinedSegments = [
        ...storedSegments.filter(({ effectiveFrom }) => effectiveFrom < nextDate),
        ...segments.filter(({ effectiveFrom }) => effectiveFrom >= nextDate),
    ];
    return setSegment(joinedSegments, getAmountOnDate(segments, nextDate), nextDate);
}

/**
 * Applies `values.amount` and `values.adjustments` to a state whose schedule is already updated.
 * With `keepsPast` the amount starts at the next occurrence; otherwise it also replaces the earlier
 * amounts. An adjustment that was added in the same save wins over the amount.
 *
 * @throws {EditError} noUpcomingOccurrence, adjustmentDateDuplicate, adjustmentBeforeStart
 */
export function applyAmounts(scheduledState, values, storedValues, { keepsPast, today }) {
    const state = ensureFirstSegment(scheduledState, values.amount);
    const added = subtractAdjustments(values.adjustments, storedValues.adjustments);
    const removed = subtractAdjustments(storedValues.adjustments, values.adjustments);
    const split = splitScheduledDates(state, today);
    const [nextDate] = split.upcomingDates;
    const shownDate = storedValues.nextDate ?? values.nextDate;
    let segments = subtractAdjustments(alignFirstSegment(state), removed);

    // When the next date moves before the segment that the editor showed, that amount follows it.
    const followsNextDate =
        removed.length === 0 &&
        values.nextDate < shownDate &&
        nextDate < shownDate &&
        getAmountOnDate(segments, nextDate) !== values.amount;
    const isAmountChanged = values.amount !== storedValues.amount;
    if (isAmountChanged || followsNextDate) {
        const startDates = [
            ...listScheduledAnchors(state.record),
            ...segments.map(({ effectiveFrom }) => effectiveFrom),
        ];
        const fromDate =
            keepsPast || !isAmountChanged ? requireNextDate(nextDate) : getEarliestDate(startDates);
        const toDate = getLatestDate([fromDate, shownDate, nextDate ?? shownDate]);
        segments = setSegment(segments, values.amount, fromDate, toDate);
    }

    checkAdjustmentDates(values.adjustments, added, segments[0].effectiveFrom);
    for (const { effectiveFrom, amount } of added) {
        segments = setSegment(segments, amount, effectiveFrom);
    }
    return {
        ...state,
        segments: keepsPast ? restorePastSegments(state, segments, split, today) : segments,
    };
}

/**
 * Replaces the irregular pay of `state` with `values.irregularPays`, and keeps only the segments
 * that its previous schedules use.
 *
 * @throws {EditError} payAfterEndDate
 */
export function applyIrregularPays(state, values, { createId }) {
    const { endDate, previousSchedules } = state.record;
    const latePay = values.irregularPays.find(({ date }) => endDate !== null && date > endDate);
    if (latePay) {
        throw new EditError('payAfterEndDate', { date: latePay.date, endDate });
    }
    const irregularPays = values.irregularPays.map(({ id, date, amount }) => ({
        ...state.irregularPays.find((pay) => pay.id === id),
        id: id ?? createId(),
        date,
        amount,
    }));
    const endedSchedules = previousSchedules.filter(({ frequency }) => frequency !== 'irregular');
    const segments = state.segments.filter(({ effectiveFrom }, index) =>
        endedSchedules.some((schedule) => index === 0 || effectiveFrom <= schedule.endDate),
    );
    return { ...state, segments, irregularPays };
}
