import type { Audience } from '@loadcall/shared/access/viewer';
import type { ServerEvents } from '@loadcall/shared/protocol/events';
import type { Topic } from '@loadcall/shared/protocol/topics';
import type { BroadcastOperator } from 'socket.io';
import type { Database } from './database/database';
import type { ReadCache } from './database/readCache';
import type { Logger } from './logger';
import type { ForecastSource } from './services/forecast';
import type { Mailer } from './services/mail';
import type { RateLimiter } from './services/rateLimiter';
import type { Settings } from './settings';

export interface Clock {
  now: () => Date;
}

/** What an entry point hands to the server. `null` means that the site has no such service. */
export interface ServerServices {
  clock: Clock;
  logger: Logger;
  mailer: Mailer | null;
  forecastSource: ForecastSource | null;
}

export interface ServerContext extends ServerServices {
  settings: Settings;
  database: Database;
  cache: ReadCache;
  rateLimiter: RateLimiter;
  /** Selects a topic's subscribers on every server, by default of all audiences. */
  selectSubscribers: (
    topic: Topic,
    audiences?: readonly [Audience, ...Audience[]],
  ) => Pick<BroadcastOperator<ServerEvents, unknown>, 'emit'>;
}
