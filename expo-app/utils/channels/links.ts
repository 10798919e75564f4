import type { ThreadAddress } from '@loadcall/shared/models/channel';

/** The route of a thread. Without a participant it opens the viewer's own thread in the channel. */
export function getThreadHref({ competitionId, channelId, participantId }: ThreadAddress): string {
  const channelPath = `/competitions/${competitionId}/channels/${channelId}`;
  return participantId ? `${channelPath}?participantId=${participantId}` : channelPath;
}
