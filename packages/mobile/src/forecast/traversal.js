import { toDayNumber } from '../utils/calendar';
import { findAmountStep } from './amountSteps';
import { getOccurrenceKey, parseOccurrenceKey } from './occurrenceKeys';
import { MAX_SHIFT_DAY_COUNT, listScheduledDays } from './schedules';

/**
 * @typedef {object} Occurrence
 * @property {number} day The final day.
 * @property {number} amount The final amount.
 * @property {number} scheduledDay
 * @property {string|null} irregularPayId
 * @property {number} baseDay After the shift, without the override.
 * @property {number} baseAmount Without the override.
 */

/**
 * Receives the fields of an Occurrence as arguments, so that summing allocates no objects.
 *
 * @callback OccurrenceVisitor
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
    const { segments, overrides } = series;
    const { shiftDay } = schedule;
    const scheduledRange = getScheduledRange(series, fromDay, toDay);
    const scheduledDays = listScheduledDays(schedule, scheduledRange.fromDay, scheduledRange.toDay);
    const dayCount = scheduledDays.length;
    let stepAmount = 0;
    let nextStepDay = -Infinity;
    let paymentCount;

    for (let index = 0; index < dayCount; index += paymentCount) {
        const scheduledDay = scheduledDays[index];
        paymentCount = scheduledDays[index + 1] === scheduledDay ? 2 : 1;
        if (scheduledDay >= nextStepDay) {
            ({ amount: stepAmount, nextDay: nextStepDay } = findAmountStep(segments, scheduledDay));
        }
        const baseAmount = stepAmount * paymentCount;
        const baseDay = shiftDay === null ? scheduledDay : shiftDay(scheduledDay);

        let day = baseDay;
        let amount = baseAmount;
        const override = overrides?.get(scheduledDay);
        if (override) {
            if (override.skipped && !includeSkipped) {
                continue;
            }
            day = override.newDay ?? baseDay;
            amount = override.newAmount ?? baseAmount;
        }
        if (day >= fromDay && day <= toDay) {
            visit(day, amount, scheduledDay, null, baseDay, baseAmount);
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
    if (fromDay > toDay) {
        return;
    }
    if (series.segments.length > 0) {
        series.schedules.forEach((schedule) => {
            visitSchedule(series, schedule, fromDay, toDay, visit, includeSkipped);
        });
    }
    series.irregularPays.forEach(({ id, day, amount }) => {
        if (day >= fromDay && day <= toDay) {
            visit(day, amount, day, id, day, amount);
        }
    });
}

/** Returns an OccurrenceVisitor that appends each Occurrence to `occurrences`. */
export function collectOccurrences(occurrences) {
    return (day, amount, scheduledDay, irregularPayId, baseDay, baseAmount) => {
        occurrences.push({ day, amount, scheduledDay, irregularPayId, baseDay, baseAmount });
    };
}

/** @returns {Occurrence[]} Ascending by final day and then by scheduled day. */
export function listOccurrences(series, fromDay, toDay, includeSkipped = false) {
    const occurrences = [];
    visitOccurrences(series, fromDay, toDay, collectOccurrences(occurrences), includeSkipped);
    return occurrences.sort(
        (left, right) => left.day - right.day || left.scheduledDay - right.scheduledDay,
    );
}

/** Returns a day that the final day of the occurrence with `key` is at most a shift away from. */
function estimateFinalDay(series, key) {
    const scheduledDate = parseOccurrenceKey(key)?.scheduledDate;
    if (!scheduledDate) {
        return series.irregularPays.find(({ id }) => id === key)?.day;
    }
    const scheduledDay = toDayNumber(scheduledDate);
    return series.overrides?.get(scheduledDay)?.newDay ?? scheduledDay;
}

/** Lists the occurrences with `key`. Only schedules that overlap give more than one. */
export function listOccurrencesByKey(series, key, includeSkipped = false) {
    const day = estimateFinalDay(series, key);
    if (!Number.isInteger(day)) {
        return [];
    }
    const [fromDay, toDay] = [day - MAX_SHIFT_DAY_COUNT, day + MAX_SHIFT_DAY_COUNT];
    return listOccurrences(series, fromDay, toDay, includeSkipped).filter(
        (occurrence) => getOccurrenceKey(series, occurrence) === key,
    );
}

/** Returns the override that applies to an Occurrence of `series`, if there is one. */
export function findOverride(series, { scheduledDay, irregularPayId }) {
    return irregularPayId === null ? series.overrides?.get(scheduledDay) : undefined;
}
