import pg from 'pg';

// The change feed's heartbeat and the Socket.IO adapter run on timers, independent of any request.
const BACKGROUND_QUERY_PATTERN = /^SELECT 1$|^SELECT pg_notify\(\$1, \$2\)|socket_io_attachments|^LISTEN/;

/** Counts the SQL statements that this process sends while `work` runs. */
export async function countQueries(work: () => Promise<unknown>) {
  const originalQuery = pg.Client.prototype.query;
  let queryCount = 0;
  pg.Client.prototype.query = function (...args) {
    if (!BACKGROUND_QUERY_PATTERN.test(args[0].text ?? args[0])) queryCount += 1;
    return originalQuery.apply(this, args);
  };
  try {
    await work();
  } finally {
    pg.Client.prototype.query = originalQuery;
  }
  return queryCount;
}
