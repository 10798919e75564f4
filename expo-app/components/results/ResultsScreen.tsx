import type { Discipline } from '@loadcall/shared/models/discipline';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useDisciplines, useScoreSheet } from '@/hooks/results/useScoreSheet';
import { DisciplineChips } from './DisciplineChips';
import { DisciplineStandings } from './DisciplineStandings';
import { NoResults } from './NoResults';

function SelectedDiscipline({
  disciplines,
  selectedId,
}: {
  disciplines: Discipline[];
  selectedId: string;
}): ReactElement {
  const competition = useCompetition();
  const query = useScoreSheet(competition, selectedId);
  const chips = <DisciplineChips disciplines={disciplines} selectedId={selectedId} />;
  const standings = (
    <QueryView query={query} zone={competition.zone}>
      {(sheet) => <DisciplineStandings sheet={sheet} disciplineChips={chips} />}
    </QueryView>
  );
  if (query.data) return standings;
  // The chips stay, so that a discipline that fails to load is not a dead end.
  return (
    <ScrollBody width="full">
      <View className="-mt-2">{chips}</View>
      {standings}
    </ScrollBody>
  );
}

export function ResultsScreen(): ReactElement {
  const competition = useCompetition();
  const params = useLocalSearchParams<{ discipline?: string }>();
  const query = useDisciplines(competition);
  const selected = query.data?.find(({ id }) => id === params.discipline) ?? query.data?.[0];
  return (
    <QueryView query={query} zone={competition.zone} hasOfflineBanner={!selected}>
      {(disciplines) =>
        selected ? <SelectedDiscipline disciplines={disciplines} selectedId={selected.id} /> : <NoResults />
      }
    </QueryView>
  );
}
