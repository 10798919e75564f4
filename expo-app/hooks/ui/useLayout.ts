import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguageStore } from '@/store/languageStore';
import { MAX_TEXT_SCALE, useSettingsStore } from '@/store/settingsStore';
import { useIsLargeText } from './useIsLargeText';

const MIN_WIDE_WIDTH = 768;
const MIN_SIDE_PANEL_CONTENT_WIDTH = 900;
const RAIL_WIDTH = 232;
const LARGE_TEXT_RAIL_WIDTH = 320;

interface Layout {
  /** The rail replaces the bottom tabs. */
  isWide: boolean;
  hasSidePanel: boolean;
  /** Rows should stack and tables should become cards. */
  isLargeText: boolean;
  isRtl: boolean;
  textScale: number;
  railWidth: number;
  /** The window's width without the rail and the safe area. */
  contentWidth: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textScale = useSettingsStore((settings) =>
    Math.max(fontScale, Math.min(settings.textScale, MAX_TEXT_SCALE)),
  );
  const isRtl = useLanguageStore((state) => state.isRtl);
  const isWide = width >= MIN_WIDE_WIDTH;
  const isLargeText = useIsLargeText();
  const railWidth = isLargeText ? LARGE_TEXT_RAIL_WIDTH : RAIL_WIDTH;
  const contentWidth = width - 2 * Math.max(insets.left, insets.right) - (isWide ? railWidth : 0);
  const hasSidePanel = contentWidth >= MIN_SIDE_PANEL_CONTENT_WIDTH * textScale;
  return { isWide, hasSidePanel, isLargeText, isRtl, textScale, railWidth, contentWidth };
}
