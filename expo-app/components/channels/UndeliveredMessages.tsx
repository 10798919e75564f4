import type { ReactElement } from 'react';
import { useCompetition } from '@/hooks/competition/useCompetition';
import { useOutboxStore } from '@/store/outboxStore';
import { MessageBubble } from './MessageBubble';

/** Shown outside the threads, because the usual causes of a refusal also make the thread unreachable. */
export function UndeliveredMessages(): ReactElement[] {
  const { id } = useCompetition();
  return useOutboxStore((state) => state.entries)
    .filter((entry) => entry.kind === 'message')
    .filter(({ competitionId, isRefused }) => competitionId === id && isRefused)
    .map((message) => <MessageBubble key={message.clientId} message={message} isOwn />);
}
