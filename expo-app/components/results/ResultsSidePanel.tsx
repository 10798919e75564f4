import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CurrentLoadCard } from '@/components/manifest/CurrentLoadCard';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCompetition } from '@/hooks/competition/useCompetition';
import type { StandingsView } from '@/utils/results/standingsView';
import { ExportButtons } from './ExportButtons';
import { LeadersChart } from './LeadersChart';
import { OpenRoundProgress } from './OpenRoundProgress';
import { RulesCard } from './RulesCard';

export function ResultsSidePanel({ view, width }: { view: StandingsView; width: number }): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  return (
    <ScrollView className="shrink-0 grow-0" style={{ width }} contentContainerClassName="gap-3 py-6 pe-6">
      <LeadersChart view={view} />
      {view.openRound && (
        <Card className="gap-2">
          <OpenRoundProgress sheet={view.sheet} openRound={view.openRound} />
          <Text variant="caption" tone="muted">
            {t('results.bracketsHint')}
          </Text>
        </Card>
      )}
      {competition.hasAircraft && <CurrentLoadCard competition={competition} />}
      <RulesCard view={view} />
      <ExportButtons view={view} />
    </ScrollView>
  );
}
