/** Computes the series states that result from saving the editor's values. */
import { EditError } from './EditError';
import { deriveRecordId } from './recordIds';
import { applyAmounts, applyIrregularPays } from './seriesAmounts';
import {
    hasScheduledDate,
    listPastOccurrences,
    preservePast,
    splitScheduledDates,
    truncateSeries,
} from './seriesHistory';
import { splitLineage } from './seriesLineage';
import {
    changeFutureEndDate,
    replaceAllSchedules,
    replaceFutureSchedule,
    setEndDate,
} from './seriesSchedule';
import { removeUnusedChildren, setOverride } from './seriesState';
import {
    createLinkFields,
    createSchedule,
    DEFAULT_SERIES_VALUES,
    getAmountOnDate,
} from './seriesValues';

function isEqualJson(left, right) {
    return JSON.stringify(left) === JSON.stringify(right);
}

/** Reports which parts of a series differ between the editor's `values` and `storedValues`. */
export function compareSeriesValues(values, storedValues) {
    const { endDate, ...recurrence } = createSchedule(values);
    const { endDate: storedEndDate, ...storedRecurrence } = createSchedule(storedValues);
    return {
        isAmountChanged: values.frequency !== 'irregular' && values.amount !== storedValues.amount,
        isRecurrenceChanged: !isEqualJson(recurrence, storedRecurrence),
        isEndDateChanged: endDate !== storedEndDate,
        isLinkChanged: !isEqualJson(createLinkFields(values), createLinkFields(storedValues)),
    };
}

function createLabelFields({ type, name, startsPayCycle }) {
    return { name: name.trim(), ...(type === 'income' && { startsPayCycle }) };
}

function setRecordFields(state, fields) {
    return { ...state, record: { ...state.record, ...fields } };
}

function checkScheduleHasDate(schedule) {
    const { frequency, anchorDate, endDate } = schedule;
    if (frequency !== 'irregular' && endDate !== null && endDate < anchorDate) {
        throw new EditError('endBeforeNextDate', { nextDate: anchorDate, endDate });
    }
}

/** @returns {import('./seriesState').SeriesState} The state of a new series. */
export function createSeriesState(values, context) {
    const schedule = createSchedule(values);
    checkScheduleHasDate(schedule);
    const record = {
        id: values.id ?? context.createId(),
        ...createLabelFields(values),
        ...createLinkFields(values),
        ...schedule,
        anchorDate: schedule.anchorDate ?? context.today,
        previousSchedules: [],
    };
    const state = { record, segments: [], overrides: [], irregularPays: [] };
    return values.frequency === 'irregular'
        ? applyIrregularPays(state, values, context)
        : applyAmounts(state, values, DEFAULT_SERIES_VALUES, { ...context, keepsPast: false });
}

function applySchedule(state, { values, changes }, keepsPast, today) {
    const schedule = createSchedule(values);
    if (changes.isRecurrenceChanged) {
        checkScheduleHasDate(schedule);
        return keepsPast
            ? replaceFutureSchedule(state, schedule, today)
            : replaceAllSchedules(state, schedule, today);
    }
    if (changes.isEndDateChanged) {
        return keepsPast
            ? changeFutureEndDate(state, schedule, today)
            : setEndDate(state, schedule.endDate);
    }
    return state;
}

/** Returns the upcoming part of `state` as a new series with `fields`. */
function createSuccessor(state, fields, today) {
    const { record, segments, overrides } = state;
    const { earlyDates, upcomingDates } = splitScheduledDates(state, today);
    const anchorDate = upcomingDates.find((date) => hasScheduledDate(record, date));
    if (!anchorDate) {
        throw new EditError('noUpcomingOccurrence');
    }
    const id = deriveRecordId('series', record.id, anchorDate);
    const successor = {
        record: { ...record, ...fields, id, anchorDate, previousSchedules: [] },
        segments: [
            { effectiveFrom: anchorDate, amount: getAmountOnDate(segments, anchorDate) },
            ...segments
                .filter(({ effectiveFrom }) => effectiveFrom > anchorDate)
                .map(({ effectiveFrom, amount }) => ({ effectiveFrom, amount })),
        ],
        overrides: overrides.map((override) => ({ ...override, id: null })),
        irregularPays: [],
    };
    // The original series keeps the occurrences that were paid early.
    const skipFields = { newDate: null, newAmount: null, skipped: true };
    return removeUnusedChildren(
        earlyDates.reduce((result, date) => setOverride(result, date, skipFields), successor),
    );
}

/**
 * Applies `edit.values` to `edit.storedState`. A record holds one type, goal and destination, so
 * changing one of them for the future ends the series and continues it in a successor.
 *
 * @param {{storedState: object, storedValues: object, values: object, changes: object}} edit
 * @param {'future'|'all'} applyTo
 * @param {import('./changeSet').EditContext} context
 * @returns {import('./seriesState').SeriesState[]} The series, followed by its successor if any.
 */
export function reviseSeries(edit, applyTo, context) {
    const { storedValues, values, changes } = edit;
    const { today } = context;
    const storedState = removeUnusedChildren(edit.storedState);
    const hasPast = listPastOccurrences(storedState, today).length > 0;
    // With no past to protect, a next date in the past is as deliberate as on a new series.
    const keepsPast =
        applyTo === 'future' && (hasPast || values.nextDate === storedValues.nextDate);

    const labeledState = setRecordFields(storedState, createLabelFields(values));
    const preservePastOccurrences = (nextState) =>
        keepsPast ? preservePast(storedState, nextState, today) : nextState;
    // The past is settled after each step, because the amount starts at the next occurrence.
    const scheduledState = preservePastOccurrences(
        applySchedule(labeledState, edit, keepsPast, today),
    );
    const amountState =
        values.frequency === 'irregular'
            ? applyIrregularPays(scheduledState, values, context)
            : applyAmounts(scheduledState, values, storedValues, {
                  keepsPast: keepsPast && hasPast,
                  today,
              });
    const state = removeUnusedChildren(preservePastOccurrences(amountState));

    const linkFields = createLinkFields(values);
    if (!changes.isLinkChanged || !keepsPast || !hasPast) {
        return [setRecordFields(state, linkFields)];
    }
    const predecessor = preservePast(storedState, truncateSeries(labeledState, today), today);
    const [lineage, successorLineage] = splitLineage(predecessor.record);
    return [
        setRecordFields(predecessor, { lineage }),
        createSuccessor(state, { ...linkFields, lineage: successorLineage }, today),
    ];
}
