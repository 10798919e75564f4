import type { Entrant, ScoreSheet, Standings } from '../models/results';

/** An overall discipline has no entry list: its entrants are those entered in all of its sources. */
export function listCommonEntrants([firstSource, ...otherSources]: ScoreSheet[]): Entrant[] {
  const idSets = otherSources.map(({ entrants }) => new Set(entrants.map(({ id }) => id)));
  return (firstSource?.entrants ?? [])
    .filter(({ id }) => idSets.every((ids) => ids.has(id)))
    .map((entrant) => ({ ...entrant, withdrawn: false, disqualified: false, cells: [], jumpOffCells: [] }));
}

/** Gives each entrant who is ranked in every source one cell per source, holding that rank. */
export function deriveOverallEntrants(entrants: Entrant[], sourceStandings: Standings[]): Entrant[] {
  if (sourceStandings.some(({ countedRounds }) => countedRounds === 0)) return entrants;
  const rankMaps = sourceStandings.map(({ rows }) => new Map(rows.map((row) => [row.entrant.id, row.rank])));
  return entrants
    .map((entrant) => ({ ...entrant, cells: rankMaps.map((ranksById) => ranksById.get(entrant.id) ?? null) }))
    .filter(({ cells }) => !cells.includes(null));
}
