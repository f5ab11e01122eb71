/**
 * The server's merge, paging and size rules, for the fake. An entry is a stored change or
 * tombstone: `{version, revision, byteCount}`. Sizes equal the server's for ASCII text.
 */
import { SyncError } from '@paytide/mobile/src/services/sync/SyncError';

const ROW_OVERHEAD_BYTES = 64;
const MAX_PROOF_LENGTH = 512;
const DELETION_QUOTA_FACTOR = 2;

const getKey = ({ table, id }) => JSON.stringify([table, id]);
const getTimestamp = (version) => version.updatedAt ?? version.deletedAt;
const countBytes = (entries) => entries.reduce((sum, { byteCount }) => sum + byteCount, 0);
const countRecords = (entries) => entries.filter(({ version }) => version.data).length;

function measureVersion({ table, id, data, proof = '' }) {
    const dataLength = data ? JSON.stringify(data).length : 0;
    return ROW_OVERHEAD_BYTES + JSON.stringify(table + id + proof).length + dataLength;
}

/** Orders versions by timestamp, then a tombstone above a change, then a proof above none. */
function compareVersions(left, right) {
    return (
        getTimestamp(left) - getTimestamp(right) ||
        Number(!left.data) - Number(!right.data) ||
        Number(Boolean(left.proof)) - Number(Boolean(right.proof))
    );
}

/** Returns the entries after `uploads`, the `accepted` ones, and the `winners` over the others. */
export function mergeUploads(storedEntriesByKey, uploads, nextRevision) {
    const entriesByKey = { ...storedEntriesByKey };
    const accepted = [];
    const rejectedKeys = new Set();
    for (const version of uploads) {
        const key = getKey(version);
        if (!entriesByKey[key] || compareVersions(version, entriesByKey[key].version) > 0) {
            const revision = nextRevision + accepted.length;
            entriesByKey[key] = { version, revision, byteCount: measureVersion(version) };
            accepted.push(entriesByKey[key]);
        } else {
            rejectedKeys.add(key);
        }
    }
    return { entriesByKey, accepted, winners: [...rejectedKeys].map((key) => entriesByKey[key]) };
}

/** Returns the entries after revision `since` that fit beside `winners`, and always the first. */
export function readPage(entriesByKey, since, winners, { maxPageRows, maxPageBytes }) {
    let totalBytes = countBytes(winners);
    return Object.values(entriesByKey)
        .filter(({ revision }) => revision > since)
        .sort((left, right) => left.revision - right.revision)
        .slice(0, maxPageRows)
        .filter(({ byteCount }, index) => {
            totalBytes += byteCount;
            return index === 0 || totalBytes <= maxPageBytes;
        });
}

export function checkRequestSize({ changes, tombstones }, { maxRequestRows, maxDataBytes }) {
    const proofIndex = tombstones.findIndex(({ proof }) => proof?.length > MAX_PROOF_LENGTH);
    if (proofIndex >= 0) {
        const message = `proof exceeds ${MAX_PROOF_LENGTH} characters`;
        throw new SyncError('invalid_request', message, `tombstones.${proofIndex}.proof`);
    }
    if (changes.length + tombstones.length > maxRequestRows) {
        throw new SyncError('payload_too_large', `Request has more than ${maxRequestRows} rows`);
    }
    const dataIndex = changes.findIndex(({ data }) => JSON.stringify(data).length > maxDataBytes);
    if (dataIndex >= 0) {
        const message = `data exceeds ${maxDataBytes} bytes`;
        throw new SyncError('invalid_request', message, `changes.${dataIndex}.data`);
    }
}

export function checkWinnerSize(winners, { maxPageBytes }) {
    if (winners.length > 1 && countBytes(winners) > maxPageBytes) {
        throw new SyncError('payload_too_large', `The winners exceed ${maxPageBytes} bytes`);
    }
}

/** Rejects growth beyond a limit. The byte limit is higher when only tombstones are `accepted`. */
export function checkQuota(previousEntriesByKey, entriesByKey, accepted, limits) {
    const exceedsLimit = (countUsage, limit) =>
        countUsage(Object.values(entriesByKey)) >
        Math.max(limit, countUsage(Object.values(previousEntriesByKey)));
    const byteFactor = countRecords(accepted) > 0 ? 1 : DELETION_QUOTA_FACTOR;
    if (
        exceedsLimit(countRecords, limits.maxGroupRecords) ||
        exceedsLimit(countBytes, limits.maxGroupBytes * byteFactor)
    ) {
        throw new SyncError(
            'quota_exceeded',
            'Group would exceed maxGroupRecords or maxGroupBytes',
        );
    }
}
