/**
 * The amounts of a file. Unlike typed amounts, they take their decimal separator from their whole
 * column, and can have a debit or credit mark or another currency's symbol.
 */
import { CURRENCIES, getCurrencyDecimals, isKnownCurrency } from '../../utils/currencies';
import { listInformalSymbols } from '../../utils/currencySymbols';
import { getMaxAmount, readAmount } from '../../utils/money';
import { getNumberSymbols } from '../../utils/moneyLocale';
import { sumNumbers } from '../statistics';
import { memoize } from '../text';
import { getDirectionSign } from './vocabulary';

const AMOUNT_PATTERN = /^(\D{0,8}?)(\d(?:[\d.,'’ ]*\d)?|[.,]\d+)(?:[.,]-*)?(\D{0,8})$/;
const MARK_PATTERN = /(?:^| )(dr|cr|db|[dcsh])\.?$|^(dr|cr) /i;
const MINUS_PATTERN = /[-\u2010-\u2014\u2212(]/;
const SIGN_PATTERN = /[-\u2010-\u2014\u2212+()']/g;
const CURRENCY_SIGN_PATTERN = /^[A-Z]{0,3}[$£¥\u20a0-\u20cf]$/;
const NUMBER_PATTERNS = {
    '.': /^(\d*|[1-9]\d{0,2}(?:[,'’ ]\d{2,3})*[,'’ ]\d{3})(?:\.(\d+))?$/,
    ',': /^(\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d+))?$/,
};
const VOTES_BY_SEPARATOR = { '.': 1, ',': -1 };
const THREE_DIGIT_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Checks whether `symbol` is the code or a symbol of any currency. One letter is not enough. */
export function isCurrencySymbol(symbol) {
    const isInformalSymbol = ({ code }) =>
        listInformalSymbols(code).some((known) => known === symbol || known === `${symbol}.`);
    return (
        isKnownCurrency(symbol) ||
        CURRENCY_SIGN_PATTERN.test(symbol) ||
        (symbol.length > 1 && CURRENCIES.some(isInformalSymbol))
    );
}

/** Checks whether `symbol` stands for the `currency` of `options`. */
export function isOwnCurrency(symbol, options) {
    return symbol === options.currency || !readAmount(`1 ${symbol}`, options).error;
}

function readAffixes(affixes, options) {
    const [markText = '', suffixMark, prefixMark] = MARK_PATTERN.exec(affixes) ?? [];
    const markSign = markText && getDirectionSign(suffixMark ?? prefixMark);
    const symbol = affixes.replace(markText, '').replace(SIGN_PATTERN, '').trim();
    const isForeign = symbol !== '' && !isOwnCurrency(symbol, options);
    if (isForeign && !isCurrencySymbol(symbol)) {
        return null;
    }
    return {
        sign: MINUS_PATTERN.test(affixes) ? -1 : markSign || 1,
        hasCreditMark: markSign === 1,
        foreignCurrency: isForeign ? symbol : null,
    };
}

/**
 * Returns a function from a cell to `{digits, sign, hasCreditMark, foreignCurrency}`, or to null
 * when the cell is not an amount. `digits` is the unsigned number as written.
 */
export function createAmountSplitter({ locale, currency }) {
    const getAffixes = memoize((affixes) => readAffixes(affixes, { locale, currency }));
    return function splitAmount(cell) {
        const match = AMOUNT_PATTERN.exec(cell);
        const affixes = match && getAffixes(`${match[1]} ${match[3]}`);
        return (
            affixes && {
                digits: match[2],
                sign: affixes.sign,
                hasCreditMark: affixes.hasCreditMark,
                foreignCurrency: affixes.foreignCurrency,
            }
        );
    };
}

/** Returns the minor units of a split `amount`, or null when it is null, malformed or too large. */
export function toMinorUnits(amount, { decimalSeparator, currency }) {
    const match = amount && NUMBER_PATTERNS[decimalSeparator].exec(amount.digits);
    if (!match) {
        return null;
    }
    const decimals = getCurrencyDecimals(currency);
    const fraction = (match[2] ?? '').padEnd(decimals, '0');
    const integer = match[1].length > 3 ? match[1].replace(/\D/g, '') : match[1];
    const roundingCarry = fraction.length > decimals && fraction[decimals] >= '5' ? 1 : 0;
    const magnitude = Number(integer + fraction.slice(0, decimals)) + roundingCarry;
    return magnitude > getMaxAmount(currency) ? null : amount.sign * magnitude || 0;
}

/** Returns 1 when `digits` is well formed only with a decimal point, -1 with a comma, else 0. */
function voteOnSeparator(digits) {
    return (
        VOTES_BY_SEPARATOR[digits[digits.length - 3]] ??
        NUMBER_PATTERNS['.'].test(digits) - NUMBER_PATTERNS[','].test(digits)
    );
}

/**
 * Returns the decimal separator with which more of the split `amounts` are well formed. On a tie,
 * the separator of "1.234" groups thousands, unless the currency has three decimals; then the
 * locale decides.
 */
export function detectDecimalSeparator(amounts, { locale, currency }) {
    const pointLead = sumNumbers(amounts.map(({ digits }) => voteOnSeparator(digits)));
    if (pointLead !== 0) {
        return pointLead > 0 ? '.' : ',';
    }
    const grouped = amounts.find(({ digits }) => THREE_DIGIT_GROUP_PATTERN.test(digits));
    if (grouped && getCurrencyDecimals(currency) < 3) {
        return grouped.digits.includes('.') ? ',' : '.';
    }
    return grouped && getNumberSymbols(locale).decimalSeparator === ',' ? ',' : '.';
}
