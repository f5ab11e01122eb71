/**
 * The unsaved edits of a series' amount changes and payments, as the intents of a SeriesUpdate. A
 * listed item is a stored one, or an added one with its `addedIndex`. In a `replace` function,
 * `item` is the one that the user opened, which can be new, and null `values` remove it.
 */
import { sortByField } from '../../../utils/collections';
import { pickChangedValues } from '../pickChangedValues';

export const NO_AMOUNT_EDITS = { addedAmountChanges: [], removedAmountChanges: [] };
export const NO_PAYMENT_EDITS = { addedPayments: [], changedPayments: [], removedPaymentIds: [] };

function listItems(storedItems, addedItems) {
    const indexedItems = addedItems.map((item, addedIndex) => ({ ...item, addedIndex }));
    return sortByField([...storedItems, ...indexedItems], 'date');
}

function replaceAddedItem(addedItems, item, values) {
    const otherItems = addedItems.filter((_item, index) => index !== item.addedIndex);
    return values ? [...otherItems, values] : otherItems;
}

/** Lists `{date, amount, yearlyIncreasePct}` by date. A yearly increase has a null `amount`. */
export function listAmountChanges(storedChanges, { addedAmountChanges, removedAmountChanges }) {
    const keptChanges = storedChanges
        .filter(({ effectiveFrom }) => !removedAmountChanges.includes(effectiveFrom))
        .map(({ isIncrease, ...change }) => (isIncrease ? { ...change, amount: null } : change));
    return listItems(keptChanges, addedAmountChanges);
}

export function replaceAmountChange({ addedAmountChanges, removedAmountChanges }, item, values) {
    return {
        addedAmountChanges: replaceAddedItem(addedAmountChanges, item, values),
        removedAmountChanges: removedAmountChanges.concat(item.effectiveFrom ?? []),
    };
}

/** Lists `{date, amount}` by date. */
export function listPayments(storedPayments, edits) {
    const keptPayments = storedPayments
        .filter(({ id }) => !edits.removedPaymentIds.includes(id))
        .map((payment) => ({
            ...payment,
            ...edits.changedPayments.find(({ id }) => id === payment.id),
        }));
    return listItems(keptPayments, edits.addedPayments);
}

export function replacePayment(edits, item, values) {
    const { addedPayments, changedPayments, removedPaymentIds } = edits;
    if (!item.id) {
        return { ...edits, addedPayments: replaceAddedItem(addedPayments, item, values) };
    }
    const otherChanges = changedPayments.filter(({ id }) => id !== item.id);
    if (!values) {
        return {
            addedPayments,
            changedPayments: otherChanges,
            removedPaymentIds: [...removedPaymentIds, item.id],
        };
    }
    const change = {
        id: item.id,
        ...changedPayments.find(({ id }) => id === item.id),
        ...pickChangedValues(item, values, ['date', 'amount']),
    };
    return { ...edits, changedPayments: [...otherChanges, change] };
}
