import { i18n } from './i18n';

function describeParts(changedParts, linkFields) {
    const names = changedParts
        .flatMap((part) => (part === 'links' ? linkFields : part))
        .map((part) => i18n.t(`applyTo.parts.${part}`));
    const last = names.pop();
    return names.length === 0
        ? last
        : i18n.t('applyTo.partList', { others: names.join(', '), last });
}

function describePayments(choice, linkFields, { formatDate }) {
    const { changedParts, changedCount: count, countDifference, firstChangedDate } = choice;
    const date = formatDate(firstChangedDate, 'monthDay');
    if (Math.abs(countDifference) === count) {
        return i18n.t(countDifference > 0 ? 'applyTo.added' : 'applyTo.removed', { count, date });
    }
    const parts = describeParts(changedParts, linkFields);
    return i18n.t('applyTo.changed', { count, date, parts });
}

function describeBalances({ todayDifferences }, accounts, { formatMoney }) {
    const sentences = todayDifferences.map(({ accountId, amount }) => {
        const { name, currency } = accounts.find(({ id }) => id === accountId);
        return i18n.t(amount < 0 ? 'applyTo.balanceFalls' : 'applyTo.balanceRises', {
            account: name,
            amount: formatMoney(Math.abs(amount), { currency }),
            context: accounts.length > 1 ? 'named' : '',
        });
    });
    return sentences.join(' ') || i18n.t('applyTo.balanceKept');
}

/** Returns the `label` of an ApplyToChoice, and the `description` of its effect. */
export function describeApplyToChoice(choice, { linkFields, accounts, today }, formatters) {
    const { applyTo, changedCount, deferredDate, sinceDate } = choice;
    const { formatDate } = formatters;
    const monthStyle = sinceDate?.startsWith(today.slice(0, 4)) ? 'longMonth' : 'monthYear';
    const start = deferredDate
        ? [i18n.t('applyTo.deferred', { date: formatDate(deferredDate) })]
        : [];
    const effects =
        changedCount === 0
            ? [i18n.t('applyTo.pastKept')]
            : [
                  describePayments(choice, linkFields, formatters),
                  describeBalances(choice, accounts, formatters),
              ];
    return {
        label: i18n.t(`applyTo.choices.${applyTo}`, {
            month: sinceDate && formatDate(sinceDate, monthStyle),
        }),
        description: [...start, ...effects].join(' '),
    };
}
