import {
  channelInputSchema,
  messageInputSchema,
  messagePageQuerySchema,
} from '@loadcall/shared/models/channel';
import { defineRoute, type Route } from '../http/route';
import { createChannel, deleteChannel, listChannels, renameChannel } from '../managers/channels/channels';
import { listMessages, sendMessage } from '../managers/channels/messages';
import {
  requireChannelMember,
  requireChannelOrganiser,
  requireParticipant,
  requireThreadMembership,
} from '../managers/channels/channelPolicies';
import { requireOrganiser, requireSection } from '../managers/policies';
import { listInboxThreads, listOwnThreads } from '../managers/channels/threads';

export const channelRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/channels',
    policy: requireSection('channels'),
    handle: ({ context, competition }) => listChannels(context, competition.id),
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/channels',
    policy: requireOrganiser,
    status: 201,
    handle: ({ context, competition, request }) =>
      createChannel(context, competition.id, channelInputSchema.parse(request.body).name),
  }),
  defineRoute({
    method: 'patch',
    path: '/competitions/:competitionId/channels/:channelId',
    policy: requireChannelOrganiser,
    handle: ({ context, channel, request }) =>
      renameChannel(context, channel, channelInputSchema.parse(request.body).name),
  }),
  defineRoute({
    method: 'delete',
    path: '/competitions/:competitionId/channels/:channelId',
    policy: requireChannelOrganiser,
    handle: ({ context, channel }) => deleteChannel(context, channel),
  }),
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/channels/:channelId/messages',
    policy: requireChannelMember,
    handle({ context, request, ...grant }) {
      const query = messagePageQuerySchema.parse(request.query);
      return listMessages(context.database, requireThreadMembership(grant, query).thread, query.before);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/competitions/:competitionId/channels/:channelId/messages',
    policy: requireChannelMember,
    status: 201,
    handle({ context, request, ...grant }) {
      const input = messageInputSchema.parse(request.body);
      return sendMessage(context, requireThreadMembership(grant, input), input);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/threads',
    policy: requireParticipant,
    handle: ({ context, viewer, competition }) => listOwnThreads(context, viewer, competition.id),
  }),
  defineRoute({
    method: 'get',
    path: '/competitions/:competitionId/inbox',
    policy: requireOrganiser,
    handle: ({ context, competition }) => listInboxThreads(context, competition.id),
  }),
];
