import JoinSyncScreen from './JoinSyncScreen';
import ReconnectSyncSheet from './ReconnectSyncSheet';
import SyncCodeScreen from './SyncCodeScreen';

export const SCREENS = { JoinSync: JoinSyncScreen, SyncCode: SyncCodeScreen };
export const SHEETS = { ReconnectSync: ReconnectSyncSheet };
