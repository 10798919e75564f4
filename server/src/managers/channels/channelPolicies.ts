import type { Participation, Viewer } from '@loadcall/shared/access/viewer';
import type { SenderRole } from '@loadcall/shared/constants/messaging';
import { listOwnParticipantIds } from '@loadcall/shared/messaging/threads';
import type { Channel, ThreadAddress } from '@loadcall/shared/models/channel';
import { ApiError, requireFound } from '../../errors';
import { listChannels } from './channels';
import {
  allowCompetitionViewer,
  parseIdParam,
  requireOrganiser,
  requireParticipantOrOrganiser,
  type CompetitionGrant,
  type PolicyRequest,
} from '../policies';

interface ChannelGrant extends CompetitionGrant {
  viewer: Viewer;
  channel: Channel;
}

export interface ThreadMembership {
  thread: ThreadAddress;
  senderId: string;
  senderRole: SenderRole;
}

export async function requireParticipant(
  request: PolicyRequest,
): Promise<CompetitionGrant & { participation: Participation }> {
  const { participation, ...grant } = await allowCompetitionViewer(request);
  if (!participation) throw new ApiError('reserved', 'An access token for this competition is required');
  return { ...grant, participation };
}

export async function requireChannelMember(request: PolicyRequest): Promise<ChannelGrant> {
  const grant = await requireParticipantOrOrganiser(request);
  const channelId = parseIdParam(request.params, 'channelId');
  const channels = await listChannels(request.context, grant.competition.id);
  const channel = channels.find(({ id }) => id === channelId);
  return { ...grant, viewer: request.viewer, channel: requireFound(channel, 'Channel') };
}

export async function requireChannelOrganiser(request: PolicyRequest): Promise<ChannelGrant> {
  await requireOrganiser(request);
  return requireChannelMember(request);
}

/** An organiser may use any thread of the channel, and a participant only their own. */
export function requireThreadMembership(
  { viewer, channel, role, participation }: ChannelGrant,
  requested: { participantId?: string | null; senderRole?: SenderRole },
): ThreadMembership {
  const { competitionId, id: channelId } = channel;
  const senderRole = requested.senderRole ?? (role === 'organiser' ? 'organiser' : 'participant');
  if (senderRole === 'organiser') {
    if (role !== 'organiser' || !viewer.account)
      throw new ApiError('forbidden', 'The organiser role is required');
    const participantId = requested.participantId ?? null;
    return { thread: { competitionId, channelId, participantId }, senderId: viewer.account.id, senderRole };
  }
  const participantId = requested.participantId ?? participation?.participantId;
  if (!participantId || !listOwnParticipantIds(viewer, competitionId).includes(participantId)) {
    throw new ApiError('forbidden', 'A thread is private to its participant and the organisers');
  }
  return { thread: { competitionId, channelId, participantId }, senderId: participantId, senderRole };
}
