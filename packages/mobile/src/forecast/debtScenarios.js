/** A payment depends on all that came before it, so a scenario that reaches a debt is not additive. */
import { toDateString, toDayNumber } from '../utils/calendar';
import { summarizeDebtPlan } from './debtSummary';
import { projectLedger } from './ledger';
import { findLowestBalance } from './lowBalances';
import { compilePlan } from './plan';
import { applyChanges, compileAddedLegs, getEffectiveDay } from './scenarioLegs';

/**
 * @typedef {object} DebtComparison
 * @property {string} accountId
 * @property {Payoff} real
 * @property {Payoff} scenario
 *
 * @typedef {{payoffDate: string|null, interestAmount: number|null}} Payoff As in a DebtSummary.
 *
 * @typedef {object} PayerComparison The lowest balances of an account that pays the scenario's own.
 * @property {string} accountId
 * @property {{balance: number, date: string}} real
 * @property {{balance: number, date: string}} scenario
 */

/** Compiles the plan of each debt of `plan`, and of each other account that still pays one. */
export function compileRelatedPlans(records, plan, today) {
    const payerIds = plan.legs
        .filter(({ kind, lastDay }) => kind === 'payment' && lastDay > toDayNumber(today))
        .map(({ links }) => links.accountId);
    return {
        debtPlans: plan.debts.map(({ id }) => compilePlan(records, [id])),
        payerPlans: Array.from(new Set(payerIds), (id) => compilePlan(records, [id])).filter(
            ({ accounts }) => accounts.length > 0,
        ),
    };
}

/** Both sides of a payment have one amount, so a change starts after those that either has early. */
function deferChange(change, legs, today) {
    const earlyDays = legs
        .filter(({ series, debt }) => debt && series.id === change.seriesId)
        .flatMap(({ markedPostings }) => markedPostings)
        .filter(({ timing }) => timing === 'early')
        .map(({ occurrence }) => occurrence.day);
    const lastEarlyDay = Math.max(...earlyDays);
    return lastEarlyDay < getEffectiveDay(change, today)
        ? change
        : { ...change, effectiveFrom: toDateString(lastEarlyDay + 1) };
}

/** Returns the function that applies `changes` to the plan of `baseline`, or to a related one. */
function createPlanChanger({ plan, debtPlans, payerPlans, today }, changes) {
    const allLegs = [plan, ...debtPlans, ...payerPlans].flatMap(({ legs }) => legs);
    const seriesChanges = changes
        .filter(({ seriesId }) => plan.legs.some(({ series }) => series.id === seriesId))
        .map((change) => deferChange(change, allLegs, today));
    const changedIds = new Set(seriesChanges.map(({ seriesId }) => seriesId));
    const additions = changes.filter(({ action }) => action === 'add');

    return function changePlan(realPlan) {
        const changeLegs = (legs, candidateAccounts) => {
            const accounts = candidateAccounts.filter(({ id }) => id === plan.accounts[0].id);
            return [
                ...legs.flatMap((leg) =>
                    changedIds.has(leg.series.id) ? applyChanges(leg, seriesChanges, today) : leg,
                ),
                ...additions.flatMap((change) =>
                    compileAddedLegs(change, { ...realPlan, accounts }, today),
                ),
            ];
        };
        const outsideDebts = realPlan.debts.filter((debt) => !realPlan.accounts.includes(debt));
        return {
            ...realPlan,
            legs: changeLegs(realPlan.legs, realPlan.accounts),
            outsideLegs: changeLegs(realPlan.outsideLegs, outsideDebts),
        };
    };
}

/**
 * Projects a scenario in full through `toDate`.
 *
 * @param {object} baseline The result of projectScenarioBaseline.
 * @param {object[]} changes
 * @param {Set<string>} debtIds The cards and loans that `changes` reach.
 * @returns {{balances: number[], debts: DebtComparison[], payers: PayerComparison[]}}
 */
export function projectDebtScenario(baseline, changes, debtIds, toDate) {
    const { plan, debtPlans, payerPlans, today } = baseline;
    const changePlan = createPlanChanger(baseline, changes);
    const todayDay = toDayNumber(today);
    const projectBalances = (each) => projectLedger(each, todayDay, toDayNumber(toDate)).balances;
    const findLowest = (each) => findLowestBalance(projectBalances(each), todayDay);
    const findPayoff = (each) => {
        const { payoffDate, interestAmount } = summarizeDebtPlan(each, today);
        return { payoffDate, interestAmount };
    };
    const compareSides = (realPlan, measurePlan) => ({
        accountId: realPlan.accounts[0].id,
        real: measurePlan(realPlan),
        scenario: measurePlan(changePlan(realPlan)),
    });
    return {
        balances: projectBalances(changePlan(plan)),
        debts: debtPlans
            .filter(({ accounts }) => debtIds.has(accounts[0].id))
            .map((debtPlan) => compareSides(debtPlan, findPayoff)),
        payers: payerPlans.map((payerPlan) => compareSides(payerPlan, findLowest)),
    };
}
