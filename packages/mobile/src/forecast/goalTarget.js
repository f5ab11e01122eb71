/** Whether a goal meets its target date, and the payment that it takes. */
import { addMonthsToDay, toDayNumber, toMonthNumber } from '../utils/calendar';
import { compareStrings, groupByField } from '../utils/collections';
import { listGoalDays, simulateGoal } from './goals';
import { listPostingDays } from './postings';

function listMonthlyDays(fromDay, toDay) {
    const monthCount = toMonthNumber(toDay) - toMonthNumber(fromDay) + 1;
    return Array.from({ length: monthCount }, (_, index) => addMonthsToDay(fromDay, index)).filter(
        (day) => day <= toDay,
    );
}

/** Returns the allocation with the most dates left, or else monthly dates from today. */
function choosePaymentPlan(legs, todayDay, targetDay) {
    const allocationLegs = legs.filter(({ type }) => type === 'allocation');
    const [allocationPlan] = Array.from(groupByField(allocationLegs, 'series'))
        .map(([series, seriesLegs]) => ({
            allocationId: series.id,
            replacedLegs: seriesLegs,
            days: listPostingDays(seriesLegs, todayDay + 1, targetDay),
        }))
        .filter(({ days }) => days.length > 0)
        .sort(
            (left, right) =>
                right.days.length - left.days.length ||
                compareStrings(left.allocationId, right.allocationId),
        );
    return (
        allocationPlan ?? {
            allocationId: null,
            replacedLegs: [],
            days: listMonthlyDays(todayDay, targetDay),
        }
    );
}

/** Finds the smallest positive amount that `isEnough`, searching up from `estimate`. */
function findSmallestAmount(estimate, isEnough) {
    let low = 1;
    let high = estimate;
    while (!isEnough(high)) {
        low = high + 1;
        high *= 2;
    }
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (isEnough(middle)) {
            high = middle;
        } else {
            low = middle + 1;
        }
    }
    return low;
}

/**
 * @param {import('./plan').Goal} goal
 * @param {import('./plan').Leg[]} legs
 * @param {object} projection The result of projectGoal.
 * @param {{today: string, growthRatePct: number}} options
 * @returns {{
 *     isOnTrack: boolean|null, requiredPayment: {amount: number, allocationId: string|null}|null,
 * }} `isOnTrack` is null without a target date. Otherwise, while that date can still be met,
 *     `requiredPayment` is the smallest amount that does so on each date of that allocation, or
 *     monthly from today when `allocationId` is null.
 */
export function assessTargetDate(goal, legs, { savedAmounts, reachDate }, options) {
    const { target, targetDate } = goal.record;
    const { today, growthRatePct } = options;
    if (targetDate === null) {
        return { isOnTrack: null, requiredPayment: null };
    }
    const isReachedInTime = reachDate === today || (reachDate !== null && reachDate <= targetDate);
    if (isReachedInTime || targetDate < today) {
        return { isOnTrack: isReachedInTime, requiredPayment: null };
    }

    const [todayDay, targetDay] = [toDayNumber(today), toDayNumber(targetDate)];
    const isReached = (goalDays, paymentAmount) =>
        simulateGoal(savedAmounts[0], goalDays, { target, growthRatePct, paymentAmount })
            .reachDay !== null;
    const isBeyondProjection = targetDay >= todayDay + savedAmounts.length;
    if (isBeyondProjection && isReached(listGoalDays(goal, legs, todayDay, targetDay), 0)) {
        return { isOnTrack: true, requiredPayment: null };
    }
    const { allocationId, replacedLegs, days } = choosePaymentPlan(legs, todayDay, targetDay);
    const otherLegs = legs.filter((leg) => !replacedLegs.includes(leg));
    const goalDays = listGoalDays(goal, otherLegs, todayDay, targetDay, days);
    const amount = findSmallestAmount(Math.ceil(target / days.length), (paymentAmount) =>
        isReached(goalDays, paymentAmount),
    );
    return { isOnTrack: false, requiredPayment: { amount, allocationId } };
}
