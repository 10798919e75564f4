import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/ui/useLayout';
import { BLANK_TEXT } from '@/utils/results/scoreFormat';

const MAX_SCALE = 1.8;
const MEDAL_CLASSES = ['bg-gold', 'bg-silver', 'bg-bronze'];

interface RankBadgeProps {
  rank: number | null;
  hasMedalColor?: boolean;
  size?: number;
}

export function RankBadge({ rank, hasMedalColor = true, size = 32 }: RankBadgeProps): ReactElement {
  const medalClass = hasMedalColor && rank !== null ? MEDAL_CLASSES[rank - 1] : undefined;
  const sideLength = size * Math.min(useLayout().textScale, MAX_SCALE);
  return (
    <View
      className={`items-center justify-center rounded-lg px-1 ${medalClass ?? ''}`}
      style={{ minWidth: sideLength, minHeight: sideLength }}
    >
      <Text variant="numberSmall" size={size * 0.47} tone={medalClass ? 'on-medal' : 'muted'} align="center">
        {rank ?? BLANK_TEXT}
      </Text>
    </View>
  );
}
