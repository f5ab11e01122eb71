import { MAX_ACCOUNT_COUNT } from '../constants/limits';
import { isDebtAccount, listSeriesAccountIds, projectBalance } from '../forecast';
import { sortByField } from '../utils/collections';
import { getCurrencyDecimals } from '../utils/currencies';
import { applyChangeSet, createUpserts, mergeChangeSets } from './changeSet';
import { EditError } from './EditError';
import { createOccurrenceChangeSets } from './occurrenceEdits';
import { listStartingItems } from './reconciliationItems';
import {
    findEditedRecord,
    findRecord,
    listAccountSeries,
    pickChangedFields,
    requireRecord,
} from './recordQueries';
import { holdOccurrence, removeKeys } from './statedBalances';

const EDITABLE_FIELDS = [
    'name',
    'kind',
    'type',
    'debtTerms',
    'currency',
    'startBalance',
    'startDate',
    'minimumBalance',
    'colour',
    'includeInCombined',
];

const NO_HELD_KEYS = { includedOccurrenceKeys: [], earlyOccurrenceKeys: [] };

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
 *     isOffered: boolean, accountIds: string[], hasDebt: boolean, hasCurrencyMismatch: boolean,
 *     currency: string|null,
 * }} It is offered with two or more active accounts, not counting the debts that it leaves out.
 *     `currency` is null unless there is just one.
 */
export function getCombinedScope(records) {
    const activeAccounts = listSortedAccounts(records).filter(({ archived }) => !archived);
    const accounts = activeAccounts.filter(({ includeInCombined }) => includeInCombined);
    const currencies = new Set(accounts.map(({ currency }) => currency));
    return {
        isOffered:
            activeAccounts.filter((each) => each.includeInCombined || !isDebtAccount(each))
                .length >= 2,
        accountIds: accounts.map(({ id }) => id),
        hasDebt: accounts.some(isDebtAccount),
        hasCurrencyMismatch: currencies.size > 1,
        currency: currencies.size === 1 ? accounts[0].currency : null,
    };
}

function listOwnedRecords(records, table, accountId) {
    return records[table].filter((record) => record.accountId === accountId);
}

function checkCurrencyChange(records, stored, account) {
    const series = listAccountSeries(records, stored.id);
    const isBetweenAccounts = (transfer) =>
        listSeriesAccountIds(transfer).every((id) => findRecord(records, 'accounts', id));
    if (series.filter(({ type }) => type === 'transfer').some(isBetweenAccounts)) {
        throw new EditError('currencyLockedByTransfer');
    }
    const { currency } = account;
    // A balance with a new value was entered in the new currency.
    const hasAmounts =
        ['startBalance', 'minimumBalance'].some(
            (field) => stored[field] !== 0 && account[field] === stored[field],
        ) ||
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
        type: 'cash',
        debtTerms: [],
        minimumBalance: 0,
        ...NO_HELD_KEYS,
        sortOrder: Math.max(-1, ...records.accounts.map(({ sortOrder }) => sortOrder)) + 1,
        archived: false,
        includeInCombined: true,
        createdAt: now,
    };
}

/** Writes `account` with the answers for listStartingItems. A ticked payment keeps its amount. */
function saveStartingAnswers(records, account, isClearedByKey) {
    const { id: accountId, startDate } = account;
    const items = listStartingItems(records, { accountId, startDate }).filter(
        ({ key }) => key in isClearedByKey,
    );
    const { record } = items.reduce(
        (balance, item) =>
            isClearedByKey[item.key]
                ? holdOccurrence(balance, item)
                : removeKeys(balance, [item.key]),
        { record: account, date: startDate },
    );
    const paymentChanges = items
        .filter(({ key, isDebtPayment }) => isDebtPayment && isClearedByKey[key])
        .map(({ seriesId, key, amount }) => ({ seriesId, key, amount }));
    return mergeChangeSets(
        createUpserts('accounts', [record]),
        ...createOccurrenceChangeSets(records, paymentChanges),
    );
}

/**
 * Creates or updates an account. A new currency converts no amount.
 *
 * @param {object} records
 * @param {{id?: string, isExisting?: boolean, isClearedByKey?: Object<string, boolean>}} input With
 *     those of EDITABLE_FIELDS that the user changed. A new `startDate` discards the stored answers.
 * @param {import('./changeSet').EditContext} context
 * @throws {EditError} tooManyAccounts, currencyLockedByTransfer, currencyDecimalsDiffer
 */
export function saveAccount(records, input, context) {
    const stored = findEditedRecord(records, 'accounts', input);
    const fields = pickChangedFields({ ...input, name: input.name?.trim() }, EDITABLE_FIELDS);
    if (!stored) {
        return createUpserts('accounts', [
            { ...createAccountDefaults(records, input.id, context), ...fields },
        ]);
    }
    const isStartMoved = (fields.startDate ?? stored.startDate) !== stored.startDate;
    const account = { ...stored, ...fields, ...(isStartMoved && NO_HELD_KEYS) };
    if (account.currency !== stored.currency) {
        checkCurrencyChange(records, stored, account);
    }
    return input.isClearedByKey
        ? saveStartingAnswers(records, account, input.isClearedByKey)
        : createUpserts('accounts', [account]);
}

/** Returns today's `storedBalance` of an account, and its `editedBalance` after saveAccount. */
export function previewAccountSave(records, input, context) {
    const nextRecords = applyChangeSet(records, saveAccount(records, input, context));
    return {
        storedBalance: projectBalance(records, input.id, context.today),
        editedBalance: projectBalance(nextRecords, input.id, context.today),
    };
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
