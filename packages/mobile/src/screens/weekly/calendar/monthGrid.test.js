import { createFormatters } from '../../../locales/formatters';
import { addDays } from '../../../utils/calendar';
import { formatDayBalance, listMarkerKinds, listWeekRows } from './monthGrid';

const FEBRUARY_DAYS = Array.from({ length: 28 }, (_, index) => ({
    date: addDays('2027-02-01', index),
}));

test('February 2027 fills four rows when weeks start on Monday', () => {
    const rows = listWeekRows(FEBRUARY_DAYS, 1);

    expect(rows.map(([day]) => day.date)).toEqual([
        '2027-02-01',
        '2027-02-08',
        '2027-02-15',
        '2027-02-22',
    ]);
});

test('February 2027 is padded at both ends when weeks start on Sunday', () => {
    const rows = listWeekRows(FEBRUARY_DAYS, 0);

    expect(rows[0].slice(0, 2)).toEqual([null, { date: '2027-02-01' }]);
    expect(rows[4]).toEqual([{ date: '2027-02-28' }, null, null, null, null, null, null]);
});

test('each kind has one marker, and a balance update has none', () => {
    const kinds = ['bill', 'transferIn', 'bill', 'balanceUpdate', 'transferOut', 'income'];

    expect(listMarkerKinds(kinds.map((kind) => ({ kind })))).toEqual([
        'income',
        'bill',
        'transfer',
    ]);
});

test.each([
    [216890, 'en-US', '2,169'],
    [-124340, 'en-US', '−1,243'],
    [-1234500, 'en-US', '−12.3K'],
    [99999999999, 'en-US', '1B'],
    [-124340, 'de-DE', '−1.243'],
])('a day balance of %d in %s reads %s', (balance, locale, expectedText) => {
    const formatters = createFormatters({ locale, currency: 'EUR', today: '2027-01-13' });

    const text = formatDayBalance(balance, formatters, { currencySymbol: '€', maxLength: 6 });

    expect(text).toBe(expectedText);
});
