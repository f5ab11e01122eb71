import { ALL_MONTHS, getWeekday, LAST_DAY_OF_MONTH, MONTHS_PER_YEAR } from '../utils/calendar';
import { formatCalendarDate } from '../utils/dateFormat';
import { i18n } from './i18n';

/** More months than this are not listed by name, if a range or the exceptions are shorter. */
const MAX_LISTED_MONTH_COUNT = 3;

const translate = (key, options) => i18n.t(`schedule.words.${key}`, options);
const formatDate = (date, style) => formatCalendarDate(date, { locale: i18n.language, style });

/** Hermes has no ordinal plural rules, so the irregular forms are contexts of one string. */
export function describeDayOfMonth(day) {
    return translate('dayOfMonth', { day, context: String(day) });
}

/** Names `month`, from 1 to 12, in a style of utils/dateFormat. */
export function describeMonth(month, style = 'month') {
    return formatDate(`2001-${String(month).padStart(2, '0')}-01`, style);
}

function describeWeekday(weekday, isShort) {
    // January 7, 2001 was a Sunday.
    const date = `2001-01-${String(7 + weekday).padStart(2, '0')}`;
    return formatDate(date, isShort ? 'weekday' : 'longWeekday');
}

/** "2nd Wednesday" or "last Friday". */
export function describeOrdinalWeekday({ weekdayOrdinal, weekday }, options = {}) {
    const weekdayName = describeWeekday(weekday, options.isShort);
    if (weekdayOrdinal === -1) {
        const context = options.isCapitalized ? 'capitalized' : undefined;
        return translate('lastWeekday', { weekday: weekdayName, context });
    }
    const ordinal = describeDayOfMonth(weekdayOrdinal);
    return translate('ordinalWeekday', { ordinal, weekday: weekdayName });
}

function describeInterval({ frequency, intervalCount }) {
    const describeCount = (key, count) => translate(key, { number: count, context: String(count) });
    switch (frequency) {
        case 'daily':
        case 'weekly':
            return describeCount(frequency, intervalCount);
        case 'monthly':
            return intervalCount % MONTHS_PER_YEAR === 0
                ? describeCount('yearly', intervalCount / MONTHS_PER_YEAR)
                : describeCount('monthly', intervalCount);
        default:
            return i18n.t(`schedule.presets.${frequency}`);
    }
}

/** Returns the day on which `schedule` falls, such as "Friday" or "the 1st", or null. */
function describeDay(schedule) {
    const { frequency, anchorDate, intervalCount, dayA, dayB, weekdayOrdinal } = schedule;
    switch (frequency) {
        case 'weekly':
        case 'biweekly':
            return describeWeekday(getWeekday(anchorDate));
        case 'semimonthly':
            return translate('twoDays', {
                dayA: describeDayOfMonth(dayA),
                dayB: describeDayOfMonth(dayB),
            });
        case 'monthly': {
            const day = weekdayOrdinal
                ? describeOrdinalWeekday(schedule)
                : describeDayOfMonth(dayA);
            return intervalCount % MONTHS_PER_YEAR === 0
                ? translate('dayOfNamedMonth', { day, month: formatDate(anchorDate, 'month') })
                : translate('oneDay', { day });
        }
        case 'yearly':
            return formatDate(anchorDate, 'monthDay');
        default:
            return null;
    }
}

function listMonthNames(months) {
    const names = months.map((month) => describeMonth(month));
    const last = names.pop();
    return names.length === 0 ? last : translate('list', { others: names.join(', '), last });
}

/** Adds "except Feb and Mar", "Apr to Sep" or "in Jan and Jul" to `text`. */
function appendMonths(text, { months }) {
    const included = ALL_MONTHS.filter((month) => months?.includes(month) ?? true);
    const excluded = ALL_MONTHS.filter((month) => !included.includes(month));
    if (excluded.length === 0) {
        return text;
    }
    if (excluded.length <= MAX_LISTED_MONTH_COUNT) {
        return translate('exceptMonths', { text, months: listMonthNames(excluded) });
    }
    const firstMonths = included.filter((month) => excluded.includes(month - 1 || MONTHS_PER_YEAR));
    if (firstMonths.length === 1 && included.length > MAX_LISTED_MONTH_COUNT) {
        const last = included.find((month) => excluded.includes((month % MONTHS_PER_YEAR) + 1));
        const range = { first: describeMonth(firstMonths[0]), last: describeMonth(last) };
        return translate('monthRange', { text, ...range });
    }
    return translate('inMonths', { text, months: listMonthNames(included) });
}

/** Returns the name of a schedule whose day and shift together are a month's edge, or null. */
function describeMonthEdge({ frequency, intervalCount, dayA, weekendShift, holidayCalendar }) {
    if (frequency !== 'monthly' || intervalCount !== 1) {
        return null;
    }
    const context = holidayCalendar ? 'holidays' : undefined;
    if (dayA === LAST_DAY_OF_MONTH && weekendShift !== 'after') {
        return weekendShift === 'none'
            ? translate('lastDay')
            : translate('lastWorkday', { context });
    }
    return dayA === 1 && weekendShift === 'after' ? translate('firstWorkday', { context }) : null;
}

function describeIntervalAndDay(schedule) {
    const interval = describeInterval(schedule);
    const day = describeDay(schedule);
    return day ? translate('onDay', { interval, day }) : interval;
}

/**
 * Returns a schedule in words, such as "Every 2 weeks on Friday" or "Last working day of the
 * month".
 *
 * @param {object} schedule An income source, an expense, or any object with their schedule fields.
 */
export function describeSchedule(schedule) {
    const { frequency, weekendShift, holidayCalendar } = schedule;
    const monthEdge = describeMonthEdge(schedule);
    const text = appendMonths(monthEdge ?? describeIntervalAndDay(schedule), schedule);
    if (monthEdge || weekendShift === 'none' || frequency === 'irregular') {
        return text;
    }
    return translate(`shifted.${weekendShift}`, {
        text,
        context: holidayCalendar ? 'holidays' : undefined,
    });
}

/** As describeSchedule, without what the next date beside it already shows. */
export function describeRepeat(schedule) {
    const { frequency, dayA, weekdayOrdinal } = schedule;
    const isMonthEnd = frequency === 'monthly' && dayA === LAST_DAY_OF_MONTH;
    const needsDay = frequency === 'semimonthly' || Boolean(weekdayOrdinal) || isMonthEnd;
    const text = needsDay ? describeIntervalAndDay(schedule) : describeInterval(schedule);
    return appendMonths((isMonthEnd && describeMonthEdge(schedule)) || text, schedule);
}
