import {
    createBuckets,
    createScale,
    createSeriesPaths,
    createValueAxis,
    findExtent,
} from './chartGeometry';

const PLOT = { left: 0, right: 100, top: 0, bottom: 100 };
const AXIS = { min: 0, max: 100 };

describe('findExtent', () => {
    it('spans every series', () => {
        expect(findExtent([[5, -2], [9]])).toEqual({ low: -2, high: 9 });
    });

    it.each([2 ** 53, -Infinity, NaN])('is null when a value is %p', (value) => {
        expect(findExtent([[1, value]])).toBeNull();
    });
});

describe('createValueAxis', () => {
    it.each([
        ['starts at zero', 37710, 290000, [0, 200000]],
        ['has a tick at zero when the values cross it', -90000, 110000, [-100000, 0, 100000]],
        ['ends at zero when every value is negative', -95000, -10000, [-100000, -50000, 0]],
        ['leaves out zero when the values are far from it', 1900000, 2100000, [19e5, 20e5, 21e5]],
        ['places a flat line above zero', 60000, 60000, [0, 30000, 60000]],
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

describe('createBuckets', () => {
    it.each([
        [92, 3],
        [366, 12],
        [1827, 20],
        [3654, 24],
    ])('splits %p days into %p buckets', (valueCount, expectedCount) => {
        expect(createBuckets(Array(valueCount).fill(0))).toHaveLength(expectedCount);
    });

    it('keeps a dip of one day in ten years', () => {
        const values = Array(3654).fill(100);
        values[3653] = -7;
        expect(createBuckets(values)[23]).toMatchObject({ low: -7, high: 100 });
    });
});

describe('createSeriesPaths', () => {
    const createPaths = (values) =>
        createSeriesPaths(values, createScale(AXIS, values.length, PLOT), 100);

    it('draws a change as a step on its day', () => {
        expect(createPaths([10, 10, 60, 60, 60])).toEqual({
            line: 'M0 90L50 90L50 40L100 40',
            area: 'M0 90L50 90L50 40L100 40L100 100L0 100Z',
            band: null,
        });
    });

    it('draws 91 values without a band', () => {
        expect(createPaths([80, ...Array(90).fill(50)]).band).toBeNull();
    });

    it('draws 92 values with a band from the lowest to the highest', () => {
        expect(createPaths([80, ...Array(91).fill(50)]).band).toBe(
            'M0 20L50.5 50L100 50L100 50L50.5 50L0 50Z',
        );
    });

    it('draws a series that never falls through its exact values', () => {
        const values = Array.from({ length: 101 }, (_, index) => index);
        expect(createPaths(values)).toMatchObject({ line: 'M0 100L50 50L100 0', band: null });
    });
});
