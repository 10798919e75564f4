import { MEDAL_RANK_COUNT } from '../constants/scoring';
import type { ScoringRules } from '../models/discipline';
import type {
  DisciplineRanks,
  DisciplineSummary,
  Podium,
  RankedEntrant,
  ScoreSheet,
  Standings,
} from '../models/results';
import { listMedalClasses } from './classes';
import { formatTotal } from './formatScore';
import { getRoundCount } from './rounds';
import { computeStandings } from './standings';

function listTopEntrants({ rows }: Standings, maxRank: number, rules: ScoringRules): RankedEntrant[] {
  return rows.flatMap(({ entrant: { id, name, bib, delegation }, rank, total }) =>
    rank === null || rank > maxRank
      ? []
      : [{ id, name, bib, delegation, rank, totalText: formatTotal(total, rules) }],
  );
}

function listPodiums(sheet: ScoreSheet): Podium[] {
  return listMedalClasses(sheet).map((className) => ({
    className,
    medallists: listTopEntrants(computeStandings(sheet, className), MEDAL_RANK_COUNT, sheet.discipline),
  }));
}

export function summarizeDiscipline(
  sheet: ScoreSheet,
  standings = computeStandings(sheet),
): DisciplineSummary {
  const { id, competitionId, name, preset, entrantKind, state } = sheet.discipline;
  return {
    id,
    competitionId,
    name,
    preset,
    entrantKind,
    state,
    countedRounds: standings.countedRounds,
    roundCount: getRoundCount(sheet.discipline),
    leaders: listTopEntrants(standings, 1, sheet.discipline),
    podiums: state === 'official' ? listPodiums(sheet) : [],
  };
}

export function collectRanks(
  sheet: ScoreSheet,
  combinedStandings = computeStandings(sheet),
): DisciplineRanks {
  const rankings = listMedalClasses(sheet).map((className) => ({
    className,
    rows: (className === null ? combinedStandings : computeStandings(sheet, className)).rows,
  }));
  // Reversed, so that the rank in an entrant's first class overwrites the others.
  const medalRows = rankings.flatMap(({ rows }) => rows).reverse();
  return {
    disciplineId: sheet.discipline.id,
    disciplineName: sheet.discipline.name,
    medalClasses: rankings.map(({ className, rows }) => ({
      className,
      rankedCount: rows.filter(({ rank }) => rank !== null).length,
    })),
    ranksByEntrantId: Object.fromEntries(
      [...combinedStandings.rows, ...medalRows].map(({ entrant, rank }) => [entrant.id, rank]),
    ),
  };
}
