import { runWithClient } from '../../server/src/database/migrate';
import { StartupError } from '../../server/src/errors';
import { createDatabaseIfMissing, getDatabaseName } from '../databases';

/** Creates the database if necessary and marks it as a demo database. Refuses one that is in real use. */
export async function prepareDemoDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await runWithClient(databaseUrl, async (client) => {
    const { rows } = await client.query<{ name: string }>(
      `SELECT tablename AS name FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
    );
    const tableNames = rows.map(({ name }) => name);
    if (tableNames.includes('demo_meet')) return;

    const isInUse = tableNames.includes('accounts')
      ? (await client.query('SELECT FROM accounts LIMIT 1')).rowCount === 1
      : tableNames.length > 0;
    if (isInUse) {
      throw new StartupError(
        `Database "${getDatabaseName(databaseUrl)}" holds real data, so the demo will not use it. ` +
          'Put another database name in DATABASE_URL, or run "npm start".',
      );
    }
    await client.query(
      `CREATE TABLE demo_meet (
         event_id uuid NOT NULL,
         competition_ids uuid[] NOT NULL,
         dated_for date NOT NULL DEFAULT current_date,
         is_seeded boolean NOT NULL DEFAULT false
       )`,
    );
  });
}
