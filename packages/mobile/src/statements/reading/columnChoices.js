import { findBest } from '../statistics';
import { detectAmountColumns, detectBalanceColumn, detectDirectionColumn } from './amountColumns';

/**
 * How a table is read. An index is null when there is no such column.
 *
 * @typedef {object} Choices
 * @property {number|null} dateIndex
 * @property {number[]} descriptionIndexes
 * @property {number|null} amountIndex Null when there are debit and credit columns.
 * @property {number|null} debitIndex
 * @property {number|null} creditIndex
 * @property {number|null} directionIndex
 * @property {number|null} balanceIndex
 * @property {'dmy'|'mdy'|'ymd'} dateOrder
 * @property {'.'|','} decimalSeparator
 */

/** The roles of the columns of a description, in its order. */
const DESCRIPTION_ROLES = ['payee', 'description', null, 'type'];

/** With fewer rows, a column that never changes can still be the payee. */
const MIN_CONSTANT_ROW_COUNT = 4;

/** Prefers a full column, then one that varies, then the booking date to the value date. */
function detectDateColumn(columns) {
    const dateColumns = columns.filter(({ kind }) => kind === 'date');
    const maxDistinctCount = Math.max(...dateColumns.map(({ distinctCount }) => distinctCount));
    const column = findBest(
        dateColumns,
        ({ role, fillShare, distinctCount }) =>
            8 * Number(fillShare > 0.8) +
            4 * Number(role !== 'identifier') +
            2 * Number(distinctCount > maxDistinctCount / 3) +
            Number(role !== 'valueDate'),
    );
    return column?.index ?? null;
}

function detectDescriptionColumns(columns, usedIndexes) {
    const textColumns = columns.filter(
        ({ index, kind, role }) =>
            !usedIndexes.includes(index) &&
            (kind === 'text' || (kind === 'code' && (role === 'payee' || role === 'description'))),
    );
    const labelledColumns = textColumns.filter(({ role }) => DESCRIPTION_ROLES.includes(role));
    const varyingColumns = labelledColumns.filter(
        ({ cells, fillShare, distinctCount }) =>
            distinctCount > 1 || fillShare < 1 || cells.length < MIN_CONSTANT_ROW_COUNT,
    );
    const chosenColumns =
        [varyingColumns, labelledColumns, textColumns].find(({ length }) => length) ?? [];
    // Among columns without a known header, the one with the most values is the likeliest payee.
    const compareColumns = (left, right) =>
        DESCRIPTION_ROLES.indexOf(left.role) - DESCRIPTION_ROLES.indexOf(right.role) ||
        (left.role === null ? right.distinctCount - left.distinctCount : 0);
    return [...chosenColumns].sort(compareColumns).map(({ index }) => index);
}

function chooseAmountColumns(columns, { amountIndex, debitIndex, creditIndex }) {
    if (Number.isInteger(amountIndex)) {
        return { amountIndex, debitIndex: null, creditIndex: null };
    }
    const detected = detectAmountColumns(columns);
    const isPair = amountIndex === null || [debitIndex, creditIndex].some(Number.isInteger);
    const choose = (index, detectedIndex, otherIndex) =>
        index === undefined && detectedIndex !== otherIndex ? detectedIndex : (index ?? null);
    return {
        amountIndex: isPair ? null : detected.amountIndex,
        debitIndex: choose(debitIndex, detected.debitIndex, creditIndex),
        creditIndex: choose(creditIndex, detected.creditIndex, debitIndex),
    };
}

/** Returns the indexes of Choices: those of `overrides`, and the rest detected around them. */
export function chooseColumns(columns, overrides) {
    const { dateIndex = detectDateColumn(columns) } = overrides;
    const amountChoices = chooseAmountColumns(columns, overrides);
    const {
        directionIndex = detectDirectionColumn(columns, amountChoices),
        balanceIndex = detectBalanceColumn(columns, amountChoices),
    } = overrides;
    const choices = {
        dateIndex,
        ...amountChoices,
        directionIndex: amountChoices.amountIndex === null ? null : directionIndex,
        balanceIndex,
    };
    const { descriptionIndexes = detectDescriptionColumns(columns, Object.values(choices)) } =
        overrides;
    return { ...choices, descriptionIndexes };
}
