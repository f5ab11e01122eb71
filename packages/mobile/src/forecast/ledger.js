import { toDayNumber } from '../utils/calendar';
import { groupByField } from '../utils/collections';
import { findLatestBalance } from './accounts';
import { addAmounts } from './amounts';
import { visitAddedAmounts } from './computedPostings';
import { compilePlan, listLaterAccounts } from './plan';
import { settlePlan } from './settlement';

/**
 * The closing balances of a plan. Index 0 of every array is `fromDay`.
 *
 * @typedef {object} Ledger
 * @property {import('./plan').Plan} plan
 * @property {number} fromDay
 * @property {number[]} balances The sum of the accounts in scope. One that starts after another
 *     counts from its start day.
 * @property {Map<object, number[]>} accountBalances By plan account.
 * @property {object[]} projections The daily flows of each account, which sumFlow reads.
 * @property {import('./computedPostings').ComputedPostings} computedPostings
 * @property {Map<object, import('./debts').DebtHistory>} debtHistories By plan account.
 */

/** The flow in which the postings of each kind of leg are summed. */
const FLOWS = {
    income: 'incoming',
    transferIn: 'incoming',
    payment: 'incoming',
    bill: 'spending',
    transferOut: 'spending',
    interest: 'spending',
    allocation: 'setAside',
};

/** Returns 'incoming', 'spending' or 'setAside', or undefined for a kind that stays in the scope. */
export function getFlow(kind) {
    return FLOWS[kind];
}

/** Each flow is summed apart: a sum of positive amounts cannot hide an overflow. */
function sumFlows(account, legs, { computedPostings, debtHistories }, fromDay, toDay) {
    const dayCount = Math.max(toDay - fromDay + 1, 0);
    const flows = {
        incoming: new Float64Array(dayCount),
        spending: new Float64Array(dayCount),
        setAside: new Float64Array(dayCount),
        transfersIn: new Float64Array(dayCount),
        transfersOut: new Float64Array(dayCount),
    };
    legs.forEach((leg) => {
        const amounts = flows[getFlow(leg.kind) ?? (leg.isCredit ? 'transfersIn' : 'transfersOut')];
        visitAddedAmounts(leg, computedPostings, fromDay, toDay, (day, amount) => {
            amounts[day - fromDay] += amount;
        });
    });
    // Interest comes first in its day, so a stated balance holds it.
    debtHistories.get(account)?.interestCharges.forEach(({ day, amount }) => {
        if (day >= fromDay && day <= toDay && !account.statedBalances.has(day)) {
            flows.spending[day - fromDay] += amount;
        }
    });
    return flows;
}

function projectAccount(account, legs, settlement, fromDay, toDay) {
    // No day before the latest stated balance affects the result.
    const replayDay = findLatestBalance(account, fromDay)?.day ?? fromDay;
    const flows = sumFlows(account, legs, settlement, replayDay, toDay);
    const { incoming, spending, setAside, transfersIn, transfersOut } = flows;
    const dayCount = incoming.length;
    const balances = new Array(dayCount).fill(null);
    account.statedBalances.forEach(({ day, balance }) => {
        if (day >= replayDay && day <= toDay) {
            balances[day - replayDay] = balance;
        }
    });

    let { balance } = account.start;
    for (let index = 0; index < dayCount; index += 1) {
        const credit = incoming[index] + transfersIn[index];
        const debit = spending[index] + setAside[index] + transfersOut[index];
        balance = addAmounts(balances[index] ?? balance, addAmounts(credit, -debit));
        balances[index] = balance;
    }
    return { balances: balances.slice(fromDay - replayDay), flows, replayDay };
}

function sumBalances([firstBalances, ...otherBalances], dayCount) {
    return otherBalances.reduce(
        (sums, addends) => sums.map((sum, index) => addAmounts(sum, addends[index])),
        firstBalances ?? new Array(Math.max(dayCount, 0)).fill(0),
    );
}

/** @returns {Ledger} */
export function projectLedger(plan, fromDay, toDay) {
    const settlement = settlePlan(plan, toDay);
    const legsByAccount = groupByField(plan.legs, 'account');
    const projections = plan.accounts.map((account) =>
        projectAccount(account, legsByAccount.get(account) ?? [], settlement, fromDay, toDay),
    );
    const accountBalances = new Map(
        plan.accounts.map((account, index) => [account, projections[index].balances]),
    );
    const laterAccounts = listLaterAccounts(plan);
    const countedBalances = Array.from(accountBalances, ([account, balances]) =>
        laterAccounts.includes(account)
            ? balances.map((balance, index) => (fromDay + index < account.start.day ? 0 : balance))
            : balances,
    );
    const balances = sumBalances(countedBalances, toDay - fromDay + 1);
    return { plan, fromDay, balances, accountBalances, projections, ...settlement };
}

/** Sums what `flow`, a result of getFlow, adds to the stated balances of `ledger` in a range. */
export function sumFlow(ledger, flow, fromDay, toDay) {
    let sum = 0;
    ledger.projections.forEach(({ flows, replayDay }) => {
        const amounts = flows[flow];
        for (let day = fromDay; day <= toDay; day += 1) {
            sum += amounts[day - replayDay];
        }
    });
    return sum;
}

/** Returns the closing balances of `ledger` from `fromDay` to `toDay`. */
export function sliceBalances(ledger, fromDay, toDay) {
    return ledger.balances.slice(fromDay - ledger.fromDay, toDay - ledger.fromDay + 1);
}

/**
 * Returns the summed closing balance of `accountIds` for each day, both ends included. Before its
 * start date, an account counts with its starting balance.
 *
 * @param {object} records One array per table.
 * @param {{accountIds: string[], fromDate: string, toDate: string}} query
 * @returns {number[]} Minor units. A value that is not a safe integer has overflowed.
 */
export function projectDailyBalances(records, { accountIds, fromDate, toDate }) {
    const plan = compilePlan(records, accountIds);
    const { accountBalances, balances } = projectLedger(
        plan,
        toDayNumber(fromDate),
        toDayNumber(toDate),
    );
    return sumBalances(accountBalances.values(), balances.length);
}

/**
 * Returns the closing balance of every account on `date`, archived accounts included.
 *
 * @returns {Object<string, number>} By account id.
 */
export function projectAccountBalances(records, { date }) {
    const accountIds = records.accounts.map(({ id }) => id);
    const day = toDayNumber(date);
    const { accountBalances } = projectLedger(compilePlan(records, accountIds), day, day);
    return Object.fromEntries(
        Array.from(accountBalances, ([account, balances]) => [account.id, balances[0]]),
    );
}

/** Returns the closing balance of one account on `date`. */
export function projectBalance(records, accountId, date) {
    return projectDailyBalances(records, {
        accountIds: [accountId],
        fromDate: date,
        toDate: date,
    })[0];
}
