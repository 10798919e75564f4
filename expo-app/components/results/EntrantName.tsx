import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { RowView } from '@/utils/results/standingsView';

interface EntrantNameProps {
  rowView: RowView;
  move: number;
  isStarred: boolean;
}

export function EntrantName({ rowView, move, isStarred }: EntrantNameProps): ReactElement {
  const moveTone = move > 0 ? 'success' : 'danger';
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <Text weight="bold">{rowView.name}</Text>
      {isStarred && <Icon name="star" size={12} tone="info" />}
      {move !== 0 && (
        <View className="flex-row items-center">
          <Icon name={move > 0 ? 'caret-up' : 'caret-down'} size={13} tone={moveTone} />
          <Text variant="small" tone={moveTone} isTabular>
            {Math.abs(move)}
          </Text>
        </View>
      )}
      {rowView.delegation !== null && (
        <Text variant="small" tone="muted">
          {rowView.delegation}
        </Text>
      )}
    </View>
  );
}
