/**
 * A series with its child records. Edits transform a state, and `createSeriesChangeSet` turns the
 * result into a change set. A segment or override that an edit adds has no id until then.
 *
 * @typedef {object} SeriesState
 * @property {object} record The income source or expense.
 * @property {object[]} segments Ascending by `effectiveFrom`.
 * @property {object[]} overrides
 * @property {{id: string, date: string, amount: number}[]} irregularPays
 * @property {object} statusReader The result of createStatusReader for the stored records.
 * @property {object} paymentReader The result of createPaymentReader for the stored records.
 */
import isEqual from 'fast-deep-equal';

import {
    createOccurrenceReader,
    createPaymentReader,
    createStatusReader,
    getSeriesType,
    indexChildRecords,
} from '../forecast';
import { sortByField } from '../utils/collections';
import { createDeletions, createUpserts, mergeChangeSets } from './changeSet';
import { EditError } from './EditError';
import { deriveRecordId } from './recordIds';
import { findSeries } from './recordQueries';

const ID_DATE_FIELDS = { amountSegments: 'effectiveFrom', overrides: 'originalDate' };

export const EMPTY_OVERRIDE = { newDate: null, newAmount: null, skipped: false };

export function listSchedules(record) {
    return [...record.previousSchedules, record];
}

/** @returns {SeriesState[]} The state of each of `seriesRecords`. */
export function readSeriesStates(records, seriesRecords) {
    const { segments, overrides, irregularPays } = indexChildRecords(records);
    const statusReader = createStatusReader(records);
    const paymentReader = createPaymentReader(records);
    return seriesRecords.map((record) => ({
        record,
        segments: sortByField(segments.get(record.id) ?? [], 'effectiveFrom'),
        overrides: overrides.get(record.id) ?? [],
        irregularPays: irregularPays.get(record.id) ?? [],
        statusReader,
        paymentReader,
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

export function setRecordFields(state, fields) {
    return { ...state, record: { ...state.record, ...fields } };
}

/** Returns `state` as record tables, with the parent fields of its children filled in. */
function toTables({ record, segments, overrides, irregularPays }) {
    const isIncome = getSeriesType(record) === 'income';
    const parentFields = { seriesId: record.id, seriesKind: isIncome ? 'income' : 'expense' };
    return {
        incomeSources: isIncome ? [record] : [],
        expenses: isIncome ? [] : [record],
        amountSegments: segments.map((segment) => ({ ...segment, ...parentFields })),
        overrides: overrides.map((override) => ({ ...override, seriesId: record.id })),
        irregularPays: irregularPays.map((pay) => ({ ...pay, incomeSourceId: record.id })),
    };
}

/** Returns the result of createOccurrenceReader for `state`. */
export function readOccurrences(state) {
    return createOccurrenceReader(state.record, indexChildRecords(toTables(state)));
}

export function getOverrideKey({ record }, { originalDate }) {
    return `${record.id}:${originalDate}`;
}

/** Merges `fields` into the override of `originalDate`. An override left empty is removed. */
export function setOverride(state, originalDate, fields) {
    const storedOverride = state.overrides.find((entry) => entry.originalDate === originalDate);
    const override = { originalDate, ...EMPTY_OVERRIDE, ...storedOverride, ...fields };
    const isEmpty = !override.skipped && override.newDate === null && override.newAmount === null;
    const otherOverrides = state.overrides.filter((entry) => entry !== storedOverride);
    return { ...state, overrides: isEmpty ? otherOverrides : [...otherOverrides, override] };
}

/** Removes the overrides and irregular pay that belong to no occurrence. */
export function removeUnusedChildren(state) {
    const { findByKey } = readOccurrences(state);
    return {
        ...state,
        overrides: state.overrides.filter((override) => findByKey(getOverrideKey(state, override))),
        irregularPays: state.irregularPays.filter(({ id }) => findByKey(id)),
    };
}

/** A child without an id replaces the stored one of its date, or else derives its id. */
function identifyRecord(table, record, storedRecords) {
    if (record.id) {
        return record;
    }
    const dateField = ID_DATE_FIELDS[table];
    const stored = storedRecords.find((other) => other[dateField] === record[dateField]);
    return { id: deriveRecordId(table, record.seriesId, record[dateField]), ...stored, ...record };
}

/**
 * Returns the change set that replaces `storedState` with `state`. Either can be null. It omits
 * unchanged records, so that undoing it does not revert their later edits.
 */
export function createSeriesChangeSet(storedState, state) {
    const storedTables = storedState && toTables(storedState);
    const tables = state && toTables(state);
    const changeSets = Object.keys(tables ?? storedTables).flatMap((table) => {
        const storedRecords = storedTables?.[table] ?? [];
        const nextRecords = (tables?.[table] ?? []).map((record) =>
            identifyRecord(table, record, storedRecords),
        );
        const storedById = new Map(storedRecords.map((record) => [record.id, record]));
        const nextIds = new Set(nextRecords.map(({ id }) => id));
        const removedRecords = storedRecords.filter(({ id }) => !nextIds.has(id));
        const changedRecords = nextRecords.filter(
            (record) => !isEqual(record, storedById.get(record.id)),
        );
        return [createDeletions(table, removedRecords), createUpserts(table, changedRecords)];
    });
    return mergeChangeSets(...changeSets);
}
