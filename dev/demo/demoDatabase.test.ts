import { expect, onTestFinished, test } from 'vitest';
import { createAdministrator, createCompetition } from '../../test/factories';
import { startTestServer } from '../../test/testServer';
import { prepareDemoDatabase } from './demoDatabase';
import { seedDemo } from './seedDemo';

async function startEmptyServer() {
  const server = await startTestServer();
  onTestFinished(server.stop);
  return server;
}

test('the demo refuses a database that is in real use', async () => {
  const server = await startEmptyServer();
  await createAdministrator(server);
  await expect(prepareDemoDatabase(server.databaseUrl)).rejects.toThrow('holds real data');
});

test('a restart keeps what the user added and seeds nothing twice', async () => {
  const server = await startEmptyServer();
  await prepareDemoDatabase(server.databaseUrl);
  const { competitionIds } = await seedDemo(server.context, server.url);
  const { competition } = await createCompetition(server);

  await prepareDemoDatabase(server.databaseUrl);
  await seedDemo(server.context, server.url);
  const rows = await server.database.query('SELECT id FROM competitions ORDER BY created_at');
  expect(rows.map(({ id }) => id)).toEqual([...competitionIds, competition.id]);
}, 180_000);
