/** The texts of the items of listAmountChanges. */
import { formatPercent } from '../../../components/fields/percentText';
import { i18n } from '../../../locales/i18n';

function describeIncrease(key, { date, yearlyIncreasePct }, { locale }, { formatDate }) {
    return i18n.t(`series.amountChanges.${key}`, {
        percent: formatPercent(yearlyIncreasePct, locale),
        month: formatDate(date, 'longMonth'),
    });
}

/** Returns the `title` and `subtitle` of one change in a list. */
export function describeAmountChange(change, draft, formatters) {
    const date = formatters.formatDate(change.date, 'monthDayYear');
    if (change.amount === null) {
        return {
            title: describeIncrease('rises', change, draft, formatters),
            subtitle: i18n.t('series.amountChanges.firstRise', { date }),
        };
    }
    const notes = [
        i18n.t('series.amountChanges.from', { date }),
        change.yearlyIncreasePct > 0 && describeIncrease('thenRises', change, draft, formatters),
    ];
    return {
        title: formatters.formatMoney(change.amount, { currency: draft.currency }),
        subtitle: notes.filter(Boolean).join(', '),
    };
}

/** Names the one change that still has an effect to come, or else counts `changes`. */
export function summarizeAmountChanges(changes, draft, formatters) {
    const upcoming = changes.filter(
        ({ date, yearlyIncreasePct }, index) =>
            date > draft.today || (yearlyIncreasePct > 0 && index === changes.length - 1),
    );
    if (upcoming.length === 0) {
        return i18n.t('series.editor.earlierCount', { count: changes.length });
    }
    if (upcoming.length > 1) {
        return i18n.t('series.amountChanges.upcomingCount', { count: upcoming.length });
    }
    const [change] = upcoming;
    return change.amount === null || change.date <= draft.today
        ? describeIncrease('rises', change, draft, formatters)
        : i18n.t('series.amountChanges.amountFrom', {
              amount: formatters.formatMoney(change.amount, { currency: draft.currency }),
              date: formatters.formatDate(change.date, 'monthDay'),
          });
}
