/** Pure geometry of BalanceChart. `values` holds one amount per bucket, in minor units. */

const TICK_STEP_MANTISSAS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const MIN_TICK_STEP = 100;
/** The significant digits of a tick's label. */
const TICK_PRECISION = 3;
/** The axis starts at zero unless every value is further from zero than this share of the peak. */
const ZERO_BASELINE_RATIO = 0.6;

/** Returns the `{low, high}` of `values`, or null when a value has overflowed. */
export function findExtent(values) {
    const low = Math.min(...values);
    const high = Math.max(...values);
    return Number.isSafeInteger(low) && Number.isSafeInteger(high) ? { low, high } : null;
}

function listTicks(min, max, step) {
    const firstMultiple = Math.round(min / step);
    const tickCount = Math.max(Math.round(max / step) - firstMultiple + 1, 2);
    return Array.from({ length: tickCount }, (_, index) => (firstMultiple + index) * step);
}

function hasExactLabel(tick) {
    return tick % MIN_TICK_STEP === 0 && Number(tick.toPrecision(TICK_PRECISION)) === tick;
}

/**
 * Returns `{min, max, ticks}`: a domain that contains the extent, and round ticks that divide it
 * into about `intervalCount` intervals.
 */
export function createValueAxis({ low, high }, intervalCount) {
    const peak = Math.max(Math.abs(low), Math.abs(high));
    const isFarFromZero = low < high && Math.max(low, -high) > peak * ZERO_BASELINE_RATIO;
    const min = isFarFromZero ? low : Math.min(low, 0);
    const max = isFarFromZero ? high : Math.max(high, 0);

    const minStep = Math.max((max - min) / intervalCount, peak / 100, MIN_TICK_STEP);
    const powerOfTen = 10 ** Math.floor(Math.log10(minStep));
    const ticks = TICK_STEP_MANTISSAS.map((mantissa) => mantissa * powerOfTen)
        .filter((step) => step >= minStep)
        .map((step) => listTicks(min, max, step))
        .find((candidates) => candidates.every(hasExactLabel));
    return { min: Math.min(min, ticks[0]), max: Math.max(max, ticks[ticks.length - 1]), ticks };
}

/**
 * Maps bucket indexes and values to points of the `{left, right, top, bottom}` rectangle `plot`.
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

function formatPath(points) {
    return `M${points.map(([x, y]) => `${Number(x.toFixed(1))} ${Number(y.toFixed(1))}`).join('L')}`;
}

function listPoints(values, { getX, getY }) {
    return values.map((value, index) => [getX(index), getY(value)]);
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

/**
 * Returns the SVG paths of one series of createChartData: its `line`, the `area` between the line
 * and `baselineY`, and the `band` between the line and `highs`, if it has those.
 */
export function createSeriesPaths({ values, highs }, { scale, baselineY, isStepped }) {
    const linePoints = isStepped ? listStepPoints(values, scale) : listPoints(values, scale);
    const closePath = (returnPoints) => `${formatPath([...linePoints, ...returnPoints])}Z`;
    return {
        line: formatPath(linePoints),
        area: closePath([values.length - 1, 0].map((index) => [scale.getX(index), baselineY])),
        band: highs && closePath(listPoints(highs, scale).reverse()),
    };
}
