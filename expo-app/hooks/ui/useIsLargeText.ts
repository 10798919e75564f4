import { Dimensions } from 'react-native';
import { useSettingsStore } from '@/store/settingsStore';

const MIN_LARGE_TEXT_SCALE = 1.5;
/** The window width that side-by-side rows need at a text scale of 1. */
const MIN_ROW_LAYOUT_WIDTH = 310;

/** The `isLargeText` of useLayout, for components too numerous to render again on every window resize. */
export function useIsLargeText(): boolean {
  return useSettingsStore((settings) => {
    const { width, fontScale } = Dimensions.get('window');
    const textScale = Math.max(settings.textScale, fontScale);
    return textScale >= MIN_LARGE_TEXT_SCALE || width < MIN_ROW_LAYOUT_WIDTH * textScale;
  });
}
