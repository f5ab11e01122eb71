const BIDI_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

const formatterCache = new Map();
const numberSymbolsCache = new Map();

/** Removes the invisible direction marks that right-to-left locales put around an amount. */
export function removeBidiMarks(text) {
    return text.replace(BIDI_MARKS, '');
}

/** Returns a cached formatter of numbers without a currency. */
export function getNumberFormatter(locale) {
    if (!formatterCache.has(locale)) {
        formatterCache.set(locale, new Intl.NumberFormat(locale));
    }
    return formatterCache.get(locale);
}

/** Returns a cached currency formatter that prints exactly `fractionDigits` decimals. */
export function getCurrencyFormatter({ locale, currency }, fractionDigits) {
    const cacheKey = `${locale}|${currency}|${fractionDigits}`;
    if (!formatterCache.has(cacheKey)) {
        const formatter = new Intl.NumberFormat(locale, {
            style: 'currency',
            currency,
            minimumFractionDigits: fractionDigits,
            maximumFractionDigits: fractionDigits,
        });
        formatterCache.set(cacheKey, formatter);
    }
    return formatterCache.get(cacheKey);
}

/**
 * Returns the digits and separators of `locale`. They are read from formatted samples because
 * Hermes on iOS has no `formatToParts`.
 *
 * @returns {{digits: string[], decimalSeparator: string, groupSeparator: string}}
 */
export function getNumberSymbols(locale) {
    if (!numberSymbolsCache.has(locale)) {
        const formatter = getNumberFormatter(locale);
        const digits = Array.from({ length: 10 }, (_, digit) => formatter.format(digit));
        const findSeparator = (sample) =>
            Array.from(sample.slice(sample.indexOf(digits[1]))).find(
                (character) => !digits.includes(character),
            );
        // Some locales, such as de-AT, group amounts differently from other numbers.
        const groupedSample = getCurrencyFormatter({ locale, currency: 'USD' }, 0).format(1e6);
        numberSymbolsCache.set(locale, {
            digits,
            decimalSeparator: findSeparator(formatter.format(1.5)),
            groupSeparator: findSeparator(groupedSample) ?? '',
        });
    }
    return numberSymbolsCache.get(locale);
}

/** Returns the symbol that `locale` prints for `currency`, such as "$", "CA$" or "kr.". */
export function getCurrencySymbol({ locale, currency }) {
    const zeroAmount = getCurrencyFormatter({ locale, currency }, 0).format(0);
    const symbol = zeroAmount.replace(getNumberSymbols(locale).digits[0], '');
    return removeBidiMarks(symbol).trim() || currency;
}
