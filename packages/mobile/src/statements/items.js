import { DEFAULT_SCHEDULE_FIELDS } from '../constants/scheduleFields';
import { getDayOfMonth, LAST_DAY_OF_MONTH } from '../utils/calendar';

/**
 * A proposed series.
 *
 * @typedef {object} Item
 * @property {string} id Unique within one result.
 * @property {string} name
 * @property {number} amount Negative for money out.
 * @property {object} schedule The schedule fields of a series, anchored at the next date.
 * @property {{date: string, description: string, amount: number}[]} transactions Oldest first.
 * @property {boolean} isVariable
 * @property {number|null} previousAmount The amount before the latest change of price.
 * @property {boolean} needsDate True until `setScheduleDate` completes `schedule`.
 */

const HALF_MONTH_DAY_COUNT = 15;

/** Returns every schedule field, with defaults for those that `fields` lacks. */
export function createSchedule(fields) {
    return {
        frequency: 'monthly',
        anchorDate: null,
        ...DEFAULT_SCHEDULE_FIELDS,
        endDate: null,
        ...fields,
    };
}

/** Returns the two days of a semi-monthly schedule that includes `dayOfMonth`. */
function getSemimonthlyDays(dayOfMonth) {
    if (dayOfMonth === HALF_MONTH_DAY_COUNT || dayOfMonth === LAST_DAY_OF_MONTH) {
        return { dayA: HALF_MONTH_DAY_COUNT, dayB: LAST_DAY_OF_MONTH };
    }
    const dayA = dayOfMonth > HALF_MONTH_DAY_COUNT ? dayOfMonth - HALF_MONTH_DAY_COUNT : dayOfMonth;
    return { dayA, dayB: dayA + HALF_MONTH_DAY_COUNT };
}

/** Anchors `schedule` at `date`, and takes its days of the month from that date. */
export function setScheduleDate(schedule, date) {
    const dayOfMonth = getDayOfMonth(date);
    const daysByFrequency = {
        monthly: { dayA: dayOfMonth },
        semimonthly: getSemimonthlyDays(dayOfMonth),
    };
    return { ...schedule, ...daysByFrequency[schedule.frequency], anchorDate: date };
}
