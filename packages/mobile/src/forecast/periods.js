import { DAYS_PER_WEEK, toDateString, toDayNumber } from '../utils/calendar';
import { addAmounts, subtractAmounts, sumAmounts } from './amounts';
import { listEntries } from './entries';
import { getFlow, projectLedger, sliceBalances } from './ledger';
import { listLowBalances } from './lowBalances';
import { compilePlan, getStartDay } from './plan';

/**
 * A range of days. `openingBalance + net = closingBalance`, and `net` is the sum of the entries'
 * `delta`. Stated balances and transfers within the scope are neither incoming nor outgoing.
 *
 * @typedef {object} Period
 * @property {string} fromDate
 * @property {string} toDate
 * @property {number} openingBalance The closing balance of the day before `fromDate`.
 * @property {number} closingBalance
 * @property {number} incoming Income, transfers in and payments into a debt.
 * @property {number} outgoing Bills, interest, allocations and transfers out, as a positive amount.
 * @property {number} balanceUpdates The signed sum of the balance updates' differences.
 * @property {number} net
 * @property {number[]} balances The closing balance of each day.
 * @property {import('./lowBalances').LowBalance[]} lowBalances
 * @property {boolean} isBeforeStart The period ends before the start date of every account.
 * @property {import('./entries').Entry[]} entries
 */

function sumMagnitudes(entries, flows) {
    const matches = entries.filter(({ kind }) => flows.includes(getFlow(kind)));
    return sumAmounts(matches.map(({ delta }) => Math.abs(delta)));
}

function buildPeriod(ledger, fromDay, toDay, entries) {
    const [openingBalance] = sliceBalances(ledger, fromDay - 1, fromDay - 1);
    const balances = sliceBalances(ledger, fromDay, toDay);
    const closingBalance = balances[balances.length - 1];
    let runningBalance = openingBalance;
    for (const entry of entries) {
        runningBalance = addAmounts(runningBalance, entry.delta);
        entry.balance = runningBalance;
    }
    return {
        fromDate: toDateString(fromDay),
        toDate: toDateString(toDay),
        openingBalance,
        closingBalance,
        incoming: sumMagnitudes(entries, ['incoming']),
        outgoing: sumMagnitudes(entries, ['spending', 'setAside']),
        balanceUpdates: sumAmounts(
            entries.filter(({ kind }) => kind === 'balanceUpdate').map(({ delta }) => delta),
        ),
        net: subtractAmounts(closingBalance, openingBalance),
        balances,
        lowBalances: listLowBalances(ledger, fromDay, toDay),
        isBeforeStart: toDay < getStartDay(ledger.plan),
        entries,
    };
}

/**
 * Builds consecutive periods. Period i runs from `boundaryDays[i]` to the day before
 * `boundaryDays[i + 1]`. `ledger` must cover them and the day before the first.
 *
 * @returns {Period[]}
 */
export function splitLedger(ledger, boundaryDays) {
    const entries = listEntries(ledger, boundaryDays[0], boundaryDays[boundaryDays.length - 1] - 1);
    let endIndex = 0;
    return boundaryDays.slice(1).map((nextDay, index) => {
        const nextDate = toDateString(nextDay);
        const startIndex = endIndex;
        while (endIndex < entries.length && entries[endIndex].date < nextDate) {
            endIndex += 1;
        }
        const periodEntries = entries.slice(startIndex, endIndex);
        return buildPeriod(ledger, boundaryDays[index], nextDay - 1, periodEntries);
    });
}

/** Projects `plan` over `boundaryDays` and splits the result as splitLedger does. */
export function projectPeriods(plan, boundaryDays) {
    const toDay = boundaryDays[boundaryDays.length - 1] - 1;
    return splitLedger(projectLedger(plan, boundaryDays[0] - 1, toDay), boundaryDays);
}

/**
 * @param {object} records
 * @param {{accountIds: string[], fromDate: string, toDate: string}} query Both ends are included.
 * @returns {Period}
 */
export function buildTimeline(records, { accountIds, fromDate, toDate }) {
    if (toDate < fromDate) {
        throw new RangeError(`toDate ${toDate} is before fromDate ${fromDate}`);
    }
    const boundaryDays = [toDayNumber(fromDate), toDayNumber(toDate) + 1];
    return projectPeriods(compilePlan(records, accountIds), boundaryDays)[0];
}

/**
 * @param {object} records
 * @param {{accountIds: string[], fromDate: string, weekCount: number}} query `fromDate` is the
 *     first date of the first week.
 * @returns {Period[]}
 */
export function buildWeeks(records, { accountIds, fromDate, weekCount }) {
    const fromDay = toDayNumber(fromDate);
    const boundaryDays = Array.from(
        { length: weekCount + 1 },
        (_, index) => fromDay + index * DAYS_PER_WEEK,
    );
    return projectPeriods(compilePlan(records, accountIds), boundaryDays);
}
