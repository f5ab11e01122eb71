import * as SecureStore from 'expo-secure-store';

/** Keeps an item out of backups that are restored to another device. */
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Strings in the iOS keychain or under an Android Keystore key. A missing item reads as null. */
export const secureStore = {
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
