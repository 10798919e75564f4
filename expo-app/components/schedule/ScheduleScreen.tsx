import type { ReactElement } from 'react';
import { useIsOrganiser } from '@/hooks/access/useRole';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useActivities } from '@/hooks/schedule/useActivities';
import { useScheduleDay } from '@/hooks/schedule/useScheduleDay';
import { CompetitionTimeline } from './CompetitionTimeline';
import { OrganiserSchedule } from './OrganiserSchedule';

export function ScheduleScreen(): ReactElement {
  const competition = useCompetition();
  const isOrganiser = useIsOrganiser(competition.id);
  const query = useActivities(competition);
  const day = useScheduleDay(competition, query.data);
  return isOrganiser ? (
    <OrganiserSchedule query={query} day={day} />
  ) : (
    <CompetitionTimeline query={query} day={day} />
  );
}
