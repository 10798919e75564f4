import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { createWebAppRouter } from '../src/http/webApp';

test("Apple's association file in the web build is served as JSON", async () => {
  const association = { applinks: { details: [] } };
  const webDirectory = await mkdtemp(path.join(os.tmpdir(), 'loadcall-web-'));
  onTestFinished(() => rm(webDirectory, { recursive: true }));
  await mkdir(path.join(webDirectory, '.well-known'));
  await writeFile(
    path.join(webDirectory, '.well-known/apple-app-site-association'),
    JSON.stringify(association),
  );
  const server = await startTestServer({ webApp: createWebAppRouter(webDirectory) });
  onTestFinished(server.stop);

  const response = await fetch(`${server.url}/.well-known/apple-app-site-association`);

  expect(response.headers.get('content-type')).toBe('application/json');
  expect(await response.json()).toEqual(association);
});
