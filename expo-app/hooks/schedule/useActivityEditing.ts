import { findRole, isEventOrganiser } from '@loadcall/shared/access/viewer';
import type { Activity } from '@loadcall/shared/models/activity';
import type { Competition } from '@loadcall/shared/models/competition';
import { useOrganisedEvent } from '@/hooks/access/useRole';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useViewerStore } from '@/store/viewerStore';

interface ActivityEditing {
  /** The sports of the competition's event that the user organises. Empty outside an event. */
  organisedSports: Competition[];
  canEditWholeEvent: boolean;
  /** A null `sportId` means the whole event. */
  getListPath: (sportId: string | null) => string;
  getActivityPath: (activity: Activity) => string;
  /** The API paths that show this competition's activities. */
  changedPaths: string[];
}

/** What an organiser of the current competition may edit, and where. */
export function useActivityEditing(): ActivityEditing {
  const competition = useCompetition();
  const { id, eventId } = competition;
  const viewer = useViewerStore();
  const event = useOrganisedEvent(competition);

  function getListPath(sportId: string | null): string {
    return sportId ? `/competitions/${sportId}/activities` : `/events/${eventId}/activities`;
  }

  return {
    organisedSports: event?.sports.filter((sport) => findRole(viewer, sport.id) === 'organiser') ?? [],
    canEditWholeEvent: isEventOrganiser(viewer, event?.sportIds ?? []),
    getListPath,
    getActivityPath: (activity) => `${getListPath(activity.sportId)}/${activity.id}`,
    changedPaths: eventId ? [getListPath(id), `/events/${eventId}`] : [getListPath(id)],
  };
}
