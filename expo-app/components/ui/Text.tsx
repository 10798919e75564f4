import type { ReactElement } from 'react';
import {
  Text as NativeText,
  Platform,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
  type TextVariantStyle,
} from '@/constants/typography';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { useTextStyle } from '@/hooks/ui/useTextStyle';
import { useLanguageStore } from '@/store/languageStore';
import { getWordFitScale } from './textFit';

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  info: 'text-info',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
  'on-accent': 'text-on-accent',
  'on-medal': 'text-on-medal',
};

export type TextTone = keyof typeof COLOR_CLASSES;
type Alignment = 'start' | 'center' | 'end';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  weight?: FontWeight;
  /** Overrides the variant's font size, before scaling. */
  size?: number;
  maxScale?: number;
  align?: Alignment;
  isTabular?: boolean;
  /** Aligns a paragraph by its own script in place of the app's language. */
  isUserText?: boolean;
}

function getTextAlign(align: Alignment, isRtl: boolean): TextStyle['textAlign'] {
  if (align === 'center') return align;
  // Phones swap left and right themselves in a right-to-left layout.
  const isStartOnRight = isRtl && Platform.OS === 'web';
  if (align === 'start') return isStartOnRight ? 'right' : 'left';
  return isStartOnRight ? 'left' : 'right';
}

export function Text({
  variant = 'body',
  tone = 'foreground',
  weight,
  size,
  maxScale,
  align = 'start',
  isTabular,
  isUserText,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  const defaults: TextVariantStyle = TEXT_VARIANTS[variant];
  const variantStyle = {
    ...defaults,
    size: size ?? defaults.size,
    weight: weight ?? defaults.weight,
    maxScale: maxScale ?? defaults.maxScale,
  };
  // Headings and labels stop growing before a word would break. Running text grows on and is hyphenated.
  if (variantStyle.weight !== 'regular' && typeof props.children === 'string') {
    const wordFitScale = getWordFitScale(props.children, variantStyle.size);
    variantStyle.maxScale = Math.min(wordFitScale, variantStyle.maxScale ?? wordFitScale);
  }
  const textStyle = useTextStyle(variantStyle);
  const isLargeText = useIsLargeText();
  const isRtl = useLanguageStore((state) => state.isRtl);
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.maxScale}
      android_hyphenationFrequency={isLargeText ? 'normal' : 'none'}
      className={`max-w-full ${isLargeText ? 'web:hyphens-auto' : ''} ${COLOR_CLASSES[tone]} ${className}`}
      style={[
        textStyle,
        !isUserText && { textAlign: getTextAlign(align, isRtl) },
        (isTabular ?? defaults.isTabular) && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
