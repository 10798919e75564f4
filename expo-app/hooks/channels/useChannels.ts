import type { Channel, ThreadSummary } from '@loadcall/shared/models/channel';
import type { Competition } from '@loadcall/shared/models/competition';
import type { UseQueryResult } from '@tanstack/react-query';
import { useOrganiserQuery } from '@/hooks/competition/useOrganiserQuery';
import { useSectionQuery } from '@/hooks/competition/useSectionQuery';

export function useChannels(competition: Competition): UseQueryResult<Channel[]> {
  return useSectionQuery<Channel[]>(competition, 'channels');
}

export function useInbox(competition: Competition): UseQueryResult<ThreadSummary[]> {
  return useOrganiserQuery<ThreadSummary[]>(competition, 'inbox');
}

export function isUnanswered(thread: ThreadSummary): boolean {
  return thread.lastSenderRole === 'participant';
}
