import { MAX_JUMP_OFF_COUNT, type WingsuitTask } from '../constants/scoring';
import type { ScoringRules } from '../models/discipline';
import type { Entrant, RoundAddress } from '../models/results';
import { isDerived } from './presets';

/** In wingsuit, each flight of a task is a round of its own. */
export function getRoundCount(rules: ScoringRules): number {
  return rules.preset === 'wingsuit' ? rules.rounds * rules.taskOrder.length : rules.rounds;
}

/** The task that is flown in `round`, and its number within that task. Null outside wingsuit. */
export function getRoundTask(
  rules: ScoringRules,
  round: number,
): { task: WingsuitTask; taskRound: number } | null {
  const task = rules.taskOrder[(round - 1) % rules.taskOrder.length];
  if (rules.preset !== 'wingsuit' || !task) return null;
  return { task, taskRound: Math.ceil(round / rules.taskOrder.length) };
}

export function countJumpOffs(entrants: Entrant[]): number {
  return entrants.reduce((count, { jumpOffCells }) => Math.max(count, jumpOffCells.length), 0);
}

export function listRoundAddresses(roundCount: number, jumpOffCount = 0): RoundAddress[] {
  return [
    ...Array.from({ length: roundCount }, (_, index) => ({ round: index + 1, isJumpOff: false })),
    ...Array.from({ length: jumpOffCount }, (_, index) => ({ round: index + 1, isJumpOff: true })),
  ];
}

export function acceptsScores(rules: ScoringRules, { round, isJumpOff }: RoundAddress): boolean {
  if (isJumpOff) return rules.tieBreaks.includes('jump-off') && round <= MAX_JUMP_OFF_COUNT;
  return !isDerived(rules) && round <= getRoundCount(rules);
}

/** `r1` or `jump-off 1`: the column title in a score sheet, and a unique key. */
export function getRoundKey({ round, isJumpOff }: RoundAddress): string {
  return isJumpOff ? `jump-off ${round}` : `r${round}`;
}
