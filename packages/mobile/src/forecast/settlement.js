import { findLastDebtDay, listPaymentPostings, replayDebts } from './debts';
import { indexGoalBills } from './goalPayments';

/**
 * Computes the amounts of `plan` that depend on earlier ones, through at least `toDay`.
 *
 * @returns {{
 *     computedPostings: import('./computedPostings').ComputedPostings,
 *     debtHistories: Map<import('./accounts').Account, import('./debts').DebtHistory>,
 * }}
 */
export function settlePlan(plan, toDay) {
    const lastDay = findLastDebtDay(plan, toDay);
    const goalBills = indexGoalBills(plan, lastDay);
    const debtHistories = replayDebts(plan, goalBills, lastDay);
    const payments = plan.legs
        .filter(({ debt }) => debtHistories.has(debt))
        .map((leg) => [leg, listPaymentPostings(leg, debtHistories.get(leg.debt), toDay)]);
    return { computedPostings: new Map([...goalBills, ...payments]), debtHistories };
}
