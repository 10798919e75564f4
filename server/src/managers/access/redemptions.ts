import { parseCode } from '@loadcall/shared/access/invitationLink';
import type { Access, InvitationCode, Redemption } from '@loadcall/shared/models/access';
import type { Competition } from '@loadcall/shared/models/competition';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import type { ServerContext } from '../../context';
import type { Queryable, Transaction } from '../../database/database';
import { ApiError } from '../../errors';
import type { RateLimit } from '../../services/rateLimiter';
import { generateToken, hashToken } from '../../services/tokens';
import { listPasses } from './passes';
import { assertDeviceNotLocked, deleteExpiredUnlockFailures, recordUnlockFailure } from './unlockLockout';

// More than 400 devices behind one address can use, at five failures each.
export const FAILURES_PER_IP_ADDRESS: RateLimit = {
  name: 'unlock-failures-per-ip',
  maxCount: 2500,
  windowSeconds: 600,
};

interface RedemptionRequest extends Redemption {
  competition: Competition;
  ipAddress: string;
  /** The tokens that the device already holds. */
  accessTokens: string[];
}

interface ActiveCode extends InvitationCode {
  athleteId: string | null;
}

type Participant = Pick<Access, 'participantId' | 'grantedAt' | 'token'>;

function findActiveCode(database: Queryable, request: RedemptionRequest): Promise<ActiveCode | undefined> {
  return database.queryFirst<ActiveCode>(
    `SELECT id, code, athlete_id AS "athleteId" FROM active_codes WHERE code = $1 AND $2 = ANY(competition_ids)`,
    [parseCode(request.code), request.competition.id],
  );
}

/** A device that scans its code again stays the same participant, if it proves that with its token. */
async function findParticipant(
  database: Queryable,
  codeId: string,
  { deviceId, accessTokens }: RedemptionRequest,
): Promise<Participant | undefined> {
  const row = await database.queryFirst<{ participantId: string; grantedAt: string; tokenHash: string }>(
    `SELECT id AS "participantId", granted_at AS "grantedAt", token_hash AS "tokenHash" FROM participants
     WHERE token_hash = ANY($1) AND invitation_code_id = $2 AND device_id = $3`,
    [accessTokens.map(hashToken), codeId, deviceId],
  );
  const token = accessTokens.find((accessToken) => hashToken(accessToken) === row?.tokenHash);
  return row && token ? { participantId: row.participantId, grantedAt: row.grantedAt, token } : undefined;
}

async function createParticipant(
  database: Queryable,
  codeId: string,
  deviceId: string,
  now: Date,
): Promise<Participant> {
  const token = generateToken();
  const { id } = await database.queryOne<{ id: string }>(
    `INSERT INTO participants (invitation_code_id, device_id, token_hash, granted_at)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [codeId, deviceId, hashToken(token), now],
  );
  return { participantId: id, grantedAt: now.toISOString(), token };
}

async function grantAccess(
  transaction: Transaction,
  { id: codeId, code, athleteId }: ActiveCode,
  request: RedemptionRequest,
  now: Date,
): Promise<Access> {
  const { competition, deviceId } = request;
  const participant =
    (await findParticipant(transaction, codeId, request)) ??
    (await createParticipant(transaction, codeId, deviceId, now));
  const [pass = null] = athleteId ? await listPasses(transaction, [participant.participantId]) : [];
  const competitionIds = pass?.sports.map(({ id }) => id) ?? [competition.id];
  for (const competitionId of competitionIds)
    transaction.announceChange(buildTopic('organise', competitionId));
  return {
    ...participant,
    competitionId: competition.id,
    eventId: competition.eventId,
    competitionIds,
    athleteId,
    deviceId,
    code,
    pass,
  };
}

export async function redeemCode(context: ServerContext, request: RedemptionRequest): Promise<Access> {
  const { database, rateLimiter } = context;
  const now = context.clock.now();
  // Counted before the lookup and refunded on success, so that parallel guesses cannot exceed the limit.
  await rateLimiter.consumeQuota(FAILURES_PER_IP_ADDRESS, request.ipAddress);
  // A wrong code is returned and not thrown, because a rollback would discard the recorded failure.
  const { access, lockoutEnd } = await database.runTransaction(async (transaction) => {
    await assertDeviceNotLocked(transaction, request.deviceId, now);
    const activeCode = await findActiveCode(transaction, request);
    return activeCode
      ? { access: await grantAccess(transaction, activeCode, request, now) }
      : { lockoutEnd: await recordUnlockFailure(transaction, request.deviceId, now) };
  });
  if (!access) {
    await deleteExpiredUnlockFailures(database, now);
    const details = lockoutEnd ? { lockedUntil: lockoutEnd.toISOString() } : undefined;
    throw new ApiError('invalid_code', 'Code not valid for this competition', details);
  }
  await rateLimiter
    .refundQuota(FAILURES_PER_IP_ADDRESS, request.ipAddress)
    .catch((error: Error) => context.logger.warn(`Refunding an unlock attempt failed: ${error.message}`));
  return access;
}
