import { toDayNumber } from '../utils/calendar';
import { groupByField, sortByField } from '../utils/collections';
import { parseOccurrenceKey } from './occurrenceKeys';

/**
 * A starting balance or a reconciliation.
 *
 * @typedef {object} StatedBalance
 * @property {number} day
 * @property {number} balance
 * @property {string|null} reconciliationId
 * @property {object} record
 */

/**
 * What an account's latest stated balance that lists a key as early or late says about it.
 *
 * @typedef {object} TimingMark
 * @property {string} key
 * @property {string|undefined} seriesId
 * @property {'early'|'late'} timing
 * @property {number} day The day of that balance.
 * @property {StatedBalance} statedBalance For an early key, the first of the consecutive balances
 *     that list it so, because that one received the payment. Otherwise the latest.
 */

/**
 * @typedef {object} Account An account with its stated balances, in day numbers.
 * @property {string} id
 * @property {boolean} isDebt It is a card or a loan.
 * @property {StatedBalance} start
 * @property {number} latestDay The day of its latest stated balance.
 * @property {Map<number, StatedBalance>} statedBalances By day, ascending. On the start day a
 *     reconciliation replaces `start`.
 * @property {Map<string, TimingMark>} marks By key.
 * @property {Map<string, TimingMark[]>} marksBySeriesId
 * @property {Map<string, number>} lastListedDays By series id, the day of the last stated balance
 *     that lists any of its keys.
 */

/** Checks whether an account record is a card or a loan. */
export function isDebtAccount({ type }) {
    return type !== 'cash';
}

function listStatedBalances(record, reconciliations = []) {
    const start = {
        day: toDayNumber(record.startDate),
        balance: record.startBalance,
        reconciliationId: null,
        record,
    };
    const updates = sortByField(reconciliations, 'date')
        .filter(({ date }) => date >= record.startDate)
        .map((reconciliation) => ({
            day: toDayNumber(reconciliation.date),
            balance: reconciliation.reportedBalance,
            reconciliationId: reconciliation.id,
            record: reconciliation,
        }));
    return [start, ...updates];
}

function compileAccount(record, reconciliations, findSeriesId) {
    const statedBalances = listStatedBalances(record, reconciliations);
    const marks = new Map();
    const lastListedDays = new Map();
    statedBalances.forEach((statedBalance) => {
        const { day } = statedBalance;
        const { includedOccurrenceKeys, earlyOccurrenceKeys } = statedBalance.record;
        const { lateOccurrenceKeys = [] } = statedBalance.record;
        earlyOccurrenceKeys.forEach((key) => {
            const mark = marks.get(key);
            const firstBalance = mark?.timing === 'early' ? mark.statedBalance : statedBalance;
            const seriesId = findSeriesId(key);
            marks.set(key, { key, seriesId, timing: 'early', day, statedBalance: firstBalance });
        });
        lateOccurrenceKeys.forEach((key) => {
            marks.set(key, {
                key,
                seriesId: findSeriesId(key),
                timing: 'late',
                day,
                statedBalance,
            });
        });
        includedOccurrenceKeys.concat(earlyOccurrenceKeys, lateOccurrenceKeys).forEach((key) => {
            lastListedDays.set(findSeriesId(key), day);
        });
    });
    return {
        id: record.id,
        isDebt: isDebtAccount(record),
        start: statedBalances[0],
        latestDay: statedBalances[statedBalances.length - 1].day,
        statedBalances: new Map(statedBalances.map((entry) => [entry.day, entry])),
        marks,
        marksBySeriesId: groupByField(Array.from(marks.values()), 'seriesId'),
        lastListedDays,
    };
}

/** Returns `findAccount(id)`, which compiles an Account on first use. A deleted one is null. */
export function createAccountFinder(records) {
    const reconciliations = groupByField(records.reconciliations, 'accountId');
    const payOwnerIds = new Map(records.irregularPays.map((pay) => [pay.id, pay.incomeSourceId]));
    const findSeriesId = (key) => payOwnerIds.get(key) ?? parseOccurrenceKey(key)?.seriesId;
    const accounts = new Map();
    return function findAccount(id) {
        if (!accounts.has(id)) {
            const record = records.accounts.find((account) => account.id === id);
            const account = record && compileAccount(record, reconciliations.get(id), findSeriesId);
            accounts.set(id, account ?? null);
        }
        return accounts.get(id);
    };
}

/** Returns the last stated balance of `account` on or before `day`, if there is one. */
export function findLatestBalance(account, day) {
    return Array.from(account.statedBalances.values())
        .filter((statedBalance) => statedBalance.day <= day)
        .pop();
}
