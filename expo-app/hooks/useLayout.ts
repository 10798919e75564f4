import { useWindowDimensions } from 'react-native';
import { useLanguageStore } from '@/store/languageStore';
import { MAX_TEXT_SCALE, useSettingsStore } from '@/store/settingsStore';
import { useIsLargeText } from './useIsLargeText';

const MIN_WIDE_WIDTH = 768;
const MIN_SIDE_PANEL_CONTENT_WIDTH = 900;
const RAIL_WIDTH = 232;
const LARGE_TEXT_RAIL_WIDTH = 320;

export interface Layout {
  /** The rail replaces the bottom tabs. */
  isWide: boolean;
  hasSidePanel: boolean;
  /** Rows should stack and tables should become cards. */
  isLargeText: boolean;
  isRtl: boolean;
  textScale: number;
  railWidth: number;
  /** The window's width without the rail. */
  contentWidth: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const textScale = useSettingsStore((settings) =>
    Math.max(fontScale, Math.min(settings.textScale, MAX_TEXT_SCALE)),
  );
  const isRtl = useLanguageStore((state) => state.isRtl);
  const isWide = width >= MIN_WIDE_WIDTH;
  const isLargeText = useIsLargeText();
  const railWidth = isLargeText ? LARGE_TEXT_RAIL_WIDTH : RAIL_WIDTH;
  const contentWidth = isWide ? width - railWidth : width;
  const hasSidePanel = contentWidth >= MIN_SIDE_PANEL_CONTENT_WIDTH * textScale;
  return { isWide, hasSidePanel, isLargeText, isRtl, textScale, railWidth, contentWidth };
}
