import { toDayNumber } from '../utils/calendar';
import { groupByField, sortByField } from '../utils/collections';
import { createAccountFinder } from './accounts';
import { getSeriesType, listLinkPeriods, listSeriesAccountIds } from './links';
import { listMarkedPostings } from './postings';
import { compileSeries, indexChildRecords, listSeries } from './series';

/**
 * The records that decide the forecast of a set of accounts (the scope), in day numbers.
 *
 * @typedef {object} Plan
 * @property {import('./accounts').Account[]} accounts The accounts in scope.
 * @property {Goal[]} goals The goals of those accounts, closed ones included.
 * @property {import('./accounts').Account[]} debts The cards and loans in scope or paid from it.
 * @property {Leg[]} legs The legs in the accounts in scope.
 * @property {Leg[]} outsideLegs The legs in other accounts that an amount in scope depends on: those
 *     of its debts, and those that share a goal.
 */

/**
 * @typedef {object} Goal
 * @property {object} record
 * @property {number} startAmount
 * @property {number} closedDay It pays only bills due or paid by then. Infinity while it is open.
 * @property {{day: number, savedAmount: number}[]} updates Ascending.
 */

/**
 * A series in one account under one set of links. A transfer has a leg in each account.
 *
 * @typedef {object} Leg
 * @property {import('./series').Series} series
 * @property {import('./links').Links} links
 * @property {number} firstDay The first final day to which `links` apply.
 * @property {number} lastDay
 * @property {import('./accounts').Account} account
 * @property {boolean} isCredit
 * @property {'income'|'bill'|'allocation'|'transfer'} type
 * @property {string} kind The kind of its entries in this scope.
 * @property {Goal|null} goal
 * @property {import('./accounts').Account|null} debt For a payment, the card or loan that it pays.
 * @property {import('./postings').Posting[]} markedPostings Those that are early or late.
 */

function compileGoals(records) {
    const accountIds = new Set(records.accounts.map(({ id }) => id));
    const updates = groupByField(sortByField(records.goalUpdates, 'date'), 'goalId');
    return records.savingsGoals
        .filter(({ accountId }) => accountIds.has(accountId))
        .map((record) => ({
            record,
            startAmount: record.startAmount,
            closedDay: record.closedDate === null ? Infinity : toDayNumber(record.closedDate),
            updates: (updates.get(record.id) ?? []).map(({ date, savedAmount }) => ({
                day: toDayNumber(date),
                savedAmount,
            })),
        }));
}

function getKind({ links, isCredit, debt }, scopeIds) {
    const type = getSeriesType(links);
    if (type !== 'transfer' || listSeriesAccountIds(links).every((id) => scopeIds.has(id))) {
        return type;
    }
    if (debt) {
        return isCredit ? 'payment' : 'bill';
    }
    return isCredit ? 'transferIn' : 'transferOut';
}

/**
 * @param {import('./series').Series} series
 * @param {object} period A result of listLinkPeriods.
 * @param {{account: object, goal: Goal|null, debt: object|null}} targets
 * @param {Set<string>} scopeIds
 * @returns {Leg}
 */
export function createLeg(series, { links, firstDay, lastDay }, { account, goal, debt }, scopeIds) {
    const type = getSeriesType(links);
    const isCredit = type === 'income' || account.id !== links.accountId;
    const leg = { series, links, firstDay, lastDay, account, isCredit, type, goal, debt };
    leg.kind = getKind(leg, scopeIds);
    leg.markedPostings = listMarkedPostings(leg);
    return leg;
}

/** Returns `compileLegs(isSelected)`, which compiles those that meet `isSelected(accountId, goal)`. */
function createLegCompiler(records, findAccount, goals, scopeIds) {
    const childRecords = indexChildRecords(records);
    const goalsById = new Map(goals.map((goal) => [goal.record.id, goal]));
    const periodsByRecord = listSeries(records).map((record) => [record, listLinkPeriods(record)]);

    function findTargets({ type, goalId, toAccountId }) {
        if (type !== 'transfer') {
            return { goal: goalsById.get(goalId) ?? null, debt: null };
        }
        const destination = findAccount(toAccountId);
        return { goal: null, debt: destination?.isDebt ? destination : null };
    }

    return function compileLegs(isSelected) {
        const legs = [];
        periodsByRecord.forEach(([record, periods]) => {
            let series;
            periods.forEach((period) => {
                const { goal, debt } = findTargets(period.links);
                listSeriesAccountIds(period.links).forEach((accountId) => {
                    const account = isSelected(accountId, goal) && findAccount(accountId);
                    if (account) {
                        series ??= compileSeries(record, childRecords);
                        legs.push(createLeg(series, period, { account, goal, debt }, scopeIds));
                    }
                });
            });
        });
        return legs;
    };
}

/** Returns the set of the values of `field` in `legs` that are not null. */
function collectTargets(legs, field) {
    return new Set(legs.map((leg) => leg[field]).filter(Boolean));
}

/** @returns {Plan} */
export function compilePlan(records, accountIds) {
    const findAccount = createAccountFinder(records);
    const scopeIds = new Set(
        records.accounts.map(({ id }) => id).filter((id) => accountIds.includes(id)),
    );
    const accounts = Array.from(scopeIds, findAccount);
    const allGoals = compileGoals(records);
    const goals = allGoals.filter(({ record }) => scopeIds.has(record.accountId));
    const compileLegs = createLegCompiler(records, findAccount, allGoals, scopeIds);
    const legs = compileLegs((accountId) => scopeIds.has(accountId));
    const debts = Array.from(
        new Set([...accounts.filter(({ isDebt }) => isDebt), ...collectTargets(legs, 'debt')]),
    );
    if (scopeIds.size === records.accounts.length) {
        return { accounts, goals, debts, legs, outsideLegs: [] };
    }

    const outsideDebtIds = new Set(debts.map(({ id }) => id).filter((id) => !scopeIds.has(id)));
    const debtLegs = outsideDebtIds.size > 0 ? compileLegs((id) => outsideDebtIds.has(id)) : [];
    const sharedGoals = new Set([...goals, ...collectTargets(legs.concat(debtLegs), 'goal')]);
    const goalLegs = compileLegs(
        (id, goal) => sharedGoals.has(goal) && !scopeIds.has(id) && !outsideDebtIds.has(id),
    );
    return { accounts, goals, debts, legs, outsideLegs: debtLegs.concat(goalLegs) };
}

/** Returns a Map from each goal to the legs that fill it or that it pays, and from null to the rest. */
export function groupLegsByGoal(plan) {
    return groupByField(plan.legs.concat(plan.outsideLegs), 'goal');
}

/** Returns the earliest start day of the accounts in scope, or Infinity when there is none. */
export function getStartDay(plan) {
    return Math.min(...plan.accounts.map(({ start }) => start.day));
}

/** Lists the accounts in scope that start after the earliest one. */
export function listLaterAccounts(plan) {
    const startDay = getStartDay(plan);
    return plan.accounts.filter(({ start }) => start.day > startDay);
}
