/** The projection of one goal from today on, with growth. */
import {
    MONTHS_PER_YEAR,
    getMonthStartDay,
    toDateString,
    toDayNumber,
    toMonthNumber,
} from '../utils/calendar';
import { groupByField } from '../utils/collections';
import { addAmounts } from './amounts';
import { listBillsInPaymentOrder, replayGoal } from './goalPayments';
import { MAX_HORIZON_YEARS, addYears } from './horizon';
import { sumDailyAmounts } from './postings';

/**
 * A day after today on which a goal changes.
 *
 * @typedef {object} GoalDay
 * @property {number} day
 * @property {boolean} isGrowthDay The first of a month.
 * @property {number} allocatedAmount
 * @property {number} paymentCount The number of trial payments, see simulateGoal.
 * @property {import('./postings').Posting[]} bills In payment order.
 * @property {number|null} statedAmount The `savedAmount` of a goal update.
 */

const PERCENT = 100;
const NO_BILLS = [];

/** Holds the allocations that are linked to no goal. */
export const UNLINKED_SAVINGS = { record: null, startAmount: 0, closedDay: Infinity, updates: [] };

function addGrowth(amount, growthRatePct) {
    return addAmounts(amount, Math.round((amount * growthRatePct) / (PERCENT * MONTHS_PER_YEAR)));
}

function createGoalDay(day, allocatedAmount) {
    return {
        day,
        isGrowthDay: false,
        allocatedAmount,
        paymentCount: 0,
        bills: NO_BILLS,
        statedAmount: null,
    };
}

/**
 * @param {number[]} [paymentDays] The days of the trial payments, which can include `todayDay`.
 * @returns {GoalDay[]} Ascending, through `toDay`.
 */
export function listGoalDays(goal, legs, todayDay, toDay, paymentDays = []) {
    const allocationLegs = legs.filter(({ type }) => type === 'allocation');
    const allocations = sumDailyAmounts(allocationLegs, todayDay + 1, toDay);
    const bills = listBillsInPaymentOrder(legs, todayDay + 1, Math.min(toDay, goal.closedDay));
    const goalDays = new Array(toDay - todayDay + 1).fill(null);
    const getGoalDay = (day) => (goalDays[day - todayDay] ??= createGoalDay(day, 0));

    const dayCount = allocations.length;
    for (let index = 0; index < dayCount; index += 1) {
        if (allocations[index] > 0) {
            goalDays[index + 1] = createGoalDay(todayDay + 1 + index, allocations[index]);
        }
    }
    const lastMonth = toMonthNumber(toDay);
    for (let month = toMonthNumber(todayDay) + 1; month <= lastMonth; month += 1) {
        getGoalDay(getMonthStartDay(month)).isGrowthDay = true;
    }
    groupByField(bills, 'day').forEach((dayBills, day) => {
        getGoalDay(day).bills = dayBills;
    });
    goal.updates
        .filter(({ day }) => day > todayDay && day <= toDay)
        .forEach(({ day, savedAmount }) => {
            getGoalDay(day).statedAmount = savedAmount;
        });
    paymentDays.forEach((day) => {
        getGoalDay(day).paymentCount += 1;
    });
    // An indexed loop, because `filter` calls a function for each of thousands of days.
    const changeDays = [];
    for (let index = 0; index <= dayCount; index += 1) {
        if (goalDays[index] !== null) {
            changeDays.push(goalDays[index]);
        }
    }
    return changeDays;
}

/**
 * Runs `goalDays` from `savedAmount`. A day runs growth on the previous day's amount, allocations,
 * bills and then the goal update. The goal is reached when it holds `target` before the bills.
 *
 * @param {{target: number, growthRatePct: number, paymentAmount?: number}} options Each trial
 *     payment adds `paymentAmount`.
 * @returns {{closingAmounts: Float64Array, reachDay: number|null, shortfall: object|null}}
 *     `closingAmounts` has the index of `goalDays`. `shortfall` is the first bill that the goal
 *     cannot pay in full, as `{bill, amount}`.
 */
export function simulateGoal(savedAmount, goalDays, { target, growthRatePct, paymentAmount = 0 }) {
    const dayCount = goalDays.length;
    const closingAmounts = new Float64Array(dayCount);
    let principal = savedAmount;
    let amount = savedAmount;
    let reachDay = null;
    let shortfall = null;
    for (let index = 0; index < dayCount; index += 1) {
        const { day, isGrowthDay, allocatedAmount, paymentCount, bills, statedAmount } =
            goalDays[index];
        const addedAmount = allocatedAmount + paymentCount * paymentAmount;
        amount = (isGrowthDay ? addGrowth(amount, growthRatePct) : amount) + addedAmount;
        principal += addedAmount;
        const peakAmount = amount;
        for (let billIndex = 0; billIndex < bills.length; billIndex += 1) {
            const bill = bills[billIndex];
            const paidAmount = Math.min(bill.amount, principal);
            if (paidAmount < bill.amount) {
                shortfall ??= { bill, amount: bill.amount - paidAmount };
            }
            principal -= paidAmount;
            amount = addAmounts(amount, -paidAmount);
        }
        if (statedAmount !== null) {
            principal = statedAmount;
            amount = statedAmount;
        }
        if (reachDay === null && (peakAmount >= target || amount >= target)) {
            reachDay = day;
        }
        closingAmounts[index] = amount;
    }
    return { closingAmounts, reachDay, shortfall };
}

/** A goal that held its target before today's bills is reached, unless an update says otherwise. */
function isReachedToday(goal, { savedAmount, bills }, target, todayDay) {
    const isUpdatedToday = goal.updates.some(({ day }) => day === todayDay);
    const paidAmount = bills
        .filter(({ day }) => day === todayDay && !isUpdatedToday)
        .reduce((sum, { paidFromGoal }) => sum + paidFromGoal, 0);
    return savedAmount + paidAmount >= target;
}

/**
 * Projects `goal` for `today` and the next 10 years.
 *
 * @param {import('./plan').Goal} goal
 * @param {import('./plan').Leg[]} legs The allocations and bills of `goal`.
 * @param {{today: string, growthRatePct: number}} options
 * @returns {{
 *     savedAmounts: Float64Array, reachDate: string|null,
 *     shortfall: {seriesId: string, date: string, amount: number}|null,
 * }} `savedAmounts` has the closing amount of each day, and index 0 is `today`.
 */
export function projectGoal(goal, legs, { today, growthRatePct }) {
    const todayDay = toDayNumber(today);
    const toDay = toDayNumber(addYears(today, MAX_HORIZON_YEARS));
    const target = goal.record?.target ?? Infinity;
    const history = replayGoal(goal, legs, todayDay);
    const goalDays = listGoalDays(goal, legs, todayDay, toDay);
    const { closingAmounts, reachDay, shortfall } = simulateGoal(history.savedAmount, goalDays, {
        target,
        growthRatePct,
    });

    const savedAmounts = new Float64Array(toDay - todayDay + 1).fill(history.savedAmount);
    goalDays.forEach(({ day }, index) => {
        const nextDay = goalDays[index + 1]?.day ?? toDay + 1;
        savedAmounts.fill(closingAmounts[index], day - todayDay, nextDay - todayDay);
    });
    const firstReachDay = isReachedToday(goal, history, target, todayDay) ? todayDay : reachDay;
    return {
        savedAmounts,
        reachDate: firstReachDay === null ? null : toDateString(firstReachDay),
        shortfall: shortfall && {
            seriesId: shortfall.bill.leg.series.id,
            date: toDateString(shortfall.bill.day),
            amount: shortfall.amount,
        },
    };
}
