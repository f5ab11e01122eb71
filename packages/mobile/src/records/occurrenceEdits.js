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
import { createPaymentReader } from '../forecast';
import { groupByField, sortByField } from '../utils/collections';
import { applyChangeSet } from './changeSet';
import { fixPaymentAmount } from './debtPayments';
import { EditError } from './EditError';
import { changePayments } from './irregularPayments';
import { findSeries } from './recordQueries';
import { createRevisionChangeSet } from './seriesMoves';
import { listNamedOccurrences } from './seriesPast';
import {
    createSeriesChangeSet,
    EMPTY_OVERRIDE,
    readOccurrences,
    readSeriesState,
    setOverride,
} from './seriesState';

function requireOccurrence(state, key) {
    const occurrence = readOccurrences(state).findByKey(key);
    if (!occurrence) {
        throw new EditError('occurrenceNotFound', { id: key });
    }
    return occurrence;
}

/**
 * Returns `state` with one occurrence changed. An override holds only what differs from the base,
 * except that any amount of a card or loan payment replaces the computed one.
 */
function changeOccurrence(state, { key, date, amount, isSkipped }) {
    const { isIrregular, scheduledDate, baseDate, baseAmount, links } = requireOccurrence(
        state,
        key,
    );
    if (isIrregular) {
        const changedPayments = [{ id: key, date, amount }];
        return changePayments(
            state,
            isSkipped ? { removedPaymentIds: [key] } : { changedPayments },
        );
    }
    const isBaseAmount = amount === baseAmount && !state.paymentReader.findDebt(links);
    return setOverride(state, scheduledDate, {
        ...(date !== undefined && { newDate: date === baseDate ? null : date }),
        ...(amount !== undefined && { newAmount: isBaseAmount ? null : amount }),
        ...(isSkipped !== undefined && { skipped: isSkipped }),
    });
}

/** Returns the SeriesOccurrence with `key`, or null when it or its series no longer exists. */
export function findOccurrence(records, { seriesId, key }) {
    const state = findSeries(records, seriesId) && readSeriesState(records, seriesId);
    return (state && readOccurrences(state).findByKey(key)) ?? null;
}

/**
 * Returns `occurrence` with its computed amount. A statement payment's `baseAmount` is what it would
 * be without its override, and that is also its `amount` while it is skipped.
 */
function toShownOccurrence(records, state, occurrence) {
    const { links, scheduledDate, isSkipped } = occurrence;
    const amount = state.paymentReader.getAmount(occurrence);
    if (links.paymentRule !== 'statement') {
        return { ...occurrence, amount };
    }
    const resetState = setOverride(state, scheduledDate, { newAmount: null, skipped: false });
    const resetRecords = applyChangeSet(records, createSeriesChangeSet(state, resetState));
    const baseAmount = createPaymentReader(resetRecords).getAmount({ ...occurrence, amount });
    return { ...occurrence, amount: isSkipped ? baseAmount : amount, baseAmount };
}

/** findOccurrence, with the amounts that the app shows for a card or loan payment. */
export function findShownOccurrence(records, input) {
    const occurrence = findOccurrence(records, input);
    return (
        occurrence &&
        toShownOccurrence(records, readSeriesState(records, input.seriesId), occurrence)
    );
}

/** Lists the changed and skipped SeriesOccurrences of a series, by scheduled date. */
export function listOverriddenOccurrences(records, seriesId) {
    const state = readSeriesState(records, seriesId);
    return sortByField(listNamedOccurrences(state), 'scheduledDate')
        .filter(({ isOverridden }) => isOverridden)
        .map((occurrence) => toShownOccurrence(records, state, occurrence));
}

/** Returns a change set for each series of `changes`, which are OccurrenceInputs. */
export function createOccurrenceChangeSets(records, changes) {
    return Array.from(groupByField(changes, 'seriesId'), ([seriesId, seriesChanges]) => {
        const storedState = readSeriesState(records, seriesId);
        return createSeriesChangeSet(
            storedState,
            seriesChanges.reduce(changeOccurrence, storedState),
        );
    });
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

/** Stores the `amount` of a card's real statement as that of the payment `key`. Zero skips it. */
export function saveStatementAmount(records, input, { today }) {
    return reviseOccurrence(records, input, today, (state) =>
        fixPaymentAmount(state, requireOccurrence(state, input.key), input.amount),
    );
}

/** Removes the override of one scheduled occurrence. */
export function resetOccurrence(records, input, { today }) {
    return reviseOccurrence(records, input, today, (state) =>
        setOverride(state, requireOccurrence(state, input.key).scheduledDate, EMPTY_OVERRIDE),
    );
}
