/** Chooses the columns of the amount and the balance. A "layout" is one way to read the amount. */
import { findBest, getShare } from '../statistics';
import { getChainShare, isChainReversed, MIN_CHAIN_SHARE } from './runningBalance';
import { getDirectionSign } from './vocabulary';

const AMOUNT_ROLES = ['amount', 'debit', 'credit'];
const MIN_FILL_SHARE = 0.5;
const MIN_DIRECTION_SHARE = 0.9;

/** How much each kind of evidence counts for a layout. */
const WEIGHTS = { header: 4, runningBalance: 5, decimals: 2, negatives: 1, fill: 3 };

/** A whole number with a leading zero, or too long to be an amount. */
const IDENTIFIER_PATTERN = /^(?:0\d+|\d{10,})$/;

function canHoldAmounts({ kind, role, values }) {
    if (AMOUNT_ROLES.includes(role)) {
        return kind === 'number' || kind === 'empty';
    }
    const hasIdentifiers = values.some((value) => IDENTIFIER_PATTERN.test(value));
    return kind === 'number' && role === null && !hasIdentifiers;
}

/** A header such as "Original amount" names the amount when no other column can. */
function holdsSecondaryAmounts({ kind, role }) {
    return kind === 'number' && (role === 'foreign' || role === 'fee');
}

function toChainRows(amounts, balanceColumn) {
    return amounts.map((amount, row) => ({ amount, balance: balanceColumn.amounts[row] }));
}

/** Returns the column that accumulates the amounts of `layout`, or undefined. */
function findChainedColumn(layout, columns) {
    return columns.find(
        (column) =>
            column.kind === 'number' &&
            (column.role === null || column.role === 'balance') &&
            !layout.columns.includes(column) &&
            getChainShare(toChainRows(layout.amounts, column), [1, -1]) >= MIN_CHAIN_SHARE,
    );
}

function createPairLayout(debit, credit) {
    const amounts = debit.amounts.map(
        (amount, row) => Math.abs(credit.amounts[row]) - Math.abs(amount),
    );
    return { columns: [debit, credit], amounts };
}

/** Lists each column, and each debit and credit pair: two columns of which a row fills one. */
function listLayouts(amountColumns) {
    const isPair = (debit, credit) =>
        debit !== credit &&
        (debit.role === 'debit' || debit.role === null) &&
        (credit.role === 'credit' || credit.role === null) &&
        [debit, credit].every(({ role, amounts }) => role !== null || amounts.some(Boolean)) &&
        getShare(debit.amounts, (amount, row) => amount && credit.amounts[row]) < 0.1;
    const pairLayouts = amountColumns.flatMap((debit) =>
        amountColumns
            .filter((credit) => isPair(debit, credit))
            .map((credit) => createPairLayout(debit, credit)),
    );
    const isCompletedByPair = (column) =>
        pairLayouts.some(
            ({ columns, amounts }) =>
                columns.includes(column) &&
                getShare(amounts, Boolean) > getShare(column.amounts, Boolean),
        );
    const singleLayouts = amountColumns
        .filter((column) => !isCompletedByPair(column))
        .map((column) => ({
            columns: [column],
            amounts: column.amounts,
        }));
    return [...pairLayouts, ...singleLayouts].filter(
        ({ amounts }) => getShare(amounts, Boolean) >= MIN_FILL_SHARE,
    );
}

function scoreLayout(layout, columns) {
    const values = layout.columns.flatMap((column) => column.values);
    const roles = layout.columns.map(({ role }) => role);
    const hasNegatives = layout.columns.some(({ amounts }) => amounts.some((amount) => amount < 0));
    return (
        WEIGHTS.header * getShare(roles, (role) => AMOUNT_ROLES.includes(role)) +
        WEIGHTS.runningBalance * Number(findChainedColumn(layout, columns) !== undefined) +
        WEIGHTS.decimals * Number(values.some((value) => /[.,]\d/.test(value))) +
        WEIGHTS.negatives * Number(hasNegatives) +
        WEIGHTS.fill * getShare(layout.amounts, Boolean)
    );
}

/** Without headers, the debit column is told by its signs, the balance, or its greater use. */
function orderPair(layout, columns) {
    const [first, second] = layout.columns;
    if (first.role !== null || second.role !== null) {
        return [first, second];
    }
    const getNegativeShare = ({ amounts }) =>
        getShare(amounts.filter(Boolean), (amount) => amount < 0);
    const balanceColumn = findChainedColumn(layout, columns);
    const evidence = [
        Math.round(getNegativeShare(first) - getNegativeShare(second)),
        balanceColumn ? (isChainReversed(toChainRows(layout.amounts, balanceColumn)) ? -1 : 1) : 0,
        getShare(first.amounts, Boolean) - getShare(second.amounts, Boolean),
    ];
    return evidence.find(Boolean) < 0 ? [second, first] : [first, second];
}

/** Returns `{amountIndex, debitIndex, creditIndex}`, which are all null when nothing fits. */
export function detectAmountColumns(columns) {
    const likelyLayouts = listLayouts(columns.filter(canHoldAmounts));
    const layouts =
        likelyLayouts.length > 0
            ? likelyLayouts
            : listLayouts(columns.filter(holdsSecondaryAmounts));
    const layout = findBest(layouts, (candidate) => scoreLayout(candidate, columns));
    if (layout?.columns.length === 2) {
        const [debit, credit] = orderPair(layout, columns);
        return { amountIndex: null, debitIndex: debit.index, creditIndex: credit.index };
    }
    return { amountIndex: layout?.columns[0].index ?? null, debitIndex: null, creditIndex: null };
}

/** Returns the index of the column that gives unsigned amounts their direction, or null. */
export function detectDirectionColumn(columns, { amountIndex }) {
    const amounts = columns[amountIndex]?.amounts ?? [];
    if (amounts.some((amount) => amount < 0)) {
        return null;
    }
    const directionColumns = columns.filter(({ cells }) => {
        const amountCells = cells.filter((_, row) => amounts[row]);
        return getShare(amountCells, getDirectionSign) >= MIN_DIRECTION_SHARE;
    });
    const countSigns = ({ cells }) => new Set(cells.map(getDirectionSign)).size;
    return findBest(directionColumns, countSigns)?.index ?? null;
}

/** Returns the index of the running balance for the chosen amount columns, or null. */
export function detectBalanceColumn(columns, { amountIndex, debitIndex, creditIndex }) {
    const chosenColumns = [amountIndex, debitIndex, creditIndex]
        .map((index) => columns[index])
        .filter(Boolean);
    const [first, second] = chosenColumns;
    const layout = second
        ? createPairLayout(first, second)
        : { columns: chosenColumns, amounts: first?.amounts ?? [] };
    const labelledColumns = columns.filter(
        (column) =>
            column.role === 'balance' &&
            column.kind === 'number' &&
            !chosenColumns.includes(column),
    );
    const searchedColumns = labelledColumns.length > 0 ? labelledColumns : columns;
    return (findChainedColumn(layout, searchedColumns) ?? labelledColumns[0])?.index ?? null;
}
