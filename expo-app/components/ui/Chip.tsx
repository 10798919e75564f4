import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { TONE_CLASSES, type Tone } from '@/constants/tones';
import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  maxScale?: number;
  className?: string;
}

export function Chip({
  label,
  tone = 'muted',
  icon,
  leading,
  maxScale,
  className = '',
}: ChipProps): ReactElement {
  const { tint, softBorder } = TONE_CLASSES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-3xl border px-2.5 py-[3px] ${tint} ${softBorder} ${className}`}
    >
      {leading}
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="small" weight="bold" tone={tone} maxScale={maxScale} className="min-w-0 shrink">
        {label}
      </Text>
    </View>
  );
}
