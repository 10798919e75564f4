import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextTone } from '@/components/ui/Text';
import { useLayout } from '@/hooks/ui/useLayout';
import { hasContent, type CellView } from '@/utils/results/standingsView';

/** Shows the rounds up to the last that has a result or is in progress, then the jump-offs that were jumped. */
export function RoundScoreLine({
  cells,
  isRoundStarted,
}: {
  cells: CellView[];
  isRoundStarted: boolean;
}): ReactElement {
  const isReached = (cell: CellView): boolean =>
    hasContent(cell) || (isRoundStarted && cell.column.isOpen && cell.cell === null);
  const rounds = cells.filter(({ column }) => !column.isJumpOff);
  const jumpOffs = cells.filter((cell) => cell.column.isJumpOff && hasContent(cell));
  return (
    <View className="flex-row flex-wrap gap-x-2.5">
      {rounds.slice(0, rounds.findLastIndex(isReached) + 1).map(({ column, text, tone }) => (
        <Text
          key={column.key}
          variant="caption"
          tone={tone === 'foreground' ? 'muted' : tone}
          weight={tone === 'success' ? 'bold' : 'regular'}
          isTabular
        >
          {text}
        </Text>
      ))}
      {jumpOffs.map(({ column, text }) => (
        <Text key={column.key} variant="caption" tone="info" isTabular>
          {column.shortLabel}: {text}
        </Text>
      ))}
    </View>
  );
}

interface CardRowContentProps {
  badge: ReactNode;
  figure: string;
  figureTone?: TextTone;
  notes: (string | null)[];
  children: ReactNode;
}

export function CardRowContent({
  badge,
  figure,
  figureTone,
  notes,
  children,
}: CardRowContentProps): ReactElement {
  const { isLargeText } = useLayout();
  const figures = (
    <View className="max-w-full items-end">
      <Text variant="number" size={20} tone={figureTone}>
        {figure}
      </Text>
      {notes.filter(Boolean).map((note) => (
        <Text key={note} variant="caption" tone="muted" align="end" isTabular>
          {note}
        </Text>
      ))}
    </View>
  );
  if (isLargeText) {
    return (
      <View className="gap-1 p-3">
        <View className="flex-row flex-wrap items-start justify-between gap-2">
          {badge}
          {figures}
        </View>
        {children}
      </View>
    );
  }
  return (
    <View className="min-h-[60px] flex-row items-center gap-3 px-3 py-2">
      {badge}
      <View className="flex-1 gap-0.5">{children}</View>
      {figures}
    </View>
  );
}
