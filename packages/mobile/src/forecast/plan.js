import { toDayNumber } from '../utils/calendar';
import { groupByField } from '../utils/collections';
import { compileSeries, indexChildRecords, listSeries, listSeriesAccountIds } from './series';

/**
 * The records that decide the forecast of a set of accounts (the scope), in day numbers.
 *
 * @typedef {object} Plan
 * @property {object[]} accounts The accounts in scope.
 * @property {object[]} goals The goal records of the accounts in scope.
 * @property {PlanSeries[]} series The series of those accounts, and all series that share a goal
 *     with them.
 */

/**
 * A series with its links resolved. `debitAccount` and `creditAccount` are null out of scope, and
 * `kind` is the entry kind of its occurrences in this scope.
 *
 * @typedef {import('./series').Series & {
 *     kind: string, debitAccount: object|null, creditAccount: object|null, goal: object|null,
 * }} PlanSeries
 */

/** A checkpoint is a day whose balance is stated: the starting balance or a reconciliation. */
function compileAccount(record, reconciliations = []) {
    const startDay = toDayNumber(record.startDate);
    const startKeys = new Set(record.includedOccurrenceKeys);
    const checkpoints = new Map([
        [startDay, { balance: record.startBalance, keys: startKeys, reconciliationId: null }],
    ]);
    reconciliations.forEach(({ id, date, reportedBalance, includedOccurrenceKeys }) => {
        if (date >= record.startDate) {
            const keys = new Set(includedOccurrenceKeys);
            const checkpoint = { balance: reportedBalance, keys, reconciliationId: id };
            checkpoints.set(toDayNumber(date), checkpoint);
        }
    });
    return { id: record.id, startDay, startBalance: record.startBalance, startKeys, checkpoints };
}

function getKind(type, debitAccount, creditAccount) {
    if (type !== 'transfer' || (debitAccount && creditAccount)) {
        return type;
    }
    return debitAccount ? 'transferOut' : 'transferIn';
}

/**
 * Resolves the accounts of `series` against `accountsById`, the accounts in scope.
 *
 * @returns {PlanSeries}
 */
export function linkSeries(series, accountsById, goal) {
    const { type, record } = series;
    const owner = accountsById.get(record.accountId) ?? null;
    const destination = type === 'transfer' ? (accountsById.get(record.toAccountId) ?? null) : null;
    const debitAccount = type === 'income' ? null : owner;
    const creditAccount = type === 'income' ? owner : destination;
    const kind = getKind(type, debitAccount, creditAccount);
    return { ...series, kind, debitAccount, creditAccount, goal };
}

/** @returns {Plan} */
export function compilePlan(records, accountIds) {
    const startDays = new Map(
        records.accounts.map(({ id, startDate }) => [id, toDayNumber(startDate)]),
    );
    const reconciliations = groupByField(records.reconciliations, 'accountId');
    const accounts = records.accounts
        .filter(({ id }) => accountIds.includes(id))
        .map((record) => compileAccount(record, reconciliations.get(record.id)));
    const accountsById = new Map(accounts.map((account) => [account.id, account]));

    const validGoals = records.savingsGoals.filter(({ accountId }) => startDays.has(accountId));
    const goalsById = new Map(validGoals.map((goal) => [goal.id, goal]));
    const goals = validGoals.filter(({ accountId }) => accountsById.has(accountId));
    const findGoal = ({ type, goalId }) => (type !== 'transfer' && goalsById.get(goalId)) || null;

    const listScopeAccountIds = (record) =>
        listSeriesAccountIds(record).filter((id) => accountsById.has(id));
    const scopeRecords = listSeries(records).filter(
        (record) => listScopeAccountIds(record).length > 0,
    );
    const relevantGoals = new Set(goals.concat(scopeRecords.map(findGoal).filter(Boolean)));
    const goalRecords = records.expenses.filter(
        (record) =>
            !accountsById.has(record.accountId) &&
            startDays.has(record.accountId) &&
            relevantGoals.has(findGoal(record)),
    );

    const childRecords = indexChildRecords(records);
    const compileRecord = (record, countedAccountIds) => {
        const series = compileSeries(record, childRecords);
        series.firstDay = Math.min(...countedAccountIds.map((id) => startDays.get(id)));
        return linkSeries(series, accountsById, findGoal(record));
    };
    const series = [
        ...scopeRecords.map((record) => compileRecord(record, listScopeAccountIds(record))),
        ...goalRecords.map((record) => compileRecord(record, [record.accountId])),
    ];
    return { accounts, goals, series };
}

export function isInScope(series) {
    return series.debitAccount !== null || series.creditAccount !== null;
}

/** Returns the earliest start day of the accounts in scope, or Infinity when there is none. */
export function getStartDay(plan) {
    return Math.min(...plan.accounts.map(({ startDay }) => startDay));
}
