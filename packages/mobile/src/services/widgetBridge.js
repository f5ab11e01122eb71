import { ExtensionStorage } from '@bacons/apple-targets';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';

import { buildWidget } from '../widget/android/buildWidget';
import providers from '../widget/android/providers.json';
import { writeSnapshot } from '../widget/android/widgetStorage';

/** The key that targets/widget/Snapshot.swift reads from the App Group's user defaults. */
const IOS_SNAPSHOT_KEY = 'snapshot';

async function publishIosSnapshot(snapshot) {
    const storage = new ExtensionStorage(`group.${Constants.expoConfig.ios.bundleIdentifier}`);
    storage.set(IOS_SNAPSHOT_KEY, JSON.stringify(snapshot));
    ExtensionStorage.reloadWidget();
}

async function publishAndroidSnapshot(snapshot) {
    await writeSnapshot(AsyncStorage, snapshot);
    const renderWidget = (info) => buildWidget(AsyncStorage, info, snapshot.generatedAt);
    await Promise.all(
        providers.map(({ name }) => requestWidgetUpdate({ widgetName: name, renderWidget })),
    );
}

/** `publishSnapshot(snapshot)` stores the snapshot where the widgets read it, and redraws them. */
export const widgetBridge = {
    publishSnapshot: Platform.select({ ios: publishIosSnapshot, android: publishAndroidSnapshot }),
};
