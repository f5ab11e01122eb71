/**
 * The rows of a balance update's list.
 *
 * @typedef {import('../../records/reconciliationItems').BalanceItem & {
 *     status: RowStatus, newDate?: string, newAmount?: number,
 * }} BalanceRow `isCleared` includes the user's answer.
 *
 * @typedef {'cleared'|'clearedEarly'|'clearedLate'|'upcoming'|'pending'|'late'|'awaited'|'dated'
 *     |'skipped'} RowStatus 'pending' is unticked on the update's own day, and 'dated' is late
 *     income with a new date.
 */
import { sortByField } from '../../utils/collections';

const PLANNED_STATUSES = ['cleared', 'upcoming'];
const VISIBLE_EARLIER_COUNT = 4;
const VISIBLE_LATER_COUNT = 2;
/** Fewer rows take little more room than the button that would show them. */
const MIN_HIDDEN_COUNT = 3;

function getStatus({ key, type, date: dueDate, isCleared, wasLate, newDate }, { date, lateKeys }) {
    if (isCleared) {
        if (dueDate > date) {
            return 'clearedEarly';
        }
        return wasLate ? 'clearedLate' : 'cleared';
    }
    if (lateKeys.includes(key) && (newDate ?? dueDate) <= date) {
        return type === 'income' ? 'awaited' : 'late';
    }
    if (newDate) {
        return 'dated';
    }
    return dueDate > date ? 'upcoming' : 'pending';
}

/**
 * Applies `changes`, the result of toItemChanges, to the `items` of the update on `update.date`.
 * `update.lateKeys` comes from its preview. Everyday spending is left out, unless an earlier
 * update left it late: only a tick ends that.
 *
 * @returns {BalanceRow[]}
 */
export function buildRows(items, changes, update) {
    const { isClearedByKey, dateByKey, skippedKeys, amountByKey } = changes;
    const listedItems = items.filter((item) => !item.isEverydaySpending || item.wasLate);
    return listedItems.map((item) => {
        const { key } = item;
        const isSkipped = skippedKeys.includes(key);
        const newDate = dateByKey[key];
        const isCleared = !isSkipped && !newDate && (isClearedByKey[key] ?? item.isCleared);
        const row = { ...item, isCleared, newDate, newAmount: amountByKey[key] };
        return { ...row, status: isSkipped ? 'skipped' : getStatus(row, update) };
    });
}

/**
 * Splits `rows` for the collapsed list. It shows the rows of `date` and the nearest on each side,
 * whatever differs from the plan, and the rows of `pinnedKeys`.
 */
export function collapseRows(rows, date, pinnedKeys) {
    const nearestRows = [
        ...rows.filter((row) => row.date < date).slice(-VISIBLE_EARLIER_COUNT),
        ...rows.filter((row) => row.date > date).slice(0, VISIBLE_LATER_COUNT),
    ];
    const isHidden = (row) =>
        PLANNED_STATUSES.includes(row.status) &&
        row.date !== date &&
        !pinnedKeys.has(row.key) &&
        !nearestRows.includes(row);
    const hiddenRows = rows.filter(isHidden);
    return hiddenRows.length < MIN_HIDDEN_COUNT
        ? { visibleRows: rows, hiddenRows: [] }
        : { visibleRows: rows.filter((row) => !isHidden(row)), hiddenRows };
}

/**
 * Lists what the user could still mark with `timing`, 'late' or 'early', nearest to `date` first.
 * `otherItems` is the result of listOtherReconciliationItems.
 */
export function listCandidates(rows, otherItems, { date, timing }) {
    const rowKeys = new Set(rows.map(({ key }) => key));
    const items = sortByField(
        [...rows, ...otherItems.filter(({ key }) => !rowKeys.has(key))].filter(
            (item) => !item.isEverydaySpending,
        ),
        'date',
    );
    return timing === 'late'
        ? items.filter((item) => item.date <= date && item.isCleared).reverse()
        : items.filter((item) => item.date > date && !item.isCleared);
}
