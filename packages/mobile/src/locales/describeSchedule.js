import { getWeekday } from '../utils/calendar';
import { formatCalendarDate } from '../utils/dateFormat';
import { i18n } from './i18n';

/** As `dayA` or `dayB`, this day clamps to the last day of every month. */
export const LAST_DAY_OF_MONTH = 31;

/** Hermes has no ordinal plural rules, so the irregular forms are contexts of one string. */
function describeDayOfMonth(day) {
    return i18n.t('schedule.dayOfMonth', { day, context: String(day) });
}

function describeRecurrence({ frequency, anchorDate, dayA, dayB, intervalCount }) {
    const interval = { intervalCount, context: String(intervalCount) };
    switch (frequency) {
        case 'weekly':
            return i18n.t('schedule.words.weekly', {
                ...interval,
                weekday: i18n.t(`schedule.weekdays.${getWeekday(anchorDate)}`),
            });
        case 'semimonthly':
            return i18n.t('schedule.words.semimonthly', {
                dayA: describeDayOfMonth(dayA),
                dayB: describeDayOfMonth(dayB),
            });
        case 'monthly':
            return intervalCount === 1 && dayA === LAST_DAY_OF_MONTH
                ? i18n.t('schedule.words.lastDay')
                : i18n.t('schedule.words.monthly', { ...interval, day: describeDayOfMonth(dayA) });
        case 'yearly':
            return i18n.t('schedule.words.yearly', {
                date: formatCalendarDate(anchorDate, { locale: i18n.language, style: 'monthDay' }),
            });
        default:
            return i18n.t(`schedule.patterns.${frequency}`);
    }
}

/**
 * Returns a schedule in words, such as "Every 2 weeks" or "Last weekday of every month".
 *
 * @param {object} schedule An income source, an expense, or any object with their schedule fields.
 */
export function describeSchedule(schedule) {
    const { frequency, intervalCount, dayA, weekendShift } = schedule;
    const isEveryMonth = frequency === 'monthly' && intervalCount === 1;
    if (isEveryMonth && dayA === LAST_DAY_OF_MONTH && weekendShift === 'before') {
        return i18n.t('schedule.words.lastWeekday');
    }
    if (isEveryMonth && dayA === 1 && weekendShift === 'after') {
        return i18n.t('schedule.words.firstWeekday');
    }
    return i18n.t('schedule.words.shifted', {
        recurrence: describeRecurrence(schedule),
        context: weekendShift,
    });
}
