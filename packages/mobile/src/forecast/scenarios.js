import { addDays, countDaysBetween, DAYS_PER_WEEK, toDayNumber } from '../utils/calendar';
import { addAmounts, subtractAmounts, sumAmounts } from './amounts';
import { compileRelatedPlans, projectDebtScenario } from './debtScenarios';
import { projectGoal } from './goals';
import { addYears } from './horizon';
import { projectLedger } from './ledger';
import { findLowBalance, findLowestBalance } from './lowBalances';
import { compilePlan } from './plan';
import { listPostings } from './postings';
import { isOpenGoal, listSavingsHolders } from './savings';
import { applyChanges, compileAddedLegs } from './scenarioLegs';

/**
 * @typedef {object} ScenarioSide
 * @property {number[]} balances Closing balances; index 0 is today.
 * @property {number} endingBalance
 * @property {number} endingSavings
 * @property {{balance: number, date: string}} lowest
 * @property {import('./lowBalances').LowBalance|null} lowBalance
 */

/**
 * @typedef {object} ScenarioComparison
 * @property {string} fromDate Today.
 * @property {string} toDate Today plus the horizon, or a day less as findEndDate describes.
 * @property {ScenarioSide} real
 * @property {ScenarioSide} scenario
 * @property {number} difference The scenario's ending balance minus the real one.
 * @property {number} savingsDifference The same for the ending savings.
 * @property {{
 *     goalId: string, realReachDate: string|null, scenarioReachDate: string|null,
 *     dayDifference: number|null,
 * }[]} goals Every open goal in scope. A reach date is null when not within 10 years. `dayDifference` is
 *     positive when the scenario is later, and null when either date is.
 * @property {import('./debtScenarios').DebtComparison[]} debts The account itself if it is a card
 *     or loan, and otherwise those whose payments change.
 * @property {import('./debtScenarios').PayerComparison[]} payers
 */

const HORIZON_END_DATES = {
    '12w': (today) => addDays(today, 12 * DAYS_PER_WEEK),
    '1y': (today) => addYears(today, 1),
    '5y': (today) => addYears(today, 5),
};

/** Returns the last date of a scenario's `horizon`. */
export function getHorizonEndDate(horizon, today) {
    return HORIZON_END_DATES[horizon](today);
}

/** `projections` has a result of projectGoal for each holder of savings. */
function buildSide(balances, projections, { plan, today }) {
    const lastIndex = balances.length - 1;
    return {
        balances,
        endingBalance: balances[lastIndex],
        endingSavings: sumAmounts(projections.map(({ savedAmounts }) => savedAmounts[lastIndex])),
        lowest: findLowestBalance(balances, toDayNumber(today)),
        lowBalance: findLowBalance(plan.accounts[0], balances, toDayNumber(today)),
    };
}

function projectHolder({ goal, legs, growthRatePct }, today) {
    return projectGoal(goal, legs, { today, growthRatePct });
}

function hasSameLegs(legs, otherLegs) {
    return legs.length === otherLegs.length && legs.every((leg, index) => leg === otherLegs[index]);
}

function compareReachDates(goalId, realReachDate, scenarioReachDate) {
    const dayDifference =
        realReachDate && scenarioReachDate && countDaysBetween(realReachDate, scenarioReachDate);
    return { goalId, realReachDate, scenarioReachDate, dayDifference };
}

/**
 * A horizon that starts on February 29 ends on February 28, and a series on the 29th to the 31st
 * falls on both. If one of `changedLegs` does, the comparison ends a day earlier, so that it
 * holds 12 payments per year. It cannot always end earlier: a series on the 28th would have 11.
 */
function findEndDate(today, toDate, changedLegs) {
    const firstDate = addDays(today, 1);
    const hasOccurrence = (leg, date) =>
        listPostings(leg, toDayNumber(date), toDayNumber(date)).length > 0;
    const hasExtraPayment =
        firstDate.endsWith('-02-29') &&
        toDate.endsWith('-02-28') &&
        changedLegs.some((leg) => hasOccurrence(leg, firstDate) && hasOccurrence(leg, toDate));
    return hasExtraPayment ? addDays(toDate, -1) : toDate;
}

/**
 * Projects the real side of a comparison. It does not depend on the changes, so it can be memoized.
 * Pass the result to compareScenario; it is not serializable.
 *
 * @param {object} records
 * @param {{accountId: string, today: string, horizon: '12w'|'1y'|'5y'}} query
 */
