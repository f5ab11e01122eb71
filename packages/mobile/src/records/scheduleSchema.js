/** The fields of a schedule, and the rules between them. Each message is a translation code. */
import { z } from 'zod';

import { HOLIDAY_CALENDAR_CODES } from '../constants/holidayCalendars';
import { MAX_DAY_INTERVAL_COUNT, MAX_INTERVAL_COUNT } from '../constants/limits';
import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from '../utils/calendar';
import { addFieldIssue, dateSchema, dayOfMonthSchema, intervalCountSchema } from './fieldSchemas';

const monthsSchema = z
    .array(z.int().min(1).max(MONTHS_PER_YEAR))
    .min(1, 'monthRequired')
    .refine((months) => new Set(months).size === months.length, 'valueInvalid');

export const scheduleShape = {
    frequency: z.enum(['daily', 'weekly', 'biweekly', 'semimonthly', 'monthly', 'yearly', 'once']),
    anchorDate: dateSchema,
    dayA: dayOfMonthSchema.nullable(),
    dayB: dayOfMonthSchema.nullable(),
    weekdayOrdinal: z.literal([1, 2, 3, 4, -1]).nullable(),
    weekday: z.int().min(0).lt(DAYS_PER_WEEK).nullable(),
    intervalCount: intervalCountSchema,
    months: monthsSchema.nullable(),
    weekendShift: z.enum(['none', 'before', 'after']),
    holidayCalendar: z.enum(HOLIDAY_CALENDAR_CODES).nullable(),
    endDate: dateSchema.nullable(),
};

function checkInterval({ frequency, intervalCount }, refinement) {
    const [maxCount, message] =
        frequency === 'daily'
            ? [MAX_DAY_INTERVAL_COUNT, 'dayIntervalOutOfRange']
            : [MAX_INTERVAL_COUNT, 'intervalOutOfRange'];
    const isInRange =
        Number.isInteger(intervalCount) && intervalCount >= 1 && intervalCount <= maxCount;
    if (intervalCount !== null && !isInRange) {
        addFieldIssue(refinement, 'intervalCount', message);
    }
}

function checkWeekday({ frequency, dayA, weekdayOrdinal, weekday }, refinement) {
    if (weekdayOrdinal === null) {
        addFieldIssue(refinement, 'weekdayOrdinal', 'fieldRequired');
    } else if (weekday === null) {
        addFieldIssue(refinement, 'weekday', 'fieldRequired');
    } else if (frequency !== 'monthly' || dayA !== null) {
        addFieldIssue(refinement, 'weekdayOrdinal', 'valueInvalid');
    }
}

function checkDaysOfMonth({ frequency, dayA, dayB }, refinement) {
    if ((frequency === 'monthly' || frequency === 'semimonthly') && dayA === null) {
        addFieldIssue(refinement, 'dayA', 'dayRequired');
    } else if (frequency === 'semimonthly' && dayB === null) {
        addFieldIssue(refinement, 'dayB', 'dayRequired');
    } else if (frequency === 'semimonthly' && dayA >= dayB) {
        addFieldIssue(refinement, 'dayB', 'daysOutOfOrder');
    }
}

/** A `superRefine` callback that checks the interval and the days against `frequency`. */
export function checkSchedule(schedule, refinement) {
    checkInterval(schedule, refinement);
    if (Number.isInteger(schedule.weekdayOrdinal) || Number.isInteger(schedule.weekday)) {
        checkWeekday(schedule, refinement);
    } else {
        checkDaysOfMonth(schedule, refinement);
    }
}
