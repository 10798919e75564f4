import { DAY_MS } from '@loadcall/shared/constants/durations';
import type { Account } from '@loadcall/shared/models/account';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/database';
import { RIGHTS_TAG } from '../../database/readCache';
import { generateToken, hashToken } from '../../services/tokens';
import { ACCOUNT_COLUMNS } from './accounts';

const SESSION_LIFETIME_MS = 30 * DAY_MS;

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(database: Queryable, accountId: string, now: Date): Promise<string> {
  const token = generateToken();
  await database.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
  await database.query('INSERT INTO sessions (token_hash, account_id, expires_at) VALUES ($1, $2, $3)', [
    hashToken(token),
    accountId,
    new Date(now.getTime() + SESSION_LIFETIME_MS),
  ]);
  return token;
}

export async function findSessionAccount(context: ServerContext, token: string): Promise<Account | null> {
  const tokenHash = hashToken(token);
  const session = await context.cache.getOrLoad(`session:${tokenHash}`, [RIGHTS_TAG], () =>
    context.database.queryFirst<Account & { expiresAt: string }>(
      `SELECT ${ACCOUNT_COLUMNS}, sessions.expires_at AS "expiresAt"
       FROM sessions JOIN accounts ON accounts.id = sessions.account_id WHERE token_hash = $1`,
      [tokenHash],
    ),
  );
  if (!session) return null;
  const { expiresAt, ...account } = session;
  return new Date(expiresAt) > context.clock.now() ? account : null;
}

export function deleteSession(context: ServerContext, token: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await transaction.query('DELETE FROM sessions WHERE token_hash = $1', [hashToken(token)]);
    transaction.invalidateTag(RIGHTS_TAG);
  });
}
