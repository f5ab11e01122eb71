import { toDateString, toDayNumber } from '../utils/calendar';
import { searchForward } from './horizon';
import { findLinks, listLinkPeriods } from './links';
import { getOccurrenceKey } from './occurrenceKeys';
import { compileSeries, indexChildRecords, listSeries } from './series';
import { findOverride, listOccurrences, listOccurrencesByKey, visitOccurrences } from './traversal';

/**
 * @typedef {object} SeriesOccurrence
 * @property {string} key `<seriesId>:<scheduledDate>`, or the id of an irregular pay record.
 * @property {string} scheduledDate Before the shift; an override's `originalDate`.
 * @property {string} date The final date.
 * @property {number} amount The final amount.
 * @property {string} baseDate After the shift, without the override.
 * @property {number} baseAmount Without the override.
 * @property {import('./links').Links} links
 * @property {boolean} isSkipped
 * @property {boolean} isOverridden Also true when skipped.
 * @property {boolean} isIrregular
 */

function toSeriesOccurrences(series, occurrences) {
    const linkPeriods = listLinkPeriods(series.record);
    return occurrences.map((occurrence) => {
        const override = findOverride(series, occurrence);
        const scheduledDate = toDateString(occurrence.scheduledDay);
        const formatDay = (day) =>
            day === occurrence.scheduledDay ? scheduledDate : toDateString(day);
        return {
            key: getOccurrenceKey(series, occurrence),
            scheduledDate,
            date: formatDay(occurrence.day),
            amount: occurrence.amount,
            baseDate: formatDay(occurrence.baseDay),
            baseAmount: occurrence.baseAmount,
            links: findLinks(linkPeriods, occurrence.day),
            isSkipped: override?.skipped ?? false,
            isOverridden: override !== undefined,
            isIrregular: occurrence.irregularPayId !== null,
        };
    });
}

/**
 * Compiles one series for repeated queries of its SeriesOccurrences. They include skipped ones and
 * those before the account's start date, and lists ascend by final date.
 *
 * @param {object} record An income source or an expense.
 * @param {object} childRecords The result of indexChildRecords.
 */
export function createOccurrenceReader(record, childRecords) {
    const series = compileSeries(record, childRecords);
    const listInRange = (fromDay, toDay) =>
        toSeriesOccurrences(series, listOccurrences(series, fromDay, toDay, true));
    return {
        /** Lists those whose final date is in the range. */
        listBetween: (fromDate, toDate) => listInRange(toDayNumber(fromDate), toDayNumber(toDate)),

        /** Finds the first one after `date` that meets `predicate`. */
        findAfter: (date, predicate) =>
            searchForward(toDayNumber(date) + 1, 1, (fromDay, toDay) =>
                listInRange(fromDay, toDay).filter(predicate),
            )[0],

        /** Counts and sums those in the range that are not skipped. */
        sumBetween(fromDate, toDate) {
            const sum = { count: 0, total: 0 };
            visitOccurrences(series, toDayNumber(fromDate), toDayNumber(toDate), (_day, amount) => {
                sum.count += 1;
                sum.total += amount;
            });
            return sum;
        },

        findByKey: (key) => toSeriesOccurrences(series, listOccurrencesByKey(series, key, true))[0],
    };
}

/**
 * Lists the occurrences of one series whose final date is in the range, as createOccurrenceReader
 * does. An unknown `seriesId` has none.
 *
 * @returns {SeriesOccurrence[]}
 */
export function listSeriesOccurrences(records, seriesId, { fromDate, toDate }) {
    const record = listSeries(records).find(({ id }) => id === seriesId);
    return record
        ? createOccurrenceReader(record, indexChildRecords(records)).listBetween(fromDate, toDate)
        : [];
}
