/** Converts between rows and the encrypted changes that the server stores. */
import { gcm } from '@noble/ciphers/aes.js';
import { bytesToUtf8, concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';

import { RECORD_SCHEMAS, SCHEMA_VERSION, TABLE_NAMES } from '../../records/schemas';
import { upgradeRecord } from '../../records/upgrade';
import { mapChunks } from './mapChunks';
import { SyncError } from './SyncError';

const NONCE_BYTE_COUNT = 12;
const PADDING_BLOCK_BYTE_COUNT = 128;
const SPACE_BYTE = 0x20;

/** Rows per turn of the event loop. Their nonces must fit expo-crypto's 1,024 bytes per call. */
const CHUNK_SIZE = 25;

/** The associated data binds the ciphertext to `table`, `id` and `updatedAt`. */
function createCipher(key, nonce, { table, id, updatedAt }) {
    return gcm(key, nonce, utf8ToBytes(JSON.stringify([table, id, updatedAt])));
}

/** Appends spaces, which JSON ignores, so that the length does not leak an amount's digit count. */
function padJson(bytes) {
    const blockCount = Math.ceil(bytes.length / PADDING_BLOCK_BYTE_COUNT);
    const paddedBytes = new Uint8Array(blockCount * PADDING_BLOCK_BYTE_COUNT).fill(SPACE_BYTE);
    paddedBytes.set(bytes);
    return paddedBytes;
}

/** Returns the change for `row`, with `schemaVersion` and the record inside its ciphertext. */
export function encryptRow(row, key, nonce, schemaVersion = SCHEMA_VERSION) {
    const { table, id, updatedAt, record } = row;
    const plaintext = padJson(utf8ToBytes(JSON.stringify({ schemaVersion, record })));
    const ciphertext = concatBytes(nonce, createCipher(key, nonce, row).encrypt(plaintext));
    return { table, id, updatedAt, data: { ciphertext: base64.encode(ciphertext) } };
}

/** Encrypts each of `rows` under a fresh random nonce. */
export function encryptRows(rows, key, getRandomBytes) {
    return mapChunks(rows, CHUNK_SIZE, async (chunk) => {
        const nonces = await getRandomBytes(chunk.length * NONCE_BYTE_COUNT);
        return chunk.map((row, index) => {
            const offset = index * NONCE_BYTE_COUNT;
            return encryptRow(row, key, nonces.slice(offset, offset + NONCE_BYTE_COUNT));
        });
    });
}

function decryptPayload(change, key) {
    try {
        const bytes = base64.decode(change.data.ciphertext);
        const cipher = createCipher(key, bytes.slice(0, NONCE_BYTE_COUNT), change);
        return JSON.parse(bytesToUtf8(cipher.decrypt(bytes.slice(NONCE_BYTE_COUNT))));
    } catch {
        return null;
    }
}

function decryptChange(change, key) {
    const { table, id, updatedAt } = change;
    const payload = decryptPayload(change, key);
    if (payload?.schemaVersion > SCHEMA_VERSION) {
        throw new SyncError(
            'newer_schema',
            `schemaVersion ${payload.schemaVersion} is above the supported ${SCHEMA_VERSION}`,
        );
    }
    const record = TABLE_NAMES.includes(table)
        ? RECORD_SCHEMAS[table].safeParse(upgradeRecord(table, payload?.record)).data
        : undefined;
    return record?.id === id && record.updatedAt === updatedAt
        ? [{ table, id, updatedAt, record, isPending: false }]
        : [];
}

/**
 * Returns the rows of `changes`, without those that fail decryption or validation.
 *
 * @throws {SyncError} newer_schema
 */
export function decryptChanges(changes, key) {
    return mapChunks(changes, CHUNK_SIZE, (chunk) =>
        chunk.flatMap((change) => decryptChange(change, key)),
    );
}
