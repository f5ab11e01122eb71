import {
    createSeries,
    deleteAccount,
    deleteSeries,
    resetOccurrence,
    saveOccurrence,
    updateSeries,
} from '@paytide/mobile/src/records';
import { reverseOutcome } from '@paytide/mobile/src/services/sync/conflicts/reviewItems';
import { SyncError } from '@paytide/mobile/src/services/sync/SyncError';
import { loadStoredData } from '@paytide/mobile/src/store/startup';
import { joinCloudCopy } from '@paytide/mobile/src/store/sync/connection';
import { confirmReviewItem } from '@paytide/mobile/src/store/sync/review';
import { eraseAllData, replaceAllRecords } from '@paytide/mobile/src/store/userData';
import { buildExpenseTables, buildRecords } from '@paytide/mobile/testing/recordFactories';

import { freezeSyncTimers, isUpload, syncInOrder } from './testing/phones';
import { createSyncedPhones, listExpenseNames, RENT_RECORDS } from './testing/syncedPhones';
import {
    buildBillInput,
    editOnTwoPhones,
    listPayments,
    listQuestions,
    PLAN_RECORDS,
} from './testing/twoPhonePlan';

const rename = (name) => [updateSeries, { id: 'rent', name }];
const getRentName = (phone) => phone.getState().records.expenses.rent?.name;
const reverseFirstItem = (phone) => phone.commitEdit(reverseOutcome, phone.getReviewItems()[0]);

beforeAll(freezeSyncTimers);

describe('two values of one group', () => {
    const renameOnBoth = () => editOnTwoPhones(rename('Flat'), rename('Home'));

    test('are kept on the phone that saw both, and the later is in use', async () => {
        const { first, second } = await renameOnBoth();

        expect(first.getReviewItems()).toEqual([]);
        expect(second.getReviewItems()).toMatchObject([
            {
                keptValues: { name: 'Home' },
                droppedValues: { name: 'Flat' },
                isLocalValueKept: true,
            },
        ]);
    });

    test('"Use the other" is an edit that reaches the other phone', async () => {
        const { first, second } = await renameOnBoth();

        await reverseFirstItem(second);
        await syncInOrder(second, first);

        expect([getRentName(first), listQuestions(first, second)]).toEqual(['Flat', []]);
    });

    test('survive a restart', async () => {
        const { second } = await renameOnBoth();

        await second.dispatch(loadStoredData());

        expect(listQuestions(second)).toEqual(['value expenses/rent']);
    });

    test.each([
        ['"Keep"', (phone) => confirmReviewItem(phone.getReviewItems()[0])],
        ['an erase', () => eraseAllData()],
        ['a restore', () => replaceAllRecords(PLAN_RECORDS)],
    ])('are gone for good after %s', async (_event, createAction) => {
        const { second } = await renameOnBoth();

        await second.dispatch(createAction(second));
        expect(second.getState().review).toEqual([]);
        await second.dispatch(loadStoredData());

        expect(second.getState().review).toEqual([]);
    });

    test('do not return after an edit has settled them', async () => {
        const { second } = await renameOnBoth();

        await second.commitEdit(...rename('Flat'));
        await second.commitEdit(...rename('Cabin'));

        expect(listQuestions(second)).toEqual([]);
    });
});

describe.each([
    ['the phone that added the bill', false],
    ['the phone that deleted the account', true],
])('Restore on %s', (_phone, isSecondSyncedFirst) => {
    test('brings back the account with its bills and its transfer', async () => {
        const transfer = { type: 'transfer', toAccountId: 'joint', anchorDate: '2027-01-11' };
        const { first, second } = await editOnTwoPhones(
            [deleteAccount, { id: 'joint' }],
            [createSeries, buildBillInput({ accountId: 'joint' })],
            {
                isSecondSyncedFirst,
                records: buildRecords(
                    PLAN_RECORDS,
                    buildExpenseTables({ id: 'share', name: 'Share', amount: 900, ...transfer }),
                ),
            },
        );

        await reverseFirstItem(isSecondSyncedFirst ? first : second);
        await syncInOrder(first, second, first);

        expect(['gym', 'water', 'share'].map((id) => listPayments(first, id)[0])).toEqual([
            ['2027-02-01', 'Gym', 3000],
            ['2027-01-25', 'Water', 4500],
            ['2027-02-11', 'Share', 900],
        ]);
        expect(second.getState().records).toEqual(first.getState().records);
        expect(listQuestions(first, second)).toEqual([]);
    });
});

