import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@loadcall/shared/constants/durations';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../dev/apiClient';
import { createCompetition, createEvent, redeemCode } from '../../test/factories';
import { submitCode } from '../../test/invitations';
import { FAILURES_PER_IP_ADDRESS } from '../src/managers/access/redemptions';
import { hashToken } from '../src/services/tokens';
import { startSharedServer } from './sharedServer';

const WRONG_CODE = 'AAAAAAAAAA';

const server = await startSharedServer({ settings: { trustedProxyCount: 1 } });

async function createReservedCompetition() {
  const created = await createCompetition(server, { reservedSections: ['teams'] });
  const { code } = await created.organiser.post(`${created.path}/codes`);
  return { ...created, code };
}

async function submitWrongCodes(path, deviceId, attemptCount) {
  const responses = [];
  for (let index = 0; index < attemptCount; index += 1) {
    responses.push(await submitCode(server, path, WRONG_CODE, deviceId));
  }
  return responses;
}

const { competition, path, code } = await createReservedCompetition();

describe('redeeming a shared code', () => {
  test('returns the Access record', async () => {
    const deviceId = randomUUID();
    const { body } = await submitCode(server, path, code, deviceId);
    expect(body).toMatchObject({
      competitionId: competition.id,
      deviceId,
      code,
      participantId: expect.any(String),
      grantedAt: expect.any(String),
      pass: null,
    });
  });

  test('opens a reserved section', async () => {
    const { participant } = await redeemCode(server, competition.id, code);
    expect((await server.follower.send('GET', `${path}/teams`)).status).toBe(403);
    expect((await participant.send('GET', `${path}/teams`)).status).toBe(200);
  });

  test('is refused in another sport of the same event', async () => {
    const { organiser, sports } = await createEvent(server, [{}, {}]);
    const sportCode = await organiser.post(`${sports[0].path}/codes`);
    expect((await submitCode(server, sports[1].path, sportCode.code)).status).toBe(403);
  });

  test.each([
    ['lower case', code.toLowerCase()],
    ['spaces and hyphens', ` ${code.slice(0, 5)} - ${code.slice(5)}\n`],
    ['Arabic-Indic digits', code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])],
  ])('accepts %s', async (_description, typedCode) => {
    expect((await submitCode(server, path, typedCode)).status).toBe(200);
  });

  test.each([
    ['empty', ''],
    ['short', 'ABC'],
    ['long', 'A'.repeat(5000)],
    ['NUL-containing', 'AAAAA\u0000AAAA'],
    ['wildcard', '%%%%%%%%%%'],
  ])('treats the %s code as a wrong code', async (_description, typedCode) => {
    const response = await submitCode(server, path, typedCode);
    expect(response).toMatchObject({ status: 403, body: { error: { code: 'invalid_code' } } });
  });

  test('stores only the hash of the token', async () => {
    const { body } = await submitCode(server, path, code);
    const row = await server.database.queryOne('SELECT * FROM participants WHERE id = $1', [
      body.participantId,
    ]);
    expect(JSON.stringify(row)).not.toContain(body.token);
  });

  test('a known deviceId without its token becomes another participant', async () => {
    const deviceId = randomUUID();
    const first = await submitCode(server, path, code, deviceId);
    const second = await submitCode(server, path, code, deviceId);
    expect(second.body.participantId).not.toBe(first.body.participantId);
  });

  test('a device that presents its token stays the same participant', async () => {
    const deviceId = randomUUID();
    const { body: access } = await submitCode(server, path, code, deviceId);
    const participant = new ApiClient(server.url, { accessTokens: [access.token] });
    expect(await participant.post(`${path}/access`, { code, deviceId })).toEqual(access);
  });
});

