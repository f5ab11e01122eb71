import { DAYS_PER_WEEK, getWeekStartDate, toDateString, toDayNumber } from '../utils/calendar';
import { groupByField, sortByField } from '../utils/collections';
import { sumAmounts } from './amounts';
import { listLegEntries, toEntries } from './entries';
import { searchForward } from './horizon';
import { projectLedger, sliceBalances, summarizeBalances } from './ledger';
import { listPaydayLegs } from './payCycles';
import { splitLedger } from './periods';
import { compilePlan } from './plan';
import { listPostingDays } from './postings';

/**
 * "Next" means after today, because today's balance already holds today's occurrences. The entries
 * of `nextPayday` and `nextBills` have a null `balance`.
 *
 * @typedef {object} ForecastSummary
 * @property {import('./periods').Period} week The week that contains today.
 * @property {number} todayBalance Today's closing balance.
 * @property {boolean} hasIncome The scope has an income source or receives a transfer.
 * @property {{date: string, amount: number, entries: import('./entries').Entry[]}|null} nextPayday
 *     The start of the next pay cycle or, without one, the next income of any kind.
 * @property {import('./entries').Entry[]} nextBills Up to three, by date, however far ahead. A bill
 *     repeats only when fewer than three different bills are upcoming. Everyday spending is left out.
 * @property {import('./entries').Entry[]} awaitedIncome Late income that has no new date yet.
 * @property {{balance: number, date: string}|null} lowestBeforePayday From today on.
 * @property {Projection} projection Today and the 90 days after it.
 *
 * @typedef {{
 *     fromDate: string, toDate: string, balances: number[],
 *     lowest: {balance: number, date: string}, firstNegativeDate: string|null,
 * }} Projection
 */

const PROJECTION_DAY_COUNT = 90;
const NEXT_BILL_COUNT = 3;

function listNextDays(legs, todayDay, count) {
    return searchForward(todayDay + 1, count, (fromDay, toDay) =>
        listPostingDays(legs, fromDay, toDay),
    );
}

/** Returns the day by which the next three different bills, and three occurrences, are due. */
function findLastBillDay(billLegs, todayDay) {
    const firstDays = searchForward(todayDay + 1, NEXT_BILL_COUNT, (fromDay, toDay) =>
        Array.from(groupByField(billLegs, 'series').values())
            .flatMap((legs) => listPostingDays(legs, fromDay, toDay).slice(0, 1))
            .sort((left, right) => left - right),
    );
    return Math.max(todayDay, ...firstDays, ...listNextDays(billLegs, todayDay, NEXT_BILL_COUNT));
}

/** Picks the first of `entries` from each series, then repeats, and keeps their order. */
function pickNextBills(entries) {
    const firstEntries = Array.from(groupByField(entries, 'seriesId').values(), ([first]) => first);
    const pickedEntries = [...new Set([...firstEntries, ...entries])].slice(0, NEXT_BILL_COUNT);
    return entries.filter((entry) => pickedEntries.includes(entry));
}

function listIncomeLegs(plan) {
    return plan.legs.filter(
        ({ kind, account }) => ['income', 'transferIn'].includes(kind) && !account.isDebt,
    );
}

/** Lists the legs that start a pay cycle after today or, without any, those of all income. */
function listNextPaydayLegs(plan, todayDay) {
    const cycleLegs = listPaydayLegs(plan);
    return listNextDays(cycleLegs, todayDay, 1).length > 0 ? cycleLegs : listIncomeLegs(plan);
}

function buildPayday(ledger, incomeLegs, day) {
    const entries = listLegEntries(ledger, incomeLegs, day, day);
    const amount = sumAmounts(entries.map((entry) => entry.amount));
    return { date: toDateString(day), amount, entries };
}

function buildProjection(ledger, fromDay, toDay) {
    const balances = sliceBalances(ledger, fromDay, toDay);
    return {
        fromDate: toDateString(fromDay),
        toDate: toDateString(toDay),
        balances,
        ...summarizeBalances(balances, fromDay),
    };
}

/**
 * Builds the figures of the Dashboard and the widget.
 *
 * @param {object} records
 * @param {{accountIds: string[], today: string, weekStart: number}} query
 * @returns {ForecastSummary}
 */
export function buildForecastSummary(records, { accountIds, today, weekStart }) {
    const plan = compilePlan(records, accountIds);
    const todayDay = toDayNumber(today);
    const weekStartDay = toDayNumber(getWeekStartDate(today, weekStart));
    const incomeLegs = listIncomeLegs(plan);
    const billLegs = plan.legs.filter(
        ({ kind, series, debt }) => kind === 'bill' && !debt && !series.record.isEverydaySpending,
    );
    // A payment of zero is not listed, so only the projection tells when the next one is due.
    const paymentLegs = plan.legs.filter(({ kind, debt }) => kind === 'bill' && debt);

    const paydayLegs = listNextPaydayLegs(plan, todayDay);
    const [payday = null] = listNextDays(paydayLegs, todayDay, 1);
    const lastBillDay = findLastBillDay(billLegs, todayDay);

    const projectionEndDay = todayDay + PROJECTION_DAY_COUNT;
    const toDay = Math.max(projectionEndDay, lastBillDay, payday ?? todayDay);
    const ledger = projectLedger(plan, weekStartDay - 1, toDay);
    const projection = buildProjection(ledger, todayDay, projectionEndDay);
    const bills = sortByField(
        [
            ...listLegEntries(ledger, billLegs, todayDay + 1, lastBillDay),
            ...listLegEntries(ledger, paymentLegs, todayDay + 1, toDay),
        ],
        'date',
    );
    return {
        week: splitLedger(ledger, [weekStartDay, weekStartDay + DAYS_PER_WEEK])[0],
        todayBalance: projection.balances[0],
        hasIncome: incomeLegs.some(({ lastDay }) => lastDay > todayDay),
        nextPayday: payday === null ? null : buildPayday(ledger, paydayLegs, payday),
        nextBills: pickNextBills(bills),
        awaitedIncome: toEntries(
            incomeLegs
                .flatMap((leg) => leg.markedPostings)
                .filter(({ timing }) => timing === 'awaited'),
        ),
        lowestBeforePayday:
            payday === null ? null : buildProjection(ledger, todayDay, payday - 1).lowest,
        projection,
    };
}

/**
 * Projects today and the `dayCount` days after it, for the Dashboard's chart.
 *
 * @param {object} records
 * @param {{accountIds: string[], today: string, dayCount: number}} query
 * @returns {Projection & {paydays: string[]}} The paydays are those after today.
 */
export function projectChartRange(records, { accountIds, today, dayCount }) {
    const plan = compilePlan(records, accountIds);
    const fromDay = toDayNumber(today);
    const toDay = fromDay + dayCount;
    const paydays = listPostingDays(listNextPaydayLegs(plan, fromDay), fromDay + 1, toDay);
    return {
        ...buildProjection(projectLedger(plan, fromDay, toDay), fromDay, toDay),
        paydays: Array.from(new Set(paydays), (day) => toDateString(day)),
    };
}
