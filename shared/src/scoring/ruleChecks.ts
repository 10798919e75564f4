import { MAX_STORED_SCORE } from '../constants/scoring';
import type { ScoringRules } from '../models/discipline';
import { toShownUnit, toSmallestUnit } from './cells';
import { getRoundCount } from './rounds';

/** Each cut needs a round of its own, with at least one round after it. */
export function areCutsValid(rules: ScoringRules): boolean {
  const cutRounds = rules.cuts.map(({ afterRound }) => afterRound);
  return (
    new Set(cutRounds).size === cutRounds.length && cutRounds.every((round) => round < getRoundCount(rules))
  );
}

/** The maximum must itself be a score that the discipline can store. */
export function isMaxScoreValid({ preset, maxScore, decimals }: ScoringRules): boolean {
  // A missing member of an accuracy team scores the maximum, so accuracy must have one.
  if (maxScore === null) return preset !== 'accuracy';
  const storedMaximum = toSmallestUnit(maxScore, decimals);
  return storedMaximum <= MAX_STORED_SCORE && toShownUnit(storedMaximum, decimals) === maxScore;
}

export function isTeamCountValid({ countedMembers, teamSize }: ScoringRules): boolean {
  return countedMembers <= teamSize;
}
