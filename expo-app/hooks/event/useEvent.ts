import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { createContext, use } from 'react';

export const EventContext = createContext<MultiSportEvent | null>(null);

/** The event of the current route, which the layout of `/events/[eventId]` provides. */
export function useEvent(): MultiSportEvent {
  const event = use(EventContext);
  if (!event) throw new Error('useEvent requires an EventContext provider');
  return event;
}
