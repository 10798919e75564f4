import { listDistinctValues } from '@loadcall/shared/roster/rosterSearch';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useAthletes, useTeams } from '@/hooks/roster/useRoster';
import { TeamForm } from './TeamForm';

export function TeamFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { teamId } = useLocalSearchParams<{ teamId?: string }>();
  const competition = useCompetition();
  const athletesQuery = useAthletes(competition);
  const teamsQuery = useTeams(competition);
  const teams = teamsQuery.data ?? [];
  const team = teams.find(({ id }) => id === teamId);
  if (!athletesQuery.data || (teamId && !team)) {
    return (
      <PendingScreen
        query={athletesQuery.data ? teamsQuery : athletesQuery}
        title={t('sections.teams')}
        backHref={`/competitions/${competition.id}/organise/roster?view=teams`}
      />
    );
  }
  return (
    <TeamForm
      key={teamId}
      team={team}
      athletes={athletesQuery.data}
      categories={listDistinctValues(teams.map(({ category }) => category))}
    />
  );
}
