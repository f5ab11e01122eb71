/** Writes a complete download to the database. The policy is in conflicts/. */
import { TABLE_NAMES } from '../../records/schemas';
import { readRows, writeLocalChanges } from '../localChanges';
import {
    changesRecord,
    isAcknowledgement,
    mergeEntry,
    reviewDownload,
} from './conflicts/mergeDownload';
import { mapChunks } from './mapChunks';

/** Rows per SQL statement, which bounds the time spent parsing or serializing in one turn. */
const CHUNK_SIZE = 500;

/** Counts the changes among the received `entries` that failed decryption or validation. */
export function countSkippedEntries(entries) {
    return entries.filter(({ version, isTombstone }) => version === null && !isTombstone).length;
}

/** Returns the history that the received `entries` name, if it began in an earlier cloud copy. */
export function findHistoryId(entries) {
    return entries.find(({ historyId }) => historyId)?.historyId;
}

/**
 * Merges the received `entries`, one per id, and stores the review items that they cause.
 *
 * @param {object} records The stored records, orphans included.
 * @returns {Promise<{rows: object[], reviewItems: object[]}>} The rows whose record changed, and
 *     the new review items.
 */
export async function applyDownload(queries, entries, records) {
    const knownEntries = entries.filter(({ table }) => TABLE_NAMES.includes(table));
    const merges = await mapChunks(knownEntries, CHUNK_SIZE, async (chunk) =>
        (await readRows(queries, chunk)).map((row, index) => mergeEntry(row, chunk[index])),
    );
    const needsReview = !merges.every(isAcknowledgement);
    const editedRows = needsReview ? await queries.listEditedRows() : [];
    const rows = await mapChunks(merges, CHUNK_SIZE, async (chunk) => {
        await queries.writeRows(chunk.map(({ mergedRow }) => mergedRow));
        return chunk.filter(changesRecord).map(({ mergedRow }) => mergedRow);
    });
    if (!needsReview) {
        return { rows, reviewItems: [] };
    }

    const { reviewItems, repairs } = reviewDownload({ merges, editedRows, records });
    await queries.writeReviewItems(reviewItems);
    // A repair has no time, so that it loses to any edit that a user has made since.
    const repairedRows = await writeLocalChanges(queries, repairs, null);
    return { rows: [...rows, ...repairedRows], reviewItems };
}
