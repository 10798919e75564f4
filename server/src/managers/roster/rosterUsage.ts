import type { Transaction } from '../../database/database';
import { ApiError } from '../../errors';

/** Throws if deleting the athlete or team would alter a score, an official result or a load. */
export async function assertUnused(
  transaction: Transaction,
  competitionId: string,
  athleteOrTeamId: string,
): Promise<void> {
  const usage = await transaction.queryFirst(
    `SELECT 1 FROM disciplines
     WHERE competition_id = $1
       AND (strpos(official_snapshot::text, $2::uuid::text) > 0
            OR EXISTS (SELECT FROM scores WHERE discipline_id = disciplines.id AND entrant_id = $2))
     UNION ALL
     SELECT 1 FROM slots JOIN loads ON loads.id = load_id
     WHERE loads.competition_id = $1 AND $2 IN (athlete_id, team_id)
     LIMIT 1`,
    [competitionId, athleteOrTeamId],
  );
  if (usage) {
    throw new ApiError(
      'roster_in_use',
      'An athlete or team with scores or slots cannot be deleted; set withdrawn instead',
    );
  }
}

/** Removing one side of a substitution would leave the position empty in some rounds. */
export async function assertNotInSubstitution(
  transaction: Transaction,
  competitionId: string,
  athleteId: string,
): Promise<void> {
  const membership = await transaction.queryFirst(
    `SELECT 1 FROM team_members JOIN teams ON teams.id = team_id
     WHERE competition_id = $1 AND athlete_id = $2 AND (first_round > 1 OR last_round IS NOT NULL)`,
    [competitionId, athleteId],
  );
  if (membership)
    throw new ApiError('team_has_substitutions', `Athlete ${athleteId} is part of a substitution`);
}
