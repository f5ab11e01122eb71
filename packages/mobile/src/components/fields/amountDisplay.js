import { parseAmount } from '../../utils/money';
import { formatMoney, getCurrencySymbol, splitMoney } from '../../utils/moneyFormat';

/** Returns `{prefix, suffix}`: the currency's symbol on the locale's side, and null on the other. */
export function getCurrencyAffixes(moneyOptions) {
    const symbol = getCurrencySymbol(moneyOptions);
    return formatMoney(0, moneyOptions).startsWith(symbol)
        ? { prefix: symbol, suffix: null }
        : { prefix: null, suffix: symbol };
}

/**
 * Formats typed `text` as `{whole, fraction}` without a currency symbol, such as "1,412" and ".30".
 * Returns null when `text` is not an amount.
 */
export function splitTypedAmount(text, moneyOptions) {
    const amount = parseAmount(text, moneyOptions);
    if (amount === null) {
        return null;
    }
    const removeSymbol = (part) => part.replace(getCurrencySymbol(moneyOptions), '').trim();
    const { whole, fraction } = splitMoney(amount, moneyOptions);
    return { whole: removeSymbol(whole), fraction: removeSymbol(fraction) };
}
