import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingRecordScreen } from '@/components/navigation/PendingRecordScreen';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { useCompetitionQuery } from '@/hooks/api/useRecords';
import { CompetitionContext } from '@/hooks/competition/useCompetition';

export function CompetitionLayout(): ReactElement {
  const { t } = useTranslation();
  const { competitionId } = useLocalSearchParams<{ competitionId: string }>();
  const query = useCompetitionQuery(competitionId);
  if (!query.data) return <PendingRecordScreen title={t('hub.competition')} query={query} />;
  return (
    <CompetitionContext value={query.data}>
      <ScreenStack />
    </CompetitionContext>
  );
}
