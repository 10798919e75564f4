import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';

// A browser has no keychain. Its storage is private to the origin, which runs only the app's own scripts.
export const secureStorage: StateStorage = AsyncStorage;
