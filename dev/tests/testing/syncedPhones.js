import { encryptRow } from '@paytide/mobile/src/services/sync/encryption';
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

/** Returns two phones that share RENT_RECORDS through a fake server with `limits`. */
export async function createSyncedPhones(limits) {
    const server = createFakeSync(limits);
    const first = await createPhone(server.client, { records: RENT_RECORDS });
    const second = await createPhone(server.client);
    const syncCode = await connectPhones([first, second]);
    return { server, first, second, syncCode };
}

export function listExpenseNames(phone) {
    return phone.getRecords().expenses.map(({ name }) => name);
}

/** Uploads, from a third device, an expense that fails this release's validation. */
export async function uploadInvalidExpense({ server, syncCode }, schemaVersion) {
    const row = { table: 'expenses', id: 'invalid', updatedAt: 9, record: { id: 'invalid' } };
    const change = encryptRow(
        row,
        deriveEncryptionKey(syncCode),
        new Uint8Array(12),
        schemaVersion,
    );
    const { syncKey } = await server.client.registerDevice({
        joinToken: deriveJoinToken(syncCode),
    });
    await server.client.exchangeRows(syncKey, { since: 0, changes: [change], tombstones: [] });
}
