/** Which payments a scenario change affects, and why it affects none. */
import { toDateString, toDayNumber } from '../utils/calendar';
import { groupByField } from '../utils/collections';
import { applyYearlyIncrease, findAmountStep } from './amountSteps';
import { searchForward } from './horizon';
import { listSeriesAccountIds } from './links';
import { compilePlan } from './plan';
import { comparePostings, listPostings } from './postings';
import { compileAddedLegs, getEffectiveDay, toSegmentDay } from './scenarioLegs';
import { listSeries } from './series';

/**
 * @typedef {object} StaleChange
 * @property {object} change
 * @property {string|null} name Null for a deleted series whose change has no `name`.
 * @property {'deleted'|'moved'|'ended'|'passed'} reason 'passed' is that of an added item.
 */

/** An early posting is on the day of the balance that holds it, so it is never after today. */
function findFirstOccurrence(legs, fromDay) {
    const [posting] = searchForward(fromDay, 1, (rangeFromDay, toDay) =>
        legs.flatMap((leg) => listPostings(leg, rangeFromDay, toDay)).sort(comparePostings),
    );
    return posting?.occurrence;
}

/** Compiles the plan of `accountId` for repeated queries about its scenarios' changes. */
export function createChangeReader(records, { accountId, today }) {
    const plan = compilePlan(records, [accountId]);
    const recordsById = new Map(listSeries(records).map((record) => [record.id, record]));
    const legsById = new Map(
        Array.from(groupByField(plan.legs, 'series'), ([series, legs]) => [series.id, legs]),
    );

    /**
     * Finds the first payment that `change` affects. Without `effectiveFrom` that is the next one.
     *
     * @returns {{date: string, scheduledDate: string, baseAmount: number}|null}
     */
    function findFirstPayment(change) {
        const occurrence =
            change.action === 'add'
                ? findFirstOccurrence(compileAddedLegs(change, plan, today), toDayNumber(today))
                : findFirstOccurrence(
                      legsById.get(change.seriesId) ?? [],
                      getEffectiveDay(change, today),
                  );
        return occurrence
            ? {
                  date: toDateString(occurrence.day),
                  scheduledDate: toDateString(occurrence.scheduledDay),
                  baseAmount: occurrence.baseAmount,
              }
            : null;
    }

    function getStaleReason(change, record) {
        if (change.action === 'add') {
            return 'passed';
        }
        if (!record) {
            return 'deleted';
        }
        return listSeriesAccountIds(record).includes(accountId) ? 'ended' : 'moved';
    }

    return {
        findFirstPayment,

        /** Returns the amount of a scheduled series after a first yearly rise on `effectiveFrom`. */
        getRaisedAmount({ seriesId, effectiveFrom, yearlyIncreasePct }) {
            const [{ series }] = legsById.get(seriesId);
            const previousDay = toSegmentDay(series, effectiveFrom) - 1;
            const { amount } = findAmountStep(series.segments, previousDay);
            return applyYearlyIncrease(amount, yearlyIncreasePct);
        },

        /** @returns {StaleChange[]} Those of `changes` that affect no payment after today. */
        listStaleChanges: (changes) =>
            changes
                .filter((change) => findFirstPayment(change) === null)
                .map((change) => {
                    const record = recordsById.get(change.seriesId);
                    const name = record?.name ?? change.name;
                    return { change, name, reason: getStaleReason(change, record) };
                }),
    };
}
