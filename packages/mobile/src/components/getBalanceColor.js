/** Returns the name of the theme colour that marks a low `balance`, or undefined if it is not low. */
export function getBalanceColor(balance, minimum = 0) {
    if (balance < 0) {
        return 'negative';
    }
    return balance < minimum ? 'warning' : undefined;
}
