/** The words of a description that identify its payee, and the names that are made of them. */
import { MAX_NAME_LENGTH } from '../constants/limits';
import { countValues, getMode } from './statistics';
import { CELL_SEPARATOR, foldText, LETTERS, splitTerms, toAlternation } from './text';

const EMPTY_NAME = '—';
const MIN_NAME_SIMILARITY = 0.7;
const MIN_PREFIX_LENGTH = 4;

/** What banks write before a payee: the kind of payment, or its processor. */
const PAYMENT_PREFIXES = `
    direct_debit direct_deposit direct_dep direct_credit standing_order faster_payments?
    bank_giro_credit bill_payment card_payment card_purchase debit_card check_?card visa_debit
    pre-?authori[sz]ed authori[sz]ed_on recurring purchase payment debit contactless to from
    pos ach dd so sto fpi fpo bgc bacs eft eftpos sepa sq tst
    (?:basis|folge)?lastschrift dauerauftrag kartenzahlung gutschrift [uü]berweisung
    prlv pr[eé]l[eè]vement vir virement paiement cb recibo adeudo pago_en incasso`;
const PREFIX_PATTERN = new RegExp(`^${toAlternation(PAYMENT_PREFIXES)}(?:[ :*/-]+|$)`, 'i');

/** Words that label a reference or a period, or that end a company's name or address. */
const NOISE_WORDS = new Set(
    splitTerms(`
        ref reference id no nr ppd ccd des on card www com net inc ltd llc plc gmbh the
        jan feb mar apr may jun jul aug sep sept oct nov dec january february march april june
        july august september october november december`),
);

const LETTER_PATTERN = new RegExp(`[${LETTERS}]`);
const WORD_PATTERN = new RegExp(`[${LETTERS}\\d]+`, 'g');
const REFERENCE_PATTERN = /\d\D*\d\D*\d/;

/** A token is a reference, a date or a card number when it has three digits or no letter. */
function isReference(token) {
    return REFERENCE_PATTERN.test(token) || (/\d/.test(token) && !LETTER_PATTERN.test(token));
}

/** Removes the payment prefixes and references that `text` starts with. */
function removePrefixes(text) {
    const [firstToken] = text.split(' ', 1);
    const prefixLength = isReference(firstToken)
        ? firstToken.length + 1
        : PREFIX_PATTERN.exec(text)?.[0].length;
    return prefixLength ? removePrefixes(text.slice(prefixLength)) : text;
}

/** Lists the folded words of `description`, without prefixes, references and noise words. */
export function listPayeeWords(description) {
    const text = description.split(CELL_SEPARATOR).map(removePrefixes).join(' ');
    const words = foldText(text).match(WORD_PATTERN) ?? [];
    return words.filter((word) => !NOISE_WORDS.has(word) && !isReference(word));
}

/** Returns the tokens of `cell` from its prefixes to its first reference or other word. */
function extractName(cell, payeeWords) {
    const tokens = removePrefixes(cell.replace(/[*#]/g, ' ').replace(/ +/g, ' ').trim()).split(' ');
    const hasOnlyPayeeWords = (token) =>
        !isReference(token) && listPayeeWords(token).every((word) => payeeWords.has(word));
    const endIndex = tokens.findIndex((token) => !hasOnlyPayeeWords(token));
    const nameTokens = endIndex === -1 ? tokens : tokens.slice(0, endIndex);
    const lastIndex = nameTokens.map((token) => listPayeeWords(token).length > 0).lastIndexOf(true);
    return nameTokens
        .slice(0, lastIndex + 1)
        .join(' ')
        .replace(/[,;:/-]+$/, '');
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

/** Returns the name that most of `descriptions` give, from the words that most of them share. */
export function buildName(descriptions) {
    const wordCounts = countValues(
        descriptions.flatMap((description) => [...new Set(listPayeeWords(description))]),
    );
    const payeeWords = new Set(
        [...wordCounts.keys()].filter((word) => wordCounts.get(word) > descriptions.length / 2),
    );
    const names = descriptions.map((description) => {
        const cells = description.split(CELL_SEPARATOR);
        return cells.map((cell) => extractName(cell, payeeWords)).find(Boolean) ?? description;
    });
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
