import { i18n } from '../../locales/i18n';

function describeGoalShare({ amount, newAmount, paidFromGoal }, formatAmount) {
    if (paidFromGoal === 0) {
        return null;
    }
    // The goal's share of a corrected amount is known only after the save.
    return paidFromGoal < amount && !newAmount
        ? i18n.t('balance.partlyFromGoal', { amount: formatAmount(paidFromGoal) })
        : i18n.t('balance.fromGoal');
}

/** Returns the context of a status text, whose wording depends on what the item does. */
function getStatusContext({ amount, signedAmount, paidFromGoal }) {
    if (paidFromGoal === amount) {
        return 'goal';
    }
    return signedAmount > 0 ? 'incoming' : undefined;
}

/**
 * Returns the texts and the amount's colour name for a BalanceRow. As in the timeline, an amount
 * that leaves the balance unchanged is unsigned and muted.
 */
export function describeRow(row, { currency, today }, { formatDate, formatMoney }) {
    const { status, amount, signedAmount, newAmount, newDate } = row;
    const formatAmount = (value, options) => formatMoney(value, { currency, ...options });
    const shownDate = status === 'dated' ? newDate : row.date;
    const statusText = i18n.t(`balance.status.${status}`, {
        context: getStatusContext(row),
        date: shownDate === today ? i18n.t('dashboard.today') : formatDate(shownDate, 'monthDay'),
    });
    const details = [
        statusText,
        describeGoalShare(row, formatAmount),
        newAmount &&
            newAmount !== amount &&
            i18n.t('balance.was', { amount: formatAmount(amount) }),
    ];
    const shownAmount = newAmount ?? amount;
    const hasNoEffect = status === 'skipped' || row.paidFromGoal >= shownAmount;
    return {
        detail: details.filter(Boolean).join(' · '),
        amountText: hasNoEffect
            ? formatAmount(shownAmount)
            : formatAmount(Math.sign(signedAmount) * shownAmount, { showPlus: true }),
        amountColor: hasNoEffect ? 'textSecondary' : signedAmount > 0 && 'income',
    };
}
