import { findRole, isEventOrganiser } from '@loadcall/shared/access/viewer';
import type { Role } from '@loadcall/shared/constants/competition';
import type { Competition } from '@loadcall/shared/models/competition';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { useQueries } from '@tanstack/react-query';
import { buildEventQuery } from '@/services/api/records';
import { useViewerStore } from '@/store/viewerStore';

export function useRole(competitionId: string): Role | null {
  return useViewerStore((viewer) => findRole(viewer, competitionId));
}

export function useIsOrganiser(competitionId: string): boolean {
  return useRole(competitionId) === 'organiser';
}

/** The event that `competition` is part of. It is loaded only for the competition's organisers. */
export function useOrganisedEvent({ id, eventId }: Competition): MultiSportEvent | undefined {
  const eventIds = useIsOrganiser(id) && eventId ? [eventId] : [];
  const [query] = useQueries({ queries: eventIds.map(buildEventQuery) });
  return query?.data;
}

/** Whether the viewer may act for the whole event that `competition` is part of. */
export function useIsEventOrganiser(competition: Competition): boolean {
  const event = useOrganisedEvent(competition);
  return useViewerStore((viewer) => isEventOrganiser(viewer, event?.sportIds ?? []));
}

export function useCanEditEvent(event: MultiSportEvent | undefined): boolean {
  return useViewerStore(
    (viewer) =>
      event !== undefined && (viewer.account?.isAdministrator || isEventOrganiser(viewer, event.sportIds)),
  );
}
