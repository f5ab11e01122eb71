import { formatPercent } from '../../components/fields/percentText';
import { describeDayOfMonth } from '../../locales/describeSchedule';
import { i18n } from '../../locales/i18n';
import { findNextTerms, findTerms } from '../../records';

/** "22.9% a year · statement on the 15th", with the next rate if it changes. */
export function describeTerms({ type, debtTerms }, { isPaidInFull, today, locale, formatDate }) {
    const terms = findTerms(debtTerms, today);
    const nextTerms = findNextTerms(debtTerms, today);
    const formatRate = ({ interestRatePct }) => formatPercent(interestRatePct, locale);
    return [
        isPaidInFull
            ? i18n.t('debts.paidInFull')
            : i18n.t('debts.terms.rate', { percent: formatRate(terms) }),
        nextTerms &&
            i18n.t('debts.terms.nextRate', {
                percent: formatRate(nextTerms),
                date: formatDate(nextTerms.effectiveFrom, 'monthDay'),
            }),
        type === 'card' &&
            i18n.t('debts.terms.statementDay', { day: describeDayOfMonth(terms.statementDay) }),
    ]
        .filter(Boolean)
        .join(' · ');
}

/** "Owed $4,200.00" for a negative `balance` of a card or loan, or "In credit $20.00". */
export function describeDebtBalance(balance, { formatMoney }) {
    const amount = formatMoney(Math.abs(balance));
    return i18n.t(balance > 0 ? 'debts.creditAmount' : 'debts.owedAmount', { amount });
}
