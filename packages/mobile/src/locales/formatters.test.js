import { createFormatters } from './formatters';

function buildFormatters(options) {
    return createFormatters({
        locale: 'en-US',
        currency: 'USD',
        hideAmounts: false,
        today: '2027-01-13',
        ...options,
    });
}

test('an undefined currency option falls back to the bound currency', () => {
    expect(buildFormatters().formatMoney(120050, { currency: undefined })).toBe('$1,200.50');
});

test('a total beyond the safe integer range is not shown', () => {
    expect(buildFormatters().formatMoney(2 ** 53)).toBe('Too large to show');
});

test('a hidden amount shows no digit', () => {
    expect(buildFormatters({ hideAmounts: true }).formatMoney(120050)).toBe('••••');
});

test('a date in the current year has no year', () => {
    expect(buildFormatters().formatDate('2027-04-01')).toBe('Thu, Apr 1');
});

test('a date in another year has its year', () => {
    expect(buildFormatters().formatDate('2028-04-01')).toBe('Sat, Apr 1, 2028');
});

test.each([
    ['2027-01-11', '2027-01-17', 'Jan 11 – Jan 17'],
    ['2027-03-25', '2027-03-25', 'Mar 25'],
    ['2028-03-25', '2028-03-25', 'Mar 25, 2028'],
    ['2028-01-10', '2028-01-16', 'Jan 10 – Jan 16, 2028'],
    ['2025-01-02', '2027-01-14', 'Jan 2, 2025 – Jan 14, 2027'],
    ['2027-12-27', '2028-01-02', 'Dec 27, 2027 – Jan 2, 2028'],
])('the range from %s to %s reads %s', (fromDate, toDate, expected) => {
    expect(buildFormatters().formatDateRange(fromDate, toDate)).toBe(expected);
});

test.each([
    ['2027-01-10', '3 days ago'],
    ['2027-01-12', 'yesterday'],
    ['2027-01-13', 'today'],
    ['2027-01-14', 'tomorrow'],
    ['2027-01-15', 'in 2 days'],
])('%s is %s', (date, expected) => {
    expect(buildFormatters().formatRelativeDate(date)).toBe(expected);
});
