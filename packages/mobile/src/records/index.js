/**
 * The edits, and the queries that their screens need. An edit is a pure function
 * `(records, input, context)` that returns a change set or throws an EditError.
 */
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
    findShownOccurrence,
    listOverriddenOccurrences,
    resetOccurrence,
    saveOccurrence,
    saveStatementAmount,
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
export { findSeries, listAccountSeries, listOpenGoals } from './recordQueries';
export {
    createChange,
    deleteScenario,
    listScenarioChanges,
    renameScenario,
    saveScenario,
} from './scenarioEdits';
export { createSeries, deleteSeries, endSeries, updateSeries } from './seriesEdits';
export { getSeriesValues, summarizeSeries } from './seriesValues';
export { findLatestStatedBalance } from './statedBalances';
