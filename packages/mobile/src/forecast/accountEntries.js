import { toDayNumber } from '../utils/calendar';
import { listFinalPostings } from './computedPostings';
import { toEntries } from './entries';
import { compilePlan } from './plan';
import { settlePlan } from './settlement';

/**
 * Lists the entries of one account from `fromDate` to `toDate`, and its early and late ones of any
 * date up to `toDate`. Their `balance` is null, and balance updates are left out.
 *
 * @returns {import('./entries').Entry[]}
 */
export function listAccountEntries(records, { accountId, fromDate, toDate }) {
    const plan = compilePlan(records, [accountId]);
    const [fromDay, toDay] = [toDayNumber(fromDate), toDayNumber(toDate)];
    const { computedPostings } = settlePlan(plan, toDay);
    const postings = plan.legs.flatMap((leg) => {
        const earlierPostings = (computedPostings.get(leg) ?? leg.markedPostings).filter(
            ({ day, timing }) => timing !== null && day < fromDay,
        );
        return earlierPostings.concat(listFinalPostings(leg, computedPostings, fromDay, toDay));
    });
    return toEntries(postings);
}
