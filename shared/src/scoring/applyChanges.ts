import type { Cell, CellChange, Entrant, ScoreSheet } from '../models/results';
import type { ScoresDelta } from '../protocol/resultsEvents';

type SheetDelta = Pick<ScoresDelta, 'disciplineId' | 'revision' | 'changes'>;

function replaceCell(cells: Cell[], { round, cell }: CellChange): Cell[] {
  const newCells = Array.from({ length: Math.max(cells.length, round) }, (_, index) => cells[index] ?? null);
  newCells[round - 1] = cell;
  while (newCells.at(-1) === null) newCells.pop();
  return newCells;
}

/** Returns new entrants. Those without a change keep their identity. */
export function applyCellChanges(entrants: Entrant[], changes: CellChange[]): Entrant[] {
  const entrantsById = new Map(entrants.map((entrant) => [entrant.id, entrant]));
  for (const change of changes) {
    const entrant = entrantsById.get(change.entrantId);
    const field = change.isJumpOff ? 'jumpOffCells' : 'cells';
    if (entrant) entrantsById.set(entrant.id, { ...entrant, [field]: replaceCell(entrant[field], change) });
  }
  return [...entrantsById.values()];
}

/**
 * Applies a delta to `sheet` or to its sources. Returns `sheet` itself when the delta does not concern it
 * or is already in it, and null when a revision is missing in between.
 */
export function applyDelta(sheet: ScoreSheet, delta: SheetDelta): ScoreSheet | null {
  if (sheet.discipline.id === delta.disciplineId) {
    if (delta.revision <= sheet.revision) return sheet;
    if (delta.revision > sheet.revision + 1) return null;
    return { ...sheet, revision: delta.revision, entrants: applyCellChanges(sheet.entrants, delta.changes) };
  }
  if (sheet.discipline.state === 'official') return sheet;

  const sources = sheet.sources.map((source) => applyDelta(source, delta));
  if (!sources.every((source) => source !== null)) return null;
  return sources.some((source, index) => source !== sheet.sources[index]) ? { ...sheet, sources } : sheet;
}
