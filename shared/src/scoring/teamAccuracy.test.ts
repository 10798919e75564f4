import { expect, test } from 'vitest';
import { buildScoreSheet, listTotals, type EntrantTable } from '../../../test/scoreSheets';
import { computeStandings } from './standings';
import { createTeamScorer, inheritTeamSettings } from './teamAccuracy';

/** One team of all the athletes in `table`. */
function buildTeamSheet(table: EntrantTable, roundsByName: Record<string, object> = {}) {
  const source = buildScoreSheet('accuracy', table);
  const members = source.entrants.map((athlete) => ({
    ...athlete,
    firstRound: 1,
    lastRound: null,
    ...roundsByName[athlete.name],
  }));
  const sheet = buildScoreSheet('team-accuracy', { Spain: { members } });
  const discipline = { ...sheet.discipline, ...inheritTeamSettings(sheet.discipline, source.discipline) };
  return { ...sheet, discipline, sources: [source] };
}

test('the best four of five count in each round', () => {
  expect(listTotals(buildTeamSheet({ A: [9, 1], B: [1, 9], C: [2, 2], D: [0, 0], E: [3, 3] }))).toEqual([12]);
});

test('only one of two equal worst scores is dropped', () => {
  const sheet = buildTeamSheet({ A: [5], B: [5], C: [0], D: [0], E: [0] });

  const [firstRound] = createTeamScorer(sheet)(sheet.entrants[0]);

  expect(firstRound.memberScores.filter(({ isDropped }) => isDropped)).toMatchObject([{ athleteId: 'B' }]);
});

test('a missing member scores the maximum', () => {
  expect(listTotals(buildTeamSheet({ A: [1], B: [1], C: [1] }))).toEqual([19]);
});

test('a disqualified member scores the maximum', () => {
  expect(
    listTotals(buildTeamSheet({ A: [1], B: [1], C: [1], D: { cells: [0], disqualified: true } })),
  ).toEqual([19]);
});

test('the round stays open until the fifth member has jumped', () => {
  expect(computeStandings(buildTeamSheet({ A: [1], B: [1], C: [1], D: [1], E: [] })).countedRounds).toBe(0);
});

test('a substitute counts from their first round, and the replaced member until their last', () => {
  const table = { A: [0, 0], B: [0, 0], C: [0, 0], Replaced: [3, 0], Substitute: [0, 4] };

  expect(
    listTotals(buildTeamSheet(table, { Replaced: { lastRound: 1 }, Substitute: { firstRound: 2 } })),
  ).toEqual([7]);
});
