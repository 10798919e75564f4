import { once } from 'node:events';
import http from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../dev/apiClient';
import { createCompetition, createParticipant } from '../../test/factories';
import { NOTICE_INPUT, publishNotice } from '../../test/messagingFactories';
import { startServerProcess } from '../../test/serverProcess';
import { startSharedServer } from './sharedServer';

// Sets up and inspects the database that the processes under test share with it.
const server = await startSharedServer();

async function startProcess() {
  const serverProcess = await startServerProcess({ DATABASE_URL: server.databaseUrl });
  onTestFinished(() => serverProcess.stop());
  return serverProcess;
}

test('a missing DATABASE_URL is reported by name', async () => {
  await expect(startServerProcess({})).rejects.toThrow(/Invalid settings[^]*DATABASE_URL/);
});

test('a database that refuses the connection is reported without a stack trace', async () => {
  const error = await startServerProcess({ DATABASE_URL: `${server.databaseUrl}_missing` }).catch(
    (error) => error,
  );
  expect(error.message).toMatch(/^Cannot connect to PostgreSQL.*\n.*DATABASE_URL.*\n$/);
});

test('every acknowledged write survives SIGKILL', async () => {
  const setup = await createCompetition(server);
  const { path } = setup;
  const [channel] = await setup.organiser.get(`${path}/channels`);
  const discipline = await setup.organiser.post(`${path}/disciplines`, {
    name: 'Accuracy',
    preset: 'accuracy',
  });
  const serverProcess = await startProcess();
  const organiser = new ApiClient(serverProcess.url, setup.organiser.credentials);
  const acknowledgedKeys = [];

  async function writeUntilKilled(writerIndex) {
    for (let index = 0; index < 500; index += 1) {
      const name = `Jumper ${writerIndex}-${index}`;
      const { credentials } = (await createParticipant(server, setup.competition.id, setup.organiser))
        .participant;
      const participant = new ApiClient(serverProcess.url, credentials);
      const load = await organiser.post(`${path}/loads`, {
        aircraft: 'CASA',
        callTime: new Date().toISOString(),
        slots: [],
      });
      acknowledgedKeys.push(`load ${load.id}`);
      await organiser.post(
        `${path}/disciplines/${discipline.id}/scores/import`,
        new Blob([`name,r1\n${name},2`], { type: 'text/csv' }),
      );
      acknowledgedKeys.push(`score ${name}`);
      const message = await participant.post(`${path}/channels/${channel.id}/messages`, {
        text: name,
        clientId: name,
      });
      acknowledgedKeys.push(`message ${message.id}`);
      const notice = await publishNotice(organiser, path, { priority: true });
      await participant.post(`${path}/notices/${notice.id}/read`);
      acknowledgedKeys.push(`confirmation ${notice.id}`);
    }
  }
  const writers = Promise.allSettled([0, 1, 2].map(writeUntilKilled));
  await expect.poll(() => acknowledgedKeys.length, { interval: 5 }).toBeGreaterThan(40);
  await serverProcess.stop('SIGKILL');
  await writers;

  const rows = await server.database.query(
    `SELECT 'load ' || id AS key FROM loads
     UNION SELECT 'score ' || name FROM scores JOIN athletes ON athletes.id = entrant_id
     UNION SELECT 'message ' || id FROM messages
     UNION SELECT 'confirmation ' || notice_id FROM notice_reads`,
  );
  expect(rows.map(({ key }) => key)).toEqual(expect.arrayContaining(acknowledgedKeys));
});

test('SIGTERM lets a request in progress finish', async () => {
  const { organiser, path } = await createCompetition(server);
  const serverProcess = await startProcess();
  const request = http.request(`${serverProcess.url}/api${path}/notices`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${organiser.credentials.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exited = serverProcess.stop('SIGTERM');
  await expect.poll(() => fetch(`${serverProcess.url}/api/health`).catch(() => 'refused')).toBe('refused');
  const [response] = await once(request.end(JSON.stringify(NOTICE_INPUT)), 'response');

  expect(response.resume().statusCode).toBe(201);
  expect(await exited).toBe(0);
});
