import type { Substitution } from '@loadcall/shared/models/roster';
import type { Transaction } from '../../database/database';

/** The open individual disciplines from which team `$1` takes its scores. */
const SOURCE_DISCIPLINES_SQL = `
  SELECT id, (settings ->> 'rounds')::integer AS round_count FROM disciplines
  WHERE state <> 'official' AND id IN (
    SELECT unnest(source_ids) FROM disciplines JOIN entrants ON discipline_id = disciplines.id
    WHERE preset = 'team-accuracy' AND team_id = $1
  )`;

/**
 * Enters a reserve where the replaced member scores for the team; otherwise the team would be one member
 * short. The reserve's earlier rounds become DNS, because blank cells would reopen completed rounds.
 */
export async function addSubstituteEntrants(
  transaction: Transaction,
  teamId: string,
  { athleteId, substituteId, fromRound }: Substitution,
): Promise<void> {
  await transaction.query(
    `WITH sources AS (${SOURCE_DISCIPLINES_SQL}), added_entrants AS (
       INSERT INTO entrants (discipline_id, athlete_id, jump_order)
       SELECT discipline_id, $3, jump_order FROM entrants
       WHERE athlete_id = $2 AND discipline_id IN (SELECT id FROM sources)
       ON CONFLICT DO NOTHING RETURNING discipline_id
     )
     INSERT INTO scores (discipline_id, entrant_id, is_jump_off, round, mark)
     SELECT discipline_id, $3, false, generate_series(1, least($4, round_count)), 'DNS'
     FROM added_entrants JOIN sources ON sources.id = discipline_id`,
    [teamId, athleteId, substituteId, fromRound - 1],
  );
}

/** Reverses `addSubstituteEntrants` wherever the substitute's cells are still exactly those DNS marks. */
export async function removeSubstituteEntrants(
  transaction: Transaction,
  teamId: string,
  { substituteId, fromRound }: Omit<Substitution, 'athleteId'>,
): Promise<void> {
  await transaction.query(
    `DELETE FROM entrants USING (${SOURCE_DISCIPLINES_SQL}) sources
     WHERE discipline_id = sources.id AND athlete_id = $2 AND (
       SELECT count(*) = least($3, round_count) AND bool_and(mark IS NOT DISTINCT FROM 'DNS' AND round <= $3)
       FROM scores WHERE scores.discipline_id = sources.id AND entrant_id = $2
     )`,
    [teamId, substituteId, fromRound - 1],
  );
}
