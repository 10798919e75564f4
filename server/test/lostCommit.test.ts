import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { createCompetition } from '../../test/factories';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

/** PostgreSQL executes the next COMMIT, but the server sees a network error. */
function dropNextCommitResponse() {
  const originalQuery = pg.Client.prototype.query;
  const spy = vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (...args) {
    const result = originalQuery.apply(this, args);
    if (args[0] !== 'COMMIT') return result;
    spy.mockRestore();
    return result.then(() => Promise.reject(new Error('Connection terminated unexpectedly')));
  });
}

test('a reservation takes effect although the response to its COMMIT is lost', async () => {
  const { organiser, path } = await createCompetition(server);
  await server.follower.get(`${path}/teams`);
  dropNextCommitResponse();

  expect((await organiser.send('PATCH', path, { reservedSections: ['teams'] })).status).toBe(503);

  expect((await server.follower.send('GET', `${path}/teams`)).status).toBe(403);
});
