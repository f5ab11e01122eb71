import { updateSeries } from '@paytide/mobile/src/records';
import { encryptChange } from '@paytide/mobile/src/services/sync/encryption';
import { deriveEncryptionKey, deriveJoinToken } from '@paytide/mobile/src/services/sync/syncCode';
import {
    buildAccount,
    buildExpenseTables,
    buildRecords,
} from '@paytide/mobile/testing/recordFactories';

import { createFakeSync } from '../../fakeSync';
import { connectPhones, createPhone } from './phones';

/** One account with the bill 'rent', due on the 20th. */
export const RENT_RECORDS = buildRecords(
    { accounts: [buildAccount({ startBalance: 200_000 })] },
    buildExpenseTables({ anchorDate: '2027-01-20', amount: 120_000 }),
);

/** The true time, which the server and every phone with a correct clock read. */
export function createSharedClock(localTime = '2027-01-13T09:00') {
    let timestamp = Date.parse(localTime);
    return {
        now: () => timestamp,
        advance(durationMs) {
            timestamp += durationMs;
        },
    };
}

/**
 * Returns two phones that share `records` through a fake server with `limits`. The clock of the
 * first is `firstOffsetMs` ahead. `addPhone(options)` creates another, which has not joined.
 */
export async function createSyncedPhones(options = {}) {
    const { records = RENT_RECORDS, firstOffsetMs = 0, ...limits } = options;
    const clock = createSharedClock();
    const server = createFakeSync({ clock, ...limits });
    const addPhone = (phoneOptions) => createPhone(server.client, { clock, ...phoneOptions });
    const first = await addPhone({ records, clock: { now: () => clock.now() + firstOffsetMs } });
    const second = await addPhone();
    const syncCode = await connectPhones([first, second]);
    return { server, clock, first, second, syncCode, addPhone };
}

export function listExpenseNames(phone) {
    return phone.getRecords().expenses.map(({ name }) => name);
}

export function renameRent(phone, name) {
    return phone.commitEdit(updateSeries, { id: 'rent', name });
}

export async function readCursor({ services }) {
    return (await services.database.runTransaction((queries) => queries.readSyncState())).cursor;
}

/** Returns `uploadBody(body)`, which sends a sync request from one more device of the group. */
export async function registerUploader({ server, syncCode }) {
    const joinToken = deriveJoinToken(syncCode);
    const { syncKey } = await server.client.registerDevice({ joinToken });
    return (body) =>
        server.client.exchangeRows(syncKey, { since: 0, changes: [], tombstones: [], ...body });
}

/** Returns the change that an app of `schemaVersion` writes for `record`, with no other metadata. */
export function encryptRecord(syncCode, table, record, schemaVersion) {
    const header = { table, id: record.id, updatedAt: record.updatedAt };
    const key = deriveEncryptionKey(syncCode);
    return encryptChange(header, { schemaVersion, record }, key, new Uint8Array(12));
}

/** Uploads, from a third device, an expense that fails this release's validation. */
export async function uploadInvalidExpense(phones, schemaVersion) {
    const record = { id: 'invalid', updatedAt: 9 };
    const changes = [encryptRecord(phones.syncCode, 'expenses', record, schemaVersion)];
    const uploadBody = await registerUploader(phones);
    await uploadBody({ changes, schemaVersion });
}
