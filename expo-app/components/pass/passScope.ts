import type { PassScope } from '@/hooks/pass/usePasses';

/** The path that the scope's pass screen is below. It is empty for an empty scope. */
export function getScopeHref({ eventId, competitionId }: PassScope): string {
  if (eventId) return `/events/${eventId}`;
  return competitionId ? `/competitions/${competitionId}` : '';
}
