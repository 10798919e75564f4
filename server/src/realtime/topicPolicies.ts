import type { Audience } from '@loadcall/shared/access/viewer';
import { listOwnParticipantIds } from '@loadcall/shared/messaging/threads';
import type { Credentials } from '@loadcall/shared/protocol/events';
import type { Topic, TopicKind } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import {
  allowCompetitionViewer,
  allowEventViewer,
  parseIdParam,
  requireOrganiser,
  requireParticipantOrOrganiser,
  requireSection,
  type Policy,
  type PolicyRequest,
} from '../managers/policies';
import { resolveViewer } from '../managers/access/viewers';

const TOPIC_PATTERN = /^(?:([a-z]+)|(thread):[0-9a-f-]{36}):[0-9a-f-]{36}$/;

interface TopicGrant {
  audience: Audience;
}

async function allowEventSubscriber(request: PolicyRequest): Promise<TopicGrant> {
  await allowEventViewer(request);
  // The event topic carries no data, only `changed`, so its subscribers share one audience.
  return { audience: 'follower' };
}

async function requireThreadMember(request: PolicyRequest): Promise<TopicGrant> {
  const grant = await requireParticipantOrOrganiser(request);
  const ownerId = parseIdParam(request.params, 'participantId');
  const isOwner = listOwnParticipantIds(request.viewer, grant.competition.id).includes(ownerId);
  if (!isOwner && grant.audience !== 'organiser') {
    throw new ApiError('forbidden', 'A thread is private to its participant and the organisers');
  }
  return grant;
}

export const TOPIC_POLICIES: Record<TopicKind, Policy<TopicGrant>> = {
  manifest: requireSection('manifest'),
  results: requireSection('results'),
  teams: requireSection('teams'),
  documents: requireSection('documents'),
  photos: requireSection('photos'),
  notices: requireSection('notices'),
  schedule: requireSection('schedule'),
  weather: requireSection('weather'),
  channels: requireSection('channels'),
  competition: allowCompetitionViewer,
  alerts: allowCompetitionViewer,
  organise: requireOrganiser,
  event: allowEventSubscriber,
  thread: requireThreadMember,
};

export function parseTopic(value: unknown): Topic {
  const match = typeof value === 'string' ? TOPIC_PATTERN.exec(value) : null;
  if (!Object.hasOwn(TOPIC_POLICIES, match?.[1] ?? match?.[2] ?? '')) {
    throw new ApiError(
      'invalid_input',
      'A topic must have the form kind:id, such as manifest:{competitionId}',
    );
  }
  return value as Topic;
}

/** Returns the audience whose room the subscriber joins, or throws the policy's refusal. */
export async function authorizeTopic(
  context: ServerContext,
  credentials: Credentials,
  topic: Topic,
): Promise<Audience> {
  const [kind, id, participantId] = topic.split(':');
  const viewer = await resolveViewer(context, credentials);
  const params = { competitionId: id, eventId: id, participantId };
  const grant = await TOPIC_POLICIES[kind as TopicKind]({ context, viewer, params });
  return grant.audience;
}
