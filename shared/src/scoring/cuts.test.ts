import { expect, test } from 'vitest';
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

test('someone who goes through in their own class stays on the start list', () => {
  const sheet = buildSheetWithCut({ A: [700], B: [800], C: { cells: [900], classes: ['junior'] } });

  expect(buildStartList(sheet, 2).map(({ cell }) => cell)).toEqual([null, 'CUT', null]);
});
