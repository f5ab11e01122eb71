/** The amount of a series on a scheduled date: its segments, and their yearly increases. */
import { addMonthsToDay, MONTHS_PER_YEAR, toDateString, toDayNumber } from '../utils/calendar';

const DAYS_PER_COMMON_YEAR = 365;

/** Converts amount segment records to day numbers, in ascending order. */
export function compileSegments(segments = []) {
    return segments
        .map(({ effectiveFrom, amount, yearlyIncreasePct }) => ({
            day: toDayNumber(effectiveFrom),
            amount,
            yearlyIncreasePct,
        }))
        .sort((left, right) => left.day - right.day);
}

export function applyYearlyIncrease(amount, yearlyIncreasePct) {
    return Math.round((amount * (100 + yearlyIncreasePct)) / 100);
}

function findIncreasedStep({ day, amount, yearlyIncreasePct }, scheduledDay, nextSegmentDay) {
    const getAnniversary = (yearCount) => addMonthsToDay(day, yearCount * MONTHS_PER_YEAR);
    // Leap days can make this estimate one too high.
    const estimate = Math.floor((scheduledDay - day) / DAYS_PER_COMMON_YEAR);
    const yearCount = Math.max(
        getAnniversary(estimate) > scheduledDay ? estimate - 1 : estimate,
        0,
    );
    let increasedAmount = amount;
    for (let year = 0; year < yearCount; year += 1) {
        increasedAmount = applyYearlyIncrease(increasedAmount, yearlyIncreasePct);
    }
    return {
        amount: increasedAmount,
        yearlyIncreasePct,
        fromDay: getAnniversary(yearCount),
        nextDay: Math.min(getAnniversary(yearCount + 1), nextSegmentDay),
    };
}

/**
 * Finds the step, a range of scheduled days with one amount, that holds `scheduledDay`. The first
 * step also holds every day before it.
 *
 * @param {object[]} segments A result of compileSegments that is not empty.
 * @returns {{amount: number, yearlyIncreasePct: number, fromDay: number, nextDay: number}}
 *     `nextDay` is the first day of the next step, or Infinity.
 */
export function findAmountStep(segments, scheduledDay) {
    let index = 0;
    while (index + 1 < segments.length && segments[index + 1].day <= scheduledDay) {
        index += 1;
    }
    const { day, amount, yearlyIncreasePct } = segments[index];
    const nextDay = segments[index + 1]?.day ?? Infinity;
    return yearlyIncreasePct > 0
        ? findIncreasedStep(segments[index], scheduledDay, nextDay)
        : { amount, yearlyIncreasePct, fromDay: day, nextDay };
}

/** findAmountStep for segment records and dates. `nextDate` is null for the last step. */
export function getAmountStep(segments, scheduledDate) {
    const { fromDay, nextDay, ...step } = findAmountStep(
        compileSegments(segments),
        toDayNumber(scheduledDate),
    );
    const nextDate = nextDay === Infinity ? null : toDateString(nextDay);
    return { ...step, fromDate: toDateString(fromDay), nextDate };
}
