/** What the editor shows of the records as they are now. Its form holds only the user's edits. */
import { createSelector } from '@reduxjs/toolkit';

import {
    createPreviewContext,
    EditError,
    findSeries,
    getSeriesValues,
    listOverriddenOccurrences,
    summarizeSeries,
    updateSeries,
} from '../../../records';
import { applyChangeSet } from '../../../records/changeSet';
import { selectRecords } from '../../../store/selectors';
import { selectToday } from '../../../store/sessionSlice';

const UNSTORED_SERIES = {
    values: { firstAmount: null, amountChanges: [], payments: [] },
    summary: { next: null, postponed: [], isEnded: false, hasPast: false },
    overriddenOccurrences: [],
};

function summarizeOneSeries(records, seriesId, today) {
    return summarizeSeries(records, { today, seriesIds: [seriesId] })[seriesId];
}

/**
 * `(state, seriesId)`: `{values, summary, overriddenOccurrences}`. A new or deleted series has
 * empty lists.
 */
export const selectStoredSeries = createSelector(
    [selectRecords, selectToday, (_state, seriesId) => seriesId],
    (records, today, seriesId) =>
        findSeries(records, seriesId)
            ? {
                  values: getSeriesValues(records, seriesId, { today }),
                  summary: summarizeOneSeries(records, seriesId, today),
                  overriddenOccurrences: listOverriddenOccurrences(records, seriesId),
              }
            : UNSTORED_SERIES,
);

/** Returns the next SeriesOccurrence after the SeriesUpdate `input`, or null if that is refused. */
export function previewNextOccurrence(records, input, today) {
    try {
        const changeSet = updateSeries(records, input, createPreviewContext(today));
        return summarizeOneSeries(applyChangeSet(records, changeSet), input.id, today).next;
    } catch (error) {
        if (error instanceof EditError) {
            return null;
        }
        throw error;
    }
}
