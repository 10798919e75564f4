import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { describeRules } from '@/utils/results/explanations';
import type { StandingsView } from '@/utils/results/standingsView';

export function RulesCard({ view }: { view: StandingsView }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-1.5">
      <SectionLabel label={t('results.rules.title')} />
      {describeRules(t, view).map((sentence) => (
        <Text key={sentence} variant="caption">
          {sentence}
        </Text>
      ))}
    </Card>
  );
}
