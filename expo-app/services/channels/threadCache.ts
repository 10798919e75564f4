import type { Message, ThreadAddress } from '@loadcall/shared/models/channel';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { buildQueryKey, queryClient, refreshPath } from '@/services/api/queryClient';

export type ThreadMessage = Pick<Message, 'id' | 'clientId' | 'senderRole' | 'text' | 'sentAt'>;

export function buildMessagesPath({ competitionId, channelId }: ThreadAddress): string {
  return `/competitions/${competitionId}/channels/${channelId}/messages`;
}

export function buildMessagesKey(thread: ThreadAddress): QueryKey {
  return buildQueryKey(buildMessagesPath(thread), { participantId: thread.participantId ?? undefined });
}

/** Shows a delivered message without waiting for the next response, which may not come on a bad link. */
export function cacheSentMessage(thread: ThreadAddress, message: ThreadMessage): void {
  queryClient.setQueryData<InfiniteData<ThreadMessage[]>>(buildMessagesKey(thread), (data) => {
    const [newestPage = [], ...olderPages] = data?.pages ?? [];
    if (newestPage.some(({ id }) => id === message.id)) return data;
    return { pages: [[message, ...newestPage], ...olderPages], pageParams: data?.pageParams ?? [null] };
  });
  void refreshPath(buildMessagesPath(thread));
  void refreshPath(`/competitions/${thread.competitionId}/threads`);
  void refreshPath(`/competitions/${thread.competitionId}/inbox`);
}
