import { describe, expect, test } from 'vitest';
import { createEvent, createStaff, redeemCode } from '../../test/factories';
import { createChannelFixture, publishNotice } from '../../test/messagingFactories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

async function createNoticeFixture(fields = {}) {
  const fixture = await createChannelFixture(server);
  const notice = await publishNotice(fixture.organiser, fixture.path, { priority: true, ...fields });
  return { ...fixture, notice, noticePath: `${fixture.path}/notices/${notice.id}` };
}

/** Returns a function that redeems the athlete's personal code on a new device. */
async function addAthlete({ competition, organiser, path }, name, delegation) {
  const athlete = await organiser.post(`${path}/athletes`, { name, delegation });
  const { code } = await organiser.post(`${path}/codes`, { athleteId: athlete.id });
  return async () => (await redeemCode(server, competition.id, code)).participant;
}

describe('confirming', () => {
  test('a repeat returns the first NoticeRead', async () => {
    const { participant, notice, noticePath } = await createNoticeFixture();
    const firstRead = await participant.post(`${noticePath}/read`);
    server.clock.advanceTime(60_000);
    expect(firstRead).toMatchObject({ noticeId: notice.id, deviceId: expect.any(String) });
    expect(await participant.post(`${noticePath}/read`)).toEqual(firstRead);
  });

  test('a notice that is not priority cannot be confirmed', async () => {
    const { participant, noticePath } = await createNoticeFixture({ priority: false });
    expect((await participant.send('POST', `${noticePath}/read`, {})).status).toBe(400);
  });

  test('a follower cannot confirm', async () => {
    const { noticePath } = await createNoticeFixture();
    expect((await server.follower.send('POST', `${noticePath}/read`, {})).status).toBe(403);
  });

  test('a participant cannot confirm another competition’s notice', async () => {
    const { notice } = await createNoticeFixture();
    const { participant, path } = await createChannelFixture(server);
    expect((await participant.send('POST', `${path}/notices/${notice.id}/read`, {})).status).toBe(404);
  });

  test('a confirmation of an earlier wording does not confirm the amended notice', async () => {
    const { organiser, participant, path, noticePath } = await createNoticeFixture();
    await organiser.patch(noticePath, { body: 'Hangar 3' });
    const response = await participant.send('POST', `${noticePath}/read`, { version: 1 });
    expect(response.body.error.code).toBe('notice_amended');
    expect(await organiser.get(`${path}/confirmations`)).toMatchObject([{ anonymousCount: 0 }]);
  });
});

describe('who has not confirmed', () => {
  test('counts an athlete with two devices once, and a shared code separately', async () => {
    const fixture = await createNoticeFixture();
    const addDevice = await addAthlete(fixture, 'Ana', 'Spain');
    await addAthlete(fixture, 'Bruno', 'Italy');
    for (const device of [await addDevice(), await addDevice(), fixture.participant]) {
      await device.post(`${fixture.noticePath}/read`);
    }
    expect(await fixture.organiser.get(`${fixture.path}/confirmations`)).toMatchObject([
      { athleteCount: 2, confirmedAthleteCount: 1, anonymousCount: 1 },
    ]);
  });

  test('lists the missing athletes by delegation', async () => {
    const fixture = await createNoticeFixture();
    await addAthlete(fixture, 'Ana', 'Spain');
    await addAthlete(fixture, 'Bruno', 'Italy');
    const addDevice = await addAthlete(fixture, 'Carla', 'Italy');
    await (await addDevice()).post(`${fixture.noticePath}/read`);
    expect(await fixture.organiser.get(`${fixture.noticePath}/unconfirmed`)).toMatchObject([
      { name: 'Bruno', delegation: 'Italy' },
      { name: 'Ana', delegation: 'Spain' },
    ]);
  });

  test('lists an athlete again after an amendment', async () => {
    const fixture = await createNoticeFixture();
    const addDevice = await addAthlete(fixture, 'Ana', 'Spain');
    await (await addDevice()).post(`${fixture.noticePath}/read`);
    await fixture.organiser.patch(fixture.noticePath, { title: 'Briefing cancelled' });
    expect(await fixture.organiser.get(`${fixture.noticePath}/unconfirmed`)).toMatchObject([{ name: 'Ana' }]);
  });

  test('covers only the organiser’s own sports for a notice of the whole event', async () => {
    const { organiser, path, sports } = await createEvent(server, [{}, {}]);
    await addAthlete(sports[0], 'Ana', 'Spain');
    await addAthlete(sports[1], 'Bruno', 'Italy');
    const notice = await publishNotice(organiser, path, { priority: true });
    const sportOrganiser = await createStaff(server, sports[0].competition.id, 'organiser');
    const reportPath = `${sports[0].path}/notices/${notice.id}/unconfirmed`;
    expect(await organiser.get(reportPath)).toHaveLength(2);
    expect(await sportOrganiser.get(reportPath)).toMatchObject([{ name: 'Ana' }]);
  });
});
