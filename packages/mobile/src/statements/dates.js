/** Dates as banks and people write them. A date's "parts" are its three numbers as written. */
import {
    ALL_MONTHS,
    countDaysBetween,
    getEarliestDate,
    getLatestDate,
    isValidDateString,
    MAX_DATE,
    MIN_DATE,
} from '../utils/calendar';
import { getTextLocale } from '../utils/dateFormat';
import { foldText, LETTERS, memoize, splitTerms } from './text';

const ENGLISH_MONTH_NAMES = splitTerms(
    'january february march april may june july august september october november december',
);
const MIN_MONTH_NAME_LENGTH = 3;
const MAX_DATE_TEXT_LENGTH = 50;

const TIME_PATTERN = /(?:t|,? (?:at |- )?|:)\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const NUMERIC_PATTERN = /^(\d{1,4}) ?[-/.年] ?(\d{1,2}) ?[-/.月'] ?(\d{1,4})[.日]?$/;
const COMPACT_PATTERN = /^(20\d{2})(\d{2})(\d{2})$/;
const DAY = '(\\d{1,2})(?:st|nd|rd|th|er)?';
const MONTH = `([${LETTERS}]+)`;
const YEAR = "'?(\\d{4}|\\d{2})";
const GAP = '(?: de | of |[-/., ]*)';
const DAY_FIRST_PATTERN = new RegExp(`^${DAY}${GAP}${MONTH}${GAP}${YEAR}$`);
const MONTH_FIRST_PATTERN = new RegExp(`^${MONTH}${GAP}${DAY}[-/., ]+${YEAR}$`);
const YEAR_FIRST_PATTERN = new RegExp(`^(\\d{4})${GAP}${MONTH}${GAP}${DAY}$`);

/** The indexes of the year, month and day among a date's parts. */
const PART_INDEXES = { dmy: [2, 1, 0], mdy: [2, 0, 1], ymd: [0, 1, 2] };

const listLocalMonthNames = memoize((locale) =>
    ['long', 'short'].flatMap((month) => {
        const formatter = new Intl.DateTimeFormat(locale, { month, timeZone: 'UTC' });
        return ALL_MONTHS.map((number) => foldText(formatter.format(Date.UTC(2001, number - 1))));
    }),
);

/** Returns the month, from 1, whose English or local name starts with the folded `word`, or 0. */
export function findMonth(word, locale) {
    const findIn = (names) =>
        (names.findIndex((name) => name.startsWith(word)) % ALL_MONTHS.length) + 1;
    return word.length < MIN_MONTH_NAME_LENGTH
        ? 0
        : findIn(ENGLISH_MONTH_NAMES) || findIn(listLocalMonthNames(locale));
}

function splitNamedDate(text, locale) {
    const toParts = (year, monthName, day) => {
        const month = findMonth(monthName, locale);
        return month ? [year.padStart(4, '20'), String(month), day] : null;
    };
    const dayFirst = DAY_FIRST_PATTERN.exec(text);
    const monthFirst = MONTH_FIRST_PATTERN.exec(text);
    const yearFirst = YEAR_FIRST_PATTERN.exec(text);
    return (
        (dayFirst && toParts(dayFirst[3], dayFirst[2], dayFirst[1])) ??
        (monthFirst && toParts(monthFirst[3], monthFirst[1], monthFirst[2])) ??
        (yearFirst && toParts(yearFirst[1], yearFirst[2], yearFirst[3]))
    );
}

/** Removes the weekday and the time of day from `text`, and folds it. */
export function removeTime(text) {
    const foldedText = foldText(text).replace(WEEKDAY_PATTERN, '');
    return foldedText.includes(':') ? foldedText.replace(TIME_PATTERN, '') : foldedText;
}

/** Returns the parts of `text`, or null. A date with a month's name has its year first. */
export function splitDate(text, locale) {
    if (text.length > MAX_DATE_TEXT_LENGTH) {
        return null;
    }
    const dateText = removeTime(text);
    const match = NUMERIC_PATTERN.exec(dateText) ?? COMPACT_PATTERN.exec(dateText);
    return match ? match.slice(1) : splitNamedDate(dateText, locale);
}

/** Returns the date of `parts` in `dateOrder`, or null. A leading four-digit year overrides it. */
export function toDate(parts, dateOrder) {
    const indexes = PART_INDEXES[parts[0].length === 4 ? 'ymd' : dateOrder];
    const [year, month, day] = indexes.map((index) => parts[index]);
    const date = `${year.length === 2 ? '20' : ''}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    return isValidDateString(date) && date >= MIN_DATE && date <= MAX_DATE ? date : null;
}

/** Lists the date orders, with that of `locale` first. */
function listDateOrders(locale) {
    return getTextLocale(locale) === 'en-US' ? ['mdy', 'dmy', 'ymd'] : ['dmy', 'mdy', 'ymd'];
}

function getDaySpan(dates) {
    return dates.length === 0 ? 0 : countDaysBetween(getEarliestDate(dates), getLatestDate(dates));
}

/**
 * Returns `{dateOrder, isAmbiguous}` for the parts of a column's dates. The order that reads the
 * most dates wins. A tie between day first and month first goes to the locale, and a two-digit year
 * comes first only when that makes the period much shorter.
 */
export function detectDateOrder(partsList, locale) {
    const unorderedParts = partsList.filter(([first]) => first.length < 4);
    if (unorderedParts.length === 0) {
        return { dateOrder: 'ymd', isAmbiguous: false };
    }
    const readDates = (dateOrder) => ({
        dateOrder,
        dates: unorderedParts.map((parts) => toDate(parts, dateOrder)).filter(Boolean),
    });
    const [local, swapped, yearFirst] = listDateOrders(locale).map(readDates);
    const yearLast = swapped.dates.length > local.dates.length ? swapped : local;
    const yearFirstLead = yearFirst.dates.length - yearLast.dates.length;
    const isShorter = () => 2 * getDaySpan(yearFirst.dates) < getDaySpan(yearLast.dates);
    if (yearFirstLead > 0 || (yearFirstLead === 0 && isShorter())) {
        return { dateOrder: 'ymd', isAmbiguous: false };
    }
    const isAmbiguous =
        local.dates.length === swapped.dates.length &&
        local.dates.some((date, index) => date !== swapped.dates[index]);
    return { dateOrder: yearLast.dateOrder, isAmbiguous };
}
