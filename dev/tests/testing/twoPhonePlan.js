import { buildTimeline, projectDailyBalances } from '@paytide/mobile/src/forecast';
import {
    buildAccount,
    buildExpenseTables,
    buildRecords,
    buildSavingsGoal,
    buildSchedule,
} from '@paytide/mobile/testing/recordFactories';

import { syncInOrder } from './phones';
import { createSyncedPhones } from './syncedPhones';

const MINUTE_MS = 60_000;

/** Today is 2027-01-13. Rent of 1,000.00 is due on the 1st, and a loan of 342.00 on the 20th. */
export const PLAN_RECORDS = buildRecords(
    {
        accounts: [
            buildAccount({ startBalance: 500_000, startDate: '2027-01-10' }),
            buildAccount({ id: 'joint', name: 'Joint', sortOrder: 1 }),
        ],
        savingsGoals: [buildSavingsGoal({ startAmount: 90_000 })],
    },
    buildExpenseTables({ anchorDate: '2027-02-01', amount: 100_000 }),
    buildExpenseTables({ id: 'loan', name: 'Loan', anchorDate: '2027-01-20', amount: 34_200 }),
    buildExpenseTables({ id: 'gym', name: 'Gym', accountId: 'joint', amount: 3000 }),
);

/** Returns the `schedule` of a series edit. */
export function buildEditSchedule(fields) {
    const { endDate: _endDate, ...schedule } = buildSchedule(fields);
    return schedule;
}

export function buildBillInput(fields) {
    const schedule = buildEditSchedule({ anchorDate: '2027-01-25' });
    return { id: 'water', type: 'bill', name: 'Water', amount: 4500, schedule, ...fields };
}

/**
 * Commits `firstEdit` on the first phone and, a minute later, `secondEdit` on the second. Each is
 * `[edit, input]`. Both then sync, the second phone first if `isSecondSyncedFirst`.
 */
export async function editOnTwoPhones(firstEdit, secondEdit, options = {}) {
    const { isSecondSyncedFirst = false, ...phoneOptions } = options;
    const phones = await createSyncedPhones({ records: PLAN_RECORDS, ...phoneOptions });
    const { clock, first, second } = phones;
    await first.commitEdit(...firstEdit);
    clock.advance(MINUTE_MS);
    await second.commitEdit(...secondEdit);
    await syncInOrder(...(isSecondSyncedFirst ? [second, first, second] : [first, second, first]));
    expect(second.getState().records).toEqual(first.getState().records);
    return phones;
}

/** Lists `[date, name, amount]` of each payment of a series from today to the end of February. */
export function listPayments(phone, seriesId) {
    const records = phone.getRecords();
    const { entries } = buildTimeline(records, {
        accountIds: records.accounts.map(({ id }) => id),
        fromDate: '2027-01-13',
        toDate: '2027-02-28',
    });
    return entries
        .filter((entry) => entry.seriesId === seriesId)
        .map(({ date, name, amount }) => [date, name, amount]);
}

export function getBalance(phone, date, accountId = 'personal') {
    const range = { accountIds: [accountId], fromDate: date, toDate: date };
    return projectDailyBalances(phone.getRecords(), range)[0];
}

/** Lists `kind table/id` of the review items on all `phones`. */
export function listQuestions(...phones) {
    return phones.flatMap((phone) =>
        phone.getReviewItems().map(({ kind, table, recordId }) => `${kind} ${table}/${recordId}`),
    );
}
