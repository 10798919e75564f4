import { expect, test } from 'vitest';
import { buildScoreSheet, listRanks, listTotals } from '../../../test/scoreSheets';
import type { Cell } from '../models/results';
import { computeStandings } from './standings';

const TIE_FOR_FOURTH = { A: [0, 0], B: [0, 1], C: [1, 1], D: [2, 2], E: [0, 4] };

/** A and B are level, and A has the better rounds. */
function buildJumpOff(cellsOfA: Cell[], cellsOfB: Cell[]) {
  return buildScoreSheet('accuracy', {
    A: { cells: [0, 4], jumpOffCells: cellsOfA },
    B: { cells: [2, 2], jumpOffCells: cellsOfB },
  });
}

test('equal totals share a rank and the next is skipped', () => {
  expect(listRanks(buildScoreSheet('formation', { D: [40], C: [48], A: [50], B: [48] }))).toEqual([
    '1 A',
    '2 B',
    '2 C',
    '4 D',
  ]);
});

test('a tie below third place is not broken', () => {
  expect(listRanks(buildScoreSheet('accuracy', TIE_FOR_FOURTH)).slice(3)).toEqual(['4 D', '4 E']);
});

test('breaksAllTies breaks a tie below third place', () => {
  expect(listRanks(buildScoreSheet('accuracy', TIE_FOR_FOURTH, { breaksAllTies: true })).slice(3)).toEqual([
    '4 E',
    '5 D',
  ]);
});

test('a jump-off decides a tie and stays out of the total', () => {
  const sheet = buildJumpOff([3], [1]);

  expect(listRanks(sheet)).toEqual(['1 B', '2 A']);
  expect(listTotals(sheet)).toEqual([4, 4]);
});

test.each([
  ['the first', [3], []],
  ['a second', [1, 0], [1]],
  ['a rejumped', [3], ['RJ']],
])('the place stays shared while %s jump-off is open', (_description, cellsOfA, cellsOfB) => {
  expect(listRanks(buildJumpOff(cellsOfA, cellsOfB))).toEqual(['1 A', '1 B']);
});

test('a second jump-off decides what the first left level', () => {
  expect(listRanks(buildJumpOff([1, 2], [1, 0]))).toEqual(['1 B', '2 A']);
});

test.each([
  ['none is held', []],
  ['it ends level', [1]],
])('the tie-break after the jump-off applies when %s', (_description, cells) => {
  expect(computeStandings(buildJumpOff(cells, cells)).rows).toMatchObject([
    { rank: 1, entrant: { name: 'A' }, tieOutcome: 'best-rounds' },
    { rank: 2, entrant: { name: 'B' }, tieOutcome: 'best-rounds' },
  ]);
});

test('the loser of one jump-off does not keep the next one open', () => {
  const sheet = buildScoreSheet('accuracy', {
    A: { cells: [1], jumpOffCells: [5] },
    B: { cells: [1], jumpOffCells: [0, 2] },
    C: { cells: [1], jumpOffCells: [0, 1] },
  });

  expect(listRanks(sheet)).toEqual(['1 C', '2 B', '3 A']);
});

test.each([
  ['settles the tie that it was made for', 2, ['1 B', '2 A']],
  ['lapses when a further round counts', 1, ['1 A', '1 B']],
])('a jury decision %s', (_description, afterRound, expectedRanks) => {
  const sheet = buildScoreSheet('accuracy', { A: [1, 1], B: [1, 1] });
  const juryDecisions = [{ id: 'decision', entrantIds: ['B', 'A'], afterRound, reason: 'Video' }];

  expect(listRanks({ ...sheet, juryDecisions })).toEqual(expectedRanks);
});
