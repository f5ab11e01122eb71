import { isDebtAccount, listLinkedAccountIds, listSeries, listSeriesAccountIds } from '../forecast';
import { createDeletions, mergeChangeSets } from './changeSet';
import { fixComputedAmounts } from './debtPayments';
import { findRecord, requireRecord } from './recordQueries';
import { deleteScenario } from './scenarioEdits';
import { isEarly, splitOccurrences } from './seriesPast';
import { stopSeries } from './seriesSchedule';
import { createSeriesChangeSet, readSeriesStates, setOverride } from './seriesState';

/** The amounts of payments are computed from their debt, so they are stored before it is deleted. */
function fixPastPayments(state, debtId, today) {
    const { past } = splitOccurrences(state, today);
    return fixComputedAmounts(
        state,
        past.filter(({ links }) => links.toAccountId === debtId),
    );
}

/** Returns what remains of a series that loses an account: null without a past elsewhere. */
function keepOtherAccountsPast(state, isRemaining, today) {
    const { past } = splitOccurrences(state, today);
    const hasPastElsewhere = past.some(
        ({ links, isSkipped }) => !isSkipped && listSeriesAccountIds(links).some(isRemaining),
    );
    if (!hasPastElsewhere) {
        return null;
    }
    // A postponed payment has no account left to go to or to come from.
    return past
        .filter((occurrence) => occurrence.date > today && !isEarly(state, occurrence))
        .reduce(
            (result, { scheduledDate }) => setOverride(result, scheduledDate, { skipped: true }),
            stopSeries(state, today),
        );
}

/**
 * Deletes an account and its children. Every other account's past stays as it was: a series with
 * past occurrences in one ends today, and one that has moved to another account runs on.
 */
export function deleteAccount(records, { id }, { today }) {
    const account = requireRecord(records, 'accounts', id);
    const isRemaining = (accountId) =>
        accountId !== id && findRecord(records, 'accounts', accountId) !== undefined;
    const affectedSeries = listSeries(records).filter((series) =>
        listLinkedAccountIds(series).includes(id),
    );
    const reviseState = (storedState) => {
        const state = isDebtAccount(account)
            ? fixPastPayments(storedState, id, today)
            : storedState;
        const hasMoved = listSeriesAccountIds(state.record).every(isRemaining);
        return hasMoved ? state : keepOtherAccountsPast(state, isRemaining, today);
    };
    const listOwned = (table) => records[table].filter(({ accountId }) => accountId === id);
    const goals = listOwned('savingsGoals');
    const goalUpdates = records.goalUpdates.filter(({ goalId }) =>
        goals.some((goal) => goal.id === goalId),
    );
    return mergeChangeSets(
        createDeletions('accounts', [account]),
        ...readSeriesStates(records, affectedSeries).map((state) =>
            createSeriesChangeSet(state, reviseState(state)),
        ),
        createDeletions('savingsGoals', goals),
        createDeletions('goalUpdates', goalUpdates),
        createDeletions('reconciliations', listOwned('reconciliations')),
        ...listOwned('scenarios').map((scenario) => deleteScenario(records, scenario)),
    );
}
