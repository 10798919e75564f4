import type { ScoringRules } from '../models/discipline';
import type { StandingsRow } from '../models/results';
import { toSortValue } from './cells';
import { createTotalFunction, hasTotal } from './totals';

/** `DNS` does not count: sheets also write it for those who were cut. */
function hasJumpedAfter({ entrant }: StandingsRow, afterRound: number): boolean {
  return entrant.cells.slice(afterRound).some((cell) => cell !== null && cell !== 'CUT' && cell !== 'DNS');
}

/** Everyone tied at the line stays above it. */
function findRowsBelowLine(rows: StandingsRow[], afterRound: number, rules: ScoringRules): Set<StandingsRow> {
  const cut = rules.cuts.find((candidate) => candidate.afterRound === afterRound);
  if (!cut) return new Set();
  const computeTotal = createTotalFunction(rows, afterRound, rules);
  const getSortValue = (row: StandingsRow): number =>
    hasTotal(row, afterRound) ? toSortValue(computeTotal(row.scores), rules) : Number.MAX_VALUE;

  const remainingRows = rows.filter((row) => row.cutAfterRound === null);
  const line = remainingRows.map(getSortValue).sort((first, second) => first - second)[cut.keep - 1];
  return new Set(remainingRows.filter((row) => line !== undefined && getSortValue(row) > line));
}

/** Those who leave once round `afterRound` is complete. What is entered overrides the line. */
export function findCutRows(rows: StandingsRow[], afterRound: number, rules: ScoringRules): StandingsRow[] {
  const rowsBelowLine = findRowsBelowLine(rows, afterRound, rules);
  return rows.filter((row) => {
    if (row.cutAfterRound !== null) return false;
    if (row.entrant.cells[afterRound] === 'CUT') return true;
    return rowsBelowLine.has(row) && !hasJumpedAfter(row, afterRound);
  });
}
