import { createFormatters } from '../../../locales/formatters';
import { formatDayBalance, listMarkerKinds } from './monthGrid';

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
