import { toDateString, toDayNumber } from '../utils/calendar';
import { searchForward } from './horizon';
import { compileSeries, indexChildRecords, listSeries } from './series';
import { findOverride, getOccurrenceKey, listOccurrences } from './traversal';

/**
 * @typedef {object} SeriesOccurrence
 * @property {string} key `<seriesId>:<scheduledDate>`, or the id of an irregular pay record.
 * @property {string} scheduledDate Before the weekend shift; an override's `originalDate`.
 * @property {string} date The final date.
 * @property {number} amount The final amount.
 * @property {string} usualDate After the weekend shift, without the override.
 * @property {number} usualAmount Without the override.
 * @property {boolean} isSkipped
 * @property {boolean} isOverridden Also true when skipped.
 * @property {boolean} isIrregular
 */

function toSeriesOccurrence(occurrence) {
    const { series, scheduledDay, irregularPayId } = occurrence;
    const override = findOverride(occurrence);
    const scheduledDate = toDateString(scheduledDay);
    const formatDay = (day) => (day === scheduledDay ? scheduledDate : toDateString(day));
    return {
        key: getOccurrenceKey(series, scheduledDay, irregularPayId),
        scheduledDate,
        date: formatDay(occurrence.day),
        amount: occurrence.amount,
        usualDate: formatDay(occurrence.usualDay),
        usualAmount: occurrence.usualAmount,
        isSkipped: override?.skipped ?? false,
        isOverridden: override !== undefined,
        isIrregular: irregularPayId !== null,
    };
}

/**
 * Lists the occurrences of one series whose final date is in the range, ascending. It includes
 * skipped occurrences and those before the account's start date. An unknown `seriesId` has none.
 *
 * @returns {SeriesOccurrence[]}
 */
export function listSeriesOccurrences(records, seriesId, { fromDate, toDate }) {
    const record = listSeries(records).find(({ id }) => id === seriesId);
    if (!record) {
        return [];
    }
    const series = compileSeries(record, indexChildRecords(records));
    const occurrences = listOccurrences(series, toDayNumber(fromDate), toDayNumber(toDate), true);
    return occurrences.map(toSeriesOccurrence);
}

/**
 * Finds each series' first occurrence after `today` that is not skipped.
 *
 * @returns {Object<string, SeriesOccurrence|null>} By series id; null when the series has ended.
 */
export function findNextOccurrences(records, { today }) {
    const childRecords = indexChildRecords(records);
    const tomorrow = toDayNumber(today) + 1;
    return Object.fromEntries(
        listSeries(records).map((record) => {
            const series = compileSeries(record, childRecords);
            const [occurrence] = searchForward(tomorrow, 1, (fromDay, toDay) =>
                listOccurrences(series, fromDay, toDay),
            );
            return [record.id, occurrence ? toSeriesOccurrence(occurrence) : null];
        }),
    );
}
