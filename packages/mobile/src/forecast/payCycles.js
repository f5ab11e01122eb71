import { addMonths, toDateString, toDayNumber } from '../utils/calendar';
import { groupByField } from '../utils/collections';
import { subtractAmounts, sumAmounts } from './amounts';
import { searchForward } from './horizon';
import { projectPeriods } from './periods';
import { compilePlan, getStartDay } from './plan';
import { listPostingDays } from './postings';

/**
 * A period from one payday to the day before the next. Its totals use face values less what a goal
 * pays, so they also count occurrences that the starting balance includes. Late income counts 0.
 *
 * @typedef {import('./periods').Period & {
 *     pay: number, bills: number, allocations: number, transfers: number, leftOver: number,
 *     isCurrent: boolean, isBeforeFirstPayday: boolean, nextPaydayDate: string|null,
 * }} PayCycle
 * `pay` is all income plus the transfers that start a cycle. `transfers` is the signed sum of the
 * other transfers into and out of the scope. `leftOver` is `pay - bills - allocations`. The
 * cycle of the last payday has a null `nextPaydayDate`, and ends a
 * month after that payday or after today, whichever is later.
 */

/** Returns the last day on which `leg` can have an occurrence, or Infinity when it has no end. */
function getEndDay({ series, lastDay }) {
    const endDays = series.schedules.map(({ frequency, anchorDay, endDay }) =>
        frequency === 'once' ? anchorDay : endDay,
    );
    return Math.min(Math.max(...endDays), lastDay);
}

/** Checks for repeating or irregular income into a cash account. */
export function isPayLeg({ kind, series, account }) {
    return (
        kind === 'income' &&
        !account.isDebt &&
        series.schedules.some(({ frequency }) => frequency !== 'once')
    );
}

/**
 * Lists the legs whose postings are paydays: pay with `startsPayCycle`, and transfers from
 * outside the scope once the receiving account has no such income left.
 */
export function listPaydayLegs(plan) {
    const incomeLegs = plan.legs.filter((leg) => isPayLeg(leg) && leg.series.record.startsPayCycle);
    const incomeLegsByAccount = groupByField(incomeLegs, 'account');
    const transferLegs = plan.legs
        .filter(({ kind }) => kind === 'transferIn')
        .map((leg) => {
            const endDays = (incomeLegsByAccount.get(leg.account) ?? []).map(getEndDay);
            const firstDay = Math.max(leg.firstDay, Math.max(...endDays) + 1);
            const markedPostings = leg.markedPostings.filter(
                ({ occurrence }) => occurrence.day >= firstDay,
            );
            return { ...leg, firstDay, markedPostings };
        });
    return incomeLegs.concat(transferLegs.filter(({ firstDay }) => firstDay !== Infinity));
}

/** Returns the first day of up to `count` cycles, starting with the one that holds today. */
function listCycleStartDays(plan, paydayLegs, todayDay, count) {
    const listPaydays = (fromDay, toDay) =>
        Array.from(new Set(listPostingDays(paydayLegs, fromDay, toDay)));
    const startDay = Math.min(getStartDay(plan), todayDay);
    const previousPayday = listPaydays(startDay, todayDay).pop();
    const nextPaydays = searchForward(todayDay + 1, count - 1, listPaydays);
    const startsBeforeFirstPayday = previousPayday === undefined;
    const startDays =
        startsBeforeFirstPayday && nextPaydays.length === 0
            ? []
            : [previousPayday ?? startDay, ...nextPaydays];
    return { startDays, startsBeforeFirstPayday };
}

function sumCycleTotals(entries, paydayLegs) {
    const sumEntries = (predicate) =>
        sumAmounts(entries.filter(predicate).map((entry) => entry.amount - entry.paidFromGoal));
    const isPaydayTransfer = ({ seriesId, accountId, dueDate }) =>
        paydayLegs.some(
            ({ series, account, firstDay }) =>
                series.id === seriesId &&
                account.id === accountId &&
                toDayNumber(dueDate) >= firstDay,
        );
    const isPay = (entry) =>
        entry.kind === 'transferIn'
            ? isPaydayTransfer(entry)
            : entry.kind === 'income' && entry.timing !== 'awaited';
    const pay = sumEntries(isPay);
    const bills = sumEntries(({ kind }) => kind === 'bill' || kind === 'interest');
    const allocations = sumEntries(({ kind }) => kind === 'allocation');
    const transfers = subtractAmounts(
        sumEntries((entry) => ['transferIn', 'payment'].includes(entry.kind) && !isPay(entry)),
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
    const paydayLegs = listPaydayLegs(plan);
    const todayDay = toDayNumber(today);
    const boundaryCount = firstCycleIndex + cycleCount + 1;
    const { startDays, startsBeforeFirstPayday } = listCycleStartDays(
        plan,
        paydayLegs,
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
    return projectPeriods(plan, boundaryDays).map((period, index) => {
        const cycleIndex = firstCycleIndex + index;
        const nextPayday = startDays[cycleIndex + 1];
        return {
            ...period,
            ...sumCycleTotals(period.entries, paydayLegs),
            isCurrent: cycleIndex === 0,
            isBeforeFirstPayday: cycleIndex === 0 && startsBeforeFirstPayday,
            nextPaydayDate: nextPayday === undefined ? null : toDateString(nextPayday),
        };
    });
}
