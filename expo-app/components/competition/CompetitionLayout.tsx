import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PassTile } from '@/components/access/PassTile';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { CompetitionContext, useCompetitionQuery } from '@/hooks/useRecords';

export function CompetitionLayout(): ReactElement {
  const { t } = useTranslation();
  const { competitionId } = useLocalSearchParams<{ competitionId: string }>();
  const { data: competition, error, refetch } = useCompetitionQuery(competitionId);
  if (!competition) {
    return (
      <Screen title={t('hub.competition')} backHref="/">
        {error && <PassTile />}
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <Skeleton />}
      </Screen>
    );
  }
  return (
    <CompetitionContext value={competition}>
      <ScreenStack />
    </CompetitionContext>
  );
}
