import type { Participation, Viewer } from '@loadcall/shared/access/viewer';
import type { Credentials } from '@loadcall/shared/protocol/events';
import type { ServerContext } from '../../context';
import { RIGHTS_TAG } from '../../database/readCache';
import { hashToken } from '../../services/tokens';
import { findSessionAccount } from '../accounts/sessions';

function findTokenParticipation(
  context: ServerContext,
  accessToken: string,
): Promise<Participation | undefined> {
  const tokenHash = hashToken(accessToken);
  return context.cache.getOrLoad(`participation:${tokenHash}`, [RIGHTS_TAG], () =>
    context.database.queryFirst<Participation>(
      `SELECT participants.id AS "participantId", codes.athlete_id AS "athleteId",
              coalesce(athletes.event_id, competitions.event_id) AS "eventId",
              CASE WHEN codes.athlete_id IS NULL THEN ARRAY[codes.competition_id]
                   ELSE ARRAY(SELECT competition_id FROM entries WHERE athlete_id = codes.athlete_id ORDER BY 1)
              END AS "competitionIds"
       FROM participants
       JOIN invitation_codes codes ON codes.id = participants.invitation_code_id
       LEFT JOIN competitions ON competitions.id = codes.competition_id
       LEFT JOIN athletes ON athletes.id = codes.athlete_id
       WHERE participants.token_hash = $1 AND codes.revoked_at IS NULL`,
      [tokenHash],
    ),
  );
}

/** Tokens that are unknown, expired or revoked contribute no rights. */
export async function resolveViewer(
  context: ServerContext,
  { token, accessTokens = [] }: Credentials,
): Promise<Viewer> {
  const account = token ? await findSessionAccount(context, token) : null;
  const participations = await Promise.all(
    accessTokens.map((accessToken) => findTokenParticipation(context, accessToken)),
  );
  return { account, participations: participations.filter((participation) => participation !== undefined) };
}
