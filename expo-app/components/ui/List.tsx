import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { IsInsideBodyContext, useBodyPadding, type BodyWidth } from './bodyLayout';
import { ListCell } from './ListCell';
import { SCROLL_REGION_TAB_INDEX } from './ScrollBody';
import { useRefreshControl } from './useRefreshControl';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  /** Turn it off for the rows of a table. */
  hasGaps?: boolean;
  width?: BodyWidth;
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<Item>>;
}

function Gap(): ReactElement {
  return <View className="h-3" />;
}

/** A virtualized screen body, with the padding of ScrollBody. */
export function List<Item>({
  header,
  footer,
  empty,
  hasGaps = true,
  width = 'regular',
  onRefresh,
  ...props
}: ListProps<Item>): ReactElement {
  const padding = useBodyPadding(width);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <IsInsideBodyContext value>
      <FlashList
        contentContainerStyle={padding}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        tabIndex={SCROLL_REGION_TAB_INDEX}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={hasGaps ? Gap : undefined}
        ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : undefined}
        ListFooterComponent={footer ? <View className="gap-3 pt-3">{footer}</View> : undefined}
        ListEmptyComponent={empty}
        {...props}
      />
    </IsInsideBodyContext>
  );
}
