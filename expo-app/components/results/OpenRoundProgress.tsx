import type { OpenRound, ScoreSheet } from '@loadcall/shared/models/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { getRoundLabel } from '@/utils/results/labels';

export function OpenRoundProgress({
  sheet,
  openRound,
}: {
  sheet: ScoreSheet;
  openRound: OpenRound;
}): ReactElement {
  const { t } = useTranslation();
  const { round, scoredCount, entrantCount } = openRound;
  return (
    <View className="gap-2">
      <SectionLabel
        label={getRoundLabel(t, sheet, { round, isJumpOff: false })}
        trailing={
          <Text variant="caption" tone="muted">
            {t('results.scored', { scored: scoredCount, total: entrantCount })}
          </Text>
        }
      />
      <ProgressSegments value={scoredCount} total={entrantCount} tone="warning" />
    </View>
  );
}
