import { listDistinctValues } from '@loadcall/shared/roster/rosterSearch';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useAthletes } from '@/hooks/roster/useRoster';
import { AthleteForm } from './AthleteForm';

export function AthleteFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { athleteId } = useLocalSearchParams<{ athleteId?: string }>();
  const competition = useCompetition();
  const query = useAthletes(competition);
  const athletes = query.data ?? [];
  const athlete = athletes.find(({ id }) => id === athleteId);
  if (athleteId && !athlete) {
    return (
      <PendingScreen
        query={query}
        title={t('roster.athletes')}
        backHref={`/competitions/${competition.id}/organise/roster`}
      />
    );
  }
  return (
    <AthleteForm
      key={athleteId}
      athlete={athlete}
      delegations={listDistinctValues(athletes.map(({ delegation }) => delegation))}
    />
  );
}
