import { updateSeries } from '@paytide/mobile/src/records';
import { createDatabase } from '@paytide/mobile/src/services/database/database';
import { reverseOutcome } from '@paytide/mobile/src/services/sync/conflicts/reviewItems';
import { joinCloudCopy } from '@paytide/mobile/src/store/sync/connection';
import { confirmReviewItem } from '@paytide/mobile/src/store/sync/review';
import { projectBalanceChanges } from '@paytide/mobile/testing/balanceChanges';
import { createFakeSecureStore } from '@paytide/mobile/testing/fakes/secureStore';
import { readFixture } from '@paytide/mobile/testing/fixtures/readFixture';
import { openSqliteConnection } from '@paytide/mobile/testing/sqliteConnection';

import { startFlaskServer } from './testing/flaskServer';
import { createPhone, freezeSyncTimers, syncInOrder } from './testing/phones';
import { encryptRecord } from './testing/syncedPhones';
import { listQuestions } from './testing/twoPhonePlan';

const { syncCode, devices } = JSON.parse(readFixture('history-v1-sync.json'));
const { fromDate, toDate, balanceChanges } = JSON.parse(readFixture('history-v1-expected.json'));
const { records: VERSION_1_RECORDS } = JSON.parse(readFixture('history-v1.json'));
const PHONE_BILL = VERSION_1_RECORDS.expenses.find(({ id }) => id === 'phone');
const TODAY = '2027-03-26';
const LATER_TIME = Date.parse('2027-03-27');

let server;

beforeAll(freezeSyncTimers);
beforeEach(async () => {
    server = await startFlaskServer({}, readFixture('history-v1-server.sqlite'));
});
afterEach(() => server.stopServer());

/** Sends a request as the group's second phone, which still runs version 1. */
function uploadAsVersion1({ changes = [], tombstones = [] }) {
    return server.client.exchangeRows(devices[1].syncKey, { since: 0, changes, tombstones });
}

function changePhoneBill(fields) {
    const record = { ...PHONE_BILL, ...fields, updatedAt: LATER_TIME };
    return { changes: [encryptRecord(syncCode, 'expenses', record, 1)] };
}

/** Opens the first phone's version 1 database, after `sql` has run on it, and syncs. */
async function upgradeFirstPhone(sql = '') {
    const connection = await openSqliteConnection(readFixture('history-v1.sqlite'));
    await connection.execAsync(`SELECT 1; ${sql}`);
    const secureStore = createFakeSecureStore();
    const { connectionId, syncKey } = devices[0];
    const credentials = JSON.stringify({ connectionId, syncCode, syncKey });
    await secureStore.setItem('paytide.syncCredentials', credentials);
    const phone = await createPhone(server.client, {
        connection,
        database: createDatabase(async () => connection),
        secureStore,
        settings: { syncEnabled: true },
        today: TODAY,
    });
    await phone.listRows();
    await phone.syncNow();
    return phone;
}

async function joinNewPhone() {
    const phone = await createPhone(server.client, { today: TODAY });
    await phone.dispatch(joinCloudCopy(syncCode));
    return phone;
}

function expectVersion1Balances(phone) {
    for (const accountId of ['personal', 'joint']) {
        expect(projectBalanceChanges(phone.getRecords(), fromDate, toDate, [accountId])).toEqual(
            balanceChanges[accountId],
        );
    }
    expect(phone.getStatus()).toMatchObject({ errorCode: null, skippedRowCount: 0 });
    expect(listQuestions(phone)).toEqual([]);
}

test('a version 1 cloud copy opens on a new phone with every balance', async () => {
    expectVersion1Balances(await joinNewPhone());
});

test('an upgraded phone and a new one agree, whichever syncs first', async () => {
    const newPhone = await joinNewPhone();
    const upgradedPhone = await upgradeFirstPhone();

    await syncInOrder(newPhone, upgradedPhone);

    expectVersion1Balances(upgradedPhone);
    expectVersion1Balances(newPhone);
});

test('an upgraded phone sends every tombstone again with a proof', async () => {
    const { tombstones: oldTombstones } = await uploadAsVersion1({});

    await upgradeFirstPhone();

    const { tombstones } = await uploadAsVersion1({});
    expect(oldTombstones.length).toBeGreaterThan(3);
    expect(tombstones.filter(({ proof }) => proof)).toHaveLength(oldTombstones.length);
});

test("a version 1 phone's last edit arrives, and its next is refused", async () => {
    await uploadAsVersion1(changePhoneBill({ name: 'Mobile' }));

    const phone = await upgradeFirstPhone();

    expect(phone.getState().records.expenses.phone.name).toBe('Mobile');
    await expect(uploadAsVersion1(changePhoneBill({ name: 'Refused' }))).rejects.toMatchObject({
        code: 'newer_schema',
    });
});

test('an edit that was pending on version 1 drops no newer one silently', async () => {
    const newPhone = await joinNewPhone();
    await newPhone.commitEdit(updateSeries, { id: 'phone', icon: 'wifi' });
    await newPhone.syncNow();

    const phone = await upgradeFirstPhone(
        `UPDATE records SET is_pending = 1, updated_at = ${LATER_TIME},
         data = json_set(data, '$.name', 'Mobile', '$.updatedAt', ${LATER_TIME}) WHERE id = 'phone'`,
    );

    expect(phone.getState().records.expenses.phone.name).toBe('Mobile');
    expect(phone.getReviewItems().map(({ droppedValues }) => droppedValues)).toContainEqual({
        icon: 'wifi',
    });
});

test('a record that version 1 created again wins over its older tombstone', async () => {
    await uploadAsVersion1(changePhoneBill({ id: 'magazine', name: 'Magazine' }));

    const phone = await upgradeFirstPhone();

    expect(phone.getState().records.expenses.magazine.name).toBe('Magazine');
});

describe("a version 1 phone's deletion", () => {
    const hasPhoneBill = (phone) => 'phone' in phone.getState().records.expenses;

    /** Returns a version 2 phone that had the bill before its proofless tombstone arrived. */
    async function receiveDeletion() {
        await uploadAsVersion1({
            tombstones: [{ table: 'expenses', id: 'phone', deletedAt: LATER_TIME }],
        });
        return upgradeFirstPhone();
    }

    test('deletes nothing, and asks', async () => {
        const phone = await receiveDeletion();

        expect(hasPhoneBill(phone)).toBe(true);
        expect(listQuestions(phone)).toEqual(['deletionRequest expenses/phone']);
    });

    test('is ignored by a phone that lacks the record', async () => {
        await receiveDeletion();

        const newPhone = await joinNewPhone();

        expect([hasPhoneBill(newPhone), listQuestions(newPhone)]).toEqual([false, []]);
    });

    test('removes the series with its amounts after "Delete"', async () => {
        const phone = await receiveDeletion();

        await phone.commitEdit(reverseOutcome, phone.getReviewItems()[0]);

        expect(JSON.stringify(phone.getState().records.amountSegments)).not.toContain('"phone"');
        expect([hasPhoneBill(phone), listQuestions(phone)]).toEqual([false, []]);
    });

    test('stays without effect after "Keep", even when it gains a proof', async () => {
        const phone = await receiveDeletion();
        await phone.dispatch(confirmReviewItem(phone.getReviewItems()[0]));
        await phone.syncNow();

        const deletingPhone = await upgradeFirstPhone(
            `UPDATE records SET data = NULL, updated_at = ${LATER_TIME} WHERE id = 'phone'`,
        );
        await phone.syncNow();

        expect([phone, deletingPhone].map(hasPhoneBill)).toEqual([true, true]);
    });
});
