import AsyncStorage from '@react-native-async-storage/async-storage';
import { signOut } from '@/services/access/session';
import { queryClient } from '@/services/api/queryClient';
import { clearFileCache } from '@/services/files/fileCache';
import { resetPersistedStores } from '@/store/persistedStore';
import { restartApp } from './launch';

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
