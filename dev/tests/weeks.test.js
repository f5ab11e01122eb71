import { readGoalHistory } from '@paytide/mobile/src/forecast';
import {
    createDebt,
    createSeries,
    deleteSeries,
    saveReconciliation,
    updateGoalAmount,
    updateSeries,
} from '@paytide/mobile/src/records';
import { reverseOutcome } from '@paytide/mobile/src/services/sync/conflicts/reviewItems';
import {
    createCloudCopy,
    deleteCloudCopy,
    joinCloudCopy,
    readSyncCode,
} from '@paytide/mobile/src/store/sync/connection';
import { confirmReviewItem } from '@paytide/mobile/src/store/sync/review';
import { buildIncomeTables, buildRecords } from '@paytide/mobile/testing/recordFactories';

import { freezeSyncTimers, syncInOrder } from './testing/phones';
import { createSyncedPhones } from './testing/syncedPhones';
import { buildBillInput, getBalance, listQuestions, PLAN_RECORDS } from './testing/twoPhonePlan';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const CARD_INPUT = {
    id: 'card',
    account: { name: 'Card', type: 'card', startBalance: -60_000, colour: '#C9A227' },
    paymentRule: 'statement',
    newPayment: { name: 'Card', accountId: 'personal', dueDay: 28, statementAmount: 60_000 },
};

beforeAll(freezeSyncTimers);

test('three phones show the calculated balances through four weeks of offline edits', async () => {
    const pay = buildIncomeTables({ anchorDate: '2027-01-25', amount: 200_000 });
    const { clock, first, second, syncCode, addPhone } = await createSyncedPhones({
        records: buildRecords(PLAN_RECORDS, pay),
    });
    const third = await addPhone();
    await third.dispatch(joinCloudCopy(syncCode));
    const phones = [first, second, third];
    async function expectBalance(date, expectedBalance) {
        await syncInOrder(...phones, first);
        expect(phones.map((phone) => getBalance(phone, date))).toEqual(
            Array(3).fill(expectedBalance),
        );
    }

    // January 13: 5,000 - 350 loan + 2,000 pay - 45 water - 600 card - 1,100 rent.
    await first.commitEdit(updateSeries, { id: 'rent', amount: 110_000 });
    await first.commitEdit(updateSeries, { id: 'loan', amount: 36_000 });
    await first.commitEdit(createDebt, CARD_INPUT);
    clock.advance(MINUTE_MS);
    await second.commitEdit(updateSeries, { id: 'rent', name: 'Flat' });
    await second.commitEdit(updateSeries, { id: 'loan', amount: 35_000 });
    await second.commitEdit(createSeries, buildBillInput({ accountId: 'personal' }));
    await expectBalance('2027-02-01', 490_500);
    await second.commitEdit(reverseOutcome, second.getReviewItems()[0]);
    await expectBalance('2027-02-01', 489_500);

    // January 22: 4,950 - 360 late loan + 2,000 - 45 - 600.
    clock.advance(9 * DAY_MS);
    await first.commitEdit(saveReconciliation, {
        accountId: 'personal',
        reportedBalance: 495_000,
        isClearedByKey: { 'loan:2027-01-20': false },
    });
    await first.commitEdit(updateGoalAmount, { goalId: 'goal', savedAmount: 95_000 });
    clock.advance(MINUTE_MS);
    await second.commitEdit(updateGoalAmount, { goalId: 'goal', savedAmount: 100_000 });
    await syncInOrder(second, first);
    await first.dispatch(confirmReviewItem(first.getReviewItems()[0]));
    await expectBalance('2027-01-31', 594_500);

    // January 29: 4,800 with the loan and February's rent, - 360 + 2,000 - 45.
    clock.advance(7 * DAY_MS);
    await second.commitEdit(saveReconciliation, {
        accountId: 'personal',
        reportedBalance: 480_000,
        isClearedByKey: { 'loan:2027-01-20': true, 'rent:2027-02-01': true },
    });
    const undoEdit = await first.commitEdit(deleteSeries, { id: 'water' });
    await syncInOrder(first, third);
    await first.commitEdit(undoEdit);
    await expectBalance('2027-02-28', 639_500);

    // February 5: a new cloud copy, without the water bill and with a loan of 400.
    clock.advance(7 * DAY_MS);
    await first.dispatch(deleteCloudCopy());
    await second.commitEdit(deleteSeries, { id: 'water' });
    await third.commitEdit(updateSeries, { id: 'loan', amount: 40_000 });
    await first.dispatch(createCloudCopy());
    await first.syncNow();
    const newSyncCode = await first.dispatch(readSyncCode());
    await third.dispatch(joinCloudCopy(newSyncCode));
    await second.dispatch(joinCloudCopy(newSyncCode));
    await expectBalance('2027-02-28', 640_000);

    const records = third.getRecords();
    expect(readGoalHistory(records, records.savingsGoals[0], '2027-02-05').savedAmount).toBe(
        100_000,
    );
    expect(getBalance(third, '2027-02-05', 'card')).toBe(0);
    expect(listQuestions(...phones)).toEqual([]);
});
