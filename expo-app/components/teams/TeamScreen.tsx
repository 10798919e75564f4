import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NextLoadCard } from '@/components/manifest/NextLoadCard';
import { RankBadge } from '@/components/results/RankBadge';
import { AthleteRow } from '@/components/roster/AthleteRow';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StarButton } from '@/components/ui/StarButton';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useSectionAccess } from '@/hooks/competition/useSectionQuery';
import { useEntrantRanks } from '@/hooks/results/useEntrantRanks';
import { useTeams } from '@/hooks/roster/useRoster';
import { refreshPath } from '@/services/api/queryClient';
import { getEntrantHref } from '@/utils/results/links';
import { describeMemberRounds, getPersonName } from '@/utils/roster/athleteText';
import { joinDetails } from '@/utils/text/bidi';
import { describeTeam } from './entry';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  const competition = useCompetition();
  const path = `/competitions/${competition.id}`;
  const { isLocked } = useSectionAccess(competition, 'teams');
  const query = useTeams(competition);
  const listRanks = useEntrantRanks(competition);
  const team = query.data?.find(({ id }) => id === teamId);
  if (isLocked) return <Redirect href={`${path}/teams`} />;
  if (!team) return <PendingScreen query={query} title={t('sections.teams')} backHref={`${path}/teams`} />;

  const ranks = listRanks(team.id);
  return (
    <Screen
      title={team.name}
      subtitle={joinDetails(describeTeam(team), competition.name)}
      backHref={`${path}/teams`}
      status={team.withdrawn && <Chip tone="warning" label={t('roster.withdrawn')} />}
      actions={<StarButton competitionId={competition.id} id={team.id} name={team.name} />}
      onRefresh={() => refreshPath(path)}
    >
      <OfflineBanner updatedAtMs={query.dataUpdatedAt} zone={competition.zone} />
      <NextLoadCard competition={competition} ids={[team.id]} />
      {ranks.length > 0 && (
        <Section label={t('teams.standings')}>
          <RowGroup>
            {ranks.map(({ disciplineId, disciplineName, rank }) => (
              <ListRow
                key={disciplineId}
                leading={<RankBadge rank={rank} size={40} />}
                title={disciplineName}
                subtitle={t('manifest.rank', { rank })}
                label={joinDetails(disciplineName, t('manifest.rank', { rank }))}
                href={getEntrantHref({ competitionId: competition.id, id: disciplineId }, team.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {team.athletes.length === 0 ? (
        <EmptyState icon="people" tone="muted" title={t('roster.noAthletes')} />
      ) : (
        <Section label={t('roster.members')}>
          <RowGroup>
            {team.athletes.map((member) => (
              <AthleteRow
                key={`${member.id} ${member.firstRound}`}
                athlete={member}
                detail={describeMemberRounds(t, member)}
                href={listRanks(member.id).length > 0 ? `${path}/entrants/${member.id}` : undefined}
                actions={
                  <StarButton
                    competitionId={competition.id}
                    id={member.id}
                    name={getPersonName(t, member.name)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
