import { createChartData } from './chartData';

const FROM_DATE = '2027-01-13';

/** Returns a series of `length` values of 100, except at the indexes of `valuesByIndex`. */
function createSeries(length, valuesByIndex) {
    return { values: Object.assign(Array(length).fill(100), valuesByIndex) };
}

it('keeps every day of a 90-day range', () => {
    expect(createChartData(FROM_DATE, [createSeries(91)]).series[0].values).toHaveLength(91);
});

it("reduces a longer range to each calendar month's lowest and highest value", () => {
    const { series } = createChartData(FROM_DATE, [createSeries(92, { 18: 40, 19: 300, 91: 7 })]);
    expect(series).toEqual([{ values: [40, 100, 100, 7], highs: [100, 300, 100, 100] }]);
});

it('keeps a dip of one day in ten years', () => {
    const { series, getIndex } = createChartData(FROM_DATE, [createSeries(3654, { 2000: -7 })]);
    expect(series[0].values[getIndex('2032-07-05')]).toBe(-7);
});

it('gives neither side of a comparison a band', () => {
    const sides = [createSeries(92, { 30: 1 }), createSeries(92, { 60: 2 })];
    expect(createChartData(FROM_DATE, sides).series).toEqual([
        { values: [100, 1, 100, 100] },
        { values: [100, 100, 2, 100] },
    ]);
});

it('gives a series that only rises no band', () => {
    const { series } = createChartData(FROM_DATE, [createSeries(92, { 91: 200 })]);
    expect(series[0].highs).toBeUndefined();
});

it('starts the first month on the first day of the range', () => {
    const { getDate } = createChartData(FROM_DATE, [createSeries(92)]);
    expect([0, 1].map(getDate)).toEqual(['2027-01-13', '2027-02-01']);
});
