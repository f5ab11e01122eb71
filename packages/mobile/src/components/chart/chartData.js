import {
    addDays,
    countDaysBetween,
    getMonthStartDay,
    toDateString,
    toDayNumber,
    toMonthNumber,
} from '../../utils/calendar';

/** The longest series that is drawn day by day: today and the next 90 days. */
const MAX_DAILY_VALUE_COUNT = 91;

function createDailyData(fromDate, series) {
    return {
        isMonthly: false,
        isMonthlyLowest: false,
        series,
        getDate: (index) => addDays(fromDate, index),
        getIndex: (date) => countDaysBetween(fromDate, date),
    };
}

/** Returns whether `values` both rises and falls. */
function isFluctuating(values) {
    const hasChange = (sign) =>
        values.some((value, index) => Math.sign(value - values[index - 1]) === sign);
    return hasChange(1) && hasChange(-1);
}

const getLastValue = (...values) => values[values.length - 1];

function createMonthlyData(fromDate, series, usesMonthEnds) {
    const fromDay = toDayNumber(fromDate);
    const fromMonth = toMonthNumber(fromDay);
    const monthCount = toMonthNumber(fromDay + series[0].values.length - 1) - fromMonth + 1;
    const startIndexes = Array.from({ length: monthCount }, (_, index) =>
        Math.max(getMonthStartDay(fromMonth + index) - fromDay, 0),
    );
    const reduceMonths = (values, reducer) =>
        startIndexes.map((startIndex, index) =>
            reducer(...values.slice(startIndex, startIndexes[index + 1])),
        );
    // The bands of two series would overlap.
    const hasBand = !usesMonthEnds && series.length === 1 && isFluctuating(series[0].values);
    return {
        isMonthly: true,
        isMonthlyLowest: !usesMonthEnds,
        series: series.map(({ values, ...line }) => ({
            ...line,
            values: reduceMonths(values, usesMonthEnds ? getLastValue : Math.min),
            highs: hasBand ? reduceMonths(values, Math.max) : undefined,
        })),
        getDate: (index) => toDateString(fromDay + startIndexes[index]),
        getIndex: (date) => toMonthNumber(toDayNumber(date)) - fromMonth,
    };
}

/**
 * Reduces BalanceChart's daily `series` to the buckets that it draws: days, or calendar months for
 * a long range. A month's value is its lowest, so that no dip is lost, and `highs` is the upper edge
 * of the series' band. `getDate(index)` is a bucket's first date, and `getIndex(date)` its inverse.
 * With `usesMonthEnds`, a month's value is its last, and there is no band.
 *
 * @returns {{
 *     isMonthly: boolean, isMonthlyLowest: boolean, series: object[], getDate: Function,
 *     getIndex: Function,
 * }}
 */
export function createChartData(fromDate, series, usesMonthEnds = false) {
    return series[0].values.length > MAX_DAILY_VALUE_COUNT
        ? createMonthlyData(fromDate, series, usesMonthEnds)
        : createDailyData(fromDate, series);
}
