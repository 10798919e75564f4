import { isCodeMissing } from '@loadcall/shared/access/personalInvitations';
import type { InvitationCode } from '@loadcall/shared/models/access';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { RIGHTS_TAG } from '../../database/readCache';
import { ApiError, requireFound } from '../../errors';
import { generateCode } from '../../services/tokens';
import { listPersonalInvitations, type CodeScope } from './invitations';

const MAX_SHARED_CODE_COUNT = 1000;

/** Serializes code changes within an event, whose sports share personal codes. */
async function lockCodes(transaction: Transaction, { competition }: CodeScope): Promise<void> {
  await transaction.query("SELECT pg_advisory_xact_lock(hashtextextended('codes:' || $1, 0))", [
    competition.eventId ?? competition.id,
  ]);
}

function changeCodes<Result>(
  context: ServerContext,
  scope: CodeScope,
  work: (transaction: Transaction, now: Date) => Promise<Result>,
): Promise<Result> {
  return context.database.runTransaction(async (transaction) => {
    await lockCodes(transaction, scope);
    transaction.announceChange(buildTopic('organise', scope.competition.id));
    return work(transaction, context.clock.now());
  });
}

async function assertCanManageCode(
  transaction: Transaction,
  scope: CodeScope,
  athleteId: string,
): Promise<void> {
  const [invitation] = await listPersonalInvitations(transaction, scope, athleteId);
  if (!requireFound(invitation, 'Athlete').canManage) {
    throw new ApiError(
      'athlete_in_other_sport',
      'The organiser role in every sport of the athlete is required',
    );
  }
}

export function issueSharedCode(context: ServerContext, scope: CodeScope): Promise<InvitationCode> {
  return changeCodes(context, scope, async (transaction, now) => {
    const { codeCount } = await transaction.queryOne<{ codeCount: number }>(
      `SELECT count(*) AS "codeCount" FROM invitation_codes
       WHERE competition_id = $1 AND revoked_at IS NULL`,
      [scope.competition.id],
    );
    if (codeCount >= MAX_SHARED_CODE_COUNT) {
      throw new ApiError('too_many_codes', `A competition has at most ${MAX_SHARED_CODE_COUNT} shared codes`);
    }
    return transaction.queryOne<InvitationCode>(
      'INSERT INTO invitation_codes (competition_id, code, created_at) VALUES ($1, $2, $3) RETURNING id, code',
      [scope.competition.id, generateCode(), now],
    );
  });
}

/** Revokes the athlete's active code, if there is one. */
export function issuePersonalCode(
  context: ServerContext,
  scope: CodeScope,
  athleteId: string,
): Promise<InvitationCode> {
  return changeCodes(context, scope, async (transaction, now) => {
    await assertCanManageCode(transaction, scope, athleteId);
    const revokedCode = await transaction.queryFirst(
      'UPDATE invitation_codes SET revoked_at = $2 WHERE athlete_id = $1 AND revoked_at IS NULL RETURNING id',
      [athleteId, now],
    );
    if (revokedCode) transaction.invalidateTag(RIGHTS_TAG);
    return transaction.queryOne<InvitationCode>(
      'INSERT INTO invitation_codes (athlete_id, code, created_at) VALUES ($1, $2, $3) RETURNING id, code',
      [athleteId, generateCode(), now],
    );
  });
}

/** Skips withdrawn athletes, and those whose code was revoked on purpose. */
export function issueMissingPersonalCodes(
  context: ServerContext,
  scope: CodeScope,
): Promise<{ issuedCount: number }> {
  return changeCodes(context, scope, async (transaction, now) => {
    const athleteIds = (await listPersonalInvitations(transaction, scope))
      .filter(isCodeMissing)
      .map(({ athleteId }) => athleteId);
    await transaction.query(
      `INSERT INTO invitation_codes (athlete_id, code, created_at)
       SELECT athlete_id, code, $3 FROM unnest($1::uuid[], $2::text[]) AS issued (athlete_id, code)`,
      [athleteIds, athleteIds.map(() => generateCode()), now],
    );
    return { issuedCount: athleteIds.length };
  });
}

/** Ends all access that the code gave, and invalidates its pass. */
export function revokeCode(context: ServerContext, scope: CodeScope, codeId: string): Promise<void> {
  return changeCodes(context, scope, async (transaction, now) => {
    const code = await transaction.queryFirst<{ athleteId: string | null }>(
      `SELECT athlete_id AS "athleteId" FROM invitation_codes
       WHERE id = $1 AND (competition_id = $2 OR athlete_id IS NOT NULL)`,
      [codeId, scope.competition.id],
    );
    const { athleteId } = requireFound(code, 'Code');
    if (athleteId) await assertCanManageCode(transaction, scope, athleteId);
    await transaction.query(
      'UPDATE invitation_codes SET revoked_at = $2 WHERE id = $1 AND revoked_at IS NULL',
      [codeId, now],
    );
    transaction.invalidateTag(RIGHTS_TAG);
  });
}
