import pg from 'pg';
import type { Logger } from '../logger';

export const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ) as (value: string) => Date;

// Rows match the API's models: timestamps are ISO strings, and counts are numbers.
const typeOverrides = new pg.TypeOverrides();
typeOverrides.setTypeParser(builtins.TIMESTAMPTZ, (value) => parseTimestamp(value).toISOString());
typeOverrides.setTypeParser(builtins.INT8, Number);

export function createPool(databaseUrl: string, maxConnectionCount: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    types: typeOverrides,
  });
  function logConnectionError(error: Error): void {
    logger.warn(`Database connection error: ${error.message}`);
  }
  pool.on('error', logConnectionError);
  // The pool's handler does not cover a client that is checked out.
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
