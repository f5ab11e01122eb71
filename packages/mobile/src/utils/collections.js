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
