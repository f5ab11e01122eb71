/** The items of "Changed on two phones", and their answers. */
import { createSelector, createSlice } from '@reduxjs/toolkit';

import { findParent, indexRecords } from '../../services/sync/conflicts/references';
import {
    confirmOutcome,
    findItemEntry,
    groupItemsByStatus,
} from '../../services/sync/conflicts/reviewItems';
import { commitLocalChanges } from '../commits';
import { recordsLoaded, rowsCommitted } from '../recordsSlice';
import { selectRecords, selectStoredRecords } from '../selectors';

const NO_ITEMS = [];

function removeItems(items, ids) {
    return items.filter(({ id }) => !ids.includes(id));
}

/** A mirror of the stored review items, oldest first. */
const reviewSlice = createSlice({
    name: 'review',
    initialState: NO_ITEMS,
    reducers: { reviewItemsDeleted: (items, { payload: ids }) => removeItems(items, ids) },
    extraReducers: (builder) => {
        builder.addCase(recordsLoaded, (_items, { payload }) => payload.reviewItems ?? NO_ITEMS);
        builder.addCase(rowsCommitted, (items, { payload: { reviewItems = NO_ITEMS } }) => {
            const newItems = new Map(reviewItems.map((item) => [item.id, item]));
            return newItems.size === 0
                ? items
                : [...removeItems(items, [...newItems.keys()]), ...newItems.values()];
        });
    },
});

const { reviewItemsDeleted } = reviewSlice.actions;
export const reviewReducer = reviewSlice.reducer;

const selectVisibleEntries = createSelector(selectRecords, indexRecords);

const selectItemsByStatus = createSelector(
    [
        (state) => state.review,
        createSelector(selectStoredRecords, indexRecords),
        selectVisibleEntries,
    ],
    groupItemsByStatus,
);

/** Without any item, no record is indexed. */
function selectItems(state, status) {
    return state.review.length === 0 ? NO_ITEMS : selectItemsByStatus(state)[status];
}

/** The items that have a question for the user. */
export const selectReviewItems = (state) => selectItems(state, 'open');

export const selectSettledItems = (state) => selectItems(state, 'settled');

/**
 * Each open item as `{item, entry, ancestors}`: the `{table, id, record}` that it is about, and
 * those above it, nearest first.
 */
export const selectReviewSubjects = createSelector(
    [selectReviewItems, selectVisibleEntries],
    (items, visibleEntries) => {
        const listAncestors = (entry) => {
            const parent = findParent(entry, visibleEntries);
            return parent ? [parent, ...listAncestors(parent)] : [];
        };
        return items.map((item) => {
            const entry = findItemEntry(item, visibleEntries);
            return { item, entry, ancestors: listAncestors(entry) };
        });
    },
);

/** Deletes the items that an edit has settled, so that a later edit cannot reopen them. */
export function deleteSettledItems() {
    return (dispatch, getState, { database }) =>
        database.runTransaction(
            async (queries) => {
                const ids = selectSettledItems(getState()).map(({ id }) => id);
                await queries.deleteReviewItems(ids);
                return ids;
            },
            (ids) => dispatch(reviewItemsDeleted(ids)),
        );
}

/** Keeps what is in use, and removes `item`. The other answer, reverseOutcome, settles it itself. */
export function confirmReviewItem(item) {
    return async (dispatch, _getState, { database }) => {
        await dispatch(commitLocalChanges(confirmOutcome, item));
        await database.runTransaction(
            (queries) => queries.deleteReviewItems([item.id]),
            () => dispatch(reviewItemsDeleted([item.id])),
        );
        await dispatch(deleteSettledItems());
    };
}
