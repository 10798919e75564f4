import type { Competition } from '@loadcall/shared/models/competition';
import type { DisciplineSummary } from '@loadcall/shared/models/results';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { Text } from '@/components/ui/Text';
import { useSectionAccess } from '@/hooks/competition/useSectionQuery';
import { useLeadingTotal } from '@/hooks/results/useLeadingTotal';
import { useDisciplineSummaries } from '@/hooks/results/useResultsQuery';
import { describeCountedRounds } from '@/utils/results/labels';
import { getPersonName } from '@/utils/roster/athleteText';
import { joinDetails } from '@/utils/text/bidi';

function describeLead(t: TFunction, { leaders, state }: DisciplineSummary): string {
  const [leader] = leaders;
  if (!leader || leaders.length > 1) return t('results.sharedLead');
  const name = getPersonName(t, leader.name);
  return state === 'official' ? t('results.won', { name }) : t('results.leads', { name });
}

/** The leader of the first discipline that is under way, or else of the first that is official. */
export function LeaderSummary({ competition }: { competition: Competition }): ReactElement | null {
  const { t } = useTranslation();
  const { isLocked } = useSectionAccess(competition, 'results');
  const { data: summaries = [] } = useDisciplineSummaries(competition);
  const rankedSummaries = summaries.filter(({ leaders }) => leaders.length > 0);
  const summary = rankedSummaries.find(({ state }) => state !== 'official') ?? rankedSummaries[0];
  const totalText = useLeadingTotal(summary?.leaders ?? []);
  if (isLocked || !summary) return null;
  return (
    <View className="gap-2 pt-1">
      <ProgressSegments value={summary.countedRounds} total={summary.roundCount} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tone="muted">
          {joinDetails(
            summaries.length > 1 && summary.name,
            describeCountedRounds(t, summary.countedRounds, summary.roundCount),
          )}
        </Text>
        <Text variant="caption" weight="bold">
          {joinDetails(describeLead(t, summary), totalText)}
        </Text>
      </View>
    </View>
  );
}
