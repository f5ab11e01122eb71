import { buildSchedule } from '../../testing/recordFactories';
import { listScheduledDates, shiftDate } from '.';

const listDates = (fields, range) =>
    listScheduledDates(buildSchedule(fields), { fromDate: '2027-01-01', limit: 3, ...range });

test('a schedule includes both its anchor date and its end date', () => {
    const fields = { frequency: 'weekly', anchorDate: '2027-01-08', endDate: '2027-01-15' };
    expect(listDates(fields)).toEqual(['2027-01-08', '2027-01-15']);
});

test('a monthly interval counts from the anchor month, whatever the range', () => {
    const fields = { anchorDate: '2027-01-31', intervalCount: 3 };
    expect(listDates(fields, { fromDate: '2027-02-01' })).toEqual([
        '2027-04-30',
        '2027-07-31',
        '2027-10-31',
    ]);
});

test('a semi-monthly day before the anchor date is left out', () => {
    const fields = { frequency: 'semimonthly', anchorDate: '2027-01-15', dayA: 1, dayB: 15 };
    expect(listDates(fields)).toEqual(['2027-01-15', '2027-02-01', '2027-02-15']);
});

test('semi-monthly days that clamp to one date are listed once', () => {
    const fields = { frequency: 'semimonthly', anchorDate: '2027-02-28', dayA: 30, dayB: 31 };
    expect(listDates(fields)).toEqual(['2027-02-28', '2027-03-30', '2027-03-31']);
});

test('a limit without toDate finds dates decades ahead', () => {
    const fields = { frequency: 'yearly', anchorDate: '2099-06-01' };
    expect(listDates(fields)).toEqual(['2099-06-01', '2100-06-01', '2101-06-01']);
});

test('toDate ends the list before the limit does', () => {
    expect(listDates({ frequency: 'biweekly' }, { toDate: '2027-01-15' })).toEqual([
        '2027-01-01',
        '2027-01-15',
    ]);
});

test('a one-time schedule has only its anchor date', () => {
    expect(listDates({ frequency: 'once', anchorDate: '2027-05-05' })).toEqual(['2027-05-05']);
});

test('a daily interval counts from the anchor date, whatever the range', () => {
    const fields = { frequency: 'daily', anchorDate: '2027-01-05', intervalCount: 365 };
    expect(listDates(fields, { fromDate: '2027-01-06' })).toEqual([
        '2028-01-05',
        '2029-01-04',
        '2030-01-04',
    ]);
});

test.each([
    [1, 1, ['2027-01-04', '2027-02-01', '2027-03-01']],
    [4, 0, ['2027-01-24', '2027-02-28', '2027-03-28']],
    [-1, 3, ['2027-01-27', '2027-02-24', '2027-03-31']],
])('weekdayOrdinal %i of weekday %i falls on %j', (weekdayOrdinal, weekday, expectedDates) => {
    expect(listDates({ weekdayOrdinal, weekday })).toEqual(expectedDates);
});

test('an ordinal weekday before the anchor date is left out, and its month still counts', () => {
    const fields = { anchorDate: '2027-01-20', weekdayOrdinal: 2, weekday: 3, intervalCount: 3 };
    expect(listDates(fields)).toEqual(['2027-04-14', '2027-07-14', '2027-10-13']);
});

test('a weekly schedule keeps its phase across the months that it leaves out', () => {
    const fields = { frequency: 'biweekly', anchorDate: '2027-01-15', months: [3, 1] };
    expect(listDates(fields)).toEqual(['2027-01-15', '2027-01-29', '2027-03-12']);
});

test('a schedule whose interval never meets its months has no date', () => {
    expect(listDates({ anchorDate: '2027-01-15', intervalCount: 6, months: [2] })).toEqual([]);
});

test('an unknown frequency throws an error that names it', () => {
    expect(() => listDates({ frequency: 'hourly' })).toThrow('Unknown schedule frequency "hourly"');
});

test.each([
    ['2027-05-01', 'before', '2027-04-30'],
    ['2027-05-02', 'before', '2027-04-30'],
    ['2027-05-01', 'after', '2027-05-03'],
    ['2027-05-02', 'after', '2027-05-03'],
    ['2027-05-01', 'none', '2027-05-01'],
    ['2027-05-03', 'before', '2027-05-03'],
])('%s with the weekend shift "%s" is %s', (date, weekendShift, expectedDate) => {
    expect(shiftDate({ weekendShift }, date)).toBe(expectedDate);
});
