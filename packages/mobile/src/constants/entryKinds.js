import { COLORS } from './theme';

const TRANSFER = { icon: 'swap-horizontal', color: COLORS.transfer, amountColor: COLORS.text };

/** The icon and colours of each kind of series and timeline entry. */
export const ENTRY_KINDS = {
    income: { icon: 'arrow-down', color: COLORS.income, amountColor: COLORS.income },
    bill: { icon: 'receipt-outline', color: COLORS.accentText, amountColor: COLORS.text },
    allocation: { icon: 'flag-outline', color: COLORS.savings, amountColor: COLORS.savings },
    transfer: TRANSFER,
    transferOut: TRANSFER,
    transferIn: { ...TRANSFER, amountColor: COLORS.income },
    balanceUpdate: {
        icon: 'create-outline',
        color: COLORS.textSecondary,
        amountColor: COLORS.textSecondary,
    },
};
