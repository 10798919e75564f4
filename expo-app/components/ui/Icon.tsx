import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import glyphs from '@/assets/fonts/ionicons.json';
import iconFont from '@/assets/fonts/ionicons.ttf';
import type { IconName } from '@/constants/icons';
import { useLayout } from '@/hooks/ui/useLayout';
import { useColors, type ColorName } from '@/hooks/ui/useTheme';
import { getAccessibilityProps } from './accessibilityProps';

const Ionicons = createIconSet(glyphs, 'IoniconsSubset', iconFont);

const MAX_ICON_SCALE = 1.6;
const DIRECTIONAL_ICON_PATTERN = /^(chevron|arrow|play-skip)-(back|forward|undo|redo)|^(send|log-in|log-out)/;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
  /** Omit it when adjacent text says the same. */
  label?: string;
}

export function Icon({ name, size = 20, tone = 'foreground', label }: IconProps): ReactElement {
  const colors = useColors();
  const { textScale, isRtl } = useLayout();
  const scaledSize = Math.round(size * Math.min(textScale, MAX_ICON_SCALE));
  const isMirrored = isRtl && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <View
      {...getAccessibilityProps('img', label, { 'aria-hidden': true })}
      className="items-center justify-center"
      style={[{ width: scaledSize, height: scaledSize }, isMirrored && { transform: [{ scaleX: -1 }] }]}
    >
      <Ionicons name={name} size={scaledSize} color={colors[tone]} />
    </View>
  );
}
