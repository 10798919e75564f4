import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/ui/useLayout';

/** Labels the rounds below RankLines, or only the first and last where more than `maxLabelCount` would crowd. */
export function RoundAxis({
  roundCount,
  maxLabelCount,
}: {
  roundCount: number;
  maxLabelCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useLayout();
  const isCrowded = roundCount * textScale > maxLabelCount;
  const rounds = isCrowded ? [1, roundCount] : Array.from({ length: roundCount }, (_, index) => index + 1);
  return (
    <View aria-hidden className="flex-row justify-between pt-1">
      {rounds.map((round) => (
        <Text
          key={round}
          variant="small"
          weight="regular"
          tone="muted"
          align="center"
          className={isCrowded ? '' : 'flex-1'}
        >
          {t('results.roundShort', { round })}
        </Text>
      ))}
    </View>
  );
}
