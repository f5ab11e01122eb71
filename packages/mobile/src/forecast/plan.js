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
 * @property {Leg[]} legs The legs in those accounts.
 * @property {Leg[]} outsideLegs The legs in other accounts that share a goal with the scope.
 */

/**
 * @typedef {object} Goal
 * @property {object} record
 * @property {number} startAmount
 * @property {number} closedDay It pays no later bill. Infinity while it is open.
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

function getKind(links, isCredit, scopeIds) {
    const type = getSeriesType(links);
    if (type !== 'transfer' || listSeriesAccountIds(links).every((id) => scopeIds.has(id))) {
        return type;
    }
    return isCredit ? 'transferIn' : 'transferOut';
}

/** @returns {Leg} The leg of `series` in `account` for `period`, a result of listLinkPeriods. */
export function createLeg(series, period, account, goal, scopeIds) {
    const { links, firstDay, lastDay } = period;
    const type = getSeriesType(links);
    const isCredit = type === 'income' || account.id !== links.accountId;
    const kind = getKind(links, isCredit, scopeIds);
    const leg = { series, links, firstDay, lastDay, account, isCredit, type, kind, goal };
    leg.markedPostings = listMarkedPostings(leg);
    return leg;
}

/** @returns {Plan} */
export function compilePlan(records, accountIds) {
    const findAccount = createAccountFinder(records);
    const childRecords = indexChildRecords(records);
    const scopeIds = new Set(
        records.accounts.map(({ id }) => id).filter((id) => accountIds.includes(id)),
    );
    const allGoals = compileGoals(records);
    const goalsById = new Map(allGoals.map((goal) => [goal.record.id, goal]));

    const compileLegs = (seriesRecords, isSelected) => {
        const legs = [];
        seriesRecords.forEach((record) => {
            let series;
            listLinkPeriods(record).forEach((period) => {
                const { type, goalId } = period.links;
                const goal = (type !== 'transfer' && goalsById.get(goalId)) || null;
                listSeriesAccountIds(period.links).forEach((accountId) => {
                    if (isSelected(accountId, goal) && findAccount(accountId)) {
                        series ??= compileSeries(record, childRecords);
                        legs.push(
                            createLeg(series, period, findAccount(accountId), goal, scopeIds),
                        );
                    }
                });
            });
        });
        return legs;
    };

    const goals = allGoals.filter(({ record }) => scopeIds.has(record.accountId));
    const legs = compileLegs(listSeries(records), (accountId) => scopeIds.has(accountId));
    const sharedGoals = new Set([...goals, ...legs.map(({ goal }) => goal).filter(Boolean)]);
    const hasOutside = sharedGoals.size > 0 && scopeIds.size < records.accounts.length;
    const outsideLegs = compileLegs(
        hasOutside ? records.expenses : [],
        (accountId, goal) => !scopeIds.has(accountId) && sharedGoals.has(goal),
    );
    return { accounts: Array.from(scopeIds, findAccount), goals, legs, outsideLegs };
}

/** Returns a Map from each goal to the legs that fill it or that it pays, and from null to the rest. */
export function groupLegsByGoal(plan) {
    return groupByField(plan.legs.concat(plan.outsideLegs), 'goal');
}

/** Returns the earliest start day of the accounts in scope, or Infinity when there is none. */
export function getStartDay(plan) {
    return Math.min(...plan.accounts.map(({ start }) => start.day));
}
