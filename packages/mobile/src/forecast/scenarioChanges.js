/** Which payments a scenario change affects, and why it affects none. */
import { toDateString, toDayNumber } from '../utils/calendar';
import { groupByField } from '../utils/collections';
import { applyYearlyIncrease, findAmountStep } from './amountSteps';
import { listFinalPostings } from './computedPostings';
import { searchForward } from './horizon';
import { listSeriesAccountIds } from './links';
import { compilePlan } from './plan';
import { comparePostings } from './postings';
import { compileAddedLegs, getEffectiveDay, toSegmentDay } from './scenarioLegs';
import { listSeries } from './series';
import { settlePlan } from './settlement';

/**
 * @typedef {object} StaleChange
 * @property {object} change
 * @property {string|null} name Null for a deleted series whose change has no `name`.
 * @property {'deleted'|'moved'|'ended'|'passed'} reason 'passed' is that of an added item.
 */

/** An early posting is on the day of the balance that holds it, so it is never after today. */
function findFirstPosting(plan, legs, fromDay) {
    const hasPayments = legs.some(({ debt }) => debt);
    return searchForward(fromDay, 1, (rangeFromDay, toDay) => {
        const computedPostings = hasPayments ? settlePlan(plan, toDay).computedPostings : new Map();
        return legs
            .flatMap((leg) => listFinalPostings(leg, computedPostings, rangeFromDay, toDay))
            .sort(comparePostings);
    })[0];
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
     * For a card or loan payment, `baseAmount` is the computed amount.
     *
     * @returns {{date: string, scheduledDate: string, baseAmount: number}|null}
     */
    function findFirstPayment(change) {
        const posting =
            change.action === 'add'
                ? findFirstPosting(plan, compileAddedLegs(change, plan, today), toDayNumber(today))
                : findFirstPosting(
                      plan,
                      legsById.get(change.seriesId) ?? [],
                      getEffectiveDay(change, today),
                  );
        if (!posting) {
            return null;
        }
        const { leg, occurrence } = posting;
        return {
            date: toDateString(occurrence.day),
            scheduledDate: toDateString(occurrence.scheduledDay),
            baseAmount: leg.debt ? occurrence.amount : occurrence.baseAmount,
        };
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
