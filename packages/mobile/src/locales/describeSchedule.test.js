import { buildSchedule } from '../../testing/recordFactories';
import { describeSchedule } from './describeSchedule';

test.each([
    ['Weekly on Friday', { frequency: 'weekly', anchorDate: '2027-01-15' }],
    ['Every 2 weeks', { frequency: 'biweekly' }],
    ['Every 4 weeks', { frequency: 'weekly', intervalCount: 4 }],
    ['Twice a month on the 15th and last day', { frequency: 'semimonthly', dayA: 15, dayB: 31 }],
    ['Monthly on the 1st', { dayA: 1 }],
    ['Monthly on the 12th', { dayA: 12 }],
    ['Monthly on the 22nd', { dayA: 22 }],
    ['Last day of every month', { dayA: 31 }],
    ['Last weekday of every month', { dayA: 31, weekendShift: 'before' }],
    ['First weekday of every month', { dayA: 1, weekendShift: 'after' }],
    ['Monthly on the 3rd, or the Friday before a weekend', { dayA: 3, weekendShift: 'before' }],
    ['Every 2 months on the 14th', { dayA: 14, intervalCount: 2 }],
    ['Quarterly on the last day', { dayA: 31, intervalCount: 3 }],
    ['Twice a year on the 14th', { dayA: 14, intervalCount: 6 }],
    ['Yearly on Mar 29', { frequency: 'yearly', anchorDate: '2027-03-29' }],
    ['Once', { frequency: 'once' }],
    ['Irregular', { frequency: 'irregular' }],
])('describes a schedule as "%s"', (expectedText, fields) => {
    expect(describeSchedule(buildSchedule(fields))).toBe(expectedText);
});
