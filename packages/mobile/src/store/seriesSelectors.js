import { createSelector } from '@reduxjs/toolkit';

import { getSeriesType, listSeries, listSeriesAccountIds, projectAverageMonth } from '../forecast';
import { summarizeSeries } from '../records';
import { SERIES_TYPES } from '../records/schemas';
import { isOpenIrregular } from '../records/recordQueries';
import { sortByField } from '../utils/collections';
import { selectActiveAccounts, selectRecords, selectScope } from './selectors';
import { selectToday } from './sessionSlice';

/** A charge, or a payment. */
const DEBT_TYPES = ['bill', 'transfer'];
const TYPES_WITHOUT_TRANSFER = SERIES_TYPES.filter((type) => type !== 'transfer');

/** `(state, accountIds)`: the result of projectAverageMonth for those accounts. */
export const selectAverageMonth = createSelector(
    [selectRecords, selectToday, (_state, accountIds) => accountIds],
    (records, today, accountIds) => projectAverageMonth(records, { accountIds, today }),
);

function getStatus({ frequency }, isEnded) {
    if (!isEnded) {
        return 'active';
    }
    return frequency === 'once' ? 'pastOneOff' : 'stopped';
}

function isEveryMonth({ frequency, intervalCount, months }) {
    return frequency === 'monthly' && intervalCount === 1 && months === null;
}

/**
 * One row of a list of series: the fields of its SeriesSummary, and these.
 *
 * @typedef {object} SeriesItem
 * @property {object} series The income source or expense.
 * @property {string} name
 * @property {string} type
 * @property {'active'|'stopped'|'pastOneOff'} status
 * @property {boolean} isIncoming It is income, or a transfer from outside the listed accounts.
 * @property {string|null} date The next date, or the last one when there is no next.
 * @property {number|null} monthlyAmount Its share of the average month, unless `amount` is monthly.
 */
function createSeriesItem(series, summary, monthlyAmount, accountIds) {
    const type = getSeriesType(series);
    return {
        ...summary,
        series,
        name: series.name,
        type,
        status: getStatus(series, summary.isEnded),
        isIncoming: type === 'income' || !accountIds.includes(series.accountId),
        date: (summary.next ?? summary.last)?.date ?? null,
        monthlyAmount: monthlyAmount > 0 && !isEveryMonth(series) ? monthlyAmount : null,
    };
}

/** `(state, accountIds)`: the SeriesItems whose current links name one of those accounts. */
export const selectSeriesItems = createSelector(
    [selectRecords, selectToday, selectAverageMonth, (_state, accountIds) => accountIds],
    (records, today, { monthlyAmounts }, accountIds) => {
        const seriesRecords = listSeries(records).filter((series) =>
            listSeriesAccountIds(series).some((id) => accountIds.includes(id)),
        );
        const seriesIds = seriesRecords.map(({ id }) => id);
        const summaries = summarizeSeries(records, { today, seriesIds });
        return seriesRecords.map((series) =>
            createSeriesItem(
                series,
                summaries[series.id],
                monthlyAmounts.get(series.id),
                accountIds,
            ),
        );
    },
);

/** Checks whether one of the SeriesItems `items` is Everyday spending that still runs. */
export function hasEverydaySpending(items) {
    return items.some(({ series, isEnded }) => series.isEverydaySpending && !isEnded);
}

/** The types that can be added in the active scope. A transfer needs two accounts. */
export function selectAddableTypes(state) {
    const { currency, isDebt } = selectScope(state);
    if (isDebt) {
        return DEBT_TYPES;
    }
    const accounts = selectActiveAccounts(state).filter((account) => account.currency === currency);
    return accounts.length > 1 ? SERIES_TYPES : TYPES_WITHOUT_TRANSFER;
}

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
