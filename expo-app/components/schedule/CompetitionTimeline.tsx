import type { Activity } from '@loadcall/shared/models/activity';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { useCompetition } from '@/hooks/competition/useCompetition';
import type { ScheduleDay } from '@/hooks/schedule/useScheduleDay';
import { CalendarButton } from './CalendarButton';
import { DayTimeline } from './DayTimeline';
import { ScheduleContext, type SchedulePresentation } from './scheduleContext';

export interface CompetitionSchedule {
  query: UseQueryResult<Activity[]>;
  day: ScheduleDay;
}

interface CompetitionTimelineProps
  extends CompetitionSchedule, Pick<SchedulePresentation, 'getPressHandler'> {
  controls?: ReactNode;
}

export function CompetitionTimeline({
  query,
  day,
  controls,
  getPressHandler,
}: CompetitionTimelineProps): ReactElement {
  const { id, name, zone } = useCompetition();
  return (
    <ScheduleContext value={{ zone, getPressHandler }}>
      <QueryView query={query}>
        {(activities) => (
          <DayTimeline
            activities={activities}
            day={day}
            controls={controls}
            footer={activities.length > 0 && <CalendarButton path={`/competitions/${id}`} name={name} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </ScheduleContext>
  );
}
