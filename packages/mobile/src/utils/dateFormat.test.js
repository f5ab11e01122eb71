import { formatCalendarDate, splitTimestamp } from './dateFormat';

test.each([
    ['en-US', 'Apr 22, 2027'],
    ['es-US', 'Apr 22, 2027'],
    ['zh-Hant-TW', 'Apr 22, 2027'],
    ['en', 'Apr 22, 2027'],
    ['de-DE', '22 Apr 2027'],
    ['pt-BR', '22 Apr 2027'],
    ['es-419', '22 Apr 2027'],
    ['ar-EG', '22 Apr 2027'],
])("a date in %s has English names in the region's order: %s", (locale, expected) => {
    expect(formatCalendarDate('2027-04-22', { locale, style: 'monthDayYear' })).toBe(expected);
});

describe('where Intl ignores the calendar option, as Hermes does on iOS', () => {
    beforeEach(() => {
        const { DateTimeFormat } = Intl;
        jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(
            (locale, options) => new DateTimeFormat(locale, { ...options, calendar: undefined }),
        );
    });

    afterEach(() => Intl.DateTimeFormat.mockRestore());

    test.each(['th-TH', 'fa-IR', 'en-GB-u-ca-buddhist'])('a date in %s is Gregorian', (locale) => {
        expect(formatCalendarDate('2027-04-22', { locale, style: 'monthDayYear' })).toBe(
            '22 Apr 2027',
        );
    });
});

test.each([
    ['en-US', /^3:05\sPM$/],
    ['de-DE', /^15:05$/],
    ['ko-KR', /^3:05\sPM$/],
])("a time in %s is in English on the region's clock", (locale, expected) => {
    expect(splitTimestamp(new Date(2027, 3, 22, 15, 5), { locale }).time).toMatch(expected);
});
