import { getCurrencyDecimals } from './currencies';
import { getCurrencyFormatter, getNumberSymbols } from './moneyLocale';

export { getCurrencySymbol } from './moneyLocale';

const MINUS_SIGN = '\u2212';
const COMPACT_SUFFIXES = ['', 'K', 'M', 'B', 'T'];

/** Splits the magnitude of `amount` by integer arithmetic, which is exact for every safe integer. */
function splitUnits(amount, currency) {
    const decimals = getCurrencyDecimals(currency);
    const scale = 10 ** decimals;
    const minorUnits = Math.abs(amount) % scale;
    return { majorUnits: (Math.abs(amount) - minorUnits) / scale, minorUnits, decimals, scale };
}

function formatSign(amount, showPlus) {
    if (amount < 0) {
        return MINUS_SIGN;
    }
    return showPlus && amount > 0 ? '+' : '';
}

function localizeDigits(text, locale) {
    const { digits } = getNumberSymbols(locale);
    return text.replace(/\d/g, (digit) => digits[digit]);
}

/**
 * Returns the result of `formatMoney` in two parts. `fraction` starts at the decimal separator,
 * includes a trailing currency symbol, and is empty when no decimals are shown.
 *
 * @returns {{whole: string, fraction: string}}
 */
export function splitMoney(amount, { locale, currency, showPlus = false, wholeUnits = false }) {
    const { majorUnits, minorUnits, decimals, scale } = splitUnits(amount, currency);
    if (wholeUnits || decimals === 0) {
        const roundedUnits = majorUnits + Math.round(minorUnits / scale);
        const sign = roundedUnits === 0 ? '' : formatSign(amount, showPlus);
        const text = getCurrencyFormatter({ locale, currency }, 0).format(roundedUnits);
        return { whole: sign + text, fraction: '' };
    }
    // Intl receives only the integer part; the minor units replace the zeros that it appends.
    const text = getCurrencyFormatter({ locale, currency }, decimals).format(majorUnits);
    const zeros = localizeDigits('0'.repeat(decimals), locale);
    const separatorIndex = text.lastIndexOf(zeros) - 1;
    const minorDigits = localizeDigits(String(minorUnits).padStart(decimals, '0'), locale);
    return {
        whole: formatSign(amount, showPlus) + text.slice(0, separatorIndex),
        fraction: text.slice(separatorIndex).replace(zeros, minorDigits),
    };
}

/**
 * Formats `amount`, a safe integer of minor units. A negative amount starts with U+2212.
 *
 * @param {number} amount
 * @param {{locale: string, currency: string, showPlus?: boolean, wholeUnits?: boolean}} options
 *     `showPlus` prefixes a positive amount with "+"; `wholeUnits` rounds half away from zero.
 */
export function formatMoney(amount, options) {
    const { whole, fraction } = splitMoney(amount, options);
    return whole + fraction;
}

/** Formats `amount` to three significant digits for a chart axis: "$950", "$3K", "$1.25M". */
export function formatCompactMoney(amount, { locale, currency }) {
    const { minorUnits, scale } = splitUnits(amount, currency);
    const roundedUnits = Number((Math.abs(amount) / scale).toPrecision(3));
    if (roundedUnits < 1000) {
        const wholeUnits = minorUnits === 0 || roundedUnits >= 100;
        return formatMoney(amount, { locale, currency, wholeUnits });
    }
    const suffixIndex = Math.min(
        Math.floor((String(roundedUnits).length - 1) / 3),
        COMPACT_SUFFIXES.length - 1,
    );
    const { digits, decimalSeparator } = getNumberSymbols(locale);
    const mantissa = String(roundedUnits / 1000 ** suffixIndex).replace('.', decimalSeparator);
    const figure = localizeDigits(mantissa, locale) + COMPACT_SUFFIXES[suffixIndex];
    const zeroAmount = getCurrencyFormatter({ locale, currency }, 0).format(0);
    return formatSign(amount, false) + zeroAmount.replace(digits[0], figure);
}

/**
 * Formats `amount` for a text field, without symbol, grouping or a zero fraction: "1650", "-96.40".
 * `parseAmount` reads the result back exactly.
 */
export function formatAmountInput(amount, { locale, currency }) {
    const { majorUnits, minorUnits, decimals } = splitUnits(amount, currency);
    const { decimalSeparator } = getNumberSymbols(locale);
    const fraction =
        minorUnits === 0 ? '' : decimalSeparator + String(minorUnits).padStart(decimals, '0');
    return localizeDigits(`${amount < 0 ? '-' : ''}${majorUnits}${fraction}`, locale);
}
