import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text, type TextProps } from '@/components/ui/Text';

const DESIGN_WIDTH = 1280;
const DESIGN_HEIGHT = 720;
const MIN_FONT_SIZE = 12;

/** The board's sizes are given for a screen of 1280 × 720, and multiplied by this. */
export function useBoardScale(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width / DESIGN_WIDTH, height / DESIGN_HEIGHT);
}

/** The screen sets the size of the board's text, because its rows must fit without scrolling. */
export function getBoardFont(size: number, scale: number): Pick<TextProps, 'size' | 'maxScale'> {
  return { size: Math.max(MIN_FONT_SIZE, size * scale), maxScale: 1 };
}

export function BoardText({ size, ...props }: TextProps & { size: number }): ReactElement {
  return <Text {...getBoardFont(size, useBoardScale())} {...props} />;
}
