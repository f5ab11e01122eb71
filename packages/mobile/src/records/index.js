/**
 * The edits, and the queries that their screens need. An edit is a pure function
 * `(records, input, context)` that returns a change set or throws an EditError.
 */
export { getShownEndDate, resolveEndDate } from '../forecast';
export { deleteAccount } from './accountDeletion';
export {
    archiveAccount,
    getCombinedScope,
    listSortedAccounts,
    previewAccountSave,
    reorderAccounts,
    restoreAccount,
    saveAccount,
} from './accountEdits';
export { listApplyToChoices } from './applyToChoices';
export { createDebt, findDebtPayment, updateDebt } from './debtEdits';
export { findNextTerms, findTerms } from './debtTerms';
export { EditError } from './EditError';
export { assessUsualDifference } from './everydaySpending';
export {
    deleteGoal,
    hasGoalPaidBill,
    listGoalApplyToChoices,
    saveGoal,
    updateGoalAmount,
} from './goalEdits';
export {
    findOccurrence,
    findShownOccurrence,
    listOverriddenOccurrences,
    resetOccurrence,
    saveOccurrence,
    saveStatementAmount,
    skipOccurrence,
} from './occurrenceEdits';
export { removeOrphans } from './orphans';
export { createPreviewContext } from './previewContext';
export { getDefaultStartsPayCycle } from './paydayDefault';
export {
    deleteReconciliation,
    previewReconciliation,
    saveReconciliation,
} from './reconciliationEdits';
export {
    findReconciliation,
    listOtherReconciliationItems,
    listReconciliationItems,
    listStartingItems,
} from './reconciliationItems';
export { findSeries, getSeriesType, listAccountSeries, listOpenGoals } from './recordQueries';
export {
    createChange,
    deleteScenario,
    listScenarioChanges,
    renameScenario,
    saveScenario,
} from './scenarioEdits';
export { createSeries, deleteSeries, endSeries, updateSeries } from './seriesEdits';
export { previewEdit } from './seriesMoves';
export { getSeriesValues, summarizeSeries } from './seriesValues';
export { findLatestStatedBalance } from './statedBalances';
