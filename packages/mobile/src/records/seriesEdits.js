/**
 * @typedef {import('./seriesValues').SeriesValues & {
 *     applyTo?: 'future'|'today'|'all', includedAccountIds?: string[],
 * }} SeriesInput `includedAccountIds` are the accounts of the preview's `sameDayBalances` whose
 *     balance already includes the item. An omitted field keeps its stored value. 'today' is
 *     'future' with today counted as upcoming.
 */
import { MAX_SERIES_COUNT } from '../constants/limits';
import { addDays } from '../utils/calendar';
import { createUpserts, mergeChangeSets } from './changeSet';
import { previewCheckpointOverlaps, writeIncludedAnswers } from './checkpoints';
import { EditError } from './EditError';
import { findSeries, isOpenIrregular, getSeriesType, listSeries } from './recordQueries';
import { hasSamePast, hasScheduledDate, listPastOccurrences, stopSeries } from './seriesHistory';
import { listRelatedSeries } from './seriesLineage';
import { compareSeriesValues, createSeriesState, reviseSeries } from './seriesRevision';
import { listAllOccurrences, readSeriesState, writeSeriesState } from './seriesState';
import {
    checkSeriesLinks,
    createSchedule,
    DEFAULT_SERIES_VALUES,
    getSeriesValues,
} from './seriesValues';

function mergeValues(baseValues, input) {
    const definedEntries = Object.entries(input).filter(([, value]) => value !== undefined);
    return { ...baseValues, ...Object.fromEntries(definedEntries) };
}

/** Pairs `input` with the stored series. `storedState` is null for a new one. */
function readEdit(records, input, context) {
    if (!input.isExisting && !findSeries(records, input.id)) {
        const values = mergeValues(DEFAULT_SERIES_VALUES, input);
        checkSeriesLinks(records, values);
        return { storedState: null, values };
    }
    const storedValues = getSeriesValues(records, input.id, context);
    const values = mergeValues(storedValues, input);
    if ((values.type === 'income') !== (storedValues.type === 'income')) {
        throw new EditError('seriesKindChanged');
    }
    const changes = compareSeriesValues(values, storedValues);
    // Unchanged links are not checked: a transfer stays editable after one account is deleted.
    if (changes.isLinkChanged) {
        checkSeriesLinks(records, values);
    }
    return { storedState: readSeriesState(records, input.id), storedValues, values, changes };
}

function computeStates(records, edit, applyTo, context) {
    if (applyTo === 'today') {
        return computeStates(records, edit, 'future', {
            ...context,
            today: addDays(context.today, -1),
        });
    }
    const [state, successor] = edit.storedState
        ? reviseSeries(edit, applyTo, context)
        : [createSeriesState(edit.values, context)];
    const addsSeries = !edit.storedState || successor !== undefined;
    if (addsSeries && listSeries(records).length >= MAX_SERIES_COUNT) {
        throw new EditError('tooManySeries', { limit: MAX_SERIES_COUNT });
    }
    if (successor && findSeries(records, successor.record.id)) {
        return [state, { ...successor, record: { ...successor.record, id: context.createId() } }];
    }
    return [state, successor];
}

/** New irregular pay gets one fixed id, so that the results for both options can compare equal. */
function draftRevision(edit, applyTo, today) {
    return reviseSeries(edit, applyTo, { today, createId: () => 'draft' })[0];
}

/** Returns the series revised from the next occurrence on, or null when there is none. */
function draftFutureRevision(edit, today) {
    try {
        return draftRevision(edit, 'future', today);
    } catch (error) {
        if (error.code !== 'noUpcomingOccurrence') {
            throw error;
        }
        return null;
    }
}

/** Returns the first date of a new schedule in `state`, if that is later than the entered one. */
function findDeferredDate({ storedState, values, changes }, { record }, today) {
    const isDeferred =
        storedState &&
        changes.isRecurrenceChanged &&
        values.nextDate <= today &&
        record.anchorDate > today;
    return isDeferred ? record.anchorDate : null;
}

/** Checks whether the new schedule has a date `today` that the past of the series leaves free. */
function canStartToday({ storedState, values, changes }, today) {
    return (
        changes.isRecurrenceChanged &&
        values.frequency !== 'irregular' &&
        hasScheduledDate(createSchedule(values), today) &&
        listPastOccurrences(storedState, today).every(({ date }) => date < today)
    );
}

