import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isPadded={false}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={`border-border ${index > 0 ? 'border-t' : ''}`}>{row}</View>
      ))}
    </Card>
  );
}

interface GroupedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Makes the rows of a virtualized list look like one RowGroup. */
export function GroupedRow({ index, rowCount, children }: GroupedRowProps): ReactElement {
  const topClasses = index === 0 ? 'rounded-t-xl border-t' : '';
  const bottomClasses = index === rowCount - 1 ? 'rounded-b-xl' : '';
  return (
    <View
      className={`overflow-hidden border-x border-b border-border bg-surface ${topClasses} ${bottomClasses}`}
    >
      {children}
    </View>
  );
}
