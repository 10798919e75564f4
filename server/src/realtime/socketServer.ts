import { AUDIENCES, type Audience } from '@loadcall/shared/access/viewer';
import type { ClientEvents, Credentials, ServerEvents } from '@loadcall/shared/protocol/events';
import type { Topic } from '@loadcall/shared/protocol/topics';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { Server, type Socket } from 'socket.io';
import type { Logger } from '../logger';

const MAX_FRAME_BYTE_COUNT = 16 * 1024;

interface SocketState {
  credentials: Credentials;
  audiencesByTopic: Map<Topic, Audience>;
  /** The last of the socket's tasks, which run one at a time. */
  lastTask: Promise<unknown>;
  pendingRequestCount: number;
}

/** A client can send anything, so arguments stay unknown until they are parsed. */
type UncheckedClientEvents = Record<keyof ClientEvents, (...args: unknown[]) => void>;

export type SocketServer = Server<UncheckedClientEvents, ServerEvents, Record<never, never>, SocketState>;
export type ClientSocket = Socket<UncheckedClientEvents, ServerEvents, Record<never, never>, SocketState>;

export function getRoomName(topic: Topic, audience: Audience): string {
  return `${topic}#${audience}`;
}

export function listRoomNames(topic: Topic, audiences: readonly Audience[] = AUDIENCES): string[] {
  return audiences.map((audience) => getRoomName(topic, audience));
}

export function createSocketServer(adapterPool: pg.Pool, logger: Logger): SocketServer {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTE_COUNT,
    // Their sum is how long a client takes to notice a connection that went silent.
    pingInterval: 15_000,
    pingTimeout: 15_000,
    adapter: createAdapter(adapterPool, {
      errorHandler: (error) => logger.warn(`Socket.IO adapter error: ${error.message}`),
    }),
  });
}
