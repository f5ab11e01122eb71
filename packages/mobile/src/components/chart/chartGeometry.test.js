import { createScale, createSeriesPaths, createValueAxis, findExtent } from './chartGeometry';

const PLOT = { left: 0, right: 100, top: 0, bottom: 100 };
const AXIS = { min: 0, max: 100 };

describe('findExtent', () => {
    it('spans the values', () => {
        expect(findExtent([5, -2, 9])).toEqual({ low: -2, high: 9 });
    });

    it.each([2 ** 53, -Infinity, NaN])('is null when a value is %p', (value) => {
        expect(findExtent([1, value])).toBeNull();
    });
});

describe('createValueAxis', () => {
    it.each([
        ['starts at zero', 37710, 290000, [0, 150000, 300000]],
        ['has a tick at zero when the values cross it', -90000, 110000, [-100000, 0, 100000]],
        ['ends at zero when every value is negative', -95000, -10000, [-100000, -50000, 0]],
        ['leaves out zero when the values are far from it', 1900000, 2100000, [19e5, 20e5, 21e5]],
        ['places a flat line above zero', 60000, 60000, [0, 30000, 60000]],
        ['uses whole major units', 0, 300, [0, 200, 400]],
        ['has two ticks when every value is zero', 0, 0, [0, 100]],
        ['keeps the labels of large values distinct', 99999000000, 99999999999, [100e9, 101e9]],
    ])('%s', (_name, low, high, expectedTicks) => {
        expect(createValueAxis({ low, high }, 2).ticks).toEqual(expectedTicks);
    });

    it('extends the domain past the ticks to a small negative value', () => {
        expect(createValueAxis({ low: -5000, high: 190000 }, 2)).toEqual({
            min: -5000,
            max: 200000,
            ticks: [0, 100000, 200000],
        });
    });
});

describe('createScale', () => {
    it.each([
        [-20, 0],
        [52, 5],
        [140, 10],
    ])('maps x = %p to index %p', (x, expectedIndex) => {
        expect(createScale(AXIS, 11, PLOT).getIndex(x)).toBe(expectedIndex);
    });
});

describe('createSeriesPaths', () => {
    const createPaths = (series, isStepped) =>
        createSeriesPaths(series, {
            scale: createScale(AXIS, series.values.length, PLOT),
            baselineY: 100,
            isStepped,
        });

    it('draws a change as a step on its day', () => {
        expect(createPaths({ values: [10, 10, 60, 60, 60] }, true)).toEqual({
            line: 'M0 90L50 90L50 40L100 40',
            area: 'M0 90L50 90L50 40L100 40L100 100L0 100Z',
        });
    });

    it('draws a band from the line to the highest values', () => {
        expect(createPaths({ values: [10, 20], highs: [50, 70] }, false)).toMatchObject({
            line: 'M0 90L100 80',
            band: 'M0 90L100 80L100 30L0 50Z',
        });
    });
});
