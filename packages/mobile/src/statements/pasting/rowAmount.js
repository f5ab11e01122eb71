/**
 * Finds the amount of a pasted row, and a day that is written as a bare number. A "run" is a
 * sequence of words in one cell that reads as an amount.
 */
import { LAST_DAY_OF_MONTH } from '../../utils/calendar';
import { readAmount } from '../../utils/money';
import { getNumberSymbols } from '../../utils/moneyLocale';
import { createAmountSplitter } from '../reading/amountCells';

/** As in "CHF 1 200 000". */
const MAX_RUN_WORD_COUNT = 4;

const DAY_PATTERN = /^\d{1,2}\.?$/;

function listRuns(words, isAmount) {
    const runs = [];
    let startIndex = 0;
    while (startIndex < words.length) {
        let runWords = words.slice(startIndex, startIndex + MAX_RUN_WORD_COUNT);
        while (runWords.length > 0 && !isAmount(runWords.join(' '))) {
            runWords = runWords.slice(0, -1);
        }
        const endIndex = startIndex + runWords.length;
        if (runWords.length > 0) {
            const isWholeCell = runWords.length === words.length;
            runs.push({ words, startIndex, endIndex, isWholeCell, text: runWords.join(' ') });
        }
        startIndex = Math.max(endIndex, startIndex + 1);
    }
    return runs;
}

/** Of several numbers, the day is a cell of its own or the last number of a sentence. */
function findDayRun(runs) {
    return [...runs]
        .reverse()
        .find(
            ({ text, isWholeCell }, index) =>
                (isWholeCell || index === 0) &&
                DAY_PATTERN.test(text) &&
                parseInt(text, 10) <= LAST_DAY_OF_MONTH,
        );
}

/** Returns the only run, or the only one with a separator or a symbol, or undefined. */
function findAmountRun(runs) {
    const formattedRuns = runs.filter(({ text }) => /\D/.test(text));
    return [runs, formattedRuns].find(({ length }) => length === 1)?.[0];
}

/** Lists the text of `words` before, between and after `runs`. */
function listTextParts(words, runs) {
    const isInRun = (index) =>
        runs.some((run) => run?.words === words && index >= run.startIndex && index < run.endIndex);
    return words
        .map((word, index) => (isInRun(index) ? '\t' : word))
        .join(' ')
        .split('\t');
}

/**
 * Returns a function from a row's `cells` to `{amount, hasPlusSign, dayOfMonth, textParts}` or to
 * `{reason}`.
 */
export function createRowAmountReader(options) {
    const splitAmount = createAmountSplitter(options);
    const groupsWithSpace = /\s/.test(getNumberSymbols(options.locale).groupSeparator);
    const isAmount = (text) =>
        /\d/.test(text) &&
        (readAmount(text, options).error !== 'invalid' || splitAmount(text)?.foreignCurrency);
    // In a sentence, "Route 66 150" could be 150 or 66,150.
    const isAmbiguous = ({ text, isWholeCell }) =>
        !isWholeCell && !groupsWithSpace && /^\d+ \d/.test(text);

    return function readRowAmount(cells, { isTabular, hasDay }) {
        const wordsByCell = cells.map((cell) => cell.trim().split(' '));
        const allRuns = wordsByCell.flatMap((words) => listRuns(words, isAmount));
        const cellRuns = allRuns.filter(({ isWholeCell }) => isWholeCell);
        const runs = isTabular && cellRuns.length > 0 ? cellRuns : allRuns;
        if (runs.length === 0) {
            return { reason: 'noAmount' };
        }
        const dayRun = hasDay || runs.length === 1 ? undefined : findDayRun(runs);
        const amountRun = findAmountRun(runs.filter((run) => run !== dayRun));
        if (!amountRun || isAmbiguous(amountRun)) {
            return { reason: 'invalidAmount' };
        }
        const { amount, error } = readAmount(amountRun.text, options);
        if (!amount) {
            return { reason: error === 'invalid' ? 'otherCurrency' : 'invalidAmount' };
        }
        return {
            amount,
            hasPlusSign: amountRun.text.includes('+'),
            dayOfMonth: dayRun && parseInt(dayRun.text, 10),
            textParts: wordsByCell.flatMap((words) => listTextParts(words, [amountRun, dayRun])),
        };
    };
}
