import type { ClientEvents, Credentials, ServerEvents } from '@loadcall/shared/protocol/events';

export interface SocketListener {
  onConnect: () => void;
  onDisconnect: () => void;
  onEvent: (event: keyof ServerEvents, payload: unknown) => void;
}

/** A connection that reconnects by itself until it is closed. */
export interface RealtimeSocket {
  /** Resolves with the acknowledgement, and rejects when none arrives. */
  sendRequest: (event: keyof ClientEvents, payload: unknown) => Promise<unknown>;
  /** After this, the listener is not called again. */
  close: () => void;
}

export type SocketFactory = (
  serverUrl: string,
  credentials: Credentials,
  listener: SocketListener,
) => RealtimeSocket;
