/** Words a review item. A subject is `{item, entry, ancestors}`, from selectReviewSubjects. */
import { i18n } from '../../../locales/i18n';
import { hasSameGroup, pickGroup } from '../../../services/sync/conflicts/fieldGroups';
import { describeValues } from './describeValues';

/** The date that tells one record from its siblings, in the tables whose records have no name. */
const DATE_FIELDS = {
    amountSegments: 'effectiveFrom',
    overrides: 'originalDate',
    irregularPays: 'date',
    goalUpdates: 'date',
    reconciliations: 'date',
};

const translate = (key, options) => i18n.t(`sync.review.${key}`, options);

/** Returns "Amount from Feb 1" for a part of a named item, and null for the item itself. */
function describePart({ table, record }, { formatDate }) {
    if (table === 'scenarioChanges') {
        return translate('parts.scenarioChanges');
    }
    const date = record[DATE_FIELDS[table]];
    return date ? translate(`parts.${table}`, { date: formatDate(date) }) : null;
}

/** The dropped value is "other". What is in use has no phone once a later edit has replaced it. */
function listOptions({ item, entry }, context) {
    const { table, group, keptValues, droppedValues, isLocalValueKept } = item;
    const [keptPhone, droppedPhone] = isLocalValueKept ? ['this', 'other'] : ['other', 'this'];
    const isReplaced = !hasSameGroup(table, entry.record, keptValues, group);
    return [
        {
            label: translate('inUse', { context: isReplaced ? undefined : keptPhone }),
            isSelected: true,
            ...describeValues(group, pickGroup(table, entry.record, group), context),
        },
        {
            label: translate(`phones.${droppedPhone}`),
            ...describeValues(group, droppedValues, context),
        },
    ];
}

function describeAspects(aspects) {
    return aspects.map((aspect) => translate(`aspects.${aspect}`)).join(', ');
}

function describeQuestion(subject, context) {
    const { item } = subject;
    switch (item.kind) {
        case 'value':
            return {
                // The part's own text already names an amount or a balance.
                detail: translate(`groups.${item.group}`, { defaultValue: '' }),
                options: listOptions(subject, context),
                confirmLabel: translate('keep'),
                reverseLabel: translate('useOther'),
                reversedMessageKey: 'sync.review.changed',
            };
        case 'deletion': {
            const verb = item.table === 'overrides' ? 'reset' : 'deleted';
            return {
                detail: translate(verb, { context: item.isDeletedHere ? 'here' : undefined }),
                confirmLabel: translate(`leave.${verb}`),
                reverseLabel: translate('restore'),
                reversedMessageKey: 'sync.review.restored',
            };
        }
        case 'deletionRequest':
            return {
                detail: translate(`requests.${item.reason}`),
                confirmLabel: translate('keep'),
                reverseLabel: i18n.t('common.delete'),
                reversedMessageKey: 'sync.review.removed',
            };
        default:
            return {
                detail: translate(`checks.${item.reason}`, {
                    local: describeAspects(item.localAspects ?? []),
                    remote: describeAspects(item.remoteAspects ?? []),
                }),
                confirmLabel: translate('looksRight'),
            };
    }
}

/**
 * @param {{records: object, formatters: object}} context
 * @returns {{
 *     namedEntry: object, title: string, subtitle: string, options?: object[],
 *     confirmLabel: string, reverseLabel?: string, reversedMessage?: string,
 * }} `namedEntry` is the account, series, goal or scenario that the item belongs to.
 */
export function describeReviewItem(subject, { records, formatters }) {
    const { item, entry, ancestors } = subject;
    const accountCurrency = [entry, ...ancestors].at(-1).record.currency;
    const context = {
        records,
        formatDate: (date) => formatters.formatDate(date, 'monthDay'),
        formatMoney: (amount, currency = accountCurrency) =>
            formatters.formatMoney(amount, { currency }),
    };
    const part = describePart(entry, context);
    const namedEntry = part ? ancestors[0] : entry;
    const title = item.reason === 'order' ? translate('accountOrder') : namedEntry.record.name;
    const { detail, reversedMessageKey, ...question } = describeQuestion(subject, context);
    return {
        ...question,
        namedEntry,
        title,
        subtitle: [part, detail].filter(Boolean).join(' · '),
        reversedMessage: reversedMessageKey && i18n.t(reversedMessageKey, { name: title }),
    };
}
