import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../dev/databases';
import { createSocketIoSocket } from '../../expo-app/services/realtime/socketIoSocket';
import { createTestDatabase, startTestServer } from '../../test/testServer';

const PHONE_COUNT = 400;
const POLL_OPTIONS = { timeout: 40_000 };

test('after a restart, 400 phones with expired tokens reconnect once each, spread out', async () => {
  const databaseUrl = await createTestDatabase();
  let server = await startTestServer({ settings: { databaseUrl } });
  let connectionTimesMs: number[] = [];
  const listener = {
    onConnect: () => connectionTimesMs.push(performance.now()),
    onDisconnect() {},
    onEvent() {},
  };
  const sockets = Array.from({ length: PHONE_COUNT }, () =>
    createSocketIoSocket(server.url, { token: 'expired' }, listener),
  );
  onTestFinished(async () => {
    for (const socket of sockets) socket.close();
    await server.stop();
    await dropDatabase(databaseUrl);
  });
  await expect.poll(() => connectionTimesMs.length, POLL_OPTIONS).toBe(PHONE_COUNT);

  connectionTimesMs = [];
  await server.stop();
  server = await startTestServer({ settings: { databaseUrl, port: server.port } });

  await expect.poll(() => connectionTimesMs.length, POLL_OPTIONS).toBe(PHONE_COUNT);
  // The first attempts are spread over 2.4 s. A slow restart sends more phones to a later, wider attempt.
  expect(Math.max(...connectionTimesMs) - Math.min(...connectionTimesMs)).toBeGreaterThan(1000);
}, 90_000);
