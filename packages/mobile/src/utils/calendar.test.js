import {
    addDays,
    addMonths,
    countDaysBetween,
    getDayOfMonth,
    getMonthEndDate,
    getMonthStartDate,
    getWeekStartDate,
    getWeekday,
    isValidDateString,
    toDateString,
    toDayNumber,
    toLocalDate,
    toLocalDateString,
} from './calendar';

test('day numbers count from 1970-01-01', () => {
    expect(toDayNumber('2027-01-01')).toBe(20819);
    expect(toDateString(20819)).toBe('2027-01-01');
});

test('addDays crosses a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-01-31', 1, '2028-02-29'],
    ['2027-03-31', -4, '2026-11-30'],
    ['2100-12-31', 120, '2110-12-31'],
])('addMonths(%s, %i) is %s', (date, monthCount, expectedDate) => {
    expect(addMonths(date, monthCount)).toBe(expectedDate);
});

test('countDaysBetween is negative when toDate is earlier', () => {
    expect(countDaysBetween('2027-03-15', '2027-03-01')).toBe(-14);
});

test('getWeekday returns 0 for a Sunday', () => {
    expect(getWeekday('2027-01-10')).toBe(0);
});

test.each([
    [0, '2027-01-10'],
    [1, '2027-01-04'],
])('with weekStart %i, the week of Sunday 2027-01-10 starts on %s', (weekStart, expectedDate) => {
    expect(getWeekStartDate('2027-01-10', weekStart)).toBe(expectedDate);
});

test('getDayOfMonth returns a number', () => {
    expect(getDayOfMonth('2027-02-09')).toBe(9);
});

test('February 2100 runs from the 1st to the 28th', () => {
    expect(getMonthStartDate('2100-02-09')).toBe('2100-02-01');
    expect(getMonthEndDate('2100-02-09')).toBe('2100-02-28');
});

test('isValidDateString accepts a leap day', () => {
    expect(isValidDateString('2028-02-29')).toBe(true);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '2027-01-01T00:00', '', null, 20819])(
    'isValidDateString rejects %p',
    (value) => {
        expect(isValidDateString(value)).toBe(false);
    },
);

test('toLocalDateString uses the local date until the end of the day', () => {
    expect(toLocalDateString(new Date(2027, 0, 10, 23, 59).getTime())).toBe('2027-01-10');
});

test('toLocalDate returns local midnight', () => {
    expect(toLocalDate('2027-01-10')).toEqual(new Date(2027, 0, 10));
});
