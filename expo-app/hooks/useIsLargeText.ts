import { PixelRatio } from 'react-native';
import { useSettingsStore } from '@/store/settingsStore';

const MIN_LARGE_TEXT_SCALE = 1.5;

/** The `isLargeText` of useLayout, for components too numerous to render again on every window resize. */
export function useIsLargeText(): boolean {
  return useSettingsStore(
    ({ textScale }) => Math.max(textScale, PixelRatio.getFontScale()) >= MIN_LARGE_TEXT_SCALE,
  );
}
