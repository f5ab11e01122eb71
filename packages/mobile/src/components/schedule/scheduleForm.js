/**
 * The `schedule` value of a form: the schedule fields of a record without `endDate`, and an `end`
 * of null, `{date}` or `{paymentCount}`. Only the functions of scheduleEdits and repeatPresets
 * change it, so a schedule that the user leaves alone is saved as it was read.
 */
import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { DEFAULT_SCHEDULE_FIELDS } from '../../constants/scheduleFields';
import { shiftDate } from '../../forecast';
import { MAX_HORIZON_YEARS } from '../../forecast/horizon';
import { addFieldIssue } from '../../records/fieldSchemas';
import { checkSchedule, scheduleShape } from '../../records/scheduleSchema';
import { SCHEDULE_FIELDS } from '../../records/schemas';
import { addMonths, getDayOfMonth, MONTHS_PER_YEAR } from '../../utils/calendar';
import { pickFields } from '../../utils/collections';
import { findFirstScheduledDate, findLastPaymentDate, listShownDates } from './scheduleDates';

const FORM_FIELDS = SCHEDULE_FIELDS.filter((field) => field !== 'endDate');

const NEW_SCHEDULE = {
    ...DEFAULT_SCHEDULE_FIELDS,
    frequency: 'monthly',
    anchorDate: null,
};

const recurrenceSchema = z
    .object(pickFields(scheduleShape, FORM_FIELDS))
    .superRefine(checkSchedule);

/** Returns the form value of a `schedule`, whose omitted fields are those of a new monthly one. */
export function toScheduleFormValue({ schedule = {}, end = null } = {}) {
    const value = { ...NEW_SCHEDULE, ...pickFields(schedule, FORM_FIELDS), end };
    const { frequency, anchorDate, dayA, weekdayOrdinal } = value;
    return frequency === 'monthly' && anchorDate && dayA === null && weekdayOrdinal === null
        ? { ...value, dayA: getDayOfMonth(anchorDate) }
        : value;
}

/** Returns `{field, message}` for the first fault of `value` apart from its end, or null. */
export function findRecurrenceError(value, today) {
    const [issue] = recurrenceSchema.safeParse(value).error?.issues ?? [];
    if (issue) {
        return { field: issue.path[0], message: issue.message };
    }
    const horizonDate = addMonths(today, MAX_HORIZON_YEARS * MONTHS_PER_YEAR);
    const firstDate = findFirstScheduledDate(value);
    if (!firstDate || firstDate > horizonDate) {
        const field = value.anchorDate > horizonDate ? 'anchorDate' : 'months';
        return { field, message: 'noDateInHorizon' };
    }
    return null;
}

/** Returns the first fault of `value`, whose `field` is that of the row that shows it, or null. */
function findScheduleError(value, { today, hasPast, minDate }) {
    if (value.frequency === 'irregular') {
        return null;
    }
    const error = findRecurrenceError(value, today);
    if (error) {
        return { ...error, field: error.field === 'anchorDate' ? 'anchorDate' : 'frequency' };
    }
    if (minDate && shiftDate(value, findFirstScheduledDate(value)) < minDate) {
        return { field: 'anchorDate', message: 'dateNotAfterToday' };
    }
    if (!hasPast && listShownDates(value, [], 1).length === 0) {
        return { field: 'end', message: 'endBeforeNextDate' };
    }
    return value.end?.paymentCount && !findLastPaymentDate(value)
        ? { field: 'end', message: 'lastPaymentOutOfRange' }
        : null;
}

/**
 * Returns the schema of the form value, whose output is `{schedule, end}`.
 *
 * @param {object} rules
 * @param {string} rules.today
 * @param {object} [rules.storedValue] The form value of an existing item, which is always valid.
 * @param {boolean} [rules.hasPast] Allows an end before the next date, which stops a series.
 * @param {string} [rules.minDate] The day after today, for an item of a scenario.
 */
export function createScheduleSchema({ storedValue, ...rules }) {
    return z
        .any()
        .superRefine((value, refinement) => {
            const error = !isEqual(value, storedValue) && findScheduleError(value, rules);
            if (error) {
                addFieldIssue(refinement, error.field, error.message);
            }
        })
        .transform(({ end, ...schedule }) => ({ schedule, end }));
}

/** Returns those of the schema's `schedule` and `end` that differ from `storedValue`. */
export function getScheduleChanges({ end: storedEnd, ...storedSchedule }, { schedule, end }) {
    return {
        ...(!isEqual(schedule, storedSchedule) && { schedule }),
        ...(!isEqual(end, storedEnd) && { end }),
    };
}
