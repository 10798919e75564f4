import { expect, test } from 'vitest';
import { buildScoreSheet, listRanks, listTotals, type EntrantTable } from '../../../test/scoreSheets';
import { listCommonEntrants } from './overall';

function buildOverallSheet(accuracy: EntrantTable, style: EntrantTable) {
  const sources = [buildScoreSheet('accuracy', accuracy), buildScoreSheet('style', style)];
  return { ...buildScoreSheet('overall', {}, { rounds: 2 }), sources, entrants: listCommonEntrants(sources) };
}

test('the lowest sum of places wins', () => {
  const sheet = buildOverallSheet({ A: [0], B: [1], C: [2] }, { A: [900], B: [700], C: [800] });

  expect(listRanks(sheet)).toEqual(['1 B', '2 A', '3 C']);
  expect(listTotals(sheet)).toEqual([3, 4, 5]);
});

test('only those ranked in every source take part', () => {
  const sheet = buildOverallSheet(
    { A: [0], B: [1], C: [2] },
    { B: { cells: [700], disqualified: true }, C: [800] },
  );

  expect(listRanks(sheet)).toEqual(['1 C']);
});

test('nobody is ranked while a source has no complete round', () => {
  expect(listRanks(buildOverallSheet({ A: [0] }, { A: [] }))).toEqual(['null A']);
});
