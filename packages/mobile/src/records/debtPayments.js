/** The amounts of card and loan payments, which the forecast computes unless an override fixes them. */
import { sumAmounts } from '../forecast';
import { readOccurrences, setOverride } from './seriesState';

/** Stores `amount` as that of a payment. An override cannot hold zero, so zero skips it. */
export function fixPaymentAmount(state, { scheduledDate }, amount) {
    return setOverride(state, scheduledDate, { newAmount: amount || null, skipped: amount === 0 });
}

/** Fixes the computed amount of each of `occurrences` that is a payment. */
export function fixComputedAmounts(state, occurrences) {
    const { findDebt, getAmount } = state.paymentReader;
    return occurrences
        .filter(({ links, isSkipped }) => findDebt(links) && !isSkipped)
        .reduce(
            (result, occurrence) => fixPaymentAmount(result, occurrence, getAmount(occurrence)),
            state,
        );
}

/**
 * Returns a SeriesOccurrence with the amount that it moves. A loan's payment of zero counts as
 * skipped, because the loan is paid off. A card's does not, because the card can be used again.
 */
function settleOccurrence({ paymentReader }, occurrence) {
    const debt = paymentReader.findDebt(occurrence.links);
    if (!debt) {
        return occurrence;
    }
    const amount = paymentReader.getAmount(occurrence);
    const isSkipped = occurrence.isSkipped || (amount === 0 && debt.type === 'loan');
    return { ...occurrence, amount, isSkipped };
}

/** Returns the result of readOccurrences, with settleOccurrence applied to every occurrence. */
export function readSettledOccurrences(state) {
    const { record, paymentReader } = state;
    const reader = readOccurrences(state);
    if (![record, ...record.previousLinks].some(paymentReader.findDebt)) {
        return reader;
    }
    const settle = (occurrence) => occurrence && settleOccurrence(state, occurrence);
    const listBetween = (fromDate, toDate) => reader.listBetween(fromDate, toDate).map(settle);
    return {
        listBetween,
        findAfter: (date, predicate) =>
            settle(reader.findAfter(date, (occurrence) => predicate(settle(occurrence)))),
        findByKey: (key) => settle(reader.findByKey(key)),
        sumBetween(fromDate, toDate) {
            const payments = listBetween(fromDate, toDate).filter(({ isSkipped }) => !isSkipped);
            return {
                count: payments.length,
                total: sumAmounts(payments.map(({ amount }) => amount)),
            };
        },
    };
}
