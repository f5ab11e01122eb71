/**
 * The items that a stated balance asks about: "already gone through?"
 *
 * @typedef {object} BalanceItem
 * @property {string} key
 * @property {string} seriesId
 * @property {string} name
 * @property {string|null} icon
 * @property {'income'|'bill'|'allocation'|'transfer'} type
 * @property {string} date Its own final date.
 * @property {number} amount The face value.
 * @property {number} signedAmount Negative when outgoing.
 * @property {number} paidFromGoal
 * @property {boolean} isEverydaySpending
 * @property {boolean} isDebtPayment
 * @property {boolean} isCleared The preset answer.
 * @property {boolean} wasLate It is still late according to an earlier update.
 * @property {boolean} wasEarly An earlier balance holds it as early.
 */
import { createStatusReader, listAccountEntries, parseOccurrenceKey } from '../forecast';
import { addDays, getEarliestDate, getLatestDate } from '../utils/calendar';
import { groupByField, sortByField } from '../utils/collections';
import { findOccurrence } from './occurrenceEdits';
import { findRecord, requireRecord } from './recordQueries';
import { findLatestStatedBalance, KEY_FIELDS, LOOKAHEAD_DAY_COUNT } from './statedBalances';

const SEARCH_DAY_COUNT = 366;
const SEARCH_COUNT_PER_SIDE = 3;

export function findReconciliation(records, accountId, date) {
    return records.reconciliations.find(
        (record) => record.accountId === accountId && record.date === date,
    );
}

/** Returns `records` without the reconciliations of an account from `fromDate` on. */
function omitReconciliations(records, accountId, fromDate) {
    const reconciliations = records.reconciliations.filter(
        (record) => record.accountId !== accountId || record.date < fromDate,
    );
    return { ...records, reconciliations };
}

function findDueDate(records, key) {
    const seriesId =
        findRecord(records, 'irregularPays', key)?.incomeSourceId ??
        parseOccurrenceKey(key)?.seriesId;
    return findOccurrence(records, { seriesId, key })?.date;
}

function toItem(entry, previousDate) {
    const { key, seriesId, name, icon, kind, dueDate, amount, timing } = entry;
    const isIncoming = ['income', 'transferIn', 'payment'].includes(kind);
    return {
        key,
        seriesId,
        name,
        icon,
        type: entry.otherAccountId === null ? kind : 'transfer',
        date: dueDate,
        amount,
        signedAmount: isIncoming ? amount : -amount,
        paidFromGoal: entry.paidFromGoal,
        isEverydaySpending: entry.isEverydaySpending,
        isDebtPayment: entry.isDebtPayment,
        wasLate: timing === 'awaited' || (timing === 'late' && entry.date === previousDate),
        wasEarly: timing === 'early',
    };
}

/** Lists the entries in `range` that meet `isListed(entry, previousDate)` as BalanceItems. */
function listItems(records, { accountId, date }, range, isListed) {
    const earlierRecords = omitReconciliations(records, accountId, date);
    const previousDate = findLatestStatedBalance(earlierRecords, accountId, date).date;
    const entries = listAccountEntries(earlierRecords, { accountId, ...range }).filter((entry) =>
        isListed(entry, previousDate),
    );
    const { readStatus } = createStatusReader(
        omitReconciliations(records, accountId, addDays(date, 1)),
    );
    const isStored = findReconciliation(records, accountId, date) !== undefined;
    const getPreset = (item) =>
        isStored
            ? readStatus(accountId, { ...item, links: item }).isHeld
            : item.wasEarly || (!item.wasLate && item.date <= date);
    const items = Array.from(groupByField(entries, 'key').values(), ([entry]) =>
        toItem(entry, previousDate),
    ).map((item) => ({ ...item, isCleared: getPreset(item) }));
    return sortByField(sortByField(items, 'name'), 'date');
}

