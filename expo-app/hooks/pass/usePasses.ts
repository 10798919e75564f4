import type { EventPass } from '@loadcall/shared/models/pass';
import { usePassStore } from '@/store/passStore';

export interface PassScope {
  eventId?: string;
  competitionId?: string;
}

/** The device's passes for an event or a competition, or all of them for an empty scope. Newest first. */
export function usePasses({ eventId, competitionId }: PassScope): EventPass[] {
  const passes = usePassStore((state) => state.passes);
  if (!eventId && !competitionId) return passes;
  return passes.filter(
    (pass) => pass.eventId === eventId || pass.sports.some(({ id }) => id === competitionId),
  );
}
