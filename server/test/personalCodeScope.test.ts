import { describe, expect, test } from 'vitest';
import { createEvent, createStaff, redeemCode } from '../../test/factories';
import { inviteAthlete, submitCode } from '../../test/invitations';
import { startSharedServer } from './sharedServer';

const RESERVED = { reservedSections: ['teams'] };

const server = await startSharedServer();

/** A parachutist with a redeemed code. `director` organises both sports, and `clerk` only parachuting. */
async function createParachutist() {
  const { organiser: director, sports } = await createEvent(server, [RESERVED, RESERVED]);
  const [parachuting, shooting] = sports;
  const clerk = await createStaff(server, parachuting.competition.id, 'organiser');
  const { athleteId, code } = await inviteAthlete([parachuting], { name: 'Ana Peña', bib: '7' });
  const { participant } = await redeemCode(server, parachuting.competition.id, code);

  async function listTeamsStatuses(client = participant) {
    const responses = await Promise.all(sports.map(({ path }) => client.send('GET', `${path}/teams`)));
    return responses.map(({ status }) => status);
  }
  return { director, clerk, participant, parachuting, shooting, athleteId, code, listTeamsStatuses };
}

async function createParachutistWithRestrictedCode() {
  const fixture = await createParachutist();
  await fixture.clerk.get(`${fixture.parachuting.path}/invitations`);
  await fixture.director.post(`${fixture.shooting.path}/athletes`, { athleteId: fixture.athleteId });
  return fixture;
}

test('a code opens a further sport if only organisers of that sport have read it', async () => {
  const { director, parachuting, shooting, athleteId, listTeamsStatuses } = await createParachutist();
  await director.get(`${parachuting.path}/invitations`);
  await director.post(`${shooting.path}/athletes`, { athleteId });
  expect(await listTeamsStatuses()).toEqual([200, 200]);
});

describe('a code read by someone who does not organise a further sport', () => {
  test('keeps only its earlier sport on a device that redeemed it', async () => {
    const { listTeamsStatuses } = await createParachutistWithRestrictedCode();
    expect(await listTeamsStatuses()).toEqual([200, 403]);
  });

  test('cannot be redeemed in the further sport', async () => {
    const { shooting, code } = await createParachutistWithRestrictedCode();
    expect((await submitCode(server, shooting.path, code)).status).toBe(403);
  });

  test('keeps its pass', async () => {
    const { participant, parachuting } = await createParachutistWithRestrictedCode();
    const { passes } = await participant.post('/passes/sync');
    expect(passes).toMatchObject([{ sports: [{ id: parachuting.competition.id }] }]);
  });

  test('is restricted when that person issued it', async () => {
    const { director, clerk, parachuting, shooting, athleteId } = await createParachutist();
    const { code } = await clerk.post(`${parachuting.path}/codes`, { athleteId });
    await director.post(`${shooting.path}/athletes`, { athleteId });
    expect((await submitCode(server, shooting.path, code)).status).toBe(403);
  });

  test('is restricted when an entry sheet adds the sport', async () => {
    const { director, clerk, parachuting, shooting, listTeamsStatuses } = await createParachutist();
    await clerk.get(`${parachuting.path}/invitations`);
    const summary = await director.post(
      `${shooting.path}/entries/import`,
      new Blob(['Name,Bib\nAna Peña,7']),
    );
    expect(summary.athleteCounts.entered).toBe(1);
    expect(await listTeamsStatuses()).toEqual([200, 403]);
  });

  test('gets a successor for both sports from a bulk issue, and stays valid', async () => {
    const { director, shooting, listTeamsStatuses } = await createParachutistWithRestrictedCode();
    await director.post(`${shooting.path}/codes/personal`);
    const [{ activeCode }] = (await director.get(`${shooting.path}/invitations`)).personalInvitations;
    const { participant } = await redeemCode(server, shooting.competition.id, activeCode.code);
    expect(await listTeamsStatuses(participant)).toEqual([200, 200]);
    expect(await listTeamsStatuses()).toEqual([200, 403]);
  });

  test('is revoked together with its successor', async () => {
    const { director, shooting, athleteId, listTeamsStatuses } = await createParachutistWithRestrictedCode();
    const { id } = await director.post(`${shooting.path}/codes`, { athleteId });
    expect(await listTeamsStatuses()).toEqual([200, 403]);
    await director.delete(`${shooting.path}/codes/${id}`);
    expect(await listTeamsStatuses()).toEqual([403, 403]);
  });
});
