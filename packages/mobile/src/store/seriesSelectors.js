import { createSelector } from '@reduxjs/toolkit';

import { findNextOccurrences } from '../forecast';
import { findSeries, getSeriesType, getSeriesValues, listOverriddenOccurrences } from '../records';
import { SERIES_TYPES } from '../records/schemas';
import { isOpenIrregular, listSeries, listSeriesAccountIds } from '../records/recordQueries';
import { compareStrings, groupByField, sortByField } from '../utils/collections';
import { selectActiveAccounts, selectRecords, selectScope } from './selectors';
import { selectToday } from './sessionSlice';

const TYPES_WITHOUT_TRANSFER = SERIES_TYPES.filter((type) => type !== 'transfer');

/**
 * One row of a list of series.
 *
 * @typedef {object} SeriesItem
 * @property {object} series The income source or expense.
 * @property {string|null} nextDate The final date of its first occurrence after today.
 * @property {number|null} amount The amount on `nextDate`, or else its latest amount.
 * @property {boolean} isEnded Irregular income has not ended just because no pay is entered.
 */
function createSeriesItem(series, nextOccurrence, segments, today) {
    const isIrregular = series.frequency === 'irregular';
    const latestSegment = isIrregular ? undefined : sortByField(segments, 'effectiveFrom').pop();
    return {
        series,
        nextDate: nextOccurrence?.date ?? null,
        amount: (nextOccurrence ?? latestSegment)?.amount ?? null,
        isEnded: !nextOccurrence && !isOpenIrregular(series, today),
    };
}

function compareSeriesItems(left, right) {
    return (
        left.isEnded - right.isEnded ||
        (left.nextDate === null) - (right.nextDate === null) ||
        compareStrings(left.nextDate, right.nextDate) ||
        compareStrings(left.series.name, right.series.name)
    );
}

/** `(state, accountIds)`: the SeriesItems of those accounts by type, each list by next date. */
export const selectSeriesItems = createSelector(
    [selectRecords, selectToday, (_state, accountIds) => accountIds],
    (records, today, accountIds) => {
        const nextOccurrences = findNextOccurrences(records, { today });
        const segments = groupByField(records.amountSegments, 'seriesId');
        const items = listSeries(records)
            .filter((series) => listSeriesAccountIds(series).some((id) => accountIds.includes(id)))
            .map((series) =>
                createSeriesItem(
                    series,
                    nextOccurrences[series.id],
                    segments.get(series.id) ?? [],
                    today,
                ),
            )
            .sort(compareSeriesItems);
        return Object.fromEntries(
            SERIES_TYPES.map((type) => [
                type,
                items.filter(({ series }) => getSeriesType(series) === type),
            ]),
        );
    },
);

/** `(state, currency)`: the active accounts that use `currency`. */
export const selectAccountsInCurrency = createSelector(
    [selectActiveAccounts, (_state, currency) => currency],
    (accounts, currency) => accounts.filter((account) => account.currency === currency),
);

/** The types that can be added in the active scope. A transfer needs two accounts. */
export function selectAddableTypes(state) {
    const accounts = selectAccountsInCurrency(state, selectScope(state).currency);
    return accounts.length > 1 ? SERIES_TYPES : TYPES_WITHOUT_TRANSFER;
}

/** `(state, accountId)`: the goals that a series of that account can link to, by name. */
export const selectLinkableGoals = createSelector(
    [(state) => selectRecords(state).savingsGoals, (_state, accountId) => accountId],
    (goals, accountId) =>
        sortByField(
            goals.filter((goal) => goal.accountId === accountId),
            'name',
        ),
);

/** The active scope's irregular income sources that can take a new payment, by name. */
export const selectIrregularSources = createSelector(
    [(state) => selectRecords(state).incomeSources, selectScope, selectToday],
    (sources, { accountIds }, today) =>
        sortByField(
            sources.filter(
                (source) => accountIds.includes(source.accountId) && isOpenIrregular(source, today),
            ),
            'name',
        ),
);

/** `(state, seriesId)`: the `nextDate` of its SeriesValues, or null for a deleted series. */
export const selectSeriesNextDate = createSelector(
    [selectRecords, selectToday, (_state, seriesId) => seriesId],
    (records, today, seriesId) =>
        findSeries(records, seriesId)
            ? getSeriesValues(records, seriesId, { today }).nextDate
            : null,
);

/** `(state, seriesId)`: the changed and skipped occurrences. A deleted series has none. */
export const selectOverriddenOccurrences = createSelector(
    [selectRecords, (_state, seriesId) => seriesId],
    (records, seriesId) =>
        findSeries(records, seriesId) ? listOverriddenOccurrences(records, seriesId) : [],
);
