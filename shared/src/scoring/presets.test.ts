import { expect, test } from 'vitest';
import { buildScoreSheet, listRanks, listTotals } from '../../../test/scoreSheets';

test.each([
  ['accuracy', { A: [2, 2, 2], B: [0, 3, 3], C: [1, 0, 16] }, ['1 B', '2 A', '3 C'], [6, 6, 17]],
  ['style', { A: [702, 605, 610, 608, 624], B: [630, 630, 630, 630, 629] }, ['1 A', '2 B'], [3149, 3149]],
  ['formation', { A: [22, 20, 18], B: [18, 20, 22], C: [21, 21, 21] }, ['1 C', '2 B', '3 A'], [63, 60, 60]],
  ['artistic', { A: [81, 79], B: [90, 70], C: [85, 80] }, ['1 C', '2 A', '2 B'], [165, 160, 160]],
  ['speed', { A: [50_012, 49_988], B: [51_000, 49_000] }, ['1 B', '2 A'], [100_000, 100_000]],
  ['points', { A: [9900, 9500], B: [9500, 9900] }, ['1 B', '2 A'], [19_400, 19_400]],
  ['time', { A: [205_250], B: ['DNF'], C: [199_900] }, ['1 C', '2 A', 'null B'], [199_900, 205_250, 0]],
  [
    'placing',
    { A: [3], B: [1], C: [3], D: [2], E: ['DNS'] },
    ['1 B', '2 D', '3 A', '3 C', 'null E'],
    [1, 2, 3, 3, 0],
  ],
  // A: 100 + 80 + 100. B: 75 + 100 + 90.
  ['wingsuit', { A: [800, 32_000, 3000], B: [600, 40_000, 2700] }, ['1 A', '2 B'], [2800, 2650]],
])('ranks a worked %s table', (preset, table, expectedRanks, expectedTotals) => {
  const sheet = buildScoreSheet(preset, table);

  expect(listRanks(sheet)).toEqual(expectedRanks);
  expect(listTotals(sheet)).toEqual(expectedTotals);
});

test('wingsuit rounds the total once, not each task', () => {
  const sheet = buildScoreSheet('wingsuit', { A: [30, 30, 30], B: [10, 10, 10] });

  expect(listTotals(sheet)).toEqual([3000, 1000]);
});

test('wingsuit averages each task over its own counted rounds', () => {
  const sheet = buildScoreSheet('wingsuit', { A: [100, 100, 100, 50], B: [100, 100, 100, 100] });

  expect(listTotals(sheet)).toEqual([3000, 2750]);
});

test('wingsuit takes the best result of the class as 100%', () => {
  const sheet = buildScoreSheet('wingsuit', { A: [1000], B: { cells: [500], classes: ['women'] } });

  expect(listTotals(sheet, 'women')).toEqual([1000]);
});

test('a wingsuit round whose only result is 0 gives 0', () => {
  expect(listTotals(buildScoreSheet('wingsuit', { A: [0] }))).toEqual([0]);
});
