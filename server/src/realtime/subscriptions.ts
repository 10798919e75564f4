import type { Audience } from '@loadcall/shared/access/viewer';
import type { Topic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { enqueueTask, type SocketRequestHandler } from './socketRequests';
import { getRoomName, type ClientSocket, type SocketServer } from './socketServer';
import { authorizeTopic, parseTopic } from './topicPolicies';

const MAX_SUBSCRIPTION_COUNT = 200;

/** Moves the socket to the room of `audience`, or ends the subscription when that is null. */
function setSubscription(socket: ClientSocket, topic: Topic, audience: Audience | null): void {
  const { audiencesByTopic } = socket.data;
  const previousAudience = audiencesByTopic.get(topic);
  if (previousAudience && previousAudience !== audience)
    void socket.leave(getRoomName(topic, previousAudience));
  if (audience) {
    audiencesByTopic.set(topic, audience);
    void socket.join(getRoomName(topic, audience));
  } else {
    audiencesByTopic.delete(topic);
  }
}

export const subscriptionHandlers: SocketRequestHandler[] = [
  {
    event: 'subscribe',
    async handle(context, socket, payload) {
      const topic = parseTopic(payload);
      const { audiencesByTopic, credentials } = socket.data;
      if (!audiencesByTopic.has(topic) && audiencesByTopic.size >= MAX_SUBSCRIPTION_COUNT) {
        throw new ApiError('too_large', `A socket holds at most ${MAX_SUBSCRIPTION_COUNT} subscriptions`);
      }
      setSubscription(socket, topic, await authorizeTopic(context, credentials, topic));
      return { ok: true };
    },
  },
  {
    event: 'unsubscribe',
    async handle(_context, socket, payload) {
      setSubscription(socket, parseTopic(payload), null);
      return { ok: true };
    },
  },
];

async function reauthorizeSocket(context: ServerContext, socket: ClientSocket): Promise<void> {
  const changedTopics: Topic[] = [];
  for (const [topic, previousAudience] of [...socket.data.audiencesByTopic]) {
    const audience = await authorizeTopic(context, socket.data.credentials, topic).catch(() => null);
    setSubscription(socket, topic, audience);
    if (audience !== previousAudience) changedTopics.push(topic);
  }
  if (changedTopics.length > 0) socket.emit('rights-changed', { topics: changedTopics });
}

/** Applies the policies again to every subscription on this server, and resumes suspended ones. */
export async function reauthorizeSubscriptions(context: ServerContext, io: SocketServer): Promise<void> {
  const sockets = [...io.sockets.sockets.values()];
  await Promise.all(sockets.map((socket) => enqueueTask(socket, () => reauthorizeSocket(context, socket))));
}

/** Stops delivery until `reauthorizeSubscriptions`, because revocations are missed during an outage. */
export function suspendSubscriptions(io: SocketServer): void {
  for (const socket of io.sockets.sockets.values()) {
    for (const [topic, audience] of socket.data.audiencesByTopic)
      void socket.leave(getRoomName(topic, audience));
  }
}
