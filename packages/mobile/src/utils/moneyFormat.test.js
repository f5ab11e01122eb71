import {
    formatAmountInput,
    formatCompactMoney,
    formatMoney,
    formatShortAmount,
    getCurrencySymbol,
    splitMoney,
} from './moneyFormat';

const USD = { locale: 'en-US', currency: 'USD' };
const EUR = { locale: 'de-DE', currency: 'EUR' };
const JPY = { locale: 'en-US', currency: 'JPY' };

test.each([
    [120050, USD, '$1,200.50'],
    [-5, USD, '\u2212$0.05'],
    [100, { ...USD, showPlus: true }, '+$1.00'],
    [0, { ...USD, showPlus: true }, '$0.00'],
    [-150, { ...USD, wholeUnits: true }, '\u2212$2'],
    [-49, { ...USD, wholeUnits: true }, '\u2212$0.49'],
    [0, { ...USD, wholeUnits: true }, '$0'],
    [123456, EUR, '1.234,56\u00a0€'],
    [85000, JPY, '¥85,000'],
    [1250, { locale: 'en-US', currency: 'IQD' }, 'IQD\u00a01.250'],
    [Number.MAX_SAFE_INTEGER, USD, '$90,071,992,547,409.91'],
    [Number.MAX_SAFE_INTEGER, JPY, '¥9,007,199,254,740,991'],
])('formatMoney formats %i with %j as %s', (amount, options, expected) => {
    expect(formatMoney(amount, options)).toBe(expected);
});

test.each([
    [201590, USD, { whole: '$2,015', fraction: '.90' }],
    [100000, EUR, { whole: '1.000', fraction: ',00\u00a0€' }],
    [500, JPY, { whole: '¥500', fraction: '' }],
])('splitMoney splits %i with %j at the decimal separator', (amount, options, expected) => {
    expect(splitMoney(amount, options)).toEqual(expected);
});

test.each([
    [0, USD, '$0'],
    [95000, USD, '$950'],
    [99999, USD, '$1K'],
    [300000, USD, '$3K'],
    [-125000, USD, '\u2212$1.25K'],
    [99999900, USD, '$1M'],
    [150000000, USD, '$1.5M'],
    [5000000, EUR, '50.000\u00a0€'],
    [150000, { ...EUR, locale: 'nl-NL' }, '€\u00a01,5K'],
    [2000000000, JPY, '¥2B'],
])('formatCompactMoney formats %i with %j as %s', (amount, options, expected) => {
    expect(formatCompactMoney(amount, options)).toBe(expected);
});

test.each([
    [0, USD, '0'],
    [216890, USD, '2,169'],
    [-40, USD, '\u22120.40'],
    [40, EUR, '0,40'],
    [-124340, EUR, '\u22121.243'],
    [9999949, USD, '99,999'],
    [-1234500, USD, '\u221212.3K'],
    [12345678, { locale: 'en-IN', currency: 'INR' }, '123K'],
    [99999999999, USD, '1B'],
    [85000, JPY, '85,000'],
])('formatShortAmount formats %i with %j as %s', (amount, options, expected) => {
    expect(formatShortAmount(amount, options)).toBe(expected);
});

test.each([
    [165000, USD, '1650'],
    [-9640, USD, '-96.40'],
    [123405, EUR, '1234,05'],
])('formatAmountInput formats %i with %j as %s', (amount, options, expected) => {
    expect(formatAmountInput(amount, options)).toBe(expected);
});

test.each([
    [USD, '$'],
    [EUR, '€'],
    [{ locale: 'en-US', currency: 'CAD' }, 'CA$'],
    [{ locale: 'he-IL', currency: 'ILS' }, '₪'],
])('getCurrencySymbol returns the symbol for %j', (options, expected) => {
    expect(getCurrencySymbol(options)).toBe(expected);
});
