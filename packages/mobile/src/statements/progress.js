import { StatementError } from './StatementError';

/** The number of rows that are processed between two turns of the event loop. */
export const CHUNK_ROW_COUNT = 1000;

/** Reports `fraction` and lets the event loop run. Throws `cancelled` once `signal` is aborted. */
export async function yieldProgress({ onProgress, signal }, fraction) {
    onProgress?.(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    checkCancellation({ signal });
}

export function checkCancellation({ signal }) {
    if (signal?.aborted) {
        throw new StatementError('cancelled');
    }
}

/** Returns the task of one stage, which reports its progress from `start` to `end` of `task`. */
export function createSubtask({ onProgress, signal }, start, end) {
    return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}

/** Calls `visit` for each of `items`, and yields after each chunk of rows. */
export async function visitInChunks(items, task, visit, countRows = () => 1) {
    let index = 0;
    while (index < items.length) {
        for (let rowCount = 0; rowCount < CHUNK_ROW_COUNT && index < items.length; index += 1) {
            rowCount += countRows(items[index]);
            visit(items[index]);
        }
        if (index < items.length) {
            await yieldProgress(task, index / items.length);
        }
    }
}
