import { i18n } from '../../locales/i18n';

/** Returns how an overridden SeriesOccurrence differs from its base, such as "Moved to Fri, Jan 15". */
export function describeOverride(occurrence, currency, { formatDate, formatMoney }) {
    const { date, baseDate, amount, baseAmount, isSkipped } = occurrence;
    if (isSkipped) {
        return i18n.t('series.overrides.skipped');
    }
    const changes = [
        date !== baseDate && i18n.t('series.overrides.moved', { date: formatDate(date) }),
        amount !== baseAmount &&
            i18n.t('series.overrides.amount', {
                amount: formatMoney(amount, { currency }),
                baseAmount: formatMoney(baseAmount, { currency }),
            }),
    ];
    return changes.filter(Boolean).join(' · ') || i18n.t('series.overrides.fixed');
}
