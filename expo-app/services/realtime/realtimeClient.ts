import type { ErrorBody } from '@loadcall/shared/errors/errorCode';
import type { ClientEvents, ServerEvents } from '@loadcall/shared/protocol/events';
import type { Topic } from '@loadcall/shared/protocol/topics';
import { refreshRights } from '@/services/access/rights';
import { refreshViewer } from '@/services/access/viewer';
import { getServerUrl } from '@/services/api/httpClient';
import { probeServer } from '@/services/api/reachability';
import { isTransientError, RequestError } from '@/services/api/requestError';
import { useConnectionStore } from '@/store/connectionStore';
import { getCredentials } from '@/store/credentialsStore';
import type { RealtimeSocket, SocketFactory } from './socket';

const SUBSCRIBE_RETRY_DELAY_MS = 5000;
const POLL_INTERVAL_MS = 60_000;
// Moving between screens releases every topic for a moment.
const IDLE_CLOSE_DELAY_MS = 1000;

type EventListener = (payload: never) => void;

function setTopicLive(topic: Topic, isLive: boolean): void {
  const otherTopics = useConnectionStore.getState().liveTopics.filter((liveTopic) => liveTopic !== topic);
  useConnectionStore.setState({ liveTopics: isLive ? [...otherTopics, topic] : otherTopics });
}

/** Shares one socket between counted subscriptions. The socket is open only while there are any. */
class RealtimeClient {
  private createSocket: SocketFactory | null = null;
  private socket: RealtimeSocket | null = null;
  private isConnected = false;
  private readonly changeListenersByTopic = new Map<Topic, Set<() => void>>();
  private readonly listenersByEvent = new Map<keyof ServerEvents, Set<EventListener>>();

  start(createSocket: SocketFactory): () => void {
    this.createSocket = createSocket;
    const removeFunctions = [
      this.addEventListener('changed', ({ topic }) => this.notifyChange(topic)),
      this.addEventListener('availability', ({ isAvailable }) =>
        isAvailable ? this.joinAllTopics() : this.handleOutage(),
      ),
      this.addEventListener('rights-changed', ({ topics }) => {
        void refreshRights();
        for (const topic of topics) void this.joinTopic(topic);
      }),
    ];
    const pollTimer = setInterval(() => this.pollTopics(), POLL_INTERVAL_MS);
    return () => {
      clearInterval(pollTimer);
      removeFunctions.forEach((removeListener) => removeListener());
      this.closeSocket();
    };
  }

  /**
   * Holds `topic` until the returned function is called. `onChange` runs when the topic's data may have
   * changed unseen: on the `changed` event, each time the subscription is established, and at an interval
   * while only HTTP works.
   */
  subscribe(topic: Topic, onChange: () => void): () => void {
    const listeners = this.changeListenersByTopic.get(topic) ?? new Set();
    this.changeListenersByTopic.set(topic, listeners.add(onChange));
    if (!this.socket) this.openSocket();
    else if (listeners.size === 1) void this.joinTopic(topic);

    return () => {
      listeners.delete(onChange);
      if (listeners.size === 0) this.leaveTopic(topic);
    };
  }

  addEventListener<Event extends keyof ServerEvents>(
    event: Event,
    listener: ServerEvents[Event],
  ): () => void {
    const listeners = this.listenersByEvent.get(event) ?? new Set();
    this.listenersByEvent.set(event, listeners.add(listener));
    return () => void listeners.delete(listener);
  }

  /** Resolves with the acknowledgement. Rejects with a RequestError, `offline` while disconnected. */
  async sendRequest<Result>(event: keyof ClientEvents, payload: unknown): Promise<Result> {
    const result = this.isConnected ? await this.socket?.sendRequest(event, payload).catch(() => null) : null;
    if (!result) throw new RequestError({ code: 'offline', message: `Event ${event} was not acknowledged` });
    const { error } = result as Partial<ErrorBody>;
    if (error) throw new RequestError(error);
    return result as Result;
  }

  /** Replaces the socket, for new credentials or because it may have died silently. */
  reconnect(): void {
    this.closeSocket();
    if (this.changeListenersByTopic.size > 0) this.openSocket();
  }

  private openSocket(): void {
    this.socket =
      this.createSocket?.(getServerUrl(), getCredentials(), {
        onConnect: () => {
          this.isConnected = true;
          this.joinAllTopics();
        },
        onDisconnect: () => {
          this.isConnected = false;
          this.handleOutage();
        },
        onEvent: (event, payload) =>
          this.listenersByEvent.get(event)?.forEach((listener) => listener(payload as never)),
      }) ?? null;
  }

  private closeSocket(): void {
    this.socket?.close();
    this.socket = null;
    this.isConnected = false;
    useConnectionStore.setState({ liveTopics: [] });
  }

  private handleOutage(): void {
    useConnectionStore.setState({ liveTopics: [] });
    void probeServer();
  }

  /** Some networks pass HTTP and block WebSockets. */
  private pollTopics(): void {
    if (this.isConnected || !useConnectionStore.getState().isOnline) return;
    for (const topic of this.changeListenersByTopic.keys()) this.notifyChange(topic);
  }

  private joinAllTopics(): void {
    // A revocation during the outage sent no event.
    void refreshViewer();
    for (const topic of this.changeListenersByTopic.keys()) void this.joinTopic(topic);
  }

  private async joinTopic(topic: Topic): Promise<void> {
    const { socket } = this;
    const isStillNeeded = (): boolean =>
      this.socket === socket && this.isConnected && this.changeListenersByTopic.has(topic);
    if (!isStillNeeded()) return;
    try {
      await this.sendRequest('subscribe', topic);
      if (!isStillNeeded()) return;
      setTopicLive(topic, true);
      this.notifyChange(topic);
    } catch (error) {
      if (!isStillNeeded()) return;
      setTopicLive(topic, false);
      if (isTransientError(error)) setTimeout(() => void this.joinTopic(topic), SUBSCRIBE_RETRY_DELAY_MS);
      else void refreshRights();
    }
  }

  private leaveTopic(topic: Topic): void {
    this.changeListenersByTopic.delete(topic);
    setTopicLive(topic, false);
    // When this fails the connection is gone, and the subscription with it.
    this.sendRequest('unsubscribe', topic).catch(() => undefined);
    setTimeout(() => {
      if (this.changeListenersByTopic.size === 0) this.closeSocket();
    }, IDLE_CLOSE_DELAY_MS);
  }

  private notifyChange(topic: Topic): void {
    this.changeListenersByTopic.get(topic)?.forEach((listener) => listener());
  }
}

export const realtimeClient = new RealtimeClient();
