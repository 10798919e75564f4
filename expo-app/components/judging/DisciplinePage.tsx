import type { ScoreSheet } from '@loadcall/shared/models/results';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingState } from '@/components/ui/PendingState';
import { Screen } from '@/components/ui/Screen';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useScoreSheet } from '@/hooks/results/useScoreSheet';
import { getJudgingHref, getJudgingListHref } from '@/utils/results/links';

interface DisciplinePageProps {
  /** Every other page edits the discipline, and so leads back to its overview while it is official. */
  allowsOfficial?: boolean;
  children: (sheet: ScoreSheet) => ReactElement;
}

/** Loads the route's discipline for one of the judging screens. */
export function DisciplinePage({ allowsOfficial, children }: DisciplinePageProps): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { disciplineId } = useLocalSearchParams<{ disciplineId: string }>();
  const query = useScoreSheet(competition, disciplineId);
  const sheet = query.data;
  if (!sheet) {
    return (
      <Screen title={t('judging.title')} backHref={getJudgingListHref(competition.id)}>
        <PendingState query={query} />
      </Screen>
    );
  }
  if (sheet.discipline.state === 'official' && !allowsOfficial && !query.isFetching)
    return <Redirect href={getJudgingHref(sheet.discipline)} />;
  return children(sheet);
}
