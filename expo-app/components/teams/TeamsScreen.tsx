import { listDistinctValues, searchAthletes, searchTeams } from '@loadcall/shared/roster/rosterSearch';
import { listAthletesWithoutTeam } from '@loadcall/shared/roster/teamMembers';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { useIsOrganiser } from '@/hooks/access/useRole';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useAthletes, useTeams } from '@/hooks/roster/useRoster';
import { useLayout } from '@/hooks/ui/useLayout';
import { refreshPath } from '@/services/api/queryClient';
import { useFollowStore } from '@/store/followStore';
import { moveToFront } from '@/utils/arrays';
import { EntryGrid } from './EntryGrid';

export function TeamsScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasSidePanel } = useLayout();
  const competition = useCompetition();
  const path = `/competitions/${competition.id}`;
  const isOrganiser = useIsOrganiser(competition.id);
  const teamsQuery = useTeams(competition);
  const athletesQuery = useAthletes(competition);
  const [category, setCategory] = useState<string | null>(null);
  const [searchText, setSearchText] = useState('');
  // Read once, so that a card does not move away while it is being starred.
  const [starredIds] = useState(() => useFollowStore.getState().starredIds);

  const categories = listDistinctValues(teamsQuery.data?.map((team) => team.category) ?? []);
  const categoryOptions = [null, ...categories].map((value) => ({ value, label: value ?? t('common.all') }));
  const entries = useMemo(() => {
    const teams = teamsQuery.data ?? [];
    const matchingTeams = searchTeams(teams, searchText);
    if (category !== null) return matchingTeams.filter((team) => team.category === category);
    const individuals = listAthletesWithoutTeam(athletesQuery.data ?? [], teams);
    return [...matchingTeams, ...searchAthletes(individuals, searchText)];
  }, [teamsQuery.data, athletesQuery.data, category, searchText]);

  const sortedEntries = useMemo(
    () => moveToFront(entries, ({ id }) => starredIds.includes(id)),
    [entries, starredIds],
  );

  const filters = (
    <View className={hasSidePanel ? 'flex-row items-center gap-4' : 'gap-2'}>
      <SearchField
        label={t('teams.search')}
        value={searchText}
        onChangeText={setSearchText}
        className={hasSidePanel ? 'w-96' : ''}
      />
      {(categories.length > 1 || category !== null) && (
        <View className="shrink">
          <ChoiceChips
            label={t('roster.category')}
            options={categoryOptions}
            value={category}
            onChange={setCategory}
          />
        </View>
      )}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="people"
      title={t('roster.noTeams')}
      message={t('teams.emptyMessage')}
      action={
        isOrganiser ? { label: t('entryImport.title'), href: `${path}/organise/roster/import` } : undefined
      }
    />
  );
  return (
    <QueryView<unknown[]>
      query={teamsQuery.data?.length === 0 ? athletesQuery : teamsQuery}
      zone={competition.zone}
      isEmpty={(items) => items.length === 0}
      empty={emptyState}
    >
      {() => <EntryGrid entries={sortedEntries} header={filters} onRefresh={() => refreshPath(path)} />}
    </QueryView>
  );
}
