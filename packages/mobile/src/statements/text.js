/** The contents of a character class for letters. The benchmark's Hermes has no `\p{L}`. */
export const LETTERS = 'A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u1fff\\u3040-\\ud7ff';

/** Separates the cells that make up a description. */
export const CELL_SEPARATOR = ' · ';

const NON_ASCII_PATTERN = /[^ -~]/;
const UNUSUAL_PATTERN = /[^ -~\u00c0-\u024f]/;

/** Returns `text` in lower case and without accents. */
export function foldText(text) {
    const baseText = NON_ASCII_PATTERN.test(text)
        ? text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')
        : text;
    return baseText.toLowerCase();
}

function replaceUnusualCharacters(text) {
    return text
        .replace(/[\u00ad\u200b\u200e\u200f\ufeff]/g, '')
        .replace(/[\s\0-\x1f]/g, ' ')
        .replace(/[\uff01-\uff5e\uffe5]/g, (fullWidthCharacter) =>
            fullWidthCharacter.normalize('NFKC'),
        );
}

/** Removes invisible characters, narrows full-width ones, and reduces white space to one space. */
export function cleanText(text) {
    const visibleText = UNUSUAL_PATTERN.test(text) ? replaceUnusualCharacters(text) : text;
    return (visibleText.includes('  ') ? visibleText.replace(/ +/g, ' ') : visibleText).trim();
}

/** Joins the distinct non-empty `cells` into a description. */
export function joinDescription(cells) {
    return cells
        .filter((cell, index) => cell && cells.indexOf(cell) === index)
        .join(CELL_SEPARATOR);
}

/** Splits a list of terms that white space separates. In a term, "_" stands for a space. */
export function splitTerms(terms) {
    return terms
        .trim()
        .split(/\s+/)
        .map((term) => term.replace(/_/g, ' '));
}

/** Returns the source of a pattern that matches any term of the list `terms`. */
export function toAlternation(terms) {
    return `(?:${splitTerms(terms).join('|')})`;
}

/** Returns a function that calls `compute` once for each distinct argument. */
export function memoize(compute) {
    const cache = new Map();
    return (key) => {
        let value = cache.get(key);
        if (value === undefined) {
            value = compute(key);
            cache.set(key, value);
        }
        return value;
    };
}
