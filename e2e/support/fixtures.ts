import { fileURLToPath } from 'node:url';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createWebAppRouter } from '../../server/src/http/webApp';
import { startTestServer, type TestServer, type TestServerOptions } from '../../test/testServer';

export const WEB_DIRECTORY =
  process.env.WEB_DIRECTORY ?? fileURLToPath(new URL('../../expo-app/dist', import.meta.url));
interface Fixtures {
  serverOptions: TestServerOptions;
  /** The real server with the built web app, on a database of its own. */
  server: TestServer;
  /** Opens a page on another device, which shares no storage with `page`. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
  browserProblems: string[];
}

/** Collects uncaught errors, content security policy violations and requests to other hosts. */
function collectProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', (webError) => problems.push(webError.error().stack ?? webError.error().message));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) problems.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') problems.push(`Request to ${request.url()}`);
  });
}

export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, use) => {
    const server = await startTestServer({ ...serverOptions, webApp: createWebAppRouter(WEB_DIRECTORY) });
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
  browserProblems: [
    async ({ context }, use) => {
      const problems: string[] = [];
      collectProblems(context, problems);
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  openDevice: async ({ browser, browserProblems }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectProblems(context, browserProblems);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
  },
});

export { expect };
