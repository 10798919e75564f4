import type { Invitations, PersonalInvitation, SharedCode } from '@loadcall/shared/models/access';
import type { Database, Queryable } from '../../database/database';
import type { PolicyRequest, StaffGrant } from '../policies';
import { canControlAthlete } from '../roster/athleteControl';
import { lockCodes, recordCodeReader } from './codeReaders';

export type CodeScope = Pick<StaffGrant & PolicyRequest, 'competition' | 'viewer' | 'account'>;

type InvitationRow = Omit<PersonalInvitation, 'canManage'> & { sportIds: string[] };

const DEVICE_COUNT_SQL =
  '(SELECT count(DISTINCT device_id) FROM participants WHERE invitation_code_id = codes.id)';

/**
 * Lists the competition's athletes, or the one with `athleteId`, each with the newest code that opens the
 * competition. That code can open the athlete's other sports, so only an organiser of all of them gets it.
 */
export async function listPersonalInvitations(
  database: Queryable,
  { competition, viewer }: CodeScope,
  athleteId: string | null = null,
): Promise<PersonalInvitation[]> {
  const rows = await database.query<InvitationRow>(
    `SELECT athletes.id AS "athleteId", name, bib, delegation, entries.withdrawn,
            ${DEVICE_COUNT_SQL} AS "deviceCount",
            ARRAY(SELECT competition_id FROM entries WHERE athlete_id = athletes.id) AS "sportIds",
            CASE WHEN EXISTS (SELECT FROM participants WHERE invitation_code_id = codes.id) THEN 'redeemed'
                 WHEN codes.id IS NOT NULL THEN 'issued'
                 WHEN (SELECT bool_and(revoked_at IS NOT NULL) FROM invitation_codes
                       WHERE athlete_id = athletes.id) THEN 'revoked'
                 ELSE 'none'
            END AS status,
            CASE WHEN codes.id IS NOT NULL THEN json_build_object('id', codes.id, 'code', codes.code)
            END AS "activeCode"
     FROM entries
     JOIN athletes ON athletes.id = entries.athlete_id
     LEFT JOIN LATERAL (
       SELECT id, code FROM invitation_codes
       WHERE athlete_id = athletes.id AND revoked_at IS NULL AND entries.competition_id <> ALL(excluded_sport_ids)
       ORDER BY created_at DESC LIMIT 1
     ) codes ON true
     WHERE entries.competition_id = $1 AND ($2::uuid IS NULL OR entries.athlete_id = $2)
     ORDER BY delegation, name, athletes.id`,
    [competition.id, athleteId],
  );
  return rows.map(({ sportIds, activeCode, ...invitation }) => {
    const canManage = canControlAthlete(viewer, { sportIds });
    return { ...invitation, canManage, activeCode: canManage ? activeCode : null };
  });
}

/** Also records the caller as a reader of each personal code in the result. */
export function readInvitations(database: Database, scope: CodeScope): Promise<Invitations> {
  return database.runTransaction(async (transaction) => {
    await lockCodes(transaction, scope.competition);
    const sharedCodes = await transaction.query<SharedCode>(
      `SELECT id, code, ${DEVICE_COUNT_SQL} AS "deviceCount" FROM invitation_codes codes
       WHERE competition_id = $1 AND revoked_at IS NULL ORDER BY created_at, id`,
      [scope.competition.id],
    );
    const personalInvitations = await listPersonalInvitations(transaction, scope);
    const codeIds = personalInvitations.flatMap(({ activeCode }) => activeCode?.id ?? []);
    await recordCodeReader(transaction, codeIds, scope.account.id);
    return { sharedCodes, personalInvitations };
  });
}