test('a move that is lost to a reset of the same payment can be restored', async () => {
    const { first, second } = await createSyncedPhones({ records: PLAN_RECORDS });
    const payment = { seriesId: 'rent', key: 'rent:2027-02-01' };
    await first.commitEdit(saveOccurrence, { ...payment, amount: 19_000 });
    await syncInOrder(first, second);
    await first.commitEdit(resetOccurrence, payment);
    await second.commitEdit(saveOccurrence, { ...payment, date: '2027-02-04' });

    await syncInOrder(first, second);
    expect(listPayments(second, 'rent')).toEqual([['2027-02-01', 'Rent', 100_000]]);
    await reverseFirstItem(second);

    expect(listPayments(second, 'rent')).toEqual([['2027-02-04', 'Rent', 19_000]]);
});

describe('a deletion and its Undo', () => {
    async function deleteAndUndo(secondEdit) {
        const { first, second } = await createSyncedPhones();
        const undoEdit = await first.commitEdit(deleteSeries, { id: 'rent' });
        await first.commitEdit(undoEdit);
        await second.commitEdit(...secondEdit);
        await syncInOrder(first, second);
        return second;
    }

    test("win over another phone's edit, which is kept for review", async () => {
        const phone = await deleteAndUndo(rename('Flat'));

        expect(getRentName(phone)).toBe('Rent');
        expect(phone.getReviewItems()).toMatchObject([{ droppedValues: { name: 'Flat' } }]);
    });

    test("win over another phone's deletion, which is asked again", async () => {
        const phone = await deleteAndUndo([deleteSeries, { id: 'rent' }]);

        expect(getRentName(phone)).toBe('Rent');
        expect(listQuestions(phone)).toEqual(['deletionRequest expenses/rent']);
    });
});

describe.each([
    ['the phone that made the edit', false],
    ['the phone that made the deletion', true],
])('an amount that was lost to a deletion, on %s,', (_phone, isSecondSyncedFirst) => {
    async function loseAmount() {
        const { first, second } = await createSyncedPhones({ records: PLAN_RECORDS });
        await second.commitEdit(updateSeries, { id: 'rent', amount: 110_000 });
        const undoEdit = await first.commitEdit(deleteSeries, { id: 'rent' });
        await syncInOrder(...(isSecondSyncedFirst ? [second, first, second] : [first, second]));
        return { first, second, undoEdit, askedPhone: isSecondSyncedFirst ? first : second };
    }

    test('is still offered after Undo', async () => {
        const { first, second, undoEdit, askedPhone } = await loseAmount();

        await first.commitEdit(undoEdit);
        await syncInOrder(first, second);

        expect(askedPhone.getReviewItems()).toMatchObject([
            { keptValues: { amount: 100_000 }, droppedValues: { amount: 110_000 } },
        ]);
    });

    test('is not stored after "Leave deleted"', async () => {
        const { askedPhone } = await loseAmount();

        await askedPhone.dispatch(confirmReviewItem(askedPhone.getReviewItems()[0]));

        expect(askedPhone.getState().review).toEqual([]);
    });
});

test("a phone's own upload, whose response was lost, is no conflict", async () => {
    const { first } = await createSyncedPhones();
    await first.commitEdit(...rename('Flat'));
    first.interceptNextExchange(async (sendRequest) => {
        await sendRequest();
        throw new SyncError('internal_error', 'The response was lost');
    }, isUpload);
    await first.syncNow();

    await first.commitEdit(...rename('Home'));
    await first.syncNow();

    expect([getRentName(first), listQuestions(first)]).toEqual(['Home', []]);
});

describe('a restored backup that joins', () => {
    async function joinWithBackup(backupFields) {
        const { first, second, syncCode } = await createSyncedPhones();
        await first.commitEdit(...rename('Flat'));
        await first.syncNow();
        const expenses = [{ ...RENT_RECORDS.expenses[0], ...backupFields }];
        await second.dispatch(replaceAllRecords({ ...RENT_RECORDS, expenses }));
        await second.dispatch(joinCloudCopy(syncCode));
        return second;
    }

    test("takes the cloud copy's later edits without a question", async () => {
        const phone = await joinWithBackup({});

        expect([listExpenseNames(phone), listQuestions(phone)]).toEqual([['Flat'], []]);
    });

    test('keeps for review a cloud value that its later record replaces', async () => {
        const updatedAt = Date.parse('2027-01-13T10:00');

        const phone = await joinWithBackup({ updatedAt });

        expect(phone.getReviewItems()).toMatchObject([{ droppedValues: { name: 'Flat' } }]);
    });
});
