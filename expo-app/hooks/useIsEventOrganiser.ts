import { findRole, isEventOrganiser } from '@loadcall/shared/access/viewer';
import type { Competition } from '@loadcall/shared/models/competition';
import { useQueries } from '@tanstack/react-query';
import { buildEventQuery } from '@/services/records';
import { useViewerStore } from '@/store/viewerStore';

/** Whether the viewer may act for the whole event that `competition` is part of. */
export function useIsEventOrganiser({ id, eventId }: Competition): boolean {
  const viewer = useViewerStore();
  const eventIds = eventId && findRole(viewer, id) === 'organiser' ? [eventId] : [];
  const [query] = useQueries({ queries: eventIds.map(buildEventQuery) });
  return isEventOrganiser(viewer, query?.data?.sportIds ?? []);
}