describe('device lockout', () => {
  test('four wrong codes do not lock the device', async () => {
    const deviceId = randomUUID();
    await submitWrongCodes(path, deviceId, 4);
    expect((await submitCode(server, path, code, deviceId)).status).toBe(200);
  });

  test('only the fifth wrong code reports the end of the lockout', async () => {
    const responses = await submitWrongCodes(path, randomUUID(), 5);
    expect(responses[3].body.error.details).toBeUndefined();
    expect(responses[4]).toMatchObject({
      status: 403,
      body: { error: { details: { lockedUntil: expect.any(String) } } },
    });
  });

  test('a locked device is refused with a valid code', async () => {
    const deviceId = randomUUID();
    await submitWrongCodes(path, deviceId, 5);
    const response = await submitCode(server, path, code, deviceId);
    expect(response).toMatchObject({ status: 429, body: { error: { code: 'device_locked' } } });
    expect(response.headers.get('retry-after')).toMatch(/^\d+$/);
  });

  test('applies in every competition', async () => {
    const deviceId = randomUUID();
    const other = await createReservedCompetition();
    await submitWrongCodes(path, deviceId, 5);
    expect((await submitCode(server, other.path, other.code, deviceId)).status).toBe(429);
  });

  test('does not apply to another device', async () => {
    await submitWrongCodes(path, randomUUID(), 5);
    expect((await submitCode(server, path, code)).status).toBe(200);
  });

  test('parallel guesses get exactly five lookups', async () => {
    const deviceId = randomUUID();
    const responses = await Promise.all(
      Array.from({ length: 30 }, () => submitCode(server, path, WRONG_CODE, deviceId)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(5).fill(403),
      ...Array(25).fill(429),
    ]);
  });

  test('a valid code does not reset the failure count', async () => {
    const deviceId = randomUUID();
    await submitWrongCodes(path, deviceId, 4);
    await submitCode(server, path, code, deviceId);
    const responses = await submitWrongCodes(path, deviceId, 2);
    expect(responses.map(({ status }) => status)).toEqual([403, 429]);
  });

  test('lasts 10 minutes from the fifth failure', async () => {
    const deviceId = randomUUID();
    await submitWrongCodes(path, deviceId, 4);
    server.clock.advanceTime(8 * MINUTE_MS);
    await submitWrongCodes(path, deviceId, 1);
    server.clock.advanceTime(9 * MINUTE_MS);
    expect((await submitCode(server, path, code, deviceId)).status).toBe(429);
    server.clock.advanceTime(MINUTE_MS);
    expect((await submitCode(server, path, code, deviceId)).status).toBe(200);
  });

  test('failures older than 10 minutes do not count', async () => {
    const deviceId = randomUUID();
    await submitWrongCodes(path, deviceId, 4);
    server.clock.advanceTime(10 * MINUTE_MS);
    await submitWrongCodes(path, deviceId, 4);
    expect((await submitCode(server, path, code, deviceId)).status).toBe(200);
  });

  test('counts failures in a sliding window', async () => {
    const deviceId = randomUUID();
    await submitWrongCodes(path, deviceId, 1);
    server.clock.advanceTime(8 * MINUTE_MS);
    await submitWrongCodes(path, deviceId, 3);
    server.clock.advanceTime(4 * MINUTE_MS);
    await submitWrongCodes(path, deviceId, 2);
    expect((await submitCode(server, path, code, deviceId)).status).toBe(429);
  });
});

describe('failure limit per IP address', () => {
  /** Returns a function that submits a code from that address with a new deviceId, and returns the status. */
  async function createAddressWithFailures(failureCount) {
    const ipAddress = '192.0.2.1';
    const key = `${FAILURES_PER_IP_ADDRESS.name}:${hashToken(ipAddress)}`;
    await server.context.rateLimiter.consumeQuota(FAILURES_PER_IP_ADDRESS, ipAddress);
    await server.database.query('UPDATE rate_limits SET points = $2 WHERE key = $1', [key, failureCount]);
    onTestFinished(() => server.database.query('DELETE FROM rate_limits WHERE key = $1', [key]));
    return async (typedCode) => {
      const body = { code: typedCode, deviceId: randomUUID() };
      return (await server.follower.send('POST', `${path}/access`, body, { 'x-forwarded-for': ipAddress }))
        .status;
    };
  }

  test('allows five failures for each of 400 devices', async () => {
    const submitFromAddress = await createAddressWithFailures(400 * 5);
    expect(await submitFromAddress(code)).toBe(200);
  });

  test('stops guesses with invented device ids', async () => {
    const submitFromAddress = await createAddressWithFailures(FAILURES_PER_IP_ADDRESS.maxCount - 1);
    expect([await submitFromAddress(WRONG_CODE), await submitFromAddress(WRONG_CODE)]).toEqual([403, 429]);
  });

  test('does not count valid codes', async () => {
    const submitFromAddress = await createAddressWithFailures(FAILURES_PER_IP_ADDRESS.maxCount - 1);
    expect([await submitFromAddress(code), await submitFromAddress(code)]).toEqual([200, 200]);
  });
});
