import type { Role } from '@loadcall/shared/constants/competition';
import type { Account } from '@loadcall/shared/models/account';
import type { Database, Queryable, Transaction } from '../../database/database';
import { RIGHTS_TAG } from '../../database/readCache';

export const ACCOUNT_COLUMNS = `
  accounts.id, accounts.email, accounts.is_administrator AS "isAdministrator",
  (SELECT coalesce(json_agg(json_build_object('competitionId', competition_id, 'role', role) ORDER BY competition_id), '[]')
   FROM roles WHERE account_id = accounts.id) AS roles`;

export function findAccountByEmail(database: Queryable, email: string): Promise<Account | undefined> {
  return database.queryFirst<Account>(`SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE email = $1`, [email]);
}

/** Creates the account if necessary, and returns its id. */
export function addAdministrator(database: Database, email: string): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const { id } = await transaction.queryOne<{ id: string }>(
      `INSERT INTO accounts (email, is_administrator) VALUES ($1, true)
       ON CONFLICT (email) DO UPDATE SET is_administrator = true RETURNING id`,
      [email],
    );
    transaction.invalidateTag(RIGHTS_TAG);
    return id;
  });
}

/** Creates the account if necessary, and replaces any role that it has in the competition. */
export async function assignRole(
  transaction: Transaction,
  competitionId: string,
  email: string,
  role: Role,
): Promise<void> {
  await transaction.query('INSERT INTO accounts (email) VALUES ($1) ON CONFLICT (email) DO NOTHING', [email]);
  await transaction.query(
    `INSERT INTO roles (competition_id, account_id, role) SELECT $1, id, $3 FROM accounts WHERE email = $2
     ON CONFLICT (competition_id, account_id) DO UPDATE SET role = excluded.role`,
    [competitionId, email, role],
  );
  transaction.invalidateTag(RIGHTS_TAG);
}
