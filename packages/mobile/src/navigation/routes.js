import AccountEditorScreen from '../screens/accounts/AccountEditorScreen';
import AccountSwitcherSheet from '../screens/accounts/AccountSwitcherSheet';
import UpdateBalanceSheet from '../screens/balance/UpdateBalanceSheet';
import ScenarioChangeSheet from '../screens/sandbox/ScenarioChangeSheet';
import ScenarioItemEditorScreen from '../screens/sandbox/ScenarioItemEditorScreen';
import ScenarioNameSheet from '../screens/sandbox/ScenarioNameSheet';
import GoalEditorScreen from '../screens/savings/GoalEditorScreen';
import AddSeriesSheet from '../screens/series/AddSeriesSheet';
import IncomeSetupScreen from '../screens/series/IncomeSetupScreen';
import SeriesListScreen from '../screens/series/SeriesListScreen';
import SeriesEditorScreen from '../screens/series/editor/SeriesEditorScreen';
import EntryActionsSheet from '../screens/series/occurrence/EntryActionsSheet';
import OccurrenceOverrideSheet from '../screens/series/occurrence/OccurrenceOverrideSheet';
import RestoreBackupScreen from '../screens/settings/RestoreBackupScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import JoinSyncScreen from '../screens/sync/JoinSyncScreen';
import ReconnectSyncSheet from '../screens/sync/ReconnectSyncSheet';
import SyncCodeScreen from '../screens/sync/SyncCodeScreen';
import ReturningUserSheet from '../screens/welcome/ReturningUserSheet';

/** The routes that cover the whole window, by name. */
export const SCREENS = {
    AccountEditor: AccountEditorScreen,
    GoalEditor: GoalEditorScreen,
    IncomeSetup: IncomeSetupScreen,
    JoinSync: JoinSyncScreen,
    RestoreBackup: RestoreBackupScreen,
    ScenarioItemEditor: ScenarioItemEditorScreen,
    SeriesEditor: SeriesEditorScreen,
    SeriesList: SeriesListScreen,
    Settings: SettingsScreen,
    SyncCode: SyncCodeScreen,
};

/** The routes that slide up as a sheet, by name. */
export const SHEETS = {
    AccountSwitcher: AccountSwitcherSheet,
    AddSeries: AddSeriesSheet,
    EntryActions: EntryActionsSheet,
    OccurrenceOverride: OccurrenceOverrideSheet,
    ReconnectSync: ReconnectSyncSheet,
    ReturningUser: ReturningUserSheet,
    ScenarioChange: ScenarioChangeSheet,
    ScenarioName: ScenarioNameSheet,
    UpdateBalance: UpdateBalanceSheet,
};
