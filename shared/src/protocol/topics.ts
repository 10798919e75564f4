import type { Section } from '../constants/competition';

export type TopicKind = Section | 'competition' | 'event' | 'organise' | 'alerts' | 'thread';

/** `kind:id`, where the id is a competition's except for `event`. Also used as a server cache tag. */
export type Topic = `${TopicKind}:${string}`;

export function buildTopic(kind: Exclude<TopicKind, 'thread'>, id: string): Topic {
  return `${kind}:${id}`;
}

/** The topic of one participant's private threads in all channels of a competition. */
export function buildThreadTopic(competitionId: string, participantId: string): Topic {
  return `thread:${competitionId}:${participantId}`;
}
