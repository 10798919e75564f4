import { MAX_ACCESS_TOKEN_COUNT } from '@loadcall/shared/protocol/headers';
import { expect, test } from 'vitest';
import { ApiClient } from '../../dev/apiClient';
import { countQueries } from '../../test/countQueries';
import { createCompetition } from '../../test/factories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

test('a socket whose tokens are null connects as a follower', async () => {
  const { competition } = await createCompetition(server);
  const { subscribe } = await server.connectSocket(
    new ApiClient(server.url, { token: null, accessTokens: null }),
  );
  expect(await subscribe(`manifest:${competition.id}`)).toEqual({ ok: true });
});

test('all access tokens of a request are resolved in one query', async () => {
  const accessTokens = Array.from({ length: MAX_ACCESS_TOKEN_COUNT }, (_, index) => `unknown-${index}`);
  expect(await countQueries(() => new ApiClient(server.url, { accessTokens }).get('/viewer'))).toBe(1);
});
