import { MESSAGE_PAGE_SIZE } from '@loadcall/shared/constants/messaging';
import type { ThreadAddress } from '@loadcall/shared/models/channel';
import type { Competition } from '@loadcall/shared/models/competition';
import { buildThreadTopic, buildTopic } from '@loadcall/shared/protocol/topics';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTopics } from '@/hooks/api/useRealtime';
import { useStatus } from '@/hooks/time/useClock';
import { api } from '@/services/api/httpClient';
import { refreshQueries } from '@/services/api/queryClient';
import { buildMessagesKey, buildMessagesPath, type ThreadMessage } from '@/services/channels/threadCache';
import { useConnectionStore } from '@/store/connectionStore';
import { useOutboxStore, type QueuedMessage } from '@/store/outboxStore';

const POLL_INTERVAL_MS = 30_000;

export type ThreadItem = ThreadMessage | QueuedMessage;

interface ThreadMessages {
  query: UseInfiniteQueryResult<ThreadMessage[]>;
  /** The stored messages, oldest first, followed by those in the outbox. */
  items: ThreadItem[];
}

function listOldestFirst({ pages }: { pages: ThreadMessage[][] }): ThreadMessage[] {
  return pages.flat().reverse();
}

export function useThreadMessages(competition: Competition, thread: ThreadAddress): ThreadMessages {
  const { channelId, participantId } = thread;
  const topics = [buildTopic('channels', competition.id)];
  if (participantId) topics.push(buildThreadTopic(competition.id, participantId));
  const isLive = useConnectionStore(({ liveTopics }) => topics.every((topic) => liveTopics.includes(topic)));
  const queryKey = buildMessagesKey(thread);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      api.get<ThreadMessage[]>(buildMessagesPath(thread), {
        participantId: participantId ?? undefined,
        before: pageParam ?? undefined,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page.length < MESSAGE_PAGE_SIZE ? null : page.at(-1)?.id),
    select: listOldestFirst,
    refetchInterval: !isLive && POLL_INTERVAL_MS,
  });

  useTopics(
    useStatus(competition) === 'ended' ? [] : topics,
    () => void refreshQueries({ queryKey, exact: true }),
  );

  const storedMessages = query.data ?? [];
  // A message whose acknowledgement was lost is both stored and still queued.
  const queuedMessages = useOutboxStore((state) => state.entries)
    .filter((entry) => entry.kind === 'message')
    .filter((message) => message.channelId === channelId && message.participantId === participantId)
    .filter((message) => !storedMessages.some(({ clientId }) => clientId === message.clientId));
  return { query, items: [...storedMessages, ...queuedMessages] };
}
