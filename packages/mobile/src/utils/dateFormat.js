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

const formatterCache = new Map();

function getDateFormatter(locale, style) {
    const cacheKey = `${locale}:${style}`;
    if (!formatterCache.has(cacheKey)) {
        // A formatter keeps the time zone of its creation, so UTC keeps cached ones valid.
        // Schedules are Gregorian, whichever calendar the locale prefers.
        const options = { ...DATE_STYLES[style], timeZone: 'UTC', calendar: 'gregory' };
        formatterCache.set(cacheKey, new Intl.DateTimeFormat(locale, options));
    }
    return formatterCache.get(cacheKey);
}

/** Formats a 'YYYY-MM-DD' date. `style` is a key of DATE_STYLES. */
export function formatCalendarDate(date, { locale, style }) {
    return getDateFormatter(locale, style).format(Date.parse(date));
}

/** Splits a timestamp into its date and its formatted time, in the device's time zone. */
export function splitTimestamp(timestamp, { locale }) {
    return {
        date: toLocalDateString(timestamp),
        time: new Date(timestamp).toLocaleTimeString(locale, {
            hour: 'numeric',
            minute: '2-digit',
        }),
    };
}
