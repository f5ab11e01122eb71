import { MAX_ACCOUNT_COUNT } from '../constants/limits';
import { sortByField } from '../utils/collections';
import { getCurrencyDecimals } from '../utils/currencies';
import { createDeletions, createUpserts, mergeChangeSets } from './changeSet';
import { EditError } from './EditError';
import {
    findEditedRecord,
    findRecord,
    listAccountSeries,
    listSeriesAccountIds,
    requireRecord,
} from './recordQueries';
import { deleteScenario } from './scenarioEdits';
import { readSeriesStates, writeSeriesState } from './seriesState';

/** Lists all accounts in the user's order. Two phones can assign one `sortOrder`; ids break ties. */
export function listSortedAccounts(records) {
    return sortByField(records.accounts, 'id').sort(
        (left, right) => left.sortOrder - right.sortOrder,
    );
}

/**
 * Describes the "All accounts" entry.
 *
 * @returns {{
 *     isOffered: boolean, accountIds: string[], hasCurrencyMismatch: boolean, currency: string|null,
 * }} It is offered with two or more active accounts. `currency` is null unless there is just one.
 */
export function getCombinedScope(records) {
    const activeAccounts = listSortedAccounts(records).filter(({ archived }) => !archived);
    const accounts = activeAccounts.filter(({ includeInCombined }) => includeInCombined);
    const currencies = new Set(accounts.map(({ currency }) => currency));
    return {
        isOffered: activeAccounts.length >= 2,
        accountIds: accounts.map(({ id }) => id),
        hasCurrencyMismatch: currencies.size > 1,
        currency: currencies.size === 1 ? accounts[0].currency : null,
    };
}

function listOwnedRecords(records, table, accountId) {
    return records[table].filter((record) => record.accountId === accountId);
}

function checkCurrencyChange(records, stored, { currency, startBalance }) {
    const series = listAccountSeries(records, stored.id);
    if (series.some(({ type }) => type === 'transfer')) {
        throw new EditError('currencyLockedByTransfer');
    }
    // A starting balance with a new value was entered in the new currency.
    const hasAmounts =
        (startBalance !== 0 && startBalance === stored.startBalance) ||
        series.length > 0 ||
        ['savingsGoals', 'reconciliations', 'scenarios'].some(
            (table) => listOwnedRecords(records, table, stored.id).length > 0,
        );
    if (hasAmounts && getCurrencyDecimals(currency) !== getCurrencyDecimals(stored.currency)) {
        throw new EditError('currencyDecimalsDiffer', {
            fromCurrency: stored.currency,
            toCurrency: currency,
        });
    }
}

function createAccountDefaults(records, id, { now, createId }) {
    if (records.accounts.length >= MAX_ACCOUNT_COUNT) {
        throw new EditError('tooManyAccounts', { limit: MAX_ACCOUNT_COUNT });
    }
    return {
        id: id ?? createId(),
        sortOrder: Math.max(-1, ...records.accounts.map(({ sortOrder }) => sortOrder)) + 1,
        archived: false,
        includeInCombined: true,
        createdAt: now,
    };
}

/**
 * Creates or updates an account. A new currency converts no amount.
 *
 * @param {object} records
 * @param {{
 *     id?: string, isExisting?: boolean, name: string, kind: 'personal'|'business',
 *     currency: string, startBalance: number, startDate: string, colour: string,
 *     includeInCombined?: boolean, includedOccurrenceKeys?: string[],
 * }} input `includedOccurrenceKeys` are keys from `listAccountOccurrences` on `startDate`. When
 *     omitted, the stored keys remain unless `startDate` changes.
 * @param {import('./changeSet').EditContext} context
 * @throws {EditError} tooManyAccounts, currencyLockedByTransfer, currencyDecimalsDiffer
 */
export function saveAccount(records, input, context) {
    const { name, kind, currency, startBalance, startDate, colour } = input;
    const stored = findEditedRecord(records, 'accounts', input);
    if (stored && stored.currency !== currency) {
        checkCurrencyChange(records, stored, input);
    }
    const baseAccount = stored ?? createAccountDefaults(records, input.id, context);
    const storedKeys = stored?.startDate === startDate ? stored.includedOccurrenceKeys : [];
    const account = {
        ...baseAccount,
        name: name.trim(),
        kind,
        currency,
        startBalance,
        startDate,
        colour,
        includeInCombined: input.includeInCombined ?? baseAccount.includeInCombined,
        includedOccurrenceKeys: input.includedOccurrenceKeys ?? storedKeys,
    };
    return createUpserts('accounts', [account]);
}

/** Orders the accounts as in `accountIds`. The accounts that it omits follow, in their order. */
export function reorderAccounts(records, { accountIds }) {
    const accounts = [
        ...accountIds.map((id) => findRecord(records, 'accounts', id)).filter(Boolean),
        ...listSortedAccounts(records).filter(({ id }) => !accountIds.includes(id)),
    ];
    return createUpserts(
        'accounts',
        accounts.map((account, sortOrder) => ({ ...account, sortOrder })),
    );
}

/** @throws {EditError} lastActiveAccount, because the app needs an account to show. */
export function archiveAccount(records, { id }) {
    const account = requireRecord(records, 'accounts', id);
    if (records.accounts.every((other) => other.archived || other.id === id)) {
        throw new EditError('lastActiveAccount');
    }
    return createUpserts('accounts', [{ ...account, archived: true }]);
}

export function restoreAccount(records, { id }) {
    const account = requireRecord(records, 'accounts', id);
    return createUpserts('accounts', [{ ...account, archived: false }]);
}

/** Deletes an account and its children. A transfer remains while its other account exists. */
export function deleteAccount(records, { id }) {
    const account = requireRecord(records, 'accounts', id);
    const deletedSeries = listAccountSeries(records, id).filter((series) =>
        listSeriesAccountIds(series).every(
            (accountId) => accountId === id || !findRecord(records, 'accounts', accountId),
        ),
    );
    return mergeChangeSets(
        createDeletions('accounts', [account]),
        ...readSeriesStates(records, deletedSeries).map((state) => writeSeriesState(state, null)),
        ...['savingsGoals', 'reconciliations'].map((table) =>
            createDeletions(table, listOwnedRecords(records, table, id)),
        ),
        ...listOwnedRecords(records, 'scenarios', id).map((scenario) =>
            deleteScenario(records, scenario),
        ),
    );
}
