import { describe, expect, test, vi } from 'vitest';
import { countQueries } from '../../test/countQueries';
import {
  createCompetition,
  createEvent,
  createParticipant,
  createStaff,
  redeemCode,
} from '../../test/factories';
import { inviteAthlete, submitCode } from '../../test/invitations';
import { startSharedServer } from './sharedServer';

const RESERVED = { reservedSections: ['teams'] };

const server = await startSharedServer();

async function getTeamsStatus(client, { path }) {
  return (await client.send('GET', `${path}/teams`)).status;
}

async function listPersonalInvitations(client, { path }) {
  return (await client.get(`${path}/invitations`)).personalInvitations;
}

describe('shared codes', () => {
  test('a code has 10 characters without look-alikes', async () => {
    const { organiser, path } = await createCompetition(server);
    expect((await organiser.post(`${path}/codes`)).code).toMatch(/^[^01258BILOSUVZ\W]{10}$/);
  });

  test('the list counts the devices that redeemed a code', async () => {
    const { competition, organiser, path } = await createCompetition(server);
    const { codeId, code } = await createParticipant(server, competition.id, organiser);
    await submitCode(server, path, code);
    expect((await organiser.get(`${path}/invitations`)).sharedCodes).toEqual([
      { id: codeId, code, deviceCount: 2 },
    ]);
  });

  test('revocation ends the access of that code only', async () => {
    const sport = await createCompetition(server, RESERVED);
    const revoked = await createParticipant(server, sport.competition.id, sport.organiser);
    const retained = await createParticipant(server, sport.competition.id, sport.organiser);
    expect(await getTeamsStatus(revoked.participant, sport)).toBe(200);
    await sport.organiser.delete(`${sport.path}/codes/${revoked.codeId}`);
    expect(await getTeamsStatus(revoked.participant, sport)).toBe(403);
    expect(await getTeamsStatus(retained.participant, sport)).toBe(200);
  });

  test('revocation removes the subscription of an open socket', async () => {
    const { competition, organiser, path } = await createCompetition(server, RESERVED);
    const { participant, codeId } = await createParticipant(server, competition.id, organiser);
    const { subscribe, listEvents } = await server.connectSocket(participant);
    await subscribe(`teams:${competition.id}`);
    await organiser.delete(`${path}/codes/${codeId}`);
    await vi.waitFor(
      () => expect(listEvents('rights-changed')).toEqual([{ topics: [`teams:${competition.id}`] }]),
      10_000,
    );
  });

  test('a revoked code cannot be redeemed', async () => {
    const { organiser, path } = await createCompetition(server);
    const { id, code } = await organiser.post(`${path}/codes`);
    await organiser.delete(`${path}/codes/${id}`);
    expect((await submitCode(server, path, code)).status).toBe(403);
  });

  test('a code cannot be revoked through another competition', async () => {
    const { organiser, path } = await createCompetition(server);
    const other = await createCompetition(server);
    const { id } = await organiser.post(`${path}/codes`);
    expect((await other.organiser.send('DELETE', `${other.path}/codes/${id}`)).status).toBe(404);
  });
});

