import { createHash } from 'node:crypto';
import type { Discipline } from '@loadcall/shared/models/discipline';
import type { Entrant, ScoreSheet } from '@loadcall/shared/models/results';
import { toSmallestUnit } from '@loadcall/shared/scoring/cells';
import { formatCell } from '@loadcall/shared/scoring/formatScore';

/** A number in [0, 1) that depends only on `seedParts`, so that the demo is the same on every machine. */
function getSeededFraction(...seedParts: (string | number)[]): number {
  return createHash('sha1').update(seedParts.join('/')).digest().readUInt32BE() / 2 ** 32;
}

/** `weakness`, `badLuck` and `roundDifficulty` are in [0, 1). The result is in the unit shown. */
function computeScore(
  { preset }: Discipline,
  weakness: number,
  badLuck: number,
  roundDifficulty: number,
): number | null {
  switch (preset) {
    case 'accuracy':
      return Math.floor(-Math.log(1 - badLuck) * (1.9 + 1.8 * weakness));
    case 'style':
      return 6.2 + 3 * weakness + 0.9 * badLuck;
    case 'formation':
      return 27 - 10 * weakness - 3 * badLuck - 4 * roundDifficulty;
    case 'points':
      return 100 - 5 * weakness - 4 * badLuck;
    case 'time':
      return 840 + 1200 * roundDifficulty + 300 * badLuck;
    default:
      return null;
  }
}

/** A believable score as a judge would type it, or null for a preset that the demo does not use. */
export function generateScore(
  { discipline, entrants }: ScoreSheet,
  entrant: Entrant,
  round: number,
): string | null {
  // The roster lists the stronger delegations first.
  const seeding = entrants.findIndex(({ id }) => id === entrant.id) / entrants.length;
  const weakness = 0.65 * seeding + 0.35 * getSeededFraction(discipline.name, entrant.name);
  const badLuck = getSeededFraction(discipline.name, entrant.name, round);
  const score = computeScore(discipline, weakness, badLuck, getSeededFraction(discipline.name, round));
  if (score === null) return null;
  return formatCell(
    toSmallestUnit(Math.min(score, discipline.maxScore ?? score), discipline.decimals),
    discipline,
  );
}
