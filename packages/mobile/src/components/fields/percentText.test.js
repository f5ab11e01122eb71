import { growthRateSchema } from '../../records/fieldSchemas';
import { createPercentTextSchema, formatPercent } from './percentText';

const schema = createPercentTextSchema(growthRateSchema);

it.each([
    ['4.5', 4.5],
    ['4,25', 4.25],
    [' 20 ', 20],
    ['４', 4],
    ['', 0],
])('reads %p as a rate of %p', (text, expectedRate) => {
    expect(schema.parse(text)).toBe(expectedRate);
});

it.each(['20.1', '-1', '1e1', '0x10', '1.2.3', ',', 'four'])('rejects %p', (text) => {
    expect(schema.safeParse(text).error.issues[0].message).toBe('growthRateOutOfRange');
});

it("formats a rate with the locale's decimal separator", () => {
    expect(formatPercent(4.5, 'de-DE')).toBe('4,5');
});
