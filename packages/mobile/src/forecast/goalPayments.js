/** What a goal holds, and what it pays of its bills. Growth is only projected, and pays nothing. */
import { groupByField } from '../utils/collections';
import { OVERFLOWED_AMOUNT } from './amounts';
import { groupLegsByGoal } from './plan';
import { listSortedPostings, sumDailyAmounts } from './postings';

const { MAX_SAFE_INTEGER } = Number;

/** Lists the postings of the bills among `legs` in the order in which a goal pays them. */
export function listBillsInPaymentOrder(legs, fromDay, toDay) {
    return listSortedPostings(
        legs.filter(({ type }) => type === 'bill'),
        fromDay,
        toDay,
    );
}

/**
 * Replays `goal` and its `legs` through `toDay`. A day runs allocations, then bills, then the goal
 * update.
 *
 * @returns {{savedAmount: number, bills: import('./postings').Posting[]}} Each bill is split into
 *     `paidFromGoal` and the `amount` that its account pays.
 */
export function replayGoal(goal, legs, toDay) {
    const fromDay = Math.min(toDay, ...new Set(legs.map(({ account }) => account.start.day)));
    const allocationLegs = legs.filter(({ type }) => type === 'allocation');
    const allocations = sumDailyAmounts(allocationLegs, fromDay, toDay);
    const updates = goal.updates.filter(({ day }) => day <= toDay);

    let savedAmount = goal.startAmount;
    // Once it has overflowed, `savedAmount` is only a lower bound, until the next update.
    let hasOverflowed = false;
    let nextDay = fromDay;
    let updateIndex = 0;

    function addAllocationsThrough(day) {
        for (; nextDay <= day; nextDay += 1) {
            savedAmount += allocations[nextDay - fromDay];
        }
        hasOverflowed ||= savedAmount > MAX_SAFE_INTEGER;
        savedAmount = Math.min(savedAmount, MAX_SAFE_INTEGER);
    }

    function applyUpdatesBefore(day) {
        for (; updates[updateIndex]?.day < day; updateIndex += 1) {
            ({ savedAmount } = updates[updateIndex]);
            hasOverflowed = false;
            nextDay = Math.max(nextDay, updates[updateIndex].day + 1);
        }
    }

    function payBill(bill) {
        applyUpdatesBefore(bill.day);
        addAllocationsThrough(bill.day);
        bill.paidFromGoal = Math.min(bill.amount, savedAmount);
        const shortfall = bill.amount - bill.paidFromGoal;
        bill.amount = shortfall > 0 && hasOverflowed ? OVERFLOWED_AMOUNT : shortfall;
        savedAmount -= bill.paidFromGoal;
    }

    const bills = listBillsInPaymentOrder(legs, fromDay, toDay);
    bills
        .filter(({ day, occurrence }) => Math.min(day, occurrence.day) <= goal.closedDay)
        .forEach(payBill);
    applyUpdatesBefore(toDay + 1);
    addAllocationsThrough(toDay);
    return { savedAmount: hasOverflowed ? OVERFLOWED_AMOUNT : savedAmount, bills };
}

/** Returns a Map from each leg that a goal pays to its postings through `toDay`, as in replayGoal. */
export function indexGoalBills(plan, toDay) {
    const bills = Array.from(groupLegsByGoal(plan))
        .filter(([goal, legs]) => goal !== null && legs.some(({ type }) => type === 'bill'))
        .flatMap(([goal, legs]) => replayGoal(goal, legs, toDay).bills);
    return groupByField(bills, 'leg');
}
