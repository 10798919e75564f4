import type { Activity } from '@loadcall/shared/models/activity';
import type { Clashes } from '@loadcall/shared/schedule/clashes';
import { getVenueDate } from '@loadcall/shared/time/venueTime';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScheduleContext } from '@/components/schedule/scheduleContext';
import { useEvent } from '@/hooks/event/useEvent';

/** Shows activities in the event's zone, tagged with their sport and linked to its schedule. */
export function EventScheduleProvider({
  clashes,
  children,
}: {
  clashes: Clashes;
  children: ReactNode;
}): ReactElement {
  const { zone, sports } = useEvent();

  function getPressHandler({ sportId, startsAt }: Activity): (() => void) | undefined {
    const sport = sports.find(({ id }) => id === sportId);
    if (!sport) return undefined;
    return () => router.push(`/competitions/${sport.id}/schedule?day=${getVenueDate(startsAt, sport.zone)}`);
  }

  return <ScheduleContext value={{ zone, sports, clashes, getPressHandler }}>{children}</ScheduleContext>;
}
