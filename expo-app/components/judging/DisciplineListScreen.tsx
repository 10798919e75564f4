import type { DisciplineSummary } from '@loadcall/shared/models/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StateChip } from '@/components/results/StateChip';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useScoreDrafts } from '@/hooks/judging/useScoreDrafts';
import { useDisciplineSummaries } from '@/hooks/results/useResultsQuery';
import { describeCountedRounds } from '@/utils/results/labels';
import { getJudgingHref } from '@/utils/results/links';
import { joinDetails } from '@/utils/text/bidi';

function DisciplineCard({ summary }: { summary: DisciplineSummary }): ReactElement {
  const { t } = useTranslation();
  const draftCount = useScoreDrafts(summary.id).length;
  const { countedRounds, roundCount } = summary;
  return (
    <Card href={getJudgingHref(summary)} className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading">{summary.name}</Text>
        <StateChip state={summary.state} />
      </View>
      <ProgressSegments
        value={countedRounds}
        total={roundCount}
        tone={summary.state === 'official' ? 'success' : 'accent'}
      />
      <Text variant="caption" tone="muted">
        {joinDetails(
          t(`judging.presets.${summary.preset}`),
          describeCountedRounds(t, countedRounds, roundCount),
        )}
      </Text>
      {draftCount > 0 && (
        <Chip
          tone="warning"
          icon="cloud-offline"
          label={t('judging.unsavedCount', { count: draftCount })}
          className="self-start"
        />
      )}
    </Card>
  );
}

export function DisciplineListScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const query = useDisciplineSummaries(competition);
  const organisePath = `/competitions/${competition.id}/organise`;
  const addAction: ButtonProps = {
    label: t('judging.addDiscipline'),
    icon: 'add',
    href: `${organisePath}/judging/new`,
  };
  return (
    <Screen
      title={t('judging.title')}
      subtitle={competition.name}
      backHref={organisePath}
      width="narrow"
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        zone={competition.zone}
        isEmpty={(summaries) => summaries.length === 0}
        empty={
          <EmptyState
            icon="podium-outline"
            title={t('judging.emptyTitle')}
            message={t('judging.emptyMessage')}
            action={addAction}
          />
        }
      >
        {(summaries) => (
          <>
            {summaries.map((summary) => (
              <DisciplineCard key={summary.id} summary={summary} />
            ))}
            <Button {...addAction} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
