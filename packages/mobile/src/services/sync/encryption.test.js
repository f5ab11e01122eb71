import { createDecipheriv, randomBytes } from 'node:crypto';

import { buildExpense, buildSegment } from '../../../testing/recordFactories';
import { decryptChanges, encryptRow, encryptRows } from './encryption';

const KEY = new Uint8Array(32).fill(7);
const NONCE = new Uint8Array(12).fill(9);

function buildRow(record = buildExpense({ name: 'Café 🏠' }), table = 'expenses') {
    return { table, id: record.id, updatedAt: record.updatedAt, record, isPending: false };
}

test('a row survives encryption and decryption', async () => {
    expect(await decryptChanges([encryptRow(buildRow(), KEY, NONCE)], KEY)).toEqual([buildRow()]);
});

test('the ciphertext is the nonce, AES-256-GCM output and tag, in base64', () => {
    const bytes = Buffer.from(encryptRow(buildRow(), KEY, NONCE).data.ciphertext, 'base64');
    const decipher = createDecipheriv('aes-256-gcm', KEY, bytes.subarray(0, 12))
        .setAAD(Buffer.from('["expenses","rent",1]'))
        .setAuthTag(bytes.subarray(-16));

    const plaintext = Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]);

    expect(JSON.parse(plaintext)).toEqual({ schemaVersion: 2, record: buildRow().record });
});

test("every row gets its own nonce, within expo-crypto's 1,024 bytes per call", async () => {
    const getRandomBytes = jest.fn(async (byteCount) => new Uint8Array(randomBytes(byteCount)));

    const changes = await encryptRows(Array(200).fill(buildRow()), KEY, getRandomBytes);

    expect(new Set(changes.map(({ data }) => data.ciphertext.slice(0, 16))).size).toBe(200);
    expect(Math.max(...getRandomBytes.mock.calls.flat())).toBeLessThanOrEqual(1024);
});

test('a small and a large amount give ciphertexts of one length', () => {
    const lengths = [1, 99_999_999_999].map((amount) => {
        const row = buildRow(buildSegment({ amount }), 'amountSegments');
        return encryptRow(row, KEY, NONCE).data.ciphertext.length;
    });

    expect(lengths).toEqual([380, 380]);
});

test.each([
    ['another table', { table: 'incomeSources' }],
    ['another id', { id: 'other' }],
    ['another timestamp', { updatedAt: 2 }],
    ['no ciphertext', { data: {} }],
    ['a ciphertext that is not base64', { data: { ciphertext: '%' } }],
])('a change with %s is skipped', async (_defect, fields) => {
    const change = { ...encryptRow(buildRow(), KEY, NONCE), ...fields };

    expect(await decryptChanges([change], KEY)).toEqual([]);
});

test('a change under another key is skipped', async () => {
    const change = encryptRow(buildRow(), new Uint8Array(32), NONCE);

    expect(await decryptChanges([change], KEY)).toEqual([]);
});

test.each([
    ['is invalid', buildRow(buildExpense({ name: '' }))],
    ['has another id', { ...buildRow(), id: 'other' }],
    ['belongs to an unknown table', buildRow(buildExpense(), 'constructor')],
])('a record that %s is skipped', async (_defect, row) => {
    expect(await decryptChanges([encryptRow(row, KEY, NONCE)], KEY)).toEqual([]);
});

test('a newer schemaVersion is an error', async () => {
    await expect(
        decryptChanges([encryptRow(buildRow(), KEY, NONCE, 3)], KEY),
    ).rejects.toMatchObject({
        code: 'newer_schema',
    });
});