describe('personal codes', () => {
  test('a code opens exactly the sports of its athlete', async () => {
    const { sports } = await createEvent(server, [RESERVED, RESERVED, RESERVED]);
    const { code } = await inviteAthlete(sports.slice(0, 2));
    const { participant } = await redeemCode(server, sports[1].competition.id, code);
    expect(await Promise.all(sports.map((sport) => getTeamsStatus(participant, sport)))).toEqual([
      200, 200, 403,
    ]);
  });

  test('a code survives the deletion of the sport that issued it', async () => {
    const { sports } = await createEvent(server, [{}, {}]);
    const { code } = await inviteAthlete(sports);
    await server.database.query('DELETE FROM competitions WHERE id = $1', [sports[0].competition.id]);
    expect((await submitCode(server, sports[1].path, code)).status).toBe(200);
  });

  test('reissuing ends the access of the earlier code', async () => {
    const sport = await createCompetition(server, RESERVED);
    const { athleteId, code } = await inviteAthlete([sport]);
    const { participant } = await redeemCode(server, sport.competition.id, code);
    expect(await getTeamsStatus(participant, sport)).toBe(200);
    await sport.organiser.post(`${sport.path}/codes`, { athleteId });
    expect(await getTeamsStatus(participant, sport)).toBe(403);
  });

  test('the list reports the status of each athlete', async () => {
    const sport = await createCompetition(server);
    const { organiser, path } = sport;
    await organiser.post(`${path}/athletes`, { name: 'Ana' });
    await inviteAthlete([sport], { name: 'Ben' });
    await submitCode(server, path, (await inviteAthlete([sport], { name: 'Cem' })).code);
    await organiser.delete(`${path}/codes/${(await inviteAthlete([sport], { name: 'Dan' })).codeId}`);
    const invitations = await listPersonalInvitations(organiser, sport);
    expect(invitations.map(({ status }) => status)).toEqual(['none', 'issued', 'redeemed', 'revoked']);
  });

  test('bulk issue skips athletes with an active or a revoked code', async () => {
    const sport = await createCompetition(server);
    const { organiser, path } = sport;
    await organiser.post(`${path}/athletes`, { name: 'Ana' });
    const { code } = await inviteAthlete([sport], { name: 'Ben' });
    await organiser.delete(`${path}/codes/${(await inviteAthlete([sport], { name: 'Cem' })).codeId}`);
    await organiser.post(`${path}/codes/personal`);
    const invitations = await listPersonalInvitations(organiser, sport);
    expect(invitations.map(({ activeCode }) => activeCode?.code)).toEqual([
      expect.any(String),
      code,
      undefined,
    ]);
  });

  test('parallel bulk issues create one code per athlete', async () => {
    const { organiser, path } = await createCompetition(server);
    await organiser.post(`${path}/athletes`, { name: 'Ana' });
    const results = await Promise.all([1, 2, 3].map(() => organiser.post(`${path}/codes/personal`)));
    expect(results.map(({ issuedCount }) => issuedCount).sort()).toEqual([0, 0, 1]);
  });

  test('the query count of a bulk issue does not grow with the athlete count', async () => {
    async function countIssueQueries(athleteCount) {
      const { organiser, path } = await createCompetition(server);
      for (let index = 0; index < athleteCount; index += 1) {
        await organiser.post(`${path}/athletes`, { name: `Athlete ${index}` });
      }
      await organiser.get(path);
      return countQueries(() => organiser.post(`${path}/codes/personal`));
    }
    expect(await countIssueQueries(10)).toBe(await countIssueQueries(1));
  });

  test('no code is issued for an athlete of another competition', async () => {
    const { athleteId } = await inviteAthlete([await createCompetition(server)]);
    const { organiser, path } = await createCompetition(server);
    expect((await organiser.send('POST', `${path}/codes`, { athleteId })).status).toBe(404);
  });
});

describe("an organiser of only one of an athlete's sports", async () => {
  const { sports } = await createEvent(server, [{}, {}]);
  const { athleteId, codeId, code } = await inviteAthlete(sports);
  const organiser = await createStaff(server, sports[0].competition.id, 'organiser', 'one-sport@example.org');
  await createStaff(server, sports[1].competition.id, 'volunteer', 'one-sport@example.org');

  test('cannot read the code', async () => {
    const invitations = await listPersonalInvitations(organiser, sports[0]);
    expect(invitations).toMatchObject([{ athleteId, status: 'issued', canManage: false }]);
    expect(JSON.stringify(invitations)).not.toContain(code);
  });

  test('cannot reissue the code', async () => {
    const response = await organiser.send('POST', `${sports[0].path}/codes`, { athleteId });
    expect(response).toMatchObject({ status: 403, body: { error: { code: 'athlete_in_other_sport' } } });
  });

  test('cannot revoke the code', async () => {
    expect((await organiser.send('DELETE', `${sports[0].path}/codes/${codeId}`)).status).toBe(403);
  });
});
