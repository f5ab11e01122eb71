/** The words of a description that identify its payee, and the names that are made of them. */
import { MAX_NAME_LENGTH } from '../constants/limits';
import { countValues, getMode } from './statistics';
import { CELL_SEPARATOR, foldText, LETTERS, splitTerms, toAlternation } from './text';

const EMPTY_NAME = '—';
const MIN_NAME_SIMILARITY = 0.7;
const MIN_PREFIX_LENGTH = 4;

/** The part of a description in which its payee is looked for. */
const MAX_READ_LENGTH = 300;

/** What banks write before a payee: the kind of payment, or its processor. */
const PAYMENT_PREFIXES = `
    direct_debit direct_deposit direct_dep direct_credit standing_order faster_payments?
    bank_giro_credit bill_payment card_payment card_purchase debit_card check_?card visa_debit
    pre-?authori[sz]ed authori[sz]ed_on recurring purchase payment debit contactless to from
    pos ach dd so sto fpi fpo bgc bacs eft eftpos sepa sq tst
    (?:basis|folge)?lastschrift dauerauftrag kartenzahlung gutschrift [uü]berweisung
    prlv pr[eé]l[eè]vement vir virement paiement cb recibo adeudo pago_en incasso`;
const PREFIX_PATTERN = new RegExp(`^${toAlternation(PAYMENT_PREFIXES)}(?:[ /-]+|$)`, 'i');

/** Words that label a reference or a period, or that end a company's name or address. */
const NOISE_WORDS = new Set(
    splitTerms(`
        ref reference id no nr ppd ccd on card www com net inc ltd llc plc gmbh
        jan feb mar apr may jun jul aug sep sept oct nov dec january february march april june
        july august september october november december`),
);

const WORD_PATTERN = new RegExp(`[${LETTERS}\\d]+`, 'g');
/** Three digits, a day with its month as in "05MAR", or digits without a letter. */
const REFERENCE_PATTERN = new RegExp(
    `\\d\\D*\\d\\D*\\d|^\\d\\d[a-z]{3}$|^[^${LETTERS}]*\\d[^${LETTERS}]*$`,
    'i',
);

/** What joins a name to a reference, as in "SHOP*A12B3", "SHOP ID:77" or "SHOP-12345". */
const JOINT_PATTERN = /[*#,:;]| [A-Z]{2,4}:(?=\S)|([A-Za-z]{4})[-./_]?(?=\d{3})/g;

function isReference(token) {
    return REFERENCE_PATTERN.test(token);
}

/** Removes the payment prefixes and references that `text` starts with. */
function removePrefixes(text) {
    const [firstToken] = text.split(' ', 1);
    const prefixLength =
        firstToken === '' || isReference(firstToken)
            ? firstToken.length + 1
            : PREFIX_PATTERN.exec(text)?.[0].length;
    return prefixLength && text ? removePrefixes(text.slice(prefixLength)) : text;
}

/** Lists the cells of `description`, each from its first word that can be the payee's. */
function listPayeeCells(description) {
    return description
        .slice(0, MAX_READ_LENGTH)
        .replace(JOINT_PATTERN, '$1 ')
        .split(CELL_SEPARATOR)
        .map(removePrefixes);
}

function listWords(text) {
    const words = foldText(text).match(WORD_PATTERN) ?? [];
    return words.filter((word) => !NOISE_WORDS.has(word) && !isReference(word));
}

/** Lists the folded words of `description`, without prefixes, references and noise words. */
export function listPayeeWords(description) {
    return listWords(listPayeeCells(description).join(' '));
}

/**
 * Returns the first run of tokens in `cell` that has only `sharedWords`, and that starts and ends
 * with `payeeWords`.
 */
function extractName(cell, { sharedWords, payeeWords }) {
    const tokens = cell.split(' ').filter(Boolean);
    const isOtherToken = (token) =>
        isReference(token) || listWords(token).some((word) => !sharedWords.includes(word));
    const isPayeeToken = (token) =>
        !isOtherToken(token) && listWords(token).some((word) => payeeWords.includes(word));
    const startIndex = tokens.findIndex(isPayeeToken);
    const endIndex = tokens.findIndex((token, index) => index > startIndex && isOtherToken(token));
    const nameTokens = tokens.slice(
        Math.max(startIndex, 0),
        endIndex === -1 ? undefined : endIndex,
    );
    return nameTokens.slice(0, nameTokens.map(isPayeeToken).lastIndexOf(true) + 1).join(' ');
}

/** Capitalizes each word of a name in capitals. A word without vowels is initials. */
function toTitleCase(name) {
    if (name !== name.toUpperCase()) {
        return name.replace(/^[a-z](?![A-Z])/, (letter) => letter.toUpperCase());
    }
    return name.replace(/[^ /-]+/g, (word) =>
        /^[B-DF-HJ-NP-TV-XZ&\d]+$/.test(word)
            ? word
            : word[0].toUpperCase() + word.slice(1).toLowerCase(),
    );
}

/** Shortens `name` to MAX_NAME_LENGTH, at a space where it has one. */
export function truncateName(name) {
    if (name.length <= MAX_NAME_LENGTH) {
        return name;
    }
    const spaceIndex = name.lastIndexOf(' ', MAX_NAME_LENGTH);
    const endIndex = spaceIndex > MAX_NAME_LENGTH / 2 ? spaceIndex : MAX_NAME_LENGTH;
    return name.slice(0, endIndex).replace(/[\ud800-\udbff]$/, '');
}

/**
 * Returns the name that most of `descriptions` give, from the words that most of them share. It starts
 * or ends with a word of the Set `bankWords` only when there are no others.
 */
export function buildName(descriptions, bankWords) {
    const wordCounts = countValues(
        descriptions.flatMap((description) => [...new Set(listPayeeWords(description))]),
    );
    const sharedWords = [...wordCounts.keys()].filter(
        (word) => wordCounts.get(word) > descriptions.length / 2,
    );
    const ownWords = sharedWords.filter((word) => !bankWords.has(word));
    const payeeWords = ownWords.length > 0 ? ownWords : sharedWords;
    const names = descriptions.map(
        (description) =>
            listPayeeCells(description)
                .map((cell) => extractName(cell, { sharedWords, payeeWords }))
                .find(Boolean) ?? description,
    );
    return truncateName(toTitleCase(getMode([...names].reverse()).trim())) || EMPTY_NAME;
}

function isSameWord(left, right) {
    const [shorter, longer] = left.length < right.length ? [left, right] : [right, left];
    return left === right || (shorter.length >= MIN_PREFIX_LENGTH && longer.startsWith(shorter));
}

/**
 * Returns 1 for names with the same words, more than 0.75 when one has all the words of the other,
 * and 0 when they share none.
 */
export function getNameSimilarity(left, right) {
    const [fewerWords, moreWords] = [left, right]
        .map(listPayeeWords)
        .sort((first, second) => first.length - second.length);
    if (fewerWords.length === 0) {
        return Number(foldText(left).trim() === foldText(right).trim());
    }
    if (fewerWords.join('') === moreWords.join('')) {
        return 1;
    }
    const sharedCount = fewerWords.filter((word) =>
        moreWords.some((otherWord) => isSameWord(word, otherWord)),
    ).length;
    return (0.75 * sharedCount) / fewerWords.length + (0.25 * sharedCount) / moreWords.length;
}

export function isSimilarName(left, right) {
    return getNameSimilarity(left, right) >= MIN_NAME_SIMILARITY;
}
