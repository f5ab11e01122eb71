import fc from 'fast-check';

import { addDays } from '../src/utils/calendar';
import { buildSchedule } from './recordFactories';

/** fast-check generators of schedules. Dates span Christmas, a leap February and Easter. */

export const FIRST_DATE = '2027-12-01';

export const date = fc.noBias(fc.nat(150)).map((dayCount) => addDays(FIRST_DATE, dayCount));

export const createOption = (arbitrary) => fc.option(arbitrary, { freq: 2 });

const createFrequency = (frequency, fields) =>
    fc.record({ frequency: fc.constant(frequency), ...fields });
const intervalCount = fc.integer({ min: 1, max: 3 });

const recurrence = fc.oneof(
    createFrequency('daily', { intervalCount: fc.constantFrom(1, 3, 10, 30) }),
    createFrequency('weekly', { intervalCount }),
    createFrequency('biweekly'),
    createFrequency('semimonthly', {
        dayA: fc.constantFrom(1, 15, 29, 30),
        dayB: fc.constant(31),
    }),
    createFrequency('monthly', { intervalCount }),
    createFrequency('monthly', { intervalCount, dayA: fc.constantFrom(15, 30, 31) }),
    createFrequency('monthly', {
        intervalCount,
        weekdayOrdinal: fc.constantFrom(1, 2, 3, 4, -1),
        weekday: fc.nat(6),
    }),
    createFrequency('yearly'),
    createFrequency('once'),
    createFrequency('irregular'),
);

const commonFields = fc.record({
    anchorDate: date,
    endDate: createOption(date.map((value) => addDays(value, 60))),
    months: createOption(fc.subarray([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], { minLength: 1 })),
    weekendShift: fc.constantFrom('none', 'before', 'after'),
    holidayCalendar: fc.constantFrom(null, 'US', 'GB-ENG', 'NZ'),
});

export const schedule = fc
    .tuple(recurrence, commonFields)
    .map(([recurrenceFields, fields]) => buildSchedule({ ...recurrenceFields, ...fields }));
