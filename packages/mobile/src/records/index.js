/**
 * The edits, and the queries that their screens need. An edit is a pure function
 * `(records, input, context)` that returns a change set or throws an EditError.
 */
export {
    archiveAccount,
    deleteAccount,
    getCombinedScope,
    listSortedAccounts,
    reorderAccounts,
    restoreAccount,
    saveAccount,
} from './accountEdits';
export { findLatestCheckpoint, listAccountOccurrences } from './checkpoints';
export { EditError } from './EditError';
export { deleteGoal, saveGoal } from './goalEdits';
export {
    findOccurrence,
    listOverriddenOccurrences,
    previewOccurrenceReset,
    previewOccurrenceSave,
    resetOccurrence,
    saveOccurrence,
    skipOccurrence,
} from './occurrenceEdits';
export { removeOrphans } from './orphans';
export {
    deleteReconciliation,
    listReconciliationItems,
    listStoredReconciliationItems,
    saveReconciliation,
    updateReconciliation,
} from './reconciliationEdits';
export { findSeries, getSeriesType, listAccountSeries } from './recordQueries';
export { deleteScenario, renameScenario, saveScenario } from './scenarioEdits';
export {
    deleteSeries,
    endSeries,
    getSeriesStatus,
    previewSeriesSave,
    saveSeries,
} from './seriesEdits';
export { createSchedule, DEFAULT_SERIES_VALUES, getSeriesValues } from './seriesValues';
