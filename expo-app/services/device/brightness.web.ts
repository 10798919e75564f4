import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const WAKE_LOCK_TAG = 'brightness';

/** A page cannot set the brightness. A wake lock, where the browser grants one, stops the screen from dimming. */
export function maximizeBrightness(): void {
  activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined);
}

export function restoreBrightness(): void {
  deactivateKeepAwake(WAKE_LOCK_TAG).catch(() => undefined);
}
