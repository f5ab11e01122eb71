/** What the lists and the editor show of a series. */
import {
    findDateFrom,
    getAmountStep,
    getSeriesType,
    getShownEndDate,
    getShownStartDate,
    hasScheduledDate,
    isRepeating,
    listSeries,
    toScheduledStartDate,
} from '../forecast';
import { addDays, getLatestDate, MAX_DATE } from '../utils/calendar';
import { sortByField } from '../utils/collections';
import { readSettledOccurrences } from './debtPayments';
import { isOpenIrregular, listOpenGoals } from './recordQueries';
import { pickSchedule } from './schemas';
import { isIncreaseSegment } from './seriesAmounts';
import {
    BEFORE_FIRST_DATE,
    isEarly,
    isPast,
    listNamedOccurrences,
    splitOccurrences,
} from './seriesPast';
import { readOccurrences, readSeriesState, readSeriesStates } from './seriesState';

/**
 * @typedef {object} SeriesSummary
 * @property {object|null} next The first SeriesOccurrence that is neither past nor skipped.
 * @property {object|null} last Without `next`, the last payment of a series that is not irregular.
 * @property {object[]} postponed Those that have been due, and were moved to after today.
 * @property {number|null} amount The amount of `next`, or else of `last`.
 * @property {number} yearlyIncreasePct The first increase that applies from `next` on, or 0.
 * @property {boolean} isEnded Irregular income has not ended just because no pay is entered.
 * @property {boolean} isPaidOff It has ended because the loan that it pays is paid off.
 * @property {boolean} hasPast
 * @property {{count: number, total: number}|null} remaining For a repeating series with an end.
 */

function findYearlyIncreasePct({ record, segments }, { scheduledDate }) {
    const segment = segments.find(
        ({ effectiveFrom, yearlyIncreasePct }, index) =>
            yearlyIncreasePct > 0 &&
            effectiveFrom <= (record.endDate ?? MAX_DATE) &&
            (segments[index + 1]?.effectiveFrom ?? MAX_DATE) > scheduledDate,
    );
    return segment?.yearlyIncreasePct ?? 0;
}

function summarizeState(state, today) {
    const { record } = state;
    const reader = readSettledOccurrences(state);
    const isUpcoming = (occurrence) => !occurrence.isSkipped && !isPast(state, occurrence, today);
    const next = reader.findAfter(today, isUpcoming) ?? null;
    const namedPast = listNamedOccurrences(state, reader).filter(
        (occurrence) => !occurrence.isSkipped && occurrence.date > today && !isUpcoming(occurrence),
    );
    const early = namedPast.filter((occurrence) => isEarly(state, occurrence));
    const postponed = namedPast.filter((occurrence) => !early.includes(occurrence));
    const isIrregular = record.frequency === 'irregular';
    const findLastPayment = () =>
        [...reader.listBetween(BEFORE_FIRST_DATE, today), ...sortByField(namedPast, 'date')]
            .filter(({ isSkipped }) => !isSkipped)
            .pop();
    const sumRemaining = () =>
        early.reduce(
            ({ count, total }, { amount }) => ({ count: count - 1, total: total - amount }),
            reader.sumBetween(addDays(today, 1), MAX_DATE),
        );
    const last = next || isIrregular ? null : (findLastPayment() ?? null);
    const hasEnd = record.endDate !== null && isRepeating(record);
    const isEnded = !next && postponed.length === 0 && !isOpenIrregular(record, today);
    const isLoanPayment = state.paymentReader.findDebt(record)?.type === 'loan';
    return {
        next,
        last,
        postponed,
        amount: (next ?? last)?.amount ?? null,
        yearlyIncreasePct: next && isRepeating(record) ? findYearlyIncreasePct(state, next) : 0,
        isEnded,
        isPaidOff:
            isEnded &&
            isLoanPayment &&
            readOccurrences(state).findAfter(today, isUpcoming) !== undefined,
        hasPast: namedPast.length > 0 || reader.sumBetween(BEFORE_FIRST_DATE, today).count > 0,
        remaining: hasEnd ? sumRemaining() : null,
    };
}

