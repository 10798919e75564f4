import { isDeepStrictEqual } from 'node:util';
import type { ScoreInput, ScoringRules } from '@loadcall/shared/models/discipline';
import type { Cell, CellChange, ScoreProblem, ScoreSheet } from '@loadcall/shared/models/results';
import type { ScoresDelta } from '@loadcall/shared/protocol/resultsEvents';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { applyDelta } from '@loadcall/shared/scoring/applyChanges';
import { getCell, isCellChange, requiresReason } from '@loadcall/shared/scoring/cells';
import { formatCell } from '@loadcall/shared/scoring/formatScore';
import { parseCell } from '@loadcall/shared/scoring/parseScore';
import { acceptsScores, getRoundKey } from '@loadcall/shared/scoring/rounds';
import { computeStandings } from '@loadcall/shared/scoring/standings';
import { collectRanks, summarizeDiscipline } from '@loadcall/shared/scoring/summary';
import { ApiError, requireFound } from '../../errors';
import { recordCorrections } from './corrections';
import {
  editDiscipline,
  incrementRevision,
  type DisciplineRequest,
  type DisciplineWrite,
} from './scoringTransaction';

export interface CellEdit extends CellChange {
  storedCell: Cell;
  reason?: string;
}

export function describeScoreProblem(problem: ScoreProblem, text: string, rules: ScoringRules): string {
  const descriptions: Record<ScoreProblem, string> = {
    not_a_score: 'is not a score, RJ, DNS, DNF or CUT',
    too_many_decimals: `has more than ${rules.decimals} decimals`,
    out_of_range:
      rules.maxScore === null ? 'is out of range' : `is out of range (maxScore is ${rules.maxScore})`,
  };
  return `"${text}" ${descriptions[problem]}`;
}

/** Stores the edits, and logs each one that replaces an earlier entry. */
export async function storeCellEdits(
  write: DisciplineWrite,
  edits: CellEdit[],
  kind: 'score' | 'import',
): Promise<void> {
  const rows = edits.map(({ entrantId, round, isJumpOff, cell }) => ({
    entrantId,
    round,
    isJumpOff,
    [typeof cell === 'number' ? 'score' : 'mark']: cell,
  }));
  await write.transaction.query(
    `WITH input AS (
       SELECT * FROM json_to_recordset($2)
         AS input ("entrantId" uuid, "isJumpOff" boolean, round integer, score integer, mark text)
     ), cleared AS (
       DELETE FROM scores s USING input i
       WHERE num_nonnulls(i.score, i.mark) = 0
         AND (s.discipline_id, s.entrant_id, s.is_jump_off, s.round) = ($1, i."entrantId", i."isJumpOff", i.round)
     )
     INSERT INTO scores (discipline_id, entrant_id, is_jump_off, round, score, mark)
     SELECT $1, * FROM input WHERE num_nonnulls(score, mark) = 1
     ON CONFLICT (discipline_id, entrant_id, is_jump_off, round)
       DO UPDATE SET score = excluded.score, mark = excluded.mark`,
    [write.disciplineId, JSON.stringify(rows)],
  );
  const { discipline } = write.sheet;
  const corrections = edits
    .filter(({ storedCell }) => storedCell !== null)
    .map(({ storedCell, cell, ...edit }) => ({
      ...edit,
      kind,
      oldValue: formatCell(storedCell, discipline),
      newValue: formatCell(cell, discipline),
    }));
  await recordCorrections(write, corrections);
}

function requireCell(text: string, rules: ScoringRules): Cell {
  const parsed = parseCell(text, rules);
  if (parsed.problem)
    throw new ApiError(parsed.problem, describeScoreProblem(parsed.problem, text, rules), { value: text });
  return parsed.cell;
}

/** A value that the cell already holds is dropped, so a resend after a lost answer is not a conflict. */
function planCellEdits({ discipline, entrants }: ScoreSheet, inputs: ScoreInput[]): CellEdit[] {
  if (new Set(inputs.map((input) => `${input.entrantId} ${getRoundKey(input)}`)).size < inputs.length) {
    throw new ApiError('invalid_input', 'scores: a cell is listed twice');
  }
  const entrantsById = new Map(entrants.map((entrant) => [entrant.id, entrant]));
  return inputs.flatMap(({ value, previousValue, ...edit }) => {
    const storedCell = getCell(requireFound(entrantsById.get(edit.entrantId), 'Entrant'), edit);
    if (!acceptsScores(discipline, edit)) {
      throw new ApiError('invalid_input', `The discipline takes no score in ${getRoundKey(edit)}`);
    }
    const cell = requireCell(value, discipline);
    if (!isCellChange(storedCell, cell)) return [];
    if (requireCell(previousValue, discipline) !== storedCell) {
      if (cell === storedCell) return [];
      const storedValue = formatCell(storedCell, discipline);
      throw new ApiError('score_conflict', `The cell holds "${storedValue}", not previousValue`, {
        storedValue,
      });
    }
    if (requiresReason(storedCell, cell) && !edit.reason) {
      throw new ApiError('reason_required', 'Correcting a result requires a reason');
    }
    return [{ ...edit, cell, storedCell }];
  });
}

/** Compares the standings of every discipline that a delta reaches, before and after it. */
function findDeltaEffects(
  sheets: ScoreSheet[],
  delta: ScoresDelta,
): { affectsSummary: boolean; affectsRanks: boolean } {
  let affectsSummary = false;
  let affectsRanks = false;
  for (const sheet of sheets) {
    const newSheet = applyDelta(sheet, delta) ?? sheet;
    if (newSheet === sheet) continue;
    const standings = computeStandings(sheet);
    const newStandings = computeStandings(newSheet);
    affectsSummary ||= !isDeepStrictEqual(
      summarizeDiscipline(sheet, standings),
      summarizeDiscipline(newSheet, newStandings),
    );
    affectsRanks ||=
      affectsSummary ||
      !isDeepStrictEqual(collectRanks(sheet, standings), collectRanks(newSheet, newStandings));
  }
  return { affectsSummary, affectsRanks };
}

/** Saves all of the scores or none, and sends them to the subscribers as one delta. */
export function saveScores(request: DisciplineRequest, inputs: ScoreInput[]): Promise<ScoresDelta> {
  return editDiscipline(request, async (write) => {
    const { context, competition, disciplineId, transaction, sheet } = write;
    const edits = planCellEdits(sheet, inputs);
    const changes = edits.map(({ entrantId, round, isJumpOff, cell }) => ({
      entrantId,
      round,
      isJumpOff,
      cell,
    }));
    const delta = {
      competitionId: competition.id,
      disciplineId,
      revision: sheet.revision,
      changes,
      affectsRanks: false,
    };
    if (edits.length === 0) return delta;

    await storeCellEdits(write, edits, 'score');
    delta.revision = await incrementRevision(write);
    const { affectsSummary, affectsRanks } = findDeltaEffects(write.sheets, delta);
    delta.affectsRanks = affectsRanks;

    const topic = buildTopic('results', competition.id);
    transaction.invalidateTag(topic);
    transaction.runAfterCommit(() => context.selectSubscribers(topic).emit('scores', delta));
    if (affectsSummary && competition.eventId)
      transaction.announceChange(buildTopic('event', competition.eventId));
    return delta;
  });
}
