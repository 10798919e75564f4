import { searchAthletes, searchTeams } from '@loadcall/shared/roster/rosterSearch';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Tabs } from '@/components/ui/Tabs';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useAthletes, useTeams } from '@/hooks/roster/useRoster';
import { joinDetails } from '@/utils/text/bidi';
import { AthleteRow } from './AthleteRow';
import { RosterList } from './RosterList';

function AthleteList(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const formPath = `/competitions/${competition.id}/organise/roster/athlete`;
  return (
    <RosterList
      query={useAthletes(competition)}
      searchItems={searchAthletes}
      renderRow={(athlete) => <AthleteRow athlete={athlete} href={`${formPath}?athleteId=${athlete.id}`} />}
      getCountLabel={(count) => t('roster.athleteCount', { count })}
      emptyTitle={t('roster.noAthletes')}
      addLabel={t('roster.addAthlete')}
      addHref={formPath}
    />
  );
}

function TeamList(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const formPath = `/competitions/${competition.id}/organise/roster/team`;
  return (
    <RosterList
      query={useTeams(competition)}
      searchItems={searchTeams}
      renderRow={(team) => (
        <ListRow
          icon="people"
          tone="muted"
          title={team.name}
          subtitle={joinDetails(team.category, t('roster.athleteCount', { count: team.members.length }))}
          trailing={team.withdrawn && <Chip tone="warning" label={t('roster.withdrawn')} />}
          href={`${formPath}?teamId=${team.id}`}
        />
      )}
      getCountLabel={(count) => t('roster.teamCount', { count })}
      emptyTitle={t('roster.noTeams')}
      addLabel={t('roster.addTeam')}
      addHref={formPath}
    />
  );
}

export function RosterScreen(): ReactElement {
  const { t } = useTranslation();
  const competition = useCompetition();
  const { view = 'athletes' } = useLocalSearchParams<{ view?: string }>();
  const viewOptions = [
    { value: 'athletes', label: t('roster.athletes') },
    { value: 'teams', label: t('sections.teams') },
  ];
  return (
    <Screen
      title={t('organise.links.roster')}
      subtitle={competition.name}
      backHref={`/competitions/${competition.id}/organise`}
      isScrollable={false}
      tabs={
        <Tabs
          label={t('organise.links.roster')}
          options={viewOptions}
          value={view}
          onChange={(value) => router.setParams({ view: value })}
        />
      }
    >
      {view === 'teams' ? <TeamList /> : <AthleteList />}
    </Screen>
  );
}
