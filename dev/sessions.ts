import type { ServerContext } from '../server/src/context';
import { requireFound } from '../server/src/errors';
import { findAccountByEmail } from '../server/src/managers/accounts/accounts';
import { createSession } from '../server/src/managers/accounts/sessions';
import { ApiClient } from './apiClient';

/** Returns a client that is signed in to an existing account, without a sign-in code. */
export async function createSignedInClient(
  context: ServerContext,
  serverUrl: string,
  email: string,
): Promise<ApiClient> {
  const account = requireFound(await findAccountByEmail(context.database, email), `Account ${email}`);
  return new ApiClient(serverUrl, {
    token: await createSession(context.database, account.id, context.clock.now()),
  });
}
