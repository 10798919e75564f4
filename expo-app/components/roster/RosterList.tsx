import type { UseQueryResult } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { QueryView } from '@/components/ui/QueryView';
import { GroupedRow } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCompetition } from '@/hooks/competition/useCompetition';

interface RosterListProps<Item> {
  query: UseQueryResult<Item[]>;
  searchItems: (items: Item[], searchText: string) => Item[];
  renderRow: (item: Item) => ReactElement;
  getCountLabel: (count: number) => string;
  emptyTitle: string;
  addLabel: string;
  addHref: Href;
}

export function RosterList<Item extends { id: string }>({
  query,
  searchItems,
  renderRow,
  getCountLabel,
  emptyTitle,
  addLabel,
  addHref,
}: RosterListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { id, zone } = useCompetition();
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(
    () => searchItems(query.data ?? [], searchText),
    [searchItems, query.data, searchText],
  );
  const importAction = {
    label: t('entryImport.title'),
    icon: 'document-attach-outline',
    href: `/competitions/${id}/organise/roster/import`,
  } as const;
  const addAction = { label: addLabel, icon: 'add', href: addHref } as const;

  const emptyState = (
    <EmptyState icon="people" title={emptyTitle} message={t('roster.emptyHint')} action={importAction}>
      <Button variant="secondary" {...addAction} />
    </EmptyState>
  );
  const header = (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button {...addAction} className="grow md:grow-0" />
        <Button variant="secondary" {...importAction} className="grow md:grow-0" />
      </View>
      <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      <SectionLabel label={getCountLabel(matches.length)} />
    </>
  );
  return (
    <QueryView query={query} zone={zone} isEmpty={(items) => items.length === 0} empty={emptyState}>
      {() => (
        <List
          data={matches}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => (
            <GroupedRow index={index} rowCount={matches.length}>
              {renderRow(item)}
            </GroupedRow>
          )}
          header={header}
          empty={<EmptyState icon="search" tone="muted" title={t('common.noMatches')} />}
          hasGaps={false}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}
