import { createSelector } from '@reduxjs/toolkit';

import { isDebtAccount } from '../forecast';
import { createFormatters } from '../locales/formatters';
import { getCombinedScope, listSortedAccounts, removeOrphans } from '../records';
import { TABLE_NAMES } from '../records/schemas';
import { COMBINED_SCOPE_ID } from '../services/settings';
import { selectDeviceCurrency, selectLocale, selectToday } from './sessionSlice';

const TABLE_SELECTORS = Object.fromEntries(
    TABLE_NAMES.map((table) => [
        table,
        createSelector((state) => state.records[table], Object.values),
    ]),
);

/** Every stored record, orphans included, as one array per table. */
export const selectStoredRecords = createSelector(Object.values(TABLE_SELECTORS), (...tables) =>
    Object.fromEntries(TABLE_NAMES.map((table, index) => [table, tables[index]])),
);

/** The records as the forecast and the edits take them, with no orphans. */
export const selectRecords = createSelector(
    selectStoredRecords,
    // A copy, because reselect warns of a result function that returns its input.
    (records) => ({ ...removeOrphans(records) }),
);

/** All accounts, archived ones included, in the user's order. */
export const selectAccounts = createSelector(TABLE_SELECTORS.accounts, (accounts) =>
    listSortedAccounts({ accounts }),
);

export const selectAccountById = (state, accountId) => state.records.accounts[accountId];

export const selectActiveAccounts = createSelector(selectAccounts, (accounts) =>
    accounts.filter(({ archived }) => !archived),
);

export const selectCombinedScope = createSelector(selectAccounts, (accounts) =>
    getCombinedScope({ accounts }),
);

function createAccountScope(account) {
    const { id, currency } = account;
    const isDebt = isDebtAccount(account);
    return { id, account, accountIds: [id], currency, isDebt, hasDebt: isDebt };
}

/**
 * The scopes that the user can open, each `{id, account, accountIds, currency, isDebt, hasDebt}`:
 * the active accounts, then the combined scope, whose `account` is null.
 */
export const selectScopes = createSelector(
    [selectActiveAccounts, selectCombinedScope],
    (accounts, { isOffered, accountIds, currency, hasDebt }) => {
        const scopes = accounts.map(createAccountScope);
        const combinedScope = {
            id: COMBINED_SCOPE_ID,
            account: null,
            accountIds,
            currency,
            isDebt: false,
            hasDebt,
        };
        return isOffered && currency !== null ? [...scopes, combinedScope] : scopes;
    },
);

/** The scope to show when no account is active. It has no accounts only on first run. */
const selectFallbackScope = createSelector(
    [selectAccounts, selectDeviceCurrency],
    ([account], currency) =>
        account
            ? createAccountScope(account)
            : { id: null, account: null, accountIds: [], currency, isDebt: false, hasDebt: false },
);

/** The scope that the tabs show: the chosen one while it is available, or else the first. */
export function selectScope(state) {
    const scopes = selectScopes(state);
    const chosenScope = scopes.find(({ id }) => id === state.settings.activeScopeId);
    return chosenScope ?? scopes[0] ?? selectFallbackScope(state);
}

/** The accounts of the active scope, in the user's order. */
export const selectScopeAccounts = createSelector(
    [selectAccounts, selectScope],
    (accounts, { accountIds }) => accounts.filter(({ id }) => accountIds.includes(id)),
);

/** The minimum balance of the active scope. All accounts has none of its own. */
export const selectScopeMinimum = (state) => selectScope(state).account?.minimumBalance;

/** Those of selectScopeAccounts that are neither a card nor a loan. */
export const selectScopeCashAccounts = createSelector(selectScopeAccounts, (accounts) =>
    accounts.filter((account) => !isDebtAccount(account)),
);

export const selectWeekStart = (state) => state.settings.weekStart ?? state.session.weekStart;

export const selectFormatters = createSelector(
    [
        selectLocale,
        (state) => selectScope(state).currency,
        (state) => state.settings.hideAmounts,
        selectToday,
    ],
    (locale, currency, hideAmounts, today) =>
        createFormatters({ locale, currency, hideAmounts, today }),
);
