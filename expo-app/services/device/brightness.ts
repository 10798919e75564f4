import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

let savedBrightness: number | null = null;
// Changes run in order, or a quick return to the pass would save the maximum as the user's own level.
let lastChange: Promise<void> = Promise.resolve();

function enqueueChange(change: () => Promise<void>): void {
  // The pass stays usable at any brightness.
  lastChange = lastChange.then(change).catch(() => undefined);
}

export function maximizeBrightness(): void {
  enqueueChange(async () => {
    savedBrightness ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  });
}

export function restoreBrightness(): void {
  enqueueChange(async () => {
    if (savedBrightness === null) return;
    // On Android, setting a level would keep overriding automatic brightness.
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(savedBrightness);
    savedBrightness = null;
  });
}
