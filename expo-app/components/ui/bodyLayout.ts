import { createContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useLayout } from '@/hooks/ui/useLayout';

const MAX_WIDTHS = { narrow: 640, regular: 880, full: Infinity };

export type BodyWidth = keyof typeof MAX_WIDTHS;

/** True inside a container that already scrolls and has the page's padding. */
export const IsInsideBodyContext = createContext(false);

/** The padding that centers a body of `width` while its scroll bar stays at the window's edge. */
export function useBodyPadding(width: BodyWidth): ViewStyle {
  const { isWide, contentWidth } = useLayout();
  const padding = isWide ? 24 : 16;
  return {
    paddingVertical: padding,
    paddingHorizontal: Math.max(padding, (contentWidth - MAX_WIDTHS[width]) / 2),
  };
}
