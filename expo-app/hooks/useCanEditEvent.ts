import { isEventOrganiser } from '@loadcall/shared/access/viewer';
import type { MultiSportEvent } from '@loadcall/shared/models/event';
import { useViewerStore } from '@/store/viewerStore';

export function useCanEditEvent(event: MultiSportEvent | undefined): boolean {
  return useViewerStore(
    (viewer) =>
      event !== undefined && (viewer.account?.isAdministrator || isEventOrganiser(viewer, event.sportIds)),
  );
}
