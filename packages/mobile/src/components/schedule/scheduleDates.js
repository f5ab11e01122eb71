/** The dates of a schedule's form value (see scheduleForm), which needs a valid recurrence. */
import { findDateFrom, listScheduledDates, resolveEndDate, shiftDate } from '../../forecast';
import { MAX_DATE } from '../../utils/calendar';

const hasDates = ({ frequency, anchorDate }) => frequency !== 'irregular' && anchorDate !== null;

/** Returns the first scheduled date from `anchorDate` on, whatever the end, or undefined. */
export function findFirstScheduledDate(value) {
    return hasDates(value) ? findDateFrom(value, value.anchorDate) : undefined;
}

/** Lists the first `limit` dates that the app shows: shifted or moved, and without skipped ones. */
export function listShownDates({ end, ...schedule }, overriddenOccurrences, limit) {
    if (!hasDates(schedule)) {
        return [];
    }
    const scheduledDates = listScheduledDates(
        { ...schedule, endDate: resolveEndDate(schedule, end) },
        { fromDate: schedule.anchorDate, limit: limit + overriddenOccurrences.length },
    );
    return scheduledDates
        .flatMap((date) => {
            const occurrence = overriddenOccurrences.find(
                ({ scheduledDate }) => scheduledDate === date,
            );
            if (occurrence?.isSkipped) {
                return [];
            }
            const isMoved = occurrence && occurrence.date !== occurrence.baseDate;
            return isMoved ? occurrence.date : shiftDate(schedule, date);
        })
        .sort()
        .slice(0, limit);
}

/**
 * Returns the shown date of the last payment of an end with a `paymentCount`. It is null for any
 * other end, without an anchor date, and when that payment would be after MAX_DATE.
 */
export function findLastPaymentDate({ end, ...schedule }) {
    if (!end?.paymentCount || !hasDates(schedule)) {
        return null;
    }
    const range = { fromDate: schedule.anchorDate, limit: end.paymentCount };
    const lastDate = listScheduledDates({ ...schedule, endDate: MAX_DATE }, range)[
        end.paymentCount - 1
    ];
    return lastDate ? shiftDate(schedule, lastDate) : null;
}
