/** The one rule for when an occurrence reaches an account, and whether a stated balance holds it. */
import { toDayNumber } from '../utils/calendar';
import { createAccountFinder } from './accounts';
import { getSeriesType } from './links';

/**
 * @typedef {object} Placement
 * @property {number} day The day on which the account lists it.
 * @property {'early'|'late'|'awaited'|null} timing 'awaited' is late income, which posts nothing.
 * @property {boolean} isIncluded The stated balance of `day` holds it, so it is not added again.
 * @property {boolean} isInStartingBalance Then the days before `day` already show it too.
 */

function isListedAsIncluded(statedBalance, key) {
    return statedBalance?.record.includedOccurrenceKeys.includes(key) ?? false;
}

/**
 * Places an occurrence with `key` and the final day `dueDay` in `account`. No balance lists a null
 * `key`.
 *
 * @param {import('./accounts').Account} account
 * @returns {Placement}
 */
export function placeOccurrence(account, key, dueDay, isIncome) {
    const mark = account.marks.get(key);
    if (mark?.timing === 'early' && dueDay > mark.day) {
        const isInStartingBalance = mark.statedBalance === account.start;
        const { day } = mark.statedBalance;
        return { day, timing: 'early', isIncluded: true, isInStartingBalance };
    }
    if (mark?.timing === 'late' && dueDay <= mark.day) {
        const [day, timing] = isIncome ? [dueDay, 'awaited'] : [mark.day, 'late'];
        return { day, timing, isIncluded: false, isInStartingBalance: false };
    }
    const isIncluded = isListedAsIncluded(account.statedBalances.get(dueDay), key);
    const isInStartingBalance =
        isIncluded && dueDay === account.start.day && isListedAsIncluded(account.start, key);
    return { day: dueDay, timing: null, isIncluded, isInStartingBalance };
}

/** Returns the queries of the stated balances of `records` that the edits need. */
export function createStatusReader(records) {
    const findAccount = createAccountFinder(records);
    return {
        /**
         * Returns the `timing` of a SeriesOccurrence in an account, and `isHeld`: whether the
         * account's latest stated balance holds it. A deleted account holds nothing.
         */
        readStatus(accountId, { key, date, links }) {
            const account = findAccount(accountId);
            if (!account) {
                return { timing: null, isHeld: false };
            }
            const isIncome = getSeriesType(links) === 'income';
            const placement = placeOccurrence(account, key, toDayNumber(date), isIncome);
            const { day, timing, isIncluded } = placement;
            const isBeforeLatest = day < account.latestDay;
            return { timing, isHeld: timing !== 'awaited' && (isIncluded || isBeforeLatest) };
        },

        /** Lists the keys of a series that an account lists as early or late. */
        listMarkedKeys: (accountId, seriesId) =>
            (findAccount(accountId)?.marksBySeriesId.get(seriesId) ?? []).map(({ key }) => key),
    };
}
