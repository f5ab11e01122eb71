/** What the Sandbox shows of the cards and loans in a result of selectComparison. */
import { getBalanceColor } from '../../components/getBalanceColor';
import { getOwedAmount } from '../../forecast';
import { i18n } from '../../locales/i18n';

/** Returns the main `{label, value}` of a debt's own scenario: interest where it can be compared. */
export function getDebtHeadline({ debts: [debt], difference, toDate }, { formatDate }) {
    const amounts = debt ? [debt.real.interestAmount, debt.scenario.interestAmount] : [];
    if (!amounts.includes(null) && amounts.some((amount) => amount > 0)) {
        return {
            label: i18n.t('debts.sandbox.interestDifference'),
            value: amounts[1] - amounts[0],
        };
    }
    const date = formatDate(toDate, 'monthDay');
    return { label: i18n.t('debts.sandbox.owedDifference', { date }), value: 0 - difference };
}

/** Lists `{label, sides, createCell}` for each payoff date, interest and paying account. */
export function listDebtRows(comparison, { formatDate }) {
    const { debts, payers, isDebt } = comparison;
    const debtRows = debts.flatMap((debt) => {
        const getLabel = (key) =>
            isDebt
                ? i18n.t(`debts.${key}`)
                : i18n.t(`debts.sandbox.${key}Named`, { name: debt.name });
        return [
            {
                label: getLabel('paidOff'),
                sides: debt,
                createCell: ({ payoffDate }) => ({
                    text: payoffDate ? formatDate(payoffDate, 'monthYear') : i18n.t('debts.never'),
                }),
            },
            {
                label: getLabel('interest'),
                sides: debt,
                createCell: ({ interestAmount }) =>
                    interestAmount === null
                        ? { text: i18n.t('debts.sandbox.noEnd') }
                        : { value: interestAmount },
            },
        ];
    });
    const payerRows = payers.map((payer) => ({
        label: i18n.t('debts.sandbox.lowestIn', { name: payer.name }),
        sides: payer,
        createCell: ({ balance, date }) => ({
            value: balance,
            color: getBalanceColor(balance, payer.minimumBalance),
            note: { text: formatDate(date, 'monthDay') },
        }),
    }));
    const owedRow = {
        label: i18n.t('debts.sandbox.owedAtEnd'),
        sides: comparison,
        createCell: ({ endingBalance }) => ({ value: getOwedAmount(endingBalance) }),
    };
    return [...(isDebt && debts.length === 0 ? [owedRow] : debtRows), ...payerRows];
}
