import type { DisciplineSummary, Entrant, ResultList, ScoreSheet } from '@loadcall/shared/models/results';
import { buildTopic } from '@loadcall/shared/protocol/topics';
import { isOpenCell, toShownUnit } from '@loadcall/shared/scoring/cells';
import { getTotalDecimals } from '@loadcall/shared/scoring/formatScore';
import { computeStandings } from '@loadcall/shared/scoring/standings';
import { buildStartList } from '@loadcall/shared/scoring/startList';
import { summarizeDiscipline } from '@loadcall/shared/scoring/summary';
import type { ServerContext } from '../../context';
import { maskSheet } from './identities';
import { loadScoreSheets } from './scoreSheets';

/** The cache tags of anything that is computed from a competition's score sheets. */
export function listResultTags(competitionId: string): string[] {
  return [buildTopic('results', competitionId), buildTopic('teams', competitionId)];
}

/** The cached score sheets of a competition. */
export function getScoreSheets(
  context: ServerContext,
  competitionId: string,
  isMasked = false,
): Promise<ScoreSheet[]> {
  return context.cache.getOrLoad(
    `score-sheets:${competitionId}:${isMasked}`,
    listResultTags(competitionId),
    async () =>
      isMasked
        ? (await getScoreSheets(context, competitionId)).map(maskSheet)
        : context.database.readSnapshot((snapshot) => loadScoreSheets(snapshot, [competitionId])),
  );
}

/** Leaders and official medals of every discipline of the competitions, in a fixed number of queries. */
export async function loadDisciplineSummaries(
  context: ServerContext,
  competitionIds: string[],
  maskedCompetitionIds: string[],
): Promise<DisciplineSummary[]> {
  const sheets = await context.database.readSnapshot((snapshot) => loadScoreSheets(snapshot, competitionIds));
  return sheets.map((sheet) =>
    summarizeDiscipline(
      maskedCompetitionIds.includes(sheet.discipline.competitionId) ? maskSheet(sheet) : sheet,
    ),
  );
}

/** Those who still have to jump `round`, in jump order. */
export function listUnscoredEntrants(sheet: ScoreSheet, round: number): Entrant[] {
  if (sheet.discipline.state === 'official' || sheet.discipline.preset === 'overall') return [];
  return buildStartList(sheet, round)
    .filter(({ entrant, cell }) => isOpenCell(cell) && !entrant.disqualified)
    .map(({ entrant }) => entrant);
}

export function buildResultList(sheet: ScoreSheet, className: string | null): ResultList {
  const { discipline } = sheet;
  const { countedRounds, rows } = computeStandings(sheet, className);
  const results = rows.map(({ entrant, scores, total, rank }) => ({
    competitionId: discipline.competitionId,
    entrantId: entrant.id,
    entrantName: entrant.name,
    category: entrant.classes.join(', '),
    roundScores: scores.map((score) => (score === null ? null : toShownUnit(score, discipline.decimals))),
    total: toShownUnit(total, getTotalDecimals(discipline)),
    rank,
  }));
  return { countedRounds, results };
}
