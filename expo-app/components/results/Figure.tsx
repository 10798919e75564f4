import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type TextTone } from '@/components/ui/Text';

export function Figure({
  label,
  value,
  tone,
}: {
  label: string;
  value: string;
  tone?: TextTone;
}): ReactElement {
  return (
    <View accessible className="max-w-full gap-1">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="number" size={24} tone={tone}>
        {value}
      </Text>
    </View>
  );
}