export function projectScenarioBaseline(records, { accountId, today, horizon }) {
    const plan = compilePlan(records, [accountId]);
    const toDate = getHorizonEndDate(horizon, today);
    const { balances } = projectLedger(plan, toDayNumber(today), toDayNumber(toDate));
    const holders = listSavingsHolders(plan);
    const projections = holders.map((holder) => projectHolder(holder, today));
    const relatedPlans = compileRelatedPlans(records, plan, today);
    return { plan, ...relatedPlans, today, horizonEndDate: toDate, balances, holders, projections };
}

/** Adds the difference between two projections of the affected legs to the real balances. */
function projectAdditiveScenario({ plan, today, balances }, realLegs, scenarioLegs, toDate) {
    const [realPart, scenarioPart] = [realLegs, scenarioLegs].map(
        (legs) =>
            projectLedger({ ...plan, legs, debts: [] }, toDayNumber(today), toDayNumber(toDate))
                .balances,
    );
    return {
        balances: realPart.map((realAmount, index) =>
            addAmounts(balances[index], addAmounts(scenarioPart[index], -realAmount)),
        ),
        debts: [],
        payers: [],
    };
}

/** Returns the ids of the debts of `plan` that are in scope, or that `affectedLegs` can change. */
function collectAffectedDebtIds(plan, affectedLegs, changedGoals) {
    const accounts = [
        ...plan.accounts,
        ...affectedLegs.map(({ debt }) => debt),
        ...plan.outsideLegs
            .filter(({ goal }) => changedGoals.has(goal))
            .map(({ account }) => account),
    ];
    return new Set(accounts.filter((account) => plan.debts.includes(account)).map(({ id }) => id));
}

/**
 * Compares the real plan with the plan under `changes`. Only the changed series, and those that
 * share a goal with them, are projected again, unless the changes reach a card or loan.
 *
 * @param {object} baseline The result of projectScenarioBaseline.
 * @param {object[]} changes Scenario change records. One whose series is missing has no effect.
 * @returns {ScenarioComparison}
 */
export function compareScenario(baseline, changes) {
    const { plan, today, horizonEndDate, holders } = baseline;
    const changedIds = new Set(changes.map(({ seriesId }) => seriesId));
    const isChanged = ({ series }) => changedIds.has(series.id);
    const addedLegs = changes
        .filter(({ action }) => action === 'add')
        .flatMap((change) => compileAddedLegs(change, plan, today));
    const changedLegs = plan.legs.filter(isChanged).concat(addedLegs);
    const changedGoals = new Set(changedLegs.map(({ goal }) => goal).filter(Boolean));
    const changeLegs = (legs) =>
        legs
            .flatMap((leg) => (isChanged(leg) ? applyChanges(leg, changes, today) : [leg]))
            .concat(addedLegs);

    const toDate = findEndDate(today, horizonEndDate, changedLegs);
    const affectedLegs = plan.legs.filter((leg) => isChanged(leg) || changedGoals.has(leg.goal));
    const debtIds = collectAffectedDebtIds(plan, affectedLegs, changedGoals);
    const { balances, debts, payers } =
        debtIds.size > 0
            ? projectDebtScenario(baseline, changes, debtIds, toDate)
            : projectAdditiveScenario(baseline, affectedLegs, changeLegs(affectedLegs), toDate);
    const realBalances = baseline.balances.slice(0, balances.length);
    const projections = listSavingsHolders({ ...plan, legs: changeLegs(plan.legs) }).map(
        (holder, index) =>
            hasSameLegs(holder.legs, holders[index].legs)
                ? baseline.projections[index]
                : projectHolder(holder, today),
    );

    const real = buildSide(realBalances, baseline.projections, baseline);
    const scenario = buildSide(balances, projections, baseline);
    const goals = holders.flatMap(({ goal }, index) =>
        isOpenGoal(goal)
            ? compareReachDates(
                  goal.record.id,
                  baseline.projections[index].reachDate,
                  projections[index].reachDate,
              )
            : [],
    );
    const difference = subtractAmounts(scenario.endingBalance, real.endingBalance);
    const savingsDifference = subtractAmounts(scenario.endingSavings, real.endingSavings);
    return {
        fromDate: today,
        toDate,
        real,
        scenario,
        difference,
        savingsDifference,
        goals,
        debts,
        payers,
    };
}
