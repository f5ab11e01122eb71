/** Encrypts the payloads of changes, and authenticates tombstones. */
import { gcm } from '@noble/ciphers/aes.js';
import { bytesToUtf8, concatBytes, equalBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64 } from '@scure/base';

export const NONCE_BYTE_COUNT = 12;
const PADDING_BLOCK_BYTE_COUNT = 128;
const SPACE_BYTE = 0x20;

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

/** Returns the change that holds `payload` for `header`, which is `{table, id, updatedAt}`. */
export function encryptChange(header, payload, key, nonce) {
    const plaintext = padJson(utf8ToBytes(JSON.stringify(payload)));
    const ciphertext = concatBytes(nonce, createCipher(key, nonce, header).encrypt(plaintext));
    return { ...header, data: { ciphertext: base64.encode(ciphertext) } };
}

/** Returns the payload of `change`, or null when it fails authentication. */
export function decryptChange(change, key) {
    try {
        const bytes = base64.decode(change.data.ciphertext);
        const cipher = createCipher(key, bytes.slice(0, NONCE_BYTE_COUNT), change);
        return JSON.parse(bytesToUtf8(cipher.decrypt(bytes.slice(NONCE_BYTE_COUNT))));
    } catch {
        return null;
    }
}

/** Returns `generation`, a dot, and an HMAC-SHA-256 that binds it to the tombstone's fields. */
export function createProof({ table, id, deletedAt }, generation, key) {
    const message = utf8ToBytes(JSON.stringify([table, id, deletedAt, generation]));
    return `${generation}.${base64.encode(hmac(sha256, key, message))}`;
}

/** Returns the generation that the `proof` of `tombstone` authenticates, or null. */
export function verifyProof(tombstone, key) {
    const proof = tombstone.proof ?? '';
    const generation = Number.parseInt(proof, 10);
    const expectedProof = createProof(tombstone, generation, key);
    return equalBytes(utf8ToBytes(proof), utf8ToBytes(expectedProof)) ? generation : null;
}
