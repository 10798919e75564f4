import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

// Keeps the values out of backups, and writable when a response arrives after the screen has locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The keychain of iOS outlives the app, so a marker in AsyncStorage ties each value to this installation. */
function getMarkerKey(key: string): string {
  return `${key}.isStored`;
}

export const secureStorage: StateStorage = {
  async getItem(key) {
    if (await AsyncStorage.getItem(getMarkerKey(key))) return SecureStore.getItemAsync(key);
    await SecureStore.deleteItemAsync(key);
    return null;
  },
  setItem: (key, value) =>
    Promise.all([
      SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
      AsyncStorage.setItem(getMarkerKey(key), 'true'),
    ]),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
