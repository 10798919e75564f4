import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/ui/useLayout';

const MIN_SIDE_BY_SIDE_WIDTH = 380;

/** Puts short fields side by side where they fit. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { contentWidth, isLargeText, textScale } = useLayout();
  const isSideBySide = !isLargeText && contentWidth >= MIN_SIDE_BY_SIDE_WIDTH * textScale;
  return (
    <View className={`gap-3 ${isSideBySide ? 'flex-row' : ''}`}>
      {Children.map(
        children,
        (field) => field && <View className={isSideBySide ? 'flex-1' : ''}>{field}</View>,
      )}
    </View>
  );
}
