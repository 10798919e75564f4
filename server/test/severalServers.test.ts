import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../dev/apiClient';
import { dropDatabase } from '../../dev/databases';
import { startDatabaseProxy } from '../../test/databaseProxy';
import { createCompetition, createParticipant } from '../../test/factories';
import { createTestDatabase, startTestServer } from '../../test/testServer';

const first = await startTestServer();
const proxy = await startDatabaseProxy(first.databaseUrl);
const second = await startTestServer({ settings: { databaseUrl: proxy.databaseUrl } });

afterAll(async () => {
  await second.stop();
  proxy.stop();
  await first.stop();
});

function connectToSecond(client) {
  return new ApiClient(second.url, client.credentials);
}

function postLoad(organiser, path) {
  const slots = [{ jumperName: 'Ana Ruiz', position: 1 }];
  return organiser.post(`${path}/loads`, { aircraft: 'CASA 212', callTime: new Date().toISOString(), slots });
}

async function getStatus(client, path) {
  return (await client.send('GET', path)).status;
}

async function cutDatabase() {
  proxy.cutConnections();
  onTestFinished(restoreDatabase);
  await expect.poll(() => getStatus(second.follower, '/health')).toBe(503);
}

async function restoreDatabase() {
  proxy.restoreConnections();
  await expect.poll(() => getStatus(second.follower, '/health')).toBe(200);
}

describe('a change on one server', () => {
  test("reaches the other server's sockets", async () => {
    const { competition, organiser, path } = await createCompetition(first);
    const follower = await second.connectSocket();
    await follower.subscribe(`manifest:${competition.id}`);
    const load = await postLoad(organiser, path);
    await expect.poll(() => follower.listEvents('load')).toMatchObject([{ load: { id: load.id } }]);
  });

  test("replaces the other server's cached body", async () => {
    const { organiser, path } = await createCompetition(first);
    await second.follower.get(`${path}/manifest`);
    await postLoad(organiser, path);
    await expect.poll(async () => (await second.follower.get(`${path}/manifest`)).loads).toHaveLength(1);
  });

  test('reserves a section on the other server', async () => {
    const { organiser, path } = await createCompetition(first);
    await second.follower.get(`${path}/manifest`);
    await organiser.patch(path, { reservedSections: ['manifest'] });
    await expect.poll(() => getStatus(second.follower, `${path}/manifest`)).toBe(403);
  });

  test('revokes a token on the other server', async () => {
    const { competition, organiser, path } = await createCompetition(first, {
      reservedSections: ['manifest'],
    });
    const { participant, codeId } = await createParticipant(first, competition.id, organiser);
    await connectToSecond(participant).get(`${path}/manifest`);
    await organiser.delete(`${path}/codes/${codeId}`);
    await expect.poll(() => getStatus(connectToSecond(participant), `${path}/manifest`)).toBe(403);
  });

  test('locks a device out on the other server', async () => {
    const { path } = await createCompetition(first);
    const attempt = { code: 'WRONGCODE1', deviceId: randomUUID() };
    for (let index = 0; index < 5; index += 1) await first.follower.send('POST', `${path}/access`, attempt);
    expect((await second.follower.send('POST', `${path}/access`, attempt)).status).toBe(429);
  });
});

describe('a database outage', () => {
  test('answers 503 to valid credentials, also for cached data', async () => {
    const { organiser, path } = await createCompetition(first, { reservedSections: ['manifest'] });
    await connectToSecond(organiser).get(`${path}/manifest`);
    await cutDatabase();
    expect(await getStatus(connectToSecond(organiser), `${path}/manifest`)).toBe(503);
  });

  test('is reported to open sockets, and so is its end', async () => {
    const follower = await second.connectSocket();
    await cutDatabase();
    await expect.poll(() => follower.listEvents('availability').at(-1)).toEqual({ isAvailable: false });
    await restoreDatabase();
    await expect.poll(() => follower.listEvents('availability').at(-1)).toEqual({ isAvailable: true });
  });

  test('leaves no stale body in the cache', async () => {
    const { organiser, path } = await createCompetition(first);
    await second.follower.get(`${path}/manifest`);
    await cutDatabase();
    await postLoad(organiser, path);
    await restoreDatabase();
    expect((await second.follower.get(`${path}/manifest`)).loads).toHaveLength(1);
  });

  test('keeps valid subscriptions', async () => {
    const { competition, organiser, path } = await createCompetition(first);
    const follower = await second.connectSocket();
    await follower.subscribe(`manifest:${competition.id}`);
    await cutDatabase();
    await restoreDatabase();
    await expect
      .poll(async () => {
        await organiser.post(`${path}/manifest/check-in`);
        return follower.listEvents('check-in').length;
      })
      .toBeGreaterThan(0);
  });

  test('ends the subscription of a token that was revoked meanwhile', async () => {
    const { competition, organiser, path } = await createCompetition(first, {
      reservedSections: ['manifest'],
    });
    const { participant, codeId } = await createParticipant(first, competition.id, organiser);
    const topic = `manifest:${competition.id}`;
    const connection = await second.connectSocket(participant);
    await connection.subscribe(topic);
    await cutDatabase();
    await organiser.delete(`${path}/codes/${codeId}`);
    await restoreDatabase();
    await postLoad(connectToSecond(organiser), path);

    expect(await connection.subscribe(topic)).toMatchObject({ ok: false });
    expect(connection.listEvents('rights-changed')).toEqual([{ topics: [topic] }]);
    expect(connection.listEvents('load')).toEqual([]);
  });
});

test('two servers that start together run each migration once', async () => {
  const settings = { databaseUrl: await createTestDatabase() };
  const servers = await Promise.all([startTestServer({ settings }), startTestServer({ settings })]);
  const migrations = await servers[0].database.query('SELECT name FROM migrations');
  await Promise.all(servers.map((server) => server.stop()));
  await dropDatabase(settings.databaseUrl);
  expect(migrations).toHaveLength(readdirSync(new URL('../migrations', import.meta.url)).length);
});
