import { HOLIDAY_CALENDAR_CODES } from '../constants/holidayCalendars';
import { addDays, countDaysBetween, isValidDateString } from '../utils/calendar';
import { listHolidayDates } from './holidays';
import { MAX_SHIFT_DAY_COUNT, shiftDate } from './schedules';

const listMonthDays = (code, year) =>
    listHolidayDates(code)
        .filter((date) => date.startsWith(year))
        .map((date) => date.slice(5))
        .join(' ');

test.each([
    ['US', '2027', '01-01 01-18 02-15 05-31 07-05 09-06 10-11 11-11 11-25'],
    ['GB-ENG', '2027', '01-01 03-26 03-29 05-03 05-31 08-30 12-27 12-28'],
    ['GB-SCT', '2027', '01-01 01-04 03-26 05-03 05-31 08-02 11-30 12-27 12-28'],
    ['GB-NIR', '2027', '01-01 03-17 03-26 03-29 05-03 05-31 07-12 08-30 12-27 12-28'],
    ['DE', '2027', '01-01 03-26 03-29 05-06 05-17'],
    ['FR', '2027', '01-01 03-29 05-06 05-17 07-14 11-01 11-11'],
])('the weekday holidays of %s in %s are %s', (code, year, expectedMonthDays) => {
    expect(listMonthDays(code, year)).toBe(expectedMonthDays);
});

test('a US holiday on a Sunday moves to Monday', () => {
    expect(listHolidayDates('US')).toContain('2029-11-12');
});

test('a US holiday on a Saturday does not move to Friday', () => {
    expect(listHolidayDates('US')).not.toContain('2027-12-31');
});

test.each([
    ['GB-ENG', '2022-06-02', 'after', '2022-06-06'],
    ['GB-ENG', '2027-12-25', 'after', '2027-12-29'],
    ['GB-ENG', '2027-12-28', 'before', '2027-12-24'],
    ['NZ', '2028-01-01', 'after', '2028-01-05'],
    ['AU', '2027-03-29', 'before', '2027-03-25'],
])('a run of %s holidays shifts %s %s to %s', (holidayCalendar, date, weekendShift, expected) => {
    expect(shiftDate({ weekendShift, holidayCalendar }, date)).toBe(expected);
});

test('a holiday calendar without a shift moves nothing', () => {
    const schedule = { weekendShift: 'none', holidayCalendar: 'GB-ENG' };
    expect(shiftDate(schedule, '2027-05-31')).toBe('2027-05-31');
});

test.each([
    ['2019-12-25', '2019-12-25'],
    ['2061-01-01', '2061-01-03'],
])('outside the years of a calendar, only weekends shift: %s is %s', (date, expectedDate) => {
    expect(shiftDate({ weekendShift: 'after', holidayCalendar: 'DE' }, date)).toBe(expectedDate);
});

test('a calendar is loaded only when a schedule names it', () => {
    const loadCalendar = jest.fn(() => ({ 2027: '01-01' }));
    jest.isolateModules(() => {
        jest.doMock('./holidayData/IT.json', loadCalendar);
        const schedules = require('./schedules');

        schedules.shiftDate({ weekendShift: 'after', holidayCalendar: 'DE' }, '2027-01-01');
        expect(loadCalendar).not.toHaveBeenCalled();
        schedules.shiftDate({ weekendShift: 'after', holidayCalendar: 'IT' }, '2027-01-01');
        expect(loadCalendar).toHaveBeenCalledTimes(1);
    });
    jest.dontMock('./holidayData/IT.json');
});

describe.each(HOLIDAY_CALENDAR_CODES)('the calendar %s', (holidayCalendar) => {
    test('has ascending dates in each of the 41 years from 2020 to 2060', () => {
        const dates = listHolidayDates(holidayCalendar);

        expect(dates).toEqual(dates.filter(isValidDateString).sort());
        expect(new Set(dates.map((date) => date.slice(0, 4))).size).toBe(41);
    });

    test('shifts no date further than MAX_SHIFT_DAY_COUNT', () => {
        // The longest shift starts on a holiday, or in the weekend next to one.
        const dates = listHolidayDates(holidayCalendar).flatMap((date) =>
            [-2, 0, 2].map((dayCount) => addDays(date, dayCount)),
        );
        const dayCounts = ['before', 'after'].flatMap((weekendShift) =>
            dates.map((date) =>
                Math.abs(
                    countDaysBetween(date, shiftDate({ weekendShift, holidayCalendar }, date)),
                ),
            ),
        );

        expect(Math.max(...dayCounts)).toBeLessThanOrEqual(MAX_SHIFT_DAY_COUNT);
    });
});
