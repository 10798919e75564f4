import { findParticipation } from '@loadcall/shared/access/viewer';
import { getStatus } from '@loadcall/shared/time/status';
import { useEffect } from 'react';
import { useJoinedCompetitionIds, useJoinedCompetitions } from '@/hooks/competition/useJoinedCompetitions';
import { prefetchParticipantData } from '@/services/access/participantPrefetch';
import { getServerNow } from '@/store/clockStore';
import { useConnectionStore } from '@/store/connectionStore';
import { useViewerStore } from '@/store/viewerStore';

/** Prepares a participant's screens for offline use at launch, after unlocking and after each outage. */
export function ParticipantPrefetch(): null {
  const viewer = useViewerStore();
  const joinedIds = useJoinedCompetitionIds();
  const competitions = useJoinedCompetitions();
  const isOnline = useConnectionStore((state) => state.isOnline);
  useEffect(() => {
    if (!isOnline) return;
    for (const competition of competitions) {
      const hasEnded = getStatus(competition, getServerNow()) === 'ended';
      if (!hasEnded && findParticipation(viewer, competition.id))
        prefetchParticipantData(competition, joinedIds);
    }
  }, [viewer, joinedIds, competitions, isOnline]);
  return null;
}
