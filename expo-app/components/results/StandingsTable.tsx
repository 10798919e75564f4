import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { RowView, StandingsView } from '@/utils/results/standingsView';
import type { TableLayout } from './tableLayout';

export function TableHeadings({ view, layout }: { view: StandingsView; layout: TableLayout }): ReactElement {
  const { t } = useTranslation();
  const figureColumns = [
    { label: t('results.total'), width: layout.total },
    { label: t('results.averageShort'), width: layout.average },
    { label: t('results.gap'), width: layout.gap },
  ].filter(({ width }) => width > 0);
  return (
    <View
      aria-hidden
      className="flex-row items-center rounded-t-xl border-x border-t border-border bg-surface px-3 py-2.5"
    >
      <Text variant="label" tone="muted" align="center" className="me-3 w-8">
        #
      </Text>
      <Text variant="label" tone="muted" className="flex-1">
        {t(`results.entrantKinds.${view.sheet.discipline.entrantKind}`)}
      </Text>
      {view.columns.map(({ key, shortLabel, isOpen }) => (
        <Text
          key={key}
          variant="label"
          tone={isOpen ? 'warning' : 'muted'}
          align="center"
          style={{ width: layout.round }}
        >
          {shortLabel}
        </Text>
      ))}
      {figureColumns.map(({ label, width }) => (
        <Text key={label} variant="label" tone="muted" align="center" style={{ width }}>
          {label}
        </Text>
      ))}
    </View>
  );
}

interface TableRowContentProps {
  rowView: RowView;
  layout: TableLayout;
  badge: ReactNode;
  name: ReactNode;
}

export function TableRowContent({ rowView, layout, badge, name }: TableRowContentProps): ReactElement {
  return (
    <View className="min-h-[52px] flex-row items-center px-3 py-2">
      {badge}
      <View className="ms-3 flex-1">{name}</View>
      {rowView.cells.map(({ column, text, tone }) => (
        <Text
          key={column.key}
          size={14}
          tone={tone}
          weight={tone === 'success' ? 'bold' : 'regular'}
          align="center"
          isTabular
          style={{ width: layout.round }}
        >
          {text}
        </Text>
      ))}
      <Text variant="number" size={19} align="center" style={{ width: layout.total }}>
        {rowView.totalText}
      </Text>
      {layout.average > 0 && (
        <Text variant="caption" tone="muted" align="center" isTabular style={{ width: layout.average }}>
          {rowView.averageText}
        </Text>
      )}
      <Text variant="caption" tone="muted" align="center" isTabular style={{ width: layout.gap }}>
        {rowView.gapText}
      </Text>
    </View>
  );
}
