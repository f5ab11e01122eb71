import { createDecipheriv, randomBytes } from 'node:crypto';

import { buildExpense, buildSegment } from '../../../testing/recordFactories';
import { createAbsentRow, createRestoredRow } from './conflicts/rows';
import { createTombstone } from './conflicts/versions';
import { encryptChange } from './encryption';
import { deriveEncryptionKey } from './syncCode';
import { createWireFormat } from './wireFormat';

const SYNC_CODE = '0123-4567-89AB-CDEF-GHJK-MNPQ';
const OTHER_CODE = '1123-4567-89AB-CDEF-GHJK-MNPQ';
const KEY = deriveEncryptionKey(SYNC_CODE);
const RENT = buildExpense({ name: 'Café 🏠', updatedAt: 9 });
const RENT_ROW = {
    ...createRestoredRow('expenses', RENT),
    generation: 2,
    groupTimestamps: { icon: 0 },
};
const TOMBSTONE_ROW = { ...createAbsentRow(RENT_ROW), ...createTombstone(3, 50) };

const getRandomBytes = jest.fn(async (byteCount) => new Uint8Array(randomBytes(byteCount)));
const wireFormat = createWireFormat(SYNC_CODE, getRandomBytes);

async function readVersions(page) {
    const entries = await wireFormat.readPage(
        { changes: [], tombstones: [], ...page },
        { changes: [] },
    );
    return entries.map(({ version }) => version);
}

function encryptPayload(payload, header) {
    const fullHeader = { table: 'expenses', id: 'rent', updatedAt: 9, ...header };
    return encryptChange(fullHeader, payload, KEY, new Uint8Array(12));
}

test('a record and a tombstone survive the round trip with their generations', async () => {
    const upload = await wireFormat.createUpload([RENT_ROW, TOMBSTONE_ROW]);

    expect(await readVersions(upload)).toEqual([
        { generation: 2, record: RENT, updatedAt: 9, groupTimestamps: { icon: 0 } },
        { generation: 3, record: null, updatedAt: 50, groupTimestamps: {} },
    ]);
});

test('the ciphertext is the nonce, AES-256-GCM output and tag, in base64', async () => {
    const { changes } = await wireFormat.createUpload([RENT_ROW]);
    const bytes = Buffer.from(changes[0].data.ciphertext, 'base64');
    const decipher = createDecipheriv('aes-256-gcm', KEY, bytes.subarray(0, 12))
        .setAAD(Buffer.from('["expenses","rent",9]'))
        .setAuthTag(bytes.subarray(-16));

    const plaintext = Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]);

    expect(JSON.parse(plaintext)).toEqual({
        schemaVersion: 2,
        generation: 2,
        groupTimestamps: { icon: 0 },
        record: RENT,
    });
});

test("an upload is stamped above the server's version, and the record keeps its time", async () => {
    const upload = await wireFormat.createUpload([{ ...RENT_ROW, serverUpdatedAt: 70 }]);

    expect(upload.changes[0].updatedAt).toBe(71);
    expect(await readVersions(upload)).toMatchObject([{ updatedAt: 9 }]);
});

test("every row gets its own nonce, within expo-crypto's 1,024 bytes per call", async () => {
    const { changes } = await wireFormat.createUpload(Array(200).fill(RENT_ROW));

    expect(new Set(changes.map(({ data }) => data.ciphertext.slice(0, 16))).size).toBe(200);
    expect(Math.max(...getRandomBytes.mock.calls.flat())).toBeLessThanOrEqual(1024);
});

test('a small and a large amount give ciphertexts of one length', async () => {
    const { changes } = await wireFormat.createUpload(
        [1, 99_999_999_999].map((amount) =>
            createRestoredRow('amountSegments', buildSegment({ amount })),
        ),
    );

    expect(changes.map(({ data }) => data.ciphertext.length)).toEqual([380, 380]);
});

test('a version 1 payload is generation 0, with updatedAt for every group', async () => {
    const changes = [encryptPayload({ schemaVersion: 1, record: RENT })];

    expect(await readVersions({ changes })).toEqual([
        { generation: 0, record: RENT, updatedAt: 9, groupTimestamps: {} },
    ]);
});

test.each([
    ['another table', { table: 'incomeSources' }],
    ['another id', { id: 'other' }],
    ['another timestamp', { updatedAt: 2 }],
    ['no ciphertext', { data: {} }],
    ['a ciphertext that is not base64', { data: { ciphertext: '%' } }],
])('a change with %s has no version', async (_defect, fields) => {
    const { changes } = await wireFormat.createUpload([RENT_ROW]);

    expect(await readVersions({ changes: [{ ...changes[0], ...fields }] })).toEqual([null]);
});

test.each([
    ['another table', { table: 'incomeSources' }],
    ['another id', { id: 'other' }],
    ['another time', { deletedAt: 51 }],
    ['no proof', { proof: undefined }],
    ['a proof that is any text', { proof: 'proof' }],
])('a tombstone with %s has no version', async (_defect, fields) => {
    const { tombstones } = await wireFormat.createUpload([TOMBSTONE_ROW]);

    expect(await readVersions({ tombstones: [{ ...tombstones[0], ...fields }] })).toEqual([null]);
});

test('a tombstone whose proof names another generation has no version', async () => {
    const [tombstone] = (await wireFormat.createUpload([TOMBSTONE_ROW])).tombstones;
    const proof = tombstone.proof.replace(/^3/, '4');

    expect(await readVersions({ tombstones: [{ ...tombstone, proof }] })).toEqual([null]);
});

test("another group's record and tombstone have no version", async () => {
    const otherFormat = createWireFormat(OTHER_CODE, getRandomBytes);

    const upload = await otherFormat.createUpload([RENT_ROW, TOMBSTONE_ROW]);

    expect(await readVersions(upload)).toEqual([null, null]);
});

test.each([
    ['is invalid', buildExpense({ name: '' }), {}],
    ['has another id', RENT, { id: 'other' }],
    ['belongs to an unknown table', RENT, { table: 'constructor' }],
])('a record that %s has no version', async (_defect, record, header) => {
    const changes = [encryptPayload({ schemaVersion: 2, record }, header)];

    expect(await readVersions({ changes })).toEqual([null]);
});

test('a newer schemaVersion is an error', async () => {
    const changes = [encryptPayload({ schemaVersion: 3, record: RENT })];

    await expect(readVersions({ changes })).rejects.toMatchObject({ code: 'newer_schema' });
});
