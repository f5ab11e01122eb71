import { toDateString } from '../utils/calendar';
import { compareStrings, groupByField } from '../utils/collections';
import { subtractAmounts, sumAmounts } from './amounts';
import { listFinalPostings } from './computedPostings';
import { listLaterAccounts } from './plan';
import { getPostingKey } from './postings';
import { findOverride } from './traversal';

/**
 * One row of a timeline.
 *
 * @typedef {object} Entry
 * @property {string} id Unique within one result.
 * @property {string|null} key The occurrence key; null for the last three kinds.
 * @property {string} kind 'income', 'bill', 'allocation', 'transferIn', 'transferOut',
 *     'transfer' (both accounts are in scope), 'payment' (into a debt in scope), 'interest',
 *     'balanceUpdate' or 'startingBalance' (of an account that starts after another in scope). A
 *     payment from the scope into a debt outside it is a 'bill'.
 * @property {string|null} seriesId
 * @property {string|null} name
 * @property {string|null} icon
 * @property {string} accountId The account in scope; the source for a 'transfer'.
 * @property {string|null} otherAccountId The other account of a transfer, which may be deleted.
 * @property {string|null} goalId
 * @property {string} date For an early or late one, the date of the balance that lists it.
 * @property {string|null} dueDate The occurrence's own final date.
 * @property {string|null} scheduledDate An override's `originalDate`.
 * @property {'early'|'late'|'awaited'|null} timing 'awaited' is late income, which has no effect.
 * @property {number} amount The face value, never negative.
 * @property {number} delta The signed effect on the balance.
 * @property {number} paidFromGoal The part of a bill that its goal pays.
 * @property {number} balance The running balance after this entry.
 * @property {boolean} isOverridden
 * @property {boolean} isIrregular Then `key` is the id of the irregular pay record.
 * @property {boolean} isEverydaySpending
 * @property {boolean} isDebtPayment
 * @property {boolean} isStatementPayment It pays a card's statement in full.
 * @property {string|null} statementDate For a payment that is forecast from a statement, its date.
 * @property {boolean} isIncluded The day's stated balance already holds it.
 * @property {boolean} isUnconfirmed The day has a stated balance that does not hold it.
 * @property {string|null} reconciliationId Of a balance update.
 * @property {number|null} reportedBalance Of a balance update.
 * @property {number|null} expectedBalance Of a balance update: the forecast that it replaced.
 */

/**
 * An entry with what orders it.
 *
 * @typedef {{day: number, phase: number, postings: object[], entry: Entry}} Row
 */

const PHASES = { startingBalance: 0, interest: 1, included: 2, balanceUpdate: 3, added: 4 };
const KIND_ORDER = [
    'income',
    'transferIn',
    'allocation',
    'bill',
    'transferOut',
    'transfer',
    'payment',
];

/** The days before the start date already show what the starting balance holds. */
function getDelta({ leg, amount, isInStartingBalance }) {
    if (isInStartingBalance) {
        return 0;
    }
    return leg.isCredit ? amount : -amount;
}

/** `postings` are those of one occurrence on one day: two for a transfer within the scope. */
function buildOccurrenceRow(postings) {
    const key = getPostingKey(postings[0]);
    const [{ leg, occurrence, day, paidFromGoal, statementDay }] = postings;
    const { series, links, kind } = leg;
    const [accountId, otherAccountId] =
        kind === 'transferIn' || kind === 'payment'
            ? [links.toAccountId, links.accountId]
            : [links.accountId, links.toAccountId ?? null];
    const date = toDateString(day);
    const formatDay = (otherDay) => (otherDay === day ? date : toDateString(otherDay));
    const entry = {
        id: key,
        key,
        kind,
        seriesId: series.id,
        name: series.record.name,
        icon: series.record.icon,
        accountId,
        otherAccountId,
        goalId: leg.goal?.record.id ?? null,
        date,
        dueDate: formatDay(occurrence.day),
        scheduledDate: formatDay(occurrence.scheduledDay),
        timing: postings.find(({ timing }) => timing !== null)?.timing ?? null,
        amount: occurrence.amount,
        delta: sumAmounts(postings.map(getDelta)),
        paidFromGoal,
        balance: null,
        isOverridden: findOverride(series, occurrence) !== undefined,
        isIrregular: occurrence.irregularPayId !== null,
        isEverydaySpending: series.record.isEverydaySpending ?? false,
        isDebtPayment: leg.debt !== null,
        isStatementPayment: leg.debt !== null && links.paymentRule === 'statement',
        statementDate: statementDay === null ? null : toDateString(statementDay),
        isIncluded: postings.some(({ isIncluded }) => isIncluded),
        isUnconfirmed: postings.some(
            (posting) => !posting.isIncluded && posting.leg.account.statedBalances.has(day),
        ),
        reconciliationId: null,
        reportedBalance: null,
        expectedBalance: null,
    };
    return { day, phase: entry.isIncluded ? PHASES.included : PHASES.added, postings, entry };
}

