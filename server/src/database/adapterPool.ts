import { setTimeout } from 'node:timers/promises';
import type pg from 'pg';
import type { Logger } from '../logger';
import { createPool } from './pool';

// One listens and one publishes, which keeps a server's events in order.
const CONNECTION_COUNT = 2;
const END_TIMEOUT_MS = 2000;

/**
 * The pool of Socket.IO's adapter. The adapter never releases a listening client whose connection
 * ended, so without the release here each outage would cost the pool a connection for good.
 */
export async function createAdapterPool(databaseUrl: string, logger: Logger): Promise<pg.Pool> {
  const pool = createPool(databaseUrl, CONNECTION_COUNT, logger);
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.on('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    }),
  );
  // With a connection ready, the adapter listens before the server accepts requests.
  await pool.query('SELECT 1');
  return pool;
}

/** Waits a limited time, because an adapter that is closed while it reconnects never releases that client. */
export async function endAdapterPool(pool: pg.Pool): Promise<void> {
  await Promise.race([pool.end(), setTimeout(END_TIMEOUT_MS, undefined, { ref: false })]);
}
