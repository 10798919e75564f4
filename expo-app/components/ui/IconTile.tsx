import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { TONE_CLASSES, type Tone } from '@/constants/tones';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: 'regular' | 'large';
  label?: string;
}

export function IconTile({ icon, tone = 'accent', size = 'regular', label }: IconTileProps): ReactElement {
  const isLarge = size === 'large';
  return (
    <View
      className={`items-center justify-center ${isLarge ? 'h-16 w-16 rounded-2xl' : 'h-10 w-10 rounded-[10px]'} ${TONE_CLASSES[tone].tint}`}
    >
      <Icon name={icon} tone={tone} size={isLarge ? 30 : 20} label={label} />
    </View>
  );
}
