import { DEFAULT_ICON_KEYS, ITEM_ICONS } from './itemIcons';

function describeKind(kind, amountColor) {
    const { glyph, color } = ITEM_ICONS[DEFAULT_ICON_KEYS[kind]];
    return { icon: glyph, color, amountColor };
}

/** The glyph and the colour names of each kind of series and timeline entry. */
export const ENTRY_KINDS = {
    income: describeKind('income', 'income'),
    bill: describeKind('bill', 'text'),
    allocation: describeKind('allocation', 'text'),
    transfer: describeKind('transfer', 'text'),
    transferOut: describeKind('transferOut', 'text'),
    transferIn: describeKind('transferIn', 'income'),
    payment: describeKind('payment', 'income'),
    interest: describeKind('interest', 'text'),
    balanceUpdate: describeKind('balanceUpdate', 'textSecondary'),
    startingBalance: describeKind('startingBalance', 'textSecondary'),
};
