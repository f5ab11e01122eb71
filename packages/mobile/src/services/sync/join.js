/** A join stores nothing until it has the whole cloud copy, so a failed one changes nothing. */
import { readRows } from '../localChanges';
import { applyDownload, countSkippedEntries, findHistoryId } from './applyDownload';
import { getRowKey, renumberRow } from './conflicts/rows';
import { readHistoryId, resetSyncState, writeCredentials } from './connectionStorage';
import { createRequestSession } from './requestSession';
import { deriveHistoryId } from './syncCode';

/** Returns the last page of the cloud copy of `credentials`, with the `entries` of all its pages. */
export async function downloadCloudCopy(services, credentials, isCancelled) {
    const session = createRequestSession(services, credentials, { isCancelled, isReachable: true });
    const entriesByKey = new Map();
    let page = { cursor: 0 };
    do {
        page = await session.exchangeRows(page.cursor);
        page.entries.forEach((entry) => entriesByKey.set(getRowKey(entry), entry));
    } while (page.hasMore);
    return { ...page, entries: [...entriesByKey.values()] };
}

/**
 * Gives each stored record the generation of its id among the received `entries`. Generations of two
 * histories are not comparable, so neither side may win whole by having the higher one.
 */
async function adoptGenerations(queries, entries) {
    const verifiedEntries = entries.filter(({ version }) => version !== null);
    const rows = (await readRows(queries, verifiedEntries)).flatMap((row, index) => {
        const { generation } = verifiedEntries[index].version;
        return row.record && row.generation !== generation ? [renumberRow(row, generation)] : [];
    });
    await queries.writeRows(rows);
}

/**
 * Stores the connection and merges `download`. The phone keeps only the tombstones that it wrote or
 * received in the group's own history, so that no other deletion removes the group's records.
 *
 * @returns {ReturnType<applyDownload>}
 */
export async function writeJoin(queries, secureStore, join) {
    const { credentials, previousCredentials, download, records } = join;
    const { connectionId, syncCode } = credentials;
    const { entries, cursor, clockOffsetMs } = download;
    const ownHistoryId = await readHistoryId(queries, previousCredentials);
    const isSameCode = previousCredentials?.syncCode === syncCode;
    const historyId =
        findHistoryId(entries) ?? (isSameCode ? ownHistoryId : deriveHistoryId(syncCode));
    if (historyId === ownHistoryId) {
        await queries.deleteTombstonesOutsideHistory();
    } else {
        await queries.deleteTombstones();
        await adoptGenerations(queries, entries);
    }
    await queries.writeHistory({ historyId, hasLeft: false });
    await resetSyncState(queries, { connectionId });
    await queries.writeSyncState({
        connectionId,
        cursor,
        skippedRowCount: countSkippedEntries(entries),
        clockOffsetMs: clockOffsetMs ?? 0,
    });
    const result = await applyDownload(queries, entries, records);
    await writeCredentials(secureStore, credentials);
    return result;
}
