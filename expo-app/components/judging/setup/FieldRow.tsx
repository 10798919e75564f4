import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';

/** Short fields side by side, or stacked at large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { isLargeText } = useLayout();
  if (isLargeText) return <View className="gap-3">{children}</View>;
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (child) => child && <View className="flex-1">{child}</View>)}
    </View>
  );
}
