import { isCodeMissing } from '@loadcall/shared/access/personalInvitations';
import type { InvitationCode, PersonalInvitation } from '@loadcall/shared/models/access';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { RIGHTS_TAG } from '../../database/readCache';
import { ApiError, requireFound } from '../../errors';
import { generateCode } from '../../services/tokens';
import { listPersonalInvitations, type CodeScope } from './invitations';
import { buildAthleteControlError } from '../roster/athleteControl';
import { lockCodes } from './codeReaders';

const MAX_SHARED_CODE_COUNT = 1000;

function changeCodes<Result>(
  context: ServerContext,
  scope: CodeScope,
  work: (transaction: Transaction, now: Date) => Promise<Result>,
): Promise<Result> {
  return context.database.runTransaction(async (transaction) => {
    await lockCodes(transaction, scope.competition);
    transaction.announceChange(buildTopic('organise', scope.competition.id));
    return work(transaction, context.clock.now());
  });
}

async function getManagedInvitation(
  transaction: Transaction,
  scope: CodeScope,
  athleteId: string,
): Promise<PersonalInvitation> {
  const [row] = await listPersonalInvitations(transaction, scope, athleteId);
  const invitation = requireFound(row, 'Athlete');
  if (!invitation.canManage) throw buildAthleteControlError();
  return invitation;
}

async function revokeCodesWhere(
  transaction: Transaction,
  column: 'id' | 'athlete_id',
  value: string,
  now: Date,
): Promise<void> {
  await transaction.query(
    `UPDATE invitation_codes SET revoked_at = $2 WHERE ${column} = $1 AND revoked_at IS NULL`,
    [value, now],
  );
  transaction.invalidateTag(RIGHTS_TAG);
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

/** If the athlete already has a code for this competition, the new one replaces all of the athlete's codes. */
export function issuePersonalCode(
  context: ServerContext,
  scope: CodeScope,
  athleteId: string,
): Promise<InvitationCode> {
  return changeCodes(context, scope, async (transaction, now) => {
    const { activeCode } = await getManagedInvitation(transaction, scope, athleteId);
    if (activeCode) await revokeCodesWhere(transaction, 'athlete_id', athleteId, now);
    return transaction.queryOne<InvitationCode>(
      `INSERT INTO invitation_codes (athlete_id, code, reader_ids, created_at) VALUES ($1, $2, $3, $4)
       RETURNING id, code`,
      [athleteId, generateCode(), [scope.account.id], now],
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

/** Ends all access that the code gave. A personal code takes its athlete's passes and other codes with it. */
export function revokeCode(context: ServerContext, scope: CodeScope, codeId: string): Promise<void> {
  return changeCodes(context, scope, async (transaction, now) => {
    const code = await transaction.queryFirst<{ athleteId: string | null; revokedAt: string | null }>(
      `SELECT athlete_id AS "athleteId", revoked_at AS "revokedAt" FROM invitation_codes
       WHERE id = $1 AND (competition_id = $2 OR athlete_id IS NOT NULL)`,
      [codeId, scope.competition.id],
    );
    const { athleteId, revokedAt } = requireFound(code, 'Code');
    if (!athleteId) return revokeCodesWhere(transaction, 'id', codeId, now);

    await getManagedInvitation(transaction, scope, athleteId);
    if (!revokedAt) await revokeCodesWhere(transaction, 'athlete_id', athleteId, now);
  });
}
