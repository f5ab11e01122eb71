/**
 * Returns `{value, rest}` for the last match of the first of `readers` that gives a value, or null.
 * In `rest`, a tab replaces the match.
 *
 * @param {[RegExp, (match: string[]) => any][]} readers Each pattern has the global flag.
 */
export function extractMatch(text, readers) {
    for (const [pattern, read] of readers) {
        for (const match of [...text.matchAll(pattern)].reverse()) {
            const value = read(match);
            if (value) {
                const endIndex = match.index + match[0].length;
                return { value, rest: `${text.slice(0, match.index)}\t${text.slice(endIndex)}` };
            }
        }
    }
    return null;
}

export function createPattern(source) {
    return new RegExp(source, 'gi');
}
