import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollBody, type ScrollBodyProps } from './ScrollBody';

interface ScreenProps extends ScreenHeaderProps, ScrollBodyProps {
  /** Turn it off when `children` scroll by themselves, as a List does. */
  isScrollable?: boolean;
  /** Stays below the body and above the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  isScrollable = true,
  width,
  onRefresh,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  return (
    <View className="flex-1 bg-page">
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollBody width={width} onRefresh={onRefresh}>
          {children}
        </ScrollBody>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer}
    </View>
  );
}
