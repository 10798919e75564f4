import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import type { Language } from '@loadcall/shared/constants/languages';
import type { SignInResult } from '@loadcall/shared/models/account';
import { normalizeCode } from '@loadcall/shared/text/normalize';
import type { ServerContext } from '../../context';
import type { Queryable } from '../../database/database';
import { ApiError } from '../../errors';
import type { RateLimit } from '../../services/rateLimiter';
import { buildSignInMail } from '../../services/signInMail';
import { generateCode, hashToken } from '../../services/tokens';
import { findAccountByEmail } from './accounts';
import { createSession } from './sessions';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const MAILS_PER_EMAIL: RateLimit = { name: 'sign-in-mails-per-email', maxCount: 5, windowSeconds: 600 };
const MAILS_PER_IP_ADDRESS: RateLimit = { name: 'sign-in-mails-per-ip', maxCount: 200, windowSeconds: 600 };

/** Replaces the account's earlier code of the same `delivery`. */
export async function issueSignInCode(
  database: Queryable,
  accountId: string,
  delivery: 'mail' | 'administrator',
  now: Date,
): Promise<string> {
  const code = generateCode();
  await database.query(
    `INSERT INTO sign_in_codes (account_id, delivery, code_hash, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (account_id, delivery)
     DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [accountId, delivery, hashToken(code), new Date(now.getTime() + CODE_LIFETIME_MS)],
  );
  return code;
}

export async function mailSignInCode(
  context: ServerContext,
  { email, language, ipAddress }: { email: string; language: Language; ipAddress: string },
): Promise<void> {
  await context.rateLimiter.consumeQuota(MAILS_PER_IP_ADDRESS, ipAddress);
  await context.rateLimiter.consumeQuota(MAILS_PER_EMAIL, email);
  const { mailer } = context;
  const account = await findAccountByEmail(context.database, email);
  if (!account || !mailer) return;
  // Not awaited, because the response time would reveal which addresses have an account.
  issueSignInCode(context.database, account.id, 'mail', context.clock.now())
    .then((code) => mailer.sendMail(buildSignInMail(email, code, language)))
    .catch((error: Error) => context.logger.error(`Sending a sign-in mail failed: ${error.message}`));
}

export async function signIn(context: ServerContext, email: string, code: string): Promise<SignInResult> {
  const now = context.clock.now();
  const result = await context.database.runTransaction(async (transaction) => {
    const account = await findAccountByEmail(transaction, email);
    if (!account) return null;
    // Counting first locks the rows, so parallel guesses cannot exceed MAX_ATTEMPT_COUNT.
    await transaction.query(
      'UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE account_id = $1',
      [account.id],
    );
    const redeemedCode = await transaction.queryFirst(
      `DELETE FROM sign_in_codes
       WHERE account_id = $1 AND code_hash = $2 AND expires_at > $3 AND attempt_count <= $4 RETURNING delivery`,
      [account.id, hashToken(normalizeCode(code)), now, MAX_ATTEMPT_COUNT],
    );
    return redeemedCode ? { ...account, token: await createSession(transaction, account.id, now) } : null;
  });
  if (!result)
    throw new ApiError('invalid_sign_in_code', 'The sign-in code is wrong, expired or already used');
  return result;
}
