import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import {
    addYears,
    buildTimeline,
    getOwedAmount,
    isDebtAccount,
    projectDailyBalances,
    sumAmounts,
    summarizeDebt,
} from '../forecast';
import { findDebtPayment, summarizeSeries } from '../records';
import { addMonths } from '../utils/calendar';
import { selectAccounts, selectRecords, selectScope } from './selectors';
import { selectToday } from './sessionSlice';

/** `(state, debtId)`: the `series` that pays a debt, with its SeriesSummary. Null without one. */
export const selectDebtPayment = createSelector(
    [selectRecords, selectToday, (_state, debtId) => debtId],
    (records, today, debtId) => {
        const series = findDebtPayment(records, debtId, today);
        const summaries = series && summarizeSeries(records, { today, seriesIds: [series.id] });
        return series && { series, ...summaries[series.id] };
    },
);

const selectScopeId = (state) => selectScope(state).id;

/** The DebtSummary of the active card or loan. */
export const selectDebtSummary = createSelector(
    [selectRecords, selectScopeId, selectToday],
    (records, accountId, today) => summarizeDebt(records, { accountId, today }),
    { memoize: lruMemoize },
);

/** The entries of the active card or loan from today through a month ahead, without its updates. */
export const selectUpcomingDebtEntries = createSelector(
    [selectRecords, selectScopeId, selectToday],
    (records, accountId, today) =>
        buildTimeline(records, {
            accountIds: [accountId],
            fromDate: today,
            toDate: addMonths(today, 1),
        }).entries.filter(({ kind, isIncluded }) => kind !== 'balanceUpdate' && !isIncluded),
);

/** `(state, occurrence)`: the entry of a SeriesOccurrence in the active card or loan, if it is listed. */
export const selectDebtEntry = createSelector(
    [selectRecords, selectScopeId, (_state, occurrence) => occurrence],
    (records, accountId, { key, date }) =>
        buildTimeline(records, {
            accountIds: [accountId],
            fromDate: date,
            toDate: date,
        }).entries.find((entry) => entry.key === key),
);

/** The cards and loans that are in the active scope, or that are active and paid from it. */
export const selectRelatedDebts = createSelector(
    [selectAccounts, (state) => selectRecords(state).expenses, selectScope],
    (accounts, expenses, { accountIds }) => {
        const isPaidFromScope = ({ id, archived }) =>
            !archived &&
            expenses.some(
                ({ accountId, toAccountId }) =>
                    toAccountId === id && accountIds.includes(accountId),
            );
        return accounts
            .filter(isDebtAccount)
            .filter((debt) => accountIds.includes(debt.id) || isPaidFromScope(debt));
    },
);

/** `(state, yearCount)`: what selectRelatedDebts owe on each day from today. */
export const selectOwedProjection = createSelector(
    [selectRecords, selectRelatedDebts, selectToday, (_state, yearCount) => yearCount],
    (records, debts, today, yearCount) => {
        const range = { fromDate: today, toDate: addYears(today, yearCount) };
        const projections = debts.map(({ id }) =>
            projectDailyBalances(records, { accountIds: [id], ...range }),
        );
        return (projections[0] ?? []).map((_, index) =>
            sumAmounts(projections.map((balances) => getOwedAmount(balances[index]))),
        );
    },
    { memoize: lruMemoize },
);
