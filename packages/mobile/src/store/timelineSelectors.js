import { createSelector } from '@reduxjs/toolkit';

import { buildPayCycles, buildTimeline, buildWeeks } from '../forecast';
import {
    addDays,
    countDaysBetween,
    DAYS_PER_WEEK,
    getDayOfMonth,
    getEarliestDate,
    getLatestDate,
    getMonthEndDate,
    getWeekStartDate,
} from '../utils/calendar';
import { groupByField } from '../utils/collections';
import { selectAccounts, selectRecords, selectScope, selectWeekStart } from './selectors';
import { selectToday } from './sessionSlice';

const FUTURE_WEEK_COUNT = 104;
const PAST_WEEK_COUNT = 52;

/** Weeks or pay cycles per page. A page selector returns an empty array after the last page. */
const PAGE_SIZE = 4;
const PAGE_DAY_COUNT = PAGE_SIZE * DAYS_PER_WEEK;

const selectAccountIds = (state) => selectScope(state).accountIds;

/**
 * The dates that the timeline covers. `fromDate` is the start date of the scope's earliest account,
 * limited to between PAST_WEEK_COUNT weeks ago and today.
 */
export const selectTimelineRange = createSelector(
    [selectAccounts, selectAccountIds, selectToday, selectWeekStart],
    (accounts, accountIds, today, weekStart) => {
        const currentWeekDate = getWeekStartDate(today, weekStart);
        const historyLimitDate = addDays(currentWeekDate, -PAST_WEEK_COUNT * DAYS_PER_WEEK);
        const [startDate] = accounts
            .filter(({ id }) => accountIds.includes(id))
            .map((account) => account.startDate)
            .concat(today)
            .sort();
        return {
            currentWeekDate,
            fromDate: startDate > historyLimitDate ? startDate : historyLimitDate,
            toDate: addDays(currentWeekDate, (FUTURE_WEEK_COUNT + 1) * DAYS_PER_WEEK - 1),
        };
    },
);

/** Builds the weeks that start from `fromDate` to `toDate`, up to one page of them. */
function buildWeekPage(records, accountIds, fromDate, toDate) {
    const remainingWeekCount = Math.floor(countDaysBetween(fromDate, toDate) / DAYS_PER_WEEK) + 1;
    const weekCount = Math.min(remainingWeekCount, PAGE_SIZE);
    return weekCount > 0 ? buildWeeks(records, { accountIds, fromDate, weekCount }) : [];
}

/** `(state, pageIndex, firstWeekDate)`: a page of the weeks from `firstWeekDate` on. */
export const selectWeekPage = createSelector(
    [
        selectRecords,
        selectAccountIds,
        (_state, pageIndex, firstWeekDate) => addDays(firstWeekDate, pageIndex * PAGE_DAY_COUNT),
        (state) => selectTimelineRange(state).toDate,
    ],
    buildWeekPage,
);

/** `(state, pageIndex)`: a page of the weeks before the current one, latest first. */
export const selectPastWeekPage = createSelector(
    [
        selectRecords,
        selectAccountIds,
        selectTimelineRange,
        selectWeekStart,
        (_state, pageIndex) => pageIndex,
    ],
    (records, accountIds, range, weekStart, pageIndex) => {
        const firstWeekDate = getWeekStartDate(range.fromDate, weekStart);
        const toDate = addDays(range.currentWeekDate, -pageIndex * PAGE_DAY_COUNT - 1);
        const pageDate = addDays(toDate, 1 - PAGE_DAY_COUNT);
        const fromDate = pageDate > firstWeekDate ? pageDate : firstWeekDate;
        return buildWeekPage(records, accountIds, fromDate, toDate).reverse();
    },
);

/** `(state, pageIndex)`: a page of pay cycles. The first cycle contains today. */
export const selectPayCyclePage = createSelector(
    [
        selectRecords,
        selectAccountIds,
        selectToday,
        (state) => selectTimelineRange(state).toDate,
        (_state, pageIndex) => pageIndex * PAGE_SIZE,
    ],
    (records, accountIds, today, toDate, firstCycleIndex) =>
        buildPayCycles(records, {
            accountIds,
            today,
            firstCycleIndex,
            cycleCount: PAGE_SIZE,
        }).filter(({ fromDate }) => fromDate <= toDate),
);

/**
 * `(state, monthDate)`: the Period of the month from `monthDate`, as far as the timeline covers it.
 * Its `days` are `{date, balance, entries}` for the whole month, with a null balance outside it.
 */
export const selectMonth = createSelector(
    [selectRecords, selectAccountIds, selectTimelineRange, (_state, monthDate) => monthDate],
    (records, accountIds, range, monthDate) => {
        const monthEndDate = getMonthEndDate(monthDate);
        const period = buildTimeline(records, {
            accountIds,
            fromDate: getLatestDate([monthDate, range.fromDate]),
            toDate: getEarliestDate([monthEndDate, range.toDate]),
        });
        const entriesByDate = groupByField(period.entries, 'date');
        const days = Array.from({ length: getDayOfMonth(monthEndDate) }, (_, index) => {
            const date = addDays(monthDate, index);
            const balance = period.balances[countDaysBetween(period.fromDate, date)] ?? null;
            return { date, balance, entries: entriesByDate.get(date) ?? [] };
        });
        return { ...period, days };
    },
);

export const selectHasIncomeSource = createSelector(
    [selectRecords, selectAccountIds],
    ({ incomeSources }, accountIds) =>
        incomeSources.some(({ accountId }) => accountIds.includes(accountId)),
);

/** Whether any income, bill, allocation or transfer concerns an account of the scope. */
export const selectHasSeries = createSelector(
    [selectRecords, selectAccountIds],
    ({ incomeSources, expenses }, accountIds) =>
        incomeSources
            .concat(expenses)
            .some(
                ({ accountId, toAccountId }) =>
                    accountIds.includes(accountId) || accountIds.includes(toAccountId),
            ),
);

/** What a timeline row needs besides its entry. `accounts` and `goals` are keyed by id. */
export const selectEntryContext = createSelector(
    [
        (state) => state.records.accounts,
        (state) => state.records.savingsGoals,
        (state) => selectScope(state).account === null,
        selectToday,
    ],
    (accounts, goals, isCombined, today) => ({ accounts, goals, isCombined, today }),
);
