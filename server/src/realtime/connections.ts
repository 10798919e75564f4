import { MAX_ACCESS_TOKEN_COUNT } from '@loadcall/shared/protocol/headers';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { messageHandlers } from './messages';
import { serveSocketRequest } from './socketRequests';
import type { SocketServer } from './socketServer';
import { subscriptionHandlers } from './subscriptions';

const HANDLERS = [...subscriptionHandlers, ...messageHandlers];

const credentialsSchema = z.object({
  token: z.string().nullish(),
  accessTokens: z.array(z.string()).max(MAX_ACCESS_TOKEN_COUNT).nullish(),
});

export function acceptConnections(context: ServerContext, io: SocketServer): void {
  // Tokens are resolved on each request and not here, so that a revocation applies to open sockets.
  io.use((socket, next) => {
    const { data: auth } = credentialsSchema.safeParse(socket.handshake.auth);
    if (!auth) return next(new Error('auth must have the form {token?, accessTokens?}'));
    socket.data = {
      credentials: { token: auth.token ?? undefined, accessTokens: auth.accessTokens ?? [] },
      audiencesByTopic: new Map(),
      lastTask: Promise.resolve(),
      pendingRequestCount: 0,
    };
    next();
  });
  io.on('connection', (socket) => {
    for (const handler of HANDLERS) {
      socket.on(handler.event, (...args) => void serveSocketRequest(context, socket, handler, args));
    }
  });
}
