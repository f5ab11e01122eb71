/** Shared, because Hermes creates a platform collator for every call of `localeCompare`. */
const collator = new Intl.Collator();

/** Orders two objects by `name`, as the device's language does. */
export function compareNames(left, right) {
    return collator.compare(left.name, right.name);
}
