/**
 * A stated balance is an account's starting balance or a reconciliation. Its key lists name the
 * occurrences whose date alone does not say whether it holds them.
 *
 * @typedef {object} StatedBalance
 * @property {'accounts'|'reconciliations'} table
 * @property {object} record
 * @property {string} accountId
 * @property {string} date
 */
import isEqual from 'fast-deep-equal';

import { MAX_DATE } from '../utils/calendar';
import { sortByField } from '../utils/collections';
import { createUpserts, mergeChangeSets } from './changeSet';
import { findRecord } from './recordQueries';

export const KEY_FIELDS = ['includedOccurrenceKeys', 'earlyOccurrenceKeys', 'lateOccurrenceKeys'];

/** An item that is due this many days after a balance is offered as possibly early. */
export const LOOKAHEAD_DAY_COUNT = 5;

/** @returns {StatedBalance[]} Ascending. A deleted account has none. */
export function listStatedBalances(records, accountId) {
    const account = findRecord(records, 'accounts', accountId);
    if (!account) {
        return [];
    }
    const reconciliations = records.reconciliations.filter(
        (record) => record.accountId === accountId && record.date >= account.startDate,
    );
    return [
        { table: 'accounts', record: account, accountId, date: account.startDate },
        ...sortByField(reconciliations, 'date').map((record) => ({
            table: 'reconciliations',
            record,
            accountId,
            date: record.date,
        })),
    ];
}

/** @returns {StatedBalance|null} The account's latest one on or before `toDate`. */
export function findLatestStatedBalance(records, accountId, toDate = MAX_DATE) {
    const balances = listStatedBalances(records, accountId).filter(({ date }) => date <= toDate);
    return balances.pop() ?? null;
}

/** Returns `balance` with `keys` in none of its lists. */
export function removeKeys(balance, keys) {
    const lists = KEY_FIELDS.filter((field) => field in balance.record).map((field) => [
        field,
        balance.record[field].filter((key) => !keys.includes(key)),
    ]);
    return { ...balance, record: { ...balance.record, ...Object.fromEntries(lists) } };
}

/** Returns `balance` with `key` in the list `field` and in no other. */
export function addKey(balance, field, key) {
    if (balance.record[field].includes(key)) {
        return balance;
    }
    const { record } = removeKeys(balance, [key]);
    return { ...balance, record: { ...record, [field]: [...record[field], key] } };
}

/** Returns `balance` holding an occurrence. One with an earlier date needs no key. */
export function holdOccurrence(balance, { key, date }) {
    if (date < balance.date) {
        return removeKeys(balance, [key]);
    }
    const field = date === balance.date ? 'includedOccurrenceKeys' : 'earlyOccurrenceKeys';
    return addKey(balance, field, key);
}

/** Returns the change set that stores `changeBalance(balance)` for each of `balances`. */
export function changeStatedBalances(balances, changeBalance) {
    const changeSets = balances.map((balance) => {
        const { table, record } = changeBalance(balance);
        return createUpserts(table, isEqual(record, balance.record) ? [] : [record]);
    });
    return mergeChangeSets(...changeSets);
}
