import type { Competition } from '@loadcall/shared/models/competition';
import type { Transaction } from '../../database/database';

/** Serializes the reading and changing of codes within an event, whose sports share personal codes. */
export function lockCodes(
  transaction: Transaction,
  { id, eventId }: Pick<Competition, 'id' | 'eventId'>,
): Promise<void> {
  return transaction.acquireLock(`codes:${eventId ?? id}`);
}

export async function recordCodeReader(
  transaction: Transaction,
  codeIds: string[],
  accountId: string,
): Promise<void> {
  await transaction.query(
    `UPDATE invitation_codes SET reader_ids = reader_ids || $2::uuid
     WHERE id = ANY($1) AND $2::uuid <> ALL(reader_ids)`,
    [codeIds, accountId],
  );
}

/**
 * Whoever has read a personal code can redeem it. So it opens the sport of a new entry only if all of its
 * readers organise that sport. It keeps its other sports and its pass either way.
 */
export async function restrictDisclosedCodes(
  transaction: Transaction,
  competition: Pick<Competition, 'id' | 'eventId'>,
  newEntries: { competitionId: string; athleteId: string }[],
): Promise<void> {
  await lockCodes(transaction, competition);
  await transaction.query(
    `UPDATE invitation_codes SET excluded_sport_ids = excluded_sport_ids || exclusions.sport_ids
     FROM (SELECT codes.id, array_agg("competitionId") AS sport_ids
           FROM json_to_recordset($1) AS entry ("competitionId" uuid, "athleteId" uuid)
           JOIN invitation_codes codes ON codes.athlete_id = "athleteId" AND revoked_at IS NULL
           WHERE NOT reader_ids <@ ARRAY(SELECT account_id FROM roles
                                         WHERE competition_id = "competitionId" AND role = 'organiser')
           GROUP BY codes.id) exclusions
     WHERE invitation_codes.id = exclusions.id`,
    [JSON.stringify(newEntries)],
  );
}
