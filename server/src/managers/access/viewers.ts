import type { Participation, Viewer } from '@loadcall/shared/access/viewer';
import type { Credentials } from '@loadcall/shared/protocol/events';
import type { ServerContext } from '../../context';
import { RIGHTS_TAG } from '../../database/readCache';
import { hashToken } from '../../services/tokens';
import { findSessionAccount } from '../accounts/sessions';

function listParticipations(context: ServerContext, accessTokens: string[]): Promise<Participation[]> {
  const key = `participations:${hashToken(JSON.stringify(accessTokens))}`;
  return context.cache.getOrLoad(key, [RIGHTS_TAG], () =>
    context.database.query<Participation>(
      `SELECT participants.id AS "participantId", codes.athlete_id AS "athleteId",
              (SELECT event_id FROM competitions WHERE id = codes.competition_ids[1]) AS "eventId",
              codes.competition_ids AS "competitionIds"
       FROM participants JOIN active_codes codes ON codes.id = participants.invitation_code_id
       WHERE token_hash = ANY($1)
       ORDER BY array_position($1, token_hash)`,
      [accessTokens.map(hashToken)],
    ),
  );
}

/** Tokens that are unknown, expired or revoked contribute no rights. */
export async function resolveViewer(
  context: ServerContext,
  { token, accessTokens = [] }: Credentials,
): Promise<Viewer> {
  const account = token ? await findSessionAccount(context, token) : null;
  const participations = accessTokens.length > 0 ? await listParticipations(context, accessTokens) : [];
  return { account, participations };
}
