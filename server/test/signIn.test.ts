import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { DAY_MS, MINUTE_MS } from '@loadcall/shared/constants/durations';
import { describe, expect, test, vi } from 'vitest';
import { ApiClient } from '../../dev/apiClient';
import { createAdministrator } from '../../test/factories';
import { startSharedServer } from './sharedServer';

const WRONG_CODE = 'AAAAAAAAAA';

const server = await startSharedServer();

async function createAccount() {
  const email = `${randomUUID()}@example.org`;
  return { email, client: await createAdministrator(server, email) };
}

async function requestCode(email) {
  const mailIndex = server.sentMails.length;
  await server.follower.post('/auth/code', { email });
  const mail = await vi.waitUntil(
    () => server.sentMails.slice(mailIndex).find(({ to }) => to === email),
    10_000,
  );
  return mail.text.match(/^[A-Z0-9]{10}$/m)[0];
}

function signIn(email, code) {
  return server.follower.send('POST', '/auth/login', { email, code });
}

function submitWrongCodes(email, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => signIn(email, WRONG_CODE)));
}

describe('a mailed sign-in code', () => {
  test('starts a session', async () => {
    const { email } = await createAccount();
    const { body } = await signIn(email, await requestCode(email));
    const viewer = await new ApiClient(server.url, { token: body.token }).get('/viewer');
    expect(viewer.account.email).toBe(email);
  });

  test('is accepted in any letter case, like its address', async () => {
    const { email } = await createAccount();
    const code = await requestCode(email);
    expect((await signIn(email.toUpperCase(), ` ${code.toLowerCase()} `)).status).toBe(200);
  });

  test('works once, also for parallel requests', async () => {
    const { email } = await createAccount();
    const code = await requestCode(email);
    const responses = await Promise.all([signIn(email, code), signIn(email, code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  test('expires after 10 minutes', async () => {
    const { email } = await createAccount();
    const code = await requestCode(email);
    server.clock.advanceTime(10 * MINUTE_MS);
    expect((await signIn(email, code)).status).toBe(403);
  });

  test.each([
    [4, 200],
    [5, 403],
  ])('after %i wrong attempts gets status %i', async (attemptCount, expectedStatus) => {
    const { email } = await createAccount();
    const code = await requestCode(email);
    await submitWrongCodes(email, attemptCount);
    expect((await signIn(email, code)).status).toBe(expectedStatus);
  });

  test('is replaced by a resent code', async () => {
    const { email } = await createAccount();
    const firstCode = await requestCode(email);
    const secondCode = await requestCode(email);
    expect((await signIn(email, firstCode)).status).toBe(403);
    expect((await signIn(email, secondCode)).status).toBe(200);
  });

  test('does not replace a code that an administrator issued', async () => {
    const { email, client } = await createAccount();
    const { code } = await client.post('/admin/sign-in-codes', { email });
    await requestCode(email);
    expect((await signIn(email, code)).status).toBe(200);
  });

  test('does not open another account', async () => {
    const [first, second] = [await createAccount(), await createAccount()];
    expect((await signIn(second.email, await requestCode(first.email))).status).toBe(403);
  });

  test('is neither stored nor logged as plain text', async () => {
    const code = await requestCode((await createAccount()).email);
    const rows = await server.database.query('SELECT * FROM sign_in_codes');
    expect(JSON.stringify([rows, server.logLines])).not.toContain(code);
  });
});

describe('an unknown address', () => {
  test('gets the same response to a code request as a known one', async () => {
    const known = await server.follower.send('POST', '/auth/code', { email: (await createAccount()).email });
    const unknown = await server.follower.send('POST', '/auth/code', { email: 'unknown@example.org' });
    expect([known.status, unknown.status]).toEqual([202, 202]);
    expect(unknown.body).toEqual(known.body);
  });

  test('gets the same refusal as a wrong code', async () => {
    const known = await signIn((await createAccount()).email, WRONG_CODE);
    expect((await signIn('unknown@example.org', WRONG_CODE)).body).toEqual(known.body);
  });

  test('is limited to five code requests, like a known one', async () => {
    const responses = await Promise.all(
      Array.from({ length: 6 }, () =>
        server.follower.send('POST', '/auth/code', { email: 'limited@example.org' }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([202, 202, 202, 202, 202, 429]);
  });
});

describe('a session', () => {
  test('ends on sign-out', async () => {
    const { client } = await createAccount();
    await client.post('/auth/logout');
    expect((await client.send('GET', '/admin/catalog')).status).toBe(401);
  });

  test('survives a sign-out on another device', async () => {
    const { email, client } = await createAccount();
    await (await createAdministrator(server, email)).post('/auth/logout');
    expect((await client.send('GET', '/admin/catalog')).status).toBe(200);
  });

  test('expires after 30 days', async () => {
    const { client } = await createAccount();
    await client.get('/admin/catalog');
    server.clock.advanceTime(30 * DAY_MS);
    expect((await client.send('GET', '/admin/catalog')).status).toBe(401);
  });

  test('is stored without its token', async () => {
    const { client } = await createAccount();
    expect(JSON.stringify(await server.database.query('SELECT * FROM sessions'))).not.toContain(
      client.credentials.token,
    );
  });
});

describe('npm run admin', () => {
  function runAdminCommand(...commandArguments) {
    return promisify(execFile)('npm', ['run', '--silent', 'admin', '--', ...commandArguments], {
      env: { ...process.env, DATABASE_URL: server.databaseUrl },
    });
  }

  test('prints a code that signs the new administrator in', async () => {
    // The command runs on the system clock.
    server.clock.setTime(new Date().toISOString());
    const { stdout } = await runAdminCommand('add', 'Director@Example.org');
    const { body } = await signIn('director@example.org', stdout.trim().split(' ').at(-1));
    expect(body.isAdministrator).toBe(true);
  });

  test('prints its usage for a malformed address', async () => {
    await expect(runAdminCommand('add', 'director')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});
