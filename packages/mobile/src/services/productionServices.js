import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance } from 'react-native';

import { createDatabase, DATABASE_NAME } from './database/database';
import { device } from './device';
import { files } from './files';
import { notifications } from './notifications';
import { secureStore } from './secureStore';
import { createSyncClient } from './sync/syncClient';
import { widgetBridge } from './widgetBridge';

/** Everything outside the app that it depends on, as a phone provides it. */
export const productionServices = {
    appearance: Appearance,
    clock: { now: () => Date.now() },
    createId: randomUUID,
    database: createDatabase(() => openDatabaseAsync(DATABASE_NAME)),
    device,
    files,
    getRandomBytes: getRandomBytesAsync,
    linking: Linking,
    notifications,
    secureStore,
    settingsStorage: AsyncStorage,
    syncClient: createSyncClient({ baseUrl: process.env.EXPO_PUBLIC_API_URL, allowsHttp: __DEV__ }),
    widgetBridge,
};
