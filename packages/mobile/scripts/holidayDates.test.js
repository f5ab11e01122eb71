import { encodeHolidayDates, mergeHolidayDates } from './holidayDates';

test('regeneration keeps a past date that the source has dropped', () => {
    expect(mergeHolidayDates(['2026-06-15'], [], '2027-01-11')).toEqual(['2026-06-15']);
});

test('regeneration ignores a past date that the source has added', () => {
    expect(mergeHolidayDates([], ['2027-01-11'], '2027-01-11')).toEqual([]);
});

test('regeneration replaces the future dates', () => {
    expect(mergeHolidayDates(['2027-05-03'], ['2027-05-07'], '2027-01-11')).toEqual(['2027-05-07']);
});

test('dates are stored by year', () => {
    expect(encodeHolidayDates(['2020-01-01', '2020-12-25', '2060-01-01'])).toMatchObject({
        2020: '01-01 12-25',
        2060: '01-01',
    });
});
