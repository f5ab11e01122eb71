/** Pure geometry of BalanceChart. `values` holds one amount per day, in minor units. */

/** The longest series that is drawn as daily steps: today and the next 90 days. */
const MAX_STEP_VALUE_COUNT = 91;
const MAX_BUCKET_COUNT = 24;
const AVERAGE_DAYS_PER_MONTH = 365.25 / 12;

const TICK_STEP_MANTISSAS = [1, 2, 3, 5, 10];
const MIN_TICK_STEP = 100;
/** The axis starts at zero unless every value is further from zero than this share of the peak. */
const ZERO_BASELINE_RATIO = 0.6;

function summarizeRange(values, fromIndex, toIndex) {
    let low = Infinity;
    let high = -Infinity;
    let sum = 0;
    for (let index = fromIndex; index < toIndex; index += 1) {
        low = Math.min(low, values[index]);
        high = Math.max(high, values[index]);
        sum += values[index];
    }
    return { low, high, average: sum / (toIndex - fromIndex) };
}

/** Returns the `{low, high}` of all `valueLists`, or null when a value has overflowed. */
export function findExtent(valueLists) {
    const ranges = valueLists.map((values) => summarizeRange(values, 0, values.length));
    const low = Math.min(...ranges.map((range) => range.low));
    const high = Math.max(...ranges.map((range) => range.high));
    return Number.isSafeInteger(low) && Number.isSafeInteger(high) ? { low, high } : null;
}

function getPowerOfTen(value) {
    return 10 ** Math.floor(Math.log10(value));
}

/**
 * Returns `{min, max, ticks}`: a domain that contains the extent, and round ticks that divide it
 * into about `intervalCount` intervals. The ticks differ in their first three digits, which is the
 * precision of their labels.
 */
export function createValueAxis({ low, high }, intervalCount) {
    const peak = Math.max(Math.abs(low), Math.abs(high), MIN_TICK_STEP);
    const isFarFromZero = low < high && Math.max(low, -high) > peak * ZERO_BASELINE_RATIO;
    const min = isFarFromZero ? low : Math.min(low, 0);
    const max = isFarFromZero ? high : Math.max(high, 0);

    const minStep = Math.max((max - min) / intervalCount, peak / 100, MIN_TICK_STEP);
    const step = TICK_STEP_MANTISSAS.map((mantissa) => mantissa * getPowerOfTen(minStep)).find(
        (candidate) => candidate >= minStep,
    );
    const firstMultiple = Math.round(min / step);
    const tickCount = Math.max(Math.round(max / step) - firstMultiple + 1, 2);
    const ticks = Array.from({ length: tickCount }, (_, index) => (firstMultiple + index) * step);
    return { min: Math.min(min, ticks[0]), max: Math.max(max, ticks[tickCount - 1]), ticks };
}

/**
 * Maps day indexes and values to points of the `{left, right, top, bottom}` rectangle `plot`.
 * `getIndex(x)` is the inverse of `getX`, clamped to the data.
 */
export function createScale({ min, max }, valueCount, { left, right, top, bottom }) {
    const lastIndex = Math.max(valueCount - 1, 1);
    return {
        getX: (index) => left + ((right - left) * index) / lastIndex,
        getY: (value) => bottom - ((bottom - top) * (value - min)) / (max - min),
        getIndex(x) {
            const index = Math.round(((x - left) / (right - left)) * lastIndex);
            return Math.min(Math.max(index, 0), valueCount - 1);
        },
    };
}

export function isDrawnAsSteps(valueCount) {
    return valueCount <= MAX_STEP_VALUE_COUNT;
}

/** Splits `values` into buckets of whole months, so that monthly bills do not ripple the line. */
export function createBuckets(values) {
    const monthCount = Math.round(values.length / AVERAGE_DAYS_PER_MONTH);
    const bucketCount = Math.round(monthCount / Math.ceil(monthCount / MAX_BUCKET_COUNT));
    const getStartIndex = (bucketIndex) => Math.round((bucketIndex * values.length) / bucketCount);
    return Array.from({ length: bucketCount }, (_, bucketIndex) =>
        summarizeRange(values, getStartIndex(bucketIndex), getStartIndex(bucketIndex + 1)),
    );
}

function formatPath(points) {
    return `M${points.map(([x, y]) => `${Number(x.toFixed(1))} ${Number(y.toFixed(1))}`).join('L')}`;
}

function listStepPoints(values, { getX, getY }) {
    const points = [[getX(0), getY(values[0])]];
    for (let index = 1; index < values.length; index += 1) {
        const hasChanged = values[index] !== values[index - 1];
        if (hasChanged || index === values.length - 1) {
            points.push([getX(index), getY(values[index - 1])]);
        }
        if (hasChanged) {
            points.push([getX(index), getY(values[index])]);
        }
    }
    return points;
}

/** A series that never falls has no dip to show, so its line is exact and it has no band. */
function listBucketPoints(values, { getX, getY }) {
    const buckets = createBuckets(values);
    const listPoints = (getValue) =>
        buckets.map((bucket, bucketIndex) => {
            const index = Math.round((bucketIndex * (values.length - 1)) / (buckets.length - 1));
            return [getX(index), getY(getValue(bucket, index))];
        });
    if (values.every((value, index) => index === 0 || value >= values[index - 1])) {
        return { linePoints: listPoints((_bucket, index) => values[index]), bandPoints: null };
    }
    return {
        linePoints: listPoints(({ average }) => average),
        bandPoints: [...listPoints(({ high }) => high), ...listPoints(({ low }) => low).reverse()],
    };
}

/**
 * Returns the SVG paths of one series: its `line`, the `area` between the line and `baselineY`, and
 * the `band` from each bucket's lowest to its highest value, which is null for daily steps.
 */
export function createSeriesPaths(values, scale, baselineY) {
    const { linePoints, bandPoints } = isDrawnAsSteps(values.length)
        ? { linePoints: listStepPoints(values, scale), bandPoints: null }
        : listBucketPoints(values, scale);
    const baselinePoints = [values.length - 1, 0].map((index) => [scale.getX(index), baselineY]);
    return {
        line: formatPath(linePoints),
        area: `${formatPath([...linePoints, ...baselinePoints])}Z`,
        band: bandPoints && `${formatPath(bandPoints)}Z`,
    };
}
