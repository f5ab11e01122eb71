/**
 * Maps schedule values (`frequency`, `nextDate`, `dayA`, `dayB`, `intervalCount`, `weekendShift`,
 * `endDate`) to and from the `schedule` object of a form. A pattern is one choice under "Repeats".
 */
import { z } from 'zod';

import { listScheduledDates, shiftDate } from '../../forecast';
import { LAST_DAY_OF_MONTH } from '../../locales/describeSchedule';
import { createSchedule } from '../../records';
import {
    checkSchedule,
    dateSchema,
    dayOfMonthSchema,
    intervalCountSchema,
} from '../../records/schemas';
import { getDayOfMonth, getMonthEndDate } from '../../utils/calendar';

/** The schedule values that each pattern fixes. `findPattern` takes the first one that matches. */
const PATTERNS = {
    weekly: { frequency: 'weekly', intervalCount: 1 },
    biweekly: { frequency: 'biweekly' },
    semimonthly: { frequency: 'semimonthly' },
    monthEnd: { frequency: 'monthly', intervalCount: 1, dayA: LAST_DAY_OF_MONTH },
    monthly: { frequency: 'monthly', intervalCount: 1 },
    quarterly: { frequency: 'monthly', intervalCount: 3 },
    semiannual: { frequency: 'monthly', intervalCount: 6 },
    yearly: { frequency: 'yearly' },
    once: { frequency: 'once' },
    irregular: { frequency: 'irregular' },
    weekInterval: { frequency: 'weekly' },
    monthInterval: { frequency: 'monthly' },
};

const DEFAULT_INTERVAL_COUNT = 4;

export function hasCustomInterval(pattern) {
    return pattern === 'weekInterval' || pattern === 'monthInterval';
}

function findPattern(values) {
    return Object.keys(PATTERNS).find((pattern) =>
        Object.entries(PATTERNS[pattern]).every(([field, value]) => values[field] === value),
    );
}

/** Returns the form's `schedule` object for schedule values, all of which are optional. */
export function toScheduleFormValues({
    frequency = 'monthly',
    nextDate = null,
    dayA = null,
    dayB = null,
    intervalCount = 1,
    weekendShift = 'none',
    endDate = null,
} = {}) {
    const pattern = findPattern({ frequency, intervalCount, dayA });
    const isSemimonthly = pattern === 'semimonthly';
    return {
        pattern,
        nextDate,
        endDate,
        weekendShift,
        intervalCount: String(hasCustomInterval(pattern) ? intervalCount : DEFAULT_INTERVAL_COUNT),
        dayA: String(isSemimonthly ? dayA : 1),
        dayB: String(isSemimonthly ? dayB : 15),
        storedMonthlyDay: frequency === 'monthly' && pattern !== 'monthEnd' ? dayA : null,
    };
}

/** A series due on the 30th keeps that day while its next date is clamped to February 28. */
function getMonthlyDay({ nextDate, storedMonthlyDay }) {
    const day = getDayOfMonth(nextDate);
    return nextDate === getMonthEndDate(nextDate) && storedMonthlyDay > day
        ? storedMonthlyDay
        : day;
}

/** Fields that the pattern does not show get defaults, so that their text cannot fail a save. */
function toScheduleValues(formValues) {
    const { pattern, nextDate, endDate, weekendShift } = formValues;
    const { frequency } = PATTERNS[pattern];
    return {
        nextDate: frequency === 'irregular' ? null : nextDate,
        dayA: frequency === 'monthly' ? (nextDate ? getMonthlyDay(formValues) : 1) : null,
        dayB: null,
        intervalCount: hasCustomInterval(pattern) ? Number(formValues.intervalCount) : 1,
        weekendShift,
        endDate: frequency === 'once' ? null : endDate,
        ...(frequency === 'semimonthly' && {
            dayA: Number(formValues.dayA),
            dayB: Number(formValues.dayB),
        }),
        ...PATTERNS[pattern],
    };
}

const scheduleValuesSchema = z
    .looseObject({
        nextDate: dateSchema.nullable(),
        dayA: dayOfMonthSchema.nullable(),
        dayB: dayOfMonthSchema.nullable(),
        intervalCount: intervalCountSchema,
        endDate: dateSchema.nullable(),
    })
    .superRefine(checkSchedule)
    .refine(({ frequency, nextDate }) => frequency === 'irregular' || nextDate !== null, {
        path: ['nextDate'],
        error: 'dateRequired',
    });

/** Lists the first `limit` scheduled dates of valid schedule `values`. */
function listNextDates(values, limit) {
    return values.frequency === 'irregular'
        ? []
        : listScheduledDates(createSchedule(values), { fromDate: values.nextDate, limit });
}

/** Lists the first `limit` final dates of valid schedule `values`, without the skipped ones. */
export function listPreviewDates(values, overriddenOccurrences, limit) {
    return listNextDates(values, limit + overriddenOccurrences.length)
        .flatMap((date) => {
            const occurrence = overriddenOccurrences.find(
                ({ scheduledDate }) => scheduledDate === date,
            );
            if (occurrence?.isSkipped) {
                return [];
            }
            const isMoved = occurrence && occurrence.date !== occurrence.baseDate;
            return isMoved ? occurrence.date : shiftDate(values, date);
        })
        .sort()
        .slice(0, limit);
}

/**
 * Converts the form's `schedule` object to schedule values, which `createSchedule` turns into the
 * fields of a record. It accepts an end date before the next date, which stops a stored series.
 */
export const storedScheduleSchema = z.transform(toScheduleValues).pipe(scheduleValuesSchema);

/** As `storedScheduleSchema`, for a schedule that must have at least one date. */
export const scheduleSchema = storedScheduleSchema.pipe(
    z.any().refine((values) => values.frequency === 'irregular' || listNextDates(values, 1)[0], {
        path: ['endDate'],
        error: 'endBeforeNextDate',
    }),
);
