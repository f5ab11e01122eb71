import { splitPay } from './splitPay';

test('pay that covers everything ends with what is left over', () => {
    expect(splitPay({ pay: 1840, bills: 1267, allocations: 150, leftOver: 423 })).toEqual([
        { amount: 1267, color: 'textSecondary' },
        { amount: 150, color: 'savings' },
        { amount: 423, color: 'income' },
    ]);
});

test('a shortfall replaces the part of the bills and allocations that the pay does not cover', () => {
    expect(splitPay({ pay: 1840, bills: 1920, allocations: 150, leftOver: -230 })).toEqual([
        { amount: 1840, color: 'textSecondary' },
        { amount: 0, color: 'savings' },
        { amount: 230, color: 'warning', isHollow: true },
    ]);
});
