import * as fc from 'fast-check';

import { CURRENCIES } from './currencies';
import { getMaxAmount, parseAmount, readAmount } from './money';
import { formatAmountInput, formatMoney } from './moneyFormat';

describe('parseAmount', () => {
    test.each([
        ['1200', 'en-US', 'USD', 120000],
        [' $1,200.50 ', 'en-US', 'USD', 120050],
        ['1,200', 'en-US', 'USD', 120000],
        ['19.99', 'en-US', 'USD', 1999],
        ['.5', 'en-US', 'USD', 50],
        ['-180', 'en-US', 'USD', -18000],
        ['23,45', 'en-US', 'EUR', 2345],
        ['23.45', 'de-DE', 'EUR', 2345],
        ['1.234,56 €', 'de-DE', 'EUR', 123456],
        ['1.200', 'de-DE', 'EUR', 120000],
        ['1 234,56', 'fr-FR', 'EUR', 123456],
        ['1,23,456.78', 'en-IN', 'INR', 12345678],
        ['85000', 'ja-JP', 'JPY', 85000],
        ['1.250', 'en-US', 'KWD', 1250],
        ['1.234', 'en-US', 'USD', null],
        ['85.5', 'ja-JP', 'JPY', null],
        ['1e5', 'en-US', 'USD', null],
        ['', 'en-US', 'USD', null],
        ['USD 12.50', 'en-US', 'USD', 1250],
        ['12.50 usd', 'en-US', 'USD', 1250],
        ['US$12', 'en-US', 'USD', 1200],
        ['5K', 'en-US', 'MMK', null],
        ['$12', 'en-US', 'CAD', 1200],
        ['Rs. 500', 'en-IN', 'INR', 50000],
        ['99 kr', 'da-DK', 'DKK', 9900],
        ['\u2212$5.00', 'en-US', 'USD', -500],
        ['$-5', 'en-US', 'USD', -500],
        ['5.00-', 'en-US', 'USD', -500],
        ['($1,200.00)', 'en-US', 'USD', -120000],
        ['+5', 'en-US', 'USD', 500],
        ['-0', 'en-US', 'USD', 0],
        ['1\u202f234,56\u00a0€', 'fr-FR', 'EUR', 123456],
        ["1'234.50", 'de-CH', 'CHF', 123450],
        ['Fr. 1\u2019234.\u2013', 'de-CH', 'CHF', 123400],
        ['12,-', 'de-DE', 'EUR', 1200],
        ['８５，０００円', 'ja-JP', 'JPY', 85000],
        ['85.00', 'ja-JP', 'JPY', 85],
        ['١٬٢٣٤٫٥٠', 'en-US', 'USD', 123450],
        ['۱۲۵', 'en-US', 'USD', 12500],
        ['12.', 'en-US', 'USD', 1200],
        ['1,200.', 'en-US', 'USD', 120000],
        ['1.234.567', 'en-US', 'USD', 123456700],
        ['1,234.56', 'de-DE', 'EUR', 123456],
        ['1,250', 'en-US', 'KWD', null],
        ['1,250.000', 'en-US', 'KWD', 1250000],
        ['$12', 'en-US', 'CAD', 1200],
        ['kr.50', 'nb-NO', 'NOK', 5000],
        ['Rs.50', 'en-PK', 'PKR', 5000],
        ['0,125', 'en-US', 'KWD', 125],
        ['999,999,999.99', 'en-US', 'USD', 99999999999],
    ])('reads "%s" in %s and %s as %p', (text, locale, currency, expected) => {
        expect(parseAmount(text, { locale, currency })).toBe(expected);
    });

    test('reads back every formatted amount', () => {
        const locales = `en-US en-IN en-ZA de-DE de-AT de-CH fr-FR fr-CH nl-NL es-ES es-VE pt-BR
            sv-SE da-DK pl-PL ru-RU bg-BG tr-TR ja-JP zh-CN ko-KR th-TH ar-EG ar-KW ar-MA fa-IR
            he-IL bn-BD mr-IN my-MM`.split(/\s+/);
        const samples = fc.constantFrom(...CURRENCIES.map(({ code }) => code)).chain((currency) =>
            fc.record({
                currency: fc.constant(currency),
                locale: fc.constantFrom(...locales),
                amount: fc.oneof(
                    fc.integer({ min: -2_000_000, max: 2_000_000 }),
                    fc.integer({ min: -getMaxAmount(currency), max: getMaxAmount(currency) }),
                ),
            }),
        );
        fc.assert(
            fc.property(samples, ({ amount, ...options }) => {
                const displayText = formatMoney(amount, { ...options, showPlus: true });
                expect(parseAmount(displayText, options)).toBe(amount);
                expect(parseAmount(formatAmountInput(amount, options), options)).toBe(amount);
            }),
            { seed: 1, numRuns: 3000 },
        );
    });
});

describe('readAmount', () => {
    test.each([
        ['  ', 'en-US', 'USD', 'empty'],
        ['$', 'en-US', 'USD', 'invalid'],
        ['.', 'en-US', 'USD', 'invalid'],
        ['5k', 'en-US', 'USD', 'invalid'],
        ['€5', 'en-US', 'USD', 'invalid'],
        ['--5', 'en-US', 'USD', 'invalid'],
        ['(5', 'en-US', 'USD', 'invalid'],
        ['10-20', 'en-US', 'USD', 'invalid'],
        ['12 50', 'en-US', 'USD', 'invalid'],
        ['1.2.3', 'en-US', 'USD', 'invalid'],
        ['1,234,56', 'en-US', 'USD', 'invalid'],
        ['1234,567', 'en-US', 'USD', 'invalid'],
        ['1.200', 'en-US', 'USD', 'tooManyDecimals'],
        ['85.000', 'ja-JP', 'JPY', 'tooManyDecimals'],
        ['1.2345', 'en-US', 'KWD', 'tooManyDecimals'],
        ['1.200', 'fr-FR', 'EUR', 'ambiguous'],
        ['1000000000', 'en-US', 'USD', 'tooLarge'],
        ['-1000000000', 'ja-JP', 'JPY', 'tooLarge'],
    ])('rejects "%s" in %s and %s as %s', (text, locale, currency, error) => {
        expect(readAmount(text, { locale, currency })).toEqual({ error });
    });
});

test.each([
    'en-US-u-fw-mon-mu-celsius',
    'ar-EG-u-nu-latn',
    'hi-IN-u-nu-deva',
    'th-TH-u-ca-buddhist',
])('reads an amount formatted for the extended language tag %s', (locale) => {
    const options = { locale, currency: 'EUR' };
    expect(parseAmount(formatMoney(-123456705, options), options)).toBe(-123456705);
});
