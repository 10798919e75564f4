import { expect, test } from 'vitest';
import { createDiscipline } from '../../test/disciplineFactories';
import { createCompetition } from '../../test/factories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();
const CORRECTION = { round: 1, value: 9, previousValue: 1, reason: 'Misread' };

/** Two teams of one. Spain leads after round 1, and would lose the lead if round 2 counted. */
async function setUpTeamAccuracy() {
  const meet = await createCompetition(server);
  const accuracy = await createDiscipline(meet, 'name,r1,r2\nAna,1,\nBen,2,0\nCy,5,4');
  await meet.organiser.post(`${meet.path}/teams`, { name: 'Spain', athleteIds: [accuracy.entrantIds.Ana] });
  await meet.organiser.post(`${meet.path}/teams`, { name: 'Italy', athleteIds: [accuracy.entrantIds.Ben] });
  const teams = await createDiscipline(meet, undefined, {
    preset: 'team-accuracy',
    teamSize: 1,
    countedMembers: 1,
  });
  return { ...meet, accuracy, teams };
}

test('a derived discipline follows its source', async () => {
  const { accuracy, teams } = await setUpTeamAccuracy();

  await accuracy.sendScore('Ana', CORRECTION);

  expect(await teams.listRanks()).toEqual(['1 Italy', '2 Spain']);
});

test.each([
  ['a correction in its source', ({ accuracy }) => accuracy.sendScore('Ana', CORRECTION)],
  [
    'a withdrawal',
    ({ organiser, path, accuracy }) =>
      organiser.patch(`${path}/athletes/${accuracy.entrantIds.Ana}`, { withdrawn: true }),
  ],
  [
    'a substitution',
    ({ organiser, path, accuracy, teams }) =>
      organiser.post(`${path}/teams/${teams.entrantIds.Spain}/substitutions`, {
        athleteId: accuracy.entrantIds.Ana,
        substituteId: accuracy.entrantIds.Cy,
        fromRound: 2,
      }),
  ],
])('%s changes an official result only once it is reopened', async (_description, applyChange) => {
  const meet = await setUpTeamAccuracy();
  await meet.teams.sendState('official');

  await applyChange(meet);

  expect(await meet.teams.listRanks()).toEqual(['1 Spain', '2 Italy']);
  await meet.teams.sendState('provisional', 'Late change');
  expect(await meet.teams.listRanks()).toEqual(['1 Italy', '2 Spain']);
});

test('an official discipline refuses scores, imports, settings and deletion', async () => {
  const { organiser, accuracy } = await setUpTeamAccuracy();
  await accuracy.sendState('official');

  const responses = [
    await accuracy.sendScore('Ana', CORRECTION),
    await accuracy.importCsv('name,r1\nAna,3'),
    await organiser.send('PATCH', accuracy.path, { tieBreaks: [] }),
    await organiser.send('DELETE', accuracy.path),
  ];

  expect(responses.map(({ body }) => body.error.code)).toEqual(Array(4).fill('discipline_official'));
});

test('reopening needs a reason', async () => {
  const { accuracy } = await setUpTeamAccuracy();
  await accuracy.sendState('official');

  expect((await accuracy.sendState('provisional')).body.error.code).toBe('reason_required');
});

test.each(['accuracy', 'teams'])(
  'a protest against accuracy keeps %s from becoming official',
  async (key) => {
    const meet = await setUpTeamAccuracy();
    await meet.accuracy.sendState('protest');

    expect((await meet[key].sendState('official')).body.error.code).toBe('discipline_under_protest');
  },
);

test('a discipline without a complete round cannot be official', async () => {
  const discipline = await createDiscipline(await createCompetition(server), 'name,r1\nAna,1\nBen,');

  expect((await discipline.sendState('official')).body.error.code).toBe('no_complete_round');
});

test('only an official discipline has medallists', async () => {
  const { path, teams } = await setUpTeamAccuracy();

  await teams.sendState('official');

  expect(await server.follower.get(`${path}/results/summary`)).toMatchObject([
    {
      preset: 'team-accuracy',
      podiums: [
        {
          medallists: [
            { name: 'Spain', rank: 1 },
            { name: 'Italy', rank: 2 },
          ],
        },
      ],
    },
    { preset: 'accuracy', podiums: [] },
  ]);
});

test('anonymising an athlete also removes the name from an official result', async () => {
  const { organiser, path, accuracy } = await setUpTeamAccuracy();
  await accuracy.sendState('official');

  await organiser.post(`${path}/athletes/${accuracy.entrantIds.Ana}/anonymise`);

  expect(await accuracy.listRanks()).toEqual(['1 Anonymous', '2 Ben', '3 Cy']);
});

test('a corrected delegation reaches an official result', async () => {
  const { organiser, path, accuracy } = await setUpTeamAccuracy();
  await accuracy.sendState('official');

  await organiser.patch(`${path}/athletes/${accuracy.entrantIds.Ana}`, { delegation: 'Spain' });

  expect((await organiser.get(accuracy.path)).entrants[0].delegation).toBe('Spain');
});

test('a result is not declared while an entrant is in no class with medals', async () => {
  const csv = 'name,class,r1\nAna,women,3\nBen,men,2\nCy,,0';
  const accuracy = await createDiscipline(await createCompetition(server), csv);

  expect(await accuracy.sendState('official')).toMatchObject({
    status: 409,
    body: { error: { code: 'entrant_without_class', details: { name: 'Cy' } } },
  });
});
