import { MAX_SERIES_COUNT } from '../../constants/limits';
import { detectDateOrder } from '../dates';
import { checkRowCount } from '../limits';
import { truncateName } from '../names';
import { getShare } from '../statistics';
import { buildRowSchedule, createDayExtractor } from './dayWords';
import { extractFrequency } from './frequencyWords';
import { arrangeCells, readHeader, splitCells, splitLines } from './listCells';
import { createRowAmountReader } from './rowAmount';

/** The part of a line that is read. A longer line is prose. */
const MAX_LINE_LENGTH = 500;

const TOTAL_PATTERN =
    /^(?:(?:sub-? ?|grand )?totals?|sum|summe|left ?over|remaining)(?: (?:bills|income|expenses|out(?:goings)?|costs?|amount))?$|\btotal$/i;
const HEADING_PATTERN =
    /^(?:(income|money in)|bills|expenses|outgoings|subscriptions|money out):?$/i;
const INCOME_PATTERN =
    /\b(?:salary|wages?|income|pay(?:check|cheque|day|roll)|pension|benefits?|dividends?)\b|^(?:my |net )?pay$|'s pay$/i;
const DEDUCTION_PATTERN = /\b(?:tax|protection|insurance|contributions?|loan|fees?)\b/i;

/** The words and marks that join a name to its amount or day. */
const CONNECTOR = '(?:on|the|due|is|are|for|from|of|at|every|each|next|starting|costs?|month)';
const EDGE_PATTERN = new RegExp(
    `^(?:${CONNECTOR}(?: |$)|[,:) -])+|(?: ${CONNECTOR}|[,:=( -])+$`,
    'g',
);

/** Returns `{name, amount, isIncome, day, frequencyFields}` or `{reason}`. */
function readRow({ cells, isTabular }, { extractDay, readRowAmount }) {
    const text = cells.join('\t');
    const frequency = extractFrequency(text);
    const day = extractDay(frequency?.rest ?? text);
    const remainingCells = (day?.rest ?? frequency?.rest ?? text).split('\t');
    const row = readRowAmount(remainingCells, { isTabular, hasDay: day !== null });
    const texts = (row.textParts ?? remainingCells)
        .map((part) => part.replace(EDGE_PATTERN, ''))
        .filter(Boolean);
    if (TOTAL_PATTERN.test(texts[0] ?? '')) {
        return { reason: 'total' };
    }
    if (row.reason || texts.length === 0) {
        return { reason: row.reason ?? 'noName' };
    }
    const hasIncomeWord = texts.some(
        (part) => INCOME_PATTERN.test(part) && !DEDUCTION_PATTERN.test(part),
    );
    return {
        name: truncateName(texts[0]),
        amount: row.amount,
        isIncome: row.hasPlusSign || hasIncomeWord,
        day:
            day?.value ??
            (row.dayOfMonth === undefined ? undefined : { daysOfMonth: [row.dayOfMonth] }),
        frequencyFields: frequency?.value,
    };
}

/** Reads each line, under the latest header and the latest heading such as "Income". */
function readLines(lines, options) {
    const readers = {
        extractDay: createDayExtractor(options.locale),
        readRowAmount: createRowAmountReader(options),
    };
    let header = null;
    let isUnderIncome = false;
    return lines.map(({ cells, isTabular, ...line }) => {
        const heading = HEADING_PATTERN.exec(cells.join(''));
        const newHeader = readHeader(cells);
        if (heading || newHeader) {
            header = newHeader ?? header;
            isUnderIncome = heading ? heading[1] !== undefined : isUnderIncome;
            return { ...line, reason: 'header' };
        }
        const arrangedCells = header && isTabular ? arrangeCells(cells, header) : cells;
        const row = readRow({ cells: arrangedCells, isTabular }, readers);
        return {
            ...line,
            ...row,
            isIncome: row.isIncome || isUnderIncome,
            frequencyFields: row.frequencyFields ?? header?.frequencyFields,
        };
    });
}

function addSchedule(row, context) {
    if (row.reason || row.frequencyFields?.isUnknown) {
        return { ...row, reason: row.reason ?? 'unknownFrequency' };
    }
    const schedule = buildRowSchedule(row.frequencyFields, row.day, context);
    return schedule ? { ...row, schedule } : { ...row, reason: 'invalidDate' };
}

/**
 * Reads rows that were copied from a spreadsheet or typed in notes.
 *
 * @param {{locale: string, currency: string, today: string}} options
 * @returns {{items: import('../items').Item[], skippedRows: {lineNumber, text, reason}[]}}
 */
export function parsePastedList(text, options) {
    const filledLines = splitLines(text)
        .map((line, index) => ({ lineNumber: index + 1, text: line.slice(0, MAX_LINE_LENGTH) }))
        .filter((line) => /[^\s,;|:"=-]/.test(line.text));
    checkRowCount(filledLines.length, MAX_SERIES_COUNT);
    const unscheduledRows = readLines(
        filledLines.map((line) => ({ ...line, ...splitCells(line.text) })),
        options,
    );
    const dateParts = unscheduledRows
        .map(({ day }) => day?.parts ?? (day?.shortParts && [...day.shortParts, '2000']))
        .filter(Boolean);
    const { dateOrder } = detectDateOrder(dateParts, options.locale);
    const rows = unscheduledRows.map((row) =>
        addSchedule(row, { dateOrder, today: options.today }),
    );
    const itemRows = rows.filter(({ reason }) => !reason);
    // In a list that writes most bills with a minus, an amount without one is income.
    const isSigned = getShare(itemRows, ({ amount }) => amount < 0) >= 0.5;
    return {
        items: itemRows.map(({ lineNumber, name, amount, isIncome, schedule }) => ({
            id: `line-${lineNumber}`,
            name,
            amount: isIncome || isSigned ? amount : -Math.abs(amount),
            schedule,
            transactions: [],
            isVariable: false,
            previousAmount: null,
            needsDate: schedule.anchorDate === null,
        })),
        skippedRows: rows
            .filter(({ reason }) => reason)
            .map((row) => ({
                lineNumber: row.lineNumber,
                text: row.text.trim(),
                reason: row.reason,
            })),
    };
}
