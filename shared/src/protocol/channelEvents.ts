import type { ErrorBody } from '../errors/errorCode';
import type { MessageInput } from '../models/channel';
import type { AlertReplayRequest, PushMessage } from '../models/push';

type Acknowledge<Result> = (result: Result | ({ ok: false } & ErrorBody)) => void;

export interface ChannelClientEvents {
  message: (payload: MessageInput & { channelId: string }, acknowledge: Acknowledge<{ id: string }>) => void;
  /** Asks for the `alert` events that the socket may have missed while it was disconnected. */
  'replay-alerts': (payload: AlertReplayRequest, acknowledge: Acknowledge<{ ok: true }>) => void;
}

export interface ChannelServerEvents {
  alert: (payload: PushMessage) => void;
}
