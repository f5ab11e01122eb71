import { DAYS_PER_WEEK, MIN_DATE, toDateString, toDayNumber } from '../utils/calendar';
import { findLatestBalance } from './accounts';
import { projectPeriods } from './periods';
import { compilePlan } from './plan';

const HISTORY_DAY_COUNT = 90;
const MIN_UPDATE_COUNT = 3;
const MIN_SPAN_DAY_COUNT = 3 * DAYS_PER_WEEK;

/**
 * Finds by how much a week the bank has differed from the forecast: the balance updates of the last
 * 90 days, once there are three that span at least three weeks. An update's difference arose since
 * the stated balance before it, so the weeks count from the one before the first update.
 *
 * @param {object} records
 * @param {{accountId: string, today: string, fromDate?: string}} query `fromDate` leaves out the
 *     updates before it, and one whose difference began to arise more than a week before it.
 * @returns {{weeklyAmount: number, total: number, updateCount: number, sinceDate: string}|null}
 *     The amounts are negative when the bank showed less. Null for a loan.
 */
export function findUsualDifference(records, { accountId, today, fromDate = MIN_DATE }) {
    const plan = compilePlan(records, [accountId]);
    const [account] = plan.accounts;
    const todayDay = toDayNumber(today);
    const fromDay = toDayNumber(fromDate);
    const earliestDay = Math.max(account.start.day + 1, todayDay - HISTORY_DAY_COUNT, fromDay);
    const findPreviousDay = (day) => findLatestBalance(account, day - 1).day;
    const days = Array.from(account.statedBalances.keys()).filter(
        (day) =>
            day >= earliestDay &&
            day <= todayDay &&
            findPreviousDay(day) >= fromDay - DAYS_PER_WEEK,
    );
    const [firstDay, lastDay] = [days[0], days[days.length - 1]];
    if (
        account.start.record.type === 'loan' ||
        days.length < MIN_UPDATE_COUNT ||
        lastDay - firstDay < MIN_SPAN_DAY_COUNT
    ) {
        return null;
    }
    const [{ balanceUpdates: total }] = projectPeriods(plan, [firstDay, lastDay + 1]);
    const sinceDay = findPreviousDay(firstDay);
    return {
        weeklyAmount: Math.round((total * DAYS_PER_WEEK) / (lastDay - sinceDay)),
        total,
        updateCount: days.length,
        sinceDate: toDateString(sinceDay),
    };
}
