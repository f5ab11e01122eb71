import { buildSchedule } from '../../testing/recordFactories';
import { describeRepeat, describeSchedule } from './describeSchedule';

const TEN_MONTHS = [1, 4, 5, 6, 7, 8, 9, 10, 11, 12];

test.each([
    ['Weekly on Friday', { frequency: 'weekly', anchorDate: '2027-01-15' }],
    ['Every 2 weeks on Friday', { frequency: 'biweekly' }],
    ['Every 4 weeks on Friday', { frequency: 'weekly', intervalCount: 4 }],
    ['Twice a month on the 15th and last day', { frequency: 'semimonthly', dayA: 15, dayB: 31 }],
    ['Monthly on the 1st', { dayA: 1 }],
    ['Monthly on the 12th', { dayA: 12 }],
    ['Monthly on the 22nd', { dayA: 22 }],
    ['Last day of the month', { dayA: 31 }],
    ['Last weekday of the month', { dayA: 31, weekendShift: 'before' }],
    ['First weekday of the month', { dayA: 1, weekendShift: 'after' }],
    ['Monthly on the 3rd, or the Friday before a weekend', { dayA: 3, weekendShift: 'before' }],
    ['Every 2 months on the 14th', { dayA: 14, intervalCount: 2 }],
    ['Quarterly on the last day', { dayA: 31, intervalCount: 3 }],
    ['Twice a year on the 14th', { dayA: 14, intervalCount: 6 }],
    ['Yearly on Mar 29', { frequency: 'yearly', anchorDate: '2027-03-29' }],
    ['Every 2 years on the 1st of Jan', { intervalCount: 24 }],
    ['Daily', { frequency: 'daily' }],
    ['Every 30 days', { frequency: 'daily', intervalCount: 30 }],
    ['Monthly on the 2nd Wednesday', { weekdayOrdinal: 2, weekday: 3 }],
    ['Quarterly on the last Sunday', { weekdayOrdinal: -1, weekday: 0, intervalCount: 3 }],
    ['Last working day of the month', { dayA: 31, weekendShift: 'before', holidayCalendar: 'US' }],
    [
        'Monthly on the 3rd, or the working day after',
        { dayA: 3, weekendShift: 'after', holidayCalendar: 'US' },
    ],
    ['Monthly on the 1st, except Feb and Mar', { months: TEN_MONTHS }],
    ['Monthly on the 1st, Oct to Mar', { months: [1, 2, 3, 10, 11, 12] }],
    ['Monthly on the 1st, in Jan, Apr and Sep', { months: [9, 1, 4] }],
    ['Weekly on Friday, in Dec', { frequency: 'weekly', months: [12] }],
    ['Once', { frequency: 'once' }],
    ['Irregular', { frequency: 'irregular' }],
])('describes a schedule as "%s"', (expectedText, fields) => {
    expect(describeSchedule(buildSchedule(fields))).toBe(expectedText);
});

test.each([
    ['Monthly', { dayA: 14 }],
    ['Every 2 weeks', { frequency: 'biweekly' }],
    ['Quarterly', { intervalCount: 3 }],
    ['Monthly, except Feb and Mar', { months: TEN_MONTHS, weekendShift: 'after' }],
    ['Monthly on the 2nd Wednesday', { weekdayOrdinal: 2, weekday: 3 }],
    ['Last day of the month', { dayA: 31 }],
    ['Twice a month on the 1st and 15th', { frequency: 'semimonthly', dayA: 1, dayB: 15 }],
])('the Repeats row reads "%s"', (expectedText, fields) => {
    expect(describeRepeat(buildSchedule(fields))).toBe(expectedText);
});
