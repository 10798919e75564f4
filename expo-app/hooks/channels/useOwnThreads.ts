import { listOwnThreadTopics } from '@loadcall/shared/messaging/threads';
import type { ThreadSummary } from '@loadcall/shared/models/channel';
import type { Competition } from '@loadcall/shared/models/competition';
import { useTopics } from '@/hooks/api/useRealtime';
import { useSectionQuery } from '@/hooks/competition/useSectionQuery';
import { useStatus } from '@/hooks/time/useClock';
import { refreshPath } from '@/services/api/queryClient';
import { useReadStore } from '@/store/readStore';
import { useViewerStore } from '@/store/viewerStore';

/** The participant's threads and the messages to all participants, newest first. */
export function useOwnThreads(competition: Competition, enabled = true): ThreadSummary[] {
  const topics = listOwnThreadTopics(useViewerStore(), competition.id);
  const hasEnded = useStatus(competition) === 'ended';
  useTopics(hasEnded ? [] : topics, () => void refreshPath(`/competitions/${competition.id}/threads`));
  const { data: threads = [] } = useSectionQuery<ThreadSummary[]>(competition, 'channels', {
    subpath: 'threads',
    enabled: enabled && topics.length > 0,
  });
  return [...threads].sort((first, second) => second.lastSentAt.localeCompare(first.lastSentAt));
}

export function getThreadSeenKey({ channelId, lastSentAt }: ThreadSummary): string {
  return `${channelId}:${lastSentAt}`;
}

/** Those of `threads` that end with an organiser's message which has not been on screen. */
export function useUnreadThreads(threads: ThreadSummary[]): ThreadSummary[] {
  const seenKeys = useReadStore((state) => state.seenKeys);
  return threads.filter(
    (thread) => thread.lastSenderRole === 'organiser' && !seenKeys.includes(getThreadSeenKey(thread)),
  );
}

/** After the competition's end it counts the cached threads and makes no request. */
export function useUnreadThreadCount(competition: Competition): number {
  const hasEnded = useStatus(competition) === 'ended';
  return useUnreadThreads(useOwnThreads(competition, !hasEnded)).length;
}
