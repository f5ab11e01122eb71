import fc from 'fast-check';

import { schedule as scheduleArbitrary } from '../../../testing/scheduleArbitraries';
import { createScheduleSchema, getScheduleChanges, toScheduleFormValue } from './scheduleForm';

const today = '2027-01-13';

function buildValue(schedule, end) {
    return toScheduleFormValue({ schedule: { anchorDate: '2027-02-01', ...schedule }, end });
}

function listIssues(value, rules) {
    const { error } = createScheduleSchema({ today, ...rules }).safeParse(value);
    return error?.issues.map(({ path, message }) => [path[0], message]) ?? [];
}

test('any stored schedule is saved as it was read', () => {
    fc.assert(
        fc.property(scheduleArbitrary, ({ endDate, ...schedule }) => {
            const end = endDate && { date: endDate };
            const storedValue = toScheduleFormValue({ schedule, end });

            const output = createScheduleSchema({ today, storedValue }).parse({ ...storedValue });

            expect(output).toEqual({ schedule, end });
            expect(getScheduleChanges(storedValue, output)).toEqual({});
        }),
        { seed: 20270111, numRuns: 300 },
    );
});

test('a monthly schedule without a day takes that of its anchor date', () => {
    expect(buildValue({ anchorDate: '2027-02-09' }).dayA).toBe(9);
});

test('a changed end is the only change', () => {
    const output = createScheduleSchema({ today }).parse(buildValue({}, { paymentCount: 17 }));

    expect(getScheduleChanges(buildValue(), output)).toEqual({ end: { paymentCount: 17 } });
});

test('a changed shift is a change of the schedule alone', () => {
    const output = createScheduleSchema({ today }).parse(buildValue({ weekendShift: 'after' }));

    expect(Object.keys(getScheduleChanges(buildValue(), output))).toEqual(['schedule']);
});

test.each([
    ['anchorDate', 'dateRequired', buildValue({ anchorDate: null })],
    ['anchorDate', 'noDateInHorizon', buildValue({ anchorDate: '2037-01-14' })],
    ['frequency', 'monthRequired', buildValue({ months: [] })],
    ['frequency', 'noDateInHorizon', buildValue({ intervalCount: 6, months: [3] })],
    ['frequency', 'dayIntervalOutOfRange', buildValue({ frequency: 'daily', intervalCount: 366 })],
    ['end', 'endBeforeNextDate', buildValue({}, { date: '2027-01-31' })],
    ['end', 'lastPaymentOutOfRange', buildValue({ frequency: 'yearly' }, { paymentCount: 75 })],
])('the row of %s shows %s', (field, message, value) => {
    expect(listIssues(value)).toEqual([[field, message]]);
});

test('an end is compared with the shifted date', () => {
    const schedule = { anchorDate: '2027-05-01', weekendShift: 'before' };

    expect(listIssues(buildValue(schedule, { date: '2027-04-30' }))).toEqual([]);
});

test('a series with a past can end before its next date', () => {
    expect(listIssues(buildValue({}, { date: '2027-01-13' }), { hasPast: true })).toEqual([]);
});

test('a date that shifts to before minDate is refused', () => {
    const value = buildValue({ anchorDate: '2027-01-16', weekendShift: 'before' });

    expect(listIssues(value, { today: '2027-01-15', minDate: '2027-01-16' })).toEqual([
        ['anchorDate', 'dateNotAfterToday'],
    ]);
});

test('irregular income needs no date', () => {
    expect(listIssues(buildValue({ frequency: 'irregular', anchorDate: null }))).toEqual([]);
});