/** @returns {Object<string, SeriesSummary>} By series id, for `seriesIds` or for every series. */
export function summarizeSeries(records, { today, seriesIds }) {
    const idSet = seriesIds && new Set(seriesIds);
    const seriesRecords = listSeries(records).filter(({ id }) => idSet?.has(id) ?? true);
    return Object.fromEntries(
        readSeriesStates(records, seriesRecords).map((state) => [
            state.record.id,
            summarizeState(state, today),
        ]),
    );
}

/**
 * Returns the scheduled dates that the editor stands on. `nextDate` is the current schedule's first
 * upcoming date or, when it has none, the date on which it would resume. `amountDate` is the same,
 * or the last past date when nothing is upcoming.
 */
export function findEditorDates(state, today) {
    const { record } = state;
    const next = readOccurrences(state).findAfter(
        today,
        (occurrence) =>
            !occurrence.isSkipped &&
            !occurrence.isIrregular &&
            !isPast(state, occurrence, today) &&
            hasScheduledDate(record, occurrence.scheduledDate),
    );
    if (next) {
        return { nextDate: next.scheduledDate, amountDate: next.scheduledDate };
    }
    const { boundaryDate } = splitOccurrences(state, today);
    const firstDate = getLatestDate([
        addDays(boundaryDate, 1),
        toScheduledStartDate(record, addDays(today, 1)),
    ]);
    const nextDate = findDateFrom({ ...record, endDate: null }, firstDate) ?? record.anchorDate;
    return { nextDate, amountDate: boundaryDate };
}

function listAmountChanges({ record, segments }) {
    return segments
        .map(({ effectiveFrom, amount, yearlyIncreasePct }, index) => ({
            effectiveFrom,
            date: getShownStartDate(record, effectiveFrom),
            amount,
            yearlyIncreasePct,
            isIncrease: isIncreaseSegment(segments, index),
        }))
        .slice(1);
}

/**
 * Returns the editor's initial values for a stored series.
 *
 * - `schedule` has no `endDate`, and its `anchorDate` is the `nextDate` of findEditorDates.
 * - `amountChanges` are the segments after that of `firstAmount`, identified by `effectiveFrom` and
 *   shown on `date`. `isIncrease` marks one that only starts a yearly increase, first on it.
 * - With the `paymentRule` 'statement', no payment uses the amounts.
 * - `payments` are the irregular ones, which remain when the series gets a schedule.
 *
 * @throws {EditError} seriesNotFound
 */
export function getSeriesValues(records, seriesId, { today }) {
    const state = readSeriesState(records, seriesId);
    const { record } = state;
    const isIrregular = record.frequency === 'irregular';
    const { nextDate, amountDate } = findEditorDates(state, today);
    const { endDate, ...schedule } = pickSchedule(record);
    const { findByKey } = readOccurrences(state);
    return {
        id: record.id,
        type: getSeriesType(record),
        accountId: record.accountId,
        goalId: listOpenGoals(records).find(({ id }) => id === record.goalId)?.id ?? null,
        toAccountId: record.toAccountId ?? null,
        paymentRule: record.paymentRule ?? 'fixed',
        name: record.name,
        icon: record.icon,
        startsPayCycle: record.startsPayCycle ?? false,
        isEverydaySpending: record.isEverydaySpending ?? false,
        schedule: { ...schedule, anchorDate: isIrregular ? null : nextDate },
        end: endDate && { date: getShownEndDate(record) },
        amount: isIrregular ? null : getAmountStep(state.segments, amountDate).amount,
        firstAmount: isIrregular ? null : state.segments[0].amount,
        amountChanges: isIrregular ? [] : listAmountChanges(state),
        payments: sortByField(state.irregularPays, 'date')
            .filter(({ id }) => findByKey(id))
            .map(({ id, date, amount }) => ({ id, date, amount })),
    };
}
