import fc from 'fast-check';

import { date, schedule as scheduleArbitrary } from '../../../testing/scheduleArbitraries';
import { applyPreset, createDraft, findPreset, PRESETS, PRESETS_WITH_SHEET } from './repeatPresets';
import { alignAnchorDate, setNextDate } from './scheduleEdits';
import { createScheduleSchema, toScheduleFormValue } from './scheduleForm';

const today = '2027-01-13';
const buildValue = (schedule, end) => toScheduleFormValue({ schedule, end });

test.each([
    ['monthly', { dayA: 1, weekendShift: 'after' }],
    ['monthEnd', { dayA: 31 }],
    ['quarterly', { dayA: 31, intervalCount: 3 }],
    ['semimonthly', { frequency: 'semimonthly', dayA: 1, dayB: 15, months: [1] }],
    ['custom', { dayA: 1, intervalCount: 6 }],
    ['custom', { dayA: 1, months: [1] }],
    ['custom', { weekdayOrdinal: 2, weekday: 3 }],
    ['custom', { frequency: 'daily' }],
])('the preset %s is selected for %j', (expectedPreset, schedule) => {
    expect(findPreset(buildValue(schedule))).toBe(expectedPreset);
});

test('the last day of the month needs no date', () => {
    expect(applyPreset(buildValue(), 'monthEnd', today).anchorDate).toBe('2027-01-31');
});

test('changing from the last day to monthly takes the day of the next date', () => {
    const value = buildValue({ anchorDate: '2027-02-28', dayA: 31 });

    expect(applyPreset(value, 'monthly', today).dayA).toBe(28);
});

test('the selected preset changes nothing', () => {
    const value = buildValue({ anchorDate: '2027-02-28', dayA: 30 });

    expect(applyPreset(value, 'monthly', today)).toBe(value);
});

test('a preset runs in every month and keeps the shift', () => {
    const value = buildValue({ anchorDate: '2027-04-01', months: [4], weekendShift: 'after' });

    expect(applyPreset(value, 'weekly', today)).toMatchObject({
        months: null,
        weekendShift: 'after',
    });
});

test('once keeps the shown date and has no end', () => {
    const value = buildValue(
        { anchorDate: '2027-05-01', weekendShift: 'after' },
        { paymentCount: 3 },
    );

    expect(applyPreset(value, 'once', today)).toMatchObject({
        anchorDate: '2027-05-03',
        weekendShift: 'none',
        end: null,
    });
});

test('irregular has no date and no payment count', () => {
    const value = buildValue({ anchorDate: '2027-05-01' }, { paymentCount: 3 });

    expect(applyPreset(value, 'irregular', today)).toMatchObject({ anchorDate: null, end: null });
});

test.each([
    [null, 1, 15],
    ['2027-01-15', 15, 31],
    ['2027-01-20', 5, 20],
    ['2027-01-07', 7, 22],
])('twice a month from %s suggests days %i and %i', (anchorDate, dayA, dayB) => {
    expect(createDraft(buildValue({ anchorDate }), 'semimonthly', today)).toMatchObject({
        dayA,
        dayB,
    });
});

test('a custom repeat without a date starts today', () => {
    expect(createDraft(buildValue(), 'custom', today)).toMatchObject({
        anchorDate: today,
        dayA: 13,
    });
});

test('any sequence of dates and presets gives a schedule that a record can hold', () => {
    const schema = createScheduleSchema({ today: '2027-12-01' });
    const step = fc.oneof(fc.record({ date }), fc.record({ preset: fc.constantFrom(...PRESETS) }));
    function applyStep(value, { date: pickedDate, preset }) {
        if (pickedDate) {
            return value.frequency === 'irregular' ? value : setNextDate(value, pickedDate);
        }
        return PRESETS_WITH_SHEET.includes(preset)
            ? alignAnchorDate(createDraft(value, preset, today))
            : applyPreset(value, preset, today);
    }

    fc.assert(
        fc.property(scheduleArbitrary, fc.array(step), date, (schedule, steps, lastDate) => {
            const initialValue = buildValue({ ...schedule, months: null });
            const value = [...steps, { date: lastDate }].reduce(applyStep, initialValue);

            expect(schema.safeParse(value).error).toBeUndefined();
        }),
        { seed: 20270111, numRuns: 300 },
    );
});
