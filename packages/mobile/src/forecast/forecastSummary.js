import { DAYS_PER_WEEK, getWeekStartDate, toDateString, toDayNumber } from '../utils/calendar';
import { sumAmounts } from './amounts';
import { listLegEntries, toEntries } from './entries';
import { searchForward } from './horizon';
import { projectLedger, sliceBalances } from './ledger';
import { findLowestBalance, listLowBalances } from './lowBalances';
import { isPayLeg, listPaydayLegs } from './payCycles';
import { splitLedger } from './periods';
import { compilePlan } from './plan';
import { listPostingDays } from './postings';
import { settlePlan } from './settlement';
import { findFreeToSpend, SPENDING_DAY_COUNT } from './spending';

/**
 * "Next" means after today, because today's balance already holds today's occurrences. The entries
 * of `nextPayday` and `nextBills` have a null `balance`.
 *
 * @typedef {object} ForecastSummary
 * @property {import('./periods').Period} week The week that contains today.
 * @property {number} todayBalance Today's closing balance.
 * @property {boolean} hasIncome The scope has an income source or receives a transfer.
 * @property {{date: string, amount: number, entries: import('./entries').Entry[]}|null} nextPayday
 *     The start of the next pay cycle or, without one, the next pay. `entries` has all that
 *     day's income.
 * @property {import('./entries').Entry[]} nextBills Up to three, by date, however far ahead.
 *     Everyday spending is left out.
 * @property {import('./entries').Entry[]} awaitedIncome Late income that has no new date yet.
 * @property {Projection} projection Today and the 90 days after it.
 * @property {import('./spending').FreeToSpend} freeToSpend
 * @property {import('./lowBalances').LowBalance[]} lowBalances In the days of `projection`.
 *
 * @typedef {{
 *     fromDate: string, toDate: string, balances: number[],
 *     lowest: {balance: number, date: string},
 * }} Projection
 */

const NEXT_BILL_COUNT = 3;

function listNextDays(legs, todayDay, count) {
    return searchForward(todayDay + 1, count, (fromDay, toDay) =>
        listPostingDays(legs, fromDay, toDay),
    );
}

/** A payment into a debt that is paid off is not listed, so this searches entries, not dates. */
function listNextBills(plan, todayDay) {
    const billLegs = plan.legs.filter(
        ({ kind, series }) => kind === 'bill' && !series.record.isEverydaySpending,
    );
    if (billLegs.length === 0) {
        return [];
    }
    return searchForward(todayDay + 1, NEXT_BILL_COUNT, (fromDay, toDay) =>
        listLegEntries(settlePlan(plan, toDay), billLegs, fromDay, toDay),
    );
}

function listIncomeLegs(plan) {
    return plan.legs.filter(
        ({ kind, account }) => ['income', 'transferIn'].includes(kind) && !account.isDebt,
    );
}

/** Lists the legs that start a pay cycle after today or, without any, those of all pay. */
function listNextPaydayLegs(plan, todayDay) {
    const cycleLegs = listPaydayLegs(plan);
    return listNextDays(cycleLegs, todayDay, 1).length > 0 ? cycleLegs : plan.legs.filter(isPayLeg);
}

function buildPayday(ledger, paydayLegs, day) {
    const legs = [
        ...listIncomeLegs(ledger.plan).filter(({ kind }) => kind === 'income'),
        ...paydayLegs.filter(({ kind }) => kind === 'transferIn'),
    ];
    const entries = listLegEntries(ledger, legs, day, day);
    const amount = sumAmounts(entries.map((entry) => entry.amount));
    return { date: toDateString(day), amount, entries };
}

function buildProjection(ledger, fromDay, toDay) {
    const balances = sliceBalances(ledger, fromDay, toDay);
    return {
        fromDate: toDateString(fromDay),
        toDate: toDateString(toDay),
        balances,
        lowest: findLowestBalance(balances, fromDay),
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
    const paydayLegs = listNextPaydayLegs(plan, todayDay);
    const [payday = null] = listNextDays(paydayLegs, todayDay, 1);

    const projectionEndDay = todayDay + SPENDING_DAY_COUNT;
    const toDay = Math.max(projectionEndDay, payday ?? todayDay);
    const ledger = projectLedger(plan, weekStartDay - 1, toDay);
    const projection = buildProjection(ledger, todayDay, projectionEndDay);
    return {
        week: splitLedger(ledger, [weekStartDay, weekStartDay + DAYS_PER_WEEK])[0],
        todayBalance: projection.balances[0],
        hasIncome: incomeLegs.some(({ lastDay }) => lastDay > todayDay),
        nextPayday: payday === null ? null : buildPayday(ledger, paydayLegs, payday),
        nextBills: listNextBills(plan, todayDay),
        awaitedIncome: toEntries(
            incomeLegs
                .flatMap((leg) => leg.markedPostings)
                .filter(({ timing }) => timing === 'awaited'),
        ),
        projection,
        freeToSpend: findFreeToSpend(ledger, todayDay),
        lowBalances: listLowBalances(ledger, todayDay, projectionEndDay),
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
