/** Applies a new amount, and amount changes from a date, to the segments of a series. */
import { applyYearlyIncrease, getAmountStep, toScheduledStartDate } from '../forecast';
import { addDays, getEarliestDate, getLatestDate } from '../utils/calendar';
import { sortByField } from '../utils/collections';
import { EditError } from './EditError';
import { amountSchema } from './fieldSchemas';
import { splitOccurrences } from './seriesPast';
import { listSchedules } from './seriesState';

function getIncreasedAmount(earlierSegments, { effectiveFrom, yearlyIncreasePct }) {
    const { amount } = getAmountStep(earlierSegments, addDays(effectiveFrom, -1));
    return applyYearlyIncrease(amount, yearlyIncreasePct);
}

/** Checks whether `segments[index]` only starts a yearly increase on the amount before it. */
export function isIncreaseSegment(segments, index) {
    const segment = segments[index];
    return (
        index > 0 &&
        segment.yearlyIncreasePct > 0 &&
        segment.amount === getIncreasedAmount(segments.slice(0, index), segment)
    );
}

/** Gives each increase a null amount, so that it follows an edit of the amount before it. */
function toRelativeSegments(segments) {
    return segments.map((segment, index) =>
        isIncreaseSegment(segments, index) ? { ...segment, amount: null } : segment,
    );
}

/** The inverse of toRelativeSegments. @throws {EditError} increaseTooLarge */
function toAbsoluteSegments(relativeSegments) {
    return sortByField(relativeSegments, 'effectiveFrom').reduce((segments, segment) => {
        const amount = segment.amount ?? getIncreasedAmount(segments, segment);
        if (segment.amount === null && !amountSchema.safeParse(amount).success) {
            throw new EditError('increaseTooLarge');
        }
        return [...segments, { ...segment, amount }];
    }, []);
}

/** Sets `amount` from `fromDate` through the step of `toDate`. A yearly increase keeps its date. */
function setAmount(segments, amount, fromDate, toDate) {
    const step = getAmountStep(segments, toDate);
    const { yearlyIncreasePct } = step;
    const keptSegments = toRelativeSegments(segments).filter(
        ({ effectiveFrom }) => effectiveFrom < fromDate || effectiveFrom > toDate,
    );
    if (step.fromDate === fromDate || yearlyIncreasePct === 0) {
        const segment = { effectiveFrom: fromDate, amount, yearlyIncreasePct };
        return toAbsoluteSegments([...keptSegments, segment]);
    }
    const isReplacedLater = keptSegments.some(
        ({ effectiveFrom }) => effectiveFrom === step.nextDate,
    );
    const increase = { effectiveFrom: step.nextDate, amount: null, yearlyIncreasePct };
    return toAbsoluteSegments([
        ...keptSegments,
        { effectiveFrom: fromDate, amount, yearlyIncreasePct: 0 },
        ...(isReplacedLater ? [] : [increase]),
    ]);
}

/** Makes the first segment start by the first scheduled date, so that a later one cannot be first. */
function coverFirstDate({ record, segments }, amount) {
    const anchorDates = listSchedules(record)
        .filter(({ frequency }) => frequency !== 'irregular')
        .map(({ anchorDate }) => anchorDate);
    const firstDate = getEarliestDate(anchorDates);
    const [first] = segments;
    if (!first) {
        return [{ effectiveFrom: firstDate, amount, yearlyIncreasePct: 0 }];
    }
    return first.effectiveFrom > firstDate
        ? setAmount(segments, first.amount, firstDate, first.effectiveFrom)
        : segments;
}

/** @throws {EditError} adjustmentDateDuplicate, adjustmentBeforeStart */
function createAddedSegments(record, addedChanges, segments) {
    const dates = segments.map(({ effectiveFrom }) => effectiveFrom);
    return addedChanges.map(({ date, amount, yearlyIncreasePct = 0 }) => {
        const effectiveFrom = toScheduledStartDate(record, date);
        if (effectiveFrom <= dates[0]) {
            throw new EditError('adjustmentBeforeStart', { date: dates[0] });
        }
        if (dates.includes(effectiveFrom)) {
            throw new EditError('adjustmentDateDuplicate', { date });
        }
        dates.push(effectiveFrom);
        return { effectiveFrom, amount, yearlyIncreasePct };
    });
}

