/** Converts rows to the changes and tombstones of a request, and a page to received entries. */
import { z } from 'zod';

import { RECORD_SCHEMAS, SCHEMA_VERSION, SERIES_TABLES, TABLE_NAMES } from '../../records/schemas';
import { upgradeRecord } from '../../records/upgrade';
import { getVersion } from './conflicts/rows';
import { createTombstone } from './conflicts/versions';
import {
    createProof,
    decryptChange,
    encryptChange,
    NONCE_BYTE_COUNT,
    verifyProof,
} from './encryption';
import { mapChunks } from './mapChunks';
import { deriveEncryptionKey, deriveHistoryId, deriveProofKey } from './syncCode';
import { SyncError } from './SyncError';

/** Rows per turn of the event loop. Their nonces must fit expo-crypto's 1,024 bytes per call. */
const CHUNK_SIZE = 25;

/** The defaults describe a version 1 payload, which has only `schemaVersion` and `record`. */
const payloadSchema = z.object({
    generation: z.int().nonnegative().default(0),
    groupTimestamps: z.record(z.string(), z.int().nonnegative()).default({}),
    historyId: z.string().optional(),
});

/** The server keeps the later timestamp, so an upload must exceed the one that it stores. */
function getUploadTimestamp({ updatedAt, serverUpdatedAt }) {
    return Math.max(updatedAt, (serverUpdatedAt ?? -1) + 1);
}

/** Only a forged version can hold the largest timestamp, above which no upload is possible. */
export function canUpload(row) {
    return Number.isSafeInteger(getUploadTimestamp(row));
}

function readPayload({ table, id }, payload) {
    if (payload?.schemaVersion > SCHEMA_VERSION) {
        throw new SyncError(
            'newer_schema',
            `schemaVersion ${payload.schemaVersion} is above the supported ${SCHEMA_VERSION}`,
        );
    }
    const metadata = payloadSchema.safeParse(payload).data;
    const record = TABLE_NAMES.includes(table)
        ? RECORD_SCHEMAS[table].safeParse(upgradeRecord(table, payload?.record)).data
        : undefined;
    if (!metadata || record?.id !== id) {
        return { version: null };
    }
    const { generation, groupTimestamps, historyId } = metadata;
    return {
        version: { generation, record, updatedAt: record.updatedAt, groupTimestamps },
        historyId,
        isVersion1Series: payload.schemaVersion === 1 && SERIES_TABLES.includes(table),
    };
}

/** Creates the converter for the group of `syncCode`. */
export function createWireFormat(syncCode, getRandomBytes) {
    const encryptionKey = deriveEncryptionKey(syncCode);
    const proofKey = deriveProofKey(syncCode);
    const defaultHistoryId = deriveHistoryId(syncCode);

    function toChange(row, historyId, nonce) {
        const { table, id, generation, groupTimestamps, record } = row;
        const payload = {
            schemaVersion: SCHEMA_VERSION,
            generation,
            groupTimestamps,
            record,
            ...(historyId !== defaultHistoryId && { historyId }),
        };
        const header = { table, id, updatedAt: getUploadTimestamp(row) };
        return encryptChange(header, payload, encryptionKey, nonce);
    }

    function toTombstone(row) {
        const tombstone = { table: row.table, id: row.id, deletedAt: getUploadTimestamp(row) };
        return { ...tombstone, proof: createProof(tombstone, row.generation, proofKey) };
    }

    function readTombstone(tombstone) {
        const { table, id, deletedAt } = tombstone;
        const generation = verifyProof(tombstone, proofKey);
        const version = generation === null ? null : createTombstone(generation, deletedAt);
        return { table, id, serverUpdatedAt: deletedAt, isTombstone: true, version };
    }

    return {
        /** Returns the `changes` and `tombstones` of `rows`, and the rows that became changes. */
        async createUpload(rows, historyId = defaultHistoryId) {
            const recordRows = rows.filter(({ record }) => record);
            const changes = await mapChunks(recordRows, CHUNK_SIZE, async (chunk) => {
                const nonces = await getRandomBytes(chunk.length * NONCE_BYTE_COUNT);
                return chunk.map((row, index) => {
                    const offset = index * NONCE_BYTE_COUNT;
                    return toChange(
                        row,
                        historyId,
                        nonces.slice(offset, offset + NONCE_BYTE_COUNT),
                    );
                });
            });
            const tombstones = await mapChunks(
                rows.filter(({ record }) => !record),
                CHUNK_SIZE,
                (chunk) => chunk.map(toTombstone),
            );
            return { changes, tombstones, recordRows };
        },

        /**
         * Authenticates a page. The changes that echo `upload` need no decryption.
         *
         * @returns {Promise<import('./conflicts/rows').ReceivedEntry[]>}
         * @throws {SyncError} newer_schema
         */
        async readPage({ changes, tombstones }, upload) {
            const sentRowsByCiphertext = new Map(
                upload.changes.map(({ data }, index) => [
                    data.ciphertext,
                    upload.recordRows[index],
                ]),
            );
            const readChange = (change) => {
                const { table, id, updatedAt } = change;
                const sentRow = sentRowsByCiphertext.get(change.data.ciphertext);
                const content =
                    sentRow?.table === table && sentRow.id === id
                        ? { version: getVersion(sentRow) }
                        : readPayload(change, decryptChange(change, encryptionKey));
                return { table, id, serverUpdatedAt: updatedAt, isTombstone: false, ...content };
            };
            return [
                ...(await mapChunks(changes, CHUNK_SIZE, (chunk) => chunk.map(readChange))),
                ...(await mapChunks(tombstones, CHUNK_SIZE, (chunk) => chunk.map(readTombstone))),
            ];
        },
    };
}
