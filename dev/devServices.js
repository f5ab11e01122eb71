import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytesAsync, randomUUID } from 'expo-crypto';

import { appearance } from './standIns/appearance';
import { clock } from './standIns/clock';
import { getAppDatabase } from './standIns/database';
import { device } from './standIns/device';
import { files } from './standIns/files';
import { linking } from './standIns/linking';
import { notifications } from './standIns/notifications';
import { secureStore } from './standIns/secureStore';
import { createDevSyncClient } from './standIns/syncClient';
import { widgetBridge } from './standIns/widgetBridge';

/** The production services, with stand-ins for what a browser lacks. */
export const devServices = {
    appearance,
    clock,
    createId: randomUUID,
    database: getAppDatabase(),
    device,
    files,
    getRandomBytes: getRandomBytesAsync,
    linking,
    notifications,
    secureStore,
    settingsStorage: AsyncStorage,
    syncClient: createDevSyncClient(),
    widgetBridge,
};
