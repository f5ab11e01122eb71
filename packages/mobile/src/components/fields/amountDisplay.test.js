import { getCurrencyAffixes, splitTypedAmount } from './amountDisplay';

test.each([
    ['en-US', 'USD', { prefix: '$', suffix: null }],
    ['de-DE', 'EUR', { prefix: null, suffix: '€' }],
])('%s puts the symbol of %s on its own side', (locale, currency, expectedAffixes) => {
    expect(getCurrencyAffixes({ locale, currency })).toEqual(expectedAffixes);
});

test.each([
    ['en-US', 'USD', '1650', { whole: '1,650', fraction: '.00' }],
    ['en-US', 'USD', '1412.3', { whole: '1,412', fraction: '.30' }],
    ['en-US', 'USD', '1.234', null],
    ['en-US', 'USD', '', null],
    ['de-DE', 'EUR', '12500', { whole: '12.500', fraction: ',00' }],
    ['en-IN', 'INR', '1250000', { whole: '12,50,000', fraction: '.00' }],
    ['ja-JP', 'JPY', '85000', { whole: '85,000', fraction: '' }],
])('in %s and %s, "%s" is displayed as %j', (locale, currency, text, expectedParts) => {
    expect(splitTypedAmount(text, { locale, currency })).toEqual(expectedParts);
});
