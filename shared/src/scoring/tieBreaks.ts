import { MEDAL_RANK_COUNT, type TieBreak } from '../constants/scoring';
import type { JuryDecision, ScoringRules } from '../models/discipline';
import type { Cell, StandingsRow, TieOutcome } from '../models/results';
import { applyWithdrawal, getCellScore, isOpenCell, toSortValue } from './cells';
import { groupBySortKey, groupBySortValue, type SortKey } from './sortKeys';
import { getStage } from './totals';

export interface Placement {
  row: StandingsRow;
  rank: number;
  tieOutcome: TieOutcome | null;
}

/** One comparison of tied rows. Each jump-off is a step of its own. */
interface TieBreakStep {
  tieBreak: TieBreak;
  getSortKey: (row: StandingsRow) => SortKey;
  getProgress?: (rows: StandingsRow[]) => 'not-held' | 'open' | 'complete';
}

export interface TieRules {
  steps: TieBreakStep[];
  breaksAllTies: boolean;
  juryDecisions: JuryDecision[];
}

function createJumpOffStep(jumpOffIndex: number, rules: ScoringRules): TieBreakStep {
  const getEnteredCell = ({ entrant }: StandingsRow): Cell => entrant.jumpOffCells[jumpOffIndex] ?? null;
  const getResult = (row: StandingsRow): Cell => applyWithdrawal(row.entrant, getEnteredCell(row));
  return {
    tieBreak: 'jump-off',
    getProgress(rows) {
      if (rows.every((row) => getEnteredCell(row) === null)) return 'not-held';
      return rows.some((row) => isOpenCell(getResult(row))) ? 'open' : 'complete';
    },
    getSortKey(row) {
      const score = getCellScore(getResult(row), rules);
      return [score === null ? Number.MAX_VALUE : toSortValue(score, rules)];
    },
  };
}

export function listTieBreakSteps(
  rules: ScoringRules,
  roundCount: number,
  jumpOffCount: number,
): TieBreakStep[] {
  const listRounds = (row: StandingsRow): number[] =>
    row.scores.slice(0, getStage(row, roundCount)).map((score) => toSortValue(score ?? 0, rules));
  const sortKeyFunctions: Record<Exclude<TieBreak, 'jump-off'>, TieBreakStep['getSortKey']> = {
    'best-round': (row) => [Math.min(...listRounds(row))],
    'best-rounds': (row) => listRounds(row).sort((first, second) => first - second),
    'last-rounds': (row) => listRounds(row).reverse(),
  };
  return rules.tieBreaks.flatMap((tieBreak) =>
    tieBreak === 'jump-off'
      ? Array.from({ length: jumpOffCount }, (_, index) => createJumpOffStep(index, rules))
      : [{ tieBreak, getSortKey: sortKeyFunctions[tieBreak] }],
  );
}

/** The rank stays shared unless a jury decision covers all of `rows`. */
function applyJuryDecision(
  rows: StandingsRow[],
  rank: number,
  juryDecisions: JuryDecision[],
  tieOutcome: TieOutcome,
): Placement[] {
  const decision = juryDecisions.find(({ entrantIds }) =>
    rows.every((row) => entrantIds.includes(row.entrant.id)),
  );
  if (!decision) return rows.map((row) => ({ row, rank, tieOutcome }));
  return groupBySortValue(rows, (row) => decision.entrantIds.indexOf(row.entrant.id))
    .flat()
    .map((row, index) => ({ row, rank: rank + index, tieOutcome: 'jury' }));
}

function breakTie(rows: StandingsRow[], rank: number, tieRules: TieRules): Placement[] {
  const [step, ...laterSteps] = tieRules.steps;
  if (!step || (rank > MEDAL_RANK_COUNT && !tieRules.breaksAllTies)) {
    return applyJuryDecision(rows, rank, tieRules.juryDecisions, 'shared');
  }
  const progress = step.getProgress?.(rows) ?? 'complete';
  if (progress === 'open') return applyJuryDecision(rows, rank, tieRules.juryDecisions, 'open-jump-off');
  const groups = progress === 'not-held' ? [rows] : groupBySortKey(rows, step.getSortKey);
  return rankGroups(groups, { ...tieRules, steps: laterSteps }, rank, step.tieBreak);
}

/** Ranks ordered groups of equal rows, starting at `firstRank`. A shared rank skips the following ones. */
export function rankGroups(
  groups: StandingsRow[][],
  tieRules: TieRules,
  firstRank = 1,
  tieOutcome: TieOutcome | null = null,
): Placement[] {
  const placements: Placement[] = [];
  for (const rows of groups) {
    const rank = firstRank + placements.length;
    const groupPlacements =
      rows.length > 1 ? breakTie(rows, rank, tieRules) : rows.map((row) => ({ row, rank, tieOutcome }));
    for (const placement of groupPlacements) placements.push(placement);
  }
  return placements;
}
