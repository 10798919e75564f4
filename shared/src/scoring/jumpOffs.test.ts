import { expect, test } from 'vitest';
import { buildScoreSheet, type EntrantTable } from '../../../test/scoreSheets';
import { listPendingJumpOffs } from './jumpOffs';

function listPendingJumps(table: EntrantTable, fields = {}) {
  return listPendingJumpOffs(buildScoreSheet('accuracy', table, { rounds: 2, ...fields })).map(
    ({ entrant, round }) => `${entrant.name} ${round}`,
  );
}

function buildTiedEntrant(...jumpOffCells) {
  return { cells: [1, 1], jumpOffCells };
}

test('a tie for a medal is pending although a later tie-break would part it', () => {
  expect(listPendingJumps({ A: [1, 1], B: [0, 2], C: [3, 3] })).toEqual(['A 1', 'B 1']);
});

test('a tie that an earlier tie-break parts is not pending', () => {
  expect(listPendingJumps({ A: [1, 1], B: [0, 2] }, { tieBreaks: ['best-round', 'jump-off'] })).toEqual([]);
});

test('no jump-off is pending before the last round is complete', () => {
  expect(listPendingJumps({ A: [1], B: [1] })).toEqual([]);
});

test('a tie below third place is not pending', () => {
  expect(listPendingJumps({ A: [0, 0], B: [0, 1], C: [0, 2], D: [3, 3], E: [3, 3] })).toEqual([]);
});

test('a man and a woman on the same total need no jump-off', () => {
  const table = { A: { cells: [1, 1], classes: ['men'] }, B: { cells: [1, 1], classes: ['women'] } };

  expect(listPendingJumps(table)).toEqual([]);
});

test('an open jump-off waits for those without a score', () => {
  expect(listPendingJumps({ A: buildTiedEntrant(2), B: buildTiedEntrant() })).toEqual(['B 1']);
});

test('those still level after a jump-off jump the next one', () => {
  const table = { A: buildTiedEntrant(2), B: buildTiedEntrant(2), C: buildTiedEntrant(5) };

  expect(listPendingJumps(table)).toEqual(['A 2', 'B 2']);
});
