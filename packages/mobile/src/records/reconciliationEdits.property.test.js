import * as fc from 'fast-check';

import {
    buildAccount,
    buildExpenseTables,
    buildIncomeTables,
    buildRecords,
} from '../../testing/recordFactories';
import { listSeriesOccurrences } from '../forecast';
import { addDays } from '../utils/calendar';
import { listOtherReconciliationItems, listReconciliationItems } from './index';
import { getBalance, updateBalance } from './testing/editHelpers';

const START_DATE = '2027-01-01';
const RANGE = { fromDate: START_DATE, toDate: '2027-06-30' };
const ACCOUNT_IDS = ['personal', 'business'];

const SCHEDULE = { anchorDate: '2027-01-08', endDate: RANGE.toDate };
const PLAN = buildRecords(
    { accounts: ACCOUNT_IDS.map((id) => buildAccount({ id })) },
    buildIncomeTables({ ...SCHEDULE, frequency: 'biweekly', amount: 100000 }),
    buildExpenseTables({ ...SCHEDULE, frequency: 'weekly', amount: 1000 }),
    buildExpenseTables({
        ...SCHEDULE,
        id: 'move',
        type: 'transfer',
        toAccountId: 'business',
        amount: 7,
    }),
);

/** Each side of each occurrence. The bank books it some days before or after its date. */
const PAYMENTS = [
    ['pay', 'personal', 1],
    ['rent', 'personal', -1],
    ['move', 'personal', -1],
    ['move', 'business', 1],
].flatMap(([seriesId, accountId, sign]) =>
    listSeriesOccurrences(PLAN, seriesId, RANGE).map(({ key, date, amount }) => ({
        key,
        date,
        accountId,
        signedAmount: sign * amount,
        isIncome: seriesId === 'pay',
    })),
);

const sumPayments = (payments) => payments.reduce((sum, { signedAmount }) => sum + signedAmount, 0);

const delays = fc.array(fc.oneof(fc.constant(0), fc.integer({ min: -12, max: 25 })), {
    minLength: PAYMENTS.length,
    maxLength: PAYMENTS.length,
});
const updates = fc.array(
    fc.record({ elapsedDayCount: fc.nat(20), accountId: fc.constantFrom(...ACCOUNT_IDS) }),
    { minLength: 1, maxLength: 12, size: 'max' },
);

/** Enters the bank's balance, and changes each tick that differs from what the bank shows. */
function updateFromBank(records, accountId, today, bookedPayments) {
    const bookedKeys = new Set(bookedPayments.map(({ key }) => key));
    const query = { accountId, date: today };
    const wrongItems = [
        ...listReconciliationItems(records, query),
        ...listOtherReconciliationItems(records, query),
    ].filter(({ key, isCleared }) => isCleared !== bookedKeys.has(key));
    const isClearedByKey = Object.fromEntries(
        wrongItems.map(({ key }) => [key, bookedKeys.has(key)]),
    );
    return updateBalance(records, today, sumPayments(bookedPayments), {
        accountId,
        isClearedByKey,
    });
}

test('across random updates each occurrence counts once, but for income that is still awaited', () => {
    const property = fc.property(delays, updates, (delayDayCounts, updateList) => {
        const payments = PAYMENTS.map((payment, index) => ({
            ...payment,
            bookedDate: addDays(payment.date, delayDayCounts[index]),
        }));
        let records = PLAN;
        let today = START_DATE;
        for (const { elapsedDayCount, accountId } of updateList) {
            today = addDays(today, elapsedDayCount);
            const ownPayments = payments.filter((payment) => payment.accountId === accountId);
            const bookedPayments = ownPayments.filter(({ bookedDate }) => bookedDate <= today);
            records = updateFromBank(records, accountId, today, bookedPayments);

            const countedPayments = ownPayments.filter(
                ({ isIncome, date, bookedDate }) =>
                    !isIncome || date >= today || bookedDate <= today,
            );
            expect(getBalance(records, '2027-12-31', accountId)).toBe(sumPayments(countedPayments));
        }
    });
    fc.assert(property, { seed: 2027, numRuns: 200 });
});
