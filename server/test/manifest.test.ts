import { describe, expect, test } from 'vitest';
import { countQueries } from '../../test/countQueries';
import { createParticipant } from '../../test/factories';
import { createManifestDesk } from '../../test/manifestFactories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

async function subscribeToManifest(desk, client = server.follower) {
  const subscriber = await server.connectSocket(client);
  await subscriber.subscribe(desk.topic);
  return subscriber;
}

describe('load events', () => {
  test('a change sends one load with the next revision', async () => {
    const desk = await createManifestDesk(server);
    const [load] = [await desk.addLoad(), await desk.addLoad()];
    const subscriber = await subscribeToManifest(desk);
    const changedLoad = await desk.updateLoad(load, { status: 'boarding' });
    await expect
      .poll(() => subscriber.listEvents('load'))
      .toEqual([
        {
          revision: 3,
          updatedAt: changedLoad.updatedAt,
          load: { ...changedLoad, competitionId: desk.competition.id },
        },
      ]);
  });

  test('a status change takes five statements', async () => {
    const desk = await createManifestDesk(server);
    const load = await desk.updateLoad(await desk.addLoad(), { status: 'boarding' });
    expect(await countQueries(() => desk.updateLoad(load, { status: 'airborne' }))).toBeLessThanOrEqual(5);
  });
});

describe('reserved Teams', () => {
  async function createMaskedDesk() {
    const desk = await createManifestDesk(server, { reservedSections: ['teams'] });
    const { participant } = await createParticipant(server, desk.competition.id, desk.organiser);
    const slots = [
      { athleteId: (await desk.addAthlete('Ana Ruiz')).id, position: 1 },
      { jumperName: 'Jo Camera', position: 2 },
    ];
    return { desk, participant, slots };
  }

  function listNames(load) {
    return load?.slots.map(({ jumperName }) => jumperName);
  }

  test('only followers get masked names in the manifest', async () => {
    const { desk, participant, slots } = await createMaskedDesk();
    await desk.addLoad({ slots });
    expect(listNames((await desk.getManifest(participant)).loads[0])).toEqual(['Ana Ruiz', 'Jo Camera']);
    expect(listNames((await desk.getManifest()).loads[0])).toEqual(['Spain #1', 'Guest']);
  });

  test('only followers get masked names in load events', async () => {
    const { desk, participant, slots } = await createMaskedDesk();
    const subscribers = [await subscribeToManifest(desk, participant), await subscribeToManifest(desk)];
    await desk.addLoad({ slots });
    await expect
      .poll(() =>
        subscribers.map(({ listEvents }) => listEvents('load').flatMap(({ load }) => listNames(load))),
      )
      .toEqual([
        ['Ana Ruiz', 'Jo Camera'],
        ['Spain #1', 'Guest'],
      ]);
  });
});

describe('check-in', () => {
  test('the server never renews updatedAt by itself', async () => {
    const desk = await createManifestDesk(server);
    const load = await desk.addLoad();
    server.clock.advanceTime(600_000);
    expect((await desk.getManifest()).updatedAt).toBe(load.updatedAt);
  });

  test('a check-in renews updatedAt and keeps the revision', async () => {
    const desk = await createManifestDesk(server);
    await desk.addLoad();
    const before = await desk.getManifest();
    server.clock.advanceTime(30_000);
    await desk.sendCheckIn();
    const after = await desk.getManifest();
    expect(after.revision).toBe(before.revision);
    expect(Date.parse(after.updatedAt) - Date.parse(before.updatedAt)).toBeGreaterThanOrEqual(30_000);
  });

  test('a check-in is sent to subscribers with the current revision', async () => {
    const desk = await createManifestDesk(server);
    await desk.addLoad();
    const subscriber = await subscribeToManifest(desk);
    const { updatedAt } = await desk.sendCheckIn();
    await expect
      .poll(() => subscriber.listEvents('check-in'))
      .toEqual([{ competitionId: desk.competition.id, revision: 1, updatedAt }]);
  });

  test('after a check-in, reads query only the timestamp, once', async () => {
    const desk = await createManifestDesk(server);
    await desk.addLoad();
    await desk.getManifest();
    await desk.sendCheckIn();
    expect(await countQueries(() => Promise.all([desk.getManifest(), desk.getManifest()]))).toBe(1);
  });
});

describe('hold', () => {
  async function createHeldDesk() {
    const desk = await createManifestDesk(server);
    await desk.addLoad({ callTime: desk.buildCallTime(10) });
    await desk.addLoad({ callTime: desk.buildCallTime(20) });
    const { revision, hold } = await desk.organiser.put(`${desk.path}/manifest/hold`, { reason: 'wind' });
    const sendResume = (input) => desk.organiser.send('POST', `${desk.path}/manifest/resume`, input);
    return { desk, revision, hold, sendResume };
  }

  test('a hold is sent to subscribers', async () => {
    const desk = await createManifestDesk(server);
    const subscriber = await subscribeToManifest(desk);
    const hold = { reason: 'cloud', reviewAt: desk.buildCallTime(30) };
    await desk.organiser.put(`${desk.path}/manifest/hold`, hold);
    await expect.poll(() => subscriber.listEvents('hold')).toMatchObject([{ revision: 1, hold }]);
  });

  test('changing the reason keeps the start of the hold', async () => {
    const { desk, hold } = await createHeldDesk();
    await desk.organiser.put(`${desk.path}/manifest/hold`, { reason: 'airspace' });
    expect((await desk.getManifest()).hold).toEqual({ ...hold, reason: 'airspace' });
  });

  test('resuming ends the hold and shifts every waiting call in one revision', async () => {
    const { desk, revision, sendResume } = await createHeldDesk();
    await sendResume({ shiftMinutes: 25, revision });
    expect(await desk.getManifest()).toMatchObject({
      revision: revision + 1,
      hold: null,
      loads: [{ callTime: desk.buildCallTime(35) }, { callTime: desk.buildCallTime(45) }],
    });
  });

  test('resuming tells subscribers to fetch, and sends no single load', async () => {
    const { desk, sendResume } = await createHeldDesk();
    const subscriber = await subscribeToManifest(desk);
    await sendResume({ shiftMinutes: 25 });
    await desk.sendCheckIn();
    await expect.poll(() => subscriber.listEvents('check-in')).toHaveLength(1);
    expect(subscriber.listEvents('changed')).toEqual([{ topic: desk.topic }]);
    expect(subscriber.listEvents('load')).toEqual([]);
  });

  test('a repeated resume does not shift the calls twice', async () => {
    const { desk, sendResume } = await createHeldDesk();
    await sendResume({ shiftMinutes: 25 });
    expect((await sendResume({ shiftMinutes: 25 })).status).toBe(409);
    expect((await desk.getManifest()).loads[0].callTime).toBe(desk.buildCallTime(35));
  });

  test('a resume whose preview is outdated is a conflict', async () => {
    const { desk, revision, sendResume } = await createHeldDesk();
    await desk.addLoad();
    expect((await sendResume({ shiftMinutes: 25, revision })).status).toBe(409);
  });
});

describe('after the end', () => {
  test.each([
    ['GET', 'manifest'],
    ['POST', 'manifest/check-in'],
    ['POST', 'loads'],
  ])('%s %s is closed', async (method, subpath) => {
    const { organiser, path } = await createManifestDesk(server);
    await organiser.post(`${path}/close`);
    expect((await organiser.send(method, `${path}/${subpath}`)).status).toBe(410);
  });
});
