import { i18n } from '../../../locales/i18n';
import {
    DEFAULT_SERIES_VALUES,
    findSeries,
    getSeriesStatus,
    getSeriesValues,
} from '../../../records';
import { findRecord } from '../../../records/recordQueries';
import { readSeriesState } from '../../../records/seriesState';
import { selectAccountById, selectRecords, selectScope } from '../../../store/selectors';
import { selectAccountsInCurrency } from '../../../store/seriesSelectors';
import { selectLocale, selectToday } from '../../../store/sessionSlice';
import { addDays } from '../../../utils/calendar';

function selectNewValues(state, { type, accountId, date, goalId, isEverydaySpending }) {
    const goal = findRecord(selectRecords(state), 'savingsGoals', goalId);
    return {
        ...DEFAULT_SERIES_VALUES,
        type,
        accountId: accountId ?? goal?.accountId ?? selectScope(state).accountIds[0],
        name: goal && type === 'allocation' ? goal.name : '',
        frequency: type === 'income' ? 'biweekly' : 'monthly',
        nextDate: date ?? null,
        goalId: goal?.id ?? null,
        ...(isEverydaySpending && {
            name: i18n.t('series.everyday.name'),
            frequency: 'weekly',
            nextDate: addDays(selectToday(state), 1),
        }),
    };
}

/**
 * Reads what the editor starts from, or null when the series or its account does not exist.
 *
 * @returns {{
 *     values: object, accounts: object[], expenseTypes: string[], firstSegment: object|null,
 *     isStopped: boolean, locale: string, currency: string,
 * }|null} `accounts` are those that the series can belong to. They share `currency`, so the typed
 *     amounts keep their meaning when the account changes. `firstSegment` precedes the
 *     adjustments, and is null for a new or irregular series.
 */
export function selectSeriesDraft(state, params) {
    const records = selectRecords(state);
    if (params.seriesId && !findSeries(records, params.seriesId)) {
        return null;
    }
    const today = selectToday(state);
    const values = params.seriesId
        ? getSeriesValues(records, params.seriesId, { today })
        : selectNewValues(state, params);
    const linkedAccounts = [values.accountId, values.toAccountId]
        .map((id) => selectAccountById(state, id))
        .filter(Boolean);
    if (linkedAccounts.length === 0) {
        return null;
    }
    const { currency } = linkedAccounts[0];
    const accounts = [
        ...selectAccountsInCurrency(state, currency),
        ...linkedAccounts.filter(({ archived }) => archived),
    ];
    const allowsTransfer = accounts.length > 1 || values.type === 'transfer';
    return {
        values,
        accounts,
        expenseTypes: ['bill', 'allocation', ...(allowsTransfer ? ['transfer'] : [])],
        isStopped:
            values.endDate !== null && !getSeriesStatus(records, values.id, { today }).hasUpcoming,
        firstSegment:
            values.amount === null ? null : readSeriesState(records, values.id).segments[0],
        locale: selectLocale(state),
        currency,
    };
}
