/** Splits the lines of a pasted list into cells, and applies a header to the rows under it. */
import { findHeaderRole } from '../reading/vocabulary';
import { cleanText } from '../text';
import { extractFrequency } from './frequencyWords';

const BULLET_PATTERN = /^ *(?:(?:[-*•·–—☐☑✓✔]|\[.?\]|\d{1,3}[.)]) +)+/;

/** What separates the parts of a sentence: "Rent: 1200, due 1st", but not "Feb 1, 2027". */
const PUNCTUATION_PATTERN = /, (?!20\d\d\W*$)|: | [-–—@]+ |(?!^)[:=](?=[$£€]?\d[\d.,]*(?: |$))/;

const HEADER_PATTERNS = {
    day: /\b(?:day|date|due|when)\b/i,
    frequency: /\b(?:frequency|repeats?|often|period)\b/i,
    amount: /\b(?:amount|cost|price|monthly|weekly|yearly|annual|per)\b/i,
    name: /\b(?:name|bills?|item|expenses?|what|subscriptions?)\b/i,
};
const COLUMNS_BY_ROLE = { date: 'day', amount: 'amount', payee: 'name', description: 'name' };

/** A spreadsheet quotes a cell that has a line break. */
const QUOTED_CELL_PATTERN = /(?:^|\t)"[^"\t]*"(?=\t|$)/gm;

/** Lists the lines of `text`. The lines of a quoted cell are one line. */
export function splitLines(text) {
    return text
        .replace(/\r\n|[\r\u2028]/g, '\n')
        .replace(QUOTED_CELL_PATTERN, (cell) => cell.replace(/\n/g, ' '))
        .split('\n');
}

/** A comma is a delimiter when it follows text directly, which it does not in a sentence. */
function detectDelimiter(line) {
    const delimiter = ['\t', ';', '|'].find((character) => line.includes(character));
    return delimiter ?? (/[^\d ],\S|\d,[^\d\s-]/.test(line) ? ',' : null);
}

/** Returns `{cells, isTabular}` for one line. */
export function splitCells(line) {
    // A non-breaking space between digits groups them, unlike the space that it is cleaned to.
    const text = line.replace(/(\d)[\u00a0\u202f\u2009](?=\d{3})/g, "$1'");
    const delimiter = detectDelimiter(text);
    const cells = delimiter
        ? require('papaparse').parse(text, { delimiter }).data[0]
        : cleanText(text).replace(BULLET_PATTERN, '').split(PUNCTUATION_PATTERN);
    return { cells: cells.map(cleanText), isTabular: delimiter !== null };
}

function findColumnKind(label) {
    const kind = Object.keys(HEADER_PATTERNS).find((key) => HEADER_PATTERNS[key].test(label));
    return kind ?? COLUMNS_BY_ROLE[findHeaderRole(label)];
}

/** Returns `{kinds, frequencyFields}` when `cells` label an amount column, and else null. */
export function readHeader(cells) {
    const kinds = cells.map(findColumnKind);
    if (cells.length < 2 || !kinds.includes('amount') || cells.some((cell) => /\d/.test(cell))) {
        return null;
    }
    return { kinds, frequencyFields: extractFrequency(cells[kinds.indexOf('amount')])?.value };
}

/** Puts `cells` in the order name, amount, day, and drops the numbers of other columns. */
export function arrangeCells(cells, { kinds }) {
    const [name, amount, day] = ['name', 'amount', 'day'].map((kind) => kinds.indexOf(kind));
    const otherCells = cells.filter(
        (cell, index) => ![name, amount, day].includes(index) && /[^\d.,'$£€¥% -]/.test(cell),
    );
    const dayCell = cells[day]?.replace(/^(\d{1,2})(?:\.0?)?$/, 'day $1');
    const leadingCells = name === -1 ? otherCells.splice(0, 1) : [cells[name]];
    return [...leadingCells, cells[amount], dayCell, ...otherCells].map((cell) => cell ?? '');
}
