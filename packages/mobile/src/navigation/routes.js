// Each route is a `getComponent` function, so that start-up evaluates none of these screens.

/** The routes that cover the whole window, by name. */
export const SCREENS = {
    AccountEditor: () => require('../screens/accounts/AccountEditorScreen').default,
    GoalEditor: () => require('../screens/savings/GoalEditorScreen').default,
    IncomeSetup: () => require('../screens/series/setup/IncomeSetupScreen').default,
    JoinSync: () => require('../screens/sync/JoinSyncScreen').default,
    RestoreBackup: () => require('../screens/settings/RestoreBackupScreen').default,
    ScenarioItemEditor: () => require('../screens/sandbox/ScenarioItemEditorScreen').default,
    SeriesEditor: () => require('../screens/series/editor/SeriesEditorScreen').default,
    SeriesList: () => require('../screens/series/list/SeriesListScreen').default,
    Settings: () => require('../screens/settings/SettingsScreen').default,
    SyncCode: () => require('../screens/sync/SyncCodeScreen').default,
    SyncReview: () => require('../screens/sync/review/SyncReviewScreen').default,
};

/** The routes that slide up as a sheet, by name. */
export const SHEETS = {
    AccountSwitcher: () => require('../screens/accounts/AccountSwitcherSheet').default,
    AddSeries: () => require('../screens/series/add/AddSeriesSheet').default,
    EntryActions: () => require('../screens/series/occurrence/EntryActionsSheet').default,
    FreeToSpend: () => require('../screens/freeToSpend/FreeToSpendSheet').default,
    GoalUpdate: () => require('../screens/savings/GoalUpdateSheet').default,
    OccurrenceOverride: () =>
        require('../screens/series/occurrence/OccurrenceOverrideSheet').default,
    OneOff: () => require('../screens/series/add/OneOffSheet').default,
    ReconnectSync: () => require('../screens/sync/ReconnectSyncSheet').default,
    ReturningUser: () => require('../screens/welcome/ReturningUserSheet').default,
    ScenarioChange: () => require('../screens/sandbox/ScenarioChangeSheet').default,
    ScenarioName: () => require('../screens/sandbox/ScenarioNameSheet').default,
    StatementAmount: () => require('../screens/debts/StatementAmountSheet').default,
    UpdateBalance: () => require('../screens/balance/UpdateBalanceSheet').default,
};
