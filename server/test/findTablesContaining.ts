import type { TestServer } from '../../test/testServer';

/** The names of all tables with `text` in any column, ignoring case. */
export async function findTablesContaining(server: TestServer, text: string) {
  const rows = await server.database.query<{ tablename: string }>(
    `SELECT tablename FROM pg_tables
     WHERE CASE WHEN schemaname = 'public'
                THEN query_to_xml(format('TABLE %I', tablename), false, false, '')::text ILIKE $1 END
     ORDER BY 1`,
    [`%${text}%`],
  );
  return rows.map(({ tablename }) => tablename);
}
