import { isKnownCurrency } from '../../utils/currencies';
import { getMode, getShare } from '../statistics';
import { LETTERS } from '../text';
import { detectDecimalSeparator, toMinorUnits } from './amountCells';
import { findHeaderRole } from './vocabulary';

/**
 * What a sample of one column holds.
 *
 * @typedef {object} Column
 * @property {number} index
 * @property {string|null} header
 * @property {string|null} role What the header suggests.
 * @property {'empty'|'date'|'number'|'currency'|'text'|'code'} kind
 * @property {string[]} cells For each sampled row.
 * @property {string[]} values The cells that are not blank.
 * @property {number} distinctCount
 * @property {number} fillShare
 * @property {(number|null)[]} amounts For each sampled row, in minor units.
 */

const SAMPLE_RUN_COUNT = 4;
const SAMPLE_RUN_LENGTH = 40;
const MAX_COLUMN_COUNT = 100;
const MIN_KIND_SHARE = 0.6;

const BLANK_PATTERN = /^(?:[-–—]*|n\/?a|null)$/i;
const WORD_PATTERN = new RegExp(`[${LETTERS}]`);
/** One token with several digits, a time of day, or a masked card number. */
const CODE_PATTERN = /^(?:\S*\d\S*\d\S*\d\S*|\d{1,2}:\d{2}.*|[*xX\d -]+)$/;

export function isBlank(cell) {
    return cell === undefined || BLANK_PATTERN.test(cell);
}

/** Returns runs of adjacent rows from all over `rows`, since a running balance links neighbours. */
function sampleRows(rows) {
    if (rows.length <= SAMPLE_RUN_COUNT * SAMPLE_RUN_LENGTH) {
        return rows;
    }
    const step = (rows.length - SAMPLE_RUN_LENGTH) / (SAMPLE_RUN_COUNT - 1);
    return Array.from({ length: SAMPLE_RUN_COUNT }, (_, run) => Math.floor(run * step)).flatMap(
        (start) => rows.slice(start, start + SAMPLE_RUN_LENGTH),
    );
}

function detectKind(values, { isDate, splitAmount }) {
    const isMostly = (predicate) => getShare(values, predicate) >= MIN_KIND_SHARE;
    if (values.length === 0) {
        return 'empty';
    }
    if (isMostly(isDate)) {
        return 'date';
    }
    if (isMostly(splitAmount)) {
        return 'number';
    }
    if (values.every(isKnownCurrency)) {
        return 'currency';
    }
    const isCode = (value) => CODE_PATTERN.test(value) || !WORD_PATTERN.test(value);
    return getShare(values, isCode) > 0.9 ? 'code' : 'text';
}

function readAmounts(cells, { splitAmount }, options) {
    const amounts = cells.map(splitAmount);
    const decimalSeparator = detectDecimalSeparator(amounts.filter(Boolean), options);
    const format = { decimalSeparator, currency: options.currency };
    return amounts.map((amount) => toMinorUnits(amount, format));
}

/** Returns the `rows` with a date in the column that has the most, which leaves out dated titles. */
function selectDatedRows(rows, { isDate }) {
    const dateIndexes = rows.flatMap((row) =>
        row.map((cell, index) => (isDate(cell) ? index : -1)),
    );
    const dateIndex = getMode(dateIndexes.filter((index) => index !== -1));
    return dateIndex === undefined ? rows : rows.filter((row) => isDate(row[dateIndex] ?? ''));
}

/** Returns the Column of each index, from a sample of `bodyRows`. */
export function profileColumns({ headers, bodyRows }, cellReaders, options) {
    const rows = selectDatedRows(sampleRows(bodyRows), cellReaders);
    const columnCount = Math.max(headers.length, ...rows.map((row) => row.length));
    return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => {
        const cells = rows.map((row) => row[index] ?? '');
        const values = cells.filter((cell) => !isBlank(cell));
        const kind = detectKind(values, cellReaders);
        return {
            index,
            header: headers[index] || null,
            role: findHeaderRole(headers[index] ?? ''),
            kind,
            cells,
            values,
            distinctCount: new Set(values).size,
            fillShare: values.length / (rows.length || 1),
            amounts:
                kind === 'number'
                    ? readAmounts(cells, cellReaders, options)
                    : cells.map(() => null),
        };
    });
}
