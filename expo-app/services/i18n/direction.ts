import AsyncStorage from '@react-native-async-storage/async-storage';
import { I18nManager } from 'react-native';
import { restartApp } from '@/services/device/launch';

const PENDING_DIRECTION_KEY = 'loadcall.pendingDirection';

/** A phone changes its layout direction only on a reload. Each change reloads at most once. */
export async function applyDirection(_language: string, isRtl: boolean): Promise<void> {
  // Without allowRTL(false), an Arabic device stays right to left when English is selected.
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (I18nManager.isRTL === isRtl) return AsyncStorage.removeItem(PENDING_DIRECTION_KEY);

  const direction = isRtl ? 'rtl' : 'ltr';
  if ((await AsyncStorage.getItem(PENDING_DIRECTION_KEY)) === direction) return;
  await AsyncStorage.setItem(PENDING_DIRECTION_KEY, direction);
  await restartApp('The layout direction changed');
}