/**
 * Lists the items of the update on `date`, by date: everything since the previous stated balance
 * and in the next few days, whatever is still late or early, and the occurrences with `extraKeys`.
 * When that update is stored, the presets are its answers. It is empty before the account starts.
 * With `fromDate`, earlier items that are neither late, early nor named may be left out.
 *
 * @returns {BalanceItem[]}
 * @throws {EditError} accountNotFound
 */
export function listReconciliationItems(records, { accountId, date, fromDate, extraKeys = [] }) {
    if (requireRecord(records, 'accounts', accountId).startDate > date) {
        return [];
    }
    const stored = findReconciliation(records, accountId, date);
    const keys = new Set([...extraKeys, ...KEY_FIELDS.flatMap((field) => stored?.[field] ?? [])]);
    const lastDate = addDays(date, LOOKAHEAD_DAY_COUNT);
    const dates = [
        fromDate ?? findLatestStatedBalance(records, accountId, addDays(date, -1))?.date ?? date,
        lastDate,
        ...Array.from(keys, (key) => findDueDate(records, key)).filter(Boolean),
    ];
    const range = { fromDate: getEarliestDate(dates), toDate: getLatestDate(dates) };
    return listItems(records, { accountId, date }, range, (entry, previousDate) => {
        const isDueSince = entry.dueDate > previousDate || entry.dueDate === date;
        const isStillOpen =
            entry.timing === 'awaited' || (entry.date === previousDate && !entry.isIncluded);
        return keys.has(entry.key) || isStillOpen || (isDueSince && entry.date <= lastDate);
    });
}

/**
 * Lists what else could be late or early on `date`: within a year, the irregular pay and the
 * nearest three occurrences of each series on either side of listReconciliationItems.
 *
 * @returns {BalanceItem[]}
 */
export function listOtherReconciliationItems(records, { accountId, date }) {
    const listedKeys = new Set(
        listReconciliationItems(records, { accountId, date }).map(({ key }) => key),
    );
    const range = {
        fromDate: addDays(date, -SEARCH_DAY_COUNT),
        toDate: addDays(date, SEARCH_DAY_COUNT),
    };
    const items = listItems(records, { accountId, date }, range, ({ key }) => !listedKeys.has(key));
    const nearestItems = new Set(
        Array.from(groupByField(items, 'seriesId').values()).flatMap((seriesItems) => [
            ...seriesItems.filter((item) => item.date <= date).slice(-SEARCH_COUNT_PER_SIDE),
            ...seriesItems.filter((item) => item.date > date).slice(0, SEARCH_COUNT_PER_SIDE),
        ]),
    );
    return items.filter((item) => nearestItems.has(item) || !parseOccurrenceKey(item.key));
}

/**
 * Lists the items that a starting balance on `startDate` could hold: those of that day and the next
 * few, and any later one that it holds. The presets are the stored answers, unless `startDate` is a
 * new date.
 *
 * @returns {BalanceItem[]}
 */
export function listStartingItems(records, { accountId, startDate }) {
    const account = requireRecord(records, 'accounts', accountId);
    const heldKeys =
        startDate === account.startDate
            ? [...account.includedOccurrenceKeys, ...account.earlyOccurrenceKeys]
            : [];
    const bareAccount = {
        ...account,
        startDate,
        includedOccurrenceKeys: [],
        earlyOccurrenceKeys: [],
    };
    const accounts = records.accounts.map((other) => (other === account ? bareAccount : other));
    const lastDate = addDays(startDate, LOOKAHEAD_DAY_COUNT);
    const heldDates = heldKeys.map((key) => findDueDate(records, key)).filter(Boolean);
    const items = listItems(
        { ...records, accounts },
        { accountId, date: startDate },
        { fromDate: startDate, toDate: getLatestDate([lastDate, ...heldDates]) },
        ({ key, date }) => date <= lastDate || heldKeys.includes(key),
    );
    return items.map((item) => ({ ...item, isCleared: heldKeys.includes(item.key) }));
}
