import { describe, expect, test } from 'vitest';
import { buildScoreSheet, listRanks, type EntrantTable } from '../../../test/scoreSheets';
import { computeStandings } from './standings';
import { buildStartList } from './startList';

function buildSheetWithCut(table: EntrantTable, keep = 1) {
  return buildScoreSheet('style', table, { cuts: [{ afterRound: 1, keep }] });
}

function listCutNames(table: EntrantTable, keep?: number) {
  return computeStandings(buildSheetWithCut(table, keep))
    .rows.filter(({ cutAfterRound }) => cutAfterRound !== null)
    .map(({ entrant }) => entrant.name);
}

test('a finalist ranks above someone who was cut on a lower total', () => {
  expect(listRanks(buildSheetWithCut({ A: [800], B: [700, 700] }))).toEqual(['1 B', '2 A']);
});

test('everyone tied at the line goes through', () => {
  expect(listCutNames({ A: [700], B: [700], C: [701] })).toEqual(['C']);
});

test('nobody is cut before the round is complete', () => {
  expect(listCutNames({ A: [700], B: [800], C: [] })).toEqual([]);
});

test('a score puts someone through from below the line', () => {
  expect(listCutNames({ A: [700], B: [800], C: [900, 900] })).toEqual(['B']);
});

test('someone who was put through keeps the following round open', () => {
  expect(computeStandings(buildSheetWithCut({ A: [700, 700, 700], B: [900, 900] })).countedRounds).toBe(2);
});

test('DNS does not put someone through', () => {
  expect(listCutNames({ A: [700, 700], B: [800, 'DNS'] })).toEqual(['B']);
});

test('CUT takes someone out from above the line', () => {
  expect(listRanks(buildSheetWithCut({ A: [700, 'CUT'], B: [800, 800] }, 2))).toEqual(['1 B', '2 A']);
});

test('disqualifying a finalist does not reopen the final', () => {
  const table = { A: { cells: [600, 600], disqualified: true }, B: [700, 900], C: [710, 700], D: [800] };

  expect(listRanks(buildSheetWithCut(table, 3))).toEqual(['1 C', '2 B', '3 D', 'null A']);
});

test('someone disqualified before the final gives up their place in it', () => {
  expect(listCutNames({ A: { cells: [600], disqualified: true }, B: [700], C: [800] })).toEqual(['C']);
});

test('someone who goes through in their own class stays on the start list', () => {
  const sheet = buildSheetWithCut({ A: [700], B: [800], C: { cells: [900], classes: ['junior'] } });

  expect(buildStartList(sheet, 2).map(({ cell }) => cell)).toEqual([null, 'CUT', null]);
});

describe('with overlapping classes', () => {
  const buildMan = (...cells) => ({ cells, classes: ['men'] });
  const buildJunior = (...cells) => ({ cells, classes: ['men', 'junior'] });
  const buildWoman = (...cells) => ({ cells, classes: ['women'] });

  test('a junior finalist cannot win the final of the men', () => {
    const sheet = buildSheetWithCut({ A: buildMan(700, 1600), B: buildMan(800), J: buildJunior(900, 600) });

    expect(listRanks(sheet, 'men')).toEqual(['1 A', '2 B', '3 J']);
  });

  test('a junior finalist is cut in the open standings', () => {
    const sheet = buildSheetWithCut({ A: buildMan(700, 1600), B: buildMan(800), J: buildJunior(900, 600) });

    expect(listRanks(sheet)).toEqual(['1 A', '2 B', '3 J']);
  });

  test('a junior finalist keeps no round of the men open', () => {
    const sheet = buildSheetWithCut({ A: buildMan(700, 700, 700), J: buildJunior(900, 600) });

    expect(computeStandings(sheet, 'men').countedRounds).toBe(3);
  });

  test('a score from below every line counts in the class with the nearest line', () => {
    const sheet = buildSheetWithCut({
      A: buildMan(700, 1600),
      J: buildJunior(800, 800),
      K: buildJunior(900, 600),
    });

    expect(listRanks(sheet, 'junior')).toEqual(['1 K', '2 J']);
    expect(listRanks(sheet, 'men')).toEqual(['1 A', '2 J', '3 K']);
  });

  test('a junior finalist who is next in line replaces a man marked CUT', () => {
    const sheet = buildSheetWithCut({ A: buildMan(700, 'CUT'), J: buildJunior(800, 800) });

    expect(listRanks(sheet, 'men')).toEqual(['1 J', '2 A']);
  });

  test('the combined standings hold the finalists of both men and women', () => {
    const sheet = buildSheetWithCut({
      A: buildMan(700, 700),
      J: buildJunior(800, 600),
      W: buildWoman(900, 900),
    });

    expect(listRanks(sheet)).toEqual(['1 A', '2 W', '3 J']);
  });
});
