/**
 * A series with its child records. Edits transform a state, and `writeSeriesState` turns the
 * result into a change set. A segment or override that an edit adds has no id until then.
 *
 * @typedef {object} SeriesState
 * @property {object} record The income source or expense.
 * @property {{effectiveFrom: string, amount: number}[]} segments Ascending by `effectiveFrom`.
 * @property {object[]} overrides
 * @property {{id: string, date: string, amount: number}[]} irregularPays
 */
import { indexChildRecords, listSeriesOccurrences } from '../forecast';
import { addMonths, getLatestDate, MIN_DATE, MONTHS_PER_YEAR } from '../utils/calendar';
import { sortByField } from '../utils/collections';
import { createDeletions, createUpserts, mergeChangeSets } from './changeSet';
import { EditError } from './EditError';
import { deriveRecordId } from './recordIds';
import { findSeries, getSeriesType } from './recordQueries';

export const EMPTY_OVERRIDE = { newDate: null, newAmount: null, skipped: false };

export function listSchedules(record) {
    return [...record.previousSchedules, record];
}

/** @returns {SeriesState[]} The state of each of `seriesRecords`. */
export function readSeriesStates(records, seriesRecords) {
    const { segments, overrides, irregularPays } = indexChildRecords(records);
    return seriesRecords.map((record) => ({
        record,
        segments: sortByField(segments.get(record.id) ?? [], 'effectiveFrom'),
        overrides: overrides.get(record.id) ?? [],
        irregularPays: irregularPays.get(record.id) ?? [],
    }));
}

/** @returns {SeriesState} @throws {EditError} seriesNotFound */
export function readSeriesState(records, seriesId) {
    const record = findSeries(records, seriesId);
    if (!record) {
        throw new EditError('seriesNotFound', { id: seriesId });
    }
    return readSeriesStates(records, [record])[0];
}

/** Returns `state` as record tables, with the parent fields of its children filled in. */
function toTables({ record, segments, overrides, irregularPays }) {
    const isIncome = getSeriesType(record) === 'income';
    const seriesKind = isIncome ? 'income' : 'expense';
    return {
        incomeSources: isIncome ? [record] : [],
        expenses: isIncome ? [] : [record],
        amountSegments: segments.map((segment) => ({
            ...segment,
            seriesId: record.id,
            seriesKind,
        })),
        overrides: overrides.map((override) => ({ ...override, seriesId: record.id })),
        irregularPays: irregularPays.map((pay) => ({ ...pay, incomeSourceId: record.id })),
    };
}

/** Lists the occurrences of `state` whose final date is in `range`, including skipped ones. */
export function listOccurrencesInRange(state, range) {
    return listSeriesOccurrences(toTables(state), state.record.id, range);
}

/**
 * Lists the occurrences of `state` by scheduled date, including skipped ones. The list reaches
 * past every stored date and `throughDate` by at least one step of the schedule.
 */
export function listAllOccurrences(state, throughDate = MIN_DATE) {
    const latestDate = getLatestDate([
        throughDate,
        ...listSchedules(state.record).map(({ anchorDate }) => anchorDate),
        ...state.overrides.flatMap(({ originalDate, newDate }) => [originalDate, newDate ?? '']),
        ...state.irregularPays.map(({ date }) => date),
    ]);
    const { frequency, intervalCount } = state.record;
    const maxStepMonthCount = frequency === 'yearly' ? MONTHS_PER_YEAR : intervalCount;
    const range = {
        fromDate: addMonths(MIN_DATE, -1),
        toDate: addMonths(latestDate, maxStepMonthCount + 1),
    };
    return sortByField(listOccurrencesInRange(state, range), 'scheduledDate');
}

/** Merges `fields` into the override of `originalDate`. An override left empty is removed. */
export function setOverride(state, originalDate, fields) {
    const storedOverride = state.overrides.find((entry) => entry.originalDate === originalDate);
    const override = { originalDate, ...EMPTY_OVERRIDE, ...storedOverride, ...fields };
    const isEmpty = !override.skipped && override.newDate === null && override.newAmount === null;
    const otherOverrides = state.overrides.filter((entry) => entry.originalDate !== originalDate);
    return { ...state, overrides: isEmpty ? otherOverrides : [...otherOverrides, override] };
}

/** Removes the overrides and irregular pay that belong to no occurrence. */
export function removeUnusedChildren(state) {
    const keys = new Set(listAllOccurrences(state).map(({ key }) => key));
    return {
        ...state,
        overrides: state.overrides.filter(({ originalDate }) =>
            keys.has(`${state.record.id}:${originalDate}`),
        ),
        irregularPays: state.irregularPays.filter(({ id }) => keys.has(id)),
    };
}

const ID_DATE_FIELDS = { amountSegments: 'effectiveFrom', overrides: 'originalDate' };

/**
 * Returns the change set that replaces `storedState` with `state`. Either can be null. It omits
 * unchanged records, so that undoing it does not revert their later edits.
 */
export function writeSeriesState(storedState, state) {
    const storedTables = storedState && toTables(storedState);
    const tables = state && toTables(state);
    const changeSets = Object.keys(tables ?? storedTables).flatMap((table) => {
        const storedRecords = storedTables?.[table] ?? [];
        const nextRecords = (tables?.[table] ?? []).map((record) => ({
            ...record,
            id: record.id ?? deriveRecordId(table, record.seriesId, record[ID_DATE_FIELDS[table]]),
        }));
        const nextIds = new Set(nextRecords.map(({ id }) => id));
        const storedJson = new Set(storedRecords.map((record) => JSON.stringify(record)));
        const removedRecords = storedRecords.filter(({ id }) => !nextIds.has(id));
        const changedRecords = nextRecords.filter(
            (record) => !storedJson.has(JSON.stringify(record)),
        );
        return [createDeletions(table, removedRecords), createUpserts(table, changedRecords)];
    });
    return mergeChangeSets(...changeSets);
}
