import { cp, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createWebAppRouter } from '../server/src/http/webApp';
import { startTestServer } from '../test/testServer';
import { test as baseTest, expect, WEB_DIRECTORY } from './support/fixtures';
import { waitForServiceWorker } from './support/serviceWorker';

const SCRIPT_HASH_PATTERN = /[0-9a-f]{32}(?=\.js)/g;
const COMPRESSED_FILE_PATTERN = /\.(br|gz)$/;

const test = baseTest.extend<{ webDirectory: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  webDirectory: async ({}, use) => {
    const webDirectory = await mkdtemp(path.join(os.tmpdir(), 'loadcall-web-'));
    const filter = (source: string) => !COMPRESSED_FILE_PATTERN.test(source);
    await cp(WEB_DIRECTORY, webDirectory, { recursive: true, filter });
    await use(webDirectory);
    await rm(webDirectory, { recursive: true });
  },
  server: async ({ webDirectory }, use) => {
    const server = await startTestServer({ webApp: createWebAppRouter(webDirectory) });
    await use(server);
    await server.stop();
  },
});

function replaceHashes(text: string) {
  return text
    .replace(SCRIPT_HASH_PATTERN, (hash) => [...hash].reverse().join(''))
    .replaceAll('revision:"', 'revision:"0');
}

/** Gives every script a new hash, as a release that changes all of them does. */
async function deployRelease(webDirectory: string) {
  const fileNames = await readdir(webDirectory, { recursive: true });
  for (const fileName of fileNames.filter((name) => /\.(js|html)$/.test(name))) {
    const filePath = path.join(webDirectory, fileName);
    await writeFile(filePath, replaceHashes(await readFile(filePath, 'utf8')));
    await rename(filePath, replaceHashes(filePath));
  }
}

test.use({ serviceWorkers: 'allow' });

test('one Retry opens a screen whose script a new release has replaced', async ({ page, webDirectory }) => {
  await page.goto('/settings');
  await waitForServiceWorker(page);
  await deployRelease(webDirectory);

  await page.getByRole('link', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});
