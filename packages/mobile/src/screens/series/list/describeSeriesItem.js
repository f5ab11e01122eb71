import { formatPercent } from '../../../components/fields/percentText';
import { describeRepeat, describeSchedule } from '../../../locales/describeSchedule';
import { i18n } from '../../../locales/i18n';

const translate = (key, options) => i18n.t(`seriesList.row.${key}`, options);
const joinParts = (parts) => parts.filter(Boolean).join(' · ');

/**
 * Describes a SeriesItem for its row.
 *
 * @param {object} item
 * @param {object} options
 * @param {string|false} options.accountText Its accounts, where the scope does not imply them.
 * @param {boolean} options.showsMonthlyAmount
 * @param {string} options.locale
 * @param {Function} options.formatAmount In the currency of its account.
 * @param {Function} options.formatDate
 * @returns {{lines: string[], postponedLine: string|null}}
 */
export function describeSeriesItem(item, options) {
    const { accountText, showsMonthlyAmount, locale, formatAmount, formatDate } = options;
    const { series, type, date, isEnded, monthlyAmount, postponed, remaining } = item;
    const amountParts = [
        showsMonthlyAmount &&
            monthlyAmount !== null &&
            translate('monthly', { amount: formatAmount(monthlyAmount) }),
        item.yearlyIncreasePct > 0 &&
            translate('rises', { percent: formatPercent(item.yearlyIncreasePct, locale) }),
    ].filter(Boolean);
    const scheduleLine = joinParts([
        amountParts.length > 0 ? describeRepeat(series) : describeSchedule(series),
        ...amountParts,
        series.paymentRule === 'statement' && i18n.t('debts.paidInFull'),
        item.isPaidOff && i18n.t('debts.paidOff'),
        !isEnded && date === null && translate('noPayment'),
        accountText,
    ]);
    const remainingLine =
        remaining?.count > 0 &&
        translate('remaining', {
            number: remaining.count,
            amount: formatAmount(remaining.total),
            context: type,
        });
    return {
        lines: [scheduleLine, remainingLine].filter(Boolean),
        postponedLine:
            postponed.length === 0
                ? null
                : translate('postponed', {
                      count: postponed.length,
                      amount: formatAmount(postponed[0].amount),
                      date: formatDate(postponed[0].date, 'monthDay'),
                  }),
    };
}
