/**
 * Edits of an income source, bill, allocation or transfer. An input holds only what the user
 * changed, and is applied to the records as they are at the moment of the save.
 *
 * @typedef {object} SeriesUpdate
 * @property {string} id
 * @property {string} [name] Also `icon`, `startsPayCycle` and `isEverydaySpending`.
 * @property {object} [links] Some of `type`, `accountId`, `goalId` and `toAccountId`.
 * @property {object} [schedule] Every schedule field but `endDate`.
 * @property {{date: string}|{paymentCount: number}|null} [end]
 * @property {number} [amount]
 * @property {{date: string, amount: number|null, yearlyIncreasePct?: number}[]} [addedAmountChanges]
 *     With a null `amount`, the amount before `date` rises on it and on each anniversary.
 * @property {string[]} [removedAmountChanges] Their `effectiveFrom` dates.
 * @property {{date: string, amount: number}[]} [addedPayments]
 * @property {{id: string, date?: string, amount?: number}[]} [changedPayments]
 * @property {string[]} [removedPaymentIds]
 * @property {'future'|'today'|'since'|'all'} [applyTo] With the default, 'future', no past
 *     occurrence changes but the payments that the input names. 'today' also lets a new schedule
 *     have a date today, and 'since' also corrects the amount back to its last change.
 * @property {string[]} [includedAccountIds] See createRevisionChangeSet.
 */
import { MAX_SERIES_COUNT } from '../constants/limits';
import { DEFAULT_SCHEDULE_FIELDS } from '../constants/scheduleFields';
import {
    findDateFrom,
    getSeriesType,
    getShownEndDate,
    listSeries,
    resolveEndDate,
} from '../forecast';
import { addDays, countDaysBetween } from '../utils/calendar';
import { mergeChangeSets } from './changeSet';
import { EditError } from './EditError';
import { applyPayments } from './irregularPayments';
import { getDefaultStartsPayCycle } from './paydayDefault';
import { isOpenIrregular, pickChangedFields } from './recordQueries';
import { nameScenarioChanges } from './scenarioEdits';
import { carrySegments, findCounterpartDate, replaceAllSchedules } from './scheduleCorrection';
import { pickSchedule } from './schemas';
import { applyAmounts } from './seriesAmounts';
import {
    changeAllLinks,
    changeFutureLinks,
    checkLinks,
    createLinks,
    mergeLinks,
} from './seriesLinks';
import { createRevisionChangeSet } from './seriesMoves';
import { keepOutOfOrderPayments, splitOccurrences } from './seriesPast';
import {
    changeFutureEndDate,
    replaceFutureSchedule,
    setSchedules,
    stopSeries,
} from './seriesSchedule';
import {
    createSeriesChangeSet,
    getOverrideKey,
    listSchedules,
    readSeriesState,
    readSeriesStates,
    removeUnusedChildren,
    setRecordFields,
} from './seriesState';
import { findEditorDates } from './seriesValues';

function pickLabelFields(input, isIncome) {
    const flagField = isIncome ? 'startsPayCycle' : 'isEverydaySpending';
    return pickChangedFields({ ...input, name: input.name?.trim() }, ['name', 'icon', flagField]);
}

function createSchedule(fields, end, today) {
    const schedule = {
        ...DEFAULT_SCHEDULE_FIELDS,
        ...pickSchedule(fields),
        anchorDate: fields.anchorDate ?? today,
    };
    return { ...schedule, endDate: resolveEndDate(schedule, end) };
}

function checkHasDate({ record }) {
    const hasDate = listSchedules(record).some(
        (schedule) =>
            schedule.frequency === 'irregular' || findDateFrom(schedule, schedule.anchorDate),
    );
    if (!hasDate) {
        const { anchorDate: nextDate, endDate } = record;
        throw new EditError('endBeforeNextDate', { nextDate, endDate });
    }
}

/**
 * Adds a series. Its input has `type`, `accountId`, `name` and `schedule`, and can have `goalId`,
 * `toAccountId` and the fields of a SeriesUpdate that add something.
 *
 * @throws {EditError}
 */
export function createSeries(records, input, { today, createId }) {
    if (listSeries(records).length >= MAX_SERIES_COUNT) {
        throw new EditError('tooManySeries', { limit: MAX_SERIES_COUNT });
    }
    const isIncome = input.type === 'income';
    const links = createLinks(input);
    checkLinks(records, links);
    const paydayQuery = { accountId: links.accountId, frequency: input.schedule.frequency, today };
    const record = {
        id: input.id ?? createId(),
        icon: null,
        ...(isIncome
            ? { startsPayCycle: getDefaultStartsPayCycle(records, paydayQuery) }
            : { isEverydaySpending: false }),
        ...pickLabelFields(input, isIncome),
        ...links,
        previousLinks: [],
        ...createSchedule(input.schedule, input.end ?? null, today),
        previousSchedules: [],
    };
    const [emptyState] = readSeriesStates(records, [record]);
    checkHasDate(emptyState);
    const amountState = applyAmounts(
        emptyState,
        { ...input, applyTo: 'all' },
        { lastPastDate: today },
    );
    const revision = { storedState: null, state: applyPayments(amountState, input, createId) };
    return createRevisionChangeSet(records, revision, input.includedAccountIds, today);
}

