import {
    keepLastPayment,
    listMonthlyRules,
    setNextDate,
    setRepeatInterval,
    setShift,
    toggleMonth,
} from './scheduleEdits';
import { toScheduleFormValue } from './scheduleForm';

const buildValue = (schedule) => toScheduleFormValue({ schedule });
const UK_BEFORE = { weekendShift: 'before', holidayCalendar: 'GB-ENG' };

describe('setNextDate', () => {
    test.each([
        [
            'a monthly schedule takes the new day',
            { anchorDate: '2027-02-01' },
            '2027-03-05',
            { anchorDate: '2027-03-05', dayA: 5 },
        ],
        [
            'a day that February clamps stays the 30th',
            { anchorDate: '2027-01-30' },
            '2027-02-28',
            { anchorDate: '2027-02-28', dayA: 30 },
        ],
        [
            'a last working day stays the last day',
            { anchorDate: '2027-06-30', dayA: 31, ...UK_BEFORE },
            '2027-05-28',
            { anchorDate: '2027-05-31', dayA: 31 },
        ],
        [
            'a shifted Good Friday stays a Friday',
            { frequency: 'weekly', anchorDate: '2027-03-19', ...UK_BEFORE },
            '2027-03-25',
            { anchorDate: '2027-03-26' },
        ],
        [
            'a weekend date is scheduled as picked',
            { anchorDate: '2027-04-12', ...UK_BEFORE },
            '2027-05-01',
            { anchorDate: '2027-05-01', dayA: 1 },
        ],
        [
            'an ordinal weekday follows the new date',
            { anchorDate: '2027-01-13', weekdayOrdinal: 2, weekday: 3 },
            '2027-01-21',
            { dayA: null, weekdayOrdinal: 3, weekday: 4 },
        ],
        [
            'a fifth weekday becomes the last',
            { anchorDate: '2027-01-13', weekdayOrdinal: 2, weekday: 3 },
            '2027-01-29',
            { weekdayOrdinal: -1, weekday: 5 },
        ],
        [
            'a last weekday that is also the fourth stays the last',
            { anchorDate: '2027-01-29', weekdayOrdinal: -1, weekday: 5 },
            '2027-02-25',
            { weekdayOrdinal: -1, weekday: 4 },
        ],
        [
            'twice a month starts on the next of its days',
            { frequency: 'semimonthly', anchorDate: '2027-02-01', dayA: 1, dayB: 15 },
            '2027-02-10',
            { anchorDate: '2027-02-15', dayA: 1, dayB: 15 },
        ],
        [
            'a date in an excluded month moves to the next month that runs',
            { anchorDate: '2027-01-01', months: [1, 4] },
            '2027-02-05',
            { anchorDate: '2027-04-05', dayA: 5 },
        ],
        [
            'a one-time item falls on the picked date',
            { frequency: 'once', anchorDate: '2027-02-01', ...UK_BEFORE },
            '2027-05-01',
            { anchorDate: '2027-05-01', weekendShift: 'none' },
        ],
    ])('%s', (_title, schedule, date, expectedFields) => {
        expect(setNextDate(buildValue(schedule), date)).toMatchObject(expectedFields);
    });
});

test.each([
    [
        '2027-04-01',
        [
            [1, null],
            [null, 1],
            [31, null],
        ],
    ],
    [
        '2027-02-26',
        [
            [26, null],
            [null, 4],
            [null, -1],
            [31, null],
        ],
    ],
    [
        '2027-03-31',
        [
            [null, -1],
            [31, null],
        ],
    ],
])('the monthly rules of %s are %j', (anchorDate, expectedRules) => {
    const rules = listMonthlyRules(buildValue({ anchorDate }));

    expect(rules.map(({ dayA, weekdayOrdinal }) => [dayA, weekdayOrdinal])).toEqual(expectedRules);
});

test.each([
    [30, 'day', { frequency: 'daily', intervalCount: 30, dayA: null }],
    [2, 'week', { frequency: 'biweekly', intervalCount: 1, dayA: null }],
    [4, 'week', { frequency: 'weekly', intervalCount: 4, dayA: null }],
    [6, 'month', { frequency: 'monthly', intervalCount: 6, dayA: 9 }],
    [1, 'year', { frequency: 'yearly', intervalCount: 1, dayA: null }],
    [2, 'year', { frequency: 'monthly', intervalCount: 24, dayA: 9 }],
])('an interval of %i in the unit %s is stored as %j', (count, unit, expectedFields) => {
    const value = buildValue({ anchorDate: '2027-02-09' });

    expect(setRepeatInterval(value, unit, count)).toMatchObject(expectedFields);
});

test('all twelve months are stored as null', () => {
    expect(toggleMonth(toggleMonth(buildValue(), 2), 2).months).toBeNull();
});

test('a new shift takes the default calendar', () => {
    expect(setShift(buildValue(), 'after', 'DE').holidayCalendar).toBe('DE');
});

test('a shift for weekends only stays so in the other direction', () => {
    const value = buildValue({ weekendShift: 'before' });

    expect(setShift(value, 'after', 'DE').holidayCalendar).toBeNull();
});

describe('keepLastPayment, for three payments on the 10th through Saturday, April 10', () => {
    const end = { date: '2027-04-10' };
    const value = toScheduleFormValue({ schedule: { anchorDate: '2027-02-10' }, end });

    test.each([
        ['a later day', setNextDate(value, '2027-02-15')],
        ['a shift to Monday', setShift(value, 'after', null)],
    ])('keeps three after %s', (_, nextValue) => {
        expect(keepLastPayment(value, nextValue).end).toEqual({ paymentCount: 3 });
    });

    test.each([
        ['an earlier day', setNextDate(value, '2027-02-05')],
        ['a later start on the same day', setNextDate(value, '2027-03-10')],
        ['another interval', { ...value, intervalCount: 3 }],
    ])('keeps the date after %s', (_, nextValue) => {
        expect(keepLastPayment(value, nextValue).end).toEqual({ date: '2027-04-10' });
    });

    test('keeps an end date that is not the date of a payment', () => {
        const dated = { ...value, end: { date: '2027-04-12' } };
        expect(keepLastPayment(dated, setNextDate(dated, '2027-02-15')).end).toEqual({
            date: '2027-04-12',
        });
    });
});
