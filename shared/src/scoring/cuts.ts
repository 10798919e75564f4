import type { ScoringRules } from '../models/discipline';
import type { StandingsRow } from '../models/results';
import { toSortValue } from './cells';
import { groupBySortKey } from './sortKeys';
import { createTotalFunction, hasTotal } from './totals';

/** `DNS` does not count: sheets also write it for those who were cut. */
function hasJumpedAfter({ entrant }: StandingsRow, afterRound: number): boolean {
  return entrant.cells.slice(afterRound).some((cell) => cell !== null && cell !== 'CUT' && cell !== 'DNS');
}

function hasCutMark({ entrant }: StandingsRow, afterRound: number): boolean {
  return entrant.cells[afterRound] === 'CUT';
}

/** Someone disqualified after jumping a final keeps their place in it, or it would wait for the next in line. */
function countsForLine(row: StandingsRow, afterRound: number): boolean {
  return !row.entrant.disqualified || hasJumpedAfter(row, afterRound);
}

interface LinePosition {
  row: StandingsRow;
  /** Everyone tied at the line is above it. */
  isAboveLine: boolean;
  /** The number of ranks below the line, not counting those whom a `CUT` mark took out. */
  distance: number;
}

function listLinePositions(
  classRows: StandingsRow[],
  afterRound: number,
  rules: ScoringRules,
): LinePosition[] {
  const cut = rules.cuts.find((candidate) => candidate.afterRound === afterRound);
  if (!cut) return [];

  const rows = classRows.filter((row) => countsForLine(row, afterRound));
  const remainingRows = rows.filter((row) => row.cutAfterRound === null);
  const computeTotal = createTotalFunction(rows, afterRound, rules);
  const groups = groupBySortKey(remainingRows, (row) => [
    hasTotal(row, afterRound) ? toSortValue(computeTotal(row.scores), rules) : Number.MAX_VALUE,
  ]);
  const positions: LinePosition[] = [];
  let unmarkedCount = 0;
  for (const tiedRows of groups) {
    const isAboveLine = positions.length < cut.keep;
    const distance = Math.max(0, unmarkedCount + 1 - cut.keep);
    for (const row of tiedRows) positions.push({ row, isAboveLine, distance });
    unmarkedCount += tiedRows.filter((row) => !hasCutMark(row, afterRound)).length;
  }
  return positions;
}

/**
 * The rows that leave their class once round `afterRound` is complete. `CUT` takes someone out of every class.
 * A score puts someone through only where they are nearest to the line, so a junior's final is not a men's final.
 */
export function findCutRows(
  rowsByClass: StandingsRow[][],
  afterRound: number,
  rules: ScoringRules,
): StandingsRow[] {
  const positions = rowsByClass.flatMap((rows) => listLinePositions(rows, afterRound, rules));
  const minDistancesById = new Map<string, number>();
  for (const { row, distance } of positions) {
    const { id } = row.entrant;
    minDistancesById.set(id, Math.min(distance, minDistancesById.get(id) ?? distance));
  }
  const isThrough = ({ row, isAboveLine, distance }: LinePosition): boolean =>
    isAboveLine || (hasJumpedAfter(row, afterRound) && distance === minDistancesById.get(row.entrant.id));

  const markedRows = rowsByClass.flatMap((rows) =>
    rows.filter((row) => row.cutAfterRound === null && hasCutMark(row, afterRound)),
  );
  const rowsBelowLine = positions.filter((position) => !isThrough(position)).map(({ row }) => row);
  return [...markedRows, ...rowsBelowLine].filter(({ entrant }) => !entrant.disqualified);
}
