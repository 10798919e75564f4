import { expect, test } from 'vitest';
import { countQueries } from '../../test/countQueries';
import { createDiscipline } from '../../test/disciplineFactories';
import { createCompetition, createParticipant } from '../../test/factories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();
const SCORES = 'bib,name,nation,class,r1\n7,Ana Ruiz,Spain,women,3\n8,Ben Roth,Austria,men,2';

async function setUpCorrectedScores(reservedSections = []) {
  const meet = await createCompetition(server, { reservedSections });
  const discipline = await createDiscipline(meet, SCORES);
  await discipline.sendScore('Ana Ruiz', { round: 1, value: 4, previousValue: 3, reason: 'Ruiz protested' });
  return { ...meet, discipline };
}

test('decimal scores add up exactly', async () => {
  const csv = 'name,r1,r2\nAna,0.1,0.2\nBen,0.3,0';
  const discipline = await createDiscipline(await createCompetition(server), csv, { preset: 'artistic' });

  expect((await discipline.getResults()).results).toMatchObject([
    { rank: 1, total: 0.3 },
    { rank: 1, total: 0.3 },
  ]);
});

test('a score in an open round is listed but not counted', async () => {
  const csv = 'name,r1,r2\nAna,2,3\nBen,4,';
  const discipline = await createDiscipline(await createCompetition(server), csv, { rounds: 2 });

  expect(await discipline.getResults()).toMatchObject({
    countedRounds: 1,
    results: [
      { roundScores: [2, 3], total: 2 },
      { roundScores: [4, null], total: 4 },
    ],
  });
});

test('the class parameter ranks one class, in any letter case', async () => {
  const { discipline } = await setUpCorrectedScores();

  expect(await discipline.listRanks(server.follower, '&class=Women')).toEqual(['1 Ana Ruiz']);
});

test('a repeated read runs no query', async () => {
  const { discipline } = await setUpCorrectedScores();
  await discipline.getResults(server.follower);

  expect(await countQueries(() => discipline.getResults(server.follower))).toBe(0);
});

test('where Teams is reserved, followers get delegation and bib, and participants get names', async () => {
  const { competition, organiser, discipline } = await setUpCorrectedScores(['teams']);
  const { participant } = await createParticipant(server, competition.id, organiser);

  expect(await discipline.listRanks(participant)).toEqual(['1 Ben Roth', '2 Ana Ruiz']);
  expect(await discipline.listRanks(server.follower)).toEqual(['1 Austria #8', '2 Spain #7']);
});

test('where Teams is reserved, no answer to a follower holds a name', async () => {
  const meet = await setUpCorrectedScores(['teams']);
  const { path, entrantIds } = meet.discipline;
  await meet.organiser.post(`${meet.path}/teams`, { name: 'Mixed', athleteIds: Object.values(entrantIds) });
  const teams = await createDiscipline(meet, undefined, { preset: 'team-accuracy' });

  for (const url of [
    path,
    teams.path,
    `${path}/corrections`,
    `${path}/scores/export`,
    `${meet.path}/results/summary`,
  ]) {
    const body = await server.follower.get(url);
    expect(Buffer.isBuffer(body) ? String(body) : JSON.stringify(body), url).not.toMatch(/Ruiz|Roth/);
  }
});

test('followers see the reason of a correction but not its author', async () => {
  const { discipline } = await setUpCorrectedScores();

  expect(await server.follower.get(`${discipline.path}/corrections`)).toMatchObject([
    { reason: 'Ruiz protested', authorEmail: null },
  ]);
});
