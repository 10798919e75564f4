import type { Invitations, PersonalInvitation, SharedCode } from '@loadcall/shared/models/access';
import type { Queryable } from '../../database/database';
import type { PolicyRequest, CompetitionGrant } from '../policies';
import { canControlAthlete } from '../roster/athleteControl';

export type CodeScope = Pick<CompetitionGrant & PolicyRequest, 'competition' | 'viewer'>;

type InvitationRow = Omit<PersonalInvitation, 'canManage'> & { sportIds: string[] };

const DEVICE_COUNT =
  '(SELECT count(DISTINCT device_id) FROM participants WHERE invitation_code_id = codes.id)';

/**
 * Lists the competition's athletes, or the one with `athleteId`. A personal code opens all sports of its
 * athlete, so it is included only for an organiser of all of them.
 */
export async function listPersonalInvitations(
  database: Queryable,
  { competition, viewer }: CodeScope,
  athleteId: string | null = null,
): Promise<PersonalInvitation[]> {
  const rows = await database.query<InvitationRow>(
    `SELECT athletes.id AS "athleteId", name, bib, delegation, entries.withdrawn,
            ${DEVICE_COUNT} AS "deviceCount",
            ARRAY(SELECT competition_id FROM entries WHERE athlete_id = athletes.id) AS "sportIds",
            CASE WHEN EXISTS (SELECT FROM participants WHERE invitation_code_id = codes.id) THEN 'redeemed'
                 WHEN codes.id IS NOT NULL THEN 'issued'
                 WHEN EXISTS (SELECT FROM invitation_codes WHERE athlete_id = athletes.id) THEN 'revoked'
                 ELSE 'none' END AS status,
            CASE WHEN codes.id IS NOT NULL THEN json_build_object('id', codes.id, 'code', codes.code)
                 END AS "activeCode"
     FROM entries
     JOIN athletes ON athletes.id = entries.athlete_id
     LEFT JOIN invitation_codes codes ON codes.athlete_id = athletes.id AND codes.revoked_at IS NULL
     WHERE entries.competition_id = $1 AND ($2::uuid IS NULL OR entries.athlete_id = $2)
     ORDER BY delegation, name, athletes.id`,
    [competition.id, athleteId],
  );
  return rows.map(({ sportIds, activeCode, ...invitation }) => {
    const canManage = canControlAthlete(viewer, { sportIds });
    return { ...invitation, canManage, activeCode: canManage ? activeCode : null };
  });
}

export async function getInvitations(database: Queryable, scope: CodeScope): Promise<Invitations> {
  const sharedCodes = await database.query<SharedCode>(
    `SELECT id, code, ${DEVICE_COUNT} AS "deviceCount" FROM invitation_codes codes
     WHERE competition_id = $1 AND revoked_at IS NULL ORDER BY created_at, id`,
    [scope.competition.id],
  );
  return { sharedCodes, personalInvitations: await listPersonalInvitations(database, scope) };
}
