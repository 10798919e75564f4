import { listOwnThreadTopics } from '@loadcall/shared/messaging/threads';
import type { Competition } from '@loadcall/shared/models/competition';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { useState } from 'react';
import { useTopics } from '@/hooks/api/useRealtime';
import { useStatus } from '@/hooks/time/useClock';
import { realtimeClient } from '@/services/realtime/realtimeClient';
import { getServerNow } from '@/store/clockStore';
import { useViewerStore } from '@/store/viewerStore';

/** Holds the topics that carry a competition's alerts, and recovers those sent while the link was down. */
export function useAlertTopics(competition: Competition): void {
  const competitionId = competition.id;
  const hasEnded = useStatus(competition) === 'ended';
  const viewer = useViewerStore();
  const [since] = useState(() => new Date(getServerNow()).toISOString());
  const alertsTopic = buildTopic('alerts', competitionId);
  useTopics(hasEnded ? [] : [...listOwnThreadTopics(viewer, competitionId), alertsTopic], (topic) => {
    if (topic !== alertsTopic) return;
    // When this fails the link is down again, and the next subscription repeats it.
    realtimeClient.sendRequest('replay-alerts', { competitionId, since }).catch(() => undefined);
  });
}
