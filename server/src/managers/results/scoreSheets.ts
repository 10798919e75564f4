import type { Discipline, JuryDecision, ScoringSettings } from '@loadcall/shared/models/discipline';
import type { Cell, Entrant, Identity, ScoreSheet } from '@loadcall/shared/models/results';
import { listCommonEntrants } from '@loadcall/shared/scoring/overall';
import { inheritTeamSettings } from '@loadcall/shared/scoring/teamAccuracy';
import type { Queryable } from '../../database/database';
import { requireFound } from '../../errors';
import { listIdentityIds, updateIdentities } from './identities';

interface DisciplineRow extends Omit<Discipline, keyof ScoringSettings> {
  settings: ScoringSettings;
  revision: number;
  juryDecisions: JuryDecision[];
  officialSnapshot: ScoreSheet | null;
}

type CellsByRound = Record<number, Cell> | null;

interface EntrantRow extends Omit<Entrant, 'cells' | 'jumpOffCells'> {
  disciplineId: string;
  cellsByRound: CellsByRound;
  cellsByJumpOff: CellsByRound;
}

function toCellList(cellsByRound: CellsByRound): Cell[] {
  if (!cellsByRound) return [];
  const lastRound = Math.max(...Object.keys(cellsByRound).map(Number));
  return Array.from({ length: lastRound }, (_, index) => cellsByRound[index + 1] ?? null);
}

/** In order of creation, except that a team accuracy discipline comes just before its source. */
function queryDisciplineRows(database: Queryable, competitionIds: string[]): Promise<DisciplineRow[]> {
  return database.query(
    `SELECT d.id, d.competition_id AS "competitionId", d.name, d.preset, d.settings, d.state, d.revision,
            d.source_ids AS "sourceIds", d.jury_decisions AS "juryDecisions",
            d.official_snapshot AS "officialSnapshot"
     FROM disciplines d
     LEFT JOIN disciplines source ON d.preset = 'team-accuracy' AND source.id = d.source_ids[1]
     WHERE d.competition_id = ANY($1)
     ORDER BY coalesce(source.position, d.position), source.id NULLS LAST, d.position`,
    [competitionIds],
  );
}

async function queryEntrants(database: Queryable, disciplineIds: string[]): Promise<Map<string, Entrant[]>> {
  // Every lookup is a subquery on a primary key, so the plan stays linear with stale statistics after an import.
  const rows = await database.query<EntrantRow>(
    `SELECT e.discipline_id AS "disciplineId", e.id, e.disqualified, subject.*, cells.*
     FROM entrants e
     JOIN disciplines d ON d.id = e.discipline_id
     CROSS JOIN LATERAL (
       SELECT name, bib, delegation, to_json(classes) AS classes, '[]'::json AS members,
              coalesce((SELECT withdrawn FROM entries
                        WHERE athlete_id = e.athlete_id AND competition_id = d.competition_id), true) AS withdrawn
       FROM athletes WHERE id = e.athlete_id
       UNION ALL
       SELECT name, NULL, delegation, to_json(array_remove(ARRAY[category], '')),
              (SELECT coalesce(json_agg(json_build_object(
                        'id', a.id, 'name', a.name, 'bib', a.bib, 'delegation', a.delegation,
                        'firstRound', m.first_round, 'lastRound', m.last_round
                      ) ORDER BY m.position, m.first_round), '[]')
               FROM team_members m JOIN athletes a ON a.id = m.athlete_id WHERE m.team_id = e.team_id),
              withdrawn
       FROM teams WHERE id = e.team_id
       LIMIT 1
     ) subject
     CROSS JOIN LATERAL (
       SELECT json_object_agg(round, cell) FILTER (WHERE NOT is_jump_off) AS "cellsByRound",
              json_object_agg(round, cell) FILTER (WHERE is_jump_off) AS "cellsByJumpOff"
       FROM (SELECT round, is_jump_off, coalesce(to_json(score), to_json(mark)) AS cell
             FROM scores WHERE discipline_id = e.discipline_id AND entrant_id = e.id) entered
     ) cells
     WHERE e.discipline_id = ANY($1)
     ORDER BY e.jump_order`,
    [disciplineIds],
  );
  const entrantsByDisciplineId = new Map(disciplineIds.map((id): [string, Entrant[]] => [id, []]));
  for (const { disciplineId, cellsByRound, cellsByJumpOff, ...entrant } of rows) {
    entrantsByDisciplineId
      .get(disciplineId)
      ?.push({ ...entrant, cells: toCellList(cellsByRound), jumpOffCells: toCellList(cellsByJumpOff) });
  }
  return entrantsByDisciplineId;
}

async function queryIdentities(database: Queryable, ids: string[]): Promise<Map<string, Identity>> {
  const rows = await database.query<Identity>(
    `SELECT id, name, bib, delegation FROM athletes WHERE id = ANY($1)
     UNION ALL SELECT id, name, NULL, delegation FROM teams WHERE id = ANY($1)`,
    [[...new Set(ids)]],
  );
  return new Map(rows.map((identity) => [identity.id, identity]));
}

/** Fills in the settings that a derived discipline takes from its sources. */
export function inheritSettings<Rules extends Pick<Discipline, 'preset'> & ScoringSettings>(
  rules: Rules,
  sources: ScoreSheet[],
): Rules {
  const [firstSource] = sources;
  if (!firstSource) return rules;
  if (rules.preset === 'team-accuracy') {
    return { ...rules, ...inheritTeamSettings(rules, firstSource.discipline), entrantKind: 'team' };
  }
  return { ...rules, rounds: sources.length, decimals: 0, entrantKind: firstSource.discipline.entrantKind };
}

/**
 * Loads every discipline of the competitions in three queries. `database` must be a snapshot or hold the
 * scoring lock, so that each revision matches its scores.
 */
export async function loadScoreSheets(database: Queryable, competitionIds: string[]): Promise<ScoreSheet[]> {
  const rows = await queryDisciplineRows(database, competitionIds);
  const liveIds = rows.filter((row) => !row.officialSnapshot).map(({ id }) => id);
  const entrantsByDisciplineId = await queryEntrants(database, liveIds);
  const snapshots = rows.flatMap((row) => row.officialSnapshot ?? []);
  const identitiesById = await queryIdentities(database, snapshots.flatMap(listIdentityIds));

  function buildSheet({
    settings,
    revision,
    juryDecisions,
    officialSnapshot,
    ...fields
  }: DisciplineRow): ScoreSheet {
    if (officialSnapshot) {
      const sheet = updateIdentities(officialSnapshot, ({ id }) => identitiesById.get(id) ?? {});
      return { ...sheet, revision, discipline: { ...sheet.discipline, ...fields } };
    }
    const sources = fields.sourceIds.flatMap((id) => rows.filter((row) => row.id === id)).map(buildSheet);
    const entrants =
      fields.preset === 'overall'
        ? listCommonEntrants(sources)
        : (entrantsByDisciplineId.get(fields.id) ?? []);
    const discipline = inheritSettings({ ...settings, ...fields }, sources);
    return { discipline, revision, entrants, juryDecisions, sources };
  }
  return rows.map(buildSheet);
}

export function findSheet(sheets: ScoreSheet[], disciplineId: string): ScoreSheet {
  return requireFound(
    sheets.find(({ discipline }) => discipline.id === disciplineId),
    'Discipline',
  );
}
