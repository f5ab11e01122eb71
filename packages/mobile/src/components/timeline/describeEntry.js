import { ENTRY_KINDS } from '../../constants/entryKinds';
import { getAccountColorName } from '../../constants/theme';
import { isEstimate } from '../../forecast';
import { i18n } from '../../locales/i18n';

const INCOMING_KINDS = ['income', 'transferIn'];
/** A card or loan payment names its other account as a transfer does. */
const ACCOUNT_NOTE_KEYS = { bill: 'transferOut', payment: 'transferIn' };

/** Returns whether the bank had not shown `entry` when the user last stated its balance. */
function isOutstanding({ date, isUnconfirmed, timing }, today) {
    return timing === 'late' || timing === 'awaited' || (date === today && isUnconfirmed);
}

/** Returns the note of an entry that is early, late or not yet through today, or null. */
function describeTiming(entry, today, formatDate) {
    const { kind, timing, dueDate } = entry;
    if (timing === null) {
        return isOutstanding(entry, today) ? i18n.t('timeline.pending') : null;
    }
    const key = timing === 'early' && INCOMING_KINDS.includes(kind) ? 'receivedEarly' : timing;
    return i18n.t(`timeline.timing.${key}`, { date: formatDate(dueDate, 'monthDay') });
}

function listNotes(entry, { accounts, goals, isCombined, today }, { formatDate, formatMoney }) {
    const { kind, amount, delta, paidFromGoal } = entry;
    const account = accounts[entry.accountId].name;
    const notes = isCombined && kind !== 'transfer' ? [account] : [];
    if (entry.otherAccountId !== null) {
        const otherAccount =
            accounts[entry.otherAccountId]?.name ?? i18n.t('timeline.deletedAccount');
        notes.push(
            i18n.t(`timeline.${ACCOUNT_NOTE_KEYS[kind] ?? kind}`, { account, otherAccount }),
        );
    }
    if (kind === 'interest' || isEstimate(entry, today)) {
        notes.push(i18n.t('timeline.estimate'));
    }
    if (kind === 'balanceUpdate') {
        notes.push(i18n.t('timeline.balanceSetTo', { amount: formatMoney(entry.reportedBalance) }));
    }
    if (paidFromGoal > 0) {
        const key = paidFromGoal < amount ? 'timeline.partlyPaidFromGoal' : 'timeline.paidFromGoal';
        notes.push(
            i18n.t(key, { amount: formatMoney(paidFromGoal), goal: goals[entry.goalId].name }),
        );
    } else if (entry.isIncluded && delta === 0 && kind !== 'transfer') {
        notes.push(i18n.t('timeline.inStartingBalance'));
    }
    return [...notes, describeTiming(entry, today, formatDate)].filter(Boolean);
}

/**
 * Returns the texts and colour names of a timeline row. `context` is the result of selectEntryContext.
 * An entry that leaves the balance unchanged shows its face value, unsigned and muted.
 */
export function describeEntry(entry, context, { formatDate, formatMoney }) {
    const { kind, date, delta } = entry;
    const isTicked =
        date <= context.today && entry.seriesId !== null && !isOutstanding(entry, context.today);
    const title = entry.name ?? i18n.t(`timeline.${kind}`);
    const note = listNotes(entry, context, { formatDate, formatMoney }).join(' · ');
    const amountText =
        delta === 0 ? formatMoney(entry.amount) : formatMoney(delta, { showPlus: true });
    const balanceText = formatMoney(entry.balance);
    const labelParts = [
        title,
        formatDate(date),
        amountText,
        i18n.t('timeline.balanceAfter', { amount: balanceText }),
        note,
        entry.isOverridden && i18n.t('timeline.changed'),
        isTicked && i18n.t('timeline.goneThrough'),
    ];
    return {
        title,
        note,
        amountText,
        balanceText,
        accessibilityLabel: labelParts.filter(Boolean).join(', '),
        isTicked,
        amountColor: delta === 0 ? 'textSecondary' : ENTRY_KINDS[kind].amountColor,
        accountColor: context.isCombined
            ? getAccountColorName(context.accounts[entry.accountId].colour)
            : null,
    };
}
