import { toDayNumber } from '../utils/calendar';
import { groupByField } from '../utils/collections';
import { compileSegments } from './amountSteps';
import { compileSchedule } from './schedules';

/**
 * An income source or an expense with its child records, in day numbers.
 *
 * @typedef {object} Series
 * @property {string} id
 * @property {object} record
 * @property {object[]} schedules The previous schedules and the current one.
 * @property {object[]} segments The result of compileSegments.
 * @property {Map<number, object>|null} overrides By scheduled day.
 * @property {{id: string, day: number, amount: number}[]} irregularPays
 */

/** Lists the income sources and the expenses. */
export function listSeries(records) {
    return records.incomeSources.concat(records.expenses);
}

export function isRepeating({ frequency }) {
    return frequency !== 'once' && frequency !== 'irregular';
}

/** Groups the child tables of `records` by series id. */
export function indexChildRecords(records) {
    return {
        segments: groupByField(records.amountSegments, 'seriesId'),
        overrides: groupByField(records.overrides, 'seriesId'),
        irregularPays: groupByField(records.irregularPays, 'incomeSourceId'),
    };
}

function compileOverrides(overrides) {
    if (!overrides) {
        return null;
    }
    return new Map(
        overrides.map(({ originalDate, newDate, newAmount, skipped }) => [
            toDayNumber(originalDate),
            { newDay: newDate === null ? null : toDayNumber(newDate), newAmount, skipped },
        ]),
    );
}

function compileIrregularPays(schedules, irregularPays = []) {
    const irregularSchedules = schedules.filter(({ frequency }) => frequency === 'irregular');
    return irregularPays
        .map(({ id, date, amount }) => ({ id, day: toDayNumber(date), amount }))
        .filter(({ day }) => irregularSchedules.some(({ endDay }) => day <= endDay));
}

/**
 * @param {object} record An income source or an expense.
 * @param {object} childRecords The result of indexChildRecords.
 * @returns {Series}
 */
export function compileSeries(record, childRecords) {
    const schedules = record.previousSchedules.concat(record).map(compileSchedule);
    return {
        id: record.id,
        record,
        schedules,
        segments: compileSegments(childRecords.segments.get(record.id)),
        overrides: compileOverrides(childRecords.overrides.get(record.id)),
        irregularPays: compileIrregularPays(schedules, childRecords.irregularPays.get(record.id)),
    };
}
