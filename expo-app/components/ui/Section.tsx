import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SectionLabel } from './SectionLabel';

export function Section({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-3 pb-2">
      <SectionLabel label={label} />
      {children}
    </View>
  );
}
