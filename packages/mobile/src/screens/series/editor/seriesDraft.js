import { isDebtAccount } from '../../../forecast';
import { findSeries, getSeriesValues, listOpenGoals, summarizeSeries } from '../../../records';
import {
    selectAccounts,
    selectActiveAccounts,
    selectRecords,
    selectScope,
    selectScopeCashAccounts,
} from '../../../store/selectors';
import { selectLocale, selectToday } from '../../../store/sessionSlice';
import { sortByField } from '../../../utils/collections';
import { getEverydaySpendingValues } from '../getEverydaySpendingValues';

/**
 * What the editor reads once, as it opens.
 *
 * @typedef {object} SeriesDraft
 * @property {object} values The result of getSeriesValues. `id` is null for a new series.
 * @property {object[]} accounts Those that the series can belong to. They share `currency`, so a
 *     typed amount keeps its meaning when the account changes.
 * @property {object[]} goals The open ones of all accounts, by name.
 * @property {boolean} hasPast
 * @property {string} today
 * @property {string} locale
 * @property {string} currency
 */

/** Nothing is transferred out of a card or loan, so a transfer that starts in one pays it. */
function createNewAccountLinks(state, type, accountId) {
    const { account, accountIds, currency, isDebt } = selectScope(state);
    const payingAccount = selectActiveAccounts(state).find(
        (each) => each.currency === currency && !isDebtAccount(each),
    );
    return isDebt && type === 'transfer' && payingAccount
        ? { accountId: payingAccount.id, toAccountId: account.id }
        : {
              accountId: accountId ?? selectScopeCashAccounts(state)[0]?.id ?? accountIds[0],
              toAccountId: null,
          };
}

function createNewValues(state, params, goals) {
    const { type, date = null, isEverydaySpending = false } = params;
    const goal = goals.find(({ id }) => id === params.goalId);
    return {
        id: null,
        type,
        ...createNewAccountLinks(state, type, params.accountId ?? goal?.accountId),
        goalId: goal?.id ?? null,
        name: params.name ?? (goal && type === 'allocation' ? goal.name : ''),
        icon: params.icon ?? null,
        startsPayCycle: null,
        isEverydaySpending,
        schedule: { frequency: type === 'income' ? 'biweekly' : 'monthly', anchorDate: date },
        end: null,
        amount: null,
        amountChanges: [],
        payments: [],
        ...(isEverydaySpending && getEverydaySpendingValues(selectToday(state))),
    };
}

/** @returns {SeriesDraft|null} Null when the series of `params`, or its account, does not exist. */
export function readSeriesDraft(state, params) {
    const { seriesId } = params;
    const records = selectRecords(state);
    if (seriesId && !findSeries(records, seriesId)) {
        return null;
    }
    const today = selectToday(state);
    const goals = sortByField(listOpenGoals(records), 'name');
    const values = seriesId
        ? getSeriesValues(records, seriesId, { today })
        : createNewValues(state, params, goals);
    const isLinked = ({ id }) => id === values.accountId || id === values.toAccountId;
    const currency = selectAccounts(state).find(isLinked)?.currency;
    if (!currency) {
        return null;
    }
    const summaries = summarizeSeries(records, { today, seriesIds: [seriesId] });
    return {
        values,
        accounts: selectAccounts(state).filter(
            (account) => account.currency === currency && (!account.archived || isLinked(account)),
        ),
        goals,
        hasPast: summaries[seriesId]?.hasPast ?? false,
        today,
        locale: selectLocale(state),
        currency,
    };
}
