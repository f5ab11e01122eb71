/**
 * The answers to "what does this change apply to?", and what each does to the past.
 *
 * @typedef {object} ApplyToChoice
 * @property {'future'|'today'|'since'|'all'} applyTo
 * @property {('amount'|'dates'|'links')[]} changedParts
 * @property {number} changedCount The number of past payments that change.
 * @property {number} [countDifference] The number of past payments gained, or lost if negative.
 * @property {string|null} firstChangedDate
 * @property {{accountId: string, amount: number}[]} todayDifferences Only those that are not 0.
 * @property {string} [sinceDate] For 'since', the date from which the amount has applied.
 * @property {string} [deferredDate] Where a new schedule starts, if later than the user's date.
 */
import {
    getAmountStep,
    getShownStartDate,
    listLinkedAccountIds,
    projectBalance,
    shiftDate,
} from '../forecast';
import { applyChangeSet } from './changeSet';
import { createPreviewContext } from './previewContext';
import { reviseSeries } from './seriesEdits';
import { createRevisionChangeSet } from './seriesMoves';
import { comparePasts, hasSamePast, splitOccurrences } from './seriesPast';

/** Lists by how much `changeSet` changes the balance of each of `accountIds` today. */
export function listTodayDifferences(records, changeSet, accountIds, today) {
    const nextRecords = applyChangeSet(records, changeSet);
    return Array.from(new Set(accountIds), (accountId) => ({
        accountId,
        amount:
            projectBalance(nextRecords, accountId, today) -
            projectBalance(records, accountId, today),
    })).filter(({ amount }) => amount !== 0);
}

/** Returns the Revision, or null when no occurrence is left for `applyTo` to apply to. */
function draftRevision(records, input, applyTo, today) {
    // New payments get the same ids in every draft, so that drafts can be compared.
    const context = createPreviewContext(today);
    try {
        return { applyTo, ...reviseSeries(records, { ...input, applyTo }, context) };
    } catch (error) {
        if (error.code !== 'noUpcomingOccurrence' || applyTo === 'all') {
            throw error;
        }
        return null;
    }
}

function findSinceDate(state, today) {
    const { record, segments } = state;
    const { boundaryDate } = splitOccurrences(state, today);
    const fromDate = segments.length > 0 && getAmountStep(segments, boundaryDate).fromDate;
    return fromDate > segments[0]?.effectiveFrom ? getShownStartDate(record, fromDate) : null;
}

/** A payment whose date is replaced has no counterpart to compare, so the input names the rest. */
function listCorrectedParts(changedParts, { amount, links = {} }) {
    const inputParts = [amount !== undefined && 'amount', Object.keys(links).length > 0 && 'links'];
    return changedParts.includes('dates')
        ? Array.from(new Set([...changedParts, ...inputParts.filter(Boolean)]))
        : changedParts;
}

function describeChoice(records, revision, input, today) {
    const { applyTo, storedState, state } = revision;
    const { record } = state;
    const changeSet = createRevisionChangeSet(records, revision, undefined, today);
    const accountIds = [storedState.record, record].flatMap(listLinkedAccountIds);
    const isDeferred = input.schedule?.anchorDate && record.anchorDate > input.schedule.anchorDate;
    const changes = comparePasts(storedState, state, today);
    return {
        applyTo,
        ...changes,
        ...(applyTo === 'all' && { changedParts: listCorrectedParts(changes.changedParts, input) }),
        todayDifferences: listTodayDifferences(records, changeSet, accountIds, today),
        ...(applyTo === 'since' && { sinceDate: findSinceDate(storedState, today) }),
        ...(isDeferred && { deferredDate: shiftDate(record, record.anchorDate) }),
    };
}

/**
 * Lists the choices for a SeriesUpdate that lead to different pasts, the least reaching first. It
 * is empty when there is nothing to ask, and throws as `updateSeries` does.
 *
 * @returns {ApplyToChoice[]}
 */
export function listApplyToChoices(records, input, { today }) {
    const allRevision = draftRevision(records, input, 'all', today);
    const { storedState } = allRevision;
    const isDueToday = splitOccurrences(storedState, today).past.some(
        ({ date, baseDate }) => date === today || baseDate === today,
    );
    const revisions = [
        'future',
        input.schedule !== undefined && !isDueToday && 'today',
        input.amount !== undefined && findSinceDate(storedState, today) && 'since',
    ]
        .map((applyTo) => applyTo && draftRevision(records, input, applyTo, today))
        .filter(Boolean)
        .concat(allRevision);
    const distinctRevisions = revisions.filter(({ state }, index) =>
        revisions.slice(0, index).every((earlier) => !hasSamePast(earlier.state, state, today)),
    );
    const choices = distinctRevisions.map((revision) =>
        describeChoice(records, revision, input, today),
    );
    const [{ applyTo, deferredDate }] = choices;
    return choices.length === 1 && applyTo === 'future' && !deferredDate ? [] : choices;
}