/**
 * Returns `{state}` with `input.schedule` and `input.end`. When every date is replaced, it also has
 * `findCounterpartKey` and the `delayDayCount` of findCounterpartDate.
 */
function applySchedule(state, input, { nextDate, lastPastDate, today }) {
    const { record } = state;
    const { applyTo } = input;
    if (!input.schedule) {
        if (input.end === undefined) {
            return { state };
        }
        const anchorDate = input.end?.paymentCount ? nextDate : record.anchorDate;
        const endDate = resolveEndDate({ ...record, anchorDate }, input.end);
        return {
            state:
                applyTo === 'all'
                    ? setSchedules(state, { endDate }, record.previousSchedules)
                    : changeFutureEndDate(state, endDate, lastPastDate),
        };
    }
    const hasStoredEnd = record.endDate !== null && record.frequency !== 'once';
    const storedEnd = hasStoredEnd ? { date: getShownEndDate(record) } : null;
    const schedule = createSchedule(
        input.schedule,
        input.end === undefined ? storedEnd : input.end,
        today,
    );
    if (applyTo !== 'all') {
        return { state: replaceFutureSchedule(state, schedule, lastPastDate) };
    }
    const delayDayCount = Math.max(countDaysBetween(nextDate, schedule.anchorDate), 0);
    const correctedState = replaceAllSchedules(state, schedule, delayDayCount, lastPastDate);
    const findCounterpartKey = (scheduledDate) => {
        const originalDate = findCounterpartDate(
            correctedState.record,
            scheduledDate,
            delayDayCount,
        );
        return originalDate && getOverrideKey(state, { originalDate });
    };
    return { state: correctedState, findCounterpartKey, delayDayCount };
}

function applyLinks(state, links, applyTo, lastPastDate) {
    if (applyTo === 'all') {
        return changeAllLinks(state, links);
    }
    const hasUpcoming =
        isOpenIrregular(state.record, lastPastDate) ||
        splitOccurrences(state, lastPastDate).nextDate;
    if (!hasUpcoming) {
        throw new EditError('noUpcomingOccurrence');
    }
    return changeFutureLinks(state, links, lastPastDate);
}

/**
 * @param {object} records
 * @param {SeriesUpdate} input
 * @param {import('./changeSet').EditContext} context
 * @returns {import('./seriesMoves').Revision}
 * @throws {EditError}
 */
export function reviseSeries(records, input, { today, createId }) {
    const { applyTo } = input;
    const lastPastDate = applyTo === 'today' ? addDays(today, -1) : today;
    const storedState = readSeriesState(records, input.id);
    const { record } = storedState;
    const links = mergeLinks(records, record, input.links);
    const { nextDate, amountDate } = findEditorDates(storedState, today);
    const labelFields = pickLabelFields(input, getSeriesType(record) === 'income');
    const labeledState = setRecordFields(storedState, labelFields);

    const isScheduleChanged = input.schedule !== undefined || input.end !== undefined;
    const {
        state: scheduledState,
        findCounterpartKey,
        delayDayCount,
    } = applySchedule(
        isScheduleChanged ? removeUnusedChildren(labeledState) : labeledState,
        input,
        { nextDate, lastPastDate, today },
    );
    let state = applyAmounts(scheduledState, input, { shownDate: amountDate, lastPastDate });
    if (findCounterpartKey) {
        state = carrySegments(storedState, state, delayDayCount, lastPastDate);
    }
    state = applyPayments(state, input, createId);
    if (isScheduleChanged) {
        checkHasDate(state);
        state = removeUnusedChildren(state);
    }
    if (applyTo !== 'all') {
        state = keepOutOfOrderPayments(storedState, state, lastPastDate);
    }
    state = links ? applyLinks(state, links, applyTo, lastPastDate) : state;
    return { storedState, state, findCounterpartKey };
}

/** Applies a SeriesUpdate. @throws {EditError} */
export function updateSeries(records, input, context) {
    const revision = reviseSeries(records, input, context);
    return createRevisionChangeSet(records, revision, input.includedAccountIds, context.today);
}

/** "Stop from now on": keeps the past of the series `id` and removes what is upcoming. */
export function endSeries(records, { id }, { today }) {
    const state = readSeriesState(records, id);
    return createSeriesChangeSet(state, stopSeries(state, today));
}

/** Deletes the series `id` with its history: segments, overrides and irregular pay. */
export function deleteSeries(records, { id }) {
    const state = readSeriesState(records, id);
    return mergeChangeSets(
        createSeriesChangeSet(state, null),
        nameScenarioChanges(records, state.record),
    );
}
