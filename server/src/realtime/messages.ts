import { messageInputSchema } from '@loadcall/shared/models/channel';
import { idSchema } from '@loadcall/shared/models/fields';
import { alertReplaySchema } from '@loadcall/shared/models/push';
import { z } from 'zod';
import { listAlertsSince } from '../managers/alerts/alerts';
import { getChannel } from '../managers/channels/channels';
import { getCompetition } from '../managers/competitions/competitions';
import { sendMessage } from '../managers/channels/messages';
import { requireChannelMember, requireThreadMembership } from '../managers/channels/channelPolicies';
import { resolveViewer } from '../managers/access/viewers';
import type { SocketRequestHandler } from './socketRequests';

const channelReferenceSchema = z.object({ channelId: idSchema });

export const messageHandlers: SocketRequestHandler[] = [
  {
    event: 'message',
    async handle(context, socket, payload) {
      const { channelId } = channelReferenceSchema.parse(payload);
      const viewer = await resolveViewer(context, socket.data.credentials);
      const { competitionId } = await getChannel(context.database, channelId);
      const grant = await requireChannelMember({ context, viewer, params: { competitionId, channelId } });
      const input = messageInputSchema.parse(payload);
      const { id } = await sendMessage(context, requireThreadMembership(grant, input), input);
      return { id };
    },
  },
  {
    event: 'replay-alerts',
    async handle(context, socket, payload) {
      const { competitionId, since } = alertReplaySchema.parse(payload);
      const viewer = await resolveViewer(context, socket.data.credentials);
      const competition = await getCompetition(context, competitionId);
      for (const alert of await listAlertsSince(context, viewer, competition, since))
        socket.emit('alert', alert);
      return { ok: true };
    },
  },
];
