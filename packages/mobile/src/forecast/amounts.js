const { MAX_SAFE_INTEGER } = Number;

/** Stands for an amount that cannot be computed because an operand has overflowed. */
export const OVERFLOWED_AMOUNT = MAX_SAFE_INTEGER + 1;

/**
 * Adds two amounts in minor units. An operand outside the safe integer range has lost precision,
 * so it is returned unchanged: a sum that overflowed never returns to the safe range.
 */
export function addAmounts(left, right) {
    if (left > MAX_SAFE_INTEGER || left < -MAX_SAFE_INTEGER) {
        return left;
    }
    if (right > MAX_SAFE_INTEGER || right < -MAX_SAFE_INTEGER) {
        return right;
    }
    return left + right;
}

export function subtractAmounts(left, right) {
    return addAmounts(left, -right);
}

export function sumAmounts(amounts) {
    return amounts.reduce(addAmounts, 0);
}
