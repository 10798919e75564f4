export const FONT_WEIGHTS = { regular: '400', medium: '500', bold: '700' } as const;
export type FontWeight = keyof typeof FONT_WEIGHTS;

export interface TextVariantStyle {
  size: number;
  weight: FontWeight;
  /** Limits the growth of text that is large to begin with. Body text has no limit. */
  maxScale?: number;
  /** Set in Orbitron, which has Latin letters only. */
  isDisplay?: boolean;
  isUppercase?: boolean;
  isTabular?: boolean;
}

export const TEXT_VARIANTS = {
  title: { size: 20, weight: 'bold', maxScale: 2.2 },
  heading: { size: 17, weight: 'bold', maxScale: 2.6 },
  body: { size: 15, weight: 'regular' },
  caption: { size: 13, weight: 'regular' },
  small: { size: 12, weight: 'medium' },
  label: { size: 12, weight: 'bold', isUppercase: true },
  // Not in Orbitron, whose 0, 6 and 8 look alike at this size.
  numberSmall: { size: 15, weight: 'bold', isTabular: true },
  number: { size: 22, weight: 'bold', isDisplay: true, maxScale: 2.2 },
  numberLarge: { size: 42, weight: 'bold', isDisplay: true, maxScale: 1.6 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The header does not scroll, so its text grows less than the body's. */
export const MAX_HEADER_TEXT_SCALE = 1.5;
