import type { Notice } from '@loadcall/shared/models/notice';

/** The API path under which the notices of a competition or of a whole event are written. */
export function buildNoticesPath({
  competitionId,
  eventId,
}: Pick<Notice, 'competitionId' | 'eventId'>): string {
  return competitionId ? `/competitions/${competitionId}/notices` : `/events/${eventId}/notices`;
}
