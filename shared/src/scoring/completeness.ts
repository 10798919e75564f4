import type { ScoringRules } from '../models/discipline';
import type { Entrant, Standings, StandingsRow } from '../models/results';
import { applyWithdrawal, getCellScore, isOpenCell } from './cells';
import { findCutRows } from './cuts';
import { getRoundCount } from './rounds';

function createRow(entrant: Entrant, rules: ScoringRules): StandingsRow {
  const cells = Array.from({ length: getRoundCount(rules) }, (_, index) =>
    applyWithdrawal(entrant, entrant.cells[index] ?? null),
  );
  const scores = cells.map((cell) => getCellScore(cell, rules));
  return {
    entrant,
    cells,
    scores,
    rank: null,
    total: 0,
    rankHistory: [],
    cutAfterRound: null,
    tieOutcome: null,
  };
}

function markAsCut(row: StandingsRow, afterRound: number): void {
  row.cutAfterRound = afterRound;
  row.cells.fill('CUT', afterRound);
  row.scores.fill(null, afterRound);
}

/**
 * Walks the rounds of `groups` up to the first incomplete one, with a cut line for each group. Rows are unranked.
 * `overlappingClasses` are cut alongside, which tells for which class a score after a cut was jumped.
 */
export function resolveRounds(
  groups: Entrant[][],
  overlappingClasses: Entrant[][],
  rules: ScoringRules,
): Standings {
  const createRows = (entrants: Entrant[]): StandingsRow[] =>
    entrants.map((entrant) => createRow(entrant, rules));
  const rowsByGroup = groups.map(createRows);
  const rowsByClass = [...rowsByGroup, ...overlappingClasses.map(createRows)];
  const rows = rowsByGroup.flat();
  const eligibleRows = rows.filter(({ entrant }) => !entrant.disqualified);
  const roundCount = getRoundCount(rules);

  for (let index = 0; index < roundCount; index += 1) {
    for (const row of findCutRows(rowsByClass, index, rules)) markAsCut(row, index);
    const remainingRows = eligibleRows.filter((row) => row.cutAfterRound === null);
    const openRows = remainingRows.filter(({ entrant }) => isOpenCell(entrant.cells[index] ?? null));
    const scoredCount = remainingRows.length - openRows.length;
    // A withdrawn entrant's implied DNS neither starts a round nor keeps it open.
    const pendingCount = openRows.filter(({ entrant }) => !entrant.withdrawn).length;
    if (scoredCount === 0 || pendingCount > 0) {
      const openRound = { round: index + 1, scoredCount, entrantCount: scoredCount + pendingCount };
      return { countedRounds: index, openRound, rows };
    }
  }
  return { countedRounds: roundCount, openRound: null, rows };
}
