/**
 * Returns the segments of a cycle's bar. The pay covers the bills, then the allocations. The last
 * segment is what is left over, or the shortfall: the part of them that the pay does not cover.
 */
export function splitPay({ pay, bills, allocations, leftOver }) {
    const coveredBills = Math.min(bills, pay);
    return [
        { amount: coveredBills, color: 'textSecondary' },
        { amount: Math.min(allocations, pay - coveredBills), color: 'savings' },
        leftOver < 0
            ? { amount: -leftOver, color: 'warning', isHollow: true }
            : { amount: leftOver, color: 'income' },
    ];
}
