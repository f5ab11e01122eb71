/** Splits delimited text into rows of clean cells, and finds the header among them. */
import Papa from 'papaparse';

import { checkRowCount } from '../limits';
import { CHUNK_ROW_COUNT, yieldProgress } from '../progress';
import { StatementError } from '../StatementError';
import { findBest, sumNumbers } from '../statistics';
import { cleanText } from '../text';
import { findHeaderRole } from './vocabulary';

const DELIMITERS = [',', ';', '\t', '|'];

/** The most rows that titles, a header and totals can take. */
const MAX_FRAME_ROW_COUNT = 60;

const SAMPLE_LENGTH = 20_000;

function parseChunk(text, delimiter, rowCount) {
    // The fast mode splits all of `text` before it applies `preview`.
    return Papa.parse(text, { delimiter, newline: '\n', preview: rowCount, fastMode: false });
}

/** Also unwraps ="0123", with which exports keep a spreadsheet from converting a value. */
function cleanCell(cell) {
    const text = cell && cleanText(cell);
    return text.endsWith('"') ? text.replace(/^=?"([^"]*)"$/, '$1') : text;
}

/**
 * Returns the delimiter that isolates the most dates, or else the most cells. Papa's own guess
 * reads ten rows, so titles and decimal commas mislead it.
 */
function detectDelimiter(text, { isDate }) {
    const sample = text.slice(0, SAMPLE_LENGTH);
    return findBest(
        DELIMITERS.filter((delimiter) => sample.includes(delimiter)),
        (delimiter) => {
            const rows = parseChunk(sample, delimiter, 2 * MAX_FRAME_ROW_COUNT).data;
            const datedRows = rows.filter(
                (row) => row.length > 1 && row.map(cleanCell).some(isDate),
            );
            return datedRows.length * SAMPLE_LENGTH + sumNumbers(rows.map((row) => row.length));
        },
    );
}

/** Checks whether a stray quote has joined several lines into one cell. */
function hasBrokenQuotes({ data, errors }) {
    return errors.some(({ row }) => data[row]?.some((cell) => cell.trim().includes('\n')));
}

/** Returns the non-empty rows of `text`. */
export async function splitRows(text, cellReaders, task) {
    const lineCount = text.split('\n').filter((line) => /\d/.test(line)).length;
    checkRowCount(lineCount - MAX_FRAME_ROW_COUNT);
    const delimiter = detectDelimiter(text, cellReaders) ?? DELIMITERS[0];
    const rows = [];
    let remainingText = text;
    for (;;) {
        const chunk = parseChunk(remainingText, delimiter, CHUNK_ROW_COUNT);
        if (hasBrokenQuotes(chunk)) {
            throw new StatementError('unreadable');
        }
        rows.push(
            ...chunk.data.map((row) => row.map(cleanCell)).filter((row) => row.some(Boolean)),
        );
        if (chunk.data.length < CHUNK_ROW_COUNT || chunk.meta.cursor >= remainingText.length) {
            return rows;
        }
        remainingText = remainingText.slice(chunk.meta.cursor);
        await yieldProgress(task, 1 - remainingText.length / text.length);
    }
}

/**
 * Returns `{headers, bodyRows}`. The header is the row of labels that names the most roles. Without
 * known labels, it is the fullest row of labels above the first dated amount.
 */
export function splitHeader(rows, { isDate, splitAmount }) {
    const topRows = rows.slice(0, MAX_FRAME_ROW_COUNT);
    const isAmount = (cell) => !isDate(cell) && splitAmount(cell) !== null;
    const firstDataIndex = topRows.findIndex((row) => row.some(isDate) && row.some(isAmount));
    const candidates = topRows
        .map((row, index) => ({ index, labels: row.filter(Boolean) }))
        .filter(({ labels }) => labels.length > 1)
        .filter(({ labels }) => !labels.some((cell) => isDate(cell) || isAmount(cell)))
        .map((row) => ({ ...row, roles: new Set(row.labels.map(findHeaderRole).filter(Boolean)) }))
        .filter(({ index, roles }) => roles.has('date') || index < firstDataIndex || index === 0);
    const header = findBest(candidates, ({ labels, roles }) => 2 * roles.size + labels.length);
    return header
        ? { headers: rows[header.index], bodyRows: rows.slice(header.index + 1) }
        : { headers: [], bodyRows: rows };
}
