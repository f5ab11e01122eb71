import { toLocalDateString } from './calendar';

/** Examples are en-US. */
const DATE_STYLES = {
    /** T */
    weekdayInitial: { weekday: 'narrow' },
    /** Thu */
    weekday: { weekday: 'short' },
    /** Thursday */
    longWeekday: { weekday: 'long' },
    /** Apr 1 */
    monthDay: { month: 'short', day: 'numeric' },
    /** Thu, Apr 1 */
    weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
    /** Apr 1, 2027 */
    monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
    /** Thu, Apr 1, 2027 */
    weekdayMonthDayYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
    /** Thursday, April 1, 2027 */
    full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
    /** Apr */
    month: { month: 'short' },
    /** April */
    longMonth: { month: 'long' },
    /** Apr 2027 */
    monthYear: { month: 'short', year: 'numeric' },
    /** April 2027 */
    longMonthYear: { month: 'long', year: 'numeric' },
};

/** The regions that write the month before the day. */
const MONTH_FIRST_REGIONS = 'AS CA CN FM GU HU JP KP KR LT MH MN MP PH PR PW TW UM US VI'.split(
    ' ',
);

const formatterCache = new Map();

/**
 * Returns the English locale that orders a date as the region of `locale` does. Both results use the
 * Gregorian calendar. The `calendar` option cannot ensure that: Hermes on iOS passes 'gregory' to
 * NSCalendar, which knows only 'gregorian', so th-TH and fa-IR would keep their own years.
 */
export function getTextLocale(locale) {
    const region = /-([A-Z]{2}|\d{3})\b/.exec(locale)?.[1] ?? 'US';
    return MONTH_FIRST_REGIONS.includes(region) ? 'en-US' : 'en-GB';
}

function getDateFormatter(locale, style) {
    const cacheKey = `${locale}:${style}`;
    if (!formatterCache.has(cacheKey)) {
        // A formatter keeps the time zone of its creation, so UTC keeps cached ones valid.
        const options = { ...DATE_STYLES[style], timeZone: 'UTC' };
        formatterCache.set(cacheKey, new Intl.DateTimeFormat(getTextLocale(locale), options));
    }
    return formatterCache.get(cacheKey);
}

/** Formats a 'YYYY-MM-DD' date in English, in the order of `locale`. `style` is a key of DATE_STYLES. */
export function formatCalendarDate(date, { locale, style }) {
    return getDateFormatter(locale, style).format(Date.parse(date));
}

/**
 * Splits a timestamp into its date and its time, in the device's time zone. The time is in English,
 * on the 12-hour or 24-hour clock of `locale`.
 */
export function splitTimestamp(timestamp, { locale }) {
    const options = { hour: 'numeric', minute: '2-digit' };
    const { hour12 } = new Intl.DateTimeFormat(locale, options).resolvedOptions();
    return {
        date: toLocalDateString(timestamp),
        time: new Date(timestamp).toLocaleTimeString(hour12 ? 'en-US' : 'en-GB', options),
    };
}
