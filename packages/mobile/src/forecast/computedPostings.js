/**
 * Most postings follow from their series alone. The amount of a bill that a goal pays, and of a
 * card or loan payment, depends on what came before it, so those are computed together.
 *
 * @typedef {Map<import('./plan').Leg, import('./postings').Posting[]>} ComputedPostings Every
 *     posting of each such leg, through some last day.
 */
import { listPostings, visitPostings } from './postings';

/** listPostings, but from `computedPostings` for a leg that has them. */
export function listFinalPostings(leg, computedPostings, fromDay, toDay) {
    return (
        computedPostings.get(leg)?.filter(({ day }) => day >= fromDay && day <= toDay) ??
        listPostings(leg, fromDay, toDay)
    );
}

/**
 * Calls `visit(day, amount)` for what `leg` adds to the stated balances of its account. Postings
 * are needed as objects only when they are computed, or while a stated balance can include them.
 */
export function visitAddedAmounts(leg, computedPostings, fromDay, toDay, visit) {
    const lastListedDay = computedPostings.has(leg)
        ? toDay
        : Math.min(leg.account.lastListedDays.get(leg.series.id) ?? -Infinity, toDay);
    if (lastListedDay >= fromDay) {
        listFinalPostings(leg, computedPostings, fromDay, lastListedDay)
            .filter(({ isIncluded }) => !isIncluded)
            .forEach(({ day, amount }) => visit(day, amount));
    }
    visitPostings(leg, Math.max(fromDay, lastListedDay + 1), toDay, visit);
}
