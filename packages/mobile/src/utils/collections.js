/** Returns a Map from each value of `field` to the `items` that have that value. */
export function groupByField(items, field) {
    const groups = new Map();
    items.forEach((item) => {
        const group = groups.get(item[field]);
        if (group) {
            group.push(item);
        } else {
            groups.set(item[field], [item]);
        }
    });
    return groups;
}

/** Compares by code unit, so that the order does not depend on the locale. */
export function compareStrings(left, right) {
    if (left === right) {
        return 0;
    }
    return left < right ? -1 : 1;
}

/** Returns a copy of `items` in ascending order of the string `field`. */
export function sortByField(items, field) {
    return [...items].sort((left, right) => compareStrings(left[field], right[field]));
}

/** Returns an object with those of `fields` that `object` has. */
export function pickFields(object, fields) {
    return Object.fromEntries(
        fields.filter((field) => field in object).map((field) => [field, object[field]]),
    );
}

function mergeTwoLists(left, right, compare) {
    const merged = [];
    let leftIndex = 0;
    let rightIndex = 0;
    while (leftIndex < left.length && rightIndex < right.length) {
        const isLeftNext = compare(left[leftIndex], right[rightIndex]) <= 0;
        merged.push(isLeftNext ? left[leftIndex++] : right[rightIndex++]);
    }
    return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}

/**
 * Returns the items of `lists` in the order of `compare`. It is for lists that are usually sorted
 * already, on which Hermes' own sort is slow.
 */
export function mergeLists(lists, compare) {
    if (lists.length > 1) {
        const middle = Math.floor(lists.length / 2);
        const halves = [lists.slice(0, middle), lists.slice(middle)];
        return mergeTwoLists(...halves.map((half) => mergeLists(half, compare)), compare);
    }
    const [list = []] = lists;
    const isSorted = list.every(
        (item, index) => index === 0 || compare(list[index - 1], item) <= 0,
    );
    return isSorted ? list : [...list].sort(compare);
}
