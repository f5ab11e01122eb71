import { formatTypedAmount, getCurrencyAffixes } from './amountDisplay';

test.each([
    ['en-US', 'USD', { prefix: '$', suffix: null }],
    ['de-DE', 'EUR', { prefix: null, suffix: '€' }],
])('%s puts the symbol of %s on its own side', (locale, currency, expectedAffixes) => {
    expect(getCurrencyAffixes({ locale, currency })).toEqual(expectedAffixes);
});

test.each([
    ['en-US', 'USD', '1650', '1,650'],
    ['en-US', 'USD', '1412.3', '1,412.30'],
    ['en-US', 'USD', '1.234', null],
    ['en-US', 'USD', '', null],
    ['de-DE', 'EUR', '12500', '12.500'],
    ['en-IN', 'INR', '1250000', '12,50,000'],
    ['ja-JP', 'JPY', '85000', '85,000'],
])('in %s and %s, "%s" is displayed as %s', (locale, currency, text, expectedText) => {
    expect(formatTypedAmount(text, { locale, currency })).toBe(expectedText);
});
