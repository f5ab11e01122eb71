import { compareStrings, mergeLists } from '../utils/collections';
import { getOccurrenceKey } from './occurrenceKeys';
import { placeOccurrence } from './postingRule';
import { collectOccurrences, listOccurrencesByKey, visitOccurrences } from './traversal';

/**
 * An occurrence in one account.
 *
 * @typedef {import('./postingRule').Placement & {
 *     leg: import('./plan').Leg, occurrence: import('./traversal').Occurrence,
 *     amount: number, paidFromGoal: number, statementDay: number|null,
 * }} Posting `amount` is what it moves in the account. It is never negative.
 */

export function getPostingKey({ leg, occurrence }) {
    return getOccurrenceKey(leg.series, occurrence);
}

function createPosting(leg, occurrence, key) {
    const { account } = leg;
    const placement = placeOccurrence(account, key, occurrence.day, leg.type === 'income');
    const { day, timing, isIncluded, isInStartingBalance } = placement;
    const amount = timing === 'awaited' ? 0 : occurrence.amount;
    return {
        leg,
        occurrence,
        day,
        timing,
        isIncluded,
        isInStartingBalance,
        amount,
        paidFromGoal: 0,
        statementDay: null,
    };
}

/** Lists the early and late postings of `leg`, which compilePlan stores as `markedPostings`. */
export function listMarkedPostings(leg) {
    const marks = leg.account.marksBySeriesId.get(leg.series.id) ?? [];
    return marks
        .flatMap(({ key }) => listOccurrencesByKey(leg.series, key))
        .filter(({ day }) => day >= leg.firstDay && day <= leg.lastDay)
        .map((occurrence) =>
            createPosting(leg, occurrence, getOccurrenceKey(leg.series, occurrence)),
        )
        .filter(({ timing }) => timing !== null);
}

/** Calls an OccurrenceVisitor for those in the range that count and are neither early nor late. */
function visitUnmarkedOccurrences(leg, fromDay, toDay, visit) {
    const { series, markedPostings } = leg;
    const firstDay = Math.max(fromDay, leg.firstDay, leg.account.start.day);
    const lastDay = Math.min(toDay, leg.lastDay);
    const markedOccurrences = markedPostings
        .map(({ occurrence }) => occurrence)
        .filter(({ day }) => day >= firstDay && day <= lastDay);
    if (markedOccurrences.length === 0) {
        visitOccurrences(series, firstDay, lastDay, visit);
        return;
    }
    const markedDays = new Set(markedOccurrences.map(({ day }) => day));
    visitOccurrences(
        series,
        firstDay,
        lastDay,
        (day, amount, scheduledDay, payId, baseDay, base) => {
            const isMarked =
                markedDays.has(day) &&
                markedOccurrences.some(
                    (marked) =>
                        marked.day === day &&
                        marked.scheduledDay === scheduledDay &&
                        marked.irregularPayId === payId,
                );
            if (!isMarked) {
                visit(day, amount, scheduledDay, payId, baseDay, base);
            }
        },
    );
}

function selectMarkedPostings(leg, fromDay, toDay) {
    return leg.markedPostings.filter(({ day }) => day >= fromDay && day <= toDay);
}

/** @returns {Posting[]} New objects for those of `leg` from `fromDay` to `toDay`, in no particular order. */
export function listPostings(leg, fromDay, toDay) {
    const occurrences = [];
    visitUnmarkedOccurrences(leg, fromDay, toDay, collectOccurrences(occurrences));
    // `leg` can be a scenario's copy of the leg for which these were compiled.
    const markedPostings = selectMarkedPostings(leg, fromDay, toDay).map((posting) => ({
        ...posting,
        leg,
    }));
    // Building a key is slow, and it matters only while a stated balance lists the series.
    const lastListedDay = leg.account.lastListedDays.get(leg.series.id) ?? -Infinity;
    const postings = occurrences.map((occurrence) => {
        const key =
            occurrence.day <= lastListedDay ? getOccurrenceKey(leg.series, occurrence) : null;
        return createPosting(leg, occurrence, key);
    });
    return markedPostings.concat(postings);
}

/** Calls `visit(day, amount)` for each result of listPostings, without creating the objects. */
export function visitPostings(leg, fromDay, toDay, visit) {
    visitUnmarkedOccurrences(leg, fromDay, toDay, visit);
    selectMarkedPostings(leg, fromDay, toDay).forEach(({ day, amount }) => visit(day, amount));
}

export function comparePostings(left, right) {
    return (
        left.day - right.day ||
        compareStrings(left.leg.series.id, right.leg.series.id) ||
        left.occurrence.scheduledDay - right.occurrence.scheduledDay
    );
}

/** Lists the postings of `legs` by day, and within a day by series id. */
export function listSortedPostings(legs, fromDay, toDay) {
    return mergeLists(
        legs.map((leg) => listPostings(leg, fromDay, toDay)),
        comparePostings,
    );
}

/** Lists the day of each posting of `legs`, ascending and with repetitions. */
export function listPostingDays(legs, fromDay, toDay) {
    const days = [];
    legs.forEach((leg) => visitPostings(leg, fromDay, toDay, (day) => days.push(day)));
    return days.sort((left, right) => left - right);
}

/** Sums `legs` per day from `fromDay` to `toDay`. Index 0 is `fromDay`. */
export function sumDailyAmounts(legs, fromDay, toDay) {
    const amounts = new Float64Array(toDay - fromDay + 1);
    const addPosting = (day, amount) => {
        amounts[day - fromDay] += amount;
    };
    legs.forEach((leg) => visitPostings(leg, fromDay, toDay, addPosting));
    return amounts;
}
