import { DEFAULT_ICON_KEYS, ITEM_ICONS } from '../constants/itemIcons';
import { EXPENSE_KEYWORDS, INCOME_KEYWORDS } from './iconKeywords';

const MAX_PHRASE_WORD_COUNT = 3;

/** Splits `text` into lower-case words, without accents, apostrophes or a plural -s. */
function splitWords(text) {
    return text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f'’]/g, '')
        .split(/[^a-z0-9]+/)
        .filter(Boolean)
        .map((word) => (word.length > 3 ? word.replace(/s$/, '') : word));
}

/** Maps each phrase of `keywords` to `{key, rank}`, where `rank` is the index of its key. */
function indexPhrases(keywords) {
    return new Map(
        Object.entries(keywords).flatMap(([key, phrases], rank) =>
            phrases.split(',').map((phrase) => [splitWords(phrase).join(' '), { key, rank }]),
        ),
    );
}

const INCOME_PHRASES = indexPhrases(INCOME_KEYWORDS);
const EXPENSE_PHRASES = indexPhrases(EXPENSE_KEYWORDS);

/**
 * Returns the key of ITEM_ICONS for the longest known phrase in `name`, or else the default of
 * `type`, a key of DEFAULT_ICON_KEYS. Income has its own phrases, as an employer is often a brand.
 */
export function suggestIconKey(name, type) {
    const phrases = type === 'income' ? INCOME_PHRASES : EXPENSE_PHRASES;
    const words = splitWords(name ?? '');
    for (let wordCount = MAX_PHRASE_WORD_COUNT; wordCount > 0; wordCount -= 1) {
        const [match] = words
            .slice(wordCount - 1)
            .map((_word, index) => phrases.get(words.slice(index, index + wordCount).join(' ')))
            .filter(Boolean)
            .sort((first, second) => first.rank - second.rank);
        if (match) {
            return match.key;
        }
    }
    return DEFAULT_ICON_KEYS[type];
}

/** Returns whether `icon` is in this release's list. A later release can sync other keys. */
export function isKnownIconKey(icon) {
    return Object.hasOwn(ITEM_ICONS, icon);
}

/** Returns the stored `icon`, or the suggestion when it is null or unknown. */
export function resolveIconKey({ icon, name, type }) {
    return isKnownIconKey(icon) ? icon : suggestIconKey(name, type);
}
