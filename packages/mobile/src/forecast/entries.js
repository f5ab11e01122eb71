import { toDateString } from '../utils/calendar';
import { compareStrings, groupByField } from '../utils/collections';
import { subtractAmounts } from './amounts';
import { isInScope } from './plan';
import { findOverride, getOccurrenceKey, listOccurrences } from './traversal';

/**
 * One row of a timeline.
 *
 * @typedef {object} Entry
 * @property {string} id Unique within one result.
 * @property {string|null} key The occurrence key; null for a balance update.
 * @property {string} kind 'income', 'bill', 'allocation', 'transferIn', 'transferOut',
 *     'transfer' (both accounts are in scope) or 'balanceUpdate'.
 * @property {string|null} seriesId
 * @property {string|null} name
 * @property {string} accountId The account in scope; the source for a 'transfer'.
 * @property {string|null} otherAccountId The other account of a transfer, which may be deleted.
 * @property {string|null} goalId
 * @property {string} date
 * @property {string|null} scheduledDate An override's `originalDate`.
 * @property {number} amount The face value, never negative.
 * @property {number} delta The signed effect on the balance.
 * @property {number} paidFromGoal The part of a bill that its goal pays.
 * @property {number} balance The running balance after this entry.
 * @property {boolean} isOverridden
 * @property {boolean} isIrregular Then `key` is the id of the irregular pay record.
 * @property {boolean} isIncluded The day's starting or reported balance already holds it.
 * @property {boolean} isPending The day has a starting or reported balance that does not hold it.
 * @property {string|null} reconciliationId Of a balance update.
 * @property {number|null} reportedBalance Of a balance update.
 */

const KIND_ORDER = ['income', 'transferIn', 'allocation', 'bill', 'transferOut', 'transfer'];

/**
 * Returns the effect of an occurrence on one account. An occurrence that the starting balance
 * includes has none, because the days before the start date already show that balance.
 */
function getPosting(account, day, key, signedAmount) {
    const checkpoint = account.checkpoints.get(day);
    const isIncluded = checkpoint?.keys.has(key) ?? false;
    const isInStartBalance = isIncluded && day === account.startDay && account.startKeys.has(key);
    const delta = day < account.startDay || isInStartBalance ? 0 : signedAmount;
    return { account, isIncluded, isPending: checkpoint !== undefined && !isIncluded, delta };
}

function listPostings({ series, day, amount, paidFromGoal }, key) {
    const postings = [];
    if (series.debitAccount) {
        postings.push(getPosting(series.debitAccount, day, key, paidFromGoal - amount));
    }
    if (series.creditAccount) {
        postings.push(getPosting(series.creditAccount, day, key, amount));
    }
    return postings;
}

/** A row is an entry with the data that ordering and balance updates need. */
function buildOccurrenceRow(occurrence) {
    const { series, day, scheduledDay, irregularPayId } = occurrence;
    const { record, kind } = series;
    const key = getOccurrenceKey(series, scheduledDay, irregularPayId);
    const postings = listPostings(occurrence, key);
    const date = toDateString(day);
    const entry = {
        id: key,
        key,
        kind,
        seriesId: series.id,
        name: record.name,
        accountId: postings[0].account.id,
        otherAccountId: kind === 'transferIn' ? record.accountId : (record.toAccountId ?? null),
        goalId: series.goal?.id ?? null,
        date,
        scheduledDate: scheduledDay === day ? date : toDateString(scheduledDay),
        amount: occurrence.amount,
        delta: postings.reduce((sum, { delta }) => sum + delta, 0),
        paidFromGoal: occurrence.paidFromGoal,
        balance: null,
        isOverridden: findOverride(occurrence) !== undefined,
        isIrregular: irregularPayId !== null,
        isIncluded: postings.some(({ isIncluded }) => isIncluded),
        isPending: postings.some(({ isPending }) => isPending),
        reconciliationId: null,
        reportedBalance: null,
    };
    const rank = KIND_ORDER.indexOf(kind);
    // Included occurrences precede the balance update (rank -1), and pending ones follow it.
    return { day, rank: entry.isIncluded ? rank - KIND_ORDER.length - 1 : rank, postings, entry };
}

/** The difference is the reported balance minus the forecast with the included occurrences. */
function buildBalanceUpdateRow(ledger, account, day, dayRows = []) {
    const { balance: reportedBalance, reconciliationId } = account.checkpoints.get(day);
    const previousBalance = ledger.accountBalances.get(account)[day - 1 - ledger.fromDay];
    const delta = dayRows
        .flatMap((row) => row.postings)
        .filter((posting) => posting.account === account && posting.isIncluded)
        .map((posting) => posting.delta)
        .reduce(subtractAmounts, subtractAmounts(reportedBalance, previousBalance));
    const entry = {
        id: reconciliationId,
        key: null,
        kind: 'balanceUpdate',
        seriesId: null,
        name: null,
        accountId: account.id,
        otherAccountId: null,
        goalId: null,
        date: toDateString(day),
        scheduledDate: null,
        amount: Math.abs(delta),
        delta,
        paidFromGoal: 0,
        balance: null,
        isOverridden: false,
        isIrregular: false,
        isIncluded: false,
        isPending: false,
        reconciliationId,
        reportedBalance,
    };
    return { day, rank: -1, entry };
}

function listOccurrenceRows(ledger, seriesList, fromDay, toDay) {
    const listInRange = (series) =>
        ledger.goalBills.get(series)?.filter(({ day }) => day >= fromDay && day <= toDay) ??
        listOccurrences(series, fromDay, toDay);
    return seriesList.flatMap(listInRange).map(buildOccurrenceRow);
}

function compareRows(left, right) {
    return (
        left.day - right.day ||
        left.rank - right.rank ||
        compareStrings(left.entry.id, right.entry.id)
    );
}

/** Overlapping schedules of one series can repeat a key, so each repetition gets a suffix. */
function toSortedEntries(rows) {
    const idCounts = new Map();
    return rows.sort(compareRows).map(({ entry }) => {
        const idCount = idCounts.get(entry.id) ?? 0;
        idCounts.set(entry.id, idCount + 1);
        return idCount === 0 ? entry : { ...entry, id: `${entry.id}#${idCount}` };
    });
}

/**
 * Lists the entries of `seriesList` in timeline order, with a null `balance`. `ledger` must extend
 * to `toDay`.
 *
 * @returns {Entry[]}
 */
export function listSeriesEntries(ledger, seriesList, fromDay, toDay) {
    return toSortedEntries(listOccurrenceRows(ledger, seriesList, fromDay, toDay));
}

/**
 * Lists every entry of the scope in timeline order, with a null `balance`. `ledger` must cover the
 * day before `fromDay` through `toDay`.
 *
 * @returns {Entry[]}
 */
export function listEntries(ledger, fromDay, toDay) {
    const { accounts, series } = ledger.plan;
    const occurrenceRows = listOccurrenceRows(ledger, series.filter(isInScope), fromDay, toDay);
    const rowsByDay = groupByField(occurrenceRows, 'day');
    const updateRows = accounts.flatMap((account) =>
        Array.from(account.checkpoints)
            .filter(
                ([day, { reconciliationId }]) => reconciliationId && day >= fromDay && day <= toDay,
            )
            .map(([day]) => buildBalanceUpdateRow(ledger, account, day, rowsByDay.get(day))),
    );
    return toSortedEntries(occurrenceRows.concat(updateRows));
}
