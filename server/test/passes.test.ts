import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ApiClient } from '../../dev/apiClient';
import { createCompetition, createEvent } from '../../test/factories';
import { inviteAthlete, submitCode } from '../../test/invitations';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

async function createPassHolder(sports, fields = {}) {
  const invitation = await inviteAthlete(sports, fields);
  const { body: access } = await submitCode(server, sports[0].path, invitation.code);
  return {
    ...invitation,
    pass: access.pass,
    participant: new ApiClient(server.url, { accessTokens: [access.token] }),
  };
}

function checkPass({ organiser, path }, qrPayload) {
  return organiser.post(`${path}/passes/check`, { qrPayload });
}

describe('the pass of a personal code', () => {
  test('names the holder, the event, the category and the sports', async () => {
    const { event, sports } = await createEvent(server, [{ name: 'Parachuting' }, { name: 'Orienteering' }]);
    const { pass } = await createPassHolder(sports, { classes: ['women'] });
    expect(pass).toMatchObject({
      eventId: event.id,
      eventName: 'Sierra Games',
      holderName: 'Lucía Ortega',
      category: 'Women',
      sports: [{ name: 'Parachuting' }, { name: 'Orienteering' }],
    });
  });

  test('names the competition when there is no event', async () => {
    const { pass } = await createPassHolder([await createCompetition(server)]);
    expect(pass).toMatchObject({ eventId: null, eventName: 'Sierra Open', category: 'Athlete' });
  });

  test('has a payload that contains neither the code nor the token', async () => {
    const { pass, code, participant } = await createPassHolder([await createCompetition(server)]);
    expect(pass.qrPayload).not.toContain(code);
    expect(pass.qrPayload).not.toContain(participant.credentials.accessTokens[0]);
  });
});

describe('pass check', () => {
  test('returns the name and category of a valid pass', async () => {
    const sport = await createCompetition(server);
    const { pass } = await createPassHolder([sport]);
    expect(await checkPass(sport, pass.qrPayload)).toMatchObject({
      valid: true,
      isEntered: true,
      holderName: 'Lucía Ortega',
      category: 'Athlete',
    });
  });

  test('marks a holder from another sport of the event as not entered', async () => {
    const { sports } = await createEvent(server, [{}, {}]);
    const { pass } = await createPassHolder([sports[0]]);
    expect(await checkPass(sports[1], pass.qrPayload)).toMatchObject({ valid: true, isEntered: false });
  });

  test('reveals nothing about the pass of an unrelated competition', async () => {
    const { pass } = await createPassHolder([await createCompetition(server)]);
    expect(await checkPass(await createCompetition(server), pass.qrPayload)).toEqual({ valid: false });
  });

  test('rejects the pass of a reissued code', async () => {
    const sport = await createCompetition(server);
    const { pass, athleteId } = await createPassHolder([sport]);
    await sport.organiser.post(`${sport.path}/codes`, { athleteId });
    expect(await checkPass(sport, pass.qrPayload)).toEqual({ valid: false });
  });

  test('rejects generated payloads', async () => {
    const sport = await createCompetition(server);
    const payloads = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.webUrl({ withFragments: true }),
      fc.oneof(fc.uuid(), fc.string({ unit: 'binary-ascii' })).map((suffix) => `loadcall-pass:${suffix}`),
    );
    await fc.assert(
      fc.asyncProperty(payloads, async (payload) => {
        expect(await checkPass(sport, payload)).toEqual({ valid: false });
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('pass sync', () => {
  test('returns the current teams of the holder', async () => {
    const sport = await createCompetition(server);
    const { participant, athleteId } = await createPassHolder([sport]);
    const team = await sport.organiser.post(`${sport.path}/teams`, {
      name: 'Spain',
      category: 'Open',
      athleteIds: [athleteId],
    });
    expect((await participant.post('/passes/sync')).passes).toMatchObject([{ teamIds: [team.id] }]);
  });

  test('reports the payload of a revoked code', async () => {
    const sport = await createCompetition(server);
    const { participant, pass, codeId } = await createPassHolder([sport]);
    await sport.organiser.delete(`${sport.path}/codes/${codeId}`);
    expect(await participant.post('/passes/sync', { qrPayloads: [pass.qrPayload] })).toEqual({
      passes: [],
      revokedPayloads: [pass.qrPayload],
    });
  });

  test('neither revokes nor returns a valid pass without its token', async () => {
    const { pass } = await createPassHolder([await createCompetition(server)]);
    expect(await server.follower.post('/passes/sync', { qrPayloads: [pass.qrPayload] })).toEqual({
      passes: [],
      revokedPayloads: [],
    });
  });
});
