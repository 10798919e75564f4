import type { ClientEvents, ServerEvents } from '@loadcall/shared/protocol/events';
import { act } from '@testing-library/react-native';
import type { SocketFactory, SocketListener } from '@/services/realtime/socket';

/** A socket that emits scripted events and can be told to drop. */
export class FakeSocket {
  readonly topics = new Set<string>();
  readonly requests: { event: keyof ClientEvents; payload: unknown }[] = [];
  /** Computes an event's acknowledgement. A handler that throws simulates a lost acknowledgement. */
  readonly handlers: Partial<Record<keyof ClientEvents, (payload: never) => unknown>> = {};
  connectionCount = 0;
  isDropped = false;
  private listener: SocketListener | null = null;

  readonly createSocket: SocketFactory = (_serverUrl, _credentials, listener) => {
    this.listener = listener;
    this.connectionCount += 1;
    void Promise.resolve().then(() => this.listener === listener && !this.isDropped && listener.onConnect());
    return {
      sendRequest: async (event, payload) => this.handleRequest(event, payload),
      close: () => {
        this.listener = null;
        this.topics.clear();
      },
    };
  };

  async emitEvent<Event extends keyof ServerEvents>(
    event: Event,
    payload: Parameters<ServerEvents[Event]>[0],
  ) {
    await act(async () => this.listener?.onEvent(event, payload));
  }

  async dropConnection() {
    this.isDropped = true;
    this.topics.clear();
    await act(async () => this.listener?.onDisconnect());
  }

  async restoreConnection() {
    this.isDropped = false;
    await act(async () => this.listener?.onConnect());
  }

  private handleRequest(event: keyof ClientEvents, payload: unknown) {
    if (this.isDropped) throw new Error('The socket is disconnected');
    this.requests.push({ event, payload });
    if (event === 'subscribe') this.topics.add(payload as string);
    if (event === 'unsubscribe') this.topics.delete(payload as string);
    return this.handlers[event]?.(payload as never) ?? { ok: true };
  }
}
