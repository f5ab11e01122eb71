import { toDayNumber } from '../utils/calendar';
import { toEntries } from './entries';
import { indexGoalBills, listPaidPostings } from './goalPayments';
import { compilePlan } from './plan';

/**
 * Lists the entries of one account from `fromDate` to `toDate`, and its early and late ones of any
 * date up to `toDate`. Their `balance` is null, and balance updates are left out.
 *
 * @returns {import('./entries').Entry[]}
 */
export function listAccountEntries(records, { accountId, fromDate, toDate }) {
    const plan = compilePlan(records, [accountId]);
    const [fromDay, toDay] = [toDayNumber(fromDate), toDayNumber(toDate)];
    const goalBills = indexGoalBills(plan, toDay);
    const postings = plan.legs.flatMap((leg) => {
        const earlierPostings = (goalBills.get(leg) ?? leg.markedPostings).filter(
            ({ day, timing }) => timing !== null && day < fromDay,
        );
        return earlierPostings.concat(listPaidPostings(leg, goalBills, fromDay, toDay));
    });
    return toEntries(postings);
}
