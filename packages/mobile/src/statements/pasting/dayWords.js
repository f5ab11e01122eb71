/**
 * The day of a pasted row, as one of `{parts}` (a full date), `{shortParts}` (two numbers),
 * `{month, dayOfMonth}`, `{daysOfMonth}` and `{weekday, weekdayOrdinal?}`.
 */
import { listScheduledDates } from '../../forecast';
import { addDays, DAYS_PER_WEEK, getWeekday, LAST_DAY_OF_MONTH } from '../../utils/calendar';
import { findMonth, splitDate, toDate } from '../dates';
import { createSchedule, setScheduleDate } from '../items';
import { foldText, LETTERS, splitTerms } from '../text';
import { createPattern, extractMatch } from './extractMatch';

const WEEKDAY_PREFIXES = splitTerms('sun mon tue wed thu fri sat');
const ORDINALS_BY_WORD = { first: 1, second: 2, third: 3, fourth: 4, last: -1 };

const WEEKDAY = `(${WEEKDAY_PREFIXES.join('|')})(?:(?:s|nes|rs|ur)?days?|r?s)?\\b`;
const ORDINAL = '(\\d{1,2})(?:st|nd|rd|th)\\b';
const DAY = '(\\d{1,2})(?:st|nd|rd|th)?';
const MONTH = `([${LETTERS}]{3,})\\.?`;
const YEAR = '(?:,? (20\\d{2}))?';
const TIME = '(?:[ T]\\d{1,2}:[\\d:.]+(?: ?[ap]m|Z)?)?';
const START = '(?:^|[\\s(])';
const END = '(?![\\w/]|[.,]\\d)';

function findWeekday(prefix) {
    return WEEKDAY_PREFIXES.indexOf(prefix.toLowerCase());
}

/** Returns a function from a row's text to `{value, rest}`, where `value` is its day, or to null. */
export function createDayExtractor(locale) {
    const readFullDate = ([, text]) => {
        const parts = splitDate(text, locale);
        return parts && { parts };
    };
    const readNamedDate = (dayOfMonth, monthName, year) => {
        const month = String(findMonth(foldText(monthName), locale));
        return (
            month !== '0' && (year ? { parts: [year, month, dayOfMonth] } : { month, dayOfMonth })
        );
    };
    const readDays = ([, ...days]) => ({
        daysOfMonth: days.map((day) => Number(day ?? LAST_DAY_OF_MONTH)),
    });
    const readers = [
        [`${START}(\\d{1,4}[-/.]\\w{1,3}[-/.]\\d{1,4})${TIME}${END}`, readFullDate],
        [
            `${START}${MONTH}[ -]${DAY}${YEAR}${END}(?![^\\t]*\\d)`,
            ([, month, day, year]) => readNamedDate(day, month, year),
        ],
        [
            `${START}${DAY}(?: of |\\.? |-)${MONTH}${YEAR}${END}`,
            ([, day, month, year]) => readNamedDate(day, month, year),
        ],
        [`${START}(\\d{1,2})/(\\d{1,2})${END}`, ([, ...shortParts]) => ({ shortParts })],
        [
            `\\b(first|second|third|fourth|last|[1-4](?:st|nd|rd|th)) ${WEEKDAY}`,
            ([, ordinal, weekday]) => ({
                weekdayOrdinal: ORDINALS_BY_WORD[ordinal.toLowerCase()] ?? Number(ordinal[0]),
                weekday: findWeekday(weekday),
            }),
        ],
        [`\\b${ORDINAL} ?(?:and|&|,|/) ?(?:the )?(?:${ORDINAL}|last(?: day)?\\b)`, readDays],
        [
            '\\b(?:last day|end of(?: the)? month|month[- ]end|eom)\\b',
            () => ({ daysOfMonth: [LAST_DAY_OF_MONTH] }),
        ],
        [`\\b(?:on the|on|day) (\\d{1,2})\\.?${END}`, readDays],
        // An ordinal that starts a name, as in "2nd mortgage", is not a day.
        [`(?!^\\w+ [${LETTERS}])\\b${ORDINAL}`, readDays],
        [`(?!^)\\b${WEEKDAY}(?! \\S)`, ([, weekday]) => ({ weekday: findWeekday(weekday) })],
    ].map(([source, read]) => [createPattern(source), read]);
    return (text) => extractMatch(text, readers);
}

/** Returns the date that `day` names, taking the next one when it has no year, or null. */
function resolveDate(day, { dateOrder, today }) {
    if (day.parts) {
        return toDate(day.parts, dateOrder);
    }
    const shortParts = dateOrder === 'dmy' ? day.shortParts?.slice().reverse() : day.shortParts;
    const monthAndDay = shortParts ?? [day.month, day.dayOfMonth];
    const year = Number(today.slice(0, 4));
    const dates = [0, 1, 2, 3, 4].map((offset) =>
        toDate([String(year + offset), ...monthAndDay], 'ymd'),
    );
    return dates.find((date) => date !== null && date >= today) ?? null;
}

function moveToNextDate(schedule, today) {
    const [anchorDate] = listScheduledDates(schedule, { fromDate: today, limit: 1 });
    return anchorDate ? { ...schedule, anchorDate } : null;
}

/**
 * Returns the schedule of a row, anchored on or after `today`. Its `anchorDate` is null when `day`
 * does not fix the next date. Returns null when `day` does not exist.
 */
export function buildRowSchedule(frequencyFields, day, { dateOrder, today }) {
    const schedule = createSchedule(frequencyFields);
    const isEveryMonth =
        schedule.intervalCount === 1 && ['monthly', 'semimonthly'].includes(schedule.frequency);
    if (day === undefined) {
        return schedule;
    }
    if (day.daysOfMonth) {
        const [dayA, dayB = null] = [...new Set(day.daysOfMonth)].sort(
            (left, right) => left - right,
        );
        if (dayA < 1 || (dayB ?? dayA) > LAST_DAY_OF_MONTH) {
            return null;
        }
        const frequency = dayB === null ? 'monthly' : 'semimonthly';
        const isComplete = isEveryMonth && (dayB !== null || schedule.frequency === 'monthly');
        return isComplete
            ? moveToNextDate({ ...schedule, frequency, dayA, dayB, anchorDate: today }, today)
            : schedule;
    }
    if (day.weekdayOrdinal) {
        return isEveryMonth
            ? moveToNextDate(
                  { ...schedule, ...day, frequency: 'monthly', anchorDate: today },
                  today,
              )
            : schedule;
    }
    if (day.weekday !== undefined) {
        const { frequency = 'weekly', intervalCount = 1 } = frequencyFields ?? {};
        const anchorDate = addDays(
            today,
            (day.weekday - getWeekday(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK,
        );
        return frequency === 'weekly' && intervalCount === 1
            ? { ...schedule, frequency, anchorDate }
            : schedule;
    }
    const date = resolveDate(day, { dateOrder, today });
    return date && moveToNextDate(setScheduleDate(schedule, date), today);
}
