import { findParticipation, type Viewer } from '@loadcall/shared/access/viewer';
import type { Notice } from '@loadcall/shared/models/notice';
import { sendEntry } from '@/services/outbox/outbox';
import { getServerNow } from '@/store/clockStore';
import { useOutboxStore, type QueuedConfirmation } from '@/store/outboxStore';
import { useReadStore, type Confirmation } from '@/store/readStore';
import { useViewerStore } from '@/store/viewerStore';
import { markNoticeRead } from './useUnreadNotices';

type ConfirmationTarget = Pick<
  QueuedConfirmation,
  'competitionId' | 'noticeId' | 'version' | 'participantId'
>;

/** A notice of the whole event is confirmed through one of its sports, preferably with a personal code. */
function findConfirmationTarget(viewer: Viewer, notice: Notice): ConfirmationTarget | null {
  const eventParticipations = viewer.participations.filter(({ eventId }) => eventId === notice.eventId);
  const eventParticipation = eventParticipations.find(({ athleteId }) => athleteId) ?? eventParticipations[0];
  const competitionId = notice.competitionId ?? eventParticipation?.competitionIds[0];
  const participation = competitionId && findParticipation(viewer, competitionId);
  if (!notice.priority || !participation) return null;
  return {
    competitionId,
    noticeId: notice.id,
    version: notice.version,
    participantId: participation.participantId,
  };
}

type ConfirmationState =
  | { status: 'unavailable' }
  | { status: 'required'; confirmNotice: () => void }
  | { status: 'queued'; confirmedAt: string; entry: QueuedConfirmation }
  | { status: 'stored'; confirmedAt: string };

/** Returns a function that tells where this device's confirmation of a notice stands. */
export function useConfirmationLookup(): (notice: Notice) => ConfirmationState {
  const viewer = useViewerStore();
  const confirmations = useReadStore((state) => state.confirmations);
  const entries = useOutboxStore((state) => state.entries);

  return (notice) => {
    const target = findConfirmationTarget(viewer, notice);
    // Without a target the access was revoked, and a refused confirmation must still show.
    const isCurrent = ({ noticeId, version, participantId }: Confirmation): boolean =>
      noticeId === notice.id &&
      version === notice.version &&
      (!target || participantId === target.participantId);

    const entry = entries.filter((queued) => queued.kind === 'confirmation').find(isCurrent);
    if (entry) return { status: 'queued', confirmedAt: entry.confirmedAt, entry };
    if (!target) return { status: 'unavailable' };
    const confirmation = confirmations.find(isCurrent);
    if (confirmation) return { status: 'stored', confirmedAt: confirmation.confirmedAt };
    return {
      status: 'required',
      confirmNotice() {
        sendEntry({ kind: 'confirmation', ...target, confirmedAt: new Date(getServerNow()).toISOString() });
        markNoticeRead(notice);
      },
    };
  };
}

export function useUnconfirmedNotices(notices: Notice[] | undefined): Notice[] {
  const getConfirmationState = useConfirmationLookup();
  return (notices ?? []).filter((notice) => {
    const state = getConfirmationState(notice);
    return state.status === 'required' || (state.status === 'queued' && state.entry.isRefused);
  });
}