function requireNextDate({ nextDate }) {
    if (!nextDate) {
        throw new EditError('noUpcomingOccurrence');
    }
    return nextDate;
}

/** Returns the first date that a new amount replaces. */
function findAmountStartDate(segments, split, applyTo) {
    if (applyTo === 'all') {
        return segments[0].effectiveFrom;
    }
    if (applyTo === 'since') {
        return getAmountStep(segments, split.boundaryDate).fromDate;
    }
    // A step that no past occurrence has used is edited, not followed by another.
    const { fromDate } = getAmountStep(segments, requireNextDate(split));
    return fromDate > split.boundaryDate ? fromDate : split.nextDate;
}

/** If `segments` would alter the past, keeps `storedSegments` until the next date. */
function keepPastSegments(storedSegments, segments, split) {
    const altersPast = split.past.some(
        ({ scheduledDate, isIrregular }) =>
            !isIrregular &&
            scheduledDate <= split.boundaryDate &&
            getAmountStep(segments, scheduledDate).amount !==
                getAmountStep(storedSegments, scheduledDate).amount,
    );
    if (!altersPast) {
        return segments;
    }
    const nextDate = requireNextDate(split);
    const { amount } = getAmountStep(segments, nextDate);
    return [
        ...storedSegments.filter(({ effectiveFrom }) => effectiveFrom <= split.boundaryDate),
        ...setAmount(segments, amount, nextDate, nextDate).filter(
            ({ effectiveFrom }) => effectiveFrom >= nextDate,
        ),
    ];
}

/** Irregular income keeps only the segments that its previous schedules use. */
function removeUnusedSegments(state) {
    const schedules = state.record.previousSchedules.filter(
        ({ frequency }) => frequency !== 'irregular',
    );
    const segments = state.segments.filter(({ effectiveFrom }, index) =>
        schedules.some(({ endDate }) => index === 0 || effectiveFrom <= endDate),
    );
    return { ...state, segments };
}

/**
 * Applies the amount intents of `input` to a state whose schedule is already updated. An added
 * amount change wins over `input.amount` from its own date on.
 *
 * @param {import('./seriesState').SeriesState} state
 * @param {object} input `amount`, `addedAmountChanges`, `removedAmountChanges` and `applyTo`.
 * @param {{shownDate?: string, lastPastDate: string}} dates `shownDate` is the scheduled date whose amount
 *     the editor showed. When the next date moves before it, that amount moves along.
 * @throws {EditError}
 */
export function applyAmounts(state, input, { shownDate, lastPastDate }) {
    const { addedAmountChanges = [], removedAmountChanges = [], applyTo } = input;
    if (state.record.frequency === 'irregular') {
        return removeUnusedSegments(state);
    }
    const storedSegments = coverFirstDate(state, input.amount);
    const split = splitOccurrences({ ...state, segments: storedSegments }, lastPastDate);
    let segments = toAbsoluteSegments(
        toRelativeSegments(storedSegments).filter(
            ({ effectiveFrom }, index) =>
                index === 0 || !removedAmountChanges.includes(effectiveFrom),
        ),
    );
    const addedSegments = createAddedSegments(state.record, addedAmountChanges, segments);

    const nextDate = split.nextDate ?? split.boundaryDate;
    const toDate = getLatestDate([nextDate, shownDate ?? nextDate]);
    const shownAmount = getAmountStep(segments, toDate).amount;
    if (input.amount !== undefined) {
        const fromDate = findAmountStartDate(segments, split, applyTo);
        segments = setAmount(segments, input.amount, fromDate, getLatestDate([fromDate, toDate]));
    } else if (input.schedule && getAmountStep(segments, nextDate).amount !== shownAmount) {
        segments = setAmount(segments, shownAmount, nextDate, toDate);
    }

    const isReplaced = ({ effectiveFrom }) =>
        addedSegments.some((added) => added.effectiveFrom === effectiveFrom);
    segments = toAbsoluteSegments([
        ...toRelativeSegments(segments).filter((segment) => !isReplaced(segment)),
        ...addedSegments,
    ]);
    const includesPast = applyTo === 'all' || applyTo === 'since';
    return {
        ...state,
        segments: includesPast ? segments : keepPastSegments(storedSegments, segments, split),
    };
}
