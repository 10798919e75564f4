import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextTone } from './Text';

interface SectionLabelProps {
  label: string;
  tone?: TextTone;
  trailing?: ReactNode;
}

export function SectionLabel({ label, tone = 'muted', trailing }: SectionLabelProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" aria-level={2} variant="label" tone={tone}>
        {label}
      </Text>
      {trailing}
    </View>
  );
}
