import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildScoreSheet } from '../../../test/scoreSheets';
import { MARKS } from '../constants/scoring';
import { applyCellChanges } from './applyChanges';
import { isLowestBest } from './presets';
import { computeStandings } from './standings';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 500 };
const ROUND_COUNT = 3;
const SUMMED_PRESETS = ['accuracy', 'style', 'formation', 'artistic', 'speed', 'points', 'time'];

// A narrow range makes ties common.
const scoreArbitrary = fc.integer({ min: 2, max: 4 });
const cellArbitrary = fc.oneof({ arbitrary: scoreArbitrary, weight: 12 }, fc.constantFrom(null, ...MARKS));

function buildSheet(preset, entrants, fields) {
  return buildScoreSheet(
    preset,
    Object.fromEntries(entrants.map((entrant, index) => [`E${index}`, entrant])),
    { rounds: ROUND_COUNT, ...fields },
  );
}

test('the order of the entrants never changes the standings', () => {
  const entrantArbitrary = fc.record({
    cells: fc.array(cellArbitrary, { minLength: 2, maxLength: ROUND_COUNT }),
    jumpOffCells: fc.array(cellArbitrary, { maxLength: 2 }),
    withdrawn: fc.boolean(),
    disqualified: fc.constantFrom(false, false, false, true),
  });
  const sheetPairArbitrary = fc
    .tuple(fc.constantFrom(...SUMMED_PRESETS, 'wingsuit'), fc.array(entrantArbitrary))
    .map(([preset, entrants]) => buildSheet(preset, entrants, { cuts: [{ afterRound: 2, keep: 3 }] }))
    .chain((sheet) =>
      fc
        .shuffledSubarray(sheet.entrants, { minLength: sheet.entrants.length })
        .map((entrants) => [sheet, { ...sheet, entrants }]),
    );

  fc.assert(
    fc.property(sheetPairArbitrary, ([sheet, shuffledSheet]) => {
      expect(computeStandings(shuffledSheet)).toEqual(computeStandings(sheet));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a better score never worsens a rank in a summed discipline', () => {
  const tableArbitrary = fc.array(
    fc.array(scoreArbitrary, { minLength: ROUND_COUNT, maxLength: ROUND_COUNT }),
    { minLength: 2 },
  );
  const getRank = (sheet) => computeStandings(sheet).rows.find(({ entrant }) => entrant.id === 'E0').rank;

  fc.assert(
    fc.property(
      fc.constantFrom(...SUMMED_PRESETS),
      tableArbitrary,
      fc.integer({ min: 1, max: ROUND_COUNT }),
      (preset, table, round) => {
        const sheet = buildSheet(preset, table, {});
        const cell = table[0][round - 1] + (isLowestBest(sheet.discipline) ? -1 : 1);
        const entrants = applyCellChanges(sheet.entrants, [
          { entrantId: 'E0', round, isJumpOff: false, cell },
        ]);

        expect(getRank({ ...sheet, entrants })).toBeLessThanOrEqual(getRank(sheet));
      },
    ),
    PROPERTY_OPTIONS,
  );
});
