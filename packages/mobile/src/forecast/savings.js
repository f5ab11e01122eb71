import { toDateString, toDayNumber } from '../utils/calendar';
import { groupByField } from '../utils/collections';
import { addAmounts } from './amounts';
import { calculateMonthlyAmount, findReachDate, projectSavedAmounts } from './goals';
import { addYears } from './horizon';
import { projectLedger } from './ledger';
import { compilePlan } from './plan';

/**
 * @typedef {object} GoalProgress
 * @property {string} goalId
 * @property {number} savedAmount Today, without growth.
 * @property {number} percentage A whole number from 0 to 100, rounded down.
 * @property {boolean} isReached `savedAmount` is at least the target.
 * @property {string|null} reachDate Today when reached; null when not within 10 years.
 * @property {number|null} monthlyAmount The total per month that meets the target date; 0 when
 *     growth alone does; null when reached or without a target date after today.
 * @property {string[]} allocationIds The linked allocations.
 * @property {string[]} billIds The bills that the goal pays.
 */

/**
 * One year, counted from today.
 *
 * @typedef {object} SavingsYear
 * @property {string} fromDate
 * @property {string} toDate
 * @property {number} incoming Income and transfers in.
 * @property {number} outgoing Bills and transfers out, without `setAside` or what goals pay.
 * @property {number} setAside Allocations.
 * @property {number} closingBalance
 * @property {number} closingSavings
 */

function buildGoalProgress(goal, linkedSeries, savedAmounts, options) {
    const [savedAmount] = savedAmounts;
    const listIds = (type) =>
        linkedSeries.filter((series) => series.type === type).map(({ id }) => id);
    return {
        goalId: goal.id,
        savedAmount,
        percentage: Math.min(100, Math.floor((savedAmount * 100) / goal.target)),
        isReached: savedAmount >= goal.target,
        reachDate: findReachDate(savedAmounts, goal.target, options.today),
        monthlyAmount: calculateMonthlyAmount(goal, savedAmount, options),
        allocationIds: listIds('allocation'),
        billIds: listIds('bill'),
    };
}

// The addends in both functions are never negative, so a plain sum cannot hide an overflow.
function sumRange(amounts, fromIndex, toIndex) {
    let sum = 0;
    for (let index = fromIndex; index <= toIndex; index += 1) {
        sum += amounts[index];
    }
    return sum;
}

function addDailyAmounts(sums, addends) {
    const dayCount = sums.length;
    for (let index = 0; index < dayCount; index += 1) {
        sums[index] += addends[index];
    }
}

function buildYear(ledger, savings, today, yearIndex) {
    const fromDay = toDayNumber(addYears(today, yearIndex)) + 1;
    const toDate = addYears(today, yearIndex + 1);
    const toIndex = toDayNumber(toDate) - ledger.fromDay;
    const sumKind = (kind) => sumRange(ledger.dailyTotals[kind], fromDay - ledger.fromDay, toIndex);
    return {
        fromDate: toDateString(fromDay),
        toDate,
        incoming: addAmounts(sumKind('income'), sumKind('transferIn')),
        outgoing: addAmounts(sumKind('bill'), sumKind('transferOut')),
        setAside: sumKind('allocation'),
        closingBalance: ledger.balances[toIndex],
        closingSavings: savings[toIndex],
    };
}

/**
 * Projects the balance and the savings (every goal plus unlinked allocations) from `today`.
 *
 * @param {object} records
 * @param {object} query
 * @param {string[]} query.accountIds
 * @param {string} query.today
 * @param {number} query.yearCount From 1 to 10. Reach dates always look 10 years ahead.
 * @param {number|null} [query.trialGrowthRatePct] Replaces the rate of every goal, and also applies
 *     to unlinked allocations, which otherwise do not grow.
 * @returns {{
 *     fromDate: string, toDate: string, balances: number[], savings: number[],
 *     goals: GoalProgress[], years: SavingsYear[],
 * }} Index 0 of `balances` and `savings` is `today`. `goals` follows the order of the records.
 */
export function projectSavings(records, { accountIds, today, yearCount, trialGrowthRatePct }) {
    const plan = compilePlan(records, accountIds);
    const toDate = addYears(today, yearCount);
    const ledger = projectLedger(plan, toDayNumber(today), toDayNumber(toDate));
    const seriesByGoal = groupByField(plan.series, 'goal');

    const unlinkedAllocations = (seriesByGoal.get(null) ?? []).filter(
        ({ type }) => type === 'allocation',
    );
    const savings = projectSavedAmounts({ startAmount: 0 }, unlinkedAllocations, {
        today,
        growthRatePct: trialGrowthRatePct ?? 0,
    }).slice(0, ledger.balances.length);
    const goals = plan.goals.map((goal) => {
        const linkedSeries = seriesByGoal.get(goal) ?? [];
        const options = { today, growthRatePct: trialGrowthRatePct ?? goal.growthRatePct };
        const savedAmounts = projectSavedAmounts(goal, linkedSeries, options);
        addDailyAmounts(savings, savedAmounts);
        return buildGoalProgress(goal, linkedSeries, savedAmounts, options);
    });
    const years = Array.from({ length: yearCount }, (_, yearIndex) =>
        buildYear(ledger, savings, today, yearIndex),
    );
    const { balances } = ledger;
    return { fromDate: today, toDate, balances, savings: Array.from(savings), goals, years };
}
