import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { localNotifier } from '@/services/alerts/localNotifier';

const LAUNCH_HANDLED_KEY = 'loadcall.isLaunchHandled';

let isLaunchHandled = false;
let launchPath: string | null = null;

/**
 * Runs before the router starts. After a restart, a phone reports the link or notification that launched
 * the app again, and an Unlock link would then redeem its code a second time.
 */
export async function loadLaunchPath(): Promise<void> {
  isLaunchHandled = (await AsyncStorage.getItem(LAUNCH_HANDLED_KEY)) !== null;
  if (isLaunchHandled) await AsyncStorage.removeItem(LAUNCH_HANDLED_KEY);
  launchPath = isLaunchHandled ? '/' : await localNotifier.getLaunchPath();
}

export function resolveLaunchUrl(systemUrl: string): string {
  isLaunchHandled = true;
  return launchPath ?? systemUrl;
}

export async function restartApp(reason: string): Promise<void> {
  if (isLaunchHandled) await AsyncStorage.setItem(LAUNCH_HANDLED_KEY, 'true');
  await reloadAppAsync(reason);
}
