import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/ui/useLayout';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;
const DIAMETER = 20;
const MAX_SCALE = 2;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  const diameter = DIAMETER * Math.min(useLayout().textScale, MAX_SCALE);
  if (count === 0) return null;
  return (
    <View
      className="justify-center rounded-full bg-accent px-1.5"
      style={{ minWidth: diameter, minHeight: diameter }}
    >
      <Text variant="small" weight="bold" tone="on-accent" align="center" maxScale={MAX_SCALE} isTabular>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
