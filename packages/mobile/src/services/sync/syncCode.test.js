import { hkdfSync } from 'node:crypto';

import { deriveEncryptionKey, deriveJoinToken, generateSyncCode, syncCodeSchema } from './syncCode';

const SYNC_CODE = '000G-40R4-0M30-E209-185G-R38E';
const CODE_BYTES = Uint8Array.from({ length: 15 }, (_, index) => index);

test('a code is 120 random bits in six groups of four', async () => {
    const getRandomBytes = async (byteCount) => CODE_BYTES.slice(0, byteCount);

    expect(await generateSyncCode(getRandomBytes)).toBe(SYNC_CODE);
});

test.each([
    ['lower case', '000g-40r4-0m30-e209-185g-r38e'],
    ['no separators', '000G40R40M30E209185GR38E'],
    ['spaces and a line break', ' 000G 40R4 0M30\nE209 185G R38E '],
    ['en dashes', '000G–40R4–0M30–E209–185G–R38E'],
    ['O for 0 and I for 1', 'OoOG-4OR4-OM3O-E2O9-I85G-R38E'],
    ['l for 1', '000G-40R4-0M30-E209-l85G-R38E'],
])('a code with %s is accepted', (_form, text) => {
    expect(syncCodeSchema.parse(text)).toBe(SYNC_CODE);
});

test.each([
    [' - ', 'syncCodeRequired'],
    ['000G-40R4', 'syncCodeLength'],
    [`${SYNC_CODE}0`, 'syncCodeLength'],
    ['U00G-40R4-0M30-E209-185G-R38E', 'syncCodeCharacters'],
    ['é00G-40R4-0M30-E209-185G-R38E', 'syncCodeCharacters'],
])('"%s" is rejected with %s', (text, message) => {
    expect(syncCodeSchema.safeParse(text).error.issues[0].message).toBe(message);
});

// A change to either derivation would make existing cloud copies inaccessible.
test("the join token and the key agree with Node's HKDF-SHA-256", () => {
    const deriveHex = (purpose) =>
        Buffer.from(hkdfSync('sha256', CODE_BYTES, 'paytide-sync', purpose, 32)).toString('hex');

    expect(deriveJoinToken(SYNC_CODE)).toBe(deriveHex('join-token'));
    expect(Buffer.from(deriveEncryptionKey(SYNC_CODE)).toString('hex')).toBe(
        deriveHex('record-encryption'),
    );
});
