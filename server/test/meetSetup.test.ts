import { MAX_EVENT_SPORT_COUNT } from '@loadcall/shared/constants/competition';
import { DAY_MS } from '@loadcall/shared/constants/durations';
import { describe, expect, test } from 'vitest';
import {
  createAdministrator,
  createCompetition,
  createEvent,
  createParticipant,
  createStaff,
} from '../../test/factories';
import { findTablesContaining } from './findTablesContaining';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

describe('deleting', () => {
  test('requires the name', async () => {
    const { organiser, path } = await createCompetition(server);
    const { body } = await organiser.send('DELETE', path, { name: 'Sierra' });
    expect(body.error.code).toBe('name_mismatch');
  });

  test('a competition leaves no row that refers to it', async () => {
    const { competition, organiser, path } = await createCompetition(server);
    await organiser.post(`${path}/entries/import`, new Blob(['Name,Team\nAna,Spain']));
    await createParticipant(server, competition.id, organiser);
    await organiser.delete(path, { name: 'sierra open' });
    expect((await server.follower.send('GET', path)).status).toBe(404);
    expect(await findTablesContaining(server, competition.id)).toEqual([]);
  });

  test('a sport deletes only the athletes who are in no other sport', async () => {
    const { organiser, sports } = await createEvent(server, [{ name: 'Style' }, { name: 'Rifle' }]);
    const sheet = 'Name,Sport\nAna Zubiri,Style\nEva Robles,Style + Rifle';
    await organiser.post(`${sports[0].path}/entries/import`, new Blob([sheet]));
    await organiser.delete(sports[0].path, { name: 'Style' });
    expect(await organiser.get(`${sports[1].path}/athletes`)).toMatchObject([{ name: 'Eva Robles' }]);
    expect(await findTablesContaining(server, 'Zubiri')).toEqual([]);
  });

  test('an event deletes its sports', async () => {
    const { event, organiser, path, sports } = await createEvent(server, [{}]);
    await organiser.delete(path, { name: event.name });
    expect((await server.follower.send('GET', sports[0].path)).status).toBe(404);
  });

  test('an event is refused to the organiser of one of its sports', async () => {
    const { event, path, sports } = await createEvent(server, [{}, {}]);
    const organiser = await createStaff(server, sports[0].competition.id, 'organiser');
    expect((await organiser.send('DELETE', path, { name: event.name })).status).toBe(403);
  });
});

describe('event dates', () => {
  test('closing an event ends its sports', async () => {
    const { organiser, path } = await createEvent(server, [{}]);
    expect(await organiser.post(`${path}/close`)).toMatchObject({
      status: 'ended',
      sports: [{ status: 'ended' }],
    });
  });

  test('a new sport that ends after its event extends the event', async () => {
    const { event, organiser, path } = await createEvent(server, []);
    const endsAt = new Date(Date.parse(event.endsAt) + DAY_MS).toISOString();
    await createCompetition(server, { eventId: event.id, endsAt }, organiser);
    expect(await organiser.get(path)).toMatchObject({ endsAt });
  });

  test('an event refuses a sport beyond its limit', async () => {
    const { event, organiser } = await createEvent(server, Array(MAX_EVENT_SPORT_COUNT).fill({}));
    await expect(createCompetition(server, { eventId: event.id }, organiser)).rejects.toThrow('too_large');
  });

  test('extending a sport extends its event', async () => {
    const { event, organiser, path, sports } = await createEvent(server, [{}]);
    const endsAt = new Date(Date.parse(event.endsAt) + DAY_MS).toISOString();
    await organiser.patch(sports[0].path, { endsAt });
    expect(await organiser.get(path)).toMatchObject({ endsAt });
  });
});

describe('time zones', () => {
  test('the list names countries and cities', async () => {
    const administrator = await createAdministrator(server);
    expect(await administrator.get('/time-zones')).toContainEqual({
      name: 'Asia/Qatar',
      countryName: 'Qatar',
      mainCities: expect.arrayContaining(['Doha']),
    });
  });

  test('offsets are given for a zone and dates', async () => {
    const administrator = await createAdministrator(server);
    const zone = await administrator.get(
      '/time-zones/offsets?timeZone=Asia/Kolkata&firstDate=2027-05-01&lastDate=2027-05-01',
    );
    expect(zone).toMatchObject([{ offsetMinutes: 330 }]);
  });
});

describe('the organise summary', () => {
  test('counts what is set up', async () => {
    const { organiser, path } = await createCompetition(server);
    await organiser.post(`${path}/entries/import`, new Blob(['Name,Team\nAna,Spain\nEva,Spain']));
    await organiser.post(`${path}/codes`);
    expect(await organiser.get(`${path}/organise`)).toMatchObject({
      athleteCount: 2,
      teamCount: 1,
      invitationCodeCount: 1,
      disciplineCount: 0,
    });
  });

  test('counts a priority notice that an athlete has not confirmed', async () => {
    const { organiser, path } = await createCompetition(server);
    await organiser.post(`${path}/athletes`, { name: 'Ana' });
    await organiser.post(`${path}/notices`, {
      title: 'Briefing',
      body: 'At 08:00',
      priority: true,
      audience: 'all',
    });
    expect((await organiser.get(`${path}/organise`)).unconfirmedNoticeCount).toBe(1);
  });

  test('counts a thread that waits for an answer', async () => {
    const { competition, organiser, path } = await createCompetition(server);
    const { participant } = await createParticipant(server, competition.id, organiser);
    const [channel] = await participant.get(`${path}/channels`);
    const { socket } = await server.connectSocket(participant);
    await socket.emitWithAck('message', { channelId: channel.id, text: 'When is lunch?', clientId: 'first' });
    expect((await organiser.get(`${path}/organise`)).unansweredThreadCount).toBe(1);
  });
});
