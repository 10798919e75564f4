import { findRole } from '@loadcall/shared/access/viewer';
import type { ReactElement } from 'react';
import { useActivities } from '@/hooks/schedule/useActivities';
import { useScheduleDay } from '@/hooks/schedule/useScheduleDay';
import { useCompetition } from '@/hooks/useRecords';
import { useViewerStore } from '@/store/viewerStore';
import { CompetitionTimeline } from './CompetitionTimeline';
import { OrganiserSchedule } from './OrganiserSchedule';

export function ScheduleScreen(): ReactElement {
  const competition = useCompetition();
  const isOrganiser = useViewerStore((viewer) => findRole(viewer, competition.id) === 'organiser');
  const query = useActivities(competition);
  const day = useScheduleDay(competition, query.data);
  return isOrganiser ? (
    <OrganiserSchedule query={query} day={day} />
  ) : (
    <CompetitionTimeline query={query} day={day} />
  );
}
