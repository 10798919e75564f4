import { buildTopic } from '@loadcall/shared/protocol/topics';
import { getStatus } from '@loadcall/shared/time/status';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery, type ServerQueryOptions } from '@/hooks/api/useServerQuery';
import { useClockValue } from '@/hooks/time/useClock';
import { useEvent } from './useEvent';

/** Reads `subpath` of the current event, and keeps it live until the event and all its sports have ended. */
export function useEventView<Data>(
  subpath: string,
  options?: ServerQueryOptions<Data>,
): UseQueryResult<Data> {
  const event = useEvent();
  const isOpen = useClockValue((nowMs) =>
    [event, ...event.sports].some((record) => getStatus(record, nowMs) !== 'ended'),
  );
  return useServerQuery<Data>(`/events/${event.id}/${subpath}`, {
    topic: isOpen ? buildTopic('event', event.id) : null,
    ...options,
  });
}
