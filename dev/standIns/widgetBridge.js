import { writeSnapshot } from '@paytide/mobile/src/widget/android/widgetStorage';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** Stores the snapshot as Android does. The `?page=widgets` tab redraws on the storage event. */
export const widgetBridge = {
    publishSnapshot: (snapshot) => writeSnapshot(AsyncStorage, snapshot),
};
