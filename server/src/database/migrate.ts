import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { StartupError } from '../errors';
import { CONNECTION_TIMEOUT_MS } from './pool';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Runs `work` on a single connection. A failure to connect becomes a message for the operator. */
export async function runWithClient<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error: NodeJS.ErrnoException) => {
      throw new StartupError(
        `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ${error.message || error.code}.\n` +
          'Start PostgreSQL, and set DATABASE_URL (in the environment or .env) to an address and login that it accepts.',
      );
    });
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Servers that start together wait for each other's lock, so each migration runs once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithClient(databaseUrl, (client) =>
    runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => undefined,
    }),
  );
}
