import type pg from 'pg';
import type { Logger } from '../logger';
import { createPool } from './pool';

// One listens and one publishes, which keeps a server's events in order.
const CONNECTION_COUNT = 2;

/**
 * The pool of Socket.IO's adapter. The adapter never releases a listening client whose connection
 * ended, so without the release here each outage would cost the pool a connection for good.
 */
export function createAdapterPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = createPool(databaseUrl, CONNECTION_COUNT, logger);
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.on('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    }),
  );
  return pool;
}
