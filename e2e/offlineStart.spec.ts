import type { Page } from '@playwright/test';
import { createManifestDesk } from '../test/manifestFactories';
import type { TestServer } from '../test/testServer';
import { seedFollows } from './support/deviceState';
import { expect, test } from './support/fixtures';
import { waitForServiceWorker } from './support/serviceWorker';

const AIRCRAFT = 'CASA 212';

/** Opens the manifest of a followed competition, and waits until the device has stored it. */
async function visitManifest(page: Page, server: TestServer) {
  const desk = await createManifestDesk(server);
  await desk.addLoad({ aircraft: AIRCRAFT });
  await seedFollows(page, { competitionIds: [desk.competition.id] });
  await page.goto(`${desk.path}/manifest`);
  await expect(page.getByText(AIRCRAFT)).toBeVisible();
  await page.waitForFunction((aircraft) => JSON.stringify(localStorage).includes(aircraft), AIRCRAFT);
  return desk;
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('an offline reload shows the cached manifest in the language in use', async ({
    openDevice,
    server,
  }) => {
    const page = await openDevice({ locale: 'de-DE' });
    await visitManifest(page, server);
    await waitForServiceWorker(page);

    await page.context().setOffline(true);
    await page.reload();

    await expect(page.getByText(AIRCRAFT)).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  });

  test('a screen that was never visited opens offline', async ({ page, context }) => {
    await page.goto('/');
    await waitForServiceWorker(page);

    await context.setOffline(true);
    await page.getByRole('tab', { name: 'Settings' }).click();

    await expect(page.getByRole('radio', { name: 'Dark' })).toBeVisible();
  });
});

test('a second visit shows the manifest before any API request returns', async ({ page, server }) => {
  await visitManifest(page, server);
  await page.route('**/api/**', () => undefined);
  await page.routeWebSocket(/socket\.io/, () => undefined);

  await page.reload();

  await expect(page.getByText(AIRCRAFT)).toBeVisible();
});

test('a language that failed to download is applied once the server answers', async ({
  openDevice,
  server,
}) => {
  const { path } = await createManifestDesk(server);
  const page = await openDevice({ locale: 'de-DE' });
  await page.route('**/de-*.js', (route) => route.abort(), { times: 1 });
  const failedRequest = page.waitForEvent('requestfailed');

  await page.goto(`${path}/notices`);
  await failedRequest;

  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

test('unreadable storage costs the cache and the settings, but not the follows', async ({ page, server }) => {
  await visitManifest(page, server);
  await page.addInitScript(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.startsWith('loadcall.query.'));
    for (const key of [...cacheKeys, 'loadcall.settings']) localStorage.setItem(key, '{"state":{"lang');
  });

  await page.goto('/');

  await expect(page.getByRole('link', { name: 'Sierra Open' })).toBeVisible();
});

test('Retry recovers from a cached record of the wrong shape', async ({ page, server }) => {
  await visitManifest(page, server);
  await page.addInitScript(() => {
    for (const [key, value] of Object.entries(localStorage))
      localStorage.setItem(key, value.replace('"zone":', '"damaged":'));
  });
  await page.reload();
  await expect(page.getByText('This screen stopped working')).toBeVisible();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText(AIRCRAFT)).toBeVisible();
});
