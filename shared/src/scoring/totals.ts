import type { ScoringRules } from '../models/discipline';
import type { StandingsRow } from '../models/results';

type Scores = StandingsRow['scores'];
type TotalFunction = (scores: Scores) => number;

const TENTHS_OF_PERCENT = 1000n;

function sumScores(scores: Scores, roundCount: number): number {
  let total = 0;
  for (let index = 0; index < roundCount; index += 1) total += scores[index] ?? 0;
  return total;
}

/**
 * Each result as a percentage of the round's best, averaged per task and added.
 * The fractions are added exactly, so that the single rounding cannot land on the wrong side of a half.
 */
function createPercentTotal(rows: StandingsRow[], roundCount: number, taskCount: number): TotalFunction {
  const divisors = Array.from({ length: roundCount }, (_, index) => {
    // A best of 0 means that every result is 0, so any divisor gives 0.
    const bestScore = rows.reduce((best, { scores }) => Math.max(best, scores[index] ?? 0), 1);
    const taskRoundCount = Math.ceil((roundCount - (index % taskCount)) / taskCount);
    return BigInt(bestScore * taskRoundCount);
  });
  const denominator = divisors.reduce((product, divisor) => product * divisor, 1n);

  return (scores) => {
    const numerator = divisors.reduce(
      (sum, divisor, index) => sum + BigInt(scores[index] ?? 0) * (denominator / divisor),
      0n,
    );
    return Number((2n * TENTHS_OF_PERCENT * numerator + denominator) / (2n * denominator));
  };
}

/** Returns the function that totals the first `roundCount` scores of one of `rows`. */
export function createTotalFunction(
  rows: StandingsRow[],
  roundCount: number,
  rules: ScoringRules,
): TotalFunction {
  if (rules.preset === 'wingsuit') return createPercentTotal(rows, roundCount, rules.taskOrder.length);
  return (scores) => sumScores(scores, roundCount);
}

/** The number of rounds, out of the first `roundCount`, that the entrant was still in for. */
export function getStage(row: StandingsRow, roundCount: number): number {
  return Math.min(row.cutAfterRound ?? roundCount, roundCount);
}

/** False before the first round, and after `DNS` or `DNF` where no worst score exists. */
export function hasTotal(row: StandingsRow, roundCount: number): boolean {
  const stage = getStage(row, roundCount);
  return stage > 0 && row.scores.every((score, index) => score !== null || index >= stage);
}
