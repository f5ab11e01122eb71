import { getCurrencyDecimals } from './currencies';
import {
    getCurrencyFormatter,
    getNumberFormatter,
    getNumberSymbols,
    removeBidiMarks,
} from './moneyLocale';

export { getCurrencySymbol } from './moneyLocale';

const MINUS_SIGN = '\u2212';
const COMPACT_SUFFIXES = ['', 'K', 'M', 'B', 'T'];
/** The most characters of formatShortAmount, as in "−9,999". */
const MAX_SHORT_LENGTH = 6;

/** Splits the magnitude of `amount` by integer arithmetic, which is exact for every safe integer. */
function splitUnits(amount, currency) {
    const decimals = getCurrencyDecimals(currency);
    const scale = 10 ** decimals;
    const minorUnits = Math.abs(amount) % scale;
    return { majorUnits: (Math.abs(amount) - minorUnits) / scale, minorUnits, decimals, scale };
}

/** Returns the magnitude of `amount` in whole units, or null if that would hide it as zero. */
function roundUnits(amount, currency) {
    const { majorUnits, minorUnits, scale } = splitUnits(amount, currency);
    const roundedUnits = majorUnits + Math.round(minorUnits / scale);
    return roundedUnits === 0 && amount !== 0 ? null : roundedUnits;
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
    const { majorUnits, minorUnits, decimals } = splitUnits(amount, currency);
    const roundedUnits = wholeUnits || decimals === 0 ? roundUnits(amount, currency) : null;
    if (roundedUnits !== null) {
        const text = getCurrencyFormatter({ locale, currency }, 0).format(roundedUnits);
        return { whole: formatSign(amount, showPlus) + text, fraction: '' };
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
 *     `showPlus` prefixes a positive amount with "+"; `wholeUnits` rounds half away from zero,
 *     except an amount that would then read as zero.
 */
export function formatMoney(amount, options) {
    const { whole, fraction } = splitMoney(amount, options);
    return whole + fraction;
}

/** Abbreviates `units` to three significant digits: "950", "3K", "1.25M". */
function abbreviateUnits(units, locale) {
    const roundedUnits = Number(units.toPrecision(3));
    const suffixIndex = Math.min(
        Math.floor((String(roundedUnits).length - 1) / 3),
        COMPACT_SUFFIXES.length - 1,
    );
    const mantissa = getNumberFormatter(locale).format(roundedUnits / 1000 ** suffixIndex);
    return mantissa + COMPACT_SUFFIXES[suffixIndex];
}

/**
 * Formats `amount` in whole units for a chart axis: "$950", "$3K", "$1.25M". Where the symbol follows
 * the figure, an English suffix has no place, so the figure is in full: "50.000 €".
 */
export function formatCompactMoney(amount, { locale, currency }) {
    const units = roundUnits(amount, currency);
    const zeroAmount = getCurrencyFormatter({ locale, currency }, 0).format(0);
    const [zeroDigit] = getNumberSymbols(locale).digits;
    if (units === null || !removeBidiMarks(zeroAmount).endsWith(zeroDigit)) {
        return formatMoney(amount, { locale, currency, wholeUnits: true });
    }
    return (
        formatSign(amount, false) + zeroAmount.replace(zeroDigit, abbreviateUnits(units, locale))
    );
}

/**
 * Formats `amount` without a symbol, as precisely as MAX_SHORT_LENGTH characters allow: "2,169",
 * "123K", "−12.3K". It has decimals only if it would otherwise read as zero: "−0.40".
 */
export function formatShortAmount(amount, { locale, currency }) {
    const sign = formatSign(amount, false);
    const units = roundUnits(amount, currency);
    if (units === null) {
        return sign + formatAmountInput(Math.abs(amount), { locale, currency });
    }
    const text = sign + getNumberFormatter(locale).format(units);
    return text.length <= MAX_SHORT_LENGTH ? text : sign + abbreviateUnits(units, locale);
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
