import { toDateString, toDayNumber } from '../utils/calendar';
import { replayGoal } from './goalPayments';
import { projectGoal, UNLINKED_SAVINGS } from './goals';
import { assessTargetDate } from './goalTarget';
import { addYears } from './horizon';
import { getFlow, projectLedger, sumFlow } from './ledger';
import { compilePlan, getStartDay, groupLegsByGoal } from './plan';
import { listPostingDays } from './postings';
import { isRepeating } from './series';

/**
 * @typedef {object} GoalProgress
 * @property {string} goalId
 * @property {number} savedAmount Today, without growth.
 * @property {number} percentage A whole number from 0 to 100, rounded down.
 * @property {boolean} isReached It holds the target today, or did before today's bills.
 * @property {string|null} reachDate Today when reached; null when not within 10 years.
 * @property {boolean|null} isOnTrack See assessTargetDate.
 * @property {{amount: number, allocationId: string|null}|null} requiredPayment The same.
 * @property {{seriesId: string, date: string, amount: number}|null} shortfall The first bill after
 *     today that it cannot pay in full, and the missing amount.
 * @property {string[]} allocationIds The allocations that are linked now.
 * @property {string[]} billIds The bills that are linked now.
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

/**
 * Lists the holders of the savings of `plan` as `{goal, legs, growthRatePct}`: each goal, and then
 * UNLINKED_SAVINGS. Only open goals grow.
 */
export function listSavingsHolders(plan) {
    const legsByGoal = groupLegsByGoal(plan);
    const unlinkedLegs = plan.legs.filter(
        ({ type, goal }) => type === 'allocation' && goal === null,
    );
    return plan.goals
        .map((goal) => ({
            goal,
            legs: legsByGoal.get(goal) ?? [],
            growthRatePct: isOpenGoal(goal) ? goal.record.growthRatePct : 0,
        }))
        .concat({ goal: UNLINKED_SAVINGS, legs: unlinkedLegs, growthRatePct: 0 });
}

export function isOpenGoal({ record }) {
    return record !== null && record.closedDate === null;
}

function buildGoalProgress(goal, legs, projection, options) {
    const { savedAmounts, reachDate, shortfall } = projection;
    const [savedAmount] = savedAmounts;
    const listIds = (type) =>
        legs
            .filter((leg) => leg.type === type && leg.lastDay === Infinity)
            .map(({ series }) => series.id);
    return {
        goalId: goal.record.id,
        savedAmount,
        percentage: Math.min(100, Math.floor((savedAmount * 100) / goal.record.target)),
        isReached: reachDate === options.today,
        reachDate,
        ...assessTargetDate(goal, legs, projection, options),
        shortfall,
        allocationIds: listIds('allocation'),
        billIds: listIds('bill'),
    };
}

// The addends are never negative, so a plain sum cannot hide an overflow.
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
    const sumYear = (flow) => sumFlow(ledger, flow, fromDay, toDayNumber(toDate));
    return {
        fromDate: toDateString(fromDay),
        toDate,
        incoming: sumYear('incoming'),
        outgoing: sumYear('spending'),
        setAside: sumYear('setAside'),
        closingBalance: ledger.balances[toIndex],
        closingSavings: savings[toIndex],
    };
}

/** Returns the date of the last income, or null when there is none or it repeats through `toDay`. */
function findLastIncomeDate(plan, toDay) {
    const legs = plan.legs.filter(({ kind }) => getFlow(kind) === 'incoming');
    const repeatsToEnd = (schedule) => isRepeating(schedule) && schedule.endDay >= toDay;
    if (
        legs.some(({ series, lastDay }) => lastDay >= toDay && series.schedules.some(repeatsToEnd))
    ) {
        return null;
    }
    const lastDay = listPostingDays(legs, getStartDay(plan), toDay).pop();
    return lastDay === undefined ? null : toDateString(lastDay);
}

/**
 * Projects the balance and the savings (every goal, closed ones too, plus unlinked allocations)
 * from `today`.
 *
 * @param {object} records
 * @param {object} query
 * @param {string[]} query.accountIds
 * @param {string} query.today
 * @param {number} query.yearCount From 1 to 10. Reach dates always look 10 years ahead.
 * @param {number|null} [query.trialGrowthRatePct] Replaces the rate of every goal, and also applies
 *     to unlinked allocations and closed goals, which otherwise do not grow.
 * @returns {{
 *     fromDate: string, toDate: string, balances: number[], savings: number[],
 *     goals: GoalProgress[], years: SavingsYear[], lastIncomeDate: string|null,
 * }} Index 0 of `balances` and `savings` is `today`. `goals` has the open ones, in the order of
 *     the records.
 */
export function projectSavings(records, { accountIds, today, yearCount, trialGrowthRatePct }) {
    const plan = compilePlan(records, accountIds);
    const toDate = addYears(today, yearCount);
    const ledger = projectLedger(plan, toDayNumber(today), toDayNumber(toDate));
    const savings = new Float64Array(ledger.balances.length);
    const goals = [];
    listSavingsHolders(plan).forEach(({ goal, legs, growthRatePct }) => {
        const options = { today, growthRatePct: trialGrowthRatePct ?? growthRatePct };
        const projection = projectGoal(goal, legs, options);
        addDailyAmounts(savings, projection.savedAmounts);
        if (isOpenGoal(goal)) {
            goals.push(buildGoalProgress(goal, legs, projection, options));
        }
    });
    const years = Array.from({ length: yearCount }, (_, yearIndex) =>
        buildYear(ledger, savings, today, yearIndex),
    );
    const { balances } = ledger;
    const lastIncomeDate = findLastIncomeDate(plan, toDayNumber(toDate));
    return {
        fromDate: today,
        toDate,
        balances,
        savings: Array.from(savings),
        goals,
        years,
        lastIncomeDate,
    };
}

/**
 * Returns what a goal holds at the end of `date`, and whether it has paid any of a bill by then.
 *
 * @returns {{savedAmount: number, hasPaidBill: boolean}}
 */
export function readGoalHistory(records, { id, accountId }, date) {
    const { goal, legs } = listSavingsHolders(compilePlan(records, [accountId])).find(
        (holder) => holder.goal.record?.id === id,
    );
    const { savedAmount, bills } = replayGoal(goal, legs, toDayNumber(date));
    return { savedAmount, hasPaidBill: bills.some(({ paidFromGoal }) => paidFromGoal > 0) };
}
