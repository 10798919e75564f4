import { afterAll } from 'vitest';
import { startTestServer, type TestServerOptions } from '../../test/testServer';

/** Starts one server for all tests of the calling file. Await it at the top level. */
export async function startSharedServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
