import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { useEventQuery } from '@/hooks/api/useRecords';
import { NewCompetitionSteps } from './NewCompetitionSteps';

function NewSportSteps({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useEventQuery(eventId);
  if (!query.data) return <PendingScreen query={query} title={t('meetForm.addSport')} backHref="/admin" />;
  return <NewCompetitionSteps event={query.data} />;
}

export function NewCompetitionScreen(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  return eventId ? <NewSportSteps eventId={eventId} /> : <NewCompetitionSteps />;
}
