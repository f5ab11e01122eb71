import { countDaysBetween } from '../utils/calendar';
import { getCurrencyDecimals } from '../utils/currencies';
import { formatCalendarDate } from '../utils/dateFormat';
import {
    formatCompactMoney,
    formatMoney,
    formatShortAmount,
    splitMoney,
} from '../utils/moneyFormat';
import { i18n } from './i18n';

export const HIDDEN_AMOUNT = '••••';

/** The style that replaces a yearless one for a date outside the current year. */
const STYLES_WITH_YEAR = { monthDay: 'monthDayYear', weekdayMonthDay: 'weekdayMonthDayYear' };

function isSameYear(leftDate, rightDate) {
    return leftDate.slice(0, 4) === rightDate.slice(0, 4);
}

/**
 * Binds the money and date formats to the user's preferences. Money options are those of
 * utils/moneyFormat, where `currency` defaults to the given one.
 */
export function createFormatters({ locale, currency, hideAmounts, today }) {
    /** Returns the text that replaces an amount which must not be shown, or null. */
    function getSubstitute(amount) {
        if (hideAmounts) {
            return HIDDEN_AMOUNT;
        }
        return Number.isSafeInteger(amount) ? null : i18n.t('common.amountTooLarge');
    }

    function resolveOptions(options) {
        return { ...options, locale, currency: options?.currency ?? currency };
    }

    function formatDate(date, style = 'weekdayMonthDay') {
        const resolvedStyle = isSameYear(date, today) ? style : (STYLES_WITH_YEAR[style] ?? style);
        return formatCalendarDate(date, { locale, style: resolvedStyle });
    }

    return {
        formatDate,

        formatMoney: (amount, options) =>
            getSubstitute(amount) ?? formatMoney(amount, resolveOptions(options)),

        /** As formatMoney, without the decimals of a whole amount. */
        formatRoundMoney(amount, options) {
            const moneyOptions = resolveOptions(options);
            const wholeUnits = amount % 10 ** getCurrencyDecimals(moneyOptions.currency) === 0;
            return getSubstitute(amount) ?? formatMoney(amount, { ...moneyOptions, wholeUnits });
        },

        formatCompactMoney: (amount, options) =>
            getSubstitute(amount) ?? formatCompactMoney(amount, resolveOptions(options)),

        formatShortAmount: (amount, options) =>
            getSubstitute(amount) ?? formatShortAmount(amount, resolveOptions(options)),

        splitMoney(amount, options) {
            const substitute = getSubstitute(amount);
            return substitute === null
                ? splitMoney(amount, resolveOptions(options))
                : { whole: substitute, fraction: '' };
        },

        /**
         * "Jan 11 – Jan 17", or one date for one day. A range across years has both of them, and a
         * range within another year has it at the end.
         */
        formatDateRange(fromDate, toDate) {
            if (fromDate === toDate) {
                return formatDate(toDate, 'monthDay');
            }
            const style = isSameYear(fromDate, toDate) ? 'monthDay' : 'monthDayYear';
            return `${formatCalendarDate(fromDate, { locale, style })} – ${formatDate(toDate, style)}`;
        },

        /** "today", "tomorrow", "in 3 days", "yesterday" or "3 days ago". */
        formatRelativeDate(date) {
            const dayCount = countDaysBetween(today, date);
            const key = dayCount < 0 ? 'common.daysAgo' : 'common.daysAhead';
            return i18n.t(key, { count: Math.abs(dayCount) });
        },
    };
}
