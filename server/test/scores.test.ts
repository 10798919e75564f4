import { expect, test } from 'vitest';
import { createDiscipline } from '../../test/disciplineFactories';
import { createCompetition, createEvent } from '../../test/factories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();
const FIRST_ROUND = 'name,r1\nAna,1\nBen,2';

async function setUpDiscipline(csv = FIRST_ROUND) {
  const meet = await createCompetition(server);
  return { meet, discipline: await createDiscipline(meet, csv, { rounds: 2 }) };
}

test('a score reaches followers as a delta with the next revision, and no refetch is requested', async () => {
  const { meet, discipline } = await setUpDiscipline();
  const { revision } = await server.follower.get(discipline.path);
  const follower = await server.connectSocket();
  await follower.subscribe(`results:${meet.competition.id}`);

  await discipline.sendScore('Ana', { round: 2, value: 0 });

  await expect
    .poll(() => follower.listEvents('scores'))
    .toEqual([
      {
        competitionId: meet.competition.id,
        disciplineId: discipline.id,
        revision: revision + 1,
        changes: [{ entrantId: discipline.entrantIds.Ana, round: 2, isJumpOff: false, cell: 0 }],
        affectsRanks: false,
      },
    ]);
  expect(follower.listEvents('changed')).toEqual([]);
});

test('the event is announced only by the score that completes a round', async () => {
  const { event, sports } = await createEvent(server, [{}]);
  const discipline = await createDiscipline(sports[0], FIRST_ROUND);
  const follower = await server.connectSocket();
  await follower.subscribe(`event:${event.id}`);
  await follower.subscribe(`results:${sports[0].competition.id}`);

  await discipline.sendScore('Ana', { round: 2, value: 5 });
  await discipline.sendScore('Ben', { round: 2, value: 0 });

  await expect.poll(() => follower.listEvents('scores')).toHaveLength(2);
  expect(follower.listEvents('changed')).toEqual([{ topic: `event:${event.id}` }]);
});

test('of two judges on one cell, one is saved and the other gets a conflict', async () => {
  const { discipline } = await setUpDiscipline();

  const responses = await Promise.all(
    [3, 4].map((value) => discipline.sendScore('Ana', { round: 2, value })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a resent score is accepted and changes nothing', async () => {
  const { discipline } = await setUpDiscipline();
  const first = await discipline.sendScore('Ana', { round: 2, value: 3 });

  const second = await discipline.sendScore('Ana', { round: 2, value: 3 });

  expect(second.body).toMatchObject({ revision: first.body.revision, changes: [] });
});

test.each([
  [{ round: 2, value: 17 }, 'out_of_range'],
  [{ round: 2, value: 1.5 }, 'too_many_decimals'],
  [{ round: 3, value: 1 }, 'invalid_input'],
  [{ round: 1, value: 0, previousValue: 1 }, 'reason_required'],
])('%j is refused as %s', async (score, code) => {
  const { discipline } = await setUpDiscipline();

  expect(await discipline.sendScore('Ana', score)).toMatchObject({ status: 400, body: { error: { code } } });
});

test('a correction keeps who, when, the old value and why', async () => {
  const { meet, discipline } = await setUpDiscipline();

  await discipline.sendScore('Ana', { round: 1, value: 7, previousValue: 1, reason: 'Misread' });

  expect(await meet.organiser.get(`${discipline.path}/corrections`)).toMatchObject([
    {
      round: 1,
      oldValue: '1',
      newValue: '7',
      reason: 'Misread',
      authorEmail: expect.stringContaining('@'),
      createdAt: expect.any(String),
    },
  ]);
});

test('a rejump replaces the score without a reason', async () => {
  const { discipline } = await setUpDiscipline();

  await discipline.sendScore('Ben', { round: 1, value: 'RJ', previousValue: 2 });
  await discipline.sendScore('Ben', { round: 1, value: 0, previousValue: 'RJ' });

  expect(await discipline.listRanks()).toEqual(['1 Ben', '2 Ana']);
});

test('clearing a score opens its round again', async () => {
  const { discipline } = await setUpDiscipline();

  await discipline.sendScore('Ben', { round: 1, value: null, previousValue: 2, reason: 'Wrong jumper' });

  expect((await discipline.getResults()).countedRounds).toBe(0);
});

test('a disqualification takes the rank away', async () => {
  const { meet, discipline } = await setUpDiscipline();

  await meet.organiser.patch(`${discipline.path}/entrants/${discipline.entrantIds.Ana}`, {
    disqualified: true,
    reason: 'Low opening',
  });

  expect(await discipline.listRanks()).toEqual(['1 Ben', 'null Ana']);
});

test('a jury decision settles a shared place', async () => {
  const { meet, discipline } = await setUpDiscipline('name,r1\nAna,1\nBen,1');
  const { Ana, Ben } = discipline.entrantIds;

  await meet.organiser.post(`${discipline.path}/jury-decisions`, { entrantIds: [Ben, Ana], reason: 'Video' });

  expect(await discipline.listRanks()).toEqual(['1 Ben', '2 Ana']);
});

test('a jury cannot reorder entrants who are not tied', async () => {
  const { meet, discipline } = await setUpDiscipline();
  const { Ana, Ben } = discipline.entrantIds;

  const response = await meet.organiser.send('POST', `${discipline.path}/jury-decisions`, {
    entrantIds: [Ben, Ana],
    reason: 'Video',
  });

  expect(response.body.error.code).toBe('entrants_not_tied');
});

test('a discipline of another competition is not found', async () => {
  const { discipline } = await setUpDiscipline();
  const other = await createCompetition(server);

  const response = await other.organiser.send('PUT', `${other.path}/disciplines/${discipline.id}/scores`, {
    scores: [{ entrantId: discipline.entrantIds.Ana, round: 2, value: 0 }],
  });

  expect(response.status).toBe(404);
});
