import { EditError } from '@paytide/mobile/src/records';
import { reverseOutcome } from '@paytide/mobile/src/services/sync/conflicts/reviewItems';
import { SyncError } from '@paytide/mobile/src/services/sync/SyncError';
import { confirmReviewItem } from '@paytide/mobile/src/store/sync/review';

import { createFakeSync } from '../../fakeSync';
import { createEditLedger } from './editLedger';
import { connectPhones, createPhone } from './phones';
import { createRandom, pickEdit } from './randomEdits';
import { createSharedClock } from './syncedPhones';
import { PLAN_RECORDS } from './twoPhonePlan';

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_OFFSETS_MS = [0, DAY_MS, -DAY_MS];
const STEP_COUNT = 40;
const SETTLING_PASS_COUNT = 4;

/**
 * Runs three phones through random edits, answers, syncs and faults, then lets them sync
 * undisturbed. With `restoresServer`, the server also returns to earlier backups.
 *
 * @returns {Promise<{phones: object[], ledger: ReturnType<createEditLedger>}>}
 */
export async function runSimulation(seed, { restoresServer = false } = {}) {
    const random = createRandom(seed);
    const ledger = createEditLedger();
    const sharedClock = createSharedClock();
    // Small pages put their boundaries inside single edits.
    const server = createFakeSync({ clock: sharedClock, maxPageRows: 5 });
    let idCount = 0;
    const createId = () => `id${(idCount += 1)}`;

    const phones = [];
    for (const offsetMs of CLOCK_OFFSETS_MS) {
        const records = phones.length === 0 ? PLAN_RECORDS : {};
        const clock = { now: () => sharedClock.now() + offsetMs };
        phones.push(await createPhone(server.client, { records, clock, createId }));
    }
    await connectPhones(phones);
    const backups = [server.createBackup()];

    async function commitEdit(phone, edit, input) {
        ledger.recordReviewItems(phone.getState().review);
        const recordsBefore = phone.getRecords();
        const undoEdit = await phone.commitEdit(edit, input);
        ledger.recordEdit(recordsBefore, phone.getRecords());
        return undoEdit;
    }

    async function answerRandomItem(phone) {
        const item = random.pickItem(phone.getReviewItems());
        if (item && item.kind !== 'check' && random.nextInteger(2) === 0) {
            await commitEdit(phone, reverseOutcome, item);
        } else if (item) {
            await phone.dispatch(confirmReviewItem(item));
        }
    }

    async function syncPhone(phone) {
        await phone.syncNow();
        ledger.recordReviewItems(phone.getState().review);
    }

    async function commitRandomEdit(phone) {
        const { today } = phone.getState().session;
        try {
            const edit = pickEdit(phone.getRecords(), today, random, createId());
            const undoEdit = await commitEdit(phone, ...edit);
            if (random.nextInteger(10) === 0) {
                await commitEdit(phone, undoEdit);
            }
        } catch (error) {
            if (!(error instanceof EditError)) {
                throw error;
            }
        }
    }

    async function syncWithFaults(phone) {
        phone.interceptExchange = async (sendRequest) => {
            ledger.recordReviewItems(phone.getState().review);
            const faultIndex = random.nextInteger(16);
            if (faultIndex === 0) {
                throw new SyncError('network_error', 'The request was lost');
            }
            const response = await sendRequest();
            if (faultIndex === 1) {
                throw new SyncError('internal_error', 'The response was lost');
            }
            if (faultIndex === 2) {
                await commitRandomEdit(phone);
            }
            return response;
        };
        await syncPhone(phone);
        phone.interceptExchange = (sendRequest) => sendRequest();
        expect([null, 'network_error', 'internal_error']).toContain(phone.getStatus().errorCode);
    }

    for (let step = 0; step < STEP_COUNT; step += 1) {
        sharedClock.advance(random.pickItem([0, 1000, DAY_MS / 4, DAY_MS]));
        const phone = random.pickItem(phones);
        const actionIndex = random.nextInteger(20);
        if (actionIndex < 11) {
            await commitRandomEdit(phone);
        } else if (actionIndex < 18) {
            await syncWithFaults(phone);
        } else if (!restoresServer) {
            await answerRandomItem(phone);
        } else if (actionIndex === 18) {
            backups.push(server.createBackup());
        } else {
            server.restoreBackup(random.pickItem(backups));
        }
    }
    for (let pass = 0; pass < SETTLING_PASS_COUNT; pass += 1) {
        for (const phone of phones) {
            await syncPhone(phone);
        }
    }
    return { phones, ledger };
}
