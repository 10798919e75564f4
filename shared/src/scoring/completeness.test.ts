import { expect, test } from 'vitest';
import { buildScoreSheet, listRanks, listTotals } from '../../../test/scoreSheets';
import { computeStandings } from './standings';

test('someone who has not jumped does not lead', () => {
  const sheet = buildScoreSheet('accuracy', { A: [2, 3], B: [4] });

  expect(listRanks(sheet)).toEqual(['1 A', '2 B']);
  expect(computeStandings(sheet)).toMatchObject({
    countedRounds: 1,
    openRound: { round: 2, scoredCount: 1, entrantCount: 2 },
  });
});

test('nobody is ranked before the first round is complete', () => {
  expect(listRanks(buildScoreSheet('accuracy', { A: [0], B: [] }))).toEqual(['null A', 'null B']);
});

test('a granted rejump keeps its round and all later ones out of the total', () => {
  expect(listTotals(buildScoreSheet('accuracy', { A: [1, 'RJ', 5], B: [2, 0, 0] }))).toEqual([1, 2]);
});

test.each([
  ['accuracy', [16, 16]],
  ['formation', [0, 0]],
])('DNS and DNF take the worst score in %s', (preset, expectedTotals) => {
  expect(listTotals(buildScoreSheet(preset, { A: ['DNS'], B: ['DNF'] }))).toEqual(expectedTotals);
});

test('a disqualified entrant is last, unranked, and keeps no round open', () => {
  const sheet = buildScoreSheet('accuracy', { A: { cells: [0], disqualified: true }, B: [5, 5] });

  expect(listRanks(sheet)).toEqual(['1 B', 'null A']);
  expect(computeStandings(sheet).countedRounds).toBe(2);
});

test('a withdrawn entrant scores DNS in every open round, a rejump included', () => {
  const sheet = buildScoreSheet('accuracy', { A: { cells: [0, 'RJ'], withdrawn: true }, B: [5, 5, 5] });

  expect(listTotals(sheet)).toEqual([15, 32]);
});

test('withdrawals alone complete no round', () => {
  expect(listRanks(buildScoreSheet('accuracy', { A: { withdrawn: true } }))).toEqual(['null A']);
});

test('a class can be a round ahead of the others', () => {
  const sheet = buildScoreSheet('accuracy', { A: { cells: [1, 1], classes: ['women'] }, B: [2] });

  expect(computeStandings(sheet, 'women').countedRounds).toBe(2);
  expect(computeStandings(sheet).countedRounds).toBe(1);
});

test('overlapping classes are each ranked by themselves', () => {
  const sheet = buildScoreSheet('accuracy', {
    A: { cells: [1], classes: ['women'] },
    B: { cells: [2], classes: ['women', 'junior'] },
    C: { cells: [3], classes: ['junior'] },
  });

  expect(listRanks(sheet, 'women')).toEqual(['1 A', '2 B']);
  expect(listRanks(sheet, 'junior')).toEqual(['1 B', '2 C']);
});

test('official standings discard an unfinished round', () => {
  const sheet = buildScoreSheet('accuracy', { A: [2, 3], B: [4] }, { rounds: 2, state: 'official' });

  expect(computeStandings(sheet).rows[0].scores).toEqual([2, null]);
});

test('a discipline without entrants has no counted round', () => {
  expect(computeStandings(buildScoreSheet('wingsuit', {}))).toMatchObject({ countedRounds: 0, rows: [] });
});
