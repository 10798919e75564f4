import { describe, expect, test } from 'vitest';
import { createActivity } from '../../test/activityFactories';
import { createDiscipline } from '../../test/disciplineFactories';
import { createCompetition, createEvent, createStaff, redeemCode } from '../../test/factories';
import { createTeam } from './createTeam';
import { findTablesContaining } from './findTablesContaining';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

async function createScoredAthlete(name: string) {
  const { organiser, path } = await createCompetition(server);
  const athlete = await organiser.post(`${path}/athletes`, { name, bib: '1' });
  const discipline = await organiser.post(`${path}/disciplines`, { name: 'Individual', preset: 'accuracy' });
  const sheet = new Blob([`name,bib,r1\n${name},1,2\nEva Robles,2,5`], { type: 'text/csv' });
  await organiser.post(`${path}/disciplines/${discipline.id}/scores/import`, sheet);
  return {
    organiser,
    path,
    athletePath: `${path}/athletes/${athlete.id}`,
    resultsPath: `${path}/results?discipline=${discipline.id}`,
  };
}

async function createShooter() {
  const { organiser, sports } = await createEvent(server, [{}, { reservedSections: ['teams'] }]);
  const [parachuting, shooting] = sports;
  const athlete = await organiser.post(`${shooting.path}/athletes`, { name: 'Ana Peña' });
  const parachutingOrganiser = await createStaff(server, parachuting.competition.id, 'organiser');
  return { organiser, parachutingOrganiser, parachuting, shooting, athleteId: athlete.id };
}

describe('athletes', () => {
  test('a bib is unique in a competition', async () => {
    const { organiser, path } = await createTeam(server);
    const { body } = await organiser.send('POST', `${path}/athletes`, { name: 'Ola', bib: '01' });
    expect(body.error.code).toBe('bib_taken');
  });

  test('a new name shows in the cached team list', async () => {
    const { organiser, path, ana } = await createTeam(server);
    await server.follower.get(`${path}/teams`);
    await organiser.patch(`${path}/athletes/${ana.id}`, { name: 'Anna' });
    expect(await server.follower.get(`${path}/teams`)).toMatchObject([{ members: ['Anna', 'Eva'] }]);
  });

  test('withdrawing keeps the other fields', async () => {
    const { organiser, path, ana } = await createTeam(server);
    expect(await organiser.patch(`${path}/athletes/${ana.id}`, { withdrawn: true })).toEqual({
      ...ana,
      withdrawn: true,
    });
  });

  test('an athlete of another competition is not found', async () => {
    const { ana } = await createTeam(server);
    const { organiser, path } = await createCompetition(server);
    const { status } = await organiser.send('PATCH', `${path}/athletes/${ana.id}`, { name: 'Anna' });
    expect(status).toBe(404);
  });

  test('removing an athlete removes the team membership', async () => {
    const { organiser, path, ana } = await createTeam(server);
    await organiser.delete(`${path}/athletes/${ana.id}`);
    expect(await organiser.get(`${path}/teams`)).toMatchObject([{ members: ['Eva'] }]);
  });

  test('an athlete with a score cannot be removed', async () => {
    const { organiser, athletePath } = await createScoredAthlete('Ana Peña');
    const { body } = await organiser.send('DELETE', athletePath);
    expect(body.error.code).toBe('roster_in_use');
  });
});

describe('athletes in several sports', () => {
  test('entering a further sport extends a redeemed personal code', async () => {
    const { organiser, parachuting, shooting } = await createShooter();
    const { id: athleteId } = await organiser.post(`${parachuting.path}/athletes`, { name: 'Eva' });
    const { code } = await organiser.post(`${parachuting.path}/codes`, { athleteId });
    const { participant } = await redeemCode(server, parachuting.competition.id, code);
    expect((await participant.send('GET', `${shooting.path}/athletes`)).status).toBe(403);
    await organiser.post(`${shooting.path}/athletes`, { athleteId });
    expect((await participant.send('GET', `${shooting.path}/athletes`)).status).toBe(200);
  });

  test('an organiser of one sport cannot enter another sport’s athlete', async () => {
    const { parachutingOrganiser, parachuting, athleteId } = await createShooter();
    const { status } = await parachutingOrganiser.send('POST', `${parachuting.path}/athletes`, { athleteId });
    expect(status).toBe(403);
  });

  test('candidates are limited to the sports that the caller organises', async () => {
    const { organiser, parachutingOrganiser, parachuting } = await createShooter();
    const path = `${parachuting.path}/event-athletes`;
    expect((await organiser.get(path)).candidates).toHaveLength(1);
    expect((await parachutingOrganiser.get(path)).candidates).toEqual([]);
  });

  test.each([
    ['PATCH', '', { name: 'Anna' }],
    ['POST', '/anonymise', {}],
  ])('%s athlete%s requires the organiser role in every sport', async (method, suffix, input) => {
    const { organiser, parachutingOrganiser, parachuting, athleteId } = await createShooter();
    await organiser.post(`${parachuting.path}/athletes`, { athleteId });
    const { body } = await parachutingOrganiser.send(
      method,
      `${parachuting.path}/athletes/${athleteId}${suffix}`,
      input,
    );
    expect(body.error.code).toBe('athlete_in_other_sport');
  });

  test.each([
    ['PATCH', { withdrawn: true }],
    ['DELETE', undefined],
  ])('%s of the entry in one sport leaves the other sport unchanged', async (method, input) => {
    const { organiser, parachutingOrganiser, parachuting, shooting, athleteId } = await createShooter();
    await organiser.post(`${parachuting.path}/athletes`, { athleteId });
    const { status } = await parachutingOrganiser.send(
      method,
      `${parachuting.path}/athletes/${athleteId}`,
      input,
    );
    expect(status).toBeLessThan(300);
    expect(await organiser.get(`${shooting.path}/athletes`)).toMatchObject([
      { id: athleteId, withdrawn: false },
    ]);
  });
});

