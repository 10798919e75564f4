import type { Standings, StandingsRow } from '../models/results';
import { groupBySortKey, groupBySortValue } from './sortKeys';
import { getStage } from './totals';

/** The groups of rows that still share a rank, best first. */
export function listSharedRanks({ rows }: Standings): StandingsRow[][] {
  const rankedRows = rows.filter(({ rank }) => rank !== null);
  return groupBySortValue(rankedRows, ({ rank }) => rank ?? 0).filter((group) => group.length > 1);
}

/** The groups of rows that are level on stage and total, whether or not a tie-break has parted them. */
export function listLevelTotals({ rows, countedRounds }: Standings): StandingsRow[][] {
  const tiedRows = rows.filter(({ tieOutcome }) => tieOutcome !== null);
  return groupBySortKey(tiedRows, (row) => [getStage(row, countedRounds), row.total]);
}
