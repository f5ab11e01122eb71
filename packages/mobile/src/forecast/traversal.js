import { toDateString } from '../utils/calendar';
import { MAX_SHIFT_DAY_COUNT, listScheduledDays } from './schedules';

/**
 * Receives one occurrence. `day` and `amount` are final; `usualDay` and `usualAmount` are the
 * values without the override. The arguments are positional so that summing allocates no objects.
 *
 * @callback OccurrenceVisitor
 * @param {number} day
 * @param {number} amount
 * @param {number} scheduledDay
 * @param {string|null} irregularPayId
 * @param {number} usualDay
 * @param {number} usualAmount
 */

/** Returns a range that holds every scheduled day whose final day is in `fromDay` to `toDay`. */
function getScheduledRange(series, fromDay, toDay) {
    const range = { fromDay: fromDay - MAX_SHIFT_DAY_COUNT, toDay: toDay + MAX_SHIFT_DAY_COUNT };
    series.overrides?.forEach(({ newDay }, scheduledDay) => {
        if (newDay !== null && newDay >= fromDay && newDay <= toDay) {
            range.fromDay = Math.min(range.fromDay, scheduledDay);
            range.toDay = Math.max(range.toDay, scheduledDay);
        }
    });
    return range;
}

function visitSchedule(series, schedule, fromDay, toDay, visit, includeSkipped) {
    const { segments, overrides, replacementDay, replacementAmount } = series;
    const { shiftDay } = schedule;
    const scheduledRange = getScheduledRange(series, fromDay, toDay);
    const scheduledDays = listScheduledDays(schedule, scheduledRange.fromDay, scheduledRange.toDay);
    const dayCount = scheduledDays.length;
    let segmentIndex = -1;
    let segmentAmount = 0;
    let nextSegmentDay = -Infinity;
    let paymentCount;

    for (let index = 0; index < dayCount; index += paymentCount) {
        const scheduledDay = scheduledDays[index];
        paymentCount = scheduledDays[index + 1] === scheduledDay ? 2 : 1;
        while (nextSegmentDay <= scheduledDay) {
            segmentIndex += 1;
            segmentAmount = segments[segmentIndex].amount;
            nextSegmentDay = segments[segmentIndex + 1]?.day ?? Infinity;
        }
        const usualAmount = segmentAmount * paymentCount;
        const usualDay = shiftDay === null ? scheduledDay : shiftDay(scheduledDay);

        let day = usualDay;
        let amount = usualAmount;
        const override = overrides?.get(scheduledDay);
        if (override) {
            if (override.skipped && !includeSkipped) {
                continue;
            }
            day = override.newDay ?? usualDay;
            amount = override.newAmount ?? usualAmount;
        }
        if (day >= replacementDay) {
            amount = replacementAmount * paymentCount;
        }
        if (day >= fromDay && day <= toDay) {
            visit(day, amount, scheduledDay, null, usualDay, usualAmount);
        }
    }
}

/**
 * The traversal behind every forecast: calls `visit` for each occurrence of `series` whose final
 * day is in `fromDay` to `toDay`, in no particular order.
 *
 * @param {import('./series').Series} series
 * @param {number} fromDay
 * @param {number} toDay
 * @param {OccurrenceVisitor} visit
 * @param {boolean} [includeSkipped]
 */
export function visitOccurrences(series, fromDay, toDay, visit, includeSkipped = false) {
    const firstDay = Math.max(fromDay, series.firstDay);
    const lastDay = Math.min(toDay, series.lastDay);
    if (series.segments.length > 0) {
        series.schedules.forEach((schedule) => {
            visitSchedule(series, schedule, firstDay, lastDay, visit, includeSkipped);
        });
    }
    series.irregularPays.forEach(({ id, day, amount }) => {
        if (day >= firstDay && day <= lastDay) {
            const finalAmount = day >= series.replacementDay ? series.replacementAmount : amount;
            visit(day, finalAmount, day, id, day, amount);
        }
    });
}

/** Lists the occurrences of `series` as objects, ascending by final day and then scheduled day. */
export function listOccurrences(series, fromDay, toDay, includeSkipped = false) {
    const occurrences = [];
    const addOccurrence = (day, amount, scheduledDay, irregularPayId, usualDay, usualAmount) => {
        occurrences.push({
            series,
            day,
            amount,
            scheduledDay,
            irregularPayId,
            usualDay,
            usualAmount,
            paidFromGoal: 0,
        });
    };
    visitOccurrences(series, fromDay, toDay, addOccurrence, includeSkipped);
    return occurrences.sort(
        (left, right) => left.day - right.day || left.scheduledDay - right.scheduledDay,
    );
}

/** Lists the final day of each occurrence of `seriesList`, ascending and with repetitions. */
export function listOccurrenceDays(seriesList, fromDay, toDay) {
    const days = [];
    seriesList.forEach((series) => {
        visitOccurrences(series, fromDay, toDay, (day) => days.push(day));
    });
    return days.sort((left, right) => left - right);
}

export function getOccurrenceKey(series, scheduledDay, irregularPayId) {
    return irregularPayId ?? `${series.id}:${toDateString(scheduledDay)}`;
}

/** Returns the override that applies to a result of listOccurrences, if there is one. */
export function findOverride({ series, scheduledDay, irregularPayId }) {
    return irregularPayId === null ? series.overrides?.get(scheduledDay) : undefined;
}