/** The two sides of a transfer within the scope make one row when they post on the same day. */
function buildOccurrenceRows(postings) {
    const transfers = postings
        .filter(({ leg }) => leg.kind === 'transfer')
        .sort((left, right) => left.leg.isCredit - right.leg.isCredit)
        .map((posting) => ({ posting, pairId: `${getPostingKey(posting)} ${posting.day}` }));
    const transferGroups = Array.from(groupByField(transfers, 'pairId').values(), (group) =>
        group.map(({ posting }) => posting),
    );
    return postings
        .filter(({ leg }) => leg.kind !== 'transfer')
        .map((posting) => [posting])
        .concat(transferGroups)
        .map(buildOccurrenceRow);
}

/** Builds the row of something that changes the balance of `account` and is not an occurrence. */
function buildAccountRow(account, day, fields) {
    const entry = {
        key: null,
        seriesId: null,
        name: null,
        icon: null,
        accountId: account.id,
        otherAccountId: null,
        goalId: null,
        date: toDateString(day),
        dueDate: null,
        scheduledDate: null,
        timing: null,
        amount: Math.abs(fields.delta),
        paidFromGoal: 0,
        balance: null,
        isOverridden: false,
        isIrregular: false,
        isEverydaySpending: false,
        isDebtPayment: false,
        isStatementPayment: false,
        statementDate: null,
        isIncluded: false,
        isUnconfirmed: false,
        reconciliationId: null,
        reportedBalance: null,
        expectedBalance: null,
        ...fields,
    };
    return { day, phase: PHASES[fields.kind], postings: [], entry };
}

function listInterestCharges(ledger, account) {
    return ledger.debtHistories.get(account)?.interestCharges ?? [];
}

function buildInterestRow(account, { day, amount }) {
    const id = `interest:${account.id}:${day}`;
    return buildAccountRow(account, day, { id, kind: 'interest', delta: -amount });
}

function buildStartRow(account) {
    const { day, balance } = account.start;
    const id = `start:${account.id}`;
    return buildAccountRow(account, day, { id, kind: 'startingBalance', delta: balance });
}

function buildBalanceUpdateRow(ledger, account, statedBalance, dayRows = []) {
    const { day, balance: reportedBalance, reconciliationId } = statedBalance;
    const previousBalance = ledger.accountBalances.get(account)[day - 1 - ledger.fromDay];
    const interest = listInterestCharges(ledger, account).find((charge) => charge.day === day);
    const includedDeltas = dayRows
        .flatMap((row) => row.postings)
        .filter(({ leg, isIncluded }) => leg.account === account && isIncluded)
        .map(getDelta);
    const expectedBalance = sumAmounts([
        previousBalance,
        -(interest?.amount ?? 0),
        ...includedDeltas,
    ]);
    return buildAccountRow(account, day, {
        id: reconciliationId,
        kind: 'balanceUpdate',
        delta: subtractAmounts(reportedBalance, expectedBalance),
        reconciliationId,
        reportedBalance,
        expectedBalance,
    });
}

function compareRows(left, right) {
    return (
        left.day - right.day ||
        left.phase - right.phase ||
        KIND_ORDER.indexOf(left.entry.kind) - KIND_ORDER.indexOf(right.entry.kind) ||
        compareStrings(left.entry.id, right.entry.id)
    );
}

/** A key repeats for a transfer's sides on different days, and for overlapping schedules. */
function toSortedEntries(rows) {
    const idCounts = new Map();
    return rows.sort(compareRows).map(({ entry }) => {
        const idCount = idCounts.get(entry.id) ?? 0;
        idCounts.set(entry.id, idCount + 1);
        return idCount === 0 ? entry : { ...entry, id: `${entry.id}#${idCount}` };
    });
}

function listLedgerPostings(ledger, legs, fromDay, toDay) {
    return legs.flatMap((leg) => listFinalPostings(leg, ledger.computedPostings, fromDay, toDay));
}

/** @returns {Entry[]} The entries of `postings` in timeline order, with a null `balance`. */
export function toEntries(postings) {
    return toSortedEntries(buildOccurrenceRows(postings));
}

/** toEntries for the postings of `legs` in a range. `ledger` or its settlement must reach `toDay`. */
export function listLegEntries(ledger, legs, fromDay, toDay) {
    return toEntries(listLedgerPostings(ledger, legs, fromDay, toDay));
}

/**
 * Lists every entry of the scope in timeline order, with a null `balance`. `ledger` must cover the
 * day before `fromDay` through `toDay`.
 *
 * @returns {Entry[]}
 */
export function listEntries(ledger, fromDay, toDay) {
    const { accounts, legs } = ledger.plan;
    const occurrenceRows = buildOccurrenceRows(listLedgerPostings(ledger, legs, fromDay, toDay));
    const rowsByDay = groupByField(occurrenceRows, 'day');
    const isInRange = ({ day }) => day >= fromDay && day <= toDay;
    const accountRows = accounts.flatMap((account) => [
        ...listInterestCharges(ledger, account)
            .filter(isInRange)
            .map((charge) => buildInterestRow(account, charge)),
        ...Array.from(account.statedBalances.values())
            .filter((update) => update.reconciliationId && isInRange(update))
            .map((update) =>
                buildBalanceUpdateRow(ledger, account, update, rowsByDay.get(update.day)),
            ),
    ]);
    const startRows = listLaterAccounts(ledger.plan)
        .filter(({ start }) => isInRange(start))
        .map(buildStartRow);
    return toSortedEntries(occurrenceRows.concat(accountRows, startRows));
}
