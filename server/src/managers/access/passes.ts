import type { Viewer } from '@loadcall/shared/access/viewer';
import { DEFAULT_PASS_CATEGORY } from '@loadcall/shared/constants/access';
import type { Competition } from '@loadcall/shared/models/competition';
import type { EventPass, PassCheck, PassHolder, PassSync } from '@loadcall/shared/models/pass';
import type { Queryable } from '../../database/database';

// Scanned text of any other shape is not sent to PostgreSQL, which rejects some characters.
const PASS_PAYLOAD_PATTERN = /^loadcall-pass:[0-9a-f-]{36}$/;

const HOLDER_COLUMNS = `
  athletes.name AS "holderName", athletes.bib, athletes.delegation,
  coalesce(nullif(initcap(array_to_string(athletes.classes, ', ')), ''), '${DEFAULT_PASS_CATEGORY}') AS category`;

const VALID_PASSES = `
  active_codes codes JOIN athletes ON athletes.id = codes.athlete_id AND codes.competition_ids <> '{}'`;

/** Participants of shared codes have no pass. */
export function listPasses(database: Queryable, participantIds: string[]): Promise<EventPass[]> {
  return database.query<EventPass>(
    `SELECT ${HOLDER_COLUMNS}, athletes.id AS "athleteId", athletes.event_id AS "eventId",
            participants.id AS "participantId", participants.granted_at AS "issuedAt",
            codes.pass_payload AS "qrPayload",
            coalesce((SELECT name FROM events WHERE id = athletes.event_id),
                     (SELECT name FROM competitions WHERE id = athletes.competition_id)) AS "eventName",
            ARRAY(SELECT team_id FROM team_members
                  WHERE athlete_id = athletes.id AND last_round IS NULL ORDER BY team_id) AS "teamIds",
            (SELECT json_agg(json_build_object('id', id, 'name', name, 'sport', sport) ORDER BY created_at)
             FROM competitions
             WHERE id = ANY(codes.competition_ids)) AS sports
     FROM ${VALID_PASSES} JOIN participants ON participants.invitation_code_id = codes.id
     WHERE participants.id = ANY($1) ORDER BY participants.granted_at`,
    [participantIds],
  );
}

/** Reports revocations by payload, so that a device which lost its tokens keeps a pass that is still valid. */
export async function syncPasses(
  database: Queryable,
  viewer: Viewer,
  qrPayloads: string[],
): Promise<PassSync> {
  const { validPayloads } = await database.queryOne<{ validPayloads: string[] }>(
    `SELECT ARRAY(SELECT pass_payload FROM ${VALID_PASSES} WHERE pass_payload = ANY($1)) AS "validPayloads"`,
    [qrPayloads.filter((payload) => PASS_PAYLOAD_PATTERN.test(payload))],
  );
  const participantIds = viewer.participations.map(({ participantId }) => participantId);
  return {
    passes: await listPasses(database, participantIds),
    revokedPayloads: qrPayloads.filter((payload) => !validPayloads.includes(payload)),
  };
}

/** A pass is valid at every sport of its event, and nowhere else. */
export async function checkPass(
  database: Queryable,
  competition: Competition,
  qrPayload: string,
): Promise<PassCheck> {
  if (!PASS_PAYLOAD_PATTERN.test(qrPayload)) return { valid: false };
  const holder = await database.queryFirst<PassHolder & { isEntered: boolean }>(
    `SELECT ${HOLDER_COLUMNS},
            EXISTS (SELECT FROM entries
                    WHERE athlete_id = athletes.id AND competition_id = $2 AND NOT withdrawn) AS "isEntered"
     FROM ${VALID_PASSES}
     WHERE codes.pass_payload = $1 AND (athletes.competition_id = $2 OR athletes.event_id = $3)`,
    [qrPayload, competition.id, competition.eventId],
  );
  return holder ? { valid: true, ...holder } : { valid: false };
}
