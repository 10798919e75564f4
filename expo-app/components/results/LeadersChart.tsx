import type { StandingsRow } from '@loadcall/shared/models/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useIsStarred } from '@/hooks/results/useIsStarred';
import { useLayout } from '@/hooks/ui/useLayout';
import { useColors } from '@/hooks/ui/useTheme';
import type { StandingsView } from '@/utils/results/standingsView';
import { getPersonName } from '@/utils/roster/athleteText';
import { RankLines, type RankLine } from './RankLines';
import { RoundAxis } from './RoundAxis';

const LEADER_COUNT = 6;
const LANE_HEIGHT = 32;

/** How the leaders' ranks moved. A line leaves the chart at the bottom while its entrant is further back. */
export function LeadersChart({ view }: { view: StandingsView }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const isStarred = useIsStarred();
  const laneHeight = LANE_HEIGHT * useLayout().textScale;
  const leaders = view.rows
    .slice(0, LEADER_COUNT)
    .filter(({ rank, rankHistory }) => rank !== null && rankHistory.length > 1);
  if (leaders.length === 0) return null;

  function buildLine({ entrant, rank, rankHistory }: StandingsRow, index: number): RankLine {
    const medalColor = [colors.gold, colors.silver, colors.bronze][(rank ?? 0) - 1];
    // Each line ends beside its own name, even where the last rank is shared.
    const lanes = [...rankHistory.slice(0, -1), index + 1];
    return {
      id: entrant.id,
      color: isStarred(entrant) ? colors.info : (medalColor ?? colors.outline),
      offsets: lanes.map((lane) => lane && (Math.min(lane, leaders.length + 2) - 0.5) * laneHeight),
    };
  }

  return (
    <Card className="gap-2">
      <SectionLabel label={t('results.rankByRound')} />
      <View className="flex-row">
        <View className="flex-1">
          <RankLines lines={leaders.map(buildLine)} height={leaders.length * laneHeight} />
          <RoundAxis roundCount={view.countedRounds} maxLabelCount={7} />
        </View>
        <View className="max-w-[38%]">
          {leaders.map(({ entrant, rankHistory }) => (
            <View
              key={entrant.id}
              accessible
              role="img"
              aria-label={t('results.labelledValue', {
                label: getPersonName(t, entrant.name),
                value: rankHistory.join(', '),
              })}
              className="justify-center"
              style={{ height: laneHeight }}
            >
              <Text variant="small" numberOfLines={2}>
                {getPersonName(t, entrant.name)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}
