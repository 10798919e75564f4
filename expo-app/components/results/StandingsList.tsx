import type { StandingsRow } from '@loadcall/shared/models/results';
import { rankSingleRound } from '@loadcall/shared/scoring/highlights';
import { matchesQuery } from '@loadcall/shared/text/normalize';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useIsStarred } from '@/hooks/results/useIsStarred';
import type { RoundColumn, StandingsView } from '@/utils/results/standingsView';
import { OverallRow } from './OverallRow';
import { SingleRoundRow } from './SingleRoundRow';
import { TableHeadings } from './StandingsTable';
import type { TableLayout } from './tableLayout';

interface ListItem {
  row: StandingsRow;
  rank: number | null;
}

interface StandingsListProps {
  view: StandingsView;
  /** The round to show by itself, or null for the overall ranking. */
  column: RoundColumn | null;
  layout: TableLayout | null;
  searchText: string;
  header: ReactNode;
  footer: ReactNode;
  empty: ReactElement;
  onRefresh: () => unknown;
}

function CutLine({ round }: { round: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 border-x border-t border-border bg-danger-tint px-3 py-1.5">
      <Icon name="cut-outline" size={14} tone="danger" />
      <Text variant="label" tone="danger" className="shrink">
        {t('results.cutLine', { round })}
      </Text>
    </View>
  );
}

export function StandingsList({
  view,
  column,
  layout,
  searchText,
  ...listProps
}: StandingsListProps): ReactElement {
  const isStarred = useIsStarred();
  const selectionKey = [view.sheet.discipline.id, view.className, column?.key, searchText].join();
  const items = useMemo(() => {
    const allItems = column
      ? rankSingleRound(view.rows, column.round, view.sheet.discipline)
      : view.rows.map((row) => ({ row, rank: row.rank }));
    if (!searchText) return allItems;
    return allItems.filter(({ row: { entrant } }) =>
      matchesQuery(searchText, [
        entrant.name,
        entrant.delegation,
        entrant.bib,
        ...entrant.members.map(({ name }) => name),
      ]),
    );
  }, [view, column, searchText]);

  function renderItem({ item: { row, rank }, index }: { item: ListItem; index: number }): ReactElement {
    const props = {
      view,
      row,
      selectionKey,
      index,
      isLast: index === items.length - 1,
      isStarred: isStarred(row.entrant),
    };
    if (column) return <SingleRoundRow {...props} column={column} roundRank={rank} />;
    const startsCutGroup = index > 0 && row.cutAfterRound !== items[index - 1]?.row.cutAfterRound;
    return (
      <>
        {index === 0 && layout && <TableHeadings view={view} layout={layout} />}
        {startsCutGroup && row.cutAfterRound ? <CutLine round={row.cutAfterRound} /> : null}
        <OverallRow {...props} layout={layout} />
      </>
    );
  }

  return (
    <List
      data={items}
      keyExtractor={({ row }) => row.entrant.id}
      renderItem={renderItem}
      hasGaps={false}
      width="full"
      {...listProps}
    />
  );
}
