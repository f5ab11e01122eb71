import { MAX_AMOUNT_THOUSANDTHS } from '../constants/limits';
import { getCurrencyDecimals } from './currencies';
import { listInformalSymbols } from './currencySymbols';
import { getCurrencySymbol, getNumberSymbols, removeBidiMarks } from './moneyLocale';

const AMOUNT_PATTERN = /^([¤ +(-]*)([\d.,](?:[\d.,' ]*[\d.,])?)([¤ )-]*)$/;
const SIGN_BY_AFFIXES = { '|': 1, '+|': 1, '-|': -1, '|-': -1, '(|)': -1 };
/** Groups of three digits (1,234,567), or Indian groups (12,34,567). */
const GROUPED_INTEGER_PATTERNS = [
    /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/,
    /^[1-9]\d?([.,' ])(?:\d{2}\1)+\d{3}$/,
];

/** Maps the digits, signs, spaces and separators of `text` to ASCII. */
function normalizeText(text, locale) {
    const { digits } = getNumberSymbols(locale);
    const characters = Array.from(removeBidiMarks(text.normalize('NFKC')), (character) =>
        digits.includes(character) ? digits.indexOf(character) : character,
    );
    return characters
        .join('')
        .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16)
        .replace(/\u066b/g, '.')
        .replace(/[\u060c\u066c]/g, ',')
        .replace(/[\u2010-\u2014\u2212]/g, '-')
        .replace(/[\u02bc\u2018\u2019]/g, "'")
        .replace(/\s+/g, ' ')
        .toUpperCase();
}

/** Replaces each symbol or code of `currency` with "¤". Those of other currencies remain. */
function maskCurrencySymbols(text, { locale, currency }) {
    const countryCode = currency.slice(0, 2);
    const symbols = [
        currency,
        `${countryCode}$`,
        getCurrencySymbol({ locale, currency }),
        getCurrencySymbol({ locale: 'en', currency }),
        ...listInformalSymbols(currency),
    ];
    return symbols
        .map((symbol) => normalizeText(symbol, locale))
        .flatMap((symbol) => [symbol, symbol.replace(/\.$/, '')])
        .sort((first, second) => second.length - first.length)
        .reduce((maskedText, symbol) => maskedText.split(symbol).join('¤'), text);
}

/**
 * Classifies the last "." or "," of a number as 'decimal', 'group' or 'ambiguous'. The locale
 * matters only for a single separator before exactly three digits.
 */
function classifySeparator({ head, separator, tail }, { locale, currency }) {
    if (tail.length !== 3 || /^0*$/.test(head)) {
        return 'decimal';
    }
    if (head.includes(separator)) {
        return 'group';
    }
    const { decimalSeparator, groupSeparator } = getNumberSymbols(locale);
    if (/\D/.test(head) || separator === normalizeText(decimalSeparator, locale)) {
        return 'decimal';
    }
    // A keypad follows the phone's region, so its decimal key can be the locale's group separator.
    const fitsAsFraction = getCurrencyDecimals(currency) === tail.length;
    return separator === normalizeText(groupSeparator, locale) && !fitsAsFraction
        ? 'group'
        : 'ambiguous';
}

/** Splits an unsigned number into `{integerDigits, fractionDigits}`, or returns `{error}`. */
function splitNumber(numberText, options) {
    const [, head, separator, tail] = /^(.*)([.,])(\d*)$/.exec(numberText) ?? [];
    const separatorRole = separator && classifySeparator({ head, separator, tail }, options);
    if (separatorRole === 'ambiguous') {
        return { error: 'ambiguous' };
    }
    const hasFraction = separatorRole === 'decimal';
    const integerText = hasFraction ? head : numberText;
    const isIntegerValid =
        /^\d*$/.test(integerText) ||
        GROUPED_INTEGER_PATTERNS.some((pattern) => pattern.test(integerText));
    if (!isIntegerValid || !/\d/.test(numberText) || (hasFraction && head.includes(separator))) {
        return { error: 'invalid' };
    }
    return {
        integerDigits: integerText.replace(/\D/g, ''),
        fractionDigits: hasFraction ? tail : '',
    };
}

/** Returns the largest amount that can be entered in `currency`, in minor units. */
export function getMaxAmount(currency) {
    return Math.floor(MAX_AMOUNT_THOUSANDTHS / 10 ** (3 - getCurrencyDecimals(currency)));
}

/**
 * Reads typed or pasted `text` as integer minor units of `currency`, without rounding.
 *
 * @param {string} text
 * @param {{locale: string, currency: string}} options
 * @returns {{amount: number} | {error: 'empty'|'invalid'|'tooManyDecimals'|'ambiguous'|'tooLarge'}}
 */
export function readAmount(text, { locale, currency }) {
    const normalizedText = normalizeText(text, locale).trim();
    if (normalizedText === '') {
        return { error: 'empty' };
    }
    // In "12,-" the dash stands for zero cents and is not a sign.
    const maskedText = maskCurrencySymbols(normalizedText, { locale, currency }).replace(
        /(\d[.,])-+/,
        '$1',
    );
    const [, prefix, numberText, suffix] = AMOUNT_PATTERN.exec(maskedText) ?? [];
    const sign = numberText && SIGN_BY_AFFIXES[`${prefix}|${suffix}`.replace(/[¤ ]/g, '')];
    if (!sign) {
        return { error: 'invalid' };
    }
    const { error, integerDigits, fractionDigits } = splitNumber(numberText, { locale, currency });
    if (error) {
        return { error };
    }
    const decimals = getCurrencyDecimals(currency);
    // "85.00" is exactly 85 yen, whereas "85.000" could be a mistyped 85,000.
    const significantFraction = /^00?$/.test(fractionDigits) ? '' : fractionDigits;
    if (significantFraction.length > decimals) {
        return { error: 'tooManyDecimals' };
    }
    const magnitude = Number(integerDigits + significantFraction.padEnd(decimals, '0'));
    if (magnitude > getMaxAmount(currency)) {
        return { error: 'tooLarge' };
    }
    return { amount: magnitude === 0 ? 0 : sign * magnitude };
}

/** Returns the integer minor units of `text`, or null when `readAmount` reports an error. */
export function parseAmount(text, { locale, currency }) {
    return readAmount(text, { locale, currency }).amount ?? null;
}
