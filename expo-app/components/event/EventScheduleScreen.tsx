import { filterBySports } from '@loadcall/shared/schedule/sportFilter';
import type { ReactElement } from 'react';
import { CalendarButton } from '@/components/schedule/CalendarButton';
import { DayTimeline, type TimelineColumns } from '@/components/schedule/DayTimeline';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PendingState } from '@/components/ui/PendingState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useColumnPage, type ColumnPage } from '@/hooks/event/useColumnPage';
import { useEvent } from '@/hooks/event/useEvent';
import { useEventSchedule } from '@/hooks/event/useEventSchedule';
import { useScheduleDay } from '@/hooks/schedule/useScheduleDay';
import { EventScheduleProvider } from './EventScheduleProvider';
import { ReservedSports } from './ReservedSports';
import { ColumnPager, SportColumnHeadings, SportColumnsRow } from './SportColumns';
import { SportFilter } from './SportFilter';

function buildColumns(page: ColumnPage): TimelineColumns {
  return {
    pager: page.pageCount > 1 && <ColumnPager {...page} />,
    headings: <SportColumnHeadings sports={page.sports} />,
    renderRow: (row) => <SportColumnsRow sports={page.sports} row={row} />,
  };
}

export function EventScheduleScreen(): ReactElement {
  const event = useEvent();
  const { filter, sports, query, activities, clashes } = useEventSchedule();
  const day = useScheduleDay(event, activities);
  const page = useColumnPage(sports);
  if (!activities) {
    return (
      <ScrollBody>
        <SportFilter value={filter} />
        <PendingState query={query} />
      </ScrollBody>
    );
  }

  const sportIds = sports.map(({ id }) => id);
  const visibleSportIds = page?.sports.map(({ id }) => id) ?? sportIds;
  const filteredSport = sports.find(({ id }) => id === filter);
  const footer = (
    <>
      <ReservedSports sports={sports} section="schedule" />
      {activities.length > 0 && (
        <CalendarButton
          path={filteredSport ? `/competitions/${filteredSport.id}` : `/events/${event.id}`}
          params={{ sports: sportIds.join(',') }}
          name={(filteredSport ?? event).name}
        />
      )}
    </>
  );
  return (
    <EventScheduleProvider clashes={clashes}>
      <OfflineBanner updatedAtMs={query.dataUpdatedAt} zone={event.zone} />
      <DayTimeline
        activities={filterBySports(activities, visibleSportIds)}
        day={day}
        controls={<SportFilter value={filter} />}
        columns={page ? buildColumns(page) : undefined}
        footer={footer}
        onRefresh={query.refetch}
      />
    </EventScheduleProvider>
  );
}
