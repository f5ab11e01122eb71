/** Words the values of a field group, so that the user can tell two of them apart. */
import { getAccountColorName } from '../../../constants/theme';
import { describeSchedule } from '../../../locales/describeSchedule';
import { i18n } from '../../../locales/i18n';
import { isValidDateString } from '../../../utils/calendar';

const AMOUNT_FIELDS = [
    'amount',
    'newAmount',
    'target',
    'startAmount',
    'savedAmount',
    'minimumBalance',
];

const translate = (key, options) => i18n.t(`sync.review.values.${key}`, options);

function joinParts(...parts) {
    return parts.filter(Boolean).join(' · ');
}

function findName(tableRecords, id) {
    return tableRecords.find((record) => record.id === id)?.name ?? translate('deleted');
}

function describeTicks({ includedOccurrenceKeys, earlyOccurrenceKeys, lateOccurrenceKeys = [] }) {
    const tickedCount = includedOccurrenceKeys.length + earlyOccurrenceKeys.length;
    return joinParts(
        tickedCount > 0 && translate('ticked', { count: tickedCount }),
        lateOccurrenceKeys.length > 0 && translate('late', { count: lateOccurrenceKeys.length }),
    );
}

function describeLinks({ accountId, type, toAccountId, goalId, paymentRule }, { records }) {
    const account = findName(records.accounts, accountId);
    return {
        text: toAccountId
            ? translate('transfer', { from: account, to: findName(records.accounts, toAccountId) })
            : account,
        caption: joinParts(
            type && translate(`types.${type}`),
            goalId && findName(records.savingsGoals, goalId),
            paymentRule === 'statement' && translate('paysStatement'),
        ),
    };
}

function describeTerms({ debtTerms }, { formatDate }) {
    const terms = debtTerms.at(-1);
    return terms
        ? {
              text: translate('yearlyRate', { rate: terms.interestRatePct }),
              caption: joinParts(
                  translate('from', { date: formatDate(terms.effectiveFrom) }),
                  translate('statementDay', { day: terms.statementDay }),
              ),
          }
        : { text: translate('none') };
}

const describeRate = (rate) => ({ text: translate('yearlyRate', { rate }) });

const DESCRIBERS_BY_GROUP = {
    schedule: (schedule, { formatDate }) => ({
        text: describeSchedule(schedule),
        caption: joinParts(
            translate('from', { date: formatDate(schedule.anchorDate) }),
            schedule.endDate && translate('ends', { date: formatDate(schedule.endDate) }),
        ),
    }),
    links: describeLinks,
    terms: describeTerms,
    start: (start, { formatDate, formatMoney }) => ({
        text: formatMoney(start.startBalance, start.currency),
        caption: joinParts(formatDate(start.startDate), describeTicks(start)),
    }),
    reconciliation: (reconciliation, { formatMoney }) => ({
        text: formatMoney(reconciliation.reportedBalance),
        caption: describeTicks(reconciliation),
    }),
    scenarioChange: (change, { formatMoney }) => ({
        text: change.amount === null ? translate('leftOut') : formatMoney(change.amount),
        caption: joinParts(change.name, change.frequency && describeSchedule(change)),
    }),
    yearlyIncreasePct: ({ yearlyIncreasePct }) => describeRate(yearlyIncreasePct),
    growthRatePct: ({ growthRatePct }) => describeRate(growthRatePct),
    name: ({ name }) => ({ text: name }),
    icon: ({ icon }) => ({ text: i18n.t([`icons.names.${icon}`, 'icons.automatic']) }),
    colour: ({ colour }) => ({ text: i18n.t(`accounts.colors.${getAccountColorName(colour)}`) }),
    kind: ({ kind }) => ({ text: i18n.t(`accounts.kinds.${kind}`) }),
    horizon: ({ horizon }) => ({ text: i18n.t(`sandbox.horizons.${horizon}`) }),
    accountId: describeLinks,
};

function describeField(field, value, { formatDate, formatMoney }) {
    if (value === null) {
        return translate('none', { context: field });
    }
    if (typeof value === 'boolean') {
        return translate(value ? 'yes' : 'no');
    }
    if (AMOUNT_FIELDS.includes(field)) {
        return formatMoney(value);
    }
    return isValidDateString(value) ? formatDate(value) : String(value);
}

/**
 * Returns `{text, caption?}` for the `values` of `group`.
 *
 * @param {{records: object, formatDate: Function, formatMoney: Function}} context
 *     `formatMoney(amount, currency?)` defaults to the currency of the record's account.
 */
export function describeValues(group, values, context) {
    return (
        DESCRIBERS_BY_GROUP[group]?.(values, context) ?? {
            text: describeField(group, values[group], context),
        }
    );
}
