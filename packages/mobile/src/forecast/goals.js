import {
    MONTHS_PER_YEAR,
    addMonths,
    getMonthStartDay,
    toDateString,
    toDayNumber,
    toMonthNumber,
} from '../utils/calendar';
import { addAmounts } from './amounts';
import { listGoalBills, sumDailyAmounts } from './goalPayments';
import { MAX_HORIZON_YEARS, addYears } from './horizon';

const PERCENT = 100;

function getMonthlyRate(growthRatePct) {
    return growthRatePct / PERCENT / MONTHS_PER_YEAR;
}

function addGrowth(amount, growthRatePct) {
    return addAmounts(amount, Math.round((amount * growthRatePct) / (PERCENT * MONTHS_PER_YEAR)));
}

/**
 * Projects the saved amount of `goal` for `today` and each day of the next 10 years. Growth is
 * credited on the first of each month after `today`, on the previous day's amount.
 *
 * @param {{startAmount: number}} goal
 * @param {import('./plan').PlanSeries[]} linkedSeries The allocations and bills of `goal`.
 * @param {{today: string, growthRatePct: number}} options
 * @returns {Float64Array}
 */
export function projectSavedAmounts(goal, linkedSeries, { today, growthRatePct }) {
    const todayDay = toDayNumber(today);
    const toDay = toDayNumber(addYears(today, MAX_HORIZON_YEARS));
    const allocations = linkedSeries.filter(({ type }) => type === 'allocation');
    const amounts = sumDailyAmounts(allocations, todayDay, toDay);
    listGoalBills(goal, linkedSeries, toDay).forEach(({ day, paidFromGoal }) => {
        const index = Math.max(day - todayDay, 0);
        amounts[index] = addAmounts(amounts[index], -paidFromGoal);
    });

    // `amounts` holds each day's change, and is turned into the running total in place.
    const dayCount = amounts.length;
    let savedAmount = goal.startAmount;
    let nextMonth = toMonthNumber(todayDay) + 1;
    let growthIndex = getMonthStartDay(nextMonth) - todayDay;
    for (let index = 0; index < dayCount; index += 1) {
        if (index === growthIndex) {
            savedAmount = addGrowth(savedAmount, growthRatePct);
            nextMonth += 1;
            growthIndex = getMonthStartDay(nextMonth) - todayDay;
        }
        if (amounts[index] !== 0) {
            savedAmount = addAmounts(savedAmount, amounts[index]);
        }
        amounts[index] = savedAmount;
    }
    return amounts;
}

/** Returns the first date on which `savedAmounts`, which start at `today`, reach `target`. */
export function findReachDate(savedAmounts, target, today) {
    const dayCount = savedAmounts.length;
    for (let index = 0; index < dayCount; index += 1) {
        if (savedAmounts[index] >= target) {
            return toDateString(toDayNumber(today) + index);
        }
    }
    return null;
}

/**
 * Returns the monthly allocation that takes `savedAmount` to the target by the target date, paid in
 * place of the linked allocations on the same day of each month as `today`, from next month on. A
 * target date within a month takes one payment. Future bills are not counted.
 *
 * @returns {number|null} Null when the goal is reached or has no target date after `today`.
 */
export function calculateMonthlyAmount(goal, savedAmount, { today, growthRatePct }) {
    const { target, targetDate } = goal;
    if (targetDate === null || targetDate <= today || savedAmount >= target) {
        return null;
    }
    const monthCount = toMonthNumber(toDayNumber(targetDate)) - toMonthNumber(toDayNumber(today));
    const paymentCount = addMonths(today, monthCount) <= targetDate ? monthCount : monthCount - 1;
    const projectFinalAmount = (monthlyAmount) => {
        let amount = savedAmount;
        for (let month = 1; month <= monthCount; month += 1) {
            amount = addGrowth(amount, growthRatePct) + (month <= paymentCount ? monthlyAmount : 0);
        }
        return amount;
    };
    const shortfall = Math.max(target - projectFinalAmount(0), 0);
    if (paymentCount < 1) {
        return shortfall;
    }

    // The annuity formula ignores monthly rounding, so its result is a first estimate.
    const growthFactor = 1 + getMonthlyRate(growthRatePct);
    let annuityFactor = 0;
    for (let month = 1; month <= paymentCount; month += 1) {
        annuityFactor += growthFactor ** (monthCount - month);
    }
    let monthlyAmount = Math.floor(shortfall / annuityFactor);
    while (projectFinalAmount(monthlyAmount) < target) {
        monthlyAmount += 1;
    }
    return monthlyAmount;
}
