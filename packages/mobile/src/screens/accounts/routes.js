import ReturningUserSheet from '../welcome/ReturningUserSheet';
import AccountEditorScreen from './AccountEditorScreen';
import AccountSwitcherSheet from './AccountSwitcherSheet';

export const SCREENS = { AccountEditor: AccountEditorScreen };
export const SHEETS = { AccountSwitcher: AccountSwitcherSheet, ReturningUser: ReturningUserSheet };
