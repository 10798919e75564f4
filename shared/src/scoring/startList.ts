import type { Cell, Entrant, ScoreSheet } from '../models/results';
import { listClasses } from './classes';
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
