import AsyncStorage from '@react-native-async-storage/async-storage';
import { resetPersistedStores } from '@/store/persistedStore';
import { clearFileCache } from './files/fileCache';
import { restartApp } from './launch';
import { queryClient } from './queryClient';
import { signOut } from './session';

/** Erases everything that the app keeps on the device, and starts it again as newly installed. */
export async function forgetDevice(): Promise<void> {
  await signOut();
  resetPersistedStores();
  queryClient.clear();
  await clearFileCache();
  // Also covers the stores of screens that the web app has not loaded.
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  await restartApp('The device data was erased');
}
