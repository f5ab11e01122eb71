/** The network half of a sync: one batch of uploads, and every page of downloads. */
import { TABLE_NAMES } from '../../records/schemas';
import { getRowKey } from '../localChanges';
import { decryptChanges, encryptRows } from './encryption';

/** Well under the server's 5 MiB, so that a slow connection sends it within the timeout. */
const MAX_UPLOAD_BYTE_COUNT = 512 * 1024;

/** Returns the leading `changes` that fit one request, and always the first. */
function limitByteCount(changes) {
    let byteCount = 0;
    return changes.filter((change, index) => {
        byteCount += JSON.stringify(change).length;
        return index === 0 || byteCount <= MAX_UPLOAD_BYTE_COUNT;
    });
}

/**
 * Builds the `changes` and `tombstones` of a request from as many of `pendingRows` as fit.
 * `settledRows` stop being pending when it succeeds. They include the unreadable rows, which can
 * never be sent.
 */
export async function createUpload(pendingRows, encryptionKey, getRandomBytes) {
    const recordRows = pendingRows.filter(({ record }) => record);
    const otherRows = pendingRows.filter(({ record }) => !record);
    const changes = limitByteCount(await encryptRows(recordRows, encryptionKey, getRandomBytes));
    const tombstones = otherRows
        .filter(({ record }) => record === null)
        .map(({ table, id, updatedAt }) => ({ table, id, deletedAt: updatedAt }));
    return { changes, tombstones, settledRows: [...changes, ...otherRows] };
}

/** Returns the last version of each row over all pages. A tombstone has no `data`. */
async function exchangePages(sendRequest, { changes, tombstones }, since) {
    const versionsByKey = new Map();
    let body = { since, changes, tombstones };
    let page;
    do {
        page = await sendRequest(body);
        for (const version of [...page.changes, ...page.tombstones]) {
            versionsByKey.set(getRowKey(version), version);
        }
        body = { since: page.serverTime, changes: [], tombstones: [] };
    } while (page.hasMore);
    return { versions: [...versionsByKey.values()], cursor: page.serverTime };
}

/**
 * Sends `upload` and downloads everything after `since`, through `sendRequest(body)`.
 *
 * @returns {Promise<{rows: object[], cursor: number, skippedRowCount: number}>} Skipped rows are
 *     those that failed decryption or validation.
 */
export async function transferRows(sendRequest, upload, since, encryptionKey) {
    const { versions, cursor } = await exchangePages(sendRequest, upload, since);
    // The download includes the accepted uploads, which need no decryption.
    const sentCiphertexts = new Set(upload.changes.map(({ data }) => data.ciphertext));
    const changes = versions.filter(({ data }) => data && !sentCiphertexts.has(data.ciphertext));
    const recordRows = await decryptChanges(changes, encryptionKey);
    const tombstoneRows = versions
        .filter(({ table, data }) => !data && TABLE_NAMES.includes(table))
        .map(({ table, id, deletedAt }) => ({
            table,
            id,
            updatedAt: deletedAt,
            record: null,
            isPending: false,
        }));
    return {
        rows: [...recordRows, ...tombstoneRows],
        cursor,
        skippedRowCount: changes.length - recordRows.length,
    };
}
