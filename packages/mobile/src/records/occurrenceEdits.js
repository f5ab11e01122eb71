/**
 * Edits of one occurrence. `key` is an occurrence key, so each edit works for a scheduled
 * occurrence (through its override) and for irregular pay (through the record itself).
 *
 * @typedef {object} OccurrenceInput An omitted field keeps its value.
 * @property {string} seriesId
 * @property {string} key
 * @property {string} [date]
 * @property {number} [amount]
 * @property {boolean} [isSkipped] Skipped irregular pay is deleted.
 * @property {string[]} [includedAccountIds] See createRevisionChangeSet.
 */
import { sortByField } from '../utils/collections';
import { EditError } from './EditError';
import { changePayments } from './irregularPayments';
import { findSeries } from './recordQueries';
import { createRevisionChangeSet } from './seriesMoves';
import { listNamedOccurrences } from './seriesPast';
import { EMPTY_OVERRIDE, readOccurrences, readSeriesState, setOverride } from './seriesState';

function requireOccurrence(state, key) {
    const occurrence = readOccurrences(state).findByKey(key);
    if (!occurrence) {
        throw new EditError('occurrenceNotFound', { id: key });
    }
    return occurrence;
}

/** Returns `state` with one occurrence changed. An override holds only what differs from the base. */
export function changeOccurrence(state, { key, date, amount, isSkipped }) {
    const { isIrregular, scheduledDate, baseDate, baseAmount } = requireOccurrence(state, key);
    if (isIrregular) {
        const changedPayments = [{ id: key, date, amount }];
        return changePayments(
            state,
            isSkipped ? { removedPaymentIds: [key] } : { changedPayments },
        );
    }
    return setOverride(state, scheduledDate, {
        ...(date !== undefined && { newDate: date === baseDate ? null : date }),
        ...(amount !== undefined && { newAmount: amount === baseAmount ? null : amount }),
        ...(isSkipped !== undefined && { skipped: isSkipped }),
    });
}

/** Returns the SeriesOccurrence with `key`, or null when it or its series no longer exists. */
export function findOccurrence(records, { seriesId, key }) {
    const state = findSeries(records, seriesId) && readSeriesState(records, seriesId);
    return (state && readOccurrences(state).findByKey(key)) ?? null;
}

/** Lists the changed and skipped SeriesOccurrences of a series, by scheduled date. */
export function listOverriddenOccurrences(records, seriesId) {
    const occurrences = listNamedOccurrences(readSeriesState(records, seriesId));
    return sortByField(occurrences, 'scheduledDate').filter(({ isOverridden }) => isOverridden);
}

function reviseOccurrence(records, input, today, changeState) {
    const storedState = readSeriesState(records, input.seriesId);
    const datedKey = input.date && input.key;
    const revision = { storedState, state: changeState(storedState), datedKey };
    return createRevisionChangeSet(records, revision, input.includedAccountIds, today);
}

/**
 * Changes the date or amount of one occurrence, or skips it.
 *
 * @param {object} records
 * @param {OccurrenceInput} input
 * @param {import('./changeSet').EditContext} context
 * @throws {EditError} seriesNotFound, occurrenceNotFound
 */
export function saveOccurrence(records, input, { today }) {
    return reviseOccurrence(records, input, today, (state) => changeOccurrence(state, input));
}

/** Skips one scheduled occurrence, or deletes one irregular pay. */
export function skipOccurrence(records, { seriesId, key }, context) {
    return saveOccurrence(records, { seriesId, key, isSkipped: true }, context);
}

/** Removes the override of one scheduled occurrence. */
export function resetOccurrence(records, input, { today }) {
    return reviseOccurrence(records, input, today, (state) =>
        setOverride(state, requireOccurrence(state, input.key).scheduledDate, EMPTY_OVERRIDE),
    );
}
