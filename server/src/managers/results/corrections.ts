import type { Correction, RoundAddress } from '@loadcall/shared/models/results';
import type { Queryable } from '../../database/database';
import type { DisciplineWrite } from './scoringTransaction';

const MAX_LISTED_CORRECTION_COUNT = 200;

type NewCorrection = Pick<Correction, 'kind' | 'oldValue' | 'newValue'> &
  Partial<Pick<Correction, 'entrantId' | 'round' | 'isJumpOff' | 'reason'>>;

export async function recordCorrections(write: DisciplineWrite, corrections: NewCorrection[]): Promise<void> {
  if (corrections.length === 0) return;
  await write.transaction.query(
    `INSERT INTO corrections
       (discipline_id, account_id, created_at, kind, entrant_id, round, is_jump_off, old_value, new_value, reason)
     SELECT $1, $2, $3, kind, "entrantId", round, coalesce("isJumpOff", false), "oldValue", "newValue", reason
     FROM json_to_recordset($4) AS input (kind text, "entrantId" uuid, round integer, "isJumpOff" boolean,
                                          "oldValue" text, "newValue" text, reason text)`,
    [write.disciplineId, write.account.id, write.context.clock.now(), JSON.stringify(corrections)],
  );
}

interface CorrectionFilter {
  disciplineId: string;
  entrantId: string | null;
  includesReasons: boolean;
  includesAuthors: boolean;
}

/** Newest first. */
export function listCorrections(database: Queryable, filter: CorrectionFilter): Promise<Correction[]> {
  return database.query(
    `SELECT id, kind, entrant_id AS "entrantId", round, is_jump_off AS "isJumpOff", old_value AS "oldValue",
            new_value AS "newValue", created_at AS "createdAt", CASE WHEN $3 THEN reason END AS reason,
            (SELECT email FROM accounts WHERE $4 AND accounts.id = account_id) AS "authorEmail"
     FROM corrections WHERE discipline_id = $1 AND ($2::uuid IS NULL OR entrant_id = $2)
     ORDER BY id DESC LIMIT $5`,
    [
      filter.disciplineId,
      filter.entrantId,
      filter.includesReasons,
      filter.includesAuthors,
      MAX_LISTED_CORRECTION_COUNT,
    ],
  );
}

export interface JudgedRejump extends RoundAddress {
  disciplineId: string;
  entrantId: string;
}

/** One row for each `RJ` that a result or a further `RJ` has replaced. */
export function listJudgedRejumps(database: Queryable, competitionId: string): Promise<JudgedRejump[]> {
  return database.query(
    `SELECT discipline_id AS "disciplineId", entrant_id AS "entrantId", round, is_jump_off AS "isJumpOff"
     FROM corrections JOIN disciplines ON disciplines.id = discipline_id
     WHERE competition_id = $1 AND old_value = 'RJ' AND new_value <> ''`,
    [competitionId],
  );
}
