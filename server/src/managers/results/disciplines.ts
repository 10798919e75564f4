import { MAX_DISCIPLINE_COUNT } from '@loadcall/shared/constants/scoring';
import {
  scoringSettingsSchema,
  type Discipline,
  type DisciplineChanges,
  type DisciplineInput,
  type ScoringRules,
} from '@loadcall/shared/models/discipline';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { getPresetRules } from '@loadcall/shared/scoring/presets';
import type { Queryable } from '../../database/database';
import { ApiError } from '../../errors';
import { runRosterTransaction } from '../roster/rosterChanges';
import { assertScoresFit, listDefaultSourceIds, resolveRules } from './disciplineRules';
import { upsertEntrants } from './entrants';
import { loadScoreSheets } from './scoreSheets';
import {
  announceResultsChange,
  editDiscipline,
  publishDisciplineChange,
  type DisciplineRequest,
  type DisciplineWrite,
  type ScoringRequest,
} from './scoringTransaction';

/** Parsing drops the fields that are not settings. */
function serializeSettings(rules: ScoringRules): string {
  return JSON.stringify(scoringSettingsSchema.parse(rules));
}

/** For team accuracy, the teams with a member in the source. Other disciplines start empty. */
async function listDefaultEntrantIds(
  database: Queryable,
  { preset, competitionId, sourceIds }: Discipline,
): Promise<string[]> {
  if (preset !== 'team-accuracy') return [];
  const teams = await database.query<{ id: string }>(
    `SELECT t.id FROM teams t
     JOIN team_members m ON m.team_id = t.id
     JOIN entrants e ON e.athlete_id = m.athlete_id AND e.discipline_id = ANY($2)
     WHERE t.competition_id = $1 GROUP BY t.id ORDER BY min(e.jump_order)`,
    [competitionId, sourceIds],
  );
  return teams.map(({ id }) => id);
}

export function createDiscipline(
  { context, competition }: ScoringRequest,
  input: DisciplineInput,
): Promise<Discipline> {
  return runRosterTransaction(context.database, competition, async (transaction) => {
    const sheets = await loadScoreSheets(transaction, [competition.id]);
    if (sheets.length >= MAX_DISCIPLINE_COUNT) {
      throw new ApiError('too_large', `A competition may have at most ${MAX_DISCIPLINE_COUNT} disciplines`);
    }
    const { name, entrantIds, sourceIds = listDefaultSourceIds(input.preset, sheets), ...settings } = input;
    const rules = resolveRules({ ...getPresetRules(input.preset), ...settings }, sourceIds, sheets);
    const { id } = await transaction.queryOne<{ id: string }>(
      `INSERT INTO disciplines (competition_id, name, preset, settings, source_ids)
       VALUES ($1, $2, $3, $4, $5) RETURNING id`,
      [competition.id, name, rules.preset, serializeSettings(rules), sourceIds],
    );
    const discipline: Discipline = {
      id,
      competitionId: competition.id,
      name,
      sourceIds,
      state: 'provisional',
      ...rules,
    };
    await upsertEntrants(
      transaction,
      discipline,
      entrantIds ?? (await listDefaultEntrantIds(transaction, discipline)),
    );
    announceResultsChange(transaction, competition);
    return discipline;
  });
}

function assertNotASource({ sheets, disciplineId }: DisciplineWrite): void {
  const dependent = sheets.find(({ discipline }) => discipline.sourceIds.includes(disciplineId))?.discipline;
  if (dependent) {
    throw new ApiError('discipline_in_use', `Discipline ${dependent.id} is derived from this one`, {
      name: dependent.name,
    });
  }
}

export function updateDiscipline(
  request: DisciplineRequest,
  changes: DisciplineChanges,
): Promise<Discipline> {
  return editDiscipline(request, async (write) => {
    const { transaction, sheet } = write;
    const changedDiscipline = { ...sheet.discipline, ...changes };
    const { id, name, sourceIds } = changedDiscipline;
    const rules = resolveRules(changedDiscipline, sourceIds, write.sheets);
    if (rules.entrantKind !== sheet.discipline.entrantKind) assertNotASource(write);
    if (rules.preset !== 'overall') assertScoresFit(sheet, rules);

    await transaction.query(
      'UPDATE disciplines SET name = $2, settings = $3, source_ids = $4 WHERE id = $1',
      [id, name, serializeSettings(rules), sourceIds],
    );
    if (rules.decimals !== sheet.discipline.decimals) {
      // Team accuracy stores its jump-offs in the unit of its source.
      if (rules.preset === 'accuracy') assertNotASource(write);
      await transaction.query(
        'UPDATE scores SET score = score * 10.0 ^ $2::numeric WHERE discipline_id = $1',
        [id, rules.decimals - sheet.discipline.decimals],
      );
    }
    await publishDisciplineChange(write);
    if (name !== sheet.discipline.name)
      transaction.announceChange(buildTopic('manifest', write.competition.id));
    return { ...changedDiscipline, ...rules };
  });
}

export function deleteDiscipline(request: DisciplineRequest): Promise<void> {
  return editDiscipline(request, async (write) => {
    assertNotASource(write);
    await write.transaction.query('DELETE FROM disciplines WHERE id = $1', [write.disciplineId]);
    announceResultsChange(write.transaction, write.competition);
    write.transaction.announceChange(buildTopic('manifest', write.competition.id));
  });
}
