/** The sync code: 120 random bits as six groups of four Crockford base32 characters. */
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';
import { z } from 'zod';

const CODE_BYTE_COUNT = 15;
const CODE_LENGTH = 24;
const KEY_BYTE_COUNT = 32;
const HISTORY_ID_BYTE_COUNT = 8;

function formatSyncCode(bytes) {
    return base32crockford.encode(bytes).match(/.{4}/g).join('-');
}

/** Removes spaces and dashes, including those that a messaging app substitutes. */
function removeSeparators(text) {
    return text.replace(/[\s\u2010-\u2015-]/g, '');
}

export async function generateSyncCode(getRandomBytes) {
    return formatSyncCode(await getRandomBytes(CODE_BYTE_COUNT));
}

/** Parses typed or pasted text to the canonical code. Each message is a translation code. */
export const syncCodeSchema = z
    .string()
    .overwrite(removeSeparators)
    .min(1, 'syncCodeRequired')
    .regex(/^[0-9A-TV-Z]*$/i, 'syncCodeCharacters')
    .length(CODE_LENGTH, 'syncCodeLength')
    .transform((characters) => formatSyncCode(base32crockford.decode(characters)));

function deriveKey(syncCode, purpose) {
    const secret = base32crockford.decode(removeSeparators(syncCode));
    return hkdf(sha256, secret, utf8ToBytes('paytide-sync'), utf8ToBytes(purpose), KEY_BYTE_COUNT);
}

/** Returns the value that identifies the code's group to the server. */
export function deriveJoinToken(syncCode) {
    return bytesToHex(deriveKey(syncCode, 'join-token'));
}

/** Returns the AES-256 key of the group's records, which never leaves the phone. */
export function deriveEncryptionKey(syncCode) {
    return deriveKey(syncCode, 'record-encryption');
}

/** Returns the HMAC key that authenticates the group's tombstones, which never leaves the phone. */
export function deriveProofKey(syncCode) {
    return deriveKey(syncCode, 'tombstone-proof');
}

/** Returns the id of a history that began with this code's cloud copy. */
export function deriveHistoryId(syncCode) {
    return bytesToHex(deriveKey(syncCode, 'history-id').slice(0, HISTORY_ID_BYTE_COUNT));
}
