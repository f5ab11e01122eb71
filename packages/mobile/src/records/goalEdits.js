/**
 * @typedef {object} GoalInput For a stored goal it holds only what the user changed.
 * @property {string} [id]
 * @property {boolean} [isExisting] Makes the save fail if the goal has been deleted meanwhile.
 * @property {string} [accountId] With `startAmount`, used only for a new goal.
 * @property {string} [name] Also `icon`, `target`, `targetDate` and `growthRatePct`.
 * @property {number} [savedAmount] What the goal holds today.
 * @property {string[]} [linkedIds] The allocations to link.
 * @property {string[]} [unlinkedIds]
 * @property {'future'|'all'} [applyTo] With the default, 'future', links start and end today.
 */
import { isDebtAccount, readGoalHistory } from '../forecast';
import { listTodayDifferences } from './applyToChoices';
import { createDeletions, createUpserts, mergeChangeSets } from './changeSet';
import { EditError } from './EditError';
import { createPreviewContext } from './previewContext';
import { deriveRecordId } from './recordIds';
import { findRecord, pickChangedFields, requireOpenGoal, requireRecord } from './recordQueries';
import { pickLinks } from './schemas';
import { changeAllLinks, changeFutureLinks } from './seriesLinks';
import { comparePasts } from './seriesPast';
import { createSeriesChangeSet, readSeriesStates } from './seriesState';

const EDITABLE_FIELDS = ['name', 'icon', 'target', 'targetDate', 'growthRatePct'];

/** Returns `{storedState, state}` for each of `expenses`, with `goalId` as its goal. */
function relinkExpenses(records, expenses, goalId, applyTo, today) {
    return readSeriesStates(records, expenses).map((storedState) => {
        const links = { ...pickLinks(storedState.record), goalId };
        const state =
            applyTo === 'all'
                ? changeAllLinks(storedState, links)
                : changeFutureLinks(storedState, links, today);
        return { storedState, state };
    });
}

function relinkAllocations(records, goal, { linkedIds = [], unlinkedIds = [], applyTo }, today) {
    const allocations = records.expenses.filter(
        ({ type, accountId }) => type === 'allocation' && accountId === goal.accountId,
    );
    const linked = allocations.filter(
        ({ id, goalId }) => linkedIds.includes(id) && goalId !== goal.id,
    );
    const unlinked = allocations.filter(
        ({ id, goalId }) => unlinkedIds.includes(id) && goalId === goal.id,
    );
    return [
        ...relinkExpenses(records, linked, goal.id, applyTo, today),
        ...relinkExpenses(records, unlinked, null, applyTo, today),
    ];
}

function toChangeSets(revisions) {
    return revisions.map(({ storedState, state }) => createSeriesChangeSet(storedState, state));
}

function createGoalUpdate(records, goalId, savedAmount, date) {
    const stored = records.goalUpdates.find(
        (update) => update.goalId === goalId && update.date === date,
    );
    const id = deriveRecordId('goalUpdates', goalId, date);
    return createUpserts('goalUpdates', [{ id, ...stored, goalId, date, savedAmount }]);
}

function requireCashAccount(records, accountId) {
    const account = requireRecord(records, 'accounts', accountId);
    if (isDebtAccount(account)) {
        throw new EditError('debtHasNoGoals');
    }
    return account;
}

function createGoalRecord(records, input, createId) {
    const isStored = input.isExisting || findRecord(records, 'savingsGoals', input.id);
    const baseGoal = isStored
        ? requireOpenGoal(records, input.id)
        : {
              id: input.id ?? createId(),
              accountId: requireCashAccount(records, input.accountId).id,
              icon: null,
              startAmount: input.startAmount ?? 0,
              targetDate: null,
              growthRatePct: 0,
              closedDate: null,
          };
    return {
        ...baseGoal,
        ...pickChangedFields({ ...input, name: input.name?.trim() }, EDITABLE_FIELDS),
    };
}

/**
 * Creates or updates a goal.
 *
 * @param {object} records
 * @param {GoalInput} input
 * @param {import('./changeSet').EditContext} context
 * @throws {EditError} accountNotFound, goalNotFound
 */
export function saveGoal(records, input, { today, createId }) {
    const goal = createGoalRecord(records, input, createId);
    const { savedAmount } = input;
    return mergeChangeSets(
        createUpserts('savingsGoals', [goal]),
        ...toChangeSets(relinkAllocations(records, goal, input, today)),
        ...(savedAmount === undefined
            ? []
            : [createGoalUpdate(records, goal.id, savedAmount, today)]),
    );
}

/** @returns {import('./applyToChoices').ApplyToChoice[]} Empty when no changed link has a past. */
export function listGoalApplyToChoices(records, input, { today }) {
    const context = createPreviewContext(today);
    const goal = createGoalRecord(records, input, context.createId);
    const allInput = { ...input, applyTo: 'all' };
    const changes = relinkAllocations(records, goal, allInput, today)
        .map(({ storedState, state }) => comparePasts(storedState, state, today))
        .filter(({ changedCount }) => changedCount > 0);
    if (changes.length === 0) {
        return [];
    }
    const changeSet = saveGoal(records, allInput, context);
    return [
        {
            applyTo: 'future',
            changedParts: [],
            changedCount: 0,
            firstChangedDate: null,
            todayDifferences: [],
        },
        {
            applyTo: 'all',
            changedParts: ['links'],
            changedCount: changes.reduce((sum, { changedCount }) => sum + changedCount, 0),
            firstChangedDate: changes.map(({ firstChangedDate }) => firstChangedDate).sort()[0],
            todayDifferences: listTodayDifferences(records, changeSet, [goal.accountId], today),
        },
    ];
}

/** Sets what a goal holds at the end of today. @throws {EditError} goalNotFound */
export function updateGoalAmount(records, { goalId, savedAmount }, { today }) {
    return createGoalUpdate(records, requireOpenGoal(records, goalId).id, savedAmount, today);
}

export function hasGoalPaidBill(records, goalId, today) {
    return readGoalHistory(records, requireOpenGoal(records, goalId), today).hasPaidBill;
}

/** Ends the links of a goal today, and deletes it. One that has paid a bill is closed instead. */
export function deleteGoal(records, { id }, { today }) {
    const goal = requireOpenGoal(records, id);
    const linkedExpenses = records.expenses.filter(({ goalId }) => goalId === id);
    const updates = records.goalUpdates.filter(({ goalId }) => goalId === id);
    return mergeChangeSets(
        ...toChangeSets(relinkExpenses(records, linkedExpenses, null, 'future', today)),
        ...(hasGoalPaidBill(records, id, today)
            ? [createUpserts('savingsGoals', [{ ...goal, closedDate: today }])]
            : [createDeletions('savingsGoals', [goal]), createDeletions('goalUpdates', updates)]),
    );
}
