import type { StaffInput, StaffMember } from '@loadcall/shared/models/staff';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { Database, Queryable, Transaction } from '../../database/database';
import { RIGHTS_TAG } from '../../database/readCache';
import { ApiError, requireFound } from '../../errors';
import { assignRole } from './accounts';

const MAX_STAFF_COUNT = 200;

export function listStaff(database: Queryable, competitionId: string): Promise<StaffMember[]> {
  return database.query<StaffMember>(
    `SELECT account_id AS "accountId", email, role FROM roles JOIN accounts ON accounts.id = account_id
     WHERE competition_id = $1 ORDER BY role, email`,
    [competitionId],
  );
}

/** Returns the staff after `change`, or rolls it back if that staff is not valid. */
function changeStaff(
  database: Database,
  competitionId: string,
  change: (transaction: Transaction) => Promise<void>,
): Promise<StaffMember[]> {
  return database.runTransaction(async (transaction) => {
    // Without the lock, the last two organisers could remove each other concurrently.
    await transaction.acquireLock(`staff:${competitionId}`);
    await change(transaction);
    const staff = await listStaff(transaction, competitionId);
    if (!staff.some(({ role }) => role === 'organiser')) {
      throw new ApiError('last_organiser', 'A competition must keep at least one organiser');
    }
    if (staff.length > MAX_STAFF_COUNT) {
      throw new ApiError('too_many_staff', `A competition has at most ${MAX_STAFF_COUNT} staff members`);
    }
    transaction.announceChange(buildTopic('organise', competitionId));
    return staff;
  });
}

/** Changes the role of an address that is already on the staff. */
export async function addStaffMember(
  database: Database,
  competitionId: string,
  { email, role }: StaffInput,
): Promise<StaffMember> {
  const staff = await changeStaff(database, competitionId, (transaction) =>
    assignRole(transaction, competitionId, email, role),
  );
  const addedMember = staff.find((member) => member.email === email);
  return requireFound(addedMember, 'Staff member');
}

export async function removeStaffMember(
  database: Database,
  competitionId: string,
  accountId: string,
): Promise<void> {
  await changeStaff(database, competitionId, async (transaction) => {
    const removedRole = await transaction.queryFirst(
      'DELETE FROM roles WHERE competition_id = $1 AND account_id = $2 RETURNING role',
      [competitionId, accountId],
    );
    requireFound(removedRole, 'Staff member');
    transaction.invalidateTag(RIGHTS_TAG);
  });
}
