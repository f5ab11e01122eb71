import { addDays, addMonths, MONTHS_PER_YEAR, toDayNumber } from '../utils/calendar';
import { addAmounts, subtractAmounts, sumAmounts } from './amounts';
import { compilePlan } from './plan';
import { MAX_SHIFT_DAY_COUNT } from './schedules';
import { isRepeating } from './series';
import { settlePlan } from './settlement';
import { visitOccurrences } from './traversal';

/**
 * @typedef {object} Totals
 * @property {number} income
 * @property {number} bills Less what goals pay, because their allocations are counted.
 * @property {number} allocations
 * @property {number} transfers The signed sum of those into and out of the scope.
 * @property {number} leftOver `income + transfers - bills - allocations`.
 */

/**
 * Sums the occurrences of `leg` by scheduled day, so that a shift or an early payment at either end
 * of the range does not change their number.
 */
function sumLeg(leg, computedPostings, fromDay, toDay) {
    const isInRange = (scheduledDay) => scheduledDay >= fromDay && scheduledDay <= toDay;
    const postings = (computedPostings.get(leg) ?? []).filter(({ occurrence }) =>
        isInRange(occurrence.scheduledDay),
    );
    if (leg.debt) {
        const amount = sumAmounts(postings.map((posting) => posting.amount));
        return { leg, faceValue: amount, amount };
    }
    let faceValue = 0;
    visitOccurrences(
        leg.series,
        Math.max(fromDay - MAX_SHIFT_DAY_COUNT, leg.firstDay, leg.account.start.day),
        Math.min(toDay + MAX_SHIFT_DAY_COUNT, leg.lastDay),
        (_day, amount, scheduledDay, irregularPayId) => {
            if (irregularPayId === null && isInRange(scheduledDay)) {
                faceValue = addAmounts(faceValue, amount);
            }
        },
    );
    const goalPayments = postings.map(({ paidFromGoal }) => paidFromGoal);
    return { leg, faceValue, amount: subtractAmounts(faceValue, sumAmounts(goalPayments)) };
}

/** An amount that has overflowed stays outside the safe range. */
function divideAmount(amount, divisor) {
    return Number.isSafeInteger(amount) ? Math.round(amount / divisor) : amount;
}

/** @returns {Totals} Each is rounded before `leftOver` is computed, so that they add up. */
function buildTotals(legSums, divisor) {
    const sumKind = (kind) => {
        const amounts = legSums.filter(({ leg }) => leg.kind === kind).map(({ amount }) => amount);
        return divideAmount(sumAmounts(amounts), divisor);
    };
    const [income, bills, allocations] = ['income', 'bill', 'allocation'].map(sumKind);
    const transfers = sumAmounts([
        sumKind('transferIn'),
        sumKind('payment'),
        -sumKind('transferOut'),
    ]);
    const leftOver = sumAmounts([income, transfers, -bills, -allocations]);
    return { income, bills, allocations, transfers, leftOver };
}

function indexMonthlyAmounts(legSums) {
    const faceValues = new Map();
    legSums
        // A transfer within the scope has two legs.
        .filter(({ leg }) => !(leg.kind === 'transfer' && leg.isCredit))
        .forEach(({ leg: { series }, faceValue }) =>
            faceValues.set(series.id, addAmounts(faceValues.get(series.id) ?? 0, faceValue)),
        );
    return new Map(
        Array.from(faceValues, ([id, faceValue]) => [id, divideAmount(faceValue, MONTHS_PER_YEAR)]),
    );
}

/**
 * Sums the repeating series of a scope over the 12 months after `today`. One-time items and
 * irregular pay are left out.
 *
 * @returns {{month: Totals, year: Totals, monthlyAmounts: Map<string, number>}} `month` is a twelfth
 *     of `year`. `monthlyAmounts` has a twelfth of each series' face value, by series id.
 */
export function projectAverageMonth(records, { accountIds, today }) {
    const fromDate = addDays(today, 1);
    const fromDay = toDayNumber(fromDate);
    const toDay = toDayNumber(addMonths(fromDate, MONTHS_PER_YEAR)) - 1;
    const plan = compilePlan(records, accountIds);
    const { computedPostings } = settlePlan(plan, toDay + MAX_SHIFT_DAY_COUNT);
    const legSums = plan.legs
        .filter(({ series }) => isRepeating(series.record))
        .map((leg) => sumLeg(leg, computedPostings, fromDay, toDay));
    return {
        month: buildTotals(legSums, MONTHS_PER_YEAR),
        year: buildTotals(legSums, 1),
        monthlyAmounts: indexMonthlyAmounts(legSums),
    };
}
