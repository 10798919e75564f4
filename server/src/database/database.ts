import type { Topic } from '@loadcall/shared/protocol/topics';
import type pg from 'pg';
import type { Change, ChangeFeed } from './changeFeed';
import { translateDatabaseError } from './databaseErrors';

export interface Queryable {
  query: <Row extends object>(sql: string, values?: unknown[]) => Promise<Row[]>;
  /** The first row, or `undefined` when there is none. */
  queryFirst: <Row extends object>(sql: string, values?: unknown[]) => Promise<Row | undefined>;
  /** The first row of a statement that always returns one, such as `INSERT … RETURNING`. */
  queryOne: <Row extends object>(sql: string, values?: unknown[]) => Promise<Row>;
}

export interface Transaction extends Queryable {
  /** Waits until no other transaction on any server holds `key`, then holds it until this one ends. */
  acquireLock: (key: string) => Promise<void>;
  /** On commit, drops the cache entries with `tag` on every server. */
  invalidateTag: (tag: string) => void;
  /** On commit, invalidates `topic` as a tag, then sends `changed` to its subscribers. */
  announceChange: (topic: Topic) => void;
  /** Runs `callback` on this server, after its cache is invalidated. */
  runAfterCommit: (callback: () => void) => void;
}

export interface Database extends Queryable {
  /** Inside `work`, query only through the transaction: a second connection can exhaust the pool. */
  runTransaction: <Result>(work: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  /** Runs several reads against one consistent snapshot. */
  readSnapshot: <Result>(work: (snapshot: Queryable) => Promise<Result>) => Promise<Result>;
}

function rethrowTranslated(error: unknown): never {
  throw translateDatabaseError(error);
}

function createQueryable(connection: pg.Pool | pg.PoolClient): Queryable {
  async function query<Row extends object>(sql: string, values?: unknown[]): Promise<Row[]> {
    const result = await connection.query<Row>(sql, values).catch(rethrowTranslated);
    return result.rows;
  }
  async function queryFirst<Row extends object>(sql: string, values?: unknown[]): Promise<Row | undefined> {
    const [row] = await query<Row>(sql, values);
    return row;
  }
  async function queryOne<Row extends object>(sql: string, values?: unknown[]): Promise<Row> {
    const row = await queryFirst<Row>(sql, values);
    if (!row) throw new Error(`Expected a row from: ${sql}`);
    return row;
  }
  return { query, queryFirst, queryOne };
}

export function createDatabase(pool: pg.Pool, changeFeed: ChangeFeed): Database {
  async function runBlock<Result>(
    beginSql: string,
    work: (queryable: Queryable) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch(rethrowTranslated);
    const queryable = createQueryable(client);
    let isConnectionBroken = false;
    try {
      await queryable.query(beginSql);
      const result = await work(queryable);
      await queryable.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => {
        isConnectionBroken = true;
      });
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  }

  async function runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const changesByTag = new Map<string, Change>();
    const callbacks: (() => void)[] = [];
    let submittedChanges: Change[] = [];

    async function runWork(queryable: Queryable): Promise<Result> {
      const workResult = await work({
        ...queryable,
        async acquireLock(key) {
          await queryable.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
        },
        invalidateTag: (tag) => changesByTag.set(tag, changesByTag.get(tag) ?? { tag, isAnnounced: false }),
        announceChange: (topic) => changesByTag.set(topic, { tag: topic, isAnnounced: true }),
        runAfterCommit: (callback) => callbacks.push(callback),
      });
      submittedChanges = [...changesByTag.values()];
      await changeFeed.notifyOtherServers(queryable, submittedChanges);
      return workResult;
    }

    // A COMMIT whose response was lost may have succeeded, so its changes are applied on failure too.
    const result = await runBlock('BEGIN', runWork).finally(() => changeFeed.applyLocally(submittedChanges));
    for (const callback of callbacks) callback();
    return result;
  }

  return {
    ...createQueryable(pool),
    runTransaction,
    readSnapshot: (work) => runBlock('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', work),
  };
}
