/**
 * Edits of one occurrence. `key` is an occurrence key, so each edit works for a scheduled
 * occurrence (through its override) and for irregular pay (through the record itself).
 *
 * @typedef {object} OccurrenceInput
 * @property {string} seriesId
 * @property {string} key
 * @property {string} [date] Defaults to the current final date.
 * @property {number} [amount] Defaults to the current final amount.
 * @property {boolean} [isSkipped] Defaults to false. Skipped irregular pay is deleted.
 * @property {string[]} [includedAccountIds] The answer for the preview's `sameDayBalances`.
 */
import { mergeChangeSets } from './changeSet';
import {
    findLatestCheckpoint,
    isCoveredByCheckpoint,
    previewCheckpointOverlaps,
    writeIncludedAnswers,
} from './checkpoints';
import { EditError } from './EditError';
import { findSeries, listSeriesAccountIds } from './recordQueries';
import {
    EMPTY_OVERRIDE,
    listAllOccurrences,
    listSchedules,
    readSeriesState,
    setOverride,
    writeSeriesState,
} from './seriesState';

function findStateOccurrence(state, key) {
    const keyPrefix = `${state.record.id}:`;
    const scheduledDate = key.startsWith(keyPrefix) ? key.slice(keyPrefix.length) : undefined;
    return listAllOccurrences(state, scheduledDate).find((occurrence) => occurrence.key === key);
}

function requireOccurrence(state, key) {
    const occurrence = findStateOccurrence(state, key);
    if (!occurrence) {
        throw new EditError('occurrenceNotFound', { id: key });
    }
    return occurrence;
}

/** Extends the last irregular schedule of `record` to `date`, so that pay on that date counts. */
function extendIrregularSchedule(record, date) {
    const schedule = listSchedules(record)
        .filter(({ frequency }) => frequency === 'irregular')
        .pop();
    if (schedule.endDate === null || schedule.endDate >= date) {
        return record;
    }
    if (schedule === record) {
        return { ...record, endDate: date };
    }
    const previousSchedules = record.previousSchedules.map((entry) =>
        entry === schedule ? { ...entry, endDate: date } : entry,
    );
    return { ...record, previousSchedules };
}

/** Returns `state` with one occurrence changed. An override holds only what differs from usual. */
export function changeOccurrence(state, input) {
    const occurrence = requireOccurrence(state, input.key);
    const { key, date = occurrence.date, amount = occurrence.amount, isSkipped = false } = input;
    if (!occurrence.isIrregular) {
        return setOverride(state, occurrence.scheduledDate, {
            newDate: date === occurrence.baseDate ? null : date,
            newAmount: amount === occurrence.baseAmount ? null : amount,
            skipped: isSkipped,
        });
    }
    if (isSkipped) {
        return { ...state, irregularPays: state.irregularPays.filter(({ id }) => id !== key) };
    }
    return {
        ...state,
        record: extendIrregularSchedule(state.record, date),
        irregularPays: state.irregularPays.map((pay) =>
            pay.id === key ? { ...pay, date, amount } : pay,
        ),
    };
}

/** Returns the SeriesOccurrence with `key`, or null when it or its series no longer exists. */
export function findOccurrence(records, { seriesId, key }) {
    if (!findSeries(records, seriesId)) {
        return null;
    }
    return findStateOccurrence(readSeriesState(records, seriesId), key) ?? null;
}

/** Lists the changed and skipped SeriesOccurrences of a series, by scheduled date. */
export function listOverriddenOccurrences(records, seriesId) {
    const occurrences = listAllOccurrences(readSeriesState(records, seriesId));
    return occurrences.filter(({ isOverridden }) => isOverridden);
}

/**
 * @param {object} records
 * @param {OccurrenceInput} input
 * @returns {{sameDayBalances: object[], laterBalances: object[]}} As in `previewSeriesSave`.
 */
export function previewOccurrenceSave(records, input) {
    const storedState = readSeriesState(records, input.seriesId);
    return previewCheckpointOverlaps(records, storedState, changeOccurrence(storedState, input));
}

/**
 * Changes the date or amount of one occurrence, or skips it.
 *
 * @param {object} records
 * @param {OccurrenceInput} input
 * @throws {EditError} seriesNotFound, occurrenceNotFound
 */
export function saveOccurrence(records, input) {
    const storedState = readSeriesState(records, input.seriesId);
    const state = changeOccurrence(storedState, input);
    const changeSet = writeSeriesState(storedState, state);
    if (!input.includedAccountIds) {
        return changeSet;
    }
    const answers = writeIncludedAnswers(records, storedState, state, input.includedAccountIds);
    return mergeChangeSets(changeSet, answers);
}

/** Skips one scheduled occurrence, or deletes one irregular pay. */
export function skipOccurrence(records, { seriesId, key }) {
    return saveOccurrence(records, { seriesId, key, isSkipped: true });
}

/**
 * Finds a latest stated balance that the reset of an occurrence would contradict: one that includes
 * it although its usual date is later, or one that excludes it although its usual date is earlier.
 *
 * @returns {{balanceDate: string, isIncluded: boolean}|null}
 */
export function previewOccurrenceReset(records, { seriesId, key }) {
    const state = readSeriesState(records, seriesId);
    const { date, baseDate, isSkipped } = requireOccurrence(state, key);
    const checkpoint = listSeriesAccountIds(state.record)
        .map((accountId) => findLatestCheckpoint(records, accountId))
        .find(
            (candidate) =>
                isCoveredByCheckpoint(candidate, { key, date }) !==
                isCoveredByCheckpoint(candidate, { key, date: baseDate }),
        );
    return checkpoint && !isSkipped
        ? {
              balanceDate: checkpoint.date,
              isIncluded: isCoveredByCheckpoint(checkpoint, { key, date }),
          }
        : null;
}

/** Removes the override of one scheduled occurrence. */
export function resetOccurrence(records, { seriesId, key }) {
    const state = readSeriesState(records, seriesId);
    const { scheduledDate } = requireOccurrence(state, key);
    return writeSeriesState(state, setOverride(state, scheduledDate, EMPTY_OVERRIDE));
}
