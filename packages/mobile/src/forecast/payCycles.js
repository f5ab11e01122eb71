import { addMonths, toDateString, toDayNumber } from '../utils/calendar';
import { groupByField } from '../utils/collections';
import { subtractAmounts, sumAmounts } from './amounts';
import { searchForward } from './horizon';
import { projectPeriods } from './periods';
import { compilePlan, getStartDay } from './plan';
import { listOccurrenceDays } from './traversal';

/**
 * A period from one payday to the day before the next. Its totals use face values less what a goal
 * pays, so they also count occurrences that the starting balance includes.
 *
 * @typedef {import('./periods').Period & {
 *     pay: number, bills: number, allocations: number, transfers: number, leftOver: number,
 *     isCurrent: boolean, isLeadIn: boolean, nextPaydayDate: string|null,
 * }} PayCycle
 * `pay` is all income plus the transfers that start a cycle. `transfers` is the signed sum of the
 * other transfers into and out of the scope. `leftOver` is `pay - bills - allocations`. A lead-in
 * runs up to the first payday. The cycle of the last payday has a null `nextPaydayDate`, and ends a
 * month after that payday or after today, whichever is later.
 */

/** Returns the last day that a schedule of `series` allows, or Infinity when one has no end. */
function getEndDay({ schedules }) {
    return Math.max(
        ...schedules.map(({ frequency, anchorDay, endDay }) =>
            frequency === 'once' ? anchorDay : endDay,
        ),
    );
}

/**
 * Lists the series whose occurrences from `firstDay` on are paydays: income with `startsPayCycle`,
 * and transfers from outside the scope while the receiving account has no such income left.
 */
export function listPaydaySeries(plan) {
    const sources = plan.series.filter(
        ({ kind, record }) => kind === 'income' && record.startsPayCycle,
    );
    const sourcesByAccount = groupByField(sources, 'creditAccount');
    const transfers = plan.series
        .filter(({ kind }) => kind === 'transferIn')
        .map((series) => {
            const endDays = (sourcesByAccount.get(series.creditAccount) ?? []).map(getEndDay);
            return { ...series, firstDay: Math.max(series.firstDay, Math.max(...endDays) + 1) };
        });
    return sources.concat(transfers.filter(({ firstDay }) => firstDay !== Infinity));
}

/** Returns the first day of up to `count` cycles, starting with the one that holds today. */
function listCycleStartDays(plan, paydaySeries, todayDay, count) {
    const listPaydays = (fromDay, toDay) =>
        Array.from(new Set(listOccurrenceDays(paydaySeries, fromDay, toDay)));
    const startDay = Math.min(getStartDay(plan), todayDay);
    const previousPayday = listPaydays(startDay, todayDay).pop();
    const nextPaydays = searchForward(todayDay + 1, count - 1, listPaydays);
    const hasLeadIn = previousPayday === undefined;
    const startDays =
        hasLeadIn && nextPaydays.length === 0 ? [] : [previousPayday ?? startDay, ...nextPaydays];
    return { startDays, hasLeadIn };
}

function sumCycleTotals(entries, firstPaydayBySeriesId) {
    const sumEntries = (predicate) =>
        sumAmounts(entries.filter(predicate).map((entry) => entry.amount - entry.paidFromGoal));
    const isPay = ({ kind, seriesId, date }) =>
        kind === 'income' || toDayNumber(date) >= (firstPaydayBySeriesId.get(seriesId) ?? Infinity);
    const pay = sumEntries(isPay);
    const bills = sumEntries(({ kind }) => kind === 'bill');
    const allocations = sumEntries(({ kind }) => kind === 'allocation');
    const transfers = subtractAmounts(
        sumEntries((entry) => entry.kind === 'transferIn' && !isPay(entry)),
        sumEntries(({ kind }) => kind === 'transferOut'),
    );
    const leftOver = subtractAmounts(subtractAmounts(pay, bills), allocations);
    return { pay, bills, allocations, transfers, leftOver };
}

/**
 * Builds up to `cycleCount` pay cycles. Cycle 0 contains `today`. The result is shorter when the
 * paydays end, and empty when the scope has none.
 *
 * @param {object} records
 * @param {{
 *     accountIds: string[], today: string, cycleCount: number, firstCycleIndex?: number,
 * }} query
 * @returns {PayCycle[]}
 */
export function buildPayCycles(records, { accountIds, today, cycleCount, firstCycleIndex = 0 }) {
    const plan = compilePlan(records, accountIds);
    const paydaySeries = listPaydaySeries(plan);
    const todayDay = toDayNumber(today);
    const boundaryCount = firstCycleIndex + cycleCount + 1;
    const { startDays, hasLeadIn } = listCycleStartDays(
        plan,
        paydaySeries,
        todayDay,
        boundaryCount,
    );
    if (startDays.length <= firstCycleIndex) {
        return [];
    }

    const lastStartDate = toDateString(Math.max(startDays[startDays.length - 1], todayDay));
    const boundaryDays = startDays
        .concat(toDayNumber(addMonths(lastStartDate, 1)))
        .slice(firstCycleIndex, boundaryCount);
    const firstPaydayBySeriesId = new Map(paydaySeries.map(({ id, firstDay }) => [id, firstDay]));
    return projectPeriods(plan, boundaryDays).map((period, index) => {
        const cycleIndex = firstCycleIndex + index;
        const nextPayday = startDays[cycleIndex + 1];
        return {
            ...period,
            ...sumCycleTotals(period.entries, firstPaydayBySeriesId),
            isCurrent: cycleIndex === 0,
            isLeadIn: cycleIndex === 0 && hasLeadIn,
            nextPaydayDate: nextPayday === undefined ? null : toDateString(nextPayday),
        };
    });
}
