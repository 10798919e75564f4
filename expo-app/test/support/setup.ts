import 'react-native-gesture-handler/jestSetup';
import './hermes';
import { beforeEach, jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void values.set(key, value),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});
jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [{ languageTag: 'en-GB' }]);
  return { getLocales, useLocales: getLocales, getCalendars: () => [{ timeZone: 'UTC' }] };
});

beforeEach(() => {
  const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
  require('react-native').Dimensions.set({ window: phone, screen: phone });
});