function listApplyToOptions(edit, { today }) {
    const { storedState, changes } = edit;
    if (!storedState) {
        return [];
    }
    const futureState = draftFutureRevision(edit, today);
    if (!futureState) {
        return ['all'];
    }
    const isHistoryAffected =
        (changes.isAmountChanged || changes.isRecurrenceChanged || changes.isLinkChanged) &&
        listPastOccurrences(storedState, today).length > 0;
    const hasChoice =
        isHistoryAffected || !hasSamePast(futureState, draftRevision(edit, 'all', today), today);
    if (!hasChoice) {
        return [];
    }
    return canStartToday(edit, today) ? ['future', 'today', 'all'] : ['future', 'all'];
}

function listDroppedOverrides(storedState, states) {
    const keptDates = new Set(
        states.flatMap((state) => state?.overrides.map(({ originalDate }) => originalDate) ?? []),
    );
    return listAllOccurrences(storedState).filter(
        ({ isOverridden, scheduledDate }) => isOverridden && !keptDates.has(scheduledDate),
    );
}

/**
 * Tells the editor what to ask before `saveSeries`. Call it again with the chosen `applyTo`, on
 * which the other results depend. It throws the same errors as `saveSeries`.
 *
 * @param {object} records
 * @param {SeriesInput} input
 * @param {import('./changeSet').EditContext} context
 * @returns {{
 *     applyToOptions: ('future'|'today'|'all')[], deferredDate: string|null,
 *     droppedOverrides: object[], sameDayBalances: object[], laterBalances: object[],
 * }} `applyToOptions` is empty when there is nothing to ask, and `['all']` when no occurrence is
 *     left to apply the change to. `droppedOverrides` are SeriesOccurrences. The balances are those
 *     of `previewCheckpointOverlaps`. `deferredDate` is where a new schedule starts instead of a
 *     `nextDate` that is today or earlier.
 */
export function previewSeriesSave(records, input, context) {
    const edit = readEdit(records, input, context);
    const applyToOptions = listApplyToOptions(edit, context);
    const applyTo = input.applyTo ?? applyToOptions[0] ?? 'future';
    const [state, successor] = computeStates(records, edit, applyTo, context);
    return {
        applyToOptions,
        deferredDate: findDeferredDate(edit, successor ?? state, context.today),
        droppedOverrides: edit.storedState
            ? listDroppedOverrides(edit.storedState, [state, successor])
            : [],
        ...previewCheckpointOverlaps(records, edit.storedState, state),
    };
}

/**
 * Creates or updates an income source, bill, allocation or transfer with its amounts. With the
 * default `applyTo`, 'future', no past occurrence changes, apart from edited `irregularPays`.
 *
 * @param {object} records
 * @param {SeriesInput} input
 * @param {import('./changeSet').EditContext} context
 * @throws {EditError}
 */
export function saveSeries(records, input, context) {
    const edit = readEdit(records, input, context);
    const [state, successor] = computeStates(records, edit, input.applyTo ?? 'future', context);
    const changeSet = mergeChangeSets(
        writeSeriesState(edit.storedState, state),
        writeIncludedAnswers(records, edit.storedState, state, input.includedAccountIds),
    );
    if (!successor) {
        return changeSet;
    }
    // Scenarios change only the future, which now belongs to the successor.
    const scenarioChanges = records.scenarioChanges
        .filter(({ seriesId }) => seriesId === state.record.id)
        .map((change) => ({ ...change, seriesId: successor.record.id }));
    return mergeChangeSets(
        changeSet,
        writeSeriesState(null, successor),
        createUpserts('scenarioChanges', scenarioChanges),
    );
}

/**
 * Tells which removals to offer: "Stop from now on" needs both a past and an upcoming occurrence.
 *
 * @returns {{hasPast: boolean, hasUpcoming: boolean}}
 */
export function getSeriesStatus(records, seriesId, { today }) {
    const state = readSeriesState(records, seriesId);
    return {
        hasPast: listPastOccurrences(state, today).length > 0,
        hasUpcoming:
            isOpenIrregular(state.record, today) ||
            listAllOccurrences(state, today).some(
                ({ date, isSkipped }) => date > today && !isSkipped,
            ),
    };
}

/** "Stop from now on": keeps the past of the series `id` and removes every later occurrence. */
export function endSeries(records, { id }, { today }) {
    const state = readSeriesState(records, id);
    return writeSeriesState(state, stopSeries(state, today));
}

/** Deletes the series `id` with its history: segments, overrides and irregular pay. */
export function deleteSeries(records, { id }) {
    const state = readSeriesState(records, id);
    const table = getSeriesType(state.record) === 'income' ? 'incomeSources' : 'expenses';
    // This stores an end date that so far only follows from the series being deleted.
    const relatedSeries = createUpserts(table, listRelatedSeries(records[table], state.record));
    return mergeChangeSets(writeSeriesState(state, null), relatedSeries);
}
