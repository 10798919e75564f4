import { expect, test } from 'vitest';
import { buildScoreSheet } from '../../../test/scoreSheets';
import { getGapToLeader, getRankMove, listBestScores, rankSingleRound } from './highlights';
import { computeStandingsWithHistory } from './standings';

const sheet = buildScoreSheet('accuracy', { A: [0, 9, 1], B: [2, 2], C: [5, 'CUT'] }, { rounds: 3 });
const standings = computeStandingsWithHistory(sheet);

test('the move compares with the ranks after the previous round', () => {
  expect(standings.rows.map(getRankMove)).toEqual([1, -1, 0]);
});

test('someone who was cut has no gap to the leader', () => {
  expect(standings.rows.map((row) => getGapToLeader(row, standings))).toEqual([0, 5, null]);
});

test('only counted rounds have a best score', () => {
  expect(listBestScores(standings, sheet.discipline)).toEqual([0, 2, null]);
});

test('a single round ranks only those who have a score in it', () => {
  const ranks = rankSingleRound(standings.rows, 3, sheet.discipline);

  expect(ranks.map(({ rank, row }) => `${rank} ${row.entrant.name}`)).toEqual(['1 A', 'null B', 'null C']);
});
