import type { ErrorBody } from '../errors/errorCode';
import type { ChannelClientEvents, ChannelServerEvents } from './channelEvents';
import type { ManifestServerEvents } from './manifestEvents';
import type { ResultsServerEvents } from './resultsEvents';
import type { Topic } from './topics';

export interface Credentials {
  token?: string;
  accessTokens?: string[];
}

export type SubscriptionAcknowledgement = { ok: true } | ({ ok: false } & ErrorBody);

export interface ClientEvents extends ChannelClientEvents {
  subscribe: (topic: Topic, acknowledge: (result: SubscriptionAcknowledgement) => void) => void;
  unsubscribe: (topic: Topic, acknowledge: (result: SubscriptionAcknowledgement) => void) => void;
}

export interface ServerEvents extends ManifestServerEvents, ResultsServerEvents, ChannelServerEvents {
  /** The topic's data changed and should be fetched again. */
  changed: (payload: { topic: Topic }) => void;
  /** The server removed one of this socket's subscriptions or moved it to another audience. */
  'rights-changed': (payload: { topics: Topic[] }) => void;
  /** The server lost or regained its database. Events in between are lost. */
  availability: (payload: { isAvailable: boolean }) => void;
}
