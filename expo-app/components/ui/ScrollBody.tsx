import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { IsInsideBodyContext, useBodyPadding, type BodyWidth } from './bodyLayout';
import { FormScrollView } from './FormScrollView';
import { useRefreshControl } from './useRefreshControl';

/** Lets a keyboard scroll a region that has no control in it. */
export const SCROLL_REGION_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

export interface ScrollBodyProps {
  width?: BodyWidth;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

export function ScrollBody({ width = 'regular', onRefresh, children }: ScrollBodyProps): ReactElement {
  const padding = useBodyPadding(width);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FormScrollView
      className="flex-1"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      tabIndex={SCROLL_REGION_TAB_INDEX}
    >
      <View className="grow gap-3" style={padding}>
        <IsInsideBodyContext value>{children}</IsInsideBodyContext>
      </View>
    </FormScrollView>
  );
}
