import { addDays, countDaysBetween, DAYS_PER_WEEK, toDayNumber } from '../utils/calendar';
import { compareStrings } from '../utils/collections';
import { addAmounts, subtractAmounts } from './amounts';
import { findReachDate, projectSavedAmounts } from './goals';
import { addYears } from './horizon';
import { projectLedger, summarizeBalances } from './ledger';
import { compilePlan, linkSeries } from './plan';
import { compileSeries, indexChildRecords, listSeries, listSeriesAccountIds } from './series';
import { listOccurrences } from './traversal';

/**
 * @typedef {object} ScenarioSide
 * @property {number[]} balances Closing balances; index 0 is today.
 * @property {number} endingBalance
 * @property {{balance: number, date: string}} lowest
 * @property {string|null} firstNegativeDate
 */

/**
 * @typedef {object} ScenarioComparison
 * @property {string} fromDate Today.
 * @property {string} toDate Today plus the horizon, or a day less as findEndDate describes.
 * @property {ScenarioSide} real
 * @property {ScenarioSide} scenario
 * @property {number} difference The scenario's ending balance minus the real one.
 * @property {{
 *     goalId: string, realReachDate: string|null, scenarioReachDate: string|null,
 *     dayDifference: number|null,
 * }[]} goals Every goal in scope. A reach date is null when not within 10 years. `dayDifference` is
 *     positive when the scenario is later, and null when either date is.
 */

const HORIZON_END_DATES = {
    '12w': (today) => addDays(today, 12 * DAYS_PER_WEEK),
    '1y': (today) => addYears(today, 1),
    '5y': (today) => addYears(today, 5),
};

function buildSide(balances, today) {
    const endingBalance = balances[balances.length - 1];
    return { balances, endingBalance, ...summarizeBalances(balances, toDayNumber(today)) };
}

function projectReachDate(goal, seriesList, today) {
    const linkedSeries = seriesList.filter((series) => series.goal === goal);
    const options = { today, growthRatePct: goal.growthRatePct };
    return findReachDate(projectSavedAmounts(goal, linkedSeries, options), goal.target, today);
}

/** A change applies from tomorrow, or from its `effectiveFrom` when that is later. */
function getEffectiveDay({ effectiveFrom }, today) {
    return Math.max(toDayNumber(today) + 1, toDayNumber(effectiveFrom ?? today));
}

function applyChanges(series, changes, today) {
    return changes
        .filter(({ seriesId }) => seriesId === series.id)
        .sort(
            (left, right) => left.updatedAt - right.updatedAt || compareStrings(left.id, right.id),
        )
        .reduce((result, change) => {
            const day = getEffectiveDay(change, today);
            return change.action === 'disable'
                ? { ...result, lastDay: day - 1 }
                : { ...result, replacementDay: day, replacementAmount: change.amount };
        }, series);
}

function compileAddedSeries(change, account, today) {
    const record = {
        ...change,
        accountId: account.id,
        intervalCount: change.intervalCount ?? 1,
        weekendShift: change.weekendShift ?? 'none',
        previousSchedules: [],
    };
    const segment = {
        seriesId: change.id,
        effectiveFrom: change.anchorDate,
        amount: change.amount,
    };
    const childRecords = { amountSegments: [segment], overrides: [], irregularPays: [] };
    const series = compileSeries(record, indexChildRecords(childRecords));
    series.firstDay = getEffectiveDay(change, today);
    return linkSeries(series, new Map([[account.id, account]]), null);
}

/**
 * A horizon that starts on February 29 ends on February 28, and a series on the 29th to the 31st
 * falls on both. If one of `changedSeries` does, the comparison ends a day earlier, so that it
 * holds 12 payments per year. It cannot always end earlier: a series on the 28th would have 11.
 */
function findEndDate(today, toDate, changedSeries) {
    const firstDate = addDays(today, 1);
    const hasOccurrence = (series, date) =>
        listOccurrences(series, toDayNumber(date), toDayNumber(date)).length > 0;
    const hasExtraPayment =
        firstDate.endsWith('-02-29') &&
        toDate.endsWith('-02-28') &&
        changedSeries.some(
            (series) => hasOccurrence(series, firstDate) && hasOccurrence(series, toDate),
        );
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
    const toDate = HORIZON_END_DATES[horizon](today);
    const { balances } = projectLedger(plan, toDayNumber(today), toDayNumber(toDate));
    const reachDates = plan.goals.map((goal) => projectReachDate(goal, plan.series, today));
    return { plan, today, horizonEndDate: toDate, balances, reachDates };
}

/**
 * Compares the real plan with the plan under `changes`. Only the changed series, and those that
 * share a goal with them, are projected again; their difference is added to the real balances.
 *
 * @param {object} baseline The result of projectScenarioBaseline.
 * @param {object[]} changes Scenario change records. One whose series is missing has no effect.
 * @returns {ScenarioComparison}
 */
export function compareScenario(baseline, changes) {
    const { plan, today, horizonEndDate, reachDates } = baseline;
    const changedIds = new Set(changes.map(({ seriesId }) => seriesId));
    const changedGoals = new Set(
        plan.series.filter(({ id, goal }) => goal && changedIds.has(id)).map(({ goal }) => goal),
    );
    const realSeries = plan.series.filter(
        ({ id, goal }) => changedIds.has(id) || changedGoals.has(goal),
    );
    const additions = changes.filter(({ action }) => action === 'add');
    const addedSeries = plan.accounts.flatMap((account) =>
        additions.map((change) => compileAddedSeries(change, account, today)),
    );
    const scenarioSeries = realSeries
        .map((series) => applyChanges(series, changes, today))
        .concat(addedSeries);
    const changedSeries = realSeries.filter(({ id }) => changedIds.has(id)).concat(addedSeries);
    const toDate = findEndDate(today, horizonEndDate, changedSeries);
    const real = buildSide(baseline.balances.slice(0, countDaysBetween(today, toDate) + 1), today);

    const [realBalances, scenarioBalances] = [realSeries, scenarioSeries].map(
        (series) =>
            projectLedger({ ...plan, series }, toDayNumber(today), toDayNumber(toDate)).balances,
    );
    const balances = real.balances.map((balance, index) =>
        addAmounts(balance, addAmounts(scenarioBalances[index], -realBalances[index])),
    );
    const scenario = buildSide(balances, today);

    const goals = plan.goals.map((goal, index) => {
        const realReachDate = reachDates[index];
        const scenarioReachDate = changedGoals.has(goal)
            ? projectReachDate(goal, scenarioSeries, today)
            : realReachDate;
        const dayDifference =
            realReachDate &&
            scenarioReachDate &&
            countDaysBetween(realReachDate, scenarioReachDate);
        return { goalId: goal.id, realReachDate, scenarioReachDate, dayDifference };
    });
    const difference = subtractAmounts(scenario.endingBalance, real.endingBalance);
    return { fromDate: today, toDate, real, scenario, difference, goals };
}

/** Returns those of `changes` whose series is deleted or no longer belongs to `accountId`. */
export function findOrphanedChanges(records, changes, accountId) {
    const seriesIds = new Set(
        listSeries(records)
            .filter((series) => listSeriesAccountIds(series).includes(accountId))
            .map(({ id }) => id),
    );
    return changes.filter(({ seriesId }) => seriesId !== null && !seriesIds.has(seriesId));
}
