import { MEDAL_RANK_COUNT } from '../constants/scoring';
import type { Cell, Entrant, ScoreSheet } from '../models/results';
import { listClasses } from './classes';
import { listLevelTotals } from './sharedRanks';
import { computeStandings } from './standings';

export interface StartListEntry {
  entrant: Entrant;
  /** `CUT` only for someone who is cut in every class. A withdrawn entrant has `DNS`. */
  cell: Cell;
}

/** Every entrant in jump order, with the state of their cell in `round`. */
export function buildStartList(sheet: ScoreSheet, round: number): StartListEntry[] {
  const classNames = sheet.discipline.cuts.length > 0 ? listClasses(sheet.entrants) : [];
  const cellsById = new Map<string, Cell>();
  for (const className of [null, ...classNames]) {
    for (const { entrant, cells } of computeStandings(sheet, className).rows) {
      const cell = cells[round - 1] ?? null;
      if (cell !== 'CUT' || !cellsById.has(entrant.id)) cellsById.set(entrant.id, cell);
    }
  }
  return sheet.entrants.map((entrant) => ({ entrant, cell: cellsById.get(entrant.id) ?? null }));
}

/** Those whose tie a jump-off can break, in any class, and those who already have a jump-off score. */
export function listJumpOffEntrants(sheet: ScoreSheet): Entrant[] {
  const { tieBreaks, breaksAllTies } = sheet.discipline;
  if (!tieBreaks.includes('jump-off')) return [];
  const tiedRows = [null, ...listClasses(sheet.entrants)]
    .flatMap((className) => listLevelTotals(computeStandings(sheet, className)))
    .filter((rows) => breaksAllTies || rows.some(({ rank }) => rank !== null && rank <= MEDAL_RANK_COUNT))
    .flat();
  const tiedIds = new Set(tiedRows.map(({ entrant }) => entrant.id));
  return sheet.entrants.filter(({ id, jumpOffCells }) => tiedIds.has(id) || jumpOffCells.length > 0);
}
