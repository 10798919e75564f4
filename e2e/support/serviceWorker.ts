import type { Page } from '@playwright/test';
import { expect } from './fixtures';

/** Waits until the service worker controls `page` and has cached every script that the page has loaded. */
export async function waitForServiceWorker(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  const areScriptsCached = () =>
    page.evaluate(async () => {
      const urls = performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .filter((url) => url.endsWith('.js'));
      return (await Promise.all(urls.map((url) => caches.match(url)))).every(Boolean);
    });
  await expect.poll(areScriptsCached).toBe(true);
}
