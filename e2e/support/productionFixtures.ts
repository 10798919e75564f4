import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { dropDatabase } from '../../dev/databases';
import { startDatabaseProxy } from '../../test/databaseProxy';
import { startServerProcess } from '../../test/serverProcess';
import { createTestDatabase } from '../../test/testServer';
import { test as baseTest } from './fixtures';

async function startProductionSite() {
  const databaseUrl = await createTestDatabase();
  const databaseProxy = await startDatabaseProxy(databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'loadcall-media-'));
  const settings = { DATABASE_URL: databaseProxy.databaseUrl, MEDIA_DIR: mediaDirectory };
  let serverProcess = await startServerProcess(settings);
  return {
    url: serverProcess.url,
    databaseUrl,
    databaseProxy,
    killServer: () => serverProcess.stop('SIGKILL'),
    async restartServer() {
      serverProcess = await startServerProcess({ ...settings, PORT: serverProcess.port });
    },
    async stop() {
      await serverProcess.stop();
      databaseProxy.stop();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

/** Runs against the production entry, in its own process and on an empty database. */
export const test = baseTest.extend<{ site: Awaited<ReturnType<typeof startProductionSite>> }>({
  // Playwright requires a destructuring pattern, even for a fixture without dependencies.
  // eslint-disable-next-line no-empty-pattern
  site: async ({}, use) => {
    const site = await startProductionSite();
    await use(site);
    await site.stop();
  },
  baseURL: ({ site }, use) => use(site.url),
});
