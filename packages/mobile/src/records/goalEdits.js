import { createDeletions, createUpserts, mergeChangeSets } from './changeSet';
import { preserveTodayBalance } from './checkpoints';
import { findEditedRecord, requireRecord } from './recordQueries';

/** Links exactly the account's allocations in `allocationIds` to `goal`. */
function linkAllocations(records, goal, allocationIds) {
    const changedAllocations = records.expenses
        .filter(({ type, accountId }) => type === 'allocation' && accountId === goal.accountId)
        .filter(({ id, goalId }) => allocationIds.includes(id) !== (goalId === goal.id))
        .map((allocation) => ({
            ...allocation,
            goalId: allocation.goalId === goal.id ? null : goal.id,
        }));
    return createUpserts('expenses', changedAllocations);
}

/**
 * Creates or updates a goal. A linked allocation counts with its past occurrences. If a changed
 * link or starting amount alters what a goal has paid of a past bill, a reconciliation keeps
 * today's balance.
 *
 * @param {object} records
 * @param {{
 *     id?: string, isExisting?: boolean, accountId: string, name: string, target: number,
 *     startAmount?: number, targetDate?: string|null, growthRatePct?: number,
 *     allocationIds?: string[],
 * }} input Without `allocationIds` the links stay as they are. A stored goal keeps its account.
 * @param {import('./changeSet').EditContext} context
 */
export function saveGoal(records, input, { today, createId }) {
    const { name, target, startAmount = 0, targetDate = null, growthRatePct = 0 } = input;
    const stored = findEditedRecord(records, 'savingsGoals', input);
    const goal = {
        ...stored,
        id: input.id ?? createId(),
        accountId: requireRecord(records, 'accounts', (stored ?? input).accountId).id,
        name: name.trim(),
        target,
        startAmount,
        targetDate,
        growthRatePct,
    };
    const changeSet = mergeChangeSets(
        createUpserts('savingsGoals', [goal]),
        ...(input.allocationIds ? [linkAllocations(records, goal, input.allocationIds)] : []),
    );
    return preserveTodayBalance(records, changeSet, goal.accountId, today);
}

/**
 * Deletes a goal and unlinks its allocations and bills. The bills that it has paid would then be
 * debited from the account, so in that case a reconciliation keeps today's balance.
 */
export function deleteGoal(records, { id }, { today }) {
    const goal = requireRecord(records, 'savingsGoals', id);
    const unlinkedExpenses = records.expenses
        .filter(({ goalId }) => goalId === id)
        .map((expense) => ({ ...expense, goalId: null }));
    const changeSet = mergeChangeSets(
        createDeletions('savingsGoals', [goal]),
        createUpserts('expenses', unlinkedExpenses),
    );
    return preserveTodayBalance(records, changeSet, goal.accountId, today);
}
