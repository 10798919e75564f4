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
import { awardsMedals, listClasses } from './classes';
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
  const classNames = [null, ...listClasses(sheet.entrants)].filter((name) => awardsMedals(sheet, name));
  return classNames.map((className) => ({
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

export function collectRanks(sheet: ScoreSheet, { rows } = computeStandings(sheet)): DisciplineRanks {
  return {
    disciplineId: sheet.discipline.id,
    disciplineName: sheet.discipline.name,
    ranksByEntrantId: Object.fromEntries(rows.map(({ entrant, rank }) => [entrant.id, rank])),
  };
}
