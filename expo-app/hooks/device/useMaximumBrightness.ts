import { useFocusEffect } from 'expo-router';
import { AppState } from 'react-native';
import { maximizeBrightness, restoreBrightness } from '@/services/device/brightness';

function maximizeWhileActive(): () => void {
  maximizeBrightness();
  // On iOS the level is system-wide, so it would stay raised in other apps.
  const subscription = AppState.addEventListener('change', (state) =>
    state === 'active' ? maximizeBrightness() : restoreBrightness(),
  );
  return () => {
    subscription.remove();
    restoreBrightness();
  };
}

/** Holds full brightness while the screen is focused and the app is in the foreground. */
export function useMaximumBrightness(): void {
  useFocusEffect(maximizeWhileActive);
}