describe('anonymising', () => {
  test('leaves the name in no table', async () => {
    const { organiser, path, athletePath } = await createScoredAthlete('Žofie Wexlerová');
    const notice = {
      title: 'Zofie Wexlerova',
      body: 'Rejump for WEXLEROVÁ, Žofie.',
      priority: false,
      audience: 'all',
    };
    const slots = [{ jumperName: 'Žofie Wexlerová', position: 1 }];
    await organiser.post(`${path}/notices`, notice);
    await organiser.post(`${path}/loads`, { aircraft: 'PC-6', callTime: new Date().toISOString(), slots });
    expect(await findTablesContaining(server, 'wexlerov')).toEqual(
      expect.arrayContaining(['athletes', 'notices']),
    );
    await organiser.post(`${athletePath}/anonymise`);
    expect(await findTablesContaining(server, 'wexlerov')).toEqual([]);
  });

  test("replaces the name in a judge's reason and in an official result's jury decision", async () => {
    const sport = await createCompetition(server);
    const { organiser } = sport;
    const { path, entrantIds, sendScore, sendState } = await createDiscipline(
      sport,
      'name,r1\nUrsula Yxen,3\nEva Robles,2',
      { preset: 'points', rounds: 1 },
    );
    const reason = 'Video review for Ursula Yxen';
    await sendScore('Ursula Yxen', { round: 1, previousValue: 3, value: 2, reason });
    await organiser.post(`${path}/jury-decisions`, { entrantIds: Object.values(entrantIds), reason });
    expect((await sendState('official')).status).toBe(204);
    expect(await findTablesContaining(server, 'Yxen')).toEqual(['athletes', 'corrections', 'disciplines']);

    await organiser.post(`${sport.path}/athletes/${entrantIds['Ursula Yxen']}/anonymise`);

    expect(await findTablesContaining(server, 'Yxen')).toEqual([]);
  });

  test("replaces the name in the event's cached programme", async () => {
    const { organiser, shooting, athleteId } = await createShooter();
    const programmePath = `/events/${shooting.competition.eventId}/programme`;
    await createActivity(shooting, { title: 'Hearing of Ana Peña', startsAt: shooting.competition.startsAt });
    await server.follower.get(programmePath);
    await organiser.post(`${shooting.path}/athletes/${athleteId}/anonymise`);
    expect(await server.follower.get(programmePath)).toMatchObject([{ title: 'Hearing of Anonymous' }]);
  });

  test('keeps a longer name that starts with the same letters', async () => {
    const { organiser, path, athletePath } = await createScoredAthlete('J. (Jan) Novak');
    const notice = {
      title: 'J. (Jan) Novak and J. (Jan) Novakovic',
      body: 'Rejump',
      priority: false,
      audience: 'all',
    };
    await organiser.post(`${path}/notices`, notice);
    await organiser.post(`${athletePath}/anonymise`);
    expect(await organiser.get(`${path}/notices`)).toMatchObject([
      { title: 'Anonymous and J. (Jan) Novakovic' },
    ]);
  });

  test('changes no standing', async () => {
    const { organiser, athletePath, resultsPath } = await createScoredAthlete('Ana Peña');
    await organiser.get(resultsPath);
    await organiser.post(`${athletePath}/anonymise`);
    expect((await organiser.get(resultsPath)).results).toMatchObject([
      { entrantName: 'Anonymous', rank: 1, total: 2 },
      { entrantName: 'Eva Robles', rank: 2, total: 5 },
    ]);
  });

  test('is not undone by importing the old entry sheet', async () => {
    const { organiser, path, athletePath } = await createScoredAthlete('Olga Quintana');
    await organiser.post(`${athletePath}/anonymise`);
    await organiser.post(`${path}/entries/import`, new Blob(['Name,Bib\nOlga Quintana,1']));
    expect(await findTablesContaining(server, 'Quintana')).toEqual([]);
  });
});
