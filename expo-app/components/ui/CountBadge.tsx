import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className="min-w-5 rounded-full bg-accent px-1.5 py-0.5">
      <Text variant="small" weight="bold" tone="on-accent" align="center" maxScale={2} isTabular>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
