import type { StandingsRow } from '@loadcall/shared/models/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/ui/useLayout';
import { useColors } from '@/hooks/ui/useTheme';
import { joinDetails } from '@/utils/text/bidi';
import { RankLines } from '../RankLines';
import { RoundAxis } from '../RoundAxis';

const CHART_HEIGHT = 96;
const CHART_PADDING = 8;
const MAX_LABEL_COUNT = 10;

export function EntrantRankChart({
  row: { entrant, rankHistory },
}: {
  row: StandingsRow;
}): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { textScale } = useLayout();
  const ranks = rankHistory.filter((rank) => rank !== null);
  if (ranks.length < 2) return null;

  const bestRank = Math.min(...ranks);
  const rankSpan = Math.max(...ranks) - bestRank;
  const getOffset = (rank: number): number =>
    rankSpan === 0
      ? CHART_HEIGHT / 2
      : CHART_PADDING + ((rank - bestRank) / rankSpan) * (CHART_HEIGHT - 2 * CHART_PADDING);
  const line = {
    id: entrant.id,
    color: colors.accent,
    offsets: rankHistory.map((rank) => rank && getOffset(rank)),
  };
  const isCrowded = rankHistory.length * textScale > MAX_LABEL_COUNT;

  return (
    <>
      <SectionLabel label={t('results.rankByRound')} />
      <Card
        label={t('results.labelledValue', { label: t('results.rankByRound'), value: ranks.join(', ') })}
        className="gap-1"
      >
        {isCrowded ? (
          <Text weight="bold">{joinDetails(...ranks.map(String))}</Text>
        ) : (
          <View className="flex-row">
            {rankHistory.map((rank, index) => (
              <Text key={index} weight="bold" align="center" isTabular className="flex-1">
                {rank}
              </Text>
            ))}
          </View>
        )}
        <RankLines lines={[line]} height={CHART_HEIGHT} marksEveryRound />
        <RoundAxis roundCount={rankHistory.length} maxLabelCount={MAX_LABEL_COUNT} />
      </Card>
    </>
  );
}
