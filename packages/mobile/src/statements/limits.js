import { StatementError } from './StatementError';

const MAX_MEGABYTES = 10;
const MAX_ROW_COUNT = 50_000;

/** Throws `tooLarge` when a file of `byteCount` bytes is past the size limit. */
export function checkStatementSize(byteCount) {
    if (byteCount > MAX_MEGABYTES * 1024 * 1024) {
        throw new StatementError('tooLarge', { maxMegabytes: MAX_MEGABYTES });
    }
}

/** Throws `tooManyRows` when `rowCount` exceeds `maxRowCount`. */
export function checkRowCount(rowCount, maxRowCount = MAX_ROW_COUNT) {
    if (rowCount > maxRowCount) {
        throw new StatementError('tooManyRows', { maxRowCount });
    }
}
