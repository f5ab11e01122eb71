/**
 * The values of the series editor.
 *
 * @typedef {object} SeriesValues
 * @property {string} [id]
 * @property {boolean} [isExisting] Makes a save fail if the series has been deleted meanwhile.
 * @property {string} accountId The source account of a transfer.
 * @property {'income'|'bill'|'allocation'|'transfer'} type
 * @property {string} name
 * @property {number|null} amount The amount at `nextDate`; null for irregular income.
 * @property {string} frequency
 * @property {string|null} nextDate A scheduled date, before any shift; null for irregular income.
 * @property {number|null} [dayA] For a monthly series, null selects the day of `nextDate`.
 * @property {number|null} [dayB]
 * @property {number} [intervalCount]
 * @property {'none'|'before'|'after'} [weekendShift]
 * @property {string|null} [endDate]
 * @property {boolean} [startsPayCycle]
 * @property {string|null} [goalId]
 * @property {string|null} [toAccountId]
 * @property {{effectiveFrom: string, amount: number}[]} [adjustments] Every amount after the first.
 * @property {{id?: string, date: string, amount: number}[]} [irregularPays] Past and future pay.
 */
import { listScheduledDates } from '../forecast';
import { getDayOfMonth } from '../utils/calendar';
import { sortByField } from '../utils/collections';
import { EditError } from './EditError';
import { findRecord, getSeriesType, requireRecord } from './recordQueries';
import { hasScheduledDate, splitScheduledDates } from './seriesHistory';
import { readSeriesState, removeUnusedChildren } from './seriesState';

export const DEFAULT_SERIES_VALUES = {
    amount: null,
    nextDate: null,
    dayA: null,
    dayB: null,
    intervalCount: 1,
    weekendShift: 'none',
    endDate: null,
    startsPayCycle: true,
    goalId: null,
    toAccountId: null,
    adjustments: [],
    irregularPays: [],
};

/** Returns the amount that ascending `segments` give to `date`. */
export function getAmountOnDate(segments, date) {
    const segment = segments.filter(({ effectiveFrom }) => effectiveFrom <= date).pop();
    return (segment ?? segments[0])?.amount ?? null;
}

/**
 * Returns the schedule that starts at `values.nextDate`, with defaults in the fields that its
 * frequency does not use. The editor passes it to `listScheduledDates` to preview dates.
 */
export function createSchedule(values) {
    const { frequency, nextDate, dayA, dayB, intervalCount, weekendShift, endDate } = values;
    const hasInterval = frequency === 'weekly' || frequency === 'monthly';
    const hasDays = frequency === 'monthly' || frequency === 'semimonthly';
    const isIrregular = frequency === 'irregular';
    return {
        frequency,
        anchorDate: isIrregular ? null : nextDate,
        dayA: hasDays ? (dayA ?? getDayOfMonth(nextDate)) : null,
        dayB: frequency === 'semimonthly' ? dayB : null,
        intervalCount: hasInterval ? (intervalCount ?? 1) : 1,
        weekendShift: isIrregular ? 'none' : (weekendShift ?? 'none'),
        endDate: frequency === 'once' ? null : (endDate ?? null),
    };
}

/** Returns the fields of a record that decide which balances and goals the series affects. */
export function createLinkFields({ type, accountId, goalId, toAccountId }) {
    if (type === 'income') {
        return { accountId };
    }
    return type === 'transfer'
        ? { accountId, type, goalId: null, toAccountId }
        : { accountId, type, goalId, toAccountId: null };
}

/** Returns the current schedule's next date that is not skipped, or its last date if it has ended. */
function findNextDate(state, today) {
    const { record, overrides } = state;
    const isSkipped = (date) =>
        overrides.some(({ originalDate, skipped }) => skipped && originalDate === date);
    const { upcomingDates } = splitScheduledDates(state, today);
    const currentDates = upcomingDates.filter((date) => hasScheduledDate(record, date));
    const pastRange = { fromDate: record.anchorDate, toDate: record.endDate ?? today };
    return (
        currentDates.find((date) => !isSkipped(date)) ??
        currentDates[0] ??
        listScheduledDates(record, pastRange).pop() ??
        record.anchorDate
    );
}

/**
 * Returns the editor's initial values for a stored series. An ended series has its last date as
 * `nextDate`; removing its `endDate` resumes it with the first date after today.
 *
 * @returns {SeriesValues}
 * @throws {EditError} seriesNotFound
 */
export function getSeriesValues(records, seriesId, { today }) {
    const state = removeUnusedChildren(readSeriesState(records, seriesId));
    const { record } = state;
    const isIrregular = record.frequency === 'irregular';
    const nextDate = isIrregular ? null : findNextDate(state, today);
    const segments = isIrregular ? [] : state.segments;
    return {
        id: record.id,
        isExisting: true,
        accountId: record.accountId,
        type: getSeriesType(record),
        name: record.name,
        amount: getAmountOnDate(segments, nextDate),
        frequency: record.frequency,
        nextDate,
        dayA: record.dayA,
        dayB: record.dayB,
        intervalCount: record.intervalCount,
        weekendShift: record.weekendShift,
        endDate: record.endDate,
        startsPayCycle: record.startsPayCycle ?? true,
        goalId: findRecord(records, 'savingsGoals', record.goalId)?.id ?? null,
        toAccountId: record.toAccountId ?? null,
        adjustments: segments
            .slice(1)
            .map(({ effectiveFrom, amount }) => ({ effectiveFrom, amount })),
        irregularPays: sortByField(state.irregularPays, 'date').map(({ id, date, amount }) => ({
            id,
            date,
            amount,
        })),
    };
}

/** @throws {EditError} When `values` links accounts or a goal that cannot be linked. */
export function checkSeriesLinks(records, values) {
    const { accountId, type, goalId, toAccountId } = createLinkFields(values);
    const account = requireRecord(records, 'accounts', accountId);
    if (goalId && requireRecord(records, 'savingsGoals', goalId).accountId !== accountId) {
        throw new EditError('goalInOtherAccount');
    }
    if (type !== 'transfer') {
        return;
    }
    if (toAccountId === null || toAccountId === accountId) {
        throw new EditError('destinationRequired');
    }
    const destination = requireRecord(records, 'accounts', toAccountId);
    if (destination.currency !== account.currency) {
        throw new EditError('transferCurrencyMismatch', {
            fromCurrency: account.currency,
            toCurrency: destination.currency,
        });
    }
}
