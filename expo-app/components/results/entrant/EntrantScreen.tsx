import type { ScoreSheet } from '@loadcall/shared/models/results';
import { filterByClass } from '@loadcall/shared/scoring/classes';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StarButton } from '@/components/ui/StarButton';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useSectionAccess } from '@/hooks/competition/useSectionQuery';
import { useDisciplineRanks } from '@/hooks/results/useResultsQuery';
import { useScoreSheet } from '@/hooks/results/useScoreSheet';
import { useStandingsSelection } from '@/hooks/results/useStandingsSelection';
import { describeIdentity } from '@/utils/results/labels';
import { getResultsHref } from '@/utils/results/links';
import { getPersonName } from '@/utils/roster/athleteText';
import { joinDetails } from '@/utils/text/bidi';
import { ClassChips } from '../ClassChips';
import { CorrectionList } from '../CorrectionList';
import { DisciplineChips } from '../DisciplineChips';
import { NoResults } from '../NoResults';
import { EntrantRankChart } from './EntrantRankChart';
import { EntrantRounds } from './EntrantRounds';
import { EntrantSummary } from './EntrantSummary';
import { TeamMembers } from './TeamMembers';

function EntrantDetails({ sheet, entrantId }: { sheet: ScoreSheet; entrantId: string }): ReactElement {
  const { t } = useTranslation();
  const { view, classNames, selectClass } = useStandingsSelection(sheet, entrantId);
  const row = view.rows.find(({ entrant }) => entrant.id === entrantId);
  if (!row) return <EmptyState icon="podium-outline" tone="muted" title={t('results.notEntered')} />;
  const ownClassNames = classNames.filter((className) => filterByClass([row.entrant], className).length > 0);
  return (
    <>
      <ClassChips classNames={ownClassNames} value={view.className} onChange={selectClass} />
      <EntrantSummary view={view} row={row} />
      <EntrantRounds view={view} row={row} />
      <EntrantRankChart row={row} />
      <TeamMembers view={view} team={row.entrant} />
      <CorrectionList sheet={sheet} entrantId={entrantId} />
    </>
  );
}

interface EntrantPageProps {
  entrantId: string;
  disciplineId: string;
  disciplines: { id: string; name: string }[];
}

function EntrantPage({ entrantId, disciplineId, disciplines }: EntrantPageProps): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const query = useScoreSheet(competition, disciplineId);
  const entrant = query.data?.entrants.find(({ id }) => id === entrantId);
  const name = entrant ? getPersonName(t, entrant.name) : t('sections.results');
  return (
    <Screen
      title={name}
      subtitle={joinDetails(query.data?.discipline.name, entrant && describeIdentity(t, entrant))}
      backHref={getResultsHref({ competitionId: competition.id, id: disciplineId })}
      actions={entrant && <StarButton competitionId={competition.id} id={entrantId} name={name} />}
      onRefresh={query.refetch}
    >
      {disciplines.length > 1 && (
        <View className="-my-2">
          <DisciplineChips disciplines={disciplines} selectedId={disciplineId} />
        </View>
      )}
      <QueryView query={query} zone={competition.zone}>
        {(sheet) => <EntrantDetails sheet={sheet} entrantId={entrantId} />}
      </QueryView>
    </Screen>
  );
}

export function EntrantScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { entrantId, discipline } = useLocalSearchParams<{ entrantId: string; discipline?: string }>();
  const { isLocked } = useSectionAccess(competition, 'results');
  const ranksQuery = useDisciplineRanks(competition);
  const disciplines = (ranksQuery.data ?? [])
    .filter(({ ranksByEntrantId }) => entrantId in ranksByEntrantId)
    .map(({ disciplineId, disciplineName }) => ({ id: disciplineId, name: disciplineName }));
  const disciplineId = discipline ?? disciplines[0]?.id;
  const resultsHref = `/competitions/${competition.id}/results`;

  if (isLocked) return <Redirect href={resultsHref} />;
  if (disciplineId)
    return <EntrantPage entrantId={entrantId} disciplineId={disciplineId} disciplines={disciplines} />;
  return (
    <Screen title={t('sections.results')} subtitle={competition.name} backHref={resultsHref}>
      <QueryView query={ranksQuery} zone={competition.zone}>
        {() => <NoResults />}
      </QueryView>
    </Screen>
  );
}
