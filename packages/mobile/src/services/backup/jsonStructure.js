/** Bounds the memory that parsing and validating a file needs, before either runs. */

/** A backup is 7 levels deep. The rest is for unknown keys, which are ignored. */
const MAX_DEPTH = 32;

/** No record has more than one bracket, brace or comma per 9 bytes, as its field names are long. */
const MIN_BYTES_PER_VALUE = 8;

/** A record is in a table, in `records`, in the root object. */
const RECORD_DEPTH = 4;

/** Validation allocates an issue for each invalid value of a record. */
const MAX_RECORD_VALUE_COUNT = 100_000;

const [QUOTE, BACKSLASH, COMMA, OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT] = Array.from(
    '"\\,[]{}',
    (character) => character.charCodeAt(0),
);

/** Returns the index of the quote that closes the string at `startIndex`, or one past the end. */
function findStringEnd(bytes, startIndex) {
    let index = startIndex + 1;
    while (index < bytes.length && bytes[index] !== QUOTE) {
        index += bytes[index] === BACKSLASH ? 2 : 1;
    }
    return index;
}

/** Checks whether the JSON in `bytes` is deeper or has more values than a backup of its size. */
export function exceedsStructureLimits(bytes) {
    const maxValueCount = MAX_RECORD_VALUE_COUNT + bytes.length / MIN_BYTES_PER_VALUE;
    let depth = 0;
    let valueCount = 0;
    let valueCountBeforeRecord = 0;
    for (let index = 0; index < bytes.length; index += 1) {
        const byte = bytes[index];
        if (byte === QUOTE) {
            index = findStringEnd(bytes, index);
        } else if (byte === COMMA) {
            valueCount += 1;
        } else if (byte === OPEN_ARRAY || byte === OPEN_OBJECT) {
            valueCount += 1;
            depth += 1;
        } else if (byte === CLOSE_ARRAY || byte === CLOSE_OBJECT) {
            depth -= 1;
        }
        if (depth < RECORD_DEPTH) {
            valueCountBeforeRecord = valueCount;
        }
        const isRecordTooLarge = valueCount - valueCountBeforeRecord > MAX_RECORD_VALUE_COUNT;
        if (depth > MAX_DEPTH || valueCount > maxValueCount || isRecordTooLarge) {
            return true;
        }
    }
    return false;
}
