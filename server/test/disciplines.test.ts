import { expect, test } from 'vitest';
import { createDiscipline } from '../../test/disciplineFactories';
import { createCompetition } from '../../test/factories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

async function setUpStyle() {
  const meet = await createCompetition(server);
  return {
    ...meet,
    style: await createDiscipline(meet, 'name,r1,r2\nAna,7.5,8\nBen,9,9', { preset: 'style' }),
  };
}

test.each([
  [{ preset: 'style', cuts: [{ afterRound: 5, keep: 8 }] }, 'invalid_cuts'],
  [{ preset: 'accuracy', maxScore: 16.5 }, 'invalid_input'],
  [{ preset: 'team-accuracy' }, 'invalid_sources'],
  [{ preset: 'overall' }, 'invalid_sources'],
])('a discipline with %j is refused as %s', async (fields, code) => {
  const { organiser, path } = await setUpStyle();

  const response = await organiser.send('POST', `${path}/disciplines`, { name: 'New', ...fields });

  expect(response).toMatchObject({ status: 400, body: { error: { code } } });
});

test.each([1, 3])('changing decimals to %i keeps the value of every score', async (decimals) => {
  const { organiser, style } = await setUpStyle();
  const results = await style.getResults();

  await organiser.patch(style.path, { decimals });

  expect(await style.getResults()).toEqual(results);
});

test.each([{ decimals: 0 }, { rounds: 1 }, { maxScore: 8 }, { entrantKind: 'team' }])(
  '%j is refused because stored scores would not fit',
  async (changes) => {
    const { organiser, style } = await setUpStyle();

    expect((await organiser.send('PATCH', style.path, changes)).body.error.code).toBe('scores_do_not_fit');
  },
);

test('entrants are listed in the jump order that was set', async () => {
  const { organiser, style } = await setUpStyle();

  await organiser.put(`${style.path}/entrants`, { entrantIds: [style.entrantIds.Ben, style.entrantIds.Ana] });

  expect((await organiser.get(style.path)).entrants).toMatchObject([{ name: 'Ben' }, { name: 'Ana' }]);
});

test('an entrant with scores cannot be removed', async () => {
  const { organiser, style } = await setUpStyle();

  const response = await organiser.send('PUT', `${style.path}/entrants`, {
    entrantIds: [style.entrantIds.Ben],
  });

  expect(response.body.error.code).toBe('entrant_has_scores');
});

test('an athlete of another competition cannot be entered', async () => {
  const { style } = await setUpStyle();
  const other = await createCompetition(server);

  const response = await other.organiser.send('POST', `${other.path}/disciplines`, {
    name: 'Style',
    preset: 'style',
    entrantIds: [style.entrantIds.Ana],
  });

  expect(response.status).toBe(400);
});

test('an overall discipline adds the places of the individual disciplines', async () => {
  const meet = await setUpStyle();
  await createDiscipline(meet, 'name,r1\nAna,0\nBen,1\nCy,2');

  const overall = await createDiscipline(meet, undefined, { preset: 'overall' });

  expect((await overall.getResults()).results).toMatchObject([
    { entrantName: 'Ana', roundScores: [1, 1], total: 2 },
    { entrantName: 'Ben', roundScores: [2, 2], total: 4 },
  ]);
});

test('the source of another discipline cannot be deleted', async () => {
  const meet = await setUpStyle();
  await createDiscipline(meet);
  await createDiscipline(meet, undefined, { preset: 'overall' });

  expect((await meet.organiser.send('DELETE', meet.style.path)).body.error.code).toBe('discipline_in_use');
});

test('a deleted discipline leaves the list', async () => {
  const { organiser, path, style } = await setUpStyle();

  await organiser.delete(style.path);

  expect(await server.follower.get(`${path}/disciplines`)).toEqual([]);
});
