/** The requests of one run or join. It bounds how many of them can pass without progress. */
import { SCHEMA_VERSION } from '../../records/schemas';
import { MAX_DATE, MIN_DATE } from '../../utils/calendar';
import { getRowKey } from './conflicts/rows';
import { SyncError } from './SyncError';
import { createWireFormat } from './wireFormat';

const MAX_REQUESTS_WITHOUT_PROGRESS = 10;

/** A session that has had a response repeats a lost request, up to this many times in a row. */
const MAX_RETRY_COUNT = 3;

/** A server's clock outside the app's range of dates is ignored. */
function measureClockOffset({ currentTime }, now) {
    const isPlausible = currentTime >= Date.parse(MIN_DATE) && currentTime <= Date.parse(MAX_DATE);
    return isPlausible ? currentTime - now : null;
}

/** The server cannot forge a new value of this, so it can claim progress only finitely often. */
function identifyVersion({ table, id, version: { generation, record } }) {
    return `${getRowKey({ table, id })}/${generation}/${record?.updatedAt}`;
}

/** Returns the one of `rows` that the `field` of a 422 names, such as `changes.3.data`. */
function findRefusedRow({ code, field }, upload, rows) {
    const match = code === 'invalid_request' && /^(changes|tombstones)\.(\d+)/.exec(field ?? '');
    const refusedVersion = match && upload[match[1]][match[2]];
    return refusedVersion && rows.find((row) => getRowKey(row) === getRowKey(refusedVersion));
}

/**
 * @param {object} services
 * @param {import('./connectionStorage').Credentials} credentials
 * @param {{isCancelled: () => boolean, isReachable?: boolean}} options `isReachable` says that the
 *     server has just answered, so that even the first request is repeated when lost.
 */
export function createRequestSession(services, { syncCode, syncKey }, options) {
    const { clock, getRandomBytes, syncClient } = services;
    const wireFormat = createWireFormat(syncCode, getRandomBytes);
    const seenVersions = new Set();
    let { isReachable = false } = options;
    let requestsWithoutProgress = 0;

    async function sendRequest(body, retryCount = 0) {
        if (options.isCancelled()) {
            throw new SyncError('cancelled', 'Sync was turned off during the run');
        }
        try {
            const page = await syncClient.exchangeRows(syncKey, body);
            isReachable = true;
            return page;
        } catch (error) {
            if (error.code === 'network_error' && isReachable && retryCount < MAX_RETRY_COUNT) {
                return sendRequest(body, retryCount + 1);
            }
            throw error;
        }
    }

    function reportProgress() {
        requestsWithoutProgress = 0;
    }

    /**
     * Uploads `rows` if `since` is the group's last revision, and downloads the page after `since`.
     * A 422 that names one of `rows` has it as `refusedRow`.
     *
     * @returns {Promise<{entries: object[], cursor: number, hasMore: boolean, clockOffsetMs: ?number}>}
     * @throws {SyncError}
     */
    async function exchangeRows(since, rows = [], historyId = undefined) {
        requestsWithoutProgress += 1;
        if (requestsWithoutProgress > MAX_REQUESTS_WITHOUT_PROGRESS) {
            const message = `${MAX_REQUESTS_WITHOUT_PROGRESS} requests in a row made no progress`;
            throw new SyncError('no_progress', message);
        }
        const upload = await wireFormat.createUpload(rows, historyId);
        const { changes, tombstones } = upload;
        const page = await sendRequest({
            since,
            changes,
            tombstones,
            schemaVersion: SCHEMA_VERSION,
            requireLatest: true,
        }).catch((error) => {
            throw Object.assign(error, { refusedRow: findRefusedRow(error, upload, rows) });
        });
        if (page.isStored === undefined) {
            throw new SyncError('outdated_server', 'The response has no isStored');
        }
        const clockOffsetMs = measureClockOffset(page, clock.now());
        const entries = await wireFormat.readPage(page, upload);
        const seenCount = seenVersions.size;
        entries
            .filter(({ version }) => version !== null)
            .forEach((entry) => seenVersions.add(identifyVersion(entry)));
        if (seenVersions.size > seenCount) {
            reportProgress();
        }
        return { entries, cursor: page.serverTime, hasMore: page.hasMore, clockOffsetMs };
    }

    return { exchangeRows, reportProgress };
}
