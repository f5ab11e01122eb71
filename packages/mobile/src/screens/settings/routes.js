import RestoreBackupScreen from './RestoreBackupScreen';
import SettingsScreen from './SettingsScreen';

export const SCREENS = { RestoreBackup: RestoreBackupScreen, Settings: SettingsScreen };
export const SHEETS = {};
