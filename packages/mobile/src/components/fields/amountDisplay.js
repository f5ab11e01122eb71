import { getCurrencyDecimals } from '../../utils/currencies';
import { parseAmount } from '../../utils/money';
import { formatMoney, getCurrencySymbol } from '../../utils/moneyFormat';

/** Returns `{prefix, suffix}`: the currency's symbol on the locale's side, and null on the other. */
export function getCurrencyAffixes(moneyOptions) {
    const symbol = getCurrencySymbol(moneyOptions);
    return formatMoney(0, moneyOptions).startsWith(symbol)
        ? { prefix: symbol, suffix: null }
        : { prefix: null, suffix: symbol };
}

/**
 * Formats typed `text` with grouping, without a symbol or a zero fraction: "1,650", "1,412.30".
 * Returns null when `text` is not an amount.
 */
export function formatTypedAmount(text, moneyOptions) {
    const amount = parseAmount(text, moneyOptions);
    if (amount === null) {
        return null;
    }
    const wholeUnits = amount % 10 ** getCurrencyDecimals(moneyOptions.currency) === 0;
    return formatMoney(amount, { ...moneyOptions, wholeUnits })
        .replace(getCurrencySymbol(moneyOptions), '')
        .trim();
}
