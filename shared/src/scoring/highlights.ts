import type { ScoringRules } from '../models/discipline';
import type { Standings, StandingsRow } from '../models/results';
import { toSortValue } from './cells';
import { getRoundCount } from './rounds';
import { groupBySortKey } from './sortKeys';
import { rankGroups } from './tieBreaks';
import { getStage } from './totals';

/** The best score of each counted round, and null for the others. */
export function listBestScores({ rows, countedRounds }: Standings, rules: ScoringRules): (number | null)[] {
  return Array.from({ length: getRoundCount(rules) }, (_, index) => {
    if (index >= countedRounds) return null;
    return rows.reduce<number | null>((best, { entrant, cells }) => {
      const cell = cells[index];
      if (entrant.disqualified || typeof cell !== 'number') return best;
      return best === null || toSortValue(cell, rules) < toSortValue(best, rules) ? cell : best;
    }, null);
  });
}

/** The row's total minus the leader's. Null where the two totals cover different rounds. */
export function getGapToLeader(
  row: StandingsRow,
  { rows: [leader], countedRounds }: Standings,
): number | null {
  if (!leader || row.rank === null) return null;
  return getStage(row, countedRounds) === getStage(leader, countedRounds) ? row.total - leader.total : null;
}

/** Ranks gained since the previous round. A loss is negative. */
export function getRankMove({ rankHistory }: StandingsRow): number {
  const previousRank = rankHistory.at(-2);
  const rank = rankHistory.at(-1);
  return previousRank && rank ? previousRank - rank : 0;
}

/** The rows ordered and ranked by one round's score alone. Those without a score follow, unranked. */
export function rankSingleRound(
  rows: StandingsRow[],
  round: number,
  rules: ScoringRules,
): { row: StandingsRow; rank: number | null }[] {
  const getScore = (row: StandingsRow): number | null =>
    row.entrant.disqualified ? null : (row.scores[round - 1] ?? null);
  const groups = groupBySortKey(
    rows.filter((row) => getScore(row) !== null),
    (row) => [toSortValue(getScore(row) ?? 0, rules)],
  );
  return [
    ...rankGroups(groups, { steps: [], breaksAllTies: false, juryDecisions: [] }),
    ...rows.filter((row) => getScore(row) === null).map((row) => ({ row, rank: null })),
  ];
}
