import { EditError } from '@paytide/mobile/src/records';
import { SyncError } from '@paytide/mobile/src/services/sync/SyncError';
import { buildAccount, buildRecords } from '@paytide/mobile/testing/recordFactories';

import { createFakeSync } from '../../fakeSync';
import { connectPhones, createPhone, syncInOrder } from './phones';
import { createRandom, pickEdit } from './randomEdits';

const DAY_MS = 24 * 60 * 60 * 1000;
const START_TIME = Date.parse('2027-01-13T09:00');
const CLOCK_OFFSETS_MS = [0, DAY_MS, -DAY_MS];
const STEP_COUNT = 40;
const SETTLING_PASS_COUNT = 4;

/**
 * Runs three phones through random edits, syncs and faults, then lets them sync undisturbed.
 *
 * @returns {Promise<{phones: object[], writtenRows: object[]}>} `writtenRows` are all the rows
 *     that an edit wrote, each with the `previousTimestamp` of the version that it replaced.
 */
export async function runSimulation(seed) {
    const random = createRandom(seed);
    // Small limits put page and batch boundaries inside single edits.
    const server = createFakeSync({ maxPageRows: 5, maxRequestRows: 10 });
    const writtenRows = [];
    let elapsedMs = 0;
    let idCount = 0;
    const createId = () => `id${(idCount += 1)}`;

    const phones = [];
    for (const offsetMs of CLOCK_OFFSETS_MS) {
        const records = phones.length === 0 ? buildRecords({ accounts: [buildAccount()] }) : {};
        const clock = { now: () => START_TIME + offsetMs + elapsedMs };
        phones.push(await createPhone(server.client, { records, clock, createId }));
    }
    await connectPhones(phones);
    const backups = [server.createBackup()];

    async function commitEdit(phone, edit, input) {
        const previousRows = await phone.listRows();
        const undoChangeSet = await phone.commitEdit(edit, input);
        for (const row of await phone.listRows()) {
            const previousRow = previousRows.find(({ id }) => id === row.id);
            if (row.data !== previousRow?.data) {
                writtenRows.push({ ...row, previousTimestamp: previousRow?.updated_at ?? 0 });
            }
        }
        return undoChangeSet;
    }

    async function commitRandomEdit(phone) {
        const { today } = phone.getState().session;
        try {
            const edit = pickEdit(phone.getRecords(), today, random, createId());
            const undoChangeSet = await commitEdit(phone, ...edit);
            if (random.nextInteger(10) === 0) {
                await commitEdit(phone, () => undoChangeSet);
            }
        } catch (error) {
            if (!(error instanceof EditError)) {
                throw error;
            }
        }
    }

    async function syncWithFaults(phone) {
        phone.interceptExchange = async (sendRequest) => {
            const faultIndex = random.nextInteger(12);
            if (faultIndex === 0) {
                throw new SyncError('network_error', 'The request was lost');
            }
            const response = await sendRequest();
            if (faultIndex === 1) {
                throw new SyncError('network_error', 'The response was lost');
            }
            if (faultIndex <= 3) {
                await commitRandomEdit(phone);
            }
            return response;
        };
        await phone.syncNow();
        phone.interceptExchange = (sendRequest) => sendRequest();
        expect([null, 'network_error']).toContain(phone.getStatus().errorCode);
    }

    for (let step = 0; step < STEP_COUNT; step += 1) {
        elapsedMs += random.pickItem([0, 1000, DAY_MS / 4, 2 * DAY_MS]);
        const phone = random.pickItem(phones);
        const actionIndex = random.nextInteger(20);
        if (actionIndex < 11) {
            await commitRandomEdit(phone);
        } else if (actionIndex < 18) {
            await syncWithFaults(phone);
        } else if (actionIndex === 18) {
            backups.push(server.createBackup());
        } else {
            server.restoreBackup(random.pickItem(backups));
        }
    }
    for (let pass = 0; pass < SETTLING_PASS_COUNT; pass += 1) {
        await syncInOrder(...phones);
    }
    return { phones, writtenRows };
}
