import { describe, expect, test } from 'vitest';
import { createCompetition, createEvent, createStaff } from '../../test/factories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

describe('competition records', () => {
  test('the creator becomes the organiser', async () => {
    const { competition, organiser } = await createCompetition(server);
    const { account } = await organiser.get('/viewer');
    expect(account.roles).toEqual([{ competitionId: competition.id, role: 'organiser' }]);
  });

  test('a misspelled time zone is rejected', async () => {
    const { organiser, path } = await createCompetition(server);
    const response = await organiser.send('PATCH', path, { timeZone: 'Europe/Madird' });
    expect(response).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringContaining('timeZone') } },
    });
  });

  test('an end before the start is rejected', async () => {
    const { organiser, path } = await createCompetition(server);
    const response = await organiser.send('PATCH', path, { endsAt: '2001-01-01T00:00:00Z' });
    expect(response.body.error.code).toBe('end_before_start');
  });

  test('a partial update keeps the other fields', async () => {
    const { organiser, path } = await createCompetition(server, {
      reservedSections: ['teams'],
      listed: false,
    });
    await organiser.patch(path, { name: 'Renamed' });
    expect(await server.follower.get(path)).toMatchObject({
      name: 'Renamed',
      reservedSections: ['teams'],
      listed: false,
    });
  });

  test('closing an upcoming competition ends it', async () => {
    const { organiser, path } = await createCompetition(server, {
      startsAt: '2090-01-01T00:00:00Z',
      endsAt: '2090-01-02T00:00:00Z',
    });
    expect(await organiser.post(`${path}/close`)).toMatchObject({ status: 'ended' });
  });

  test('access is checked before input', async () => {
    const { competition, path } = await createCompetition(server);
    const volunteer = await createStaff(server, competition.id, 'volunteer');
    const malformedBody = new Blob(['{'], { type: 'application/json' });
    expect((await volunteer.send('PATCH', path, malformedBody)).status).toBe(403);
  });

  test('an unchanged record is a 304', async () => {
    const { path } = await createCompetition(server);
    const { headers } = await server.follower.send('GET', path);
    const response = await server.follower.send('GET', path, undefined, {
      'if-none-match': headers.get('etag'),
    });
    expect(response.status).toBe(304);
  });
});

describe('search', () => {
  async function searchNames(query) {
    const { competitions, events } = await server.follower.get(`/search?q=${encodeURIComponent(query)}`);
    return [...competitions, ...events].map(({ name }) => name);
  }

  test('ignores case and accents', async () => {
    await createCompetition(server, { name: 'Prostějov Cup' });
    expect(await searchNames('PROSTEJOV')).toEqual(['Prostějov Cup']);
  });

  test('an empty query omits ended competitions', async () => {
    await createCompetition(server, { name: 'Current Cup' });
    await createCompetition(server, {
      name: 'Past Cup',
      startsAt: '2020-01-01T00:00:00Z',
      endsAt: '2020-01-02T00:00:00Z',
    });
    const names = await searchNames('');
    expect(names).toContain('Current Cup');
    expect(names).not.toContain('Past Cup');
  });

  test('omits unlisted competitions and events with only unlisted sports', async () => {
    await createEvent(server, [{ name: 'Covert Jump', listed: false }], { name: 'Covert Games' });
    expect(await searchNames('covert')).toEqual([]);
  });
});

describe('subscriptions', () => {
  test('a change of the record is announced', async () => {
    const { competition, organiser, path } = await createCompetition(server);
    const topic = `competition:${competition.id}`;
    const follower = await server.connectSocket();
    await follower.subscribe(topic);
    await organiser.post(`${path}/close`);
    await expect.poll(() => follower.listEvents('changed')).toEqual([{ topic }]);
  });

  test("reserving a section ends a follower's open subscription", async () => {
    const { competition, organiser, path } = await createCompetition(server);
    const topic = `results:${competition.id}`;
    const follower = await server.connectSocket();
    await follower.subscribe(topic);
    await organiser.patch(path, { reservedSections: ['results'] });
    await expect.poll(() => follower.listEvents('rights-changed')).toEqual([{ topics: [topic] }]);
  });

  test('the manifest topic of an ended competition is rejected', async () => {
    const { competition, organiser, path } = await createCompetition(server);
    await organiser.post(`${path}/close`);
    const follower = await server.connectSocket();
    expect(await follower.subscribe(`manifest:${competition.id}`)).toMatchObject({
      ok: false,
      error: { code: 'closed' },
    });
  });

  test.each([null, 7, 'manifest', 'constructor:00000000-0000-0000-0000-000000000000'])(
    'the malformed topic %j is rejected',
    async (topic) => {
      const follower = await server.connectSocket();
      expect(await follower.subscribe(topic)).toMatchObject({ ok: false, error: { code: 'invalid_input' } });
    },
  );
});
