export function sumNumbers(numbers) {
    return numbers.reduce((sum, number) => sum + number, 0);
}

/** Returns the middle value of the non-empty `numbers`, or the lower of the two middle values. */
export function getMedian(numbers) {
    return [...numbers].sort((left, right) => left - right)[(numbers.length - 1) >> 1];
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 when there are none. */
export function getShare(items, predicate) {
    return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** Returns the first of `items` with the highest score, or undefined when there are none. */
export function findBest(items, getScore) {
    const scores = items.map(getScore);
    const bestScore = scores.reduce((best, score) => Math.max(best, score), -Infinity);
    return items[scores.indexOf(bestScore)];
}

/** Returns a Map from each distinct value of `values` to its number of occurrences. */
export function countValues(values) {
    const counts = new Map();
    values.forEach((value) => counts.set(value, (counts.get(value) ?? 0) + 1));
    return counts;
}

/** Returns the most frequent of `values`, and the first of those on a tie. */
export function getMode(values) {
    const counts = countValues(values);
    return findBest([...counts.keys()], (value) => counts.get(value));
}

/** Returns `combine(previous, next)` for each pair of adjacent `items`. */
export function mapAdjacent(items, combine) {
    return items.slice(1).map((item, index) => combine(items[index], item));
}
