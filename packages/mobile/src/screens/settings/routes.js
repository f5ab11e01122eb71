import SettingsScreen from './SettingsScreen';

export const SCREENS = { Settings: SettingsScreen };
export const SHEETS = {};
