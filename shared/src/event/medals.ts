import type { Medal, MedalCounts, MedalTableRow } from '../models/eventViews';
import type { DisciplineSummary } from '../models/results';
import { foldText } from '../text/normalize';

/** In order of rank. */
export const MEDAL_KINDS = ['gold', 'silver', 'bronze'] as const;
export type MedalKind = (typeof MEDAL_KINDS)[number];

/** Each sport types its own entry list, so "Türkiye" and "TURKIYE" must count as one delegation. */
export function isSameDelegation(first: string | null, second: string): boolean {
  return first !== null && foldText(first) === foldText(second);
}

/** Every medal of the summaries, gold first. Only an official discipline has podiums. */
export function listMedals(summaries: DisciplineSummary[]): Medal[] {
  const medals = summaries.flatMap(({ id, name, competitionId, podiums }) => {
    const discipline = { sportId: competitionId, disciplineId: id, disciplineName: name };
    return podiums.flatMap(({ className, medallists }) =>
      medallists.map((entrant) => ({ ...discipline, className, entrant })),
    );
  });
  return medals.sort((first, second) => first.entrant.rank - second.entrant.rank);
}

function compareMedalCounts(first: MedalCounts, second: MedalCounts): number {
  return second.gold - first.gold || second.silver - first.silver || second.bronze - first.bronze;
}

/**
 * Orders delegations by gold, then silver, then bronze. Equal counts share a rank and the next is skipped.
 * `delegations` are listed even without a medal. A medal without a delegation counts for none.
 */
export function buildMedalTable(medals: Medal[], delegations: string[]): MedalTableRow[] {
  const rowsByKey = new Map<string, MedalTableRow>();
  function getOrAddRow(delegation: string): MedalTableRow {
    const key = foldText(delegation);
    const row = rowsByKey.get(key) ?? { delegation, rank: null, gold: 0, silver: 0, bronze: 0, total: 0 };
    rowsByKey.set(key, row);
    return row;
  }

  delegations.forEach(getOrAddRow);
  for (const { entrant } of medals) {
    const kind = MEDAL_KINDS[entrant.rank - 1];
    if (!kind || !entrant.delegation) continue;
    const row = getOrAddRow(entrant.delegation);
    row[kind] += 1;
    row.total += 1;
  }

  const rows = [...rowsByKey.values()].sort(
    (first, second) =>
      compareMedalCounts(first, second) || first.delegation.localeCompare(second.delegation, 'en'),
  );
  return rows.map((row) => ({
    ...row,
    rank: row.total === 0 ? null : rows.findIndex((other) => compareMedalCounts(other, row) === 0) + 1,
  }));
}
