import type { StandingsRow } from '@loadcall/shared/models/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { explainRank } from '@/utils/results/explanations';
import { describeRow } from '@/utils/results/rowDescription';
import { buildRowView, type StandingsView } from '@/utils/results/standingsView';
import { Figure } from '../Figure';
import { RankBadge } from '../RankBadge';
import { StatusLine } from '../StatusLine';

export function EntrantSummary({ view, row }: { view: StandingsView; row: StandingsRow }): ReactElement {
  const { t } = useTranslation();
  const { totalText, gapText, averageText } = buildRowView(t, view, row);
  const explanation = explainRank(t, view, row);
  return (
    <Card variant="highlight" className="gap-4">
      <View
        accessible
        role="group"
        aria-label={describeRow(t, view, row, false)}
        className="flex-row flex-wrap items-center gap-x-6 gap-y-3"
      >
        <View className="rounded-lg bg-raised">
          <RankBadge rank={row.rank} hasMedalColor={view.hasMedals} size={60} />
        </View>
        <Figure label={t('results.total')} value={totalText} />
        {gapText !== null && <Figure label={t('results.gap')} value={gapText} tone="muted" />}
        {averageText !== null && <Figure label={t('results.average')} value={averageText} tone="muted" />}
      </View>
      <StatusLine view={view} />
      {explanation.length > 0 && (
        <View className="gap-1 border-t border-border pt-3">
          <SectionLabel label={t('results.why.title')} tone="accent" />
          {explanation.map((sentence) => (
            <Text key={sentence}>{sentence}</Text>
          ))}
        </View>
      )}
    </Card>
  );
}
