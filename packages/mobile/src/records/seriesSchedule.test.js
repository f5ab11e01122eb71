import { getSeriesValues, updateSeries } from './index';
import { createContext, listPayments } from './testing/editHelpers';
import {
    buildInputSchedule,
    buildMove,
    buildRent,
    editSeries,
    PAID_RENT,
    TODAY,
} from './testing/seriesFixtures';

const FIFTH_OF_MONTH = { schedule: buildInputSchedule('2027-04-05') };

describe('a schedule change from the next one on', () => {
    test('keeps the ended schedule in the same record', () => {
        expect(editSeries(buildRent(), FIFTH_OF_MONTH).expenses).toMatchObject([
            { anchorDate: '2027-04-05', previousSchedules: [{ dayA: 1, endDate: '2027-03-01' }] },
        ]);
    });

    describe('with one-off changes', () => {
        const pastMove = buildMove('2027-02-01', '2027-02-02');
        const records = buildRent({}, pastMove, buildMove('2027-05-01', '2027-05-03'));

        test('lists the upcoming ones that no longer match', () => {
            const input = { id: 'rent', ...FIFTH_OF_MONTH };
            const { questions } = updateSeries(records, input, createContext(TODAY));
            expect(questions.droppedOverrides).toMatchObject([{ date: '2027-05-03' }]);
        });

        test('keeps only the past ones', () => {
            expect(editSeries(records, FIFTH_OF_MONTH).overrides).toEqual(pastMove.overrides);
        });
    });

    test.each([
        ['was paid out of order', '2027-05-01', TODAY, [...PAID_RENT, '03-20 900', '04-05 900']],
        [
            'is postponed',
            '2027-03-01',
            '2027-03-25',
            ['01-01 900', '02-01 900', '03-25 900', '04-05 900'],
        ],
    ])('keeps a payment that %s', (_, originalDate, newDate, expected) => {
        const records = editSeries(buildRent({}, buildMove(originalDate, newDate)), FIFTH_OF_MONTH);
        expect(listPayments(records, 'rent', '2027-04-30')).toEqual(expected);
    });

    test('to a shift that would land on today keeps that occurrence upcoming', () => {
        const schedule = buildInputSchedule('2027-05-01', { weekendShift: 'before' });
        const rent = buildRent({ anchorDate: '2027-04-01' });
        const records = editSeries(rent, { schedule, amount: 950 }, '2027-04-30');
        expect(listPayments(records, 'rent', '2027-05-31')).toEqual(['04-01 900', '05-01 950']);
    });

    test('with a next date in the past starts after today', () => {
        const records = editSeries(buildRent(), { schedule: buildInputSchedule('2027-03-10') });
        expect(listPayments(records, 'rent', '2027-04-30')).toEqual([...PAID_RENT, '04-10 900']);
    });
});

test('a schedule that starts today adds that date and keeps the earlier ones', () => {
    const input = { schedule: buildInputSchedule(TODAY), amount: 950, applyTo: 'today' };
    expect(listPayments(editSeries(buildRent(), input), 'rent', '2027-04-30')).toEqual([
        ...PAID_RENT,
        '03-20 950',
        '04-20 950',
    ]);
});

describe('a schedule change applied to all', () => {
    test.each([
        ['the 5th', '2027-04-05', {}, ['01-05 900', '02-05 900', '03-05 900']],
        ['the 25th', '2027-04-25', {}, ['01-25 900', '02-25 900']],
        [
            'every 6 weeks',
            '2027-04-01',
            { frequency: 'weekly', intervalCount: 6 },
            ['01-07 900', '02-18 900'],
        ],
        [
            'every 30 days',
            '2027-04-01',
            { frequency: 'daily', intervalCount: 30 },
            ['01-01 900', '01-31 900', '03-02 900'],
        ],
        [
            'twice a month',
            '2027-04-01',
            { frequency: 'semimonthly', dayA: 1, dayB: 31 },
            ['01-01 900', '01-31 900', '02-01 900', '02-28 900', '03-01 900'],
        ],
    ])('to %s rewrites the past', (_, anchorDate, fields, expected) => {
        const schedule = buildInputSchedule(anchorDate, fields);
        const records = editSeries(buildRent(), { schedule, applyTo: 'all' });
        expect(listPayments(records, 'rent', TODAY)).toEqual(expected);
    });

    test('to a later date of the same schedule makes that the first date', () => {
        const input = { schedule: buildInputSchedule('2027-06-01'), applyTo: 'all' };
        expect(listPayments(editSeries(buildRent(), input), 'rent', '2027-07-31')).toEqual([
            '06-01 900',
            '07-01 900',
        ]);
    });

    test('moves a one-time bill that is past', () => {
        const bill = buildRent({ frequency: 'once', anchorDate: '2027-03-10' });
        const schedule = buildInputSchedule('2027-03-25', { frequency: 'once' });
        const records = editSeries(bill, { schedule, applyTo: 'all' });
        expect(listPayments(records, 'rent', '2027-12-31')).toEqual(['03-25 900']);
    });
});

describe('an end date means the date that the app shows', () => {
    const lastWeekday = buildRent({ anchorDate: '2027-05-31', weekendShift: 'before' });
    const mondayAfter = buildRent({ anchorDate: '2027-04-01', weekendShift: 'after' });

    test('so Friday, July 30 includes the payment scheduled for Saturday', () => {
        const records = editSeries(lastWeekday, { end: { date: '2027-07-30' } });
        expect(listPayments(records, 'rent', '2027-12-31').pop()).toBe('07-30 900');
    });

    test('so Sunday, May 2 excludes the payment shown on Monday', () => {
        const records = editSeries(mondayAfter, { end: { date: '2027-05-02' } });
        expect(listPayments(records, 'rent', '2027-12-31')).toEqual(['04-01 900']);
    });

    test.each(['2027-07-30', '2027-07-15', '2027-07-29'])('and %s reopens as typed', (date) => {
        const records = editSeries(lastWeekday, { end: { date } });
        expect(getSeriesValues(records, 'rent', { today: TODAY }).end).toEqual({ date });
    });
});

test('a number of payments counts from the next one', () => {
    const records = editSeries(buildRent(), { end: { paymentCount: 2 } });
    expect(listPayments(records, 'rent', '2027-12-31')).toEqual([
        ...PAID_RENT,
        '04-01 900',
        '05-01 900',
    ]);
});
