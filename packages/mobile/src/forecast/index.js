/**
 * The forecast engine: pure functions of `records` (one array per table). Dates are 'YYYY-MM-DD',
 * ranges include both ends, and amounts are integer minor units. An amount that is not a safe
 * integer has overflowed. Each function's module documents its result; docs/forecast.md has the
 * rules.
 */

/** listAccountEntries(records, {accountId, fromDate, toDate}): Entry[] */
export { listAccountEntries } from './accountEntries';

/** sumAmounts(amounts): a sum that stays outside the safe integer range once it leaves it. */
export { sumAmounts } from './amounts';

/** projectAverageMonth(records, {accountIds, today}): {month, year, monthlyAmounts} */
export { projectAverageMonth } from './averageMonth';

/**
 * projectDailyBalances(records, {accountIds, fromDate, toDate}): number[]
 * projectBalance(records, accountId, date): number
 * projectAccountBalances(records, {date}): {[accountId]: number}
 */
export { projectAccountBalances, projectBalance, projectDailyBalances } from './ledger';

/** summarizeDebt(records, {accountId, today}): DebtSummary */
export { MAX_PAYOFF_YEARS, summarizeDebt } from './debtSummary';
export { getOwedAmount, isEstimate } from './debts';
export { addYears } from './horizon';

/**
 * buildForecastSummary(records, {accountIds, today, weekStart}): ForecastSummary
 * projectChartRange(records, {accountIds, today, dayCount}): Projection with `paydays`
 */
export { buildForecastSummary, projectChartRange } from './forecastSummary';

/** buildPayCycles(records, {accountIds, today, cycleCount, firstCycleIndex?}): PayCycle[] */
export { buildPayCycles } from './payCycles';

/**
 * buildTimeline(records, {accountIds, fromDate, toDate}): Period, whose rows are in entries.js
 * buildWeeks(records, {accountIds, fromDate, weekCount}): Period[]
 */
export { buildTimeline, buildWeeks } from './periods';

/**
 * projectSavings(records, {accountIds, today, yearCount, trialGrowthRatePct?}):
 *     {fromDate, toDate, balances, savings, goals, years}
 * readGoalHistory(records, goal, date): {savedAmount, hasPaidBill}
 */
export { projectSavings, readGoalHistory } from './savings';

/**
 * projectScenarioBaseline(records, {accountId, today, horizon}): a baseline to memoize
 * compareScenario(baseline, changes): ScenarioComparison
 * createChangeReader(records, {accountId, today}): which payments a change affects
 * listLatestChanges(changes): one change of each kind per series
 */
export { createChangeReader } from './scenarioChanges';
export { listLatestChanges } from './scenarioLegs';
export { compareScenario, getHorizonEndDate, projectScenarioBaseline } from './scenarios';

/**
 * listScheduledDates(schedule, {fromDate, toDate?, limit?}): string[]
 * findDateFrom(schedule, date): string|undefined
 * hasScheduledDate(schedule, date): boolean
 * shiftDate(schedule, scheduledDate): string
 */
export { findDateFrom, hasScheduledDate, listScheduledDates, shiftDate } from './schedules';

/** The rules that the edits share with the engine. */
export { isDebtAccount } from './accounts';
export { applyYearlyIncrease, getAmountStep } from './amountSteps';
export { getSeriesType, listLinkedAccountIds, listSeriesAccountIds } from './links';
export { MAX_SHIFT_DAY_COUNT } from './schedules';
export { parseOccurrenceKey } from './occurrenceKeys';
export { createPaymentReader } from './paymentReader';
export { createStatusReader } from './postingRule';
export { indexChildRecords, isRepeating, listSeries } from './series';
export {
    getShownEndDate,
    getShownStartDate,
    resolveEndDate,
    toScheduledStartDate,
} from './shownDates';

/** listSeriesOccurrences(records, seriesId, {fromDate, toDate}): SeriesOccurrence[] */
export { createOccurrenceReader, listSeriesOccurrences } from './seriesOccurrences';

/** listSpendingLimits(records, {accountId, today}): {date, amount}[] */
export { listSpendingLimits, SPENDING_DAY_COUNT } from './spending';

/** findUsualDifference(records, {accountId, today, fromDate?}): {weeklyAmount, total, ...}|null */
export { findUsualDifference } from './usualDifference';
