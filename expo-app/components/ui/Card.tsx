import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { TONE_CLASSES, type Tone } from '@/constants/tones';
import { useColors } from '@/hooks/ui/useTheme';
import { getAccessibilityProps } from './accessibilityProps';
import { Touchable } from './Touchable';

const GRADIENT_PROPERTY = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

interface CardProps extends ViewProps {
  /** `highlight` glows in its tone, and `edge` has a thick border at the start. */
  variant?: 'plain' | 'highlight' | 'edge' | 'dashed';
  tone?: Tone;
  isPadded?: boolean;
  href?: Href;
  onPress?: () => void;
  /** Makes the screen reader read the card as this one sentence. */
  label?: string;
}

export function Card({
  variant = 'plain',
  tone = 'accent',
  isPadded = true,
  href,
  onPress,
  label,
  className = '',
  style,
  ...props
}: CardProps): ReactElement {
  const color = useColors()[tone];
  const borderClasses = {
    plain: 'border-border',
    highlight: TONE_CLASSES[tone].border,
    edge: `border-s-4 ${TONE_CLASSES[tone].border}`,
    dashed: 'border-dashed border-muted',
  }[variant];
  const glow: ViewStyle = { [GRADIENT_PROPERTY]: `linear-gradient(135deg, ${color}24, ${color}00 60%)` };
  const cardProps = {
    className: `rounded-xl border bg-surface ${borderClasses} ${isPadded ? 'p-4' : 'overflow-hidden'} ${className}`,
    style: StyleSheet.flatten([variant === 'highlight' && glow, style]),
    ...props,
  };
  if (href || onPress) return <Touchable href={href} onPress={onPress} label={label} {...cardProps} />;
  return <View {...getAccessibilityProps('group', label)} {...cardProps} />;
}
