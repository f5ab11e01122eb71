/**
 * Separates the past of a series, which a default edit leaves alone, from what is upcoming.
 * `lastPastDate` is today, except for a change that starts today.
 */
import isEqual from 'fast-deep-equal';

import { listLinkedAccountIds, listSeriesAccountIds } from '../forecast';
import { addDays, addMonths, MIN_DATE } from '../utils/calendar';
import { sortByField } from '../utils/collections';
import { pickLinks } from './schemas';
import { getOverrideKey, readOccurrences, setOverride } from './seriesState';

/** Precedes every final date, because a shift can move MIN_DATE back. */
export const BEFORE_FIRST_DATE = addMonths(MIN_DATE, -1);

export function isEarly({ statusReader }, occurrence) {
    return listSeriesAccountIds(occurrence.links).some(
        (accountId) => statusReader.readStatus(accountId, occurrence).timing === 'early',
    );
}

/** An occurrence is past once it has been due, even if postponed, and when it was paid early. */
export function isPast(state, occurrence, lastPastDate) {
    const { date, baseDate, isSkipped } = occurrence;
    return (
        baseDate <= lastPastDate ||
        (!isSkipped && (date <= lastPastDate || isEarly(state, occurrence)))
    );
}

/** Lists the occurrences that an override or a stated balance's early or late keys name. */
export function listNamedOccurrences(state, reader = readOccurrences(state)) {
    const { record, overrides, statusReader } = state;
    const keys = listLinkedAccountIds(record)
        .flatMap((accountId) => statusReader.listMarkedKeys(accountId, record.id))
        .concat(overrides.map((override) => getOverrideKey(state, override)));
    return Array.from(new Set(keys), reader.findByKey).filter(Boolean);
}

/**
 * Lists the occurrences that an edit has to consider, by scheduled date: those through `toDate`,
 * the named ones, all irregular pay, and the first of the rest.
 */
export function listKnownOccurrences(state, toDate) {
    const reader = readOccurrences(state);
    const occurrencesByKey = new Map(
        [
            ...reader.listBetween(BEFORE_FIRST_DATE, toDate),
            ...listNamedOccurrences(state, reader),
            ...state.irregularPays.map(({ id }) => reader.findByKey(id)).filter(Boolean),
        ].map((occurrence) => [occurrence.key, occurrence]),
    );
    const nextOccurrence = reader.findAfter(toDate, ({ key }) => !occurrencesByKey.has(key));
    const occurrences = [...occurrencesByKey.values(), nextOccurrence].filter(Boolean);
    return sortByField(occurrences, 'scheduledDate');
}

/**
 * @returns {{past: object[], nextDate: string|undefined, boundaryDate: string}} `past` includes
 *     skipped occurrences. `nextDate` is the first scheduled date that is not past, and
 *     `boundaryDate` the one before it. A past one that is scheduled later was paid out of order.
 */
export function splitOccurrences(state, lastPastDate) {
    const occurrences = listKnownOccurrences(state, lastPastDate);
    const past = occurrences.filter((occurrence) => isPast(state, occurrence, lastPastDate));
    const scheduled = occurrences.filter(({ isIrregular }) => !isIrregular);
    const next = scheduled.find((occurrence) => !isPast(state, occurrence, lastPastDate));
    const boundary = next ? scheduled[scheduled.indexOf(next) - 1] : scheduled.pop();
    const boundaryDate = boundary?.scheduledDate ?? addDays(MIN_DATE, -1);
    return { past, nextDate: next?.scheduledDate, boundaryDate };
}

function indexPastPayments(state, lastPastDate) {
    const payments = splitOccurrences(state, lastPastDate).past.filter(
        ({ isSkipped }) => !isSkipped,
    );
    return new Map(payments.map((payment) => [payment.key, payment]));
}

function listChangedParts(payment, otherPayment) {
    if (payment.date !== otherPayment?.date) {
        return ['dates'];
    }
    return [
        payment.amount !== otherPayment.amount && 'amount',
        !isEqual(pickLinks(payment.links), pickLinks(otherPayment.links)) && 'links',
    ].filter(Boolean);
}

/**
 * Describes how the past payments of `state` differ from those of `storedState`.
 *
 * @returns {object} The `changedParts`, `changedCount`, `countDifference` and `firstChangedDate`
 *     of an ApplyToChoice.
 */
export function comparePasts(storedState, state, lastPastDate) {
    const [storedPayments, payments] = [storedState, state].map((each) =>
        indexPastPayments(each, lastPastDate),
    );
    const listChanges = (left, right) =>
        Array.from(left.values(), (payment) => ({
            date: payment.date,
            parts: listChangedParts(payment, right.get(payment.key)),
        })).filter(({ parts }) => parts.length > 0);
    const storedChanges = listChanges(storedPayments, payments);
    const newChanges = listChanges(payments, storedPayments);
    const changes = sortByField([...storedChanges, ...newChanges], 'date');
    return {
        changedParts: Array.from(new Set(changes.flatMap(({ parts }) => parts))),
        changedCount: Math.max(storedChanges.length, newChanges.length),
        countDifference: payments.size - storedPayments.size,
        firstChangedDate: changes[0]?.date ?? null,
    };
}

export function hasSamePast(storedState, state, lastPastDate) {
    return comparePasts(storedState, state, lastPastDate).changedCount === 0;
}

/**
 * A payment that was made out of order lies among the upcoming ones, where a new amount or shift
 * reaches it. This gives it an override with the date and amount that it had in `storedState`.
 */
export function keepOutOfOrderPayments(storedState, state, lastPastDate) {
    const { past, boundaryDate } = splitOccurrences(storedState, lastPastDate);
    const { findByKey } = readOccurrences(state);
    return past
        .filter(({ scheduledDate, isIrregular }) => !isIrregular && scheduledDate > boundaryDate)
        .reduce((result, { key, scheduledDate, date, amount }) => {
            const occurrence = findByKey(key);
            return setOverride(result, scheduledDate, {
                ...(occurrence.date !== date && { newDate: date }),
                ...(occurrence.amount !== amount && { newAmount: amount }),
            });
        }, state);
}
